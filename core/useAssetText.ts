import { useEffect, useState } from 'react';

import { useServices } from './services/context';

type AssetText =
  | { status: 'loading' }
  | { status: 'loaded'; text: string }
  | { status: 'failed'; retry: () => void };

/** Reads a bundled asset when its user mounts, so that it costs nothing at start-up. */
export function useAssetText(moduleId: number): AssetText {
  const { files } = useServices();
  const [asset, setAsset] = useState<AssetText>({ status: 'loading' });
  const isLoading = asset.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    files.readAssetText(moduleId).then(
      (text) => setAsset({ status: 'loaded', text }),
      () => setAsset({ status: 'failed', retry: () => setAsset({ status: 'loading' }) }),
    );
  }, [files, moduleId, isLoading]);

  return asset;
}
