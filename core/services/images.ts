export type ImageSource = 'camera' | 'library' | 'file';

/** `unavailable`: the picker could not open or deliver, as on a device without a camera. */
export type PickImageResult =
  | { status: 'picked'; uri: string }
  | { status: 'cancelled' }
  | { status: 'denied' }
  | { status: 'unavailable' };

/** A temporary copy with upright pixels. */
export interface PreparedImage {
  uri: string;
  width: number;
  height: number;
}

export type PrepareImageResult =
  { status: 'prepared'; image: PreparedImage } | { status: 'unreadable' };

export const MAX_PREPARED_IMAGE_SIDE = 2000;

export interface Images {
  /** Prompts for the camera permission when `source` needs it. */
  pickImage(source: ImageSource): Promise<PickImageResult>;
  /**
   * Android may end the app while the camera is open. After the restart this resolves, once, with
   * the URI of the picture that was taken; otherwise with null.
   */
  takePendingImage(): Promise<string | null>;
  /** Makes an upright copy whose longest side is at most `MAX_PREPARED_IMAGE_SIDE` pixels. */
  prepareImage(uri: string): Promise<PrepareImageResult>;
  /**
   * The PNG file of `image` scaled down, never up, to `longestSide` pixels. It may have an alpha
   * channel and 16 bits per channel. Leaves no file behind.
   */
  readPngBytes(image: PreparedImage, longestSide: number): Promise<Uint8Array>;
  /** Deletes a picked or prepared copy. The student's original is never deleted. */
  deleteTemporaryImage(uri: string): Promise<void>;
}
