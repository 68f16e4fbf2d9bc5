import Cloud from 'lucide-react-native/icons/cloud';
import CloudDrizzle from 'lucide-react-native/icons/cloud-drizzle';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudHail from 'lucide-react-native/icons/cloud-hail';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudMoon from 'lucide-react-native/icons/cloud-moon';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';

import type { IconComponent } from '@/components/ui/Icon';
import type { WeatherCondition } from '@/domains/weather/wording';

const DAY_ICONS: Record<WeatherCondition, IconComponent> = {
  Clear: Sun,
  'Partly cloudy': CloudSun,
  Cloudy: Cloud,
  Fog: CloudFog,
  Drizzle: CloudDrizzle,
  Rain: CloudRain,
  Snow: CloudSnow,
  Hail: CloudHail,
  Thunderstorm: CloudLightning,
};

const NIGHT_ICONS = { ...DAY_ICONS, Clear: Moon, 'Partly cloudy': CloudMoon };

const FIRST_DAY_HOUR = 6;
const FIRST_NIGHT_HOUR = 20;

export function getWeatherIcon(condition: WeatherCondition, time: Date): IconComponent {
  const isDay = time.getHours() >= FIRST_DAY_HOUR && time.getHours() < FIRST_NIGHT_HOUR;
  return (isDay ? DAY_ICONS : NIGHT_ICONS)[condition];
}
