import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/tokens/layout';

import { Text } from './Text';

export function SectionTitle({ children }: { children: string }) {
  return (
    <Text role="heading" variant="small" font="bold" tone="muted" style={styles.title}>
      {children}
    </Text>
  );
}

interface SectionProps extends PropsWithChildren {
  title?: string;
  footnote?: string;
}

export function Section({ title, footnote, children }: SectionProps) {
  return (
    <View style={styles.section}>
      {title && <SectionTitle>{title}</SectionTitle>}
      {children}
      {footnote && (
        <Text variant="caption" tone="muted">
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  title: { textTransform: 'uppercase', letterSpacing: 0.5 },
});
