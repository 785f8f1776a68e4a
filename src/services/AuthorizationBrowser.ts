/** Shows an OAuth consent page outside the app and reports the redirect. */
export interface AuthorizationBrowser {
  open(authorizationUrl: string): Promise<void>;
  /**
   * Calls `listener` with each URL that opens the app, including the one that
   * launched it. Returns an unsubscribe function.
   */
  onRedirect(listener: (url: string) => void): () => void;
}
