export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;

export const SCREEN_INSET = SPACING.xl;

export const RADII = {
  block: 10,
  tile: 12,
  control: 16,
  card: 20,
  hero: 26,
  sheet: 30,
  pill: 999,
} as const;

export const SIZES = { touchTarget: 44, iconTile: 40, field: 52, button: 54, row: 56 } as const;

export const ICON_SIZES = { tiny: 11, small: 15, medium: 20, large: 28 } as const;

export const MOTION_DURATION_MS = 220;
