import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { SCREEN_PADDING, spacing } from "@/styles/tokens";
import { MAX_FONT_SCALES, textStyles, type TextVariant } from "@/styles/typography";

import { AppText } from "./AppText";

/** The mean width of a character in an amount, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.62;
const CARD_CONTENT_MARGIN = SCREEN_PADDING + spacing.lg;

type AmountTextProps = Omit<ComponentProps<typeof AppText>, "style"> & {
  variant: TextVariant;
  children: string;
};

/** An amount that grows with the text size only until it fills a card, so it never breaks in two. */
export function AmountText(props: AmountTextProps): ReactNode {
  const { variant, children } = props;
  const availableWidth = useWindowDimensions().width - 2 * CARD_CONTENT_MARGIN;
  const defaultWidth = children.length * textStyles[variant].fontSize * CHARACTER_WIDTH_RATIO;
  const maxScale = Math.min(availableWidth / defaultWidth, MAX_FONT_SCALES[variant] ?? Infinity);
  return <AppText {...props} maxFontSizeMultiplier={Math.max(1, maxScale)} style={styles.amount} />;
}

const styles = StyleSheet.create({
  amount: { maxWidth: "100%" },
});
