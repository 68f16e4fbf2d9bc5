import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, SPACING } from '@/tokens/layout';

import { createStyles } from './theme';

interface CardProps extends ViewProps {
  /** For content that brings its own padding, such as rows. */
  isFlush?: boolean;
}

export function Card({ isFlush, style, ...props }: CardProps) {
  const styles = useStyles();
  return <View {...props} style={[styles.card, !isFlush && styles.padded, style]} />;
}

const useStyles = createStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: RADII.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    boxShadow: colors.cardShadow,
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
}));
