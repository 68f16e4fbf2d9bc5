import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemCard } from '@/components/item/ItemCard';
import { WalkHint } from '@/components/location/WalkHint';
import { useClock } from '@/core/clock';
import type { AgendaEntry, ClassEntry } from '@/domains/schedule/agenda';
import { isTakingPlace } from '@/domains/schedule/occurrences';
import { getOccurrenceStatus } from '@/domains/schedule/status';
import { SPACING } from '@/tokens/layout';

import { ClassCard, LiveClassCard } from './ClassCard';
import { FeaturedClassCard } from './FeaturedClassCard';

function ClassRow({
  entry: { occurrence, previous },
  isFeatured,
}: {
  entry: ClassEntry;
  isFeatured: boolean;
}) {
  const isUpcoming = useClock((now) => getOccurrenceStatus(occurrence, now) === 'upcoming');
  if (!isTakingPlace(occurrence)) return <ClassCard occurrence={occurrence} />;
  return (
    <View style={styles.row}>
      {previous && isUpcoming && <WalkHint from={previous} to={occurrence} />}
      {isFeatured ? (
        <FeaturedClassCard occurrence={occurrence} />
      ) : (
        <LiveClassCard occurrence={occurrence} />
      )}
    </View>
  );
}

interface AgendaRowProps {
  entry: AgendaEntry;
  isFeatured: boolean;
}

export const AgendaRow = memo(function AgendaRow({ entry, isFeatured }: AgendaRowProps) {
  if ('segment' in entry) return <ItemCard segment={entry.segment} />;
  return <ClassRow entry={entry} isFeatured={isFeatured} />;
});

const styles = StyleSheet.create({ row: { gap: SPACING.md } });
