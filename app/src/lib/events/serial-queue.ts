/** Returns a function that runs tasks one at a time, in order. A failed task blocks no later one. */
export function createSerialQueue(): (task: () => Promise<void> | void) => Promise<void> {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}
