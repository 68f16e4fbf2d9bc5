import { listAccessibilityProblems } from '@/scripts/preview/accessibility';
import { QUICK_VARIANT_NAMES } from '@/scripts/preview/variants';
import {
  enterState,
  getStatesPath,
  listFeatures,
  listUnexpectedProblems,
} from '@/scripts/screenshots/state';

import { createPreview } from './harness';

describe.each(QUICK_VARIANT_NAMES)('%s', (variantName) => {
  describe.each(listFeatures())('%s', (feature) => {
    const { states } = jest.requireActual(getStatesPath(feature));

    test.each(states)('$name is accessible and logs no warning', async (state) => {
      const preview = await createPreview(variantName);

      await enterState(preview, state);

      expect(await listAccessibilityProblems(preview.page)).toEqual([]);
      expect(listUnexpectedProblems(preview, state)).toEqual([]);
    });
  });
});
