import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/tokens/layout';

import type { IconComponent } from './Icon';
import { IconTile, type TileTone } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconComponent;
  tone?: TileTone;
  title: string;
  message?: string | null;
}

/** An empty, failed or denied state. The children are the buttons for what to do next. */
export function EmptyState({ icon, tone = 'accent', title, message, children }: EmptyStateProps) {
  return (
    <View style={styles.state}>
      <IconTile icon={icon} tone={tone} size="large" />
      <View style={styles.text}>
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        {message ? (
          <Text tone="muted" isCentered>
            {message}
          </Text>
        ) : null}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  text: { alignSelf: 'stretch', gap: SPACING.xs, paddingHorizontal: SPACING.sm },
  actions: { alignSelf: 'stretch', gap: SPACING.sm, marginTop: SPACING.xs },
});
