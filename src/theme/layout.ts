export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radii = {
  badge: 10,
  field: 12,
  cover: 14,
  button: 16,
  card: 20,
  hero: 24,
  sheet: 28,
  pill: 999,
} as const;

export const shadows = {
  card: '0 1px 2px rgba(27, 38, 34, 0.05)',
  dock: '0 -2px 12px rgba(27, 38, 34, 0.08)',
  floating: '0 10px 24px rgba(0, 0, 0, 0.28)',
} as const;

/** Below this window width, a few headings take a smaller size. */
export const NARROW_SCREEN_WIDTH = 360;

export const MIN_TOUCH_SIZE = 44;

export const ANIMATION_DURATION_MS = 200;
