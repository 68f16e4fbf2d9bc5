import { router } from 'expo-router';

/** A screen that a link opened has no history, so it leads to the app's start. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/start');
}
