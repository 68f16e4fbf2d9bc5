import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Smartphone from 'lucide-react-native/icons/smartphone';

import type { IconComponent } from '@/components/ui/Icon';
import type { AgendaItem } from '@/domains/item/segments';

export const ITEM_ICONS: Record<AgendaItem['kind'], IconComponent> = {
  event: CalendarDays,
  reminder: Bell,
  phoneEvent: Smartphone,
};
