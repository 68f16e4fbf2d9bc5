import type { PickDocumentsResult, SharedText, ShareResult } from '@/core/services/files';

export interface FakeDocument {
  name: string;
  content: string | Uint8Array;
  /** The reported size, when it is not the content's: null for unknown, or a huge number. */
  size?: number | null;
}

export type FakeFiles = ReturnType<typeof createFakeFiles>;

const TEMPORARY_DIRECTORY = 'file:///cache/';

export function createFakeFiles() {
  const files = new Map<string, { bytes: Uint8Array; size: number | null }>();
  const assets = new Map<number, string>();
  const selections: FakeDocument[][] = [];
  const shared: SharedText[] = [];
  const readUris: string[] = [];
  let fileCount = 0;
  let shareResult: ShareResult = 'closed';
  let isShareSheetOpen = false;

  function addFile(uri: string, { content, size }: Omit<FakeDocument, 'name'>) {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    const file = { bytes, size: size === undefined ? bytes.length : size };
    files.set(uri, file);
    return file;
  }

  function addTemporaryFile(document: FakeDocument) {
    const uri = `${TEMPORARY_DIRECTORY}${++fileCount}/${encodeURIComponent(document.name)}`;
    return { uri, name: document.name, size: addFile(uri, document).size };
  }

  return {
    async pickDocuments(options: { allowsMultiple: boolean }): Promise<PickDocumentsResult> {
      const documents = selections.shift();
      if (!documents) return { status: 'cancelled' };
      if (documents.length > 1 && !options.allowsMultiple) {
        throw new Error(`The picker allows one document, but ${documents.length} were queued`);
      }
      return { status: 'picked', documents: documents.map(addTemporaryFile) };
    },
    getSize: async (uri: string) => files.get(uri)?.size ?? null,
    async readBytes(uri: string) {
      readUris.push(uri);
      const file = files.get(uri);
      if (!file) throw new Error(`No file at ${uri}`);
      return file.bytes;
    },
    async shareText(file: SharedText): Promise<ShareResult> {
      if (isShareSheetOpen || /[/\\]/.test(file.fileName)) return 'failed';
      isShareSheetOpen = true;
      await Promise.resolve();
      isShareSheetOpen = false;
      if (shareResult === 'closed') shared.push(file);
      return shareResult;
    },
    async readAssetText(moduleId: number) {
      const text = assets.get(moduleId);
      if (text === undefined) throw new Error(`No asset has moduleId ${moduleId}`);
      return text;
    },
    async deleteTemporaryFile(uri: string) {
      if (uri.startsWith(TEMPORARY_DIRECTORY)) files.delete(uri);
    },

    /** What the student selects in the next picker. With nothing queued, they cancel. */
    queuePick: (...documents: FakeDocument[]) => void selections.push(documents),
    /** Adds a file as another app hands it over: iOS as a temporary copy. Returns its URI. */
    addIncomingFile(document: FakeDocument, platform: 'ios' | 'android' = 'ios') {
      if (platform === 'ios') return addTemporaryFile(document).uri;
      const uri = `content://downloads/document/${++fileCount}`;
      addFile(uri, document);
      return uri;
    },
    setAsset: (moduleId: number, text: string) => void assets.set(moduleId, text),
    setShareResult(result: ShareResult) {
      shareResult = result;
    },
    /** Every file that reached the share sheet. */
    shared,
    readUris,
    listTemporaryUris: () => [...files.keys()].filter((uri) => uri.startsWith(TEMPORARY_DIRECTORY)),
  };
}
