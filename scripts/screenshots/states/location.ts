import type { Page } from 'playwright-core';

import type { PreviewQuery } from '../../preview/page';
import { pressButton } from '../controls';
import type { ScreenState } from '../state';

const enterQuery = (page: Page, text: string) => page.getByRole('textbox').fill(text);
const waitForMap = (page: Page) => page.frameLocator('iframe').locator('.has-scene #map').waitFor();

/** A state of the picker, opened from the Map tab's list for a class without a location. */
function createPickerState(
  name: string,
  steps?: ScreenState['steps'],
  query: PreviewQuery = {},
): ScreenState {
  return {
    name,
    route: '/map',
    query: { sample: 'typical', ...query },
    steps: async (page) => {
      const listToggle = page.getByRole('button', { name: 'Show as list' });
      if (await listToggle.isVisible()) await listToggle.click();
      await pressButton(page, 'Add a location to Swimming');
      await steps?.(page);
    },
  };
}

export const states: ScreenState[] = [
  createPickerState('picker'),
  createPickerState('towns', async (page) => {
    await enterQuery(page, 'Cambridge');
    await page.getByText('Towns').waitFor();
  }),
  createPickerState('no-match', async (page) => {
    await enterQuery(page, 'Sports Centre');
    await page.getByText('No town or location found').waitFor();
  }),
  createPickerState('short-link', (page) => enterQuery(page, 'https://maps.app.goo.gl/Xy12AbC')),
  createPickerState('position-denied', (page) => pressButton(page, 'Use where I am now'), {
    denied: 'location',
  }),
  createPickerState('town-centre', async (page) => {
    await enterQuery(page, 'Edinburgh');
    await pressButton(page, 'Edinburgh, United Kingdom');
    await waitForMap(page);
  }),
  createPickerState('pasted-link', async (page) => {
    await enterQuery(page, 'https://maps.apple.com/?ll=55.9222,-3.1738&q=Sports%20Centre');
    await pressButton(page, 'Sports Centre, 55.92220');
    await waitForMap(page);
  }),
];
