import type { PermissionState } from '@/core/services/permission';

export function createFakePermission(initialState: PermissionState) {
  let state = initialState;
  let promptAnswer: 'granted' | 'denied' = 'granted';
  let promptCount = 0;

  return {
    getPermission: async () => state,
    /** Prompts only once, as iOS does. */
    async requestPermission() {
      if (state === 'undetermined') {
        promptCount += 1;
        state = promptAnswer;
      }
      return state;
    },

    /** Changes the state as the student does in system settings. */
    setPermission(newState: PermissionState) {
      state = newState;
    },
    setPromptAnswer(answer: 'granted' | 'denied') {
      promptAnswer = answer;
    },
    getPromptCount: () => promptCount,
    isGranted: () => state === 'granted',
  };
}
