export interface AppLifecycle {
  /** Calls `listener` on each return to the foreground. Returns the unsubscribe function. */
  onForeground(listener: () => void): () => void;
  /** Calls `listener` in place of navigation when Android's back button is pressed. */
  interceptBackButton(listener: () => void): () => void;
}
