export type ColorScheme = 'light' | 'dark';

const light = {
  background: '#F5F6F8',
  card: '#FFFFFF',
  inset: '#EEF0F4',
  border: '#E1E4EA',
  /** The outline of an unchecked control, at 3:1 or more on a card. */
  outline: '#858D9A',
  text: '#111827',
  muted: '#5B6472',
  accent: '#1A58D4',
  accentTint: '#E4EBFA',
  accentFill: '#1A58D4',
  /** A pill or track on top of `accentFill`. */
  accentFillDeep: '#1345A8',
  onAccent: '#FFFFFF',
  /** A selected chip, and the toast. */
  inverse: '#111827',
  onInverse: '#FFFFFF',
  accentOnInverse: '#93B9FB',
  success: '#166F37',
  successTint: '#E3F2E8',
  warning: '#9A4A07',
  warningTint: '#F8EDE2',
  danger: '#B91C1C',
  dangerTint: '#FBE9E9',
  dangerFill: '#B91C1C',
  scrim: 'rgba(9, 9, 11, 0.45)',
  cardShadow: '0 6px 16px rgba(11, 27, 59, 0.06)',
  accentShadow: '0 10px 22px rgba(26, 88, 212, 0.28)',
};

export type Palette = typeof light;

const dark: Palette = {
  background: '#09090B',
  card: '#18181B',
  inset: '#27272A',
  border: '#2C2C31',
  outline: '#7C7C86',
  text: '#FAFAFA',
  muted: '#A1A1AA',
  accent: '#6AA5FA',
  accentTint: '#182539',
  accentFill: '#1A58D4',
  accentFillDeep: '#1345A8',
  onAccent: '#FFFFFF',
  inverse: '#FAFAFA',
  onInverse: '#09090B',
  accentOnInverse: '#1A58D4',
  success: '#22C55E',
  successTint: '#15291D',
  warning: '#F59E0B',
  warningTint: '#33281A',
  danger: '#F87171',
  dangerTint: '#361E20',
  dangerFill: '#B91C1C',
  scrim: 'rgba(0, 0, 0, 0.65)',
  cardShadow: '0 6px 16px rgba(0, 0, 0, 0.4)',
  accentShadow: '0 10px 22px rgba(26, 88, 212, 0.3)',
};

export const PALETTES: Record<ColorScheme, Palette> = { light, dark };

export const COURSE_COLORS = [
  { hex: '#3B82F6', name: 'Blue' },
  { hex: '#10B981', name: 'Green' },
  { hex: '#F59E0B', name: 'Amber' },
  { hex: '#8B5CF6', name: 'Violet' },
  { hex: '#EF4444', name: 'Red' },
  { hex: '#06B6D4', name: 'Cyan' },
  { hex: '#EC4899', name: 'Pink' },
  { hex: '#84CC16', name: 'Lime' },
  { hex: '#F97316', name: 'Orange' },
  { hex: '#4F46E5', name: 'Indigo' },
  { hex: '#C026D3', name: 'Magenta' },
  { hex: '#64748B', name: 'Slate' },
] as const;
