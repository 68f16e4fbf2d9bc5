import SearchX from 'lucide-react-native/icons/search-x';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

interface NoMatchesStateProps {
  query: string;
  /** Null when there is no other timetable left to search. */
  onSearchAll: (() => void) | null;
  onClear: () => void;
}

export function NoMatchesState({ query, onSearchAll, onClear }: NoMatchesStateProps) {
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title="No courses found"
      message={`No course name, room or instructor contains “${query}”.`}
    >
      {onSearchAll ? (
        <Button label="Search all timetables" onPress={onSearchAll} />
      ) : (
        <Button label="Show all courses" variant="secondary" onPress={onClear} />
      )}
    </EmptyState>
  );
}
