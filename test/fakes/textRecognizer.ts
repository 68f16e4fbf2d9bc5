import type {
  ImageSize,
  RecognizedLine,
  RecognizedPage,
  TextScript,
} from '@/core/services/textRecognizer';

/** Finds no text until `setLines` is called. */
export function createFakeTextRecognizer() {
  const calls: { uri: string; script: TextScript }[] = [];
  let lines: RecognizedLine[] = [];
  let isFailing = false;
  let resumed = Promise.resolve();

  return {
    async recognize(uri: string, script: TextScript, size: ImageSize): Promise<RecognizedPage> {
      calls.push({ uri, script });
      await resumed;
      if (isFailing) throw new Error(`Text recognition failed for ${uri}`);
      return { width: size.width, height: size.height, lines };
    },

    calls,
    setLines(newLines: RecognizedLine[]) {
      lines = newLines;
    },
    setFailing(newIsFailing: boolean) {
      isFailing = newIsFailing;
    },
    /** Keeps recognitions pending until the returned function is called. */
    pause() {
      let resume = () => {};
      resumed = new Promise((resolve) => (resume = resolve));
      return resume;
    },
  };
}
