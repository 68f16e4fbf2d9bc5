export type HapticEffect = 'selection' | 'save' | 'delete';

export interface Haptics {
  play(effect: HapticEffect): void;
}
