import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

import type { Files } from '@/core/services/files';

import { createShareFile, deleteTemporaryFile } from './temporaryFiles';

export const files: Files = {
  async pickDocuments({ allowsMultiple }) {
    const result = await getDocumentAsync({ type: '*/*', multiple: allowsMultiple });
    if (result.canceled) return { status: 'cancelled' };
    const documents = result.assets.map(({ uri, name, size }) => ({
      uri,
      name,
      size: size ?? null,
    }));
    return { status: 'picked', documents };
  },

  async getSize(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },

  readBytes: async (uri) => new File(uri).bytes(),

  async shareText({ fileName, text, mimeType }) {
    if (!(await Sharing.isAvailableAsync())) return 'unavailable';
    try {
      const file = createShareFile(fileName, mimeType);
      file.write(text);
      await Sharing.shareAsync(file.uri, { mimeType, dialogTitle: fileName });
      return 'closed';
    } catch {
      return 'failed';
    }
  },

  async readAssetText(moduleId) {
    const { localUri } = await Asset.fromModule(moduleId).downloadAsync();
    if (localUri === null) throw new Error(`The asset with moduleId ${moduleId} has no local file`);
    return new File(localUri).text();
  },

  deleteTemporaryFile,
};
