import type { HapticEffect } from '@/core/services/haptics';

export function createFakeHaptics() {
  const played: HapticEffect[] = [];
  return { play: (effect: HapticEffect) => void played.push(effect), played };
}
