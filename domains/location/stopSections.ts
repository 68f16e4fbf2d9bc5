import type { Formatter } from '@/core/format';
import { joinDetails } from '@/core/text';
import type { Course } from '@/domains/course/schema';
import type { Occurrence } from '@/domains/schedule/occurrences';
import type { Schedule } from '@/domains/schedule/schema';

import { listCourseBuildings, listCoursesWithoutLocation } from './buildings';
import { formatPlace } from './geography';
import { listStops } from './route';
import type { Place } from './schema';

export interface StopRow {
  key: string;
  course: Course;
  detail: string;
  place: Place | null;
  /** In a day's list, this class and the one before it. */
  arrival?: { from: Occurrence; to: Occurrence };
}

/** A part of the list that stands in for the map. */
export interface StopSection {
  key: string;
  title: string | null;
  data: StopRow[];
}

export function listDaySections(occurrences: Occurrence[], formatter: Formatter): StopSection[] {
  const stopNumbers = new Map(listStops(occurrences).map((stop) => [stop.occurrence, stop.number]));
  const data = occurrences.map((occurrence, index): StopRow => {
    const { key, course, classroom, place } = occurrence;
    const previous = occurrences[index - 1];
    const stop = place
      ? joinDetails(`Stop ${stopNumbers.get(occurrence)}`, place.placeName)
      : 'No location';
    const detail = `${joinDetails(formatter.formatTimeRange(occurrence), classroom)}\n${stop}`;
    return { key, course, detail, place, arrival: previous && { from: previous, to: occurrence } };
  });
  return [{ key: 'day', title: null, data }];
}

export function listBuildingSections(schedule: Schedule): StopSection[] {
  const buildingSections = listCourseBuildings(schedule).map(({ place, members }) => ({
    key: `${place.lat},${place.lng}`,
    title: formatPlace(place),
    data: members.map(({ course, classrooms }) => ({
      key: course.id,
      course,
      detail: classrooms.join(', '),
      place,
    })),
  }));
  const rowsWithoutLocation = listCoursesWithoutLocation(schedule).map((course) => ({
    key: course.id,
    course,
    detail: course.classroom ?? '',
    place: null,
  }));
  return [
    ...buildingSections,
    { key: 'none', title: 'No location', data: rowsWithoutLocation },
  ].filter(({ data }) => data.length > 0);
}
