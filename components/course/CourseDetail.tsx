import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';

import { UpcomingClasses } from '@/components/changes/UpcomingClasses';
import { CourseItems } from '@/components/item/CourseItems';
import { Card } from '@/components/ui/Card';
import { StackHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { IsoDate } from '@/core/dates';
import type { CourseSummary } from '@/domains/course/search';
import { listCourseOccurrences } from '@/domains/schedule/occurrences';

import { ClassTimes } from './ClassTimes';
import { CourseHeading } from './CourseHeading';
import { CourseSettings } from './CourseSettings';
import { InactiveTimetableBanner } from './InactiveTimetableBanner';
import { NextClassCard } from './NextClassCard';
import { SelectedClassRow } from './SelectedClassRow';

interface CourseDetailProps {
  summary: CourseSummary;
  /** The date of the class that the student tapped. */
  date?: IsoDate;
}

export function CourseDetail({ summary, date }: CourseDetailProps) {
  const { course, schedule } = summary;
  const { isActive } = schedule.timetable;
  const selectedClasses =
    date && isActive
      ? listCourseOccurrences(
          schedule,
          course.id,
          { start: date, end: date },
          { includeCancelled: true },
        )
      : [];

  function openEditor() {
    router.push({ pathname: '/course/[id]/edit', params: { id: course.id } });
  }

  return (
    <Screen>
      <StackHeader>
        {isActive && <IconButton icon={Pencil} label="Edit" onPress={openEditor} />}
      </StackHeader>
      <ScreenScrollView>
        <CourseHeading course={course} />
        {!isActive && <InactiveTimetableBanner timetable={schedule.timetable} />}
        <NextClassCard summary={summary} />
        {selectedClasses.length > 0 && (
          <Section title="This class">
            <ListGroup>
              {selectedClasses.map((occurrence) => (
                <SelectedClassRow key={occurrence.key} occurrence={occurrence} />
              ))}
            </ListGroup>
          </Section>
        )}
        <ClassTimes summary={summary} />
        <CourseSettings summary={summary} />
        {course.note && (
          <Section title="Note">
            <Card>
              <Text selectable>{course.note}</Text>
            </Card>
          </Section>
        )}
        {isActive && <CourseItems courseId={course.id} />}
        {isActive && <UpcomingClasses course={course} />}
      </ScreenScrollView>
    </Screen>
  );
}
