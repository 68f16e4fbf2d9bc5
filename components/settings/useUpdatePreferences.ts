import { useToast } from '@/components/ui/Toast';
import { useServices } from '@/core/services/context';
import { usePreferencesStore } from '@/domains/settings/hooks';
import { writePreferences } from '@/domains/settings/repository';
import type { Preferences } from '@/domains/settings/schema';

/** The returned function applies an update at once, and stores it in the background. */
export function useUpdatePreferences(): (update: Partial<Preferences>) => void {
  const store = usePreferencesStore();
  const { keyValueStorage } = useServices();
  const { showToast } = useToast();

  return (update) => {
    store.setState(update);
    writePreferences(keyValueStorage, store.getState()).catch(() =>
      showToast({
        message: 'Couldn’t save this setting. It lasts until you close Termbell.',
        isError: true,
      }),
    );
  };
}
