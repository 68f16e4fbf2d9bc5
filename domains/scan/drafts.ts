import { parseClockTime } from '@/core/dates';
import { foldText } from '@/core/foldText';
import { MAX_WEEK_COUNT } from '@/core/limits';
import type { TextBox } from '@/core/services/textRecognizer';
import type { MinuteRange } from '@/domains/course/sessionTimes';
import { listPatternWeeks, type WeekPattern } from '@/domains/course/weeks';
import { getPeriodEnd, getPeriodStart, type PeriodTimes } from '@/domains/timetable/schema';
import { inferPeriods } from '@/domains/transfer/ics/inferPeriods';

import { REVIEW_THRESHOLD, type ScanDraft, type ScannedWeeks, type ScanResult } from './parser';
import { completePeriods } from './picturePeriods';

/** Clock times where the picture gives them, and otherwise its period numbers. */
export type DraftTiming =
  ({ kind: 'times' } & MinuteRange) | { kind: 'periods'; startPeriod: number; periodCount: number };

/** A session under review. It depends on no timetable, so the destination can change. */
export interface ClassDraft {
  id: string;
  name: string;
  classroom: string | null;
  instructor: string | null;
  weekday: number;
  timing: DraftTiming | null;
  /** A pattern follows the length of the term. Numbers are ascending. */
  weeks: WeekPattern | number[];
  isFlagged: boolean;
  /** The cell in the picture. Null for a draft that the student added. */
  box: TextBox | null;
}

export interface ScannedTable {
  drafts: ClassDraft[];
  /** Null when the picture has period numbers without times. */
  periods: readonly PeriodTimes[] | null;
}

/** Drafts with the same key are sessions of one course. */
export function getCourseKey({ name }: { name: string }): string {
  return foldText(name).trim();
}

function convertWeeks(weeks: ScannedWeeks | null): ClassDraft['weeks'] {
  const pattern = weeks?.parity ?? 'every';
  const numbers = weeks?.numbers;
  if (!numbers) return pattern;
  return listPatternWeeks(pattern, MAX_WEEK_COUNT).filter((week) => numbers.includes(week));
}

function convertTiming(
  { start, end, startPeriod, periodCount }: ScanDraft,
  periodsByNumber: ReadonlyMap<number | null, PeriodTimes | undefined>,
): DraftTiming | null {
  const hasPeriods = startPeriod !== null && periodCount !== null;
  const first = periodsByNumber.get(startPeriod);
  const last = periodsByNumber.get(hasPeriods ? startPeriod + periodCount - 1 : null);
  const startMinute = start ? parseClockTime(start) : first && getPeriodStart(first);
  const endMinute = end ? parseClockTime(end) : last && getPeriodEnd(last);
  if (startMinute !== undefined && endMinute !== undefined && endMinute > startMinute) {
    return { kind: 'times', startMinute, endMinute };
  }
  return hasPeriods ? { kind: 'periods', startPeriod, periodCount } : null;
}

/** For a continuous time axis, or one whose labels were misread. */
function inferPeriodsFromDrafts(drafts: readonly ClassDraft[]): readonly PeriodTimes[] | null {
  if (drafts.some(({ timing }) => timing?.kind === 'periods')) return null;
  return inferPeriods(drafts.flatMap(({ timing }) => (timing?.kind === 'times' ? timing : [])));
}

export function createScannedTable(result: Extract<ScanResult, { kind: 'table' }>): ScannedTable {
  const periods = completePeriods(result.periods);
  const periodsByNumber = new Map(
    result.periods.map(({ number }, index) => [number, periods?.[index]]),
  );
  const drafts = result.drafts.map((draft) => ({
    id: draft.id,
    name: draft.name,
    classroom: draft.classroom,
    instructor: draft.instructor,
    weekday: draft.weekday,
    timing: convertTiming(draft, periodsByNumber),
    weeks: convertWeeks(draft.weeks),
    isFlagged: draft.confidence < REVIEW_THRESHOLD,
    box: draft.box,
  }));
  return { drafts, periods: periods ?? inferPeriodsFromDrafts(drafts) };
}
