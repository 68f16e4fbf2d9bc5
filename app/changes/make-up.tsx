import { MakeUpDayEditor } from '@/components/changes/MakeUpDayEditor';
import { useStoredChange } from '@/components/changes/useStoredChange';

export default function MakeUpDayRoute() {
  const change = useStoredChange();
  return <MakeUpDayEditor stored={change?.kind === 'makeUpDay' ? change : null} />;
}
