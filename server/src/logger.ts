import {DrizzleQueryError} from 'drizzle-orm';
import {pino, type DestinationStream, type Logger} from 'pino';

export type {Logger};

interface SerializedError {
  type: string;
  message: string;
  code?: unknown;
  stack?: string;
  cause?: SerializedError;
}

/**
 * Serializes an allowlist of properties. Libraries attach query parameters, row values and
 * request headers to their errors, and Drizzle also puts the parameters in the message.
 */
export function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) {
    return {type: typeof error, message: String(error)};
  }
  const message =
    error instanceof DrizzleQueryError ? `Query failed: ${error.query}` : error.message;
  return {
    type: error.constructor.name,
    message,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.replace(error.message, () => message),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Log errors under the `err` key, together with a message. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      serializers: {err: serializeError},
      redact: ['password', 'token', 'credentials', '*.password', '*.token', '*.credentials'],
    },
    destination,
  );
}
