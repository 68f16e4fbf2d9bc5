import TextRecognition, { TextRecognitionScript } from '@react-native-ml-kit/text-recognition';

import type { TextRecognizer, TextScript } from '@/core/services/textRecognizer';

const ML_KIT_SCRIPTS: Record<TextScript, TextRecognitionScript> = {
  latin: TextRecognitionScript.LATIN,
  chinese: TextRecognitionScript.CHINESE,
  japanese: TextRecognitionScript.JAPANESE,
  korean: TextRecognitionScript.KOREAN,
  devanagari: TextRecognitionScript.DEVANAGARI,
};

export const textRecognizer: TextRecognizer = {
  async recognize(uri, script, { width, height }) {
    const { blocks } = await TextRecognition.recognize(uri, ML_KIT_SCRIPTS[script]);
    const lines = blocks
      .flatMap((block) => block.lines)
      .flatMap(({ text, frame }) => (frame ? [{ text, box: frame }] : []));
    return { width, height, lines };
  },
};
