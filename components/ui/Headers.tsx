import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_INSET, SPACING } from '@/tokens/layout';

import { IconButton } from './IconButton';
import { goBack } from './navigation';
import { Text } from './Text';

/** The muted line above a tab's title shares its row with the buttons, so it grows less. */
export const MAX_EYEBROW_FONT_SCALE = 1.3;

interface TabHeaderProps extends PropsWithChildren {
  /** Text, or a control that shows the title. */
  title: ReactNode;
  /** The muted line above the title: text, or a control. */
  eyebrow?: ReactNode;
}

/** The large title of a tab. The children are its round buttons. */
export function TabHeader({ title, eyebrow, children }: TabHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {typeof eyebrow === 'string' ? (
          <Text
            variant="caption"
            tone="muted"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_EYEBROW_FONT_SCALE}
          >
            {eyebrow}
          </Text>
        ) : (
          eyebrow
        )}
        {typeof title === 'string' ? (
          <Text role="heading" variant="display">
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {children}
    </View>
  );
}

interface StackHeaderProps extends PropsWithChildren {
  title?: string;
  /** An editor closes, and any other screen goes back. */
  exit?: 'back' | 'close';
  onExit?: () => void;
}

/** The header of a screen above the tabs. The children are its round buttons. */
export function StackHeader({ title, exit = 'back', onExit = goBack, children }: StackHeaderProps) {
  return (
    <View style={styles.header}>
      <IconButton
        icon={exit === 'back' ? ChevronLeft : X}
        label={exit === 'back' ? 'Back' : 'Close'}
        onPress={onExit}
      />
      <View style={[styles.titles, styles.stackTitle]}>
        {title && (
          <Text role="heading" variant="title" numberOfLines={2}>
            {title}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_INSET,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  titles: { flex: 1 },
  stackTitle: { marginLeft: SPACING.xs },
});
