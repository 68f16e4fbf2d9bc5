import { useEffect, useState } from 'react';

import { useServices } from '@/core/services/context';
import type { ImportRequest } from '@/domains/transfer/importRequests';
import { type ImportedFile, readDocuments } from '@/domains/transfer/readDocuments';

// Reading deletes the temporary copies, so a screen that mounts again reuses the first result.
const readings = new WeakMap<ImportRequest, Promise<ImportedFile[]>>();

/** Null while the files are being read. */
export function useImportedFiles(request: ImportRequest): ImportedFile[] | null {
  const { files, clock } = useServices();
  const [importedFiles, setImportedFiles] = useState<ImportedFile[] | null>(null);

  useEffect(() => {
    const reading =
      readings.get(request) ?? readDocuments(files, request.documents, clock.getNow());
    readings.set(request, reading);
    void reading.then(setImportedFiles);
  }, [request, files, clock]);

  return importedFiles;
}
