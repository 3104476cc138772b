export interface Network {
  /** False only when the device has no connection. True does not prove that a server is reachable. */
  isConnected(): Promise<boolean>;
  subscribe(listener: (isConnected: boolean) => void): () => void;
}
