export interface Variant {
  /** Such as "dark-360-x2". */
  name: string;
  colorScheme: 'light' | 'dark';
  width: number;
  height: number;
  /** Top and bottom, as the `insets` query parameter takes them. */
  insets: string;
  fontScale: number;
}

const PHONES = [
  { width: 390, height: 844, insets: '47,34' },
  { width: 360, height: 640, insets: '24,16' },
];

export const VARIANTS: Variant[] = (['light', 'dark'] as const).flatMap((colorScheme) =>
  PHONES.flatMap((phone) =>
    [1, 2].map((fontScale) => ({
      name: `${colorScheme}-${phone.width}${fontScale === 1 ? '' : `-x${fontScale}`}`,
      colorScheme,
      fontScale,
      ...phone,
    })),
  ),
);

/** The most common phone and the most demanding one. */
export const QUICK_VARIANT_NAMES = ['light-390', 'dark-360-x2'];

export function getVariant(name: string): Variant {
  const variant = VARIANTS.find((candidate) => candidate.name === name);
  if (variant) return variant;
  const names = VARIANTS.map((candidate) => candidate.name).join(', ');
  throw new Error(`Unknown variant "${name}"; expected one of ${names}`);
}
