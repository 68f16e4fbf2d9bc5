import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { useIsLargeText } from '@/components/ui/theme';
import { SPACING } from '@/tokens/layout';

/**
 * Rows in a sheet, with feedback whose height changes. A sheet grows upwards, so the feedback goes
 * above the rows, where it cannot move a stepper from under the finger. With large text the sheet
 * is full and scrolls, and the feedback goes below.
 */
export function FieldsWithFeedback({
  feedback,
  children,
}: PropsWithChildren<{ feedback: ReactNode }>) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.stack, !isLargeText && styles.reversed]}>
      <ListGroup>{children}</ListGroup>
      {feedback}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  reversed: { flexDirection: 'column-reverse' },
});
