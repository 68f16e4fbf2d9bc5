import { useState } from 'react';

import { useUpdatePreferences } from '@/components/settings/useUpdatePreferences';
import { Button } from '@/components/ui/Button';
import { useFormatter } from '@/core/locale';
import { formatCount, formatList } from '@/core/text';
import { type GridEntry, isClass } from '@/domains/schedule/grid/entries';

import { EntryListSheet } from './EntryListSheet';
import { FooterChip } from './FooterChip';

function formatEntryCount(entries: GridEntry[]): string {
  if (entries.every(isClass)) return formatCount(entries.length, 'class', 'classes');
  return entries.some(isClass) ? `${entries.length} planned` : formatCount(entries.length, 'item');
}

/** Counts the classes and items on the days that 5-day mode hides, and lists them on a tap. */
export function HiddenDaysChip({ entries }: { entries: GridEntry[] }) {
  const { formatDate } = useFormatter();
  const updatePreferences = useUpdatePreferences();
  const [isOpen, setIsOpen] = useState(false);
  const dates = [...new Set(entries.map(({ date }) => date))];
  const dayNames = formatList(dates.map((date) => formatDate(date, 'weekdayLong')));
  const shortDayNames = dates.map((date) => formatDate(date, 'weekdayShort')).join(', ');
  const count = formatEntryCount(entries);

  return (
    <>
      <FooterChip
        text={`${shortDayNames} · ${count}`}
        label={`${count} on ${dayNames}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <EntryListSheet
          title={dayNames}
          entries={entries}
          showsWeekdays
          footer={
            <Button
              label="Show 7 days"
              variant="secondary"
              onPress={() => updatePreferences({ dayMode: 7 })}
            />
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
