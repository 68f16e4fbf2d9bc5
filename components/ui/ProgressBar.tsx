import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS, RADII } from '@/tokens/layout';

import { createStyles } from './theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  isOnAccent?: boolean;
}

export function ProgressBar({ label, progress, isOnAccent }: ProgressBarProps) {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`, { duration: MOTION_DURATION_MS }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, isOnAccent && styles.trackOnAccent]}
    >
      <Animated.View style={[styles.fill, isOnAccent && styles.fillOnAccent, fillStyle]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    height: 6,
    borderRadius: RADII.pill,
    overflow: 'hidden',
    backgroundColor: colors.accentTint,
  },
  trackOnAccent: { backgroundColor: colors.accentFillDeep },
  fill: { height: '100%', borderRadius: RADII.pill, backgroundColor: colors.accent },
  fillOnAccent: { backgroundColor: colors.onAccent },
}));
