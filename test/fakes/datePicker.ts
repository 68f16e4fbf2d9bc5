import { useEffect } from 'react';

import type { DatePickerProps } from '@/core/services/datePicker';

/** Draws nothing. Call the controls inside `act`. */
export function createFakeDatePicker(platform: 'ios' | 'android') {
  const openPickers = new Map<string, DatePickerProps>();

  function DatePicker(props: DatePickerProps) {
    useEffect(() => {
      openPickers.set(props.label, props);
      return () => void openPickers.delete(props.label);
    });
    return null;
  }

  function getProps(label: string) {
    const props = openPickers.get(label);
    if (props) return props;
    throw new Error(`No open picker has label "${label}"; open: [${[...openPickers.keys()]}]`);
  }

  const datePicker = {
    /** Android's dialog closes with the value; the inline picker of iOS stays open. */
    setValue(label: string, value: Date) {
      const { onChange, onClose } = getProps(label);
      onChange(value);
      if (platform === 'android') onClose();
    },
    cancel: (label: string) => getProps(label).onClose(),
    getValue: (label: string) => getProps(label).value,
    listOpenLabels: () => [...openPickers.keys()],
  };

  return { DatePicker, datePicker };
}
