/** A VEVENT. `lines` are content lines, such as "SUMMARY:Math". */
export function buildEvent(...lines: string[]): string {
  return ['BEGIN:VEVENT', ...lines, 'END:VEVENT'].join('\r\n');
}

/** A VEVENT on `date` (YYYYMMDD) from 09:00 to 10:00 in floating time. */
export function buildMorningEvent(title: string, date: string, ...lines: string[]): string {
  return buildEvent(`SUMMARY:${title}`, `DTSTART:${date}T090000`, `DTEND:${date}T100000`, ...lines);
}

export function buildCalendar(...components: string[]): string {
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...components, 'END:VCALENDAR', ''].join('\r\n');
}
