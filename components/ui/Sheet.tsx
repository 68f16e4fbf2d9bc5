import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, {
  FadeIn,
  FadeOut,
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '@/core/services/context';
import { MOTION_DURATION_MS, RADII, SCREEN_INSET, SPACING } from '@/tokens/layout';

import { IconButton } from './IconButton';
import { useIsSheetCovered } from './SheetHost';
import { Text } from './Text';
import { createStyles } from './theme';
import { useToast } from './Toast';

const DISMISS_DRAG_DISTANCE = 80;

export interface SheetProps extends PropsWithChildren {
  title: string;
  message?: string | null;
  onClose: () => void;
  /** Buttons pinned under the content. */
  footer?: ReactNode;
  /**
   * `padded` and `rows` scroll and fit their content, `rows` without side padding. `full` takes
   * the screen's height and leaves scrolling to the children.
   */
  layout?: 'padded' | 'rows' | 'full';
}

function SheetPanel({ title, message, onClose, footer, layout = 'padded', children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(SPACING.sm)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      dragOffset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
      if (translationY > DISMISS_DRAG_DISTANCE) onClose();
    });

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[
        styles.panel,
        layout === 'full' && styles.fill,
        { paddingBottom: insets.bottom + SPACING.md },
        dragStyle,
      ]}
    >
      <GestureDetector gesture={drag}>
        <View collapsable={false}>
          <View style={styles.grip} />
          <View style={styles.header}>
            <Text role="heading" variant="heading" numberOfLines={3} style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} label="Close" variant="plain" tone="muted" onPress={onClose} />
          </View>
        </View>
      </GestureDetector>
      {layout === 'full' ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
          {message ? (
            <Text tone="muted" style={styles.message}>
              {message}
            </Text>
          ) : null}
          {children ? <View style={styles[layout]}>{children}</View> : null}
        </ScrollView>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  );
}

/** Reaches the sheets that are opened from inside a sheet, which belong to no screen. */
const IsHiddenContext = createContext(false);

function SheetOverlay(props: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { lifecycle } = useServices();
  const isHidden = use(IsHiddenContext);
  const isCovered = useIsSheetCovered(isHidden);
  const handleBack = useEffectEvent(props.onClose);
  useEffect(() => {
    if (!isHidden) return lifecycle.interceptBackButton(() => handleBack());
  }, [lifecycle, isHidden]);

  return (
    // A collapsable view would re-attach its native children whenever `aria-hidden` changes.
    <View
      aria-hidden={isCovered || isHidden}
      collapsable={false}
      style={[StyleSheet.absoluteFill, isHidden && styles.hidden]}
    >
      <Animated.View
        entering={FadeIn.duration(MOTION_DURATION_MS)}
        exiting={FadeOut.duration(MOTION_DURATION_MS)}
        style={styles.scrim}
      />
      {/* An entering view ends at the frame it began with, so the keyboard must not resize it. */}
      <Animated.View
        entering={SlideInDown.duration(MOTION_DURATION_MS)}
        exiting={SlideOutDown.duration(MOTION_DURATION_MS)}
        style={styles.fill}
      >
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.frame, { paddingTop: insets.top + SPACING.md }]}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={props.onClose}
            style={StyleSheet.absoluteFill}
          />
          <SheetPanel {...props} />
        </KeyboardAvoidingView>
      </Animated.View>
    </View>
  );
}

/**
 * A bottom sheet, open for as long as it is mounted. Its children render at the app's root, one
 * render later: they see no context of the calling screen, and a text input must keep its state
 * in a component inside the sheet. While a notification or a file has opened another screen, the
 * sheet is hidden and keeps its state.
 */
export function Sheet(props: SheetProps) {
  const { hideSuccessToast } = useToast();
  // An earlier toast would cover the sheet's buttons.
  useEffect(() => hideSuccessToast(), [hideSuccessToast]);
  const isScreenFocused = useIsFocused();
  // A covered editor can ask to discard its changes, and that question must show.
  const [wasOpenedInFocus] = useState(isScreenFocused);
  const isHidden = use(IsHiddenContext) || (wasOpenedInFocus && !isScreenFocused);
  useEffect(() => Keyboard.dismiss(), [isHidden]);
  return (
    <Portal>
      <IsHiddenContext value={isHidden}>
        <SheetOverlay {...props} />
      </IsHiddenContext>
    </Portal>
  );
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  frame: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.card,
  },
  grip: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_INSET,
    paddingRight: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  title: { flex: 1, paddingVertical: SPACING.sm },
  message: { paddingHorizontal: SCREEN_INSET, paddingBottom: SPACING.sm },
  padded: { gap: SPACING.lg, paddingHorizontal: SCREEN_INSET, paddingVertical: SPACING.sm },
  rows: { paddingHorizontal: SCREEN_INSET - SPACING.lg },
  footer: { gap: SPACING.sm, paddingHorizontal: SCREEN_INSET, paddingTop: SPACING.md },
}));
