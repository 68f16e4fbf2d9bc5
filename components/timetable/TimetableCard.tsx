import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useMemo } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { StatusLabel } from '@/components/ui/StatusLabel';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useToday } from '@/core/clock';
import { useFormatter } from '@/core/locale';
import { formatCount, joinDetails } from '@/core/text';
import { useScheduleStore } from '@/domains/schedule/hooks';
import type { Timetable } from '@/domains/timetable/schema';
import { describeTerm, describeTermProgress } from '@/domains/timetable/wording';
import { RADII, SPACING } from '@/tokens/layout';

const MAX_COLOR_MARKS = 10;

export function TimetableCard({
  timetable,
  onPress,
}: {
  timetable: Timetable;
  onPress: () => void;
}) {
  const styles = useStyles();
  const store = useScheduleStore();
  const today = useToday();
  const schedule = useMemo(() => store.getSchedule(timetable.id), [store, timetable]);
  const term = describeTerm(timetable, useFormatter());
  const status = joinDetails(
    formatCount(schedule.courses.length, 'course'),
    describeTermProgress(schedule, today),
  );
  const label = [timetable.name, timetable.isActive && 'active', term, status];

  return (
    <Touchable label={label.filter(Boolean).join(', ')} onPress={onPress}>
      <Card style={timetable.isActive && styles.active}>
        <View style={styles.header}>
          <View style={styles.titles}>
            {timetable.isActive && <StatusLabel icon={CircleCheck} label="Active" tone="accent" />}
            <Text variant="heading">{timetable.name}</Text>
            <Text variant="caption" tone="muted">
              {term}
            </Text>
            <Text variant="caption" tone="muted">
              {status}
            </Text>
          </View>
          <Icon icon={Ellipsis} tone="muted" />
        </View>
        {schedule.courses.length > 0 && (
          <View style={styles.marks}>
            {schedule.courses.slice(0, MAX_COLOR_MARKS).map(({ id, color }) => (
              <View key={id} style={[styles.mark, { backgroundColor: color }]} />
            ))}
          </View>
        )}
      </Card>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  active: { borderWidth: 1.5, borderColor: colors.accent },
  header: { flexDirection: 'row', gap: SPACING.md },
  titles: { flex: 1, gap: SPACING.xxs },
  marks: { flexDirection: 'row', gap: SPACING.xs },
  mark: { width: SPACING.xl, height: SPACING.sm, borderRadius: RADII.pill },
}));
