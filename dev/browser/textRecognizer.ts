import type { Word } from 'tesseract.js';

import type { RecognizedLine, TextRecognizer, TextScript } from '@/core/services/textRecognizer';

/** The preview ships no Devanagari data, and reads only the Latin text of such a picture. */
const LANGUAGES: Record<TextScript, string[]> = {
  latin: ['eng'],
  chinese: ['chi_sim', 'eng'],
  japanese: ['jpn', 'eng'],
  korean: ['kor', 'eng'],
  devanagari: ['eng'],
};

const MIN_WORD_CONFIDENCE = 30;
const SPACE_BETWEEN_IDEOGRAPHS = /(?<=[\u3040-\u9fff]) (?=[\u3040-\u9fff])/g;

/** Tesseract runs a line across table columns, while a phone's recognizer ends it at a gap. */
function splitAtGaps(words: Word[]): Word[][] {
  const height = Math.max(...words.map(({ bbox }) => bbox.y1 - bbox.y0));
  const runs: Word[][] = [];
  for (const word of words) {
    const run = runs.at(-1);
    const previousWord = run?.at(-1);
    if (run && previousWord && word.bbox.x0 - previousWord.bbox.x1 < height) run.push(word);
    else runs.push([word]);
  }
  return runs;
}

function joinWords(words: Word[]): RecognizedLine {
  const left = Math.min(...words.map(({ bbox }) => bbox.x0));
  const top = Math.min(...words.map(({ bbox }) => bbox.y0));
  const right = Math.max(...words.map(({ bbox }) => bbox.x1));
  const bottom = Math.max(...words.map(({ bbox }) => bbox.y1));
  const text = words.map((word) => word.text).join(' ');
  return {
    text: text.replace(SPACE_BETWEEN_IDEOGRAPHS, ''),
    box: { left, top, width: right - left, height: bottom - top },
  };
}

/** Runs Tesseract from the files that copyOcrAssets.ts puts in dev/public/ocr/. */
export const textRecognizer: TextRecognizer = {
  async recognize(uri, script, { width, height }) {
    const { createWorker, OEM, PSM } = await import('tesseract.js');
    const assetUrl = `${location.origin}/ocr`;
    const worker = await createWorker(LANGUAGES[script], OEM.LSTM_ONLY, {
      workerPath: `${assetUrl}/worker.min.js`,
      corePath: `${assetUrl}/tesseract-core-simd-lstm.wasm.js`,
      langPath: assetUrl,
    });
    try {
      await worker.setParameters({
        tessedit_pageseg_mode: PSM.SPARSE_TEXT,
        thresholding_method: '2', // Sauvola: local thresholds keep the text of tinted cells.
        user_defined_dpi: '150',
        debug_file: '/dev/null',
      });
      const { data } = await worker.recognize(uri, {}, { blocks: true });
      const lines = (data.blocks ?? [])
        .flatMap((block) => block.paragraphs)
        .flatMap((paragraph) => paragraph.lines)
        .map((line) => line.words.filter((word) => word.confidence >= MIN_WORD_CONFIDENCE))
        .flatMap(splitAtGaps)
        .map(joinWords);
      return { width, height, lines };
    } finally {
      await worker.terminate();
    }
  },
};
