import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/core/locale';
import { type BlockSize, fitBlockText, ROOMY_WIDTH } from '@/domains/schedule/grid/blockText';
import { type GridEntry, isClass } from '@/domains/schedule/grid/entries';
import type { GridMetrics } from '@/domains/schedule/grid/metrics';

import type { BlockAppearance } from './blockAppearance';
import { BlockTag } from './BlockTag';
import type { EntryTag } from './entryLabels';
import { GridText } from './GridText';

export interface BlockTextProps {
  entry: GridEntry;
  size: BlockSize;
  metrics: GridMetrics;
  appearance: BlockAppearance;
  tags: EntryTag[];
}

interface UprightTextProps extends BlockTextProps {
  /** Draws between the two offsets at which the block has no text. */
  renderInBlank?: (top: number, bottom: number) => ReactNode;
}

/** The name at the top of a block, and the tags and the room at its bottom. */
export function UprightText(props: UprightTextProps) {
  const { entry, size, metrics, appearance, tags, renderInBlank } = props;
  const { formatCompactTime } = useFormatter();
  const start = formatCompactTime(entry.startMinute);
  const hasOwnTimes =
    isClass(entry) && (entry.variant === 'moved' || entry.session?.customStart !== null);
  const showsTime = isClass(entry) && (hasOwnTimes || size.width >= ROOMY_WIDTH);
  const text = fitBlockText(entry, size, metrics, {
    tags,
    times: showsTime ? [`${start}–${formatCompactTime(entry.endMinute)}`, start] : [],
  });
  const detailStyle = { color: appearance.detailColor };

  return (
    <>
      <View style={[styles.part, { top: text.paddingY, left: text.paddingX }]}>
        <GridText
          lines={text.nameLines}
          metrics={metrics}
          style={[{ color: appearance.nameColor }, appearance.isStruck && styles.struck]}
        />
        {text.time && <GridText lines={[text.time]} metrics={metrics} style={detailStyle} />}
      </View>
      {renderInBlank?.(text.blankTop, text.blankBottom)}
      <View style={[styles.part, { bottom: text.paddingY, left: text.paddingX }]}>
        {tags.map((tag, index) => {
          const layout = text.tagLayouts[index];
          return (
            layout && (
              <BlockTag
                key={tag.label}
                icon={tag.icon}
                {...layout}
                color={appearance.detailColor}
                metrics={metrics}
              />
            )
          );
        })}
        {text.roomLines.length > 0 && (
          <View style={styles.room}>
            {text.hasRoomIcon && tags[0] && (
              <BlockTag
                icon={tags[0].icon}
                label={null}
                isStacked={false}
                color={appearance.detailColor}
                metrics={metrics}
              />
            )}
            <GridText lines={text.roomLines} metrics={metrics} style={detailStyle} />
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  part: { position: 'absolute' },
  room: { flexDirection: 'row', gap: 1 },
  struck: { textDecorationLine: 'line-through' },
});
