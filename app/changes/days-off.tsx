import { DaysOffEditor } from '@/components/changes/DaysOffEditor';
import { useStoredChange } from '@/components/changes/useStoredChange';

export default function DaysOffRoute() {
  const change = useStoredChange();
  return <DaysOffEditor stored={change?.kind === 'daysOff' ? change : null} />;
}
