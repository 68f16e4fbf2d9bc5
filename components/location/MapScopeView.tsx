import CalendarCheck from 'lucide-react-native/icons/calendar-check';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScrollView } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/core/locale';
import { formatCount } from '@/core/text';
import { listCourseBuildings, listCoursesWithoutLocation } from '@/domains/location/buildings';
import { createCoursesContent, createRouteContent } from '@/domains/location/mapContent';
import { listStops } from '@/domains/location/route';
import { listBuildingSections, listDaySections } from '@/domains/location/stopSections';
import { useSchedule } from '@/domains/schedule/hooks';
import type { Occurrence } from '@/domains/schedule/occurrences';

import { CourseMap } from './CourseMap';
import { StopList } from './StopList';

export type MapScope = 'today' | 'all';

interface MapScopeViewProps {
  scope: MapScope;
  todaysClasses: Occurrence[];
  isList: boolean;
  onShowAll: () => void;
  onShowList: () => void;
}

/** Today's classes or all courses, as a map or as a list. */
export function MapScopeView({
  scope,
  todaysClasses,
  isList,
  onShowAll,
  onShowList,
}: MapScopeViewProps) {
  const schedule = useSchedule();
  const formatter = useFormatter();
  const isToday = scope === 'today';

  if (isToday && todaysClasses.length === 0) {
    return (
      <ScreenScrollView>
        <EmptyState
          icon={CalendarCheck}
          title="No classes today"
          message="There is no route to show."
        >
          <Button label="Show all courses" variant="tinted" onPress={onShowAll} />
        </EmptyState>
      </ScreenScrollView>
    );
  }

  const stops = listStops(todaysClasses);
  const content = isToday
    ? createRouteContent(stops, formatter)
    : createCoursesContent(listCourseBuildings(schedule));
  if (isList || content.pins.length === 0) {
    const sections = isToday
      ? listDaySections(todaysClasses, formatter)
      : listBuildingSections(schedule);
    return <StopList key={scope} sections={sections} />;
  }

  const missingCount = isToday
    ? todaysClasses.length - stops.length
    : listCoursesWithoutLocation(schedule).length;
  const missingText = isToday
    ? formatCount(missingCount, 'class', 'classes')
    : formatCount(missingCount, 'course');
  return (
    <CourseMap content={content}>
      {missingCount > 0 ? (
        <Button
          label={`${missingText} without a location`}
          variant="link"
          size="small"
          onPress={onShowList}
        />
      ) : (
        <Text variant="caption" tone="muted" isCentered>
          {content.legs.length > 0
            ? 'Straight lines. Walking times are estimates.'
            : 'Tap a pin to open its course.'}
        </Text>
      )}
    </CourseMap>
  );
}
