import type {z} from 'zod';
import {createValidationError} from './problems.ts';

const MAX_REPORTED_ERROR_COUNT = 20;

/** PostgreSQL cannot store NUL or an unpaired surrogate. */
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

/** Returns the top-level field that contains an unstorable string, or null. */
function findUnstorableField(input: unknown): string | null {
  for (const [field, fieldValue] of Object.entries(Object(input))) {
    const pendingValues: unknown[] = [fieldValue];
    while (pendingValues.length > 0) {
      const value = pendingValues.pop();
      if (typeof value === 'string' && UNSTORABLE_CHARACTER.test(value)) {
        return field;
      }
      if (typeof value === 'object' && value !== null && !ArrayBuffer.isView(value)) {
        Object.values(value).forEach(child => pendingValues.push(child));
      }
    }
  }
  return null;
}

/** Returns the parsed value, or throws `validation_failed` with one error per field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw createValidationError(
      result.error.issues.slice(0, MAX_REPORTED_ERROR_COUNT).map(issue => ({
        field: issue.path.join('.') || 'body',
        code: issue.code,
        message: issue.message,
      })),
    );
  }
  const field = findUnstorableField(result.data);
  if (field !== null) {
    const message = 'Contains a NUL character or an unpaired surrogate';
    throw createValidationError([{field, code: 'invalid_character', message}]);
  }
  return result.data;
}
