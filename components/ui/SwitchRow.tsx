import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useServices } from '@/core/services/context';
import { MOTION_DURATION_MS, RADII } from '@/tokens/layout';

import { RowContent, type RowContentProps, rowStyles } from './RowContent';
import { createStyles } from './theme';
import { Touchable } from './Touchable';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface SwitchRowProps extends Pick<RowContentProps, 'title' | 'subtitle' | 'icon'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch, for touch and for screen readers. */
export function SwitchRow({ isOn, onChange, isDisabled, ...content }: SwitchRowProps) {
  const styles = useStyles();
  const { haptics } = useServices();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }));

  function handlePress() {
    haptics.play('selection');
    onChange(!isOn);
  }

  return (
    <Touchable
      role="switch"
      label={content.title}
      accessibilityHint={content.subtitle ?? undefined}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={handlePress}
      style={rowStyles.row}
    >
      <RowContent {...content} />
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADII.pill,
    backgroundColor: colors.outline,
  },
  trackOn: { backgroundColor: colors.accentFill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.onAccent,
  },
}));
