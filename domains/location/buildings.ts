import { groupBy, memoizeByIdentity } from '@/core/collections';
import type { Course } from '@/domains/course/schema';
import type { Schedule } from '@/domains/schedule/schema';

import { isSameBuilding } from './geography';
import { getPlace, type Place } from './schema';

export interface Building<Member> {
  /** The first member's coordinates, and the first name that any member gives. */
  place: Place;
  members: Member[];
}

/** A course in one building, with the rooms that it uses there. */
export interface CourseRooms {
  course: Course;
  classrooms: string[];
}

export function groupByBuilding<Member extends { place: Place }>(
  members: Member[],
): Building<Member>[] {
  const buildings: Building<Member>[] = [];
  // Most members repeat a position exactly, which spares measuring to every building again.
  const buildingsByPosition = new Map<string, Building<Member>>();
  for (const member of members) {
    const position = `${member.place.lat},${member.place.lng}`;
    let building =
      buildingsByPosition.get(position) ??
      buildings.find(({ place }) => isSameBuilding(place, member.place));
    if (!building) {
      building = { place: { ...member.place }, members: [] };
      buildings.push(building);
    }
    building.members.push(member);
    building.place.placeName ??= member.place.placeName;
    buildingsByPosition.set(position, building);
  }
  return buildings;
}

/** Every building that a course or one of its sessions is in. */
export const listCourseBuildings = memoizeByIdentity(
  ({ courses, sessions }: Schedule): Building<CourseRooms>[] => {
    const sessionsByCourse = groupBy(sessions, (session) => session.courseId);
    const uses = courses.flatMap((course) =>
      (sessionsByCourse.get(course.id) ?? [course]).flatMap((session) => {
        const place = getPlace(session) ?? getPlace(course);
        return place ? { course, place, classroom: session.classroom ?? course.classroom } : [];
      }),
    );
    return groupByBuilding(uses).map(({ place, members }) => ({
      place,
      members: Array.from(
        groupBy(members, ({ course }) => course),
        ([course, courseUses]) => ({
          course,
          classrooms: [...new Set(courseUses.flatMap(({ classroom }) => classroom ?? []))],
        }),
      ),
    }));
  },
);

export function listCoursesWithoutLocation(schedule: Schedule): Course[] {
  const locatedCourses = new Set(
    listCourseBuildings(schedule).flatMap(({ members }) => members.map(({ course }) => course)),
  );
  return schedule.courses.filter((course) => !locatedCourses.has(course));
}
