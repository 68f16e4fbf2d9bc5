import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useUpdatePreferences } from '@/components/settings/useUpdatePreferences';
import { useServices } from '@/core/services/context';
import type { ImageSource, PreparedImage } from '@/core/services/images';
import type { TextScript } from '@/core/services/textRecognizer';
import type { ScannedTable } from '@/domains/scan/drafts';
import { takeRecoveredImage } from '@/domains/scan/recoveredImage';
import { type ScanFailure, scanImage, type ScanStage } from '@/domains/scan/scanImage';
import { getDefaultScript } from '@/domains/scan/textScripts';
import { usePreferences } from '@/domains/settings/hooks';

export interface PickProblem {
  source: ImageSource;
  status: 'denied' | 'unavailable';
}

type ScanState =
  | { status: 'choosing'; problem?: PickProblem }
  | { status: 'working'; stage: ScanStage; image?: PreparedImage }
  | { status: 'found'; image: PreparedImage; table: ScannedTable }
  | { status: ScanFailure };

/** Runs one scan at a time. Unmounting cancels it and deletes its picture. */
export function useScan() {
  const services = useServices();
  const { images, getLocaleSettings } = services;
  const [state, setState] = useState<ScanState>({ status: 'choosing' });
  const script = usePreferences().scanScript ?? getDefaultScript(getLocaleSettings().languageTag);
  const updatePreferences = useUpdatePreferences();
  const setScript = (scanScript: TextScript) => updatePreferences({ scanScript });
  const activeScan = useRef<AbortController | null>(null);
  const isPicking = useRef(false);

  async function runScan(uri: string, { signal }: AbortController) {
    if (!signal.aborted) setState({ status: 'working', stage: 'preparing' });
    const outcome = await scanImage(services, uri, {
      script,
      signal,
      onProgress: (stage, image) => setState({ status: 'working', stage, image }),
    });
    if (outcome.status === 'found') {
      signal.addEventListener('abort', () => void images.deleteTemporaryImage(outcome.image.uri));
      setState(outcome);
    } else if (outcome.status !== 'cancelled') {
      setState({ status: outcome.status });
    }
  }

  async function pickAndScan(source: ImageSource) {
    if (isPicking.current) return;
    isPicking.current = true;
    const controller = (activeScan.current = new AbortController());
    const result = await images.pickImage(source);
    isPicking.current = false;
    if (result.status === 'picked') await runScan(result.uri, controller);
    else if (result.status !== 'cancelled') {
      setState({ status: 'choosing', problem: { source, status: result.status } });
    }
  }

  function resetScan() {
    activeScan.current?.abort();
    setState({ status: 'choosing' });
  }

  const scanRecoveredImage = useEffectEvent(() => {
    const uri = takeRecoveredImage();
    if (uri) void runScan(uri, (activeScan.current = new AbortController()));
  });

  useEffect(() => {
    scanRecoveredImage();
    return () => activeScan.current?.abort();
  }, []);

  return { state, script, setScript, pickAndScan, resetScan };
}
