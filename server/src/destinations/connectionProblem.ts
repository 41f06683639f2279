import {ProblemError} from '../http/problems.ts';
import {DestinationError} from './destinationErrors.ts';

/** Rethrows `error`, as a problem response if it is a `DestinationError`. */
export function reportConnectionProblem(error: unknown): never {
  if (!(error instanceof DestinationError)) {
    throw error;
  }
  const {code, message} = error;
  const field = code === 'authentication_failed' ? 'password' : 'address';
  throw new ProblemError('destination_connection_failed', message, {
    errors: [{field, code, message}],
  });
}
