import type { ComponentProps, ReactNode } from "react";
import { TouchableRipple } from "react-native-paper";

type TouchableProps = Omit<ComponentProps<typeof TouchableRipple>, "children"> & {
  children: ReactNode;
};

/** Paper's press feedback, clipped to the corner radius. Its role is "button" by default. */
export function Touchable({ children, ...rippleProps }: TouchableProps): ReactNode {
  return (
    <TouchableRipple role="button" borderless {...rippleProps}>
      <>{children}</>
    </TouchableRipple>
  );
}
