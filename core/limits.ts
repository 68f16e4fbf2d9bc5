export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_WEEK_COUNT = 30;
/** Also the most default reminders that a timetable has. */
export const MAX_REMINDERS_PER_COURSE = 10;

/** The most rows of each kind that one timetable holds. */
export const MAX_ROW_COUNTS = {
  periods: 48,
  courses: 500,
  sessions: 2000,
  reminders: 5000,
  items: 1000,
  changes: 2000,
} as const;
