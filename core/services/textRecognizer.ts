/** Every script's model also reads Latin text. */
export const TEXT_SCRIPTS = ['latin', 'chinese', 'japanese', 'korean', 'devanagari'] as const;

export type TextScript = (typeof TEXT_SCRIPTS)[number];

/** In pixels, from the image's top left corner. */
export interface TextBox {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** The recognizer reports no confidence. */
export interface RecognizedLine {
  text: string;
  box: TextBox;
}

export interface ImageSize {
  width: number;
  height: number;
}

export interface RecognizedPage extends ImageSize {
  lines: RecognizedLine[];
}

export interface TextRecognizer {
  /**
   * Runs on the device and cannot be cancelled. `uri` must have upright pixels, because iOS reports
   * unrotated boxes for a rotated photo. The recognizer does not report the image's size, so `size`
   * is copied to the page. An image without text gives no lines; an unreadable one rejects.
   */
  recognize(uri: string, script: TextScript, size: ImageSize): Promise<RecognizedPage>;
}
