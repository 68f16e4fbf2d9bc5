import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Navigation from 'lucide-react-native/icons/navigation';
import { StyleSheet, View } from 'react-native';

import { COURSE_ICONS } from '@/components/course/courseIcons';
import { openCourse } from '@/components/course/courseLinks';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useIsLargeText } from '@/components/ui/theme';
import type { Course } from '@/domains/course/schema';
import type { StopRow } from '@/domains/location/stopSections';
import { SPACING } from '@/tokens/layout';

import { useNavigate } from './useNavigate';
import { WalkHint } from './WalkHint';

interface StopCardProps {
  row: StopRow;
  onAddLocation: (course: Course) => void;
}

export function StopCard({
  row: { course, detail, place, arrival },
  onAddLocation,
}: StopCardProps) {
  const navigate = useNavigate();
  const isLargeText = useIsLargeText();
  const action = place
    ? { icon: Navigation, label: 'Navigate', onPress: () => void navigate(place, course.name) }
    : { icon: MapPinPlus, label: 'Add a location', onPress: () => onAddLocation(course) };
  const accessibilityLabel = `${action.label} to ${course.name}`;

  return (
    <View style={styles.stop}>
      {arrival && <WalkHint {...arrival} />}
      <Card isFlush>
        <ListRow
          icon={COURSE_ICONS[course.icon]}
          iconColor={course.color}
          title={course.name}
          subtitle={detail}
          hasChevron={false}
          accessory={
            !isLargeText && (
              <IconButton {...action} label={accessibilityLabel} variant="inset" tone="accent" />
            )
          }
          onPress={() => openCourse(course.id)}
        />
        {isLargeText && (
          <View style={styles.action}>
            <Button
              {...action}
              accessibilityLabel={accessibilityLabel}
              variant="tinted"
              size="small"
            />
          </View>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  stop: { gap: SPACING.md, paddingBottom: SPACING.md },
  action: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
