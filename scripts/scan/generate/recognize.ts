import type { Page } from 'playwright-core';

import type { RecognizedLine } from '@/core/services/textRecognizer';

import type { Random } from './random';

const THIN_LABEL = /^(?:[17]\.?|[一二])$/;

/** The printed lines of the page with their exact boxes, in CSS pixels. */
export function readPrintedLines(page: Page): Promise<RecognizedLine[]> {
  return page.evaluate(() => {
    const lines: RecognizedLine[] = [];
    const walker = document.createTreeWalker(
      document.querySelector('main') ?? document,
      NodeFilter.SHOW_TEXT,
    );
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const text = node.textContent ?? '';
      const range = document.createRange();
      for (let start = 0, end = 1; start < text.length; start = end++) {
        range.setStart(node, start);
        for (; end < text.length; end++) {
          range.setEnd(node, end + 1);
          if (range.getClientRects().length > 1) break;
        }
        range.setEnd(node, end);
        const { left, top, width, height } = range.getBoundingClientRect();
        if (width > 0)
          lines.push({ text: text.slice(start, end).trim(), box: { left, top, width, height } });
      }
    }
    return lines;
  });
}

function fuseNeighbors(lines: readonly RecognizedLine[]): RecognizedLine[] {
  const fused: RecognizedLine[] = [];
  for (const { text, box } of [...lines].sort(
    (first, second) => first.box.left - second.box.left,
  )) {
    const neighbor = fused.find(
      ({ box: other }) =>
        Math.abs(other.top - box.top) < 2 &&
        Math.abs(box.left - other.left - other.width) < box.height,
    );
    if (!neighbor) fused.push({ text, box: { ...box } });
    else {
      neighbor.text += ` ${text}`;
      neighbor.box.width = box.left + box.width - neighbor.box.left;
    }
  }
  return fused;
}

/** Adds the errors of real recognizers: fused neighbors, missed thin labels and inexact boxes. */
export function imitateRecognition(
  lines: readonly RecognizedLine[],
  scale: number,
  random: Random,
): RecognizedLine[] {
  return (random.getChance(0.5) ? fuseNeighbors(lines) : lines)
    .filter(({ text }) => text !== '' && !(THIN_LABEL.test(text) && random.getChance(0.5)))
    .map(({ text, box }) => {
      const [padding, trim] = [
        random.getInteger(0, 2),
        box.height * 0.08 + random.getInteger(-1, 1),
      ];
      return {
        text,
        box: {
          left: Math.round(box.left * scale - padding),
          top: Math.round(box.top * scale + trim),
          width: Math.round(box.width * scale + 2 * padding),
          height: Math.round(box.height * scale - 2 * trim),
        },
      };
    });
}
