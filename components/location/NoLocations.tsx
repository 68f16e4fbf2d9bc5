import { router } from 'expo-router';
import MapPinned from 'lucide-react-native/icons/map-pinned';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScrollView } from '@/components/ui/Screen';

/** The Map tab before any course has a location. */
export function NoLocations({
  hasCourses,
  onAddLocation,
}: {
  hasCourses: boolean;
  onAddLocation: () => void;
}) {
  return (
    <ScreenScrollView>
      <EmptyState
        icon={MapPinned}
        title="No locations yet"
        message="See where your classes are and how long it takes to walk between them."
      >
        {hasCourses ? (
          <Button label="Add a location" onPress={onAddLocation} />
        ) : (
          <Button label="Add a course" onPress={() => router.push('/course/new')} />
        )}
      </EmptyState>
    </ScreenScrollView>
  );
}
