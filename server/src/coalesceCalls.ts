/**
 * Runs one `load` at a time. Callers that arrive during a load share the next
 * one, so a result is never older than the call that receives it.
 */
export function coalesceCalls<Result>(
  load: () => Promise<Result>,
): () => Promise<Result> {
  let lastLoad: Promise<unknown> = Promise.resolve();
  let nextLoad: Promise<Result> | null = null;

  function startLoad(): Promise<Result> {
    nextLoad = null;
    return load();
  }

  return () => {
    if (nextLoad === null) {
      nextLoad = lastLoad.then(startLoad, startLoad);
      lastLoad = nextLoad;
    }
    return nextLoad;
  };
}
