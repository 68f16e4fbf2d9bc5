import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Check from 'lucide-react-native/icons/check';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import DoorOpen from 'lucide-react-native/icons/door-open';

import type { StatusLabelProps } from '@/components/ui/StatusLabel';
import { useClock } from '@/core/clock';
import { getEndInstant, getStartInstant, type TimeSpan } from '@/core/dates';
import { formatDuration } from '@/core/text';
import type { OccurrenceVariant } from '@/domains/schedule/occurrences';
import {
  countMinutesUntil,
  getOccurrenceStatus,
  type OccurrenceStatus,
} from '@/domains/schedule/status';

export const STATUS_LABELS: Record<OccurrenceStatus, StatusLabelProps> = {
  past: { icon: Check, label: 'Past', tone: 'muted' },
  ongoing: { icon: CirclePlay, label: 'Ongoing', tone: 'accent' },
  upcoming: { icon: Clock, label: 'Upcoming', tone: 'accent' },
};

export const VARIANT_LABELS: Record<OccurrenceVariant, StatusLabelProps | null> = {
  regular: null,
  makeUp: { icon: CalendarSync, label: 'Make-up', tone: 'warning' },
  moved: { icon: ArrowRightLeft, label: 'Moved', tone: 'warning' },
  roomChanged: { icon: DoorOpen, label: 'New room', tone: 'warning' },
  extra: { icon: CirclePlus, label: 'Extra', tone: 'success' },
  cancelled: { icon: CircleX, label: 'Cancelled', tone: 'danger' },
  movedAway: { icon: ArrowRightLeft, label: 'Moved', tone: 'muted' },
};

/** "25 min left" while `span` is ongoing, and "in 25 min" before it. */
export function formatCountdown(span: TimeSpan, now: Date): string {
  return getOccurrenceStatus(span, now) === 'ongoing'
    ? `${formatDuration(countMinutesUntil(getEndInstant(span), now))} left`
    : `in ${formatDuration(countMinutesUntil(getStartInstant(span), now))}`;
}

/** The status of a class or an event, as a countdown while it is upcoming. */
export function useStatusLabel(span: TimeSpan): StatusLabelProps {
  const status = useClock((now) => getOccurrenceStatus(span, now));
  const countdown = useClock((now) =>
    getOccurrenceStatus(span, now) === 'upcoming' ? formatCountdown(span, now) : null,
  );
  return countdown ? { ...STATUS_LABELS.upcoming, label: countdown } : STATUS_LABELS[status];
}
