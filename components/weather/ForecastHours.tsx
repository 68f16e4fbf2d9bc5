import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { getMinuteOfDay } from '@/core/dates';
import { useFormatter } from '@/core/locale';
import { useServices } from '@/core/services/context';
import type { WeatherHour } from '@/core/services/weatherSource';
import { formatTemperature, getWeatherCondition } from '@/domains/weather/wording';
import { SPACING } from '@/tokens/layout';

import { getWeatherIcon } from './weatherIcons';

/** The width that the insets and the current temperature take, and that one later hour takes. */
const RESERVED_WIDTH = 160;
const HOUR_WIDTH = 44;
const MAX_HOUR_COUNT = 5;

/** The first of `hours` in large, and as many of the later ones as fit. */
export function ForecastHours({ hours }: { hours: WeatherHour[] }) {
  const { temperatureUnit } = useServices().getLocaleSettings();
  const { formatTime, formatCompactTime } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const [current, ...laterHours] = hours;
  if (!current) return null;

  const fittingCount = Math.floor((width - RESERVED_WIDTH) / (HOUR_WIDTH * fontScale));
  const condition = getWeatherCondition(current.code);
  const temperature = formatTemperature(current.tempC, temperatureUnit);

  return (
    <View style={styles.row}>
      <View
        accessible
        role="img"
        aria-label={`${condition}, ${temperature}`}
        style={styles.current}
      >
        <Icon icon={getWeatherIcon(condition, new Date(current.time))} size="large" tone="accent" />
        <Text variant="title">{temperature}</Text>
      </View>
      {laterHours.slice(0, Math.min(fittingCount, MAX_HOUR_COUNT)).map(({ time, tempC, code }) => {
        const minute = getMinuteOfDay(new Date(time));
        const hourTemperature = formatTemperature(tempC, temperatureUnit);
        const label = `${formatTime(minute)}, ${getWeatherCondition(code)}, ${hourTemperature}`;
        return (
          <View key={time} accessible role="img" aria-label={label} style={styles.hour}>
            <Text variant="micro" font="mono" tone="muted">
              {formatCompactTime(minute)}
            </Text>
            <Text variant="label" font="bold">
              {hourTemperature}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm + SPACING.xxs },
  current: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  hour: { minWidth: SPACING.xxl, alignItems: 'center' },
});
