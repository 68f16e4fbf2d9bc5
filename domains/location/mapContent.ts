import type { Formatter } from '@/core/format';
import type { Coordinates } from '@/core/services/deviceLocation';
import { joinDetails } from '@/core/text';
import type { Course } from '@/domains/course/schema';

import { type Building, type CourseRooms, groupByBuilding } from './buildings';
import { getDistanceM, isSameBuilding } from './geography';
import type { MapCamera, MapContent, MapEntry, MapLeg, MapPin } from './mapMessages';
import type { Stop } from './route';
import type { Place } from './schema';
import type { Town } from './townList';
import { formatWalkChip, getClassGap } from './walking';

/** Shows about 300 m across a phone. */
const BUILDING_ZOOM = 17;
const PICKER_ZOOM = 16;
const TOWN_ZOOM = 14;
const TOWN_RADIUS_M = 10_000;

/** Where the picker's map opens. With neither field, it shows the buildings in use. */
export interface PickerStart {
  /** Selected from the start. */
  place?: Place;
  /** Only centres the map, so that nobody navigates to a town centre by accident. */
  town?: Town;
}

function createEntry({ id, name, color }: Course, detail: string): MapEntry {
  return { courseId: id, title: name, detail, color };
}

/** A camera that moves only when the set of positions changes. */
function createCamera(positions: Coordinates[], maxZoom = BUILDING_ZOOM): MapCamera {
  const points = positions.map(({ lat, lng }) => ({ lat, lng }));
  return { key: JSON.stringify(points), points, maxZoom };
}

function listLegs(stops: Stop[]): MapLeg[] {
  return stops.flatMap((to, index) => {
    const from = stops[index - 1];
    if (!from) return [];
    const gap = getClassGap(from.occurrence, to.occurrence);
    if (!gap.walk) return [];
    const text = formatWalkChip(gap.walk, gap);
    return { from: from.place, to: to.place, text, isWarning: gap.isWalkTooLong };
  });
}

export function createRouteContent(stops: Stop[], { formatTime }: Formatter): MapContent {
  const pins = groupByBuilding(stops).map(({ place, members }): MapPin => ({
    lat: place.lat,
    lng: place.lng,
    stopNumbers: [...new Set(members.map((stop) => stop.number))],
    entries: members.map(({ occurrence: { course, startMinute, classroom } }) =>
      createEntry(course, joinDetails(formatTime(startMinute), classroom ?? place.placeName)),
    ),
  }));
  return { pins, legs: listLegs(stops), camera: createCamera(pins) };
}

export function createCoursesContent(buildings: Building<CourseRooms>[]): MapContent {
  const pins = buildings.map(({ place, members }): MapPin => ({
    lat: place.lat,
    lng: place.lng,
    stopNumbers: [],
    entries: members.map(({ course, classrooms }) =>
      createEntry(course, joinDetails(classrooms.join(', '), place.placeName)),
    ),
  }));
  return { pins, legs: [], camera: createCamera(pins) };
}

function createPickerCamera({ place, town }: PickerStart, usedPlaces: Place[]): MapCamera {
  if (!town) return createCamera(place ? [place] : usedPlaces, PICKER_ZOOM);
  const placesInTown = usedPlaces.filter((used) => getDistanceM(used, town) <= TOWN_RADIUS_M);
  return createCamera([town, ...placesInTown], TOWN_ZOOM);
}

/** The other buildings are drawn as points of reference, each under its name. */
export function createPickerContent(
  start: PickerStart,
  buildings: Building<CourseRooms>[],
  selection: Coordinates | null,
): MapContent {
  const pins = buildings
    .filter((building) => !selection || !isSameBuilding(building.place, selection))
    .map(({ place: { lat, lng, placeName }, members }): MapPin => {
      const entries = members
        .slice(0, 1)
        .map(({ course }) => ({ ...createEntry(course, ''), title: placeName ?? course.name }));
      return { lat, lng, stopNumbers: [], entries };
    });
  const camera = createPickerCamera(
    start,
    buildings.map(({ place }) => place),
  );
  return { pins, legs: [], camera, picker: { selection, landmark: start.town ?? null } };
}
