import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';

import type { RowContentProps } from '@/components/ui/RowContent';
import type { Reminder } from '@/domains/reminder/schema';

export const STYLE_ROWS = {
  normal: { icon: Bell, title: 'Notification', subtitle: 'One short sound' },
  alarm: {
    icon: AlarmClock,
    title: 'Alarm',
    subtitle: 'Rings for up to 90 seconds',
  },
} satisfies Record<Reminder['style'], RowContentProps>;
