import type { ReactNode } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';

import { useServices } from '@/core/services/context';
import { RADII, SCREEN_INSET, SPACING } from '@/tokens/layout';

import { createStyles, useColors } from './theme';

export interface SelectOption<Value> {
  value: Value;
  label: string;
}

interface SelectMenuProps<Value> {
  label: string;
  value: Value;
  options: readonly SelectOption<Value>[];
  onChange: (value: Value) => void;
  /** What the student presses to open the menu. */
  trigger: ReactNode;
  renderOption: (option: SelectOption<Value>, isSelected: boolean) => ReactNode;
  columnCount?: number;
}

const MAX_MENU_WIDTH = 340;

/** A menu of options in the middle of the screen, where neither keyboard nor sheet covers it. */
export function SelectMenu<Value extends string | number>(props: SelectMenuProps<Value>) {
  const { label, value, options, onChange, trigger, renderOption, columnCount = 1 } = props;
  const styles = useStyles();
  const colors = useColors();
  const { haptics } = useServices();
  const window = useWindowDimensions();
  const width = Math.min(MAX_MENU_WIDTH, window.width - 2 * SCREEN_INSET);
  const selectedLabel = options.find((option) => option.value === value)?.label;

  function handleChange(option: SelectOption<Value>) {
    haptics.play('selection');
    onChange(option.value);
  }

  return (
    <Dropdown
      mode="modal"
      accessibilityLabel={[label, selectedLabel].filter(Boolean).join(', ')}
      // The dropdown writes an index into each item that it is given.
      data={options.map((option) => ({ ...option }))}
      labelField="label"
      valueField="value"
      value={value}
      onChange={handleChange}
      onFocus={() => Keyboard.dismiss()}
      renderLeftIcon={() => <>{trigger}</>}
      renderRightIcon={() => null}
      selectedTextStyle={styles.hidden}
      placeholderStyle={styles.hidden}
      renderItem={(option: SelectOption<Value>) => (
        <>{renderOption(option, option.value === value)}</>
      )}
      autoScroll={false}
      inverted={false}
      flatListProps={{
        numColumns: columnCount,
        initialNumToRender: options.length,
        accessibilityLabel: label,
      }}
      activeColor={colors.accentTint}
      backgroundColor={colors.scrim}
      containerStyle={[styles.menu, { width, maxHeight: window.height * 0.75 }]}
      itemContainerStyle={[styles.option, { width: (width - 2 * SPACING.sm) / columnCount }]}
    />
  );
}

const useStyles = createStyles((colors) => ({
  hidden: { display: 'none' },
  menu: {
    padding: SPACING.sm,
    borderWidth: 0,
    borderRadius: RADII.hero,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  option: { borderRadius: RADII.control },
}));
