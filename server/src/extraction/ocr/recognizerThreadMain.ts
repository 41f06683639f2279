// The entry point of a recognizer thread. It answers each crop with its reading, in order.
import {on} from 'node:events';
import {parentPort} from 'node:worker_threads';
import {loadCropReader, type Crop} from './loadCropReader.ts';

const readCrop = await loadCropReader();
for await (const [crop] of on(parentPort!, 'message')) {
  parentPort!.postMessage(await readCrop(crop as Crop));
}
