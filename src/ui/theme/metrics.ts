export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 };
export const RADII = { chip: 8, key: 12, button: 16, card: 20, pill: 999 };

export const SCREEN_MARGIN = 20;
export const MIN_TOUCH_SIZE = 44;
/** The width beyond which a single column of content stops growing. */
export const MAX_CONTENT_WIDTH = 620;
export const ANIMATION_DURATION_MS = 220;
