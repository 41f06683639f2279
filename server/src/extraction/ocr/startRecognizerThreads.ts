import {extname} from 'node:path';
import {Worker} from 'node:worker_threads';
import type {Reading} from './decodeSteps.ts';
import {loadCropReader, type CropReader} from './loadCropReader.ts';

interface PendingCrop {
  resolve(reading: Reading): void;
  reject(error: Error): void;
}

const MODULE_EXTENSION = extname(import.meta.url);
/** The threads' JavaScript keeps almost nothing, and a larger young generation only adds memory. */
const RESOURCE_LIMITS = {maxYoungGenerationSizeMb: 4};

/** A worker does not inherit the loader with which this module runs from its TypeScript source. */
function createWorker(): Worker {
  const url = new URL(`./recognizerThreadMain${MODULE_EXTENSION}`, import.meta.url);
  const options = {execArgv: [], resourceLimits: RESOURCE_LIMITS};
  if (MODULE_EXTENSION !== '.ts') {
    return new Worker(url, options);
  }
  const script = `
    const {register} = await import(${JSON.stringify(import.meta.resolve('tsx/esm/api'))});
    register();
    await import(${JSON.stringify(url)});`;
  return new Worker(new URL(`data:text/javascript,${encodeURIComponent(script)}`), options);
}

function startWorkerReader(): CropReader {
  const worker = createWorker();
  const pendingCrops: PendingCrop[] = [];
  let failure: Error | null = null;
  worker.on('message', (reading: Reading) => {
    pendingCrops.shift()?.resolve(reading);
    if (pendingCrops.length === 0) {
      worker.unref();
    }
  });
  worker.on('error', (error: Error) => {
    failure = error;
    pendingCrops.splice(0).forEach(crop => crop.reject(error));
  });
  worker.unref();
  return crop =>
    new Promise((resolve, reject) => {
      if (failure) {
        throw failure;
      }
      pendingCrops.push({resolve, reject});
      worker.ref();
      worker.postMessage(crop);
    });
}

/**
 * Reads several lines at once, one per thread, including the calling one. A line is too small for
 * ONNX Runtime to share among its own threads, and its Node binding blocks the calling thread.
 */
export async function startRecognizerThreads(threadCount: number): Promise<CropReader> {
  const workerReaders = Array.from({length: threadCount - 1}, startWorkerReader);
  // The backlog is the total width of a thread's unanswered crops, to which its time is proportional.
  const threads = [await loadCropReader(), ...workerReaders].map(readCrop => ({
    readCrop,
    backlog: 0,
  }));
  return crop => {
    const thread = threads.reduce((best, other) => (other.backlog < best.backlog ? other : best));
    thread.backlog += crop.width;
    return thread.readCrop(crop).finally(() => (thread.backlog -= crop.width));
  };
}
