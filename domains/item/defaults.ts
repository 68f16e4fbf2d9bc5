import { z } from 'zod';

import { getMinuteOfDay, MINUTES_PER_HOUR, toIsoDate } from '@/core/dates';
import { isoDateSchema } from '@/core/fieldSchemas';
import type { Schedule } from '@/domains/schedule/schema';

import { type Item, ITEM_KINDS } from './schema';
import { createDefaultTiming } from './timing';

/** A link's parameters. One that is missing or invalid gets its default. */
const presetSchema = z.object({
  kind: z.enum(ITEM_KINDS).catch('event'),
  date: isoDateSchema.nullable().catch(null),
  courseId: z.string().nullable().catch(null),
});

/** An untitled item: at the next full hour, or in the morning of another date. */
export function createItem(schedule: Schedule, id: string, now: Date, params: unknown): Item {
  const { kind, date, courseId } = presetSchema.parse(params);
  const today = toIsoDate(now);
  const nextHour = (Math.floor(getMinuteOfDay(now) / MINUTES_PER_HOUR) + 1) * MINUTES_PER_HOUR;
  const timing =
    date === null || date === today
      ? createDefaultTiming(kind, today, nextHour)
      : createDefaultTiming(kind, date);
  return {
    id,
    timetableId: schedule.timetable.id,
    courseId: schedule.courses.some((course) => course.id === courseId) ? courseId : null,
    kind,
    title: '',
    note: null,
    done: false,
    ...timing,
  };
}
