/** Runs around each asynchronous adapter call. `operationName` is, e.g., `fileStorage.moveFile`. */
export type OperationInterceptor = (
  operationName: string,
  runOperation: () => Promise<unknown>,
  parameters: unknown[],
) => Promise<unknown>;

/** One run of the app, from launch to termination. */
export interface MemoryProcess {
  isAlive(): boolean;
  /** From now on no adapter call of this process starts or settles, and no listener is called. */
  kill(): void;
  setInterceptor(interceptor: OperationInterceptor | null): void;
  /** Makes the next call of `operationName` reject without effect. */
  failNextOperation(operationName: string, error?: Error): void;
  /** Returns a copy of `adapter` whose `methodNames`, all asynchronous, belong to this process. */
  bindMethods<Adapter extends object>(
    adapterName: string,
    adapter: Adapter,
    methodNames: ReadonlyArray<keyof Adapter & string>,
  ): Adapter;
  /** Returns a `subscribe` function whose subscriptions end with this process. */
  bindSubscription<Listener>(
    subscribe: (listener: Listener) => () => void,
  ): (listener: Listener) => () => void;
}

export function createMemoryProcess(): MemoryProcess {
  const unsubscribeFunctions: Array<() => void> = [];
  const injectedErrors = new Map<string, Error>();
  let interceptOperation: OperationInterceptor | null = null;
  let isAlive = true;

  async function runWhileAlive(runOperation: () => Promise<unknown>): Promise<unknown> {
    const blockIfKilled = (): Promise<never> | undefined =>
      isAlive ? undefined : new Promise(() => {});
    return blockIfKilled() ?? runOperation().finally(blockIfKilled);
  }

  function callMethod(name: string, method: Function, parameters: unknown[]): Promise<unknown> {
    const injectedError = injectedErrors.get(name);
    injectedErrors.delete(name);
    const runOperation = (): Promise<unknown> =>
      runWhileAlive(() => (injectedError ? Promise.reject(injectedError) : method(...parameters)));
    return runWhileAlive(
      () => interceptOperation?.(name, runOperation, parameters) ?? runOperation(),
    );
  }

  return {
    isAlive: () => isAlive,
    kill() {
      isAlive = false;
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    },
    setInterceptor(interceptor) {
      interceptOperation = interceptor;
    },
    failNextOperation(operationName, error = new Error(`Injected failure of ${operationName}`)) {
      injectedErrors.set(operationName, error);
    },
    bindMethods(adapterName, adapter, methodNames) {
      const boundMethods = methodNames.map(methodName => [
        methodName,
        (...parameters: unknown[]) =>
          callMethod(`${adapterName}.${methodName}`, adapter[methodName] as Function, parameters),
      ]);
      return {...adapter, ...Object.fromEntries(boundMethods)};
    },
    bindSubscription: subscribe => listener => {
      const unsubscribe = isAlive ? subscribe(listener) : () => {};
      unsubscribeFunctions.push(unsubscribe);
      return unsubscribe;
    },
  };
}
