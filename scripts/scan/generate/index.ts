// Usage: npm run scan:generate -- OUTPUT_DIRECTORY [COUNT] [FIRST_SEED]
// Renders random timetables in Chromium. Each gets a directory for `scan:inspect`, with the right
// answer in `expected.json`.
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Page } from 'playwright-core';

import { toClockTime } from '@/core/dates';

import { launchBrowser } from '../../preview/browser';
import { createBlockLayout, createTableLayout, type Layout } from './layouts';
import { createRandom, type Random } from './random';
import { imitateRecognition, readPrintedLines } from './recognize';

const SCALE = 1.25;
const MARGIN = 60;
const FOOTER = '<p>Course coordinator: office hours by appointment</p><p>Printed 2026-09-01</p>';
const SHADOW =
  '<div style="position:absolute;inset:0;background:linear-gradient(115deg,#0001,#4325)"></div>';

function renderDocument({ plan, html, width }: Layout, isPhoto: boolean, random: Random): string {
  const tilt = `perspective(2500px) rotate(${random.getInteger(-30, 30) / 10}deg) rotateX(${random.getInteger(-8, 8)}deg) rotateY(${random.getInteger(-6, 6)}deg)`;

  return `<!doctype html><html lang="${plan.language.locale}">
    <body style="margin:0;position:relative;width:${width}px;padding:${MARGIN}px;background:${plan.theme.background};
      color:${plan.theme.text};font:16px ${random.pickOne(['sans-serif', 'serif', 'Liberation Sans'])}">
    <main style="${isPhoto ? `transform:${tilt};filter:blur(.5px)` : ''}"><h2>Semester 1, 2026</h2>
    ${html}${random.getChance(0.5) ? FOOTER : ''}</main>${isPhoto ? SHADOW : ''}`;
}

function listExpectedSessions({ plan, printsNumbers, printsTimes }: Layout) {
  return plan.sessions.map(({ name, weekday, slotIndex, slotCount }) => ({
    name,
    weekday,
    startPeriod: printsNumbers ? slotIndex + 1 : null,
    periodCount: printsNumbers ? slotCount : null,
    start: printsTimes ? toClockTime(plan.slots[slotIndex]?.start ?? 0) : null,
    end: printsTimes ? toClockTime(plan.slots[slotIndex + slotCount - 1]?.end ?? 0) : null,
  }));
}

async function generateCase(page: Page, seed: number, outputDirectory: string): Promise<void> {
  const random = createRandom(seed);
  const layout = random.getChance(0.65) ? createTableLayout(random) : createBlockLayout(random);
  const isPhoto = layout.kind.includes('ruled') && random.getChance(0.5);
  await page.setContent(renderDocument(layout, isPhoto, random));
  const body = page.locator('body');
  const { width = 0, height = 0 } = (await body.boundingBox()) ?? {};
  const lines = imitateRecognition(await readPrintedLines(page), SCALE, random);

  const name = [seed, layout.kind, layout.plan.language.locale, ...(isPhoto ? ['photo'] : [])].join(
    '-',
  );
  const directory = join(outputDirectory, name);
  mkdirSync(directory, { recursive: true });
  await body.screenshot({ path: join(directory, 'image.jpg'), quality: isPhoto ? 60 : 92 });
  const writeJson = (fileName: string, value: object) =>
    writeFileSync(join(directory, fileName), JSON.stringify(value));
  writeJson('blocks.json', { width: width * SCALE, height: height * SCALE, lines });
  writeJson('expected.json', { sessions: listExpectedSessions(layout) });
}

async function generateCases([
  outputDirectory,
  count = '100',
  firstSeed = '1',
]: string[]): Promise<void> {
  if (!outputDirectory)
    throw new Error('Usage: npm run scan:generate -- OUTPUT_DIRECTORY [COUNT] [FIRST_SEED]');
  const browser = await launchBrowser();
  try {
    const page = await browser.newPage({
      deviceScaleFactor: SCALE,
      viewport: { width: 1600, height: 1600 },
    });
    for (let index = 0; index < Number(count); index++) {
      await generateCase(page, Number(firstSeed) + index, outputDirectory);
    }
  } finally {
    await browser.close();
  }
}

generateCases(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
