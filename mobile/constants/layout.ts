export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const radius = { sm: 6, md: 10, lg: 14, xl: 20, pill: 999 } as const;
export const iconSize = { sm: 16, md: 20, lg: 24, hero: 56 } as const;

export const GUTTER = spacing.lg;
export const TOUCH_TARGET = 44;
export const CONTROL_HEIGHT = 52;
export const TAB_BAR_HEIGHT = 64;
/** Pages stay this narrow on a tablet or a desktop browser. */
export const MAX_PAGE_WIDTH = 560;

export const shadows = {
  card: '0 2px 6px rgba(0, 0, 0, 0.05)',
  floating: '0 2px 8px rgba(0, 0, 0, 0.18)',
} as const;
