/**
 * The system picker, mounted while the student chooses a value. On iOS it draws in place and
 * reports every change. On Android it opens a dialog and reports once.
 */
export interface DatePickerProps {
  mode: 'date' | 'time';
  value: Date;
  /** Names the value being picked, for screen readers. */
  label: string;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange(value: Date): void;
  /** Called when a dialog has closed, after `onChange` if a value was confirmed. */
  onClose(): void;
}
