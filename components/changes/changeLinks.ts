import { router } from 'expo-router';

import type { ScheduleChange } from '@/domains/schedule/schema';

const EDITOR_PATHS = {
  daysOff: '/changes/days-off',
  makeUpDay: '/changes/make-up',
  extraClass: '/changes/extra',
} as const;

export function openClassEditor(sessionId: string, date: string, focus?: 'room'): void {
  router.push({ pathname: '/changes/class', params: { sessionId, date, focus } });
}

export function openChangeEditor(change: ScheduleChange): void {
  if ('sessionId' in change) openClassEditor(change.sessionId, change.date);
  else router.push({ pathname: EDITOR_PATHS[change.kind], params: { id: change.id } });
}
