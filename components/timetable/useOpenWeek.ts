import { router } from 'expo-router';
import { useEffect, useState } from 'react';

/** Returns a function that closes every screen above the tabs and shows Week. */
export function useOpenWeek(): () => void {
  const [isRequested, setIsRequested] = useState(false);

  // The navigator accepts the tabs only from the render after the first timetable is stored.
  useEffect(() => {
    if (isRequested) router.dismissTo('/week');
  }, [isRequested]);

  return () => setIsRequested(true);
}
