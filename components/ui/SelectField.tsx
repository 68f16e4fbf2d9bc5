import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { StyleSheet, View } from 'react-native';

import { CheckMark } from './CheckMark';
import { Icon, type IconComponent } from './Icon';
import { RowContent, rowStyles } from './RowContent';
import { SelectMenu, type SelectOption } from './SelectMenu';

interface SelectFieldProps<Value> {
  label: string;
  icon?: IconComponent;
  value: Value;
  options: readonly SelectOption<Value>[];
  onChange: (value: Value) => void;
}

function renderOption({ label }: SelectOption<unknown>, isSelected: boolean) {
  return (
    <View style={rowStyles.row}>
      <RowContent title={label} />
      <CheckMark isChecked={isSelected} />
    </View>
  );
}

/** A row for a `ListGroup` that shows one of several options and opens a menu of them. */
export function SelectField<Value extends string | number>({
  icon,
  ...props
}: SelectFieldProps<Value>) {
  const selected = props.options.find(({ value }) => value === props.value);
  const trigger = (
    <View style={[rowStyles.row, styles.trigger]}>
      <RowContent icon={icon} title={props.label} value={selected?.label} />
      <Icon icon={ChevronsUpDown} size="small" tone="muted" />
    </View>
  );
  return <SelectMenu {...props} trigger={trigger} renderOption={renderOption} />;
}

const styles = StyleSheet.create({ trigger: { flex: 1 } });
