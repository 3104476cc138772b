export interface Links {
  /** Resolves to the URL that launched the app, if there was one. */
  getInitialUrl(): Promise<string | null>;
  /** Reports each URL that arrives while the app is running. */
  subscribe(listener: (url: string) => void): () => void;
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}
