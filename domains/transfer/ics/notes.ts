import { groupBy } from '@/core/collections';
import { MAX_WEEK_COUNT } from '@/core/limits';
import { formatCount, formatList } from '@/core/text';

import type { ImportNote } from '../parseResult';
import { shortenText } from './eventDetails';

const MAX_SUBJECT_LENGTH = 40;
const MAX_SUBJECT_COUNT = 3;

const countEvents = (count: number) => formatCount(count, 'event');

/** In the order in which they are shown. `names` lists the subjects of the remarks. */
const WORDINGS = {
  afterTerm: (count, names) => ({
    title: `${formatCount(count, 'later date')} left out`,
    message: `A timetable covers up to ${MAX_WEEK_COUNT} weeks. Import the file again next term for the rest of ${names}.`,
  }),
  beforeTerm: (count, names) => ({
    title: `${formatCount(count, 'earlier date')} left out`,
    message: `A timetable covers up to ${MAX_WEEK_COUNT} weeks, so it skips the first dates of ${names}.`,
  }),
  unreadable: (count, names) => ({
    title: `${countEvents(count)} left out`,
    message: `The date or time of ${names} is missing or invalid.`,
  }),
  unsupportedRule: (count, names) => ({
    title: `${formatCount(count, 'repeating event')} left out`,
    message: `Termbell can’t follow the repeat pattern of ${names}.`,
  }),
  noDates: (count, names) => ({
    title: `${countEvents(count)} without dates left out`,
    message: `The repeat pattern of ${names} gives no date.`,
  }),
  task: (count, names) => ({
    title: `${formatCount(count, 'task')} left out`,
    message: `Termbell imports only calendar events, so add ${names} yourself.`,
  }),
  malformedLine: (_count, names) => ({
    title: 'Some details were skipped',
    message: `Part of the entry for ${names} isn’t in the .ics format. Check its dates and room.`,
  }),
  rangeIgnored: (_count, names) => ({
    title: 'Check the later dates',
    message: `The file changes ${names} from one date onwards. Only that date was changed.`,
  }),
  unknownZone: (_count, names) => ({
    title: 'Times are kept as written',
    message: `Termbell doesn’t know the time zone ${names}, so it uses this phone’s.`,
  }),
  shiftedZone: (_count, names) => ({
    title: 'Times are in this phone’s time zone',
    message: `The file uses ${names}. If that’s where you study, import it again once your phone is on that time.`,
  }),
  cancelled: (count, names) => ({
    title: `${formatCount(count, 'cancelled event')} left out`,
    message: `The file marks dates of ${names} as cancelled.`,
  }),
  duplicate: (count, names) => ({
    title: `${formatCount(count, 'duplicate')} left out`,
    message: `The file lists ${names} twice at the same time and place.`,
  }),
  shortened: (_count, names) => ({
    title: 'Long text was shortened',
    message: `The title, room or description of ${names} didn’t fit.`,
  }),
  item: (count, names) => ({
    title: `${countEvents(count)} besides classes`,
    message: `You’ll find ${names} in Today and Week, and under Events and reminders.`,
  }),
} satisfies Record<string, (count: number, names: string) => ImportNote>;

export type RemarkKind = keyof typeof WORDINGS;

/** One thing that was left out or altered. `subject` is an event's title or a zone's name. */
export interface Remark {
  kind: RemarkKind;
  subject: string;
}

/** One note for each kind of remark. */
export function summarizeRemarks(remarks: readonly Remark[]): ImportNote[] {
  const remarksByKind = groupBy(remarks, ({ kind }): string => kind);
  return Object.entries(WORDINGS).flatMap(([kind, createNote]) => {
    const subjects = remarksByKind.get(kind)?.map(({ subject }) => subject);
    if (!subjects) return [];
    const names = [...new Set(subjects)].map(
      (subject) => `“${shortenText(subject, MAX_SUBJECT_LENGTH)}”`,
    );
    return createNote(subjects.length, formatList(names, MAX_SUBJECT_COUNT));
  });
}
