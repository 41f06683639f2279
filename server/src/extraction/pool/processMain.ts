// The entry point of an extraction process. Its argument is the number of OCR threads.
import sharp from 'sharp';
import {createEngines} from '../pipeline/engines.ts';
import {runPipeline} from '../pipeline/runPipeline.ts';
import type {ExtractionRequest} from '../types.ts';
import type {ProcessResponse} from './messages.ts';

// No image is opened twice, and each further libvips thread keeps memory of its own.
sharp.cache(false);
sharp.concurrency(1);
const engines = createEngines(Number(process.argv[2]));

async function handleRequest(request: ExtractionRequest): Promise<void> {
  const outcome = await runPipeline({engines, request}).then(
    result => ({result}),
    (error: Error) => ({error}),
  );
  process.send?.({
    ...outcome,
    residentByteCount: process.memoryUsage.rss(),
  } satisfies ProcessResponse);
}

process.on('message', (request: ExtractionRequest) => void handleRequest(request));
process.on('disconnect', () => process.exit());
// A terminal or service manager signals the whole process group. The parent decides when the
// current document is abandoned.
process.on('SIGINT', () => {});
process.on('SIGTERM', () => {});
