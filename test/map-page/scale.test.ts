import { getScale } from '@/map-page/scale';

test.each([
  [0.2, { text: '20 m', sizePx: 100 }],
  [1, { text: '100 m', sizePx: 100 }],
  [5, { text: '500 m', sizePx: 100 }],
  [25, { text: '2 km', sizePx: 80 }],
])('at %d metres per pixel a square is %j', (metresPerPixel, expected) => {
  expect(getScale(metresPerPixel)).toEqual(expected);
});
