import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { MAX_EYEBROW_FONT_SCALE } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/components/ui/theme';
import { useToday } from '@/core/clock';
import { isInRange, type IsoDate } from '@/core/dates';
import { useFormatter } from '@/core/locale';
import { useItemSegments } from '@/domains/item/hooks';
import { listHiddenEntries } from '@/domains/schedule/grid/layout';
import type { GridPage } from '@/domains/schedule/grid/pages';
import { useSchedule } from '@/domains/schedule/hooks';
import { SPACING } from '@/tokens/layout';

import { FooterChip } from './FooterChip';
import { HiddenDaysChip } from './HiddenDaysChip';

interface WeekFooterProps {
  page: GridPage;
  onTurnPage: (step: 1 | -1) => void;
  onShowDate: (date: IsoDate) => void;
}

/** Paging within reach of the thumb. It has a row of its own, so it never covers a block. */
export function WeekFooter({ page, onTurnPage, onShowDate }: WeekFooterProps) {
  const styles = useStyles();
  const today = useToday();
  const { formatDateRange } = useFormatter();
  const hiddenEntries = listHiddenEntries(useSchedule(), page, useItemSegments(page.range));
  const isOnToday = isInRange(today, page.range);
  const unit = page.dates.length === 3 ? '3 days' : 'week';

  return (
    <View style={styles.footer}>
      <IconButton
        icon={ChevronLeft}
        label={`Previous ${unit}`}
        variant="plain"
        tone="muted"
        onPress={() => onTurnPage(-1)}
      />
      <View style={styles.middle}>
        {!isOnToday && (
          <FooterChip text="Today" label="Go to today" isAccent onPress={() => onShowDate(today)} />
        )}
        {hiddenEntries.length > 0 && <HiddenDaysChip entries={hiddenEntries} />}
        {isOnToday && hiddenEntries.length === 0 && (
          <Text variant="small" tone="muted" maxFontSizeMultiplier={MAX_EYEBROW_FONT_SCALE}>
            {formatDateRange(page.range)}
          </Text>
        )}
      </View>
      <IconButton
        icon={ChevronRight}
        label={`Next ${unit}`}
        variant="plain"
        tone="muted"
        onPress={() => onTurnPage(1)}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  footer: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  middle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
}));
