import {fork} from 'node:child_process';
import {createRequire} from 'node:module';
import {extname} from 'node:path';
import {pathToFileURL} from 'node:url';
import type {ExtractionRequest, ExtractionResult} from '../types.ts';
import type {ProcessResponse} from './messages.ts';

export interface ProcessOptions {
  threadCount: number;
  timeoutMs: number;
  /** A process that holds more memory after a document is replaced. */
  maxResidentByteCount: number;
}

export interface ExtractionProcess {
  processId: number | undefined;
  isAlive(): boolean;
  /** Handles one request at a time. */
  extractDocument(request: ExtractionRequest): Promise<ExtractionResult>;
  stop(): Promise<void>;
}

const MODULE_EXTENSION = extname(import.meta.url);

/** When this module runs from its TypeScript source, so must the child. */
function getLoaderArguments(): string[] {
  return MODULE_EXTENSION === '.ts'
    ? ['--import', pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href]
    : [];
}

export function startExtractionProcess(options: ProcessOptions): ExtractionProcess {
  const child = fork(
    new URL(`./processMain${MODULE_EXTENSION}`, import.meta.url),
    [String(options.threadCount)],
    {
      execArgv: getLoaderArguments(),
      // The child parses untrusted files, so it gets none of the server's settings.
      // Fewer malloc arenas keep glibc from fragmenting the heap across native threads.
      env: {PATH: process.env.PATH, TMPDIR: process.env.TMPDIR, MALLOC_ARENA_MAX: '2'},
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    },
  );
  let isAlive = true;
  let handleFailure: (error: Error) => void = () => {};
  const exited = new Promise<void>(resolve => {
    function handleExit(error: Error): void {
      isAlive = false;
      handleFailure(error);
      resolve();
    }
    child.on('error', error => {
      child.kill('SIGKILL');
      handleExit(error);
    });
    child.on('exit', (code, signal) =>
      handleExit(new Error(`The extraction process exited with ${signal ?? `code ${code}`}.`)),
    );
  });

  function stopProcess(): Promise<void> {
    isAlive = false;
    child.kill('SIGKILL');
    return exited;
  }

  /** Resolves to null after the timeout. */
  function sendRequest(request: ExtractionRequest): Promise<ProcessResponse | null> {
    let timer: NodeJS.Timeout;
    return new Promise<ProcessResponse | null>((resolve, reject) => {
      timer = setTimeout(resolve, options.timeoutMs, null);
      handleFailure = reject;
      child.once('message', response => resolve(response as ProcessResponse));
      child.send(request);
    }).finally(() => clearTimeout(timer));
  }

  async function extractDocument(request: ExtractionRequest): Promise<ExtractionResult> {
    const response = await sendRequest(request);
    // An unexpected error may have left a WebAssembly module in an undefined state.
    if (
      !response ||
      'error' in response ||
      response.residentByteCount > options.maxResidentByteCount
    ) {
      await stopProcess();
    }
    if (!response) {
      return {
        outcome: 'failed',
        cause: 'timeout',
        message: `Extraction exceeded ${options.timeoutMs} ms.`,
      };
    }
    if ('error' in response) {
      throw response.error;
    }
    return response.result;
  }

  return {processId: child.pid, isAlive: () => isAlive, extractDocument, stop: stopProcess};
}
