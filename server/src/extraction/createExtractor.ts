import {availableParallelism} from 'node:os';
import {EXTRACTION_LIMITS} from './limits.ts';
import {
  startExtractionProcess,
  type ExtractionProcess,
  type ProcessOptions,
} from './pool/startExtractionProcess.ts';
import type {ExtractionRequest, ExtractionResult, Extractor} from './types.ts';

const DEFAULT_MAX_RESIDENT_BYTE_COUNT = 780 * 1024 * 1024;
/** Each further thread holds its own copy of the recognizer. */
const MAX_THREAD_COUNT = 2;

export interface ExtractorOptions extends Partial<ProcessOptions> {
  /** The number of documents that are extracted at the same time. */
  processCount?: number;
}

export interface ExtractorPool extends Extractor {
  getProcessIds(): number[];
}

interface Task {
  request: ExtractionRequest;
  resolve(result: ExtractionResult): void;
  reject(error: unknown): void;
}

/**
 * Runs extraction in a pool of child processes, which start on demand. A process that crashes,
 * exceeds the timeout or has grown too large is replaced.
 */
export function createExtractor({
  processCount = 1,
  threadCount = Math.min(MAX_THREAD_COUNT, availableParallelism()),
  timeoutMs = EXTRACTION_LIMITS.timeoutMs,
  maxResidentByteCount = DEFAULT_MAX_RESIDENT_BYTE_COUNT,
}: ExtractorOptions = {}): ExtractorPool {
  const queue: Task[] = [];
  const runningTasks = new Map<ExtractionProcess, Task>();
  let processes: ExtractionProcess[] = [];
  let isClosed = false;

  const isBackgroundTask = ({request}: Task): boolean => request.priority === 'background';

  function takeNextTask(): Task | undefined {
    if (runningTasks.size >= processCount) {
      return undefined;
    }
    const backgroundCount = [...runningTasks.values()].filter(isBackgroundTask).length;
    const allowsBackground = backgroundCount < Math.max(1, processCount - 1);
    const foregroundIndex = queue.findIndex(task => !isBackgroundTask(task));
    const index = foregroundIndex < 0 && allowsBackground ? 0 : foregroundIndex;
    return index < 0 ? undefined : queue.splice(index, 1)[0];
  }

  function getIdleProcess(): ExtractionProcess {
    processes = processes.filter(child => child.isAlive());
    let idleProcess = processes.find(child => !runningTasks.has(child));
    if (!idleProcess) {
      idleProcess = startExtractionProcess({threadCount, timeoutMs, maxResidentByteCount});
      processes.push(idleProcess);
    }
    return idleProcess;
  }

  function dispatchTasks(): void {
    for (let task = takeNextTask(); task; task = takeNextTask()) {
      const child = getIdleProcess();
      runningTasks.set(child, task);
      void child
        .extractDocument(task.request)
        .then(task.resolve, task.reject)
        .finally(() => {
          runningTasks.delete(child);
          dispatchTasks();
        });
    }
  }

  function extractDocument(request: ExtractionRequest): Promise<ExtractionResult> {
    return new Promise((resolve, reject) => {
      if (isClosed) {
        throw new Error('The extractor is closed.');
      }
      queue.push({request, resolve, reject});
      dispatchTasks();
    });
  }

  async function closeExtractor(): Promise<void> {
    isClosed = true;
    for (const task of queue.splice(0)) {
      task.reject(new Error('The extractor is closed.'));
    }
    await Promise.all(processes.map(child => child.stop()));
  }

  return {
    extractDocument,
    close: closeExtractor,
    getProcessIds: () => processes.flatMap(child => (child.isAlive() && child.processId) || []),
  };
}
