import { createFormatter } from '@/core/format';
import { listCourseBuildings } from '@/domains/location/buildings';
import { createPickerContent, createRouteContent } from '@/domains/location/mapContent';
import { listStops } from '@/domains/location/route';
import { listOccurrences } from '@/domains/schedule/occurrences';
import { LIBRARY, SCIENCE_HALL } from '@/test/builders/places';
import { buildSchedule } from '@/test/builders/schedule';

const MONDAY = { start: '2026-09-07', end: '2026-09-07' };
const formatter = createFormatter({ languageTag: 'en-GB', uses24HourClock: true });

/** One course per place, in consecutive periods. The breaks are 10, 20 and 10 minutes. */
function createRoute(places) {
  const courses = places.map((place, index) => ({
    name: `Course ${index + 1}`,
    ...place,
    sessions: [{ startPeriod: index + 1, periodCount: 1 }],
  }));
  return createRouteContent(
    listStops(listOccurrences(buildSchedule({ courses }), MONDAY)),
    formatter,
  );
}

describe('createRouteContent', () => {
  test('consecutive classes in one building are one stop', () => {
    const { pins } = createRoute([LIBRARY, LIBRARY, SCIENCE_HALL]);
    expect(pins.map((pin) => pin.stopNumbers)).toEqual([[1], [2]]);
  });

  test('a building that is visited twice has both numbers', () => {
    const { pins } = createRoute([LIBRARY, SCIENCE_HALL, LIBRARY]);
    expect(pins.map((pin) => pin.stopNumbers)).toEqual([[1, 3], [2]]);
  });

  test('the route passes over a class without a location', () => {
    const { legs } = createRoute([LIBRARY, null, SCIENCE_HALL]);
    expect(legs).toEqual([{ from: LIBRARY, to: SCIENCE_HALL, text: '~10 min', isWarning: false }]);
  });

  test('a leg that is longer than its break is a warning', () => {
    const { legs } = createRoute([LIBRARY, { ...SCIENCE_HALL, lat: 0.008 }]);
    expect(legs).toMatchObject([{ text: '~15 min · 10 min break', isWarning: true }]);
  });
});

describe('createPickerContent', () => {
  const buildings = listCourseBuildings(buildSchedule({ courses: [{ name: 'Math', ...LIBRARY }] }));

  test('a town is shown together with the buildings in it', () => {
    const town = { name: 'Town', region: 'Country', lat: 0.02, lng: 0 };
    expect(createPickerContent({ town }, buildings, null).camera.points).toEqual([
      { lat: 0.02, lng: 0 },
      { lat: 0, lng: 0 },
    ]);
  });

  test('moving the selection leaves the camera alone', () => {
    const before = createPickerContent({}, buildings, null);
    expect(createPickerContent({}, buildings, SCIENCE_HALL).camera).toEqual(before.camera);
  });
});
