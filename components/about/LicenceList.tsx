import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { Divider } from 'react-native-paper';

import licencesAsset from '@/assets/licences.tsv';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { LoadingState } from '@/components/ui/LoadingState';
import { ScreenScrollView } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { useAssetText } from '@/core/useAssetText';
import { type Licence, parseLicences } from '@/domains/settings/licences';

export function LicenceList() {
  const asset = useAssetText(licencesAsset);
  const [selected, setSelected] = useState<Licence | null>(null);

  if (asset.status === 'loading') return <LoadingState label="Loading licences" />;
  if (asset.status === 'failed') {
    return (
      <ScreenScrollView>
        <EmptyState icon={FileX} tone="warning" title="Couldn’t load the licences">
          <Button label="Retry" onPress={asset.retry} />
        </EmptyState>
      </ScreenScrollView>
    );
  }

  return (
    <>
      <FlatList
        data={parseLicences(asset.text)}
        keyExtractor={({ packageName }) => packageName}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <ListRow
            title={item.packageName}
            subtitle={item.identifier}
            onPress={() => setSelected(item)}
          />
        )}
      />
      {selected && (
        <Sheet
          title={selected.packageName}
          message={selected.text}
          onClose={() => setSelected(null)}
        />
      )}
    </>
  );
}
