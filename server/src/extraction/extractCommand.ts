// The entry point of `npm run extract`: prints one JSON line per file.
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';
import {parseArgs} from 'node:util';
import {getCalendarDate} from '../domain/calendarDate.ts';
import {EXTRACTED_FIELD_NAMES} from '../domain/documentFields.ts';
import {evaluateExtractionResult} from '../domain/extractionResult.ts';
import {createExtractor} from './createExtractor.ts';
import {getErrorMessage} from './ExtractionError.ts';
import type {ExtractionResult} from './types.ts';

const USAGE =
  'Usage: npm run --silent extract -- [--ignore-embedded-xml] [--base-currency CODE] FILE...';

function parseArguments(): {
  files: string[];
  ignoreEmbeddedXml?: boolean;
  baseCurrency: string | null;
} {
  try {
    const {values, positionals} = parseArgs({
      options: {'ignore-embedded-xml': {type: 'boolean'}, 'base-currency': {type: 'string'}},
      allowPositionals: true,
    });
    if (positionals.length === 0) {
      throw new Error('No file was given.');
    }
    return {
      files: positionals,
      ignoreEmbeddedXml: values['ignore-embedded-xml'],
      baseCurrency: values['base-currency']?.toUpperCase() ?? null,
    };
  } catch (error) {
    console.error(`${getErrorMessage(error)}\n${USAGE}`);
    process.exit(2);
  }
}

function describeResult(result: ExtractionResult): object {
  const state = evaluateExtractionResult(result);
  return {
    status: state.status,
    flaggedFields: state.flaggedFields,
    ...Object.fromEntries(EXTRACTED_FIELD_NAMES.map(fieldName => [fieldName, state[fieldName]])),
    tags: state.tags,
    lineItems: state.lineItems,
    ...(result.outcome === 'failed'
      ? {failureCause: result.cause, failureMessage: result.message}
      : {method: result.method, pageCount: result.pages.length}),
  };
}

const {files, ...options} = parseArguments();
const today = getCalendarDate(new Date(), -new Date().getTimezoneOffset());
const outputDirectory = await mkdtemp(join(tmpdir(), 'slipstack-extract-'));
const extractor = createExtractor();
try {
  for (const file of files) {
    const startTime = performance.now();
    const result = await extractor
      .extractDocument({...options, filePaths: [resolve(file)], outputDirectory, today})
      .catch((error: unknown): ExtractionResult => {
        process.exitCode = 1;
        return {outcome: 'failed', cause: 'internal_error', message: getErrorMessage(error)};
      });
    const durationMs = Math.round(performance.now() - startTime);
    console.log(JSON.stringify({file, ...describeResult(result), durationMs}));
  }
} finally {
  await extractor.close();
  await rm(outputDirectory, {recursive: true});
}
