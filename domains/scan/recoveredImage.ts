// The URI is passed in memory, since a route parameter would let any link name a file to read.
let recoveredUri: string | null = null;

/** Hands the scan screen a photo that was taken while Android had ended the app. */
export function setRecoveredImage(uri: string): void {
  recoveredUri = uri;
}

export function takeRecoveredImage(): string | null {
  const uri = recoveredUri;
  recoveredUri = null;
  return uri;
}
