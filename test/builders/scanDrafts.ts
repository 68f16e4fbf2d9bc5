import type { ClassDraft } from '@/domains/scan/drafts';

/** By default Physics on Tuesday from 08:00 to 09:40 every week, with its name as its id. */
export function buildDraft(fields: Partial<ClassDraft> = {}): ClassDraft {
  return {
    id: fields.name ?? 'Physics',
    name: 'Physics',
    classroom: null,
    instructor: null,
    weekday: 2,
    timing: { kind: 'times', startMinute: 480, endMinute: 580 },
    weeks: 'every',
    isFlagged: false,
    box: null,
    ...fields,
  };
}
