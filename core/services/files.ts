export interface PickedDocument {
  /** A temporary copy: pass it to `deleteTemporaryFile` after reading. */
  uri: string;
  name: string;
  /** In bytes; null when the provider does not report it. */
  size: number | null;
}

export type PickDocumentsResult =
  { status: 'picked'; documents: PickedDocument[] } | { status: 'cancelled' };

/** `closed` does not mean saved or sent: the share sheet reports a cancel in the same way. */
export type ShareResult = 'closed' | 'unavailable' | 'failed';

export interface SharedText {
  /** With its extension and without a directory separator. */
  fileName: string;
  text: string;
  mimeType: string;
}

export interface Files {
  /**
   * Offers files of every type, since the pickers cannot filter by extension. Rejects if a chosen
   * file cannot be copied, such as a cloud file while offline.
   */
  pickDocuments(options: { allowsMultiple: boolean }): Promise<PickDocumentsResult>;
  /** The size in bytes of a `file:` or `content:` URI, without reading it; null when unknown. */
  getSize(uri: string): Promise<number | null>;
  /** Rejects if the file is missing or unreadable. */
  readBytes(uri: string): Promise<Uint8Array>;
  /**
   * Opens the share sheet with a UTF-8 file and resolves when it closes. Await one call before the
   * next. The receiving app may read the file later, so the adapter deletes it on a later launch.
   */
  shareText(file: SharedText): Promise<ShareResult>;
  /** Reads a bundled asset, given the module id that its `require` or `import` yields. */
  readAssetText(moduleId: number): Promise<string>;
  /** Deletes the app's own copy of a picked or incoming file. Any other `uri` is left alone. */
  deleteTemporaryFile(uri: string): Promise<void>;
}
