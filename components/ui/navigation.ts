import { router } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';

/** After a timetable is added, Back must not return to Onboarding, Settings, Import or Scan. */
export const RESET_TO_WEEK = CommonActions.reset({
  routes: [{ name: '(tabs)', state: { routes: [{ name: 'week' }] } }],
});

/** A screen that a link opened has no history, so it leads to the app's start. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/start');
}
