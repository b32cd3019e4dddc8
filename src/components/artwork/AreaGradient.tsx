import type { ReactNode } from "react";
import { Defs, LinearGradient, Stop } from "react-native-svg";

/** Defines the fill below a chart's line, which fades from `color` to transparent. */
export function AreaGradient({ id, color }: { id: string; color: string }): ReactNode {
  return (
    <Defs>
      <LinearGradient id={id} x2={0} y2={1}>
        <Stop offset={0} stopColor={color} stopOpacity={0.35} />
        <Stop offset={1} stopColor={color} stopOpacity={0} />
      </LinearGradient>
    </Defs>
  );
}
