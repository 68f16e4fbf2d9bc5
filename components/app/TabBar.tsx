import type { BottomTabBarProps } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapIcon from 'lucide-react-native/icons/map';
import Settings from 'lucide-react-native/icons/settings';
import Sun from 'lucide-react-native/icons/sun';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/core/services/context';
import { RADII, SPACING } from '@/tokens/layout';

export const TABS = [
  { routeName: 'index', label: 'Today', icon: Sun },
  { routeName: 'week', label: 'Week', icon: CalendarDays },
  { routeName: 'map', label: 'Map', icon: MapIcon },
  { routeName: 'settings', label: 'Settings', icon: Settings },
];

const MAX_LABEL_FONT_SCALE = 1.4;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { haptics } = useServices();

  function selectTab(routeName: string) {
    haptics.play('selection');
    const target = state.routes.find(({ name }) => name === routeName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, label, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const tone = isSelected ? 'accent' : 'muted';
        return (
          <Touchable
            key={routeName}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={() => selectTab(routeName)}
            style={styles.tab}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon icon={icon} tone={tone} />
            </View>
            <Text variant="micro" tone={tone} maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: SPACING.xxs, paddingVertical: SPACING.sm },
  pill: {
    width: 58,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
  selectedPill: { backgroundColor: colors.accentTint },
}));
