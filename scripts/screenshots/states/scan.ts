import type { Page } from 'playwright-core';

import {
  drawBlankPicture,
  drawSamplePicture,
  SAMPLE_CELLS,
  type SamplePicture,
} from '../../scan/samplePicture';
import { pressButton } from '../controls';
import type { ScreenState } from '../state';

const route = '/scan';
const TYPICAL = { sample: 'typical' };

const LATE_CELL = { rows: ['Art', 'Weeks 20-24'], weekday: 2, startPeriod: 5, periodCount: 1 };

function drawMisreadPicture(): SamplePicture {
  const { png, lines } = drawSamplePicture();
  const misread = lines.map((line) => ({
    ...line,
    text: line.text.replace('Chemistry', 'Chem1$try'),
  }));
  return { png, lines: misread };
}

async function choosePicture(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a picture');
  await (await chooser).setFiles({ name: 'timetable.png', mimeType: 'image/png', buffer });
}

/** Recognition is replaced by the picture's own lines, since real OCR takes seconds per state. */
async function scanPicture(page: Page, { png, lines }: SamplePicture, heading = 'Review') {
  await page.evaluate(`void (termbell.textRecognizer.recognize = async (uri, script, size) =>
    ({ ...size, lines: ${JSON.stringify(lines)} }))`);
  await choosePicture(page, png);
  await page.getByRole('heading', { name: heading }).waitFor();
}

/** The review of a picture with one misread name, after pressing the buttons of `buttonNames`. */
function createReviewState(name: string, ...buttonNames: (string | RegExp)[]): ScreenState {
  return {
    name,
    route,
    async steps(page) {
      await scanPicture(page, drawMisreadPicture());
      for (const buttonName of buttonNames) await pressButton(page, buttonName);
    },
  };
}

export const states: ScreenState[] = [
  { name: 'choose', route },
  {
    name: 'camera-denied',
    route,
    query: { denied: 'camera' },
    steps: (page) => pressButton(page, 'Take a photo'),
  },
  {
    name: 'working',
    route,
    async steps(page) {
      await page.evaluate('void (termbell.textRecognizer.recognize = () => new Promise(() => {}))');
      await choosePicture(page, drawSamplePicture().png);
      await page.getByText('Reading the text').waitFor();
    },
  },
  {
    name: 'no-timetable',
    route,
    steps: (page) => scanPicture(page, drawBlankPicture(), 'No timetable detected'),
  },
  { name: 'unreadable', route, steps: (page) => choosePicture(page, Buffer.from('Not a picture')) },
  createReviewState('review'),
  {
    name: 'review-courses',
    route,
    async steps(page) {
      await scanPicture(page, drawSamplePicture());
      await page.getByRole('button', { name: 'Add a missing class' }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'review-active-timetable',
    route,
    query: TYPICAL,
    steps: (page) => scanPicture(page, drawSamplePicture([...SAMPLE_CELLS, LATE_CELL])),
  },
  createReviewState('picture', 'Show picture', 'Zoom in'),
  createReviewState('options', /^Options for Chem/),
  createReviewState('edit', /^Chem/),
  {
    name: 'edit-incomplete',
    route,
    query: TYPICAL,
    async steps(page) {
      await scanPicture(page, drawSamplePicture([...SAMPLE_CELLS, LATE_CELL]));
      await pressButton(page, 'Confirm');
    },
  },
  createReviewState('merge', /^Options for Chem/, 'Merge'),
  createReviewState('add', 'Add a missing class'),
  createReviewState('setup', 'Confirm'),
];
