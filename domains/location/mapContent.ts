import type { Formatter } from '@/core/format';
import type { Coordinates } from '@/core/services/deviceLocation';
import { joinDetails } from '@/core/text';
import type { Course } from '@/domains/course/schema';

import { type Building, type CourseRooms, groupByBuilding } from './buildings';
import type { MapCamera, MapContent, MapEntry, MapLeg, MapPin } from './mapMessages';
import type { Stop } from './route';
import { formatWalkChip, getClassGap } from './walking';

/** Shows about 300 m across a phone. */
export const BUILDING_ZOOM = 17;

function createEntry({ id, name, color }: Course, detail: string): MapEntry {
  return { courseId: id, title: name, detail, color };
}

/** A camera that moves only when the set of positions changes. */
export function createCamera(positions: Coordinates[], maxZoom = BUILDING_ZOOM): MapCamera {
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

/** One row per building, under its name: the picker's points of reference. */
export function listReferencePins(buildings: Building<CourseRooms>[]): MapPin[] {
  return buildings.map(({ place, members }) => ({
    lat: place.lat,
    lng: place.lng,
    stopNumbers: [],
    entries: members
      .slice(0, 1)
      .map(({ course }) => ({ ...createEntry(course, ''), title: place.placeName ?? course.name })),
  }));
}
