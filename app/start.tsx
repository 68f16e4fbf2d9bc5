import { Redirect } from 'expo-router';

import { useHasTimetable } from '@/domains/schedule/hooks';

/** The router ignores a navigation to a protected route, so this picks the one that is open. */
export default function StartRoute() {
  return <Redirect href={useHasTimetable() ? '/' : '/onboarding'} />;
}
