import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { IconComponent } from '@/components/ui/Icon';
import type { TileTone } from '@/components/ui/IconTile';
import type { ExportState } from '@/domains/calendar/exporter';

interface ExportLabel {
  icon: IconComponent;
  tone: TileTone;
  label: string;
}

export const EXPORT_LABELS: Record<ExportState['status'], ExportLabel> = {
  notExported: { icon: CalendarPlus, tone: 'accent', label: 'Not exported' },
  upToDate: { icon: CalendarCheck, tone: 'success', label: 'Up to date' },
  outOfDate: { icon: TriangleAlert, tone: 'warning', label: 'Out of date' },
  denied: { icon: CalendarOff, tone: 'warning', label: 'No calendar access' },
  unreadable: { icon: TriangleAlert, tone: 'danger', label: 'Couldn’t read your calendar' },
};
