import { View } from 'react-native';

import { SelectField } from '@/components/ui/SelectField';
import { Text } from '@/components/ui/Text';
import { createStyles, useIsLargeText } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { listWeekdays } from '@/core/dates';
import { useFormatter } from '@/core/locale';
import { useServices } from '@/core/services/context';
import { RADII, SIZES, SPACING } from '@/tokens/layout';

// The gap is part of each target, so that seven targets of 44 pt fit a card on a 360 pt screen.
const HALF_GAP = 3;

interface WeekdayFieldProps {
  value: number;
  firstWeekday?: number;
  onChange: (weekday: number) => void;
}

/** A chip for each day, or a menu when the text is too large for seven chips. */
export function WeekdayField({ value, firstWeekday = 1, onChange }: WeekdayFieldProps) {
  const styles = useStyles();
  const { formatWeekday } = useFormatter();
  const { haptics } = useServices();
  const isLargeText = useIsLargeText();
  const options = listWeekdays(firstWeekday).map((weekday) => ({
    value: weekday,
    label: formatWeekday(weekday),
  }));

  function selectWeekday(weekday: number) {
    haptics.play('selection');
    onChange(weekday);
  }

  if (isLargeText) {
    return (
      <View style={styles.menu}>
        <SelectField label="Day" value={value} options={options} onChange={onChange} />
      </View>
    );
  }
  return (
    <View role="radiogroup" aria-label="Day" style={styles.group}>
      {options.map(({ value: weekday, label }) => (
        <Touchable
          key={weekday}
          role="radio"
          label={label}
          aria-checked={weekday === value}
          onPress={() => selectWeekday(weekday)}
          style={styles.target}
        >
          <View style={[styles.chip, weekday === value && styles.checked]}>
            <Text
              variant="caption"
              font="semibold"
              tone={weekday === value ? 'onInverse' : 'text'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
            >
              {formatWeekday(weekday, 'short')}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  menu: { marginHorizontal: -SPACING.sm },
  group: { flexDirection: 'row', marginHorizontal: -HALF_GAP },
  target: { flex: 1, paddingHorizontal: HALF_GAP },
  chip: {
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
    backgroundColor: colors.inset,
  },
  checked: { backgroundColor: colors.inverse },
}));
