import type { ReactNode } from "react";
import { LinearGradient, type LinearGradientProps, Stop } from "react-native-svg";

type GradientDefinitionProps = LinearGradientProps & { colors: readonly [string, string] };

/** A two-color linear gradient, to place inside Defs. */
export function GradientDefinition({ colors, ...props }: GradientDefinitionProps): ReactNode {
  return (
    <LinearGradient {...props}>
      <Stop offset={0} stopColor={colors[0]} />
      <Stop offset={1} stopColor={colors[1]} />
    </LinearGradient>
  );
}
