import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

/** A receiving app may upload a shared file long after the share sheet has closed. */
const RETENTION_MS = 24 * 60 * 60 * 1000;

const SHARE_DIRECTORY_NAME = 'Shared';

/** Where this app and its libraries put copies. */
function listCacheDirectories() {
  return [SHARE_DIRECTORY_NAME, 'DocumentPicker', 'ImagePicker', 'ImageManipulator'].map(
    (name) => new Directory(Paths.cache, name),
  );
}

/**
 * iOS copies a file that is opened from another app here. Its files never expire, because a copy
 * keeps its original's modification time and may be the one that is launching the app.
 */
function getInboxDirectory() {
  return new Directory(Paths.document, 'Inbox');
}

/** On iOS /var is a link to /private/var, and URIs arrive in both forms. */
function getCanonicalUri({ uri }: File | Directory) {
  return uri.replace(/^file:\/\/\/private\//, 'file:///').replace(/\/$/, '');
}

function isTemporary(file: File) {
  return [Paths.cache, getInboxDirectory()].some((directory) =>
    getCanonicalUri(file).startsWith(`${getCanonicalUri(directory)}/`),
  );
}

/** Each file has a directory of its own, so that equal names do not overwrite each other. */
export function createShareFile(fileName: string, mimeType: string) {
  const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  return directory.createFile(fileName, mimeType);
}

/** Never rejects, so that a failed clean-up does not fail the student's action. */
export async function deleteTemporaryFile(uri: string) {
  if (!uri.startsWith('file:')) return;
  try {
    const file = new File(uri);
    if (isTemporary(file) && file.exists) file.delete();
  } catch (error) {
    console.warn(`Could not delete the temporary file ${uri}`, error);
  }
}

/** Deletes shared files, and copies that were left behind when the system ended the app. */
export function deleteExpiredTemporaryFiles() {
  try {
    const entries = listCacheDirectories().flatMap((directory) =>
      directory.exists ? directory.list() : [],
    );
    for (const entry of entries) {
      const { modificationTime = 0 } = entry.info();
      if (Date.now() - modificationTime > RETENTION_MS) entry.delete();
    }
  } catch (error) {
    console.warn('Could not delete expired temporary files', error);
  }
}
