/** Marks an event as a class. Its value is the same for all classes of one course. */
export const COURSE_PROPERTY = 'x-termbell-course';
export const INSTRUCTOR_PROPERTY = 'x-termbell-instructor';
export const CALENDAR_NAME_PROPERTY = 'x-wr-calname';
/** Stands in memory for a line that ical.js could not parse. Its value is that line. */
export const MALFORMED_LINE_PROPERTY = 'x-termbell-malformed-line';
