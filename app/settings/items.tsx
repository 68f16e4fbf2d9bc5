import Plus from 'lucide-react-native/icons/plus';

import { openNewItemEditor } from '@/components/item/itemLinks';
import { ItemList } from '@/components/item/ItemList';
import { StackHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';

export default function ItemsRoute() {
  return (
    <Screen>
      <StackHeader title="Events and reminders">
        <IconButton
          icon={Plus}
          label="Add an event or reminder"
          onPress={() => openNewItemEditor({ kind: 'event' })}
        />
      </StackHeader>
      <ItemList />
    </Screen>
  );
}
