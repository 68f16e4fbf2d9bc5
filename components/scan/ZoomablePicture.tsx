import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { IconButton } from '@/components/ui/IconButton';
import { createStyles } from '@/components/ui/theme';
import type { PreparedImage } from '@/core/services/images';
import { SPACING } from '@/tokens/layout';

const MAX_SCALE = 6;
const BUTTON_SCALE_FACTOR = 1.6;

/** Pinch, or the buttons, to zoom; drag to move. */
export function ZoomablePicture({ image }: { image: PreparedImage }) {
  const styles = useStyles();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const fit = Math.min(frame.width / image.width, frame.height / image.height);
  const size = { width: image.width * fit, height: image.height * fit };
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });
  const viewStyle = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  /** Zooms around the frame's center, and keeps the picture's edges from entering the frame. */
  function changeView(scaleFactor: number, deltaX = 0, deltaY = 0) {
    'worklet';
    const previous = view.get();
    const scale = Math.min(MAX_SCALE, Math.max(1, previous.scale * scaleFactor));
    const clampOffset = (offset: number, overflow: number) =>
      overflow > 0 ? Math.min(overflow / 2, Math.max(-overflow / 2, offset)) : 0;
    const growth = scale / previous.scale;
    view.set({
      scale,
      x: clampOffset(previous.x * growth + deltaX, size.width * scale - frame.width),
      y: clampOffset(previous.y * growth + deltaY, size.height * scale - frame.height),
    });
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => changeView(scaleChange)),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => changeView(1, changeX, changeY)),
  );

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label="The scanned picture"
          style={styles.frame}
          onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
        >
          {/* Android would otherwise decode the picture at the size of the unzoomed view. */}
          <Animated.Image
            source={{ uri: image.uri }}
            resizeMethod="scale"
            style={[size, viewStyle]}
          />
        </View>
      </GestureDetector>
      <View style={styles.buttons}>
        <IconButton
          icon={ZoomOut}
          label="Zoom out"
          variant="inset"
          onPress={() => changeView(1 / BUTTON_SCALE_FACTOR)}
        />
        <IconButton
          icon={ZoomIn}
          label="Zoom in"
          variant="inset"
          onPress={() => changeView(BUTTON_SCALE_FACTOR)}
        />
      </View>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.inset,
  },
  buttons: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingTop: SPACING.md,
  },
}));
