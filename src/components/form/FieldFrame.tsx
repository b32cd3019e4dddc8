import { type PropsWithChildren, type ReactNode, useContext, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { ContainerColorContext, ScrollToViewContext } from "@/contexts/container-context";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import type { ColorRole } from "@/styles/colors";
import { useColors } from "@/styles/theme";
import { radii, spacing } from "@/styles/tokens";

import { FieldError } from "./FieldError";
import { IsInFieldRowContext } from "./FieldRow";

export const FIELD_HEIGHT = 52;
export const FIELD_PADDING = 14;

export type FieldAppearance = {
  label: string;
  errorMessage?: string;
  /** Each new object scrolls the field into view. */
  scrollRequest?: object;
};

type FieldFrameProps = PropsWithChildren<
  FieldAppearance & { isEmpty: boolean; isFocused?: boolean }
>;

function getAccentColor(hasError: boolean, isFocused: boolean): ColorRole | undefined {
  if (hasError) return "error";
  return isFocused ? "primary" : undefined;
}

/**
 * The outline, label and error of a field. The label stands inside an empty field, on the outline
 * of a filled one, and above the field at large text sizes, where Paper's TextInput stops scaling.
 */
export function FieldFrame({
  label,
  errorMessage,
  scrollRequest,
  isEmpty,
  isFocused = false,
  children,
}: FieldFrameProps): ReactNode {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const isInFieldRow = useContext(IsInFieldRowContext);
  const backgroundColor = colors[useContext(ContainerColorContext)];
  const scrollToView = useContext(ScrollToViewContext);
  const frameRef = useRef<View>(null);

  useEffect(() => {
    if (scrollRequest && frameRef.current) scrollToView?.(frameRef.current);
  }, [scrollRequest, scrollToView]);

  const accentColor = getAccentColor(errorMessage !== undefined, isFocused);
  const labelProps = { "aria-hidden": true, color: accentColor ?? "onSurfaceVariant" };
  const border = {
    borderColor: colors[accentColor ?? "outline"],
    borderWidth: accentColor ? 2 : 1,
  };

  return (
    <View ref={frameRef} collapsable={false} style={styles.frame}>
      {isLargeText && (
        <AppText variant="secondary" {...labelProps}>
          {label}
        </AppText>
      )}
      <View>
        <View style={[styles.outline, border]} />
        {!isLargeText && (
          <AppText
            {...labelProps}
            numberOfLines={1}
            style={
              isEmpty && !isFocused ? styles.innerLabel : [styles.outlineLabel, { backgroundColor }]
            }
          >
            {label}
          </AppText>
        )}
        {children}
      </View>
      {!isInFieldRow && <FieldError message={errorMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.xs },
  outline: { position: "absolute", inset: 0, borderRadius: radii.input },
  innerLabel: { position: "absolute", top: 15, left: FIELD_PADDING },
  outlineLabel: {
    position: "absolute",
    top: -8,
    left: FIELD_PADDING - spacing.xs,
    paddingHorizontal: spacing.xs,
    fontSize: 12,
    lineHeight: 16,
  },
});
