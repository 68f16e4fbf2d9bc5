/** Whether the phone has a network connection. The internet may still be unreachable. */
export interface NetworkStatus {
  isConnected(): Promise<boolean>;
  /** Calls `listener` when the connection is lost or regained. Returns the unsubscribe function. */
  onChange(listener: (isConnected: boolean) => void): () => void;
}
