import Plus from 'lucide-react-native/icons/plus';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useState } from 'react';

import { StackHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useServices } from '@/core/services/context';
import { useSchedule } from '@/domains/schedule/hooks';
import { suggestNewPeriod } from '@/domains/timetable/periodEdits';
import type { Period } from '@/domains/timetable/schema';

import { GeneratePeriodsSheet } from './GeneratePeriodsSheet';
import { PeriodRow } from './PeriodRow';
import { PeriodSheet } from './PeriodSheet';

export function PeriodSettingsScreen() {
  const schedule = useSchedule();
  const { periods } = schedule;
  const { generateId } = useServices();
  const [editedPeriod, setEditedPeriod] = useState<Period | null>(null);
  const [isGenerating, setIsGenerating] = useState(false);

  return (
    <Screen>
      <StackHeader title="Periods">
        <IconButton
          icon={Plus}
          label="Add period"
          onPress={() => setEditedPeriod(suggestNewPeriod(periods, generateId()))}
        />
      </StackHeader>
      <ScreenScrollView>
        <ListGroup>
          <ListRow
            icon={WandSparkles}
            title="Generate"
            subtitle="Fill the day with equal periods"
            onPress={() => setIsGenerating(true)}
          />
        </ListGroup>
        <Section
          title={schedule.timetable.name}
          footnote="Classes and their reminders follow the times of their periods."
        >
          <ListGroup>
            {periods.map((period) => (
              <PeriodRow
                key={period.id}
                period={period}
                next={periods[period.index]}
                onPress={() => setEditedPeriod(period)}
              />
            ))}
          </ListGroup>
        </Section>
      </ScreenScrollView>
      {editedPeriod && (
        <PeriodSheet
          schedule={schedule}
          period={editedPeriod}
          onClose={() => setEditedPeriod(null)}
        />
      )}
      {isGenerating && (
        <GeneratePeriodsSheet schedule={schedule} onClose={() => setIsGenerating(false)} />
      )}
    </Screen>
  );
}
