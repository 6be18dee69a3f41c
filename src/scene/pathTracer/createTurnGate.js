/* global performance */
export class RenderStoppedError extends Error {}

/**
 * Decides when a render may use the JavaScript thread and the GPU: not while
 * the app is in the background, where iOS forbids GL calls, and not after
 * `signal` aborts.
 */
export function createTurnGate({appState, signal}) {
  let isActive = true;
  let resume = null;
  const unsubscribe = appState.subscribe(isNowActive => {
    isActive = isNowActive;
    resume?.();
  });
  signal?.addEventListener('abort', () => resume?.());

  /** Resolves with the milliseconds spent paused, or rejects once aborted. */
  async function waitForTurn() {
    await new Promise(resolve => setTimeout(resolve, 0));
    const pauseStartMs = performance.now();
    while (!isActive && !signal?.aborted) {
      await new Promise(resolve => {
        resume = resolve;
      });
    }
    if (signal?.aborted) {
      throw new RenderStoppedError('The render was stopped');
    }
    return performance.now() - pauseStartMs;
  }

  return {waitForTurn, dispose: unsubscribe};
}
