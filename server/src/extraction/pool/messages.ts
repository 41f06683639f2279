import type {ExtractionResult} from '../types.ts';

/** What an extraction process answers to one `ExtractionRequest`. */
export type ProcessResponse = {residentByteCount: number} & (
  {result: ExtractionResult} | {error: Error}
);
