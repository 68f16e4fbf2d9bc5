import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { Page } from 'playwright-core';

import { type PreviewPage, type PreviewQuery, waitUntilIdle } from '../preview/page';

/** One state of a screen. Each file in states/ exports an array of these as `states`. */
export interface ScreenState {
  /** In kebab case, and unique in its file. */
  name: string;
  route: string;
  query?: PreviewQuery;
  /** What a student does to get from the route to the state. */
  steps?: (page: Page) => Promise<unknown>;
  /** Matches a console message that belongs to the state, such as that of a failed write. */
  expectedMessage?: RegExp;
}

const STATES_DIRECTORY = path.join(__dirname, 'states');

export function listFeatures(): string[] {
  return readdirSync(STATES_DIRECTORY).map((fileName) => path.parse(fileName).name);
}

export function getStatesPath(feature: string): string {
  return path.join(STATES_DIRECTORY, `${feature}.ts`);
}

export async function enterState({ page, open }: PreviewPage, state: ScreenState): Promise<void> {
  await open(state.route, state.query);
  if (!state.steps) return;
  await state.steps(page);
  await waitUntilIdle(page);
}

export function listUnexpectedProblems({ problems }: PreviewPage, state: ScreenState): string[] {
  return [...new Set(problems)].filter((problem) => !state.expectedMessage?.test(problem));
}
