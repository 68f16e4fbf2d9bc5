import type { PropsWithChildren } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_INSET, SPACING } from '@/tokens/layout';

import { createStyles } from './theme';

/** The background of a route, clear of the status bar. */
export function Screen({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return <View style={[styles.screen, { paddingTop: top }]}>{children}</View>;
}

/** The `contentContainerStyle` of a screen's scroll view or list. It clears the home bar. */
export function useScreenContentStyle() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return [styles.content, { paddingBottom: bottom + SPACING.xl }];
}

export function ScreenScrollView(props: ScrollViewProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useScreenContentStyle()}
      {...props}
    />
  );
}

/** Pins a screen's main buttons above the home bar. */
export function ScreenFooter({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return <View style={[styles.footer, { paddingBottom: bottom + SPACING.md }]}>{children}</View>;
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingHorizontal: SCREEN_INSET,
    paddingTop: SPACING.xs,
  },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SCREEN_INSET,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
