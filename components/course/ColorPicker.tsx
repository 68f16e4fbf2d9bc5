import Check from 'lucide-react-native/icons/check';
import { useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { createStyles } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/core/services/context';
import { COURSE_COLORS } from '@/tokens/colors';
import { RADII, SCREEN_INSET, SIZES } from '@/tokens/layout';

const SWATCH_SIZE = 34;

interface ColorPickerProps {
  value: string;
  onChange: (color: string) => void;
}

/** A row of swatches that scrolls to the screen's edges, and opens on the selected one. */
export function ColorPicker({ value, onChange }: ColorPickerProps) {
  const styles = useStyles();
  const { haptics } = useServices();
  const scrollView = useRef<ScrollView>(null);
  const selectedIndex = COURSE_COLORS.findIndex(({ hex }) => hex === value.toUpperCase());

  function revealSelection({ nativeEvent }: LayoutChangeEvent) {
    const selectionEnd = SCREEN_INSET + (selectedIndex + 1.5) * SIZES.touchTarget;
    scrollView.current?.scrollTo({
      x: Math.max(0, selectionEnd - nativeEvent.layout.width),
      animated: false,
    });
  }

  function selectColor(color: string) {
    haptics.play('selection');
    onChange(color);
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      role="radiogroup"
      aria-label="Colour"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      onLayout={revealSelection}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {COURSE_COLORS.map(({ hex, name }, index) => (
        <Touchable
          key={hex}
          role="radio"
          label={name}
          aria-checked={index === selectedIndex}
          onPress={() => selectColor(hex)}
          style={[styles.target, index === selectedIndex && styles.selected]}
        >
          <View style={[styles.swatch, { backgroundColor: hex }]}>
            {index === selectedIndex && <Icon icon={Check} size="small" tone="onAccent" />}
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const CENTERED_CIRCLE = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: RADII.pill,
} as const;

const useStyles = createStyles((colors) => ({
  row: { flexGrow: 0, marginHorizontal: -SCREEN_INSET },
  content: { paddingHorizontal: SCREEN_INSET },
  target: { ...CENTERED_CIRCLE, width: SIZES.touchTarget, height: SIZES.touchTarget },
  selected: { borderWidth: 2, borderColor: colors.text },
  swatch: { ...CENTERED_CIRCLE, width: SWATCH_SIZE, height: SWATCH_SIZE },
}));
