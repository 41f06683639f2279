import {STATUS_CODES} from 'node:http';
import {z} from 'zod';
import {PROBLEM_STATUSES, type ProblemCode} from '../domain/problems.ts';

const fieldErrorSchema = z
  .object({field: z.string(), code: z.string(), message: z.string()})
  .meta({id: 'FieldError'});

export const problemSchema = z
  .object({
    type: z.string(),
    title: z.string(),
    status: z.int(),
    code: z.enum(Object.keys(PROBLEM_STATUSES) as ProblemCode[]).meta({id: 'ProblemCode'}),
    detail: z.string(),
    errors: z.array(fieldErrorSchema).optional(),
    workspaceId: z.uuid().optional().meta({description: 'Set for `membership_revoked`.'}),
    remainingAttemptCount: z.int().optional().meta({description: 'Set for `code_incorrect`.'}),
    retryAfterSeconds: z.int().optional().meta({description: 'Equals the Retry-After header.'}),
  })
  .meta({id: 'Problem', description: 'RFC 9457 problem details.'});

export type FieldError = z.infer<typeof fieldErrorSchema>;
export type Problem = z.infer<typeof problemSchema>;

type ProblemExtensions = Omit<Problem, 'type' | 'title' | 'status' | 'code' | 'detail'>;

/** An error that becomes a problem response. `detail` is sent to the client. */
export class ProblemError extends Error {
  readonly code: ProblemCode;
  readonly problem: Problem;

  constructor(code: ProblemCode, detail: string, extensions: ProblemExtensions = {}) {
    super(detail);
    const status = PROBLEM_STATUSES[code];
    const title = STATUS_CODES[status] ?? code;
    this.code = code;
    this.problem = {type: 'about:blank', title, status, code, detail, ...extensions};
  }
}

export function createValidationError(errors: FieldError[]): ProblemError {
  const detail = errors.map(({field, message}) => `${field}: ${message}`).join('; ');
  return new ProblemError('validation_failed', detail, {errors});
}

/** Gives the same response for a resource that is missing and one that the caller may not see. */
export function createNotFoundError(): ProblemError {
  return new ProblemError('not_found', 'The resource does not exist.');
}
