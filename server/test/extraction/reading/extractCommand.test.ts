import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {expect, it} from 'vitest';
import {generateUblInvoice} from '../../../dev/fixtures/index.ts';
import {createRequest} from './testExtraction.ts';

it('prints one JSON line per file, also for a file that fails', async () => {
  const {filePaths} = await createRequest([Buffer.from('plain text'), generateUblInvoice()]);

  const {stdout} = await promisify(execFile)(process.execPath, [
    '--import',
    'tsx',
    'src/extraction/extractCommand.ts',
    ...filePaths,
  ]);

  expect(
    stdout
      .trim()
      .split('\n')
      .map(line => JSON.parse(line)),
  ).toMatchObject([
    {file: filePaths[0], status: 'failed', failureCause: 'damaged'},
    {
      file: filePaths[1],
      status: 'ready',
      flaggedFields: [],
      grossTotal: '12.00',
      durationMs: expect.any(Number),
    },
  ]);
});
