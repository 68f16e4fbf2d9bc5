export { PeriodSettingsScreen as default } from '@/components/timetable/PeriodSettingsScreen';
