export const PHONE_SIZES = {
  standard: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
};

/** A screen state is checked at `fontScale` in each combination of phone size and color scheme. */
export type DisplayOptions = {
  fontScale: number;
  checksAccessibility: boolean;
  phoneSizes: (keyof typeof PHONE_SIZES)[];
  colorSchemes: ("light" | "dark")[];
};
