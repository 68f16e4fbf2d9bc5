import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';

import { CourseList } from '@/components/course/CourseList';
import { NoCoursesState } from '@/components/course/NoCoursesState';
import { StackHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/Section';
import { formatCount, joinDetails } from '@/core/text';
import { listCourseSummaries } from '@/domains/course/search';
import { useSchedule } from '@/domains/schedule/hooks';

export default function CoursesScreen() {
  const schedule = useSchedule();
  const summaries = listCourseSummaries(schedule);
  const heading = joinDetails(schedule.timetable.name, formatCount(summaries.length, 'course'));
  return (
    <Screen>
      <StackHeader title="Courses">
        <IconButton icon={Search} label="Search" onPress={() => router.push('/search')} />
        <IconButton icon={Plus} label="New course" onPress={() => router.push('/course/new')} />
      </StackHeader>
      <CourseList
        summaries={summaries}
        header={summaries.length > 0 ? <SectionTitle>{heading}</SectionTitle> : null}
        emptyState={<NoCoursesState />}
      />
    </Screen>
  );
}
