import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { measureText } from '@/domains/schedule/grid/textWidth';
import { ICON_SIZES, SCREEN_INSET, SIZES, SPACING } from '@/tokens/layout';
import { MAX_FONT_SCALES, TEXT_STYLES } from '@/tokens/typography';

const HEADER_BUTTON_COUNT = 3;
const RESERVED_WIDTH =
  2 * SCREEN_INSET +
  HEADER_BUTTON_COUNT * (SIZES.touchTarget + SPACING.sm) +
  ICON_SIZES.medium +
  SPACING.xs;

/** The large title. It shrinks to fit beside the header's buttons, and keeps its height. */
export function WeekTitle({ title, onPress }: { title: string; onPress: () => void }) {
  const { width, fontScale } = useWindowDimensions();
  const { fontSize, lineHeight, letterSpacing } = TEXT_STYLES.display;
  const preferredScale = Math.min(fontScale, MAX_FONT_SCALES.display ?? fontScale);
  const scale = Math.min(
    preferredScale,
    (width - RESERVED_WIDTH) / (measureText(title) * fontSize),
  );

  return (
    <Touchable label={`${title}. Choose week`} onPress={onPress} style={styles.title}>
      <Text
        role="heading"
        variant="display"
        numberOfLines={1}
        allowFontScaling={false}
        style={[
          styles.text,
          {
            fontSize: fontSize * scale,
            letterSpacing: letterSpacing * scale,
            lineHeight: lineHeight * preferredScale,
          },
        ]}
      >
        {title}
      </Text>
      <Icon icon={ChevronDown} tone="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    // The target is taller than the text, which keeps its place under the line above it.
    marginVertical: (TEXT_STYLES.display.lineHeight - SIZES.touchTarget) / 2,
  },
  text: { flexShrink: 1 },
});
