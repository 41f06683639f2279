export type RunSerially = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs operations one at a time, in call order, also after a rejection. */
export function createSerialQueue(): RunSerially {
  let lastResult: Promise<unknown> = Promise.resolve();
  return operation => {
    const result = lastResult.then(operation, operation);
    lastResult = result;
    return result;
  };
}
