import { setImmediate } from 'node:timers/promises';

/**
 * Returns a function that resumes its callers in order, one per event loop
 * iteration. Sockets are served only between iterations, so a batch that starts
 * all at once would delay its own first push and every API request.
 */
export function createRequestPacer(): () => Promise<void> {
  let lastIteration = Promise.resolve();
  return () => {
    lastIteration = lastIteration.then(() => setImmediate());
    return lastIteration;
  };
}
