import { TimetableSetupForm } from '@/components/timetable/TimetableSetupForm';

export default function NewTimetableRoute() {
  return <TimetableSetupForm source={{ kind: 'blank' }} />;
}
