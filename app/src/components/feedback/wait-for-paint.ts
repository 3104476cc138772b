/** Resolves after the next frame, so that a busy state shows before work that blocks the thread. */
export function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}
