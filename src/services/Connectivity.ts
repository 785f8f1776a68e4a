export interface Connectivity {
  /**
   * Calls `listener` with the current state and then on each change. Returns
   * an unsubscribe function.
   */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
