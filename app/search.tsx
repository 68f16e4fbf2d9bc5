import { CourseSearch } from '@/components/search/CourseSearch';
import { Screen } from '@/components/ui/Screen';

export default function SearchScreen() {
  return (
    <Screen>
      <CourseSearch />
    </Screen>
  );
}
