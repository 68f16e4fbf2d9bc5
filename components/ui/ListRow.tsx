import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/tokens/layout';

import { Icon } from './Icon';
import { describeRow, RowContent, type RowContentProps, rowStyles } from './RowContent';
import { Touchable } from './Touchable';

export interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  onLongPress?: () => void;
  /** False for a row that acts in place. */
  hasChevron?: boolean;
  isDisabled?: boolean;
  /** A control of its own at the row's end, in place of the chevron. */
  accessory?: ReactNode;
  /** For screen readers, in place of the title, subtitle and value. */
  accessibilityLabel?: string;
}

export function ListRow(props: ListRowProps) {
  const { onPress, onLongPress, hasChevron = true, isDisabled, accessory } = props;
  const label = props.accessibilityLabel ?? describeRow(props);
  const style = [rowStyles.row, accessory ? styles.besideAccessory : null];

  const row = onPress ? (
    <Touchable
      label={label}
      onPress={onPress}
      onLongPress={onLongPress}
      disabled={isDisabled}
      style={style}
    >
      <RowContent {...props} />
      {hasChevron && !accessory && <Icon icon={ChevronRight} size="small" tone="muted" />}
    </Touchable>
  ) : (
    <View accessible style={style}>
      <RowContent {...props} />
    </View>
  );

  if (!accessory) return row;
  return (
    <View style={styles.withAccessory}>
      {row}
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  withAccessory: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.sm },
  besideAccessory: { flex: 1, paddingRight: SPACING.sm },
});
