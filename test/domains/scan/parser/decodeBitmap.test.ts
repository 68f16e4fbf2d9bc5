import { encode } from 'fast-png';

import { decodeBitmap } from '@/domains/scan/decodeBitmap';

describe('decodeBitmap', () => {
  it.each([
    ['RGB', 3, 8, Uint8Array.of(10, 20, 30), [10, 20, 30]],
    ['opaque RGBA', 4, 8, Uint8Array.of(10, 20, 30, 255), [10, 20, 30]],
    ['transparent RGBA, as white', 4, 8, Uint8Array.of(0, 0, 0, 0), [255, 255, 255]],
    ['grayscale', 1, 8, Uint8Array.of(77), [77, 77, 77]],
    ['16-bit RGBA', 4, 16, Uint16Array.of(0x0a00, 0x1400, 0x1eff, 0xffff), [10, 20, 30]],
  ] as const)('decodes %s', (_, channels, depth, data, expected) => {
    const bitmap = decodeBitmap(encode({ width: 1, height: 1, channels, depth, data }));
    expect(bitmap).toEqual({ width: 1, height: 1, data: Uint8Array.from(expected) });
  });

  it('throws for bytes that are not a PNG', () => {
    expect(() => decodeBitmap(new Uint8Array(64))).toThrow(/signature/i);
  });
});
