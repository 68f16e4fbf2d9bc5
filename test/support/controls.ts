import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { advanceTimers } from './renderApp';

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers();
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTimers();
}

/** Opens the date or time row named `label` and picks `value`. */
export async function pickValue(app, label, value) {
  await pressControl(new RegExp(`^${label},`));
  act(() => app.datePicker.setValue(label, value));
  await advanceTimers();
}

export async function openRoute(href) {
  await act(async () => router.push(href));
  await advanceTimers();
}
