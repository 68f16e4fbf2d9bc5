import CirclePlay from 'lucide-react-native/icons/circle-play';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text, type TextProps } from '@/components/ui/Text';
import { createStyles } from '@/components/ui/theme';
import { RADII, SPACING } from '@/tokens/layout';

/** Part of a picture, so it does not grow with the phone's text size. */
function Caption(props: TextProps) {
  return <Text variant="micro" tone="onAccent" maxFontSizeMultiplier={1} {...props} />;
}

export function NowCardIllustration() {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.status}>
        <Icon icon={CirclePlay} size="tiny" tone="onAccent" />
        <Caption style={styles.fill}>Ongoing · Lab 3</Caption>
        <Caption font="mono">25 min left</Caption>
      </View>
      <Caption variant="heading" font="extrabold">
        Chemistry
      </Caption>
      <ProgressBar label="Class progress" progress={0.7} isOnAccent />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: SPACING.xs + SPACING.xxs,
    paddingVertical: SPACING.md + SPACING.xxs,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.accentFill,
    boxShadow: colors.accentShadow,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  fill: { flex: 1 },
}));
