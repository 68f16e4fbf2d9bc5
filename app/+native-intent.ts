import { redirectIncomingFile } from '@/domains/transfer/importRequests';

/** Expo Router calls this with the URL that launched the app, and with each later one. */
export function redirectSystemPath({ path }: { path: string }): string {
  return redirectIncomingFile(path);
}
