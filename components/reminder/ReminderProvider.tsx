import { type PropsWithChildren, useEffect, useEffectEvent, useState } from 'react';

import { openCourse } from '@/components/course/courseLinks';
import { openItemEditor } from '@/components/item/itemLinks';
import { useToast } from '@/components/ui/Toast';
import { useToday } from '@/core/clock';
import { useServices } from '@/core/services/context';
import type { NotificationData, NotificationResponse } from '@/core/services/notifier';
import { ReminderSchedulerContext } from '@/domains/reminder/hooks';
import { createReminderScheduler } from '@/domains/reminder/scheduler';
import { useScheduleStore } from '@/domains/schedule/hooks';

/** Keeps the notifications scheduled, and answers taps on them. The navigator is its child. */
export function ReminderProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const store = useScheduleStore();
  const today = useToday();
  const { showToast } = useToast();
  const [scheduler] = useState(() => createReminderScheduler(store, services));

  function openSubject({ courseId, date, itemId }: NotificationData) {
    const { courses = [], items = [] } = store.getState().schedule ?? {};
    if (courseId && courses.some(({ id }) => id === courseId)) {
      openCourse(courseId, { date });
    } else if (itemId && items.some(({ id }) => id === itemId)) {
      openItemEditor(itemId);
    } else if (courseId ?? itemId) {
      showToast({
        message: `That ${courseId ? 'course' : 'reminder'} is not in your current timetable.`,
        isError: true,
      });
    }
  }

  const handleResponse = useEffectEvent(({ action, data }: NotificationResponse) => {
    if (data.alarmId) void scheduler.stopAlarm(data.alarmId);
    if (action === 'tap') openSubject(data);
  });

  useEffect(() => services.notifier.onResponse((response) => handleResponse(response)), [services]);
  useEffect(() => scheduler.start(), [scheduler]);
  // Each new day extends the plan, also while the app stays open.
  useEffect(() => void scheduler.sync(), [scheduler, today]);

  return <ReminderSchedulerContext value={scheduler}>{children}</ReminderSchedulerContext>;
}
