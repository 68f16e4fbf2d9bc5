import { useEffect } from 'react';
import { Image, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createStyles } from '@/components/ui/theme';
import { RADII } from '@/tokens/layout';

const FRAME_HEIGHT = 260;
const LINE_HEIGHT = 3;
const SWEEP_DURATION_MS = 1400;

/** The line sweeps on the UI thread, so it keeps moving while the parser blocks JavaScript. */
export function ScanningPicture({ uri }: { uri?: string }) {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const lineStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    const sweep = withTiming(FRAME_HEIGHT - LINE_HEIGHT, { duration: SWEEP_DURATION_MS });
    offset.set(withRepeat(sweep, -1, true));
  }, [offset]);

  return (
    <View aria-hidden style={styles.frame}>
      {uri && <Image source={{ uri }} resizeMode="contain" style={styles.picture} />}
      <Animated.View style={[styles.line, lineStyle]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    height: FRAME_HEIGHT,
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: colors.inset,
  },
  picture: { flex: 1 },
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: LINE_HEIGHT,
    backgroundColor: colors.accent,
    boxShadow: `0 0 18px 4px ${colors.accent}`,
  },
}));
