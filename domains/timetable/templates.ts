import type { PeriodTimes } from './schema';

export interface PeriodTemplate {
  name: string;
  /** Where the times come from or are common. */
  origin: string;
  periods: readonly PeriodTimes[];
}

interface RegionalTemplate extends PeriodTemplate {
  /** The ISO 3166 codes of the regions in which it is the default. */
  regionCodes: readonly string[];
}

function listPeriodTimes(durationMin: number, starts: string): PeriodTimes[] {
  return starts.split(' ').map((start) => ({ start, durationMin }));
}

const HOURLY_TEMPLATE: RegionalTemplate = {
  name: 'On the hour',
  origin: 'UK, Ireland, Australia',
  regionCodes: [],
  periods: listPeriodTimes(50, '09:00 10:00 11:00 12:00 13:00 14:00 15:00 16:00 17:00'),
};

export const PERIOD_TEMPLATES: readonly RegionalTemplate[] = [
  HOURLY_TEMPLATE,
  {
    name: 'Early start',
    origin: 'US, Canada, India',
    regionCodes: ['US', 'CA', 'IN'],
    periods: listPeriodTimes(50, '08:00 09:00 10:00 11:00 12:00 13:00 14:00 15:00 16:00 17:00'),
  },
  {
    name: 'Full hours',
    origin: 'France, Spain, Latin America',
    regionCodes: ['FR', 'ES', 'MX', 'AR', 'CO'],
    periods: listPeriodTimes(
      60,
      '08:00 09:00 10:00 11:00 12:00 13:00 14:00 15:00 16:00 17:00 18:00',
    ),
  },
  {
    name: 'Quarter past',
    origin: 'Germany, Switzerland, Nordics',
    regionCodes: ['DE', 'AT', 'CH', 'SE', 'NO', 'DK', 'FI'],
    periods: listPeriodTimes(90, '08:15 10:15 12:15 14:15 16:15 18:15'),
  },
  {
    name: 'Paired periods',
    origin: 'China',
    regionCodes: ['CN'],
    periods: listPeriodTimes(
      45,
      '08:00 08:55 10:00 10:55 14:00 14:55 16:00 16:55 19:00 19:55 20:50',
    ),
  },
  {
    name: 'Long lectures',
    origin: 'Japan',
    regionCodes: ['JP'],
    periods: listPeriodTimes(90, '09:00 10:40 13:00 14:40 16:20 18:00'),
  },
  {
    name: '75-minute classes',
    origin: 'South Korea, US',
    regionCodes: ['KR'],
    periods: listPeriodTimes(75, '09:00 10:30 12:00 13:30 15:00 16:30'),
  },
  {
    name: 'School day',
    origin: 'Secondary schools in Europe',
    regionCodes: [],
    periods: listPeriodTimes(45, '08:00 08:50 09:55 10:45 11:45 12:35 14:00 14:50'),
  },
];

export function getDefaultTemplate(languageTag: string): PeriodTemplate {
  const subtags = languageTag.split('-');
  const isForRegion = ({ regionCodes }: RegionalTemplate) =>
    regionCodes.some((code) => subtags.includes(code));
  return PERIOD_TEMPLATES.find(isForRegion) ?? HOURLY_TEMPLATE;
}
