import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/core/services/context';
import type { Coordinates } from '@/core/services/deviceLocation';
import { useCurrentPosition } from '@/domains/location/useCurrentPosition';
import { SPACING } from '@/tokens/layout';

const FAILURES = {
  denied: {
    title: 'Location access is off',
    message: 'Allow it in Settings, or paste a map link instead.',
  },
  unavailable: {
    title: 'Couldn’t find where you are',
    message: 'Check that location services are on, then try again.',
  },
  imprecise: {
    title: 'Your position is too rough',
    message: 'Turn on precise location in Settings, or try again outdoors.',
  },
};

export function CurrentPositionRow({ onFound }: { onFound: (position: Coordinates) => void }) {
  const { links } = useServices();
  const { status, findPosition } = useCurrentPosition(onFound);
  const settingsAction = { label: 'Open settings', onPress: () => void links.openAppSettings() };

  return (
    <>
      <ListRow
        icon={LocateFixed}
        title="Use where I am now"
        subtitle={status === 'locating' ? 'Finding your position…' : null}
        isDisabled={status === 'locating'}
        onPress={findPosition}
      />
      {status !== 'idle' && status !== 'locating' && (
        <View style={styles.failure}>
          <Banner
            tone="warning"
            {...FAILURES[status]}
            action={status === 'unavailable' ? undefined : settingsAction}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ failure: { paddingHorizontal: SPACING.lg } });
