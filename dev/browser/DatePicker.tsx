import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import type { CSSProperties } from 'react';

import type { DatePickerProps } from '@/core/services/datePicker';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

const inputStyle: CSSProperties = {
  alignSelf: 'stretch',
  boxSizing: 'border-box',
  minHeight: 56,
  margin: '8px 0',
  padding: '0 16px',
  border: '2px solid',
  borderRadius: 16,
  background: 'transparent',
  font: '600 20px system-ui, sans-serif',
  outline: 'none',
};

/** Draws in place and reports every change, as the iOS picker does. */
export function DatePicker(props: DatePickerProps) {
  const { mode, value, label, colorScheme, accentColor } = props;
  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={format(value, INPUT_FORMATS[mode])}
      style={{ ...inputStyle, colorScheme, borderColor: accentColor }}
      onChange={(event) => {
        const pickedValue = parse(event.target.value, INPUT_FORMATS[mode], value);
        if (isValid(pickedValue)) props.onChange(pickedValue);
      }}
    />
  );
}
