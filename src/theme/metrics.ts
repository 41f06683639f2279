export const SCREEN_MARGIN = 16;
export const MIN_TOUCH_SIZE = 44;
/** The width at which lists, forms and sheets stop growing on a tablet. */
export const MAX_CONTENT_WIDTH = 640;
export const RADIUS = {chip: 6, card: 12, sheet: 20, pill: 999} as const;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.45;

/** Centres a column of content and limits its width. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} as const;
