import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import pageAsset from '@/assets/map/page.html';
import townListAsset from '@/assets/map/towns.tsv';
import { serializeTownList } from '@/domains/location/townList';
import { buildSchedule } from '@/test/builders/schedule';
import { createFakeFiles } from '@/test/fakes/files';
import { advanceTimers, renderApp } from '@/test/support/renderApp';

/** Jest gives every asset the same module id, so this text serves as the page too. */
const TOWN_LIST = serializeTownList([
  { name: 'Edinburgh', region: 'United Kingdom', lat: 55.952, lng: -3.196 },
]);

export function installMapAssets(files) {
  files.setAsset(pageAsset, TOWN_LIST);
  files.setAsset(townListAsset, TOWN_LIST);
}

export async function sendFromPage(app, message) {
  await advanceTimers();
  act(() => app.webView.sendFromPage(JSON.stringify(message)));
  await advanceTimers();
}

export function getLastScene(app) {
  return JSON.parse(app.webView.messages.at(-1));
}

/** Opens `url` with the map's assets in place. It is Monday 2026-09-07 at 07:00 by default. */
export function renderWithMap(
  courses,
  { url = '/map', fontScale = 1, hasAssets = true, ...options } = {},
) {
  const window = { width: 390, height: 844, scale: 3, fontScale };
  Dimensions.set({ window, screen: window });
  const files = createFakeFiles();
  if (hasAssets) installMapAssets(files);
  return renderApp({
    schedules: [buildSchedule({ courses })],
    url,
    services: { files },
    ...options,
  });
}
