import fc from 'fast-check';

import {
  centerRect,
  doRectsOverlap,
  listLabelCandidates,
  listWalkCandidates,
  placeLabels,
} from '@/map-page/labelPlacement';

const BOUNDS = { x: 0, y: 0, width: 360, height: 500 };
const LABEL_SIZE = { width: 120, height: 44 };
const createPin = (x, y) => centerRect({ x, y }, { width: 32, height: 32 });

function placeAround(pins, route = []) {
  return placeLabels(
    pins.map((pin) =>
      listLabelCandidates(pin, LABEL_SIZE, { bounds: BOUNDS, route, markers: pins }),
    ),
    pins,
  );
}

test('a label is centred above its pin', () => {
  expect(placeAround([createPin(180, 250)])).toEqual([{ x: 120, y: 184, ...LABEL_SIZE }]);
});

test('the label of a pin at the top edge goes below it', () => {
  expect(placeAround([createPin(180, 20)])).toEqual([{ x: 120, y: 42, ...LABEL_SIZE }]);
});

test('a label avoids the route', () => {
  const route = [
    [
      { x: 180, y: 250 },
      { x: 180, y: 0 },
    ],
  ];
  expect(placeAround([createPin(180, 250)], route)).toEqual([{ x: 120, y: 272, ...LABEL_SIZE }]);
});

test('a label keeps away from another pin', () => {
  const [label] = placeAround([createPin(180, 250), createPin(180, 160)]);
  expect(label).toEqual({ x: 120, y: 272, ...LABEL_SIZE });
});

describe('competing labels', () => {
  const createCandidate = (y, cost) => ({ rect: { x: 0, y, ...LABEL_SIZE }, cost });

  test('a label gives up its first choice to keep another near its pin', () => {
    const first = [createCandidate(0, 6), createCandidate(100, 6)];
    const second = [createCandidate(0, 6), createCandidate(200, 90)];
    expect(placeLabels([first, second], []).map(({ y }) => y)).toEqual([100, 0]);
  });

  test('labels that cannot all fit give null', () => {
    expect(placeLabels([[createCandidate(0, 6)], [createCandidate(0, 6)]], [])).toBeNull();
  });
});

test('a walk chip prefers the middle of its leg', () => {
  const leg = [
    { x: 100, y: 100 },
    { x: 200, y: 300 },
  ];
  const [best] = listWalkCandidates(leg, { width: 60, height: 20 }, BOUNDS);
  expect(best).toEqual({ x: 120, y: 190, width: 60, height: 20 });
});

test('placed labels overlap no other label and no pin', () => {
  const position = fc.tuple(fc.integer({ min: 40, max: 320 }), fc.integer({ min: 80, max: 420 }));
  fc.assert(
    fc.property(fc.array(position, { minLength: 5, maxLength: 5 }), (positions) => {
      const pins = positions.map(([x, y]) => createPin(x, y));
      const labels = placeAround(pins);
      // Crowded pins have no placement: the page then tries smaller labels.
      fc.pre(labels !== null);
      const overlapping = labels.filter((label) =>
        [...labels, ...pins].some((other) => other !== label && doRectsOverlap(label, other)),
      );
      expect(overlapping).toEqual([]);
    }),
    { seed: 6 },
  );
});
