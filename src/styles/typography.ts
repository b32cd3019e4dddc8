import { Fraunces_600SemiBold } from "@expo-google-fonts/fraunces/600SemiBold";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { StyleSheet } from "react-native";

export const FONT_ASSETS = {
  Fraunces_600SemiBold,
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  ...MaterialCommunityIcons.font,
};

export const fontFamilies = {
  serif: "Fraunces_600SemiBold",
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semiBold: "Inter_600SemiBold",
} as const;

export const textStyles = StyleSheet.create({
  display: { fontFamily: fontFamilies.serif, fontSize: 46, lineHeight: 56 },
  headline: { fontFamily: fontFamilies.serif, fontSize: 30, lineHeight: 38 },
  title: { fontFamily: fontFamilies.serif, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: fontFamilies.serif, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  bodyMedium: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 21 },
  secondary: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  secondaryMedium: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  secondaryStrong: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.semiBold, fontSize: 11, lineHeight: 15 },
  overline: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.8,
    textTransform: "uppercase",
  },
});

export type TextVariant = keyof typeof textStyles;

/** Only headings are capped, so that a long word still fits a small phone. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  headline: 1.5,
  title: 1.9,
  heading: 2.4,
};

/** Text inputs take no lineHeight, which shifts their text on iOS. Their frame shows the focus. */
export const inputTextStyle = {
  fontFamily: fontFamilies.regular,
  fontSize: 15,
  outlineStyle: "solid",
  outlineWidth: 0,
} as const;
