import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { useResumeScan } from '@/components/scan/useResumeScan';
import { useHasTimetable } from '@/domains/schedule/hooks';

/** The routes that read the active timetable. A route that is not listed opens without one. */
const TIMETABLE_ROUTES = [
  '(tabs)',
  'search',
  'course/new',
  'course/[id]/index',
  'course/[id]/edit',
  'item/new',
  'item/[id]',
  'timetable/[id]',
  'changes/index',
  'changes/days-off',
  'changes/make-up',
  'changes/class',
  'changes/extra',
  'settings/about',
  'settings/appearance',
  'settings/calendar',
  'settings/courses',
  'settings/data',
  'settings/items',
  'settings/periods',
  'settings/reminders',
  'settings/timetables',
];

export function RootStack() {
  const hasTimetable = useHasTimetable();
  useEffect(() => SplashScreen.hide(), []);
  useResumeScan();

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={hasTimetable}>
        {TIMETABLE_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
      </Stack.Protected>
      <Stack.Protected guard={!hasTimetable}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  );
}
