/** `undetermined` until the student has answered the system's prompt. */
export type PermissionState = 'granted' | 'denied' | 'undetermined';

export interface PermissionGate {
  /** Never prompts. The state can change in system settings while the app is in the background. */
  getPermission(): Promise<PermissionState>;
  /** Prompts if the system still allows it; otherwise resolves at once with the current state. */
  requestPermission(): Promise<PermissionState>;
}
