import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '@/tokens/layout';

import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { useIsLargeText } from './theme';

/** Beside an icon, a longer value would squeeze the title until its words break, on a 360 pt phone. */
const MAX_INLINE_VALUE_LENGTH = 14;

export interface RowContentProps {
  title: string;
  subtitle?: string | null;
  icon?: IconComponent;
  /** A course's colour for the icon's tile. */
  iconColor?: string;
  /** The current setting, at the row's end. It moves under the title when it is long or large. */
  value?: string | null;
  /** A control or a status that is placed as `value` is. */
  badge?: ReactNode;
  /** A status at the end of the title's line, which leaves the subtitle the full width. */
  status?: ReactNode;
  /** A further line under the subtitle. */
  note?: ReactNode;
  isDestructive?: boolean;
}

export function describeRow({ title, subtitle, value }: RowContentProps): string {
  return [title, subtitle, value].filter(Boolean).join(', ');
}

/** The icon and text that every kind of row shares. */
export function RowContent(props: RowContentProps) {
  const { title, subtitle, icon, iconColor, value, badge, status, note, isDestructive } = props;
  const isLargeText = useIsLargeText();
  const isValueBelow =
    isLargeText || (icon !== undefined && (value?.length ?? 0) > MAX_INLINE_VALUE_LENGTH);
  const valueText = value ? (
    <Text
      variant="label"
      font="medium"
      tone="muted"
      numberOfLines={2}
      style={!isValueBelow && styles.value}
    >
      {value}
    </Text>
  ) : null;

  return (
    <>
      {icon && !isLargeText && (
        <IconTile icon={icon} color={iconColor} tone={isDestructive ? 'danger' : 'neutral'} />
      )}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <Text font="semibold" tone={isDestructive ? 'danger' : 'text'} style={styles.title}>
            {title}
          </Text>
          {!isLargeText && status}
        </View>
        {subtitle ? (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        ) : null}
        {note}
        {isValueBelow && valueText}
        {isLargeText && badge}
        {isLargeText && status}
      </View>
      {!isValueBelow && valueText}
      {!isLargeText && badge}
    </>
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
});

const styles = StyleSheet.create({
  text: { flex: 1, gap: SPACING.xxs },
  // The status wraps under a long title, whose words would otherwise break.
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  title: { flexGrow: 1, maxWidth: '100%' },
  value: { maxWidth: '50%', textAlign: 'right' },
});
