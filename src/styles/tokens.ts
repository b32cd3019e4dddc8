export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = { badge: 6, chip: 10, input: 12, card: 16, button: 25, sheet: 28 } as const;

export const SCREEN_PADDING = spacing.lg;
export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 50;

export const FILL_ANIMATION = { duration: 600 };
