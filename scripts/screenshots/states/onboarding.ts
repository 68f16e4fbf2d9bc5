import type { ScreenState } from '../state';

export const states: ScreenState[] = [{ name: 'onboarding', route: '/onboarding' }];
