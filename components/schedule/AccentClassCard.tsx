import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { StatusLabel } from '@/components/ui/StatusLabel';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/components/ui/theme';
import { joinDetails } from '@/core/text';
import type { Occurrence } from '@/domains/schedule/occurrences';
import { RADII, SPACING } from '@/tokens/layout';

import { STATUS_LABELS } from './statusLabels';

/** The saturated card of an ongoing or next class, in Today and Course Detail. */
export function AccentClassCard({ children }: PropsWithChildren) {
  return <View style={useStyles().card}>{children}</View>;
}

interface AccentStatusRowProps {
  isOngoing: boolean;
  label: string;
  countdown: string | null;
}

export function AccentStatusRow({ isOngoing, label, countdown }: AccentStatusRowProps) {
  const styles = useStyles();
  const { icon } = STATUS_LABELS[isOngoing ? 'ongoing' : 'upcoming'];
  return (
    <View style={styles.statusRow}>
      <View style={styles.pill}>
        <StatusLabel icon={icon} label={label} tone="onAccent" />
      </View>
      {countdown && (
        <Text variant="caption" font="mono" tone="onAccent" style={styles.countdown}>
          {countdown}
        </Text>
      )}
    </View>
  );
}

/** The room and the instructor, if the class has either. */
export function AccentDetails({ occurrence }: { occurrence: Occurrence }) {
  const { classroom, instructor } = occurrence;
  const details = joinDetails(classroom, instructor);
  if (!details) return null;
  return <StatusLabel icon={classroom ? MapPin : UserRound} label={details} tone="onAccent" />;
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.hero,
    backgroundColor: colors.accentFill,
    boxShadow: colors.accentShadow,
  },
  // Keeps "1 h 30 min left" beside the status on a 360 pt phone.
  countdown: { letterSpacing: -1.1 },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  pill: {
    flexShrink: 1,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: colors.accentFillDeep,
  },
}));
