import { copyFileSync, mkdirSync } from 'node:fs';
import path from 'node:path';

const OCR_ASSETS = [
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  ...['eng', 'chi_sim', 'jpn', 'kor'].map(
    (language) => `@tesseract.js-data/${language}/4.0.0_best_int/${language}.traineddata.gz`,
  ),
];

/** Lets the preview serve Tesseract's worker, engine and language data instead of using a CDN. */
export function copyOcrAssets(): void {
  const outputDirectory = path.join(__dirname, 'public', 'ocr');
  mkdirSync(outputDirectory, { recursive: true });
  for (const asset of OCR_ASSETS) {
    copyFileSync(require.resolve(asset), path.join(outputDirectory, path.basename(asset)));
  }
}
