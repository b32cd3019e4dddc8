import { arc, pie } from "d3-shape";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

const RADIUS = 54;
const INNER_RADIUS = 37;
const GAP_RADIANS = 0.035;

type DonutSlice = { color: string; amount: number };

/** A decorative ring with `children` at its center. The legend beside it gives the figures. */
export function DonutChart({
  slices,
  children,
}: PropsWithChildren<{ slices: DonutSlice[] }>): ReactNode {
  const layOutSlices = pie<DonutSlice>()
    .value(({ amount }) => amount)
    .padAngle(GAP_RADIANS);
  const createPath = arc().cornerRadius(2);
  const diameter = 2 * RADIUS;
  return (
    <View aria-hidden style={styles.chart}>
      <Svg
        width={diameter}
        height={diameter}
        viewBox={`${-RADIUS} ${-RADIUS} ${diameter} ${diameter}`}
      >
        {layOutSlices(slices.filter(({ amount }) => amount > 0)).map((slice) => (
          <Path
            key={slice.data.color}
            d={createPath({ ...slice, innerRadius: INNER_RADIUS, outerRadius: RADIUS }) ?? ""}
            fill={slice.data.color}
          />
        ))}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.center]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { alignSelf: "center" },
  center: { alignItems: "center", justifyContent: "center" },
});
