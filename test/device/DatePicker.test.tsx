import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { DatePicker } from '@/device/DatePicker';

import { describeOnAndroid, describeOnIos } from './platform';

// The preset has the native view of iOS, but not the native dialogs of Android.
jest.mock('@react-native-community/datetimepicker', () =>
  jest.requireActual('react-native').Platform.OS === 'ios'
    ? jest.requireActual('@react-native-community/datetimepicker')
    : { DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() } },
);

jest.mock('expo-localization', () => ({
  getCalendars: () => [{ uses24hourClock: false, timeZone: 'UTC' }],
  getLocales: () => [{ languageTag: 'en-US' }],
}));

const EIGHT = new Date(2026, 8, 7, 8);
const TEN = new Date(2026, 8, 7, 10);

function buildProps() {
  return {
    mode: 'time',
    value: EIGHT,
    label: 'Start time',
    colorScheme: 'dark',
    accentColor: '#6AA5FA',
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
}

describeOnIos(() => {
  test('reports a change and stays open', () => {
    const props = buildProps();
    render(<DatePicker {...props} />);
    fireEvent(screen.getByLabelText('Start time'), 'change', {
      nativeEvent: { timestamp: TEN.getTime() },
    });
    expect(props.onChange).toHaveBeenCalledWith(TEN);
    expect(props.onClose).not.toHaveBeenCalled();
  });
});

describeOnAndroid(() => {
  const { open, dismiss } = jest.mocked(DateTimePickerAndroid);

  beforeEach(() => jest.clearAllMocks());

  test("opens a dialog in the phone's clock format", () => {
    render(<DatePicker {...buildProps()} />);
    expect(open.mock.lastCall[0]).toMatchObject({ mode: 'time', value: EIGHT, is24Hour: false });
  });

  test('does not reopen the dialog on a new render', () => {
    render(<DatePicker {...buildProps()} />);
    screen.rerender(<DatePicker {...buildProps()} />);
    expect(open).toHaveBeenCalledTimes(1);
  });

  test('reports a confirmed value to the latest callbacks, then closes', () => {
    const props = buildProps();
    render(<DatePicker {...buildProps()} />);
    screen.rerender(<DatePicker {...props} />);
    open.mock.lastCall[0].onValueChange({}, TEN);
    expect(props.onChange).toHaveBeenCalledWith(TEN);
    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  test('closes without a value on a cancel', () => {
    const props = buildProps();
    render(<DatePicker {...props} />);
    open.mock.lastCall[0].onDismiss();
    expect(props.onChange).not.toHaveBeenCalled();
    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  test('dismisses an open dialog on unmount', () => {
    render(<DatePicker {...buildProps()} />).unmount();
    expect(dismiss).toHaveBeenCalledWith('time');
  });
});
