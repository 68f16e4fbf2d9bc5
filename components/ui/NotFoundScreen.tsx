import SearchX from 'lucide-react-native/icons/search-x';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { goBack } from './navigation';
import { Screen, ScreenScrollView } from './Screen';

/** For a stale link, or a route whose subject has been deleted. */
export function NotFoundScreen({ title, message }: { title: string; message: string }) {
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState icon={SearchX} tone="neutral" title={title} message={message}>
          <Button label="Go back" onPress={goBack} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
