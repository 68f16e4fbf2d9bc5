import { type PropsWithChildren, type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/tokens/layout';

import { Button } from './Button';
import { DiscardPrompt } from './DiscardPrompt';
import { FieldError } from './FieldError';
import { StackHeader } from './Headers';
import { Screen, ScreenFooter, useScreenContentStyle } from './Screen';
import { useToast } from './Toast';
import type { LeaveGuard } from './useLeaveGuard';

interface FormScreenProps extends PropsWithChildren {
  title: string;
  guard: LeaveGuard;
  submitLabel?: string;
  /** Calls `guard.leave` once the save has succeeded. */
  onSubmit: () => void | Promise<void>;
  /** Shown above the button, for an error whose field may be scrolled out of view. */
  error?: string | null;
  headerActions?: ReactNode;
}

/** An editor. Its button stays above the keyboard, and a double tap on it submits once. */
export function FormScreen(props: FormScreenProps) {
  const { title, guard, submitLabel = 'Save', onSubmit, error, headerActions, children } = props;
  const contentStyle = useScreenContentStyle();
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const isSubmitting = useRef(false);
  const { hideSuccessToast } = useToast();
  // An Undo that is still on offer could remove the periods that the form refers to.
  useEffect(() => hideSuccessToast(), [hideSuccessToast]);

  async function handleSubmit() {
    if (isSubmitting.current || guard.isLeaving) return;
    isSubmitting.current = true;
    try {
      await onSubmit();
    } finally {
      isSubmitting.current = false;
    }
  }

  return (
    <Screen>
      <StackHeader title={title} exit="close">
        {headerActions}
      </StackHeader>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - bottom + SPACING.xl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={contentStyle}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <View onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
          <ScreenFooter>
            <FieldError message={error} />
            <Button label={submitLabel} onPress={() => void handleSubmit()} />
          </ScreenFooter>
        </View>
      </KeyboardStickyView>
      <DiscardPrompt guard={guard} />
    </Screen>
  );
}
