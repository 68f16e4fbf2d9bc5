import { AppState, BackHandler } from 'react-native';

import { appLifecycle } from '@/device/appLifecycle';

test('reports only a return to the foreground', () => {
  const subscribe = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  appLifecycle.onForeground(listener);
  const [, emitState] = subscribe.mock.lastCall;
  for (const state of ['inactive', 'background', 'active']) emitState(state);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('an intercepted back button does not navigate', () => {
  const subscribe = jest.spyOn(BackHandler, 'addEventListener');
  const listener = jest.fn();
  appLifecycle.interceptBackButton(listener);
  const [, pressBack] = subscribe.mock.lastCall;
  expect(pressBack()).toBe(true);
  expect(listener).toHaveBeenCalledTimes(1);
});
