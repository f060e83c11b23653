export type SerialQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in call order. A rejected task does not block later ones. */
export const createSerialQueue = (): SerialQueue => {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    // The caller handles the outcome. Discarding it here also avoids retaining a large result.
    lastTask = result.then(
      () => undefined,
      () => undefined,
    );
    return result;
  };
};
