import { removeById, upsertById } from '@/core/collections';
import { MAX_WEEK_COUNT } from '@/core/limits';
import type { TextBox } from '@/core/services/textRecognizer';
import { listPatternWeeks } from '@/domains/course/weeks';

import { type ClassDraft, type DraftTiming, getCourseKey } from './drafts';
import { getSimilarity } from './parser/text';

const MAX_MERGE_CANDIDATE_COUNT = 30;
const MAX_JOINED_BREAK_MINUTES = 60;

/** Gives `name` to every session of `course`. The name of another course merges the two. */
export function renameCourse(
  drafts: readonly ClassDraft[],
  course: { name: string },
  name: string,
): ClassDraft[] {
  const key = getCourseKey(course);
  return drafts.map((draft) => (getCourseKey(draft) === key ? { ...draft, name } : draft));
}

function areAdjacent(first: DraftTiming | null, second: DraftTiming | null): boolean {
  if (first?.kind === 'times' && second?.kind === 'times') {
    const gap = Math.max(
      first.startMinute - second.endMinute,
      second.startMinute - first.endMinute,
    );
    return gap <= MAX_JOINED_BREAK_MINUTES;
  }
  return (
    first?.kind === 'periods' &&
    second?.kind === 'periods' &&
    first.startPeriod <= second.startPeriod + second.periodCount &&
    second.startPeriod <= first.startPeriod + first.periodCount
  );
}

/** The drafts that overlap `draft`, or come just before or after it. */
export function listJoinableDrafts(drafts: readonly ClassDraft[], draft: ClassDraft): ClassDraft[] {
  return removeById(drafts, draft.id).filter(
    ({ weekday, timing }) => weekday === draft.weekday && areAdjacent(timing, draft.timing),
  );
}

function uniteTimings(first: DraftTiming | null, second: DraftTiming | null): DraftTiming | null {
  if (first?.kind === 'times' && second?.kind === 'times') {
    return {
      kind: 'times',
      startMinute: Math.min(first.startMinute, second.startMinute),
      endMinute: Math.max(first.endMinute, second.endMinute),
    };
  }
  if (first?.kind === 'periods' && second?.kind === 'periods') {
    const startPeriod = Math.min(first.startPeriod, second.startPeriod);
    const nextPeriod = Math.max(
      ...[first, second].map((span) => span.startPeriod + span.periodCount),
    );
    return { kind: 'periods', startPeriod, periodCount: nextPeriod - startPeriod };
  }
  return null;
}

/** "every" also stands for a cell that prints no weeks, so printed weeks take precedence. */
function uniteWeeks(first: ClassDraft['weeks'], second: ClassDraft['weeks']): ClassDraft['weeks'] {
  if (first === 'every' || first === second) return second;
  if (second === 'every') return first;
  if (!Array.isArray(first) && !Array.isArray(second)) return 'every';
  const weeks = [first, second].flatMap((value) =>
    Array.isArray(value) ? value : listPatternWeeks(value, MAX_WEEK_COUNT),
  );
  return [...new Set(weeks)].sort((week, otherWeek) => week - otherWeek);
}

function uniteBoxes(first: TextBox | null, second: TextBox | null): TextBox | null {
  if (!first || !second) return first ?? second;
  const left = Math.min(first.left, second.left);
  const top = Math.min(first.top, second.top);
  const right = Math.max(first.left + first.width, second.left + second.width);
  const bottom = Math.max(first.top + first.height, second.top + second.height);
  return { left, top, width: right - left, height: bottom - top };
}

/** Replaces two parts of one class by a draft that spans both and has the name of `target`. */
export function joinDrafts(
  drafts: readonly ClassDraft[],
  source: ClassDraft,
  target: ClassDraft,
): ClassDraft[] {
  const joined = {
    ...target,
    classroom: target.classroom ?? source.classroom,
    instructor: target.instructor ?? source.instructor,
    timing: uniteTimings(target.timing, source.timing),
    weeks: uniteWeeks(target.weeks, source.weeks),
    box: uniteBoxes(target.box, source.box),
  };
  return upsertById(removeById(drafts, source.id), [joined]);
}

/** The distinct names of `courses` that `draft` could be merged into, the most similar first. */
export function listOtherCourseNames(
  courses: readonly { name: string }[],
  draft: ClassDraft,
): string[] {
  const namesByKey = new Map(courses.map((course) => [getCourseKey(course), course.name]));
  namesByKey.delete(getCourseKey(draft));
  namesByKey.delete('');
  return [...namesByKey.values()]
    .map((name) => ({ name, similarity: getSimilarity(name, draft.name) }))
    .sort((first, second) => second.similarity - first.similarity)
    .slice(0, MAX_MERGE_CANDIDATE_COUNT)
    .map(({ name }) => name);
}
