import { Asset } from 'expo-asset';

import type { Files } from '@/core/services/files';

/** Resolves with no files if the chooser is cancelled. */
export function chooseFiles(accept: string, multiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])]);
    };
    input.click();
  });
}

export async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export function revokeUri(uri: string): Promise<void> {
  URL.revokeObjectURL(uri);
  return Promise.resolve();
}

export async function readAssetText(moduleId: number): Promise<string> {
  return (await fetchBlob(Asset.fromModule(moduleId).uri)).text();
}

/** Picks through a file input, and shares by downloading. */
export function createFiles(shouldFailShare: boolean): Files {
  return {
    async pickDocuments({ allowsMultiple }) {
      const documents = (await chooseFiles('', allowsMultiple)).map((file) => ({
        uri: URL.createObjectURL(file),
        name: file.name,
        size: file.size,
      }));
      return documents.length > 0 ? { status: 'picked', documents } : { status: 'cancelled' };
    },
    getSize: async (uri) => (await fetchBlob(uri)).size,
    readBytes: async (uri) => new Uint8Array(await (await fetchBlob(uri)).arrayBuffer()),
    shareText({ fileName, text, mimeType }) {
      if (shouldFailShare) return Promise.resolve('failed');
      const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
      Object.assign(document.createElement('a'), { href, download: fileName }).click();
      return Promise.resolve('closed');
    },
    readAssetText,
    deleteTemporaryFile: revokeUri,
  };
}
