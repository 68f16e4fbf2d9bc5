import { createContext, useContext } from 'react';
import { Text as NativeText } from 'react-native';

import { Text, type TextProps } from '@/components/ui/Text';
import { createStyles } from '@/components/ui/theme';
import { splitAtMatch } from '@/domains/course/search';
import { FONT_FAMILIES } from '@/tokens/typography';

/** A context, so that a keystroke renders the text of each row again and not the whole row. */
export const HighlightContext = createContext('');

interface HighlightedTextProps extends Omit<TextProps, 'children'> {
  text: string;
}

export function HighlightedText({ text, ...props }: HighlightedTextProps) {
  const styles = useStyles();
  const parts = splitAtMatch(text, useContext(HighlightContext));
  if (!parts) return <Text {...props}>{text}</Text>;
  return (
    <Text {...props}>
      {parts.before}
      <NativeText style={styles.match}>{parts.match}</NativeText>
      {parts.after}
    </Text>
  );
}

const useStyles = createStyles((colors) => ({
  match: {
    fontFamily: FONT_FAMILIES.bold,
    color: colors.accent,
    backgroundColor: colors.accentTint,
  },
}));
