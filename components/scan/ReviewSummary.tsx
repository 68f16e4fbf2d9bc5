import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { Image, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { StatusLabel } from '@/components/ui/StatusLabel';
import { Text } from '@/components/ui/Text';
import { createStyles, useIsLargeText } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import type { PreparedImage } from '@/core/services/images';
import { formatCount } from '@/core/text';
import { groupByCourse, type ReviewEntry } from '@/domains/scan/review';
import { RADII, SPACING } from '@/tokens/layout';

interface ReviewSummaryProps {
  image: PreparedImage;
  entries: readonly ReviewEntry[];
  onPress: () => void;
}

export function ReviewSummary({ image, entries, onPress }: ReviewSummaryProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const courses = formatCount(groupByCourse(entries).length, 'course');
  const classTimes = formatCount(entries.length, 'class time');

  return (
    <Card isFlush>
      <Touchable
        label={`${courses}, ${classTimes}. Compare with picture`}
        onPress={onPress}
        style={styles.row}
      >
        {!isLargeText && <Image aria-hidden source={{ uri: image.uri }} style={styles.thumbnail} />}
        <View style={styles.text}>
          <Text variant="heading">{courses}</Text>
          <Text variant="caption" tone="muted">
            {classTimes}
          </Text>
          <StatusLabel icon={ZoomIn} label="Compare with picture" tone="accent" />
        </View>
      </Touchable>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, padding: SPACING.md },
  thumbnail: {
    width: 104,
    height: 76,
    borderRadius: RADII.tile,
    borderWidth: 1,
    borderColor: colors.border,
  },
  text: { flex: 1, gap: SPACING.xxs },
}));
