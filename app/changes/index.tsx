import { ChangeList } from '@/components/changes/ChangeList';
import { StackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';

export default function ChangesRoute() {
  return (
    <Screen>
      <StackHeader title="Schedule changes" />
      <ChangeList />
    </Screen>
  );
}
