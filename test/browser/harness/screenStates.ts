import { listAccessibilityProblems } from '@/scripts/preview/accessibility';
import {
  enterState,
  getStatesPath,
  listFeatures,
  listUnexpectedProblems,
} from '@/scripts/screenshots/state';

import { createPreview } from './index';

/** Declares a test for every screen state. Each variant has its own file, to run in parallel. */
export function describeScreenStates(variantName: string) {
  describe.each(listFeatures())('%s', (feature) => {
    const { states } = jest.requireActual(getStatesPath(feature));

    test.each(states)('$name is accessible and logs no warning', async (state) => {
      const preview = await createPreview(variantName);

      await enterState(preview, state);

      expect(await listAccessibilityProblems(preview.page)).toEqual([]);
      expect(listUnexpectedProblems(preview, state)).toEqual([]);
    });
  });
}
