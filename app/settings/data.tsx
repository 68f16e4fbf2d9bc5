import { TransferOptions } from '@/components/transfer/TransferOptions';
import { StackHeader } from '@/components/ui/Headers';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';

export default function DataRoute() {
  return (
    <Screen>
      <StackHeader title="Share and backup" />
      <ScreenScrollView>
        <TransferOptions />
      </ScreenScrollView>
    </Screen>
  );
}
