import { clusterPins, formatStopNumbers } from '@/map-page/clusters';

test('pins within the radius merge at the position of the first', () => {
  const pins = [0, 30, 100].map((x) => ({ pin: `pin at ${x}`, point: { x, y: 0 } }));
  expect(clusterPins(pins, 34)).toEqual([
    { point: { x: 0, y: 0 }, pins: ['pin at 0', 'pin at 30'] },
    { point: { x: 100, y: 0 }, pins: ['pin at 100'] },
  ]);
});

test.each([
  [[], ''],
  [[3, 1], '1·3'],
  [[2, 4, 6], '2+'],
])('stop numbers %j read as %j', (stopNumbers, expected) => {
  expect(formatStopNumbers({ pins: [{ stopNumbers }] })).toBe(expected);
});
