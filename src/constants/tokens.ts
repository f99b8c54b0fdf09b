export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, section: 32, hero: 40 } as const;

export const RADIUS = { sm: 10, md: 14, lg: 18, xl: 22, xxl: 28, header: 32, pill: 999 } as const;

export const SCREEN_INSET = 20;
export const CARD_INSET = 18;
export const BUTTON_HEIGHT = 50;
export const MIN_TOUCH_SIZE = 44;
export const CARD_SHADOW = '0 4px 14px rgba(43, 39, 34, 0.06)';

export const MOTION = { revealMs: 350, staggerMs: 80, drawMs: 700 } as const;
/** Below this window width, titles step down one size and rows may stack. */
export const NARROW_SCREEN_WIDTH = 360;
