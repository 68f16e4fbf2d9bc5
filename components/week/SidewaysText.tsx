import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { fitSidewaysText } from '@/domains/schedule/grid/blockText';
import { ICON_SIZES, SPACING } from '@/tokens/layout';

import { GridText } from './GridText';
import type { BlockTextProps } from './UprightText';

/** The text of a narrow block, read from top to bottom like the spine of a book. */
export function SidewaysText({ entry, size, metrics, appearance, tags: [tag] }: BlockTextProps) {
  const length = size.height - 2 * SPACING.xs - (tag ? ICON_SIZES.tiny : 0);
  const turnedSize = { width: length, height: size.width };
  // A rotation keeps the centre, so the unrotated box is centred on the place that it will take.
  const position = { left: (size.width - length) / 2, top: SPACING.xs + (length - size.width) / 2 };

  return (
    <>
      <View style={[styles.turned, turnedSize, position]}>
        <GridText
          lines={fitSidewaysText(entry, turnedSize, metrics)}
          metrics={metrics}
          style={[{ color: appearance.nameColor }, appearance.isStruck && styles.struck]}
        />
      </View>
      {tag && (
        <View style={styles.icon}>
          <Icon icon={tag.icon} size="tiny" color={appearance.detailColor} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  turned: { position: 'absolute', justifyContent: 'center', transform: [{ rotate: '90deg' }] },
  icon: { position: 'absolute', bottom: SPACING.xxs, alignSelf: 'center' },
  struck: { textDecorationLine: 'line-through' },
});
