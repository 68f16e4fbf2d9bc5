import Coffee from 'lucide-react-native/icons/coffee';
import Footprints from 'lucide-react-native/icons/footprints';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { StatusLabel } from '@/components/ui/StatusLabel';
import { describeClassGap, getClassGap } from '@/domains/location/walking';
import type { Occurrence } from '@/domains/schedule/occurrences';
import { SPACING } from '@/tokens/layout';

/** The line between the cards of two consecutive classes. */
export function WalkHint({ from, to }: { from: Occurrence; to: Occurrence }) {
  const gap = getClassGap(from, to);
  const text = describeClassGap(gap, to.place?.placeName ?? to.classroom);
  if (!text) return null;

  return (
    <View style={styles.hint}>
      {gap.isWalkTooLong ? (
        <StatusLabel icon={TriangleAlert} label={text} tone="warning" />
      ) : (
        <StatusLabel icon={gap.walk ? Footprints : Coffee} label={text} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: SPACING.lg } });
