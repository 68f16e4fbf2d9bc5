import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { TabHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useIsLargeText } from '@/components/ui/theme';
import { useToday } from '@/core/clock';
import { useFormatter } from '@/core/locale';
import { listCourseBuildings } from '@/domains/location/buildings';
import { useSchedule } from '@/domains/schedule/hooks';
import { listOccurrences } from '@/domains/schedule/occurrences';
import { SCREEN_INSET, SPACING } from '@/tokens/layout';

import { type MapScope, MapScopeView } from './MapScopeView';
import { NoLocations } from './NoLocations';

const SCOPE_CHOICES = [
  { value: 'today', label: 'Today' },
  { value: 'all', label: 'All courses' },
] as const;

export function MapScreen() {
  const schedule = useSchedule();
  const today = useToday();
  const { formatDate } = useFormatter();
  const isLargeText = useIsLargeText();
  // Each is null until the student chooses, and follows its default until then.
  const [chosenScope, setChosenScope] = useState<MapScope | null>(null);
  const [choseList, setChoseList] = useState<boolean | null>(null);

  const todaysClasses = listOccurrences(schedule, { start: today, end: today });
  const hasStopsToday = todaysClasses.some(({ place }) => place);
  const hasLocations = hasStopsToday || listCourseBuildings(schedule).length > 0;
  const scope = chosenScope ?? (hasStopsToday ? 'today' : 'all');
  const isList = choseList ?? (isLargeText && hasLocations);
  const hasPins = scope === 'today' ? hasStopsToday : hasLocations;
  const isEmpty = !hasLocations && !(isList && schedule.courses.length > 0);

  function showList() {
    // Keeps the list still when a location that is added there changes the default scope.
    setChosenScope(scope);
    setChoseList(true);
  }

  return (
    <Screen>
      <TabHeader
        title="Map"
        eyebrow={scope === 'today' ? formatDate(today, 'long') : schedule.timetable.name}
      >
        {hasPins && isList && (
          <IconButton icon={MapIcon} label="Show as map" onPress={() => setChoseList(false)} />
        )}
        {hasPins && !isList && <IconButton icon={List} label="Show as list" onPress={showList} />}
      </TabHeader>
      {isEmpty ? (
        <NoLocations hasCourses={schedule.courses.length > 0} onAddLocation={showList} />
      ) : (
        <>
          <View style={styles.scope}>
            <ChoiceChips
              label="Classes to show"
              choices={SCOPE_CHOICES}
              value={scope}
              onChange={setChosenScope}
            />
          </View>
          <MapScopeView
            scope={scope}
            todaysClasses={todaysClasses}
            isList={isList}
            onShowAll={() => setChosenScope('all')}
            onShowList={showList}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scope: { paddingHorizontal: SCREEN_INSET, paddingBottom: SPACING.md },
});
