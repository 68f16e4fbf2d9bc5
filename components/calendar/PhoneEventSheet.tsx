import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/core/clock';
import { useFormatter } from '@/core/locale';
import type { AgendaItem } from '@/domains/item/segments';
import { describeItemTime } from '@/domains/item/wording';

export function PhoneEventSheet({ item, onClose }: { item: AgendaItem; onClose: () => void }) {
  const today = useToday();
  const formatter = useFormatter();
  return (
    <Sheet title={item.title} message={describeItemTime(item, today, formatter)} onClose={onClose}>
      {item.note && <Text selectable>{item.note}</Text>}
      <Text variant="caption" tone="muted">
        From your phone’s calendar. Change it in your calendar app.
      </Text>
    </Sheet>
  );
}
