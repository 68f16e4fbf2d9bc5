import { useFormatter } from '@/core/locale';
import type { GridDay, GridLayout } from '@/domains/schedule/grid/layout';

import { EmptyCells } from './EmptyCells';
import { EntryButton } from './EntryButton';
import { NowDot, NowLine } from './NowLine';
import { SummaryButton } from './SummaryButton';

interface DayColumnProps {
  day: GridDay;
  layout: GridLayout;
  isToday: boolean;
}

export function DayColumn({ day, layout, isToday }: DayColumnProps) {
  const { formatDate } = useFormatter();
  const label = [
    formatDate(day.date, 'long'),
    isToday && 'today',
    day.daysOff?.name,
    day.blocks.length === 0 && 'no classes',
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <>
      <EmptyCells date={day.date} scale={layout.scale} label={label} />
      {isToday && <NowLine scale={layout.scale} />}
      {day.blocks.map((block) =>
        block.kind === 'entry' ? (
          <EntryButton key={block.key} block={block} layout={layout} />
        ) : (
          <SummaryButton key={block.key} block={block} date={day.date} metrics={layout.metrics} />
        ),
      )}
      {isToday && <NowDot scale={layout.scale} />}
    </>
  );
}
