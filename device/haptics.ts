import * as ExpoHaptics from 'expo-haptics';

import type { HapticEffect, Haptics } from '@/core/services/haptics';

const EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => ExpoHaptics.selectionAsync(),
  save: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  delete: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Medium),
};

export const haptics: Haptics = {
  play(effect) {
    EFFECTS[effect]().catch((error: unknown) => {
      console.warn(`Could not play the haptic effect "${effect}"`, error);
    });
  },
};
