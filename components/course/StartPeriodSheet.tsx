import Clock from 'lucide-react-native/icons/clock';

import { Button } from '@/components/ui/Button';
import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/Sheet';
import { useFormatter } from '@/core/locale';
import { getSessionTimes, type SessionTiming } from '@/domains/course/sessionTimes';
import { createCustomTiming, createPeriodTiming } from '@/domains/course/slots';
import { getPeriodEnd, getPeriodStart, type PeriodTimes } from '@/domains/timetable/schema';

interface StartPeriodSheetProps {
  value: SessionTiming;
  periods: readonly PeriodTimes[];
  onChange: (timing: SessionTiming) => void;
  onClose: () => void;
}

export function StartPeriodSheet({ value, periods, onChange, onClose }: StartPeriodSheetProps) {
  const { formatTimeRange } = useFormatter();

  function selectTiming(timing: SessionTiming) {
    onClose();
    onChange(timing);
  }

  const footer = (
    <Button
      label="Set exact times"
      icon={Clock}
      variant="tinted"
      onPress={() => selectTiming(createCustomTiming(getSessionTimes(value, periods), periods))}
    />
  );
  return (
    <Sheet title="Class starts in" layout="rows" footer={footer} onClose={onClose}>
      {periods.map((period, offset) => (
        <OptionRow
          key={period.start}
          title={`Period ${offset + 1}`}
          value={formatTimeRange({
            startMinute: getPeriodStart(period),
            endMinute: getPeriodEnd(period),
          })}
          isChecked={value.startPeriod === offset + 1}
          onPress={() => selectTiming(createPeriodTiming(offset + 1, value.periodCount, periods))}
        />
      ))}
    </Sheet>
  );
}
