export { TimetableListScreen as default } from '@/components/timetable/TimetableListScreen';
