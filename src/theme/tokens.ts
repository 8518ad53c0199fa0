export const SPACE = { xs: 4, sm: 8, 'card-gap': 10, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const RADIUS = { small: 10, field: 14, card: 20, sheet: 28, full: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** The width of the centred column on a tablet. */
export const MAX_CONTENT_WIDTH = 640;

export const ANIMATION_DURATION_MS = 200;

/** The largest system text scale that the layouts support. */
export const MAX_FONT_SCALE = 2;
