import { router } from 'expo-router';
import { useRef } from 'react';

import { useToast } from '@/components/ui/Toast';
import { useServices } from '@/core/services/context';
import { createImportRoute } from '@/domains/transfer/importRequests';
import { PROBLEMS } from '@/domains/transfer/problems';

/** Returns a function that opens the file picker and then the import screen. */
export function useImportFiles(navigation: 'push' | 'replace' = 'push'): () => void {
  const { files } = useServices();
  const { showToast } = useToast();
  const isPicking = useRef(false);

  async function pickFiles() {
    if (isPicking.current) return;
    isPicking.current = true;
    const result = await files.pickDocuments({ allowsMultiple: true }).catch(() => null);
    isPicking.current = false;

    if (result === null) {
      const { title, message } = PROBLEMS.unreadable;
      showToast({ message: `${title}. ${message}`, isError: true });
    } else if (result.status === 'picked') {
      router[navigation](createImportRoute(result.documents));
    }
  }

  return () => void pickFiles();
}
