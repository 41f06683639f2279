import {AxiosError, type InternalAxiosRequestConfig} from 'axios';
import type {OperationInterceptor} from '../../standIns/memoryProcess';

interface PausedOperation {
  name: string;
  resume(): void;
  fail(error: Error): void;
}

/** Pauses every storage and network call of one process, both before and after its effect. */
export interface OperationGate {
  interceptOperation: OperationInterceptor;
  /** Resumes one paused call. `selector` is reduced modulo their number. */
  resumeOperation(selector: number): void;
  /** Rejects one storage call that is paused before its effect. */
  failStorageOperation(selector: number): void;
  /** Resumes every paused call and pauses no more. */
  openGate(): void;
}

/** `onUploadStart` receives the idempotency keys of all uploads in flight, including the new one. */
export function createOperationGate(onUploadStart: (activeKeys: unknown[]) => void): OperationGate {
  const pausedOperations = new Set<PausedOperation>();
  const activeUploads = new Set<InternalAxiosRequestConfig>();
  let isOpen = false;

  async function pauseOperation(name: string): Promise<void> {
    if (!isOpen) {
      await new Promise<void>((resume, fail) => pausedOperations.add({name, resume, fail}));
    }
  }

  function takeOperation(selector: number, namePattern: RegExp): PausedOperation | undefined {
    const candidates = [...pausedOperations].filter(({name}) => namePattern.test(name));
    const operation = candidates[selector % candidates.length];
    return operation && pausedOperations.delete(operation) ? operation : undefined;
  }

  async function runPaused(name: string, runOperation: () => Promise<unknown>): Promise<unknown> {
    await pauseOperation(name);
    return runOperation().finally(() => pauseOperation('completion'));
  }

  /** A cancelled upload ends at once for the app, but can still reach the server afterwards. */
  function trackUpload(
    config: InternalAxiosRequestConfig,
    response: Promise<unknown>,
  ): Promise<unknown> {
    activeUploads.add(config);
    onUploadStart([...activeUploads].map(({headers}) => headers['Idempotency-Key']));
    const cancellation = new Promise((_, reject) => {
      config.signal?.addEventListener?.('abort', () => reject(new AxiosError('Aborted')));
    });
    return Promise.race([response, cancellation]).finally(() => activeUploads.delete(config));
  }

  return {
    interceptOperation(name, runOperation, [firstParameter]) {
      const result = runPaused(name, runOperation);
      const config = firstParameter as InternalAxiosRequestConfig;
      return name === 'http.sendRequest' && config.url === '/uploads'
        ? trackUpload(config, result)
        : result;
    },
    resumeOperation: selector => takeOperation(selector, /./)?.resume(),
    failStorageOperation: selector =>
      takeOperation(selector, /Storage\./)?.fail(new Error('Injected storage failure')),
    openGate() {
      isOpen = true;
      pausedOperations.forEach(operation => operation.resume());
      pausedOperations.clear();
    },
  };
}
