import { router } from 'expo-router';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AddButton } from '@/components/schedule/AddButton';
import { GridOptions } from '@/components/settings/GridOptions';
import { TimetableSwitcherSheet } from '@/components/timetable/TimetableSwitcherSheet';
import { MAX_EYEBROW_FONT_SCALE, TabHeader } from '@/components/ui/Headers';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatPageTitle, type GridPage, listPageWeeks } from '@/domains/schedule/grid/pages';
import { useSchedule } from '@/domains/schedule/hooks';
import { SIZES, SPACING } from '@/tokens/layout';
import { TEXT_STYLES } from '@/tokens/typography';

import { WeekSelectorSheet } from './WeekSelectorSheet';
import { WeekTitle } from './WeekTitle';

const EYEBROW_OVERHANG = (SIZES.touchTarget - TEXT_STYLES.caption.lineHeight) / 2;

interface WeekHeaderProps {
  page: GridPage;
  onShowWeek: (weekNumber: number) => void;
}

export function WeekHeader({ page, onShowWeek }: WeekHeaderProps) {
  const schedule = useSchedule();
  const [sheet, setSheet] = useState<'timetables' | 'weeks' | 'options' | null>(null);
  const closeSheet = () => setSheet(null);

  const eyebrow = (
    <Touchable
      label={`${schedule.timetable.name}. Switch timetable`}
      onPress={() => setSheet('timetables')}
      style={styles.eyebrow}
    >
      <Text
        variant="caption"
        tone="muted"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_EYEBROW_FONT_SCALE}
        style={styles.name}
      >
        {schedule.timetable.name}
      </Text>
      <Icon icon={ChevronsUpDown} size="tiny" tone="muted" />
    </Touchable>
  );
  const title = (
    <WeekTitle title={formatPageTitle(schedule, page)} onPress={() => setSheet('weeks')} />
  );

  return (
    <>
      <TabHeader eyebrow={eyebrow} title={title}>
        <IconButton
          icon={SlidersHorizontal}
          label="View options"
          onPress={() => setSheet('options')}
        />
        <IconButton icon={Search} label="Search" onPress={() => router.push('/search')} />
        <AddButton />
      </TabHeader>
      {sheet === 'timetables' && <TimetableSwitcherSheet onClose={closeSheet} />}
      {sheet === 'weeks' && (
        <WeekSelectorSheet
          selectedWeeks={listPageWeeks(schedule, page)}
          onSelect={onShowWeek}
          onClose={closeSheet}
        />
      )}
      {sheet === 'options' && (
        <Sheet title="View options" onClose={closeSheet}>
          <GridOptions />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The padding makes a full touch target, and the margin takes it out of the layout again.
  eyebrow: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minWidth: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: EYEBROW_OVERHANG,
    marginVertical: -EYEBROW_OVERHANG,
  },
  name: { flexShrink: 1 },
});
