import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';

import { VARIANT_LABELS } from '@/components/schedule/statusLabels';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { StatusLabel } from '@/components/ui/StatusLabel';
import { useToday } from '@/core/clock';
import { useFormatter } from '@/core/locale';
import { joinDetails } from '@/core/text';
import type { Course } from '@/domains/course/schema';
import { useSchedule } from '@/domains/schedule/hooks';
import { ALL_DATES, listCourseOccurrences, type Occurrence } from '@/domains/schedule/occurrences';

import { OccurrenceActionsSheet } from './OccurrenceActionsSheet';

const INITIAL_ROW_COUNT = 3;
const ADDED_ROW_COUNT = 15;

function OccurrenceRow({ occurrence, onPress }: { occurrence: Occurrence; onPress: () => void }) {
  const { formatDate, formatTimeRange } = useFormatter();
  const title = formatDate(occurrence.date);
  const subtitle = joinDetails(formatTimeRange(occurrence), occurrence.classroom);
  const variant = VARIANT_LABELS[occurrence.variant];
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      badge={variant && <StatusLabel {...variant} />}
      accessibilityLabel={joinDetails(title, subtitle, variant?.label)}
      onPress={onPress}
    />
  );
}

/** The remaining classes of a course in the active timetable, each of which can be changed. */
export function UpcomingClasses({ course }: { course: Course }) {
  const schedule = useSchedule();
  const today = useToday();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const [selected, setSelected] = useState<Occurrence | null>(null);

  const occurrences = useMemo(() => {
    const range = { start: today, end: ALL_DATES.end };
    return listCourseOccurrences(schedule, course.id, range, { includeCancelled: true });
  }, [schedule, course.id, today]);

  return (
    <Section title="Coming classes">
      <ListGroup>
        {occurrences.slice(0, rowCount).map((occurrence) => (
          <OccurrenceRow
            key={occurrence.key}
            occurrence={occurrence}
            onPress={() => setSelected(occurrence)}
          />
        ))}
        {occurrences.length > rowCount && (
          <Button
            variant="link"
            label="Show later classes"
            onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
          />
        )}
        <Button
          variant="link"
          icon={Plus}
          label="Add an extra class"
          onPress={() =>
            router.push({ pathname: '/changes/extra', params: { courseId: course.id } })
          }
        />
      </ListGroup>
      {selected && (
        <OccurrenceActionsSheet occurrence={selected} onClose={() => setSelected(null)} />
      )}
    </Section>
  );
}
