import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type PropsWithChildren, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createRequiredContext } from '@/core/requiredContext';
import { MOTION_DURATION_MS, RADII, SIZES, SPACING } from '@/tokens/layout';

import type { Action } from './Banner';
import { Icon } from './Icon';
import { Text } from './Text';
import { createStyles } from './theme';
import { Touchable } from './Touchable';

const BRIEF_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;
// Clears the tab bar and a form's pinned button.
const BOTTOM_CLEARANCE = 92;

export interface Toast {
  message: string;
  isError?: boolean;
  action?: Action;
}

interface ToastControls {
  /** Replaces the toast that is showing. */
  showToast: (toast: Toast) => void;
  /** Has no effect when another toast has replaced `toast`. */
  hideToast: (toast: Toast) => void;
  /** Hides the toast that is showing, unless it reports an error. */
  hideSuccessToast: () => void;
}

const [ToastContext, useToast] = createRequiredContext<ToastControls>('Toast');
export { useToast };

function ToastBubble({ toast }: { toast: Toast }) {
  const { message, isError, action } = toast;
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { hideToast } = useToast();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const duration = toast.isError || toast.action ? LONG_DURATION_MS : BRIEF_DURATION_MS;
    const timer = setTimeout(() => hideToast(toast), duration);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  function handleAction() {
    hideToast(toast);
    action?.onPress();
  }

  return (
    <KeyboardStickyView style={[styles.anchor, { bottom: bottom + BOTTOM_CLEARANCE }]}>
      <Animated.View
        entering={FadeInDown.duration(MOTION_DURATION_MS)}
        style={[styles.toast, !action && styles.passive]}
      >
        <Icon icon={isError ? CircleAlert : CircleCheck} tone="onInverse" />
        <View accessible role={isError ? 'alert' : 'status'} style={styles.message}>
          <Text variant="label" tone="onInverse" numberOfLines={6}>
            {message}
          </Text>
        </View>
        {action && (
          <Touchable label={action.label} onPress={handleAction} style={styles.action}>
            <Text variant="label" font="extrabold" tone="accentOnInverse">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

/** Sits above the navigator, so that a screen can show a toast and leave in the same tap. */
export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<Toast | null>(null);
  const controls = useMemo<ToastControls>(
    () => ({
      showToast: setToast,
      hideToast: (hidden) => setToast((current) => (current === hidden ? null : current)),
      hideSuccessToast: () => setToast((current) => (current?.isError ? current : null)),
    }),
    [],
  );

  return (
    <ToastContext value={controls}>
      {children}
      {toast && <ToastBubble toast={toast} />}
    </ToastContext>
  );
}

const useStyles = createStyles((colors) => ({
  anchor: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.control,
    backgroundColor: colors.inverse,
    boxShadow: colors.cardShadow,
  },
  // A toast without a button lets taps through to the screen under it.
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: SPACING.lg },
  action: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
