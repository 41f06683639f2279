import type {FailureCause} from '../domain/documentFields.ts';

/** A defect of the input file, which a retry cannot fix. */
export class ExtractionError extends Error {
  readonly failureCause: FailureCause;

  constructor(failureCause: FailureCause, message: string) {
    super(message);
    this.name = 'ExtractionError';
    this.failureCause = failureCause;
  }
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
