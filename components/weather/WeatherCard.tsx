import GlassWater from 'lucide-react-native/icons/glass-water';
import ThermometerSnowflake from 'lucide-react-native/icons/thermometer-snowflake';
import Umbrella from 'lucide-react-native/icons/umbrella';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { StatusLabel, type StatusLabelProps } from '@/components/ui/StatusLabel';
import { Text } from '@/components/ui/Text';
import { getStartInstant, toIsoDate } from '@/core/dates';
import { useFormatter } from '@/core/locale';
import type { Occurrence } from '@/domains/schedule/occurrences';
import {
  isTravelSoon,
  listRemainingHours,
  listTravelTips,
  type TravelTip,
} from '@/domains/weather/forecast';
import type { WeatherCache } from '@/domains/weather/schema';
import { formatForecastAge, getWeatherCondition } from '@/domains/weather/wording';
import { SPACING } from '@/tokens/layout';

import { ForecastHours } from './ForecastHours';

const TIP_LABELS: Record<TravelTip, StatusLabelProps> = {
  umbrella: { icon: Umbrella, label: 'Take an umbrella' },
  dressWarmly: { icon: ThermometerSnowflake, label: 'Dress warmly' },
  stayHydrated: { icon: GlassWater, label: 'Stay hydrated' },
};

interface WeatherCardProps {
  forecast: WeatherCache;
  nextClass: Occurrence | null;
  now: Date;
}

export function WeatherCard({ forecast, nextClass, now }: WeatherCardProps) {
  const { formatTime } = useFormatter();
  const hours = listRemainingHours(forecast.hours, now);
  const destination = nextClass && isTravelSoon(getStartInstant(nextClass), now) ? nextClass : null;
  const tips = listTravelTips(hours, now, destination && getStartInstant(destination));
  const isForTomorrow = tips.length > 0 && destination && destination.date !== toIsoDate(now);

  return (
    <Card role="group" aria-label="Weather" style={styles.card}>
      <ForecastHours hours={hours} />
      <View style={styles.footer}>
        <View style={styles.tips}>
          {tips.map((tip) => (
            <StatusLabel key={tip} {...TIP_LABELS[tip]} tone="text" />
          ))}
          {isForTomorrow && (
            <Text variant="caption" tone="muted">
              {`for ${formatTime(destination.startMinute)} tomorrow`}
            </Text>
          )}
          {tips.length === 0 && hours[0] && (
            <Text variant="caption" font="semibold">
              {getWeatherCondition(hours[0].code)}
            </Text>
          )}
        </View>
        <Text variant="caption" tone="muted">
          {formatForecastAge(forecast.fetchedAt, now)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  tips: { maxWidth: '100%', gap: SPACING.xs },
});
