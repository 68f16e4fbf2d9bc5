import type { PickedDocument } from '@/core/services/files';

/**
 * Files on their way to the import screen. The route carries only the request's id, so that a
 * link cannot name a file for the app to read or delete.
 */
export interface ImportRequest {
  id: string;
  documents: readonly PickedDocument[];
}

let requestCount = 0;
let latestRequest: ImportRequest | null = null;

/** Returns the route that imports `documents`. */
export function createImportRoute(documents: readonly PickedDocument[]) {
  requestCount += 1;
  latestRequest = { id: String(requestCount), documents };
  return `/import?request=${latestRequest.id}` as const;
}

export function findImportRequest(id: unknown): ImportRequest | null {
  return latestRequest?.id === id ? latestRequest : null;
}

/** Sends a file that another app opened to the import screen, and leaves any other link alone. */
export function redirectIncomingFile(url: string): string {
  if (!/^(file|content):/i.test(url)) return url;
  // The name of an Android content URI is often a number, so it is neither shown nor relied on.
  return createImportRoute([{ uri: url, name: '', size: null }]);
}
