import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {assert, onTestFinished} from 'vitest';
import {createEngines} from '../../../src/extraction/pipeline/engines.ts';
import {runPipeline} from '../../../src/extraction/pipeline/runPipeline.ts';
import type {ExtractionRequest} from '../../../src/extraction/types.ts';

const engines = createEngines(2);

/** Writes `contents` to a directory that lasts for the current test. */
export async function createRequest(
  contents: Buffer | Buffer[],
  options: Partial<ExtractionRequest> = {},
) {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'slipstack-test-'));
  onTestFinished(() => rm(outputDirectory, {recursive: true}));
  const filePaths = await Promise.all(
    [contents].flat().map(async (content, index) => {
      const filePath = join(outputDirectory, `input-${index}`);
      await writeFile(filePath, content);
      return filePath;
    }),
  );
  return {filePaths, outputDirectory, baseCurrency: null, today: '2025-06-01', ...options};
}

export async function runExtraction(...parameters: Parameters<typeof createRequest>) {
  return runPipeline({engines, request: await createRequest(...parameters)});
}

export async function extractSuccessfully(...parameters: Parameters<typeof createRequest>) {
  const result = await runExtraction(...parameters);
  assert(result.outcome === 'extracted', JSON.stringify(result));
  return result;
}
