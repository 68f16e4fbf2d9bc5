import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/core/services/context';
import { setRecoveredImage } from '@/domains/scan/recoveredImage';

/** Continues a scan whose photo was taken while Android had ended the app. */
export function useResumeScan(): void {
  const { images } = useServices();
  useEffect(() => {
    void images.takePendingImage().then((uri) => {
      if (uri === null) return;
      setRecoveredImage(uri);
      router.push('/scan');
    });
  }, [images]);
}
