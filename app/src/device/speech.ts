export interface Speech {
  /** Queues English `text`. A phone without a speech engine stays silent. */
  speak(text: string): void;
}
