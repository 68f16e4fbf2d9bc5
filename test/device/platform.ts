import { Platform } from 'react-native';

/** Each declares nothing under the other preset, so that no test is reported as skipped. */
export function describeOnIos(declareTests: () => void) {
  if (Platform.OS === 'ios') describe('on iOS', declareTests);
}

export function describeOnAndroid(declareTests: () => void) {
  if (Platform.OS === 'android') describe('on Android', declareTests);
}
