/**
 * Logs a failure that has no caller to report to. Only the name and the message are logged,
 * because an error object can reference request headers.
 */
export function logError(operation: string, error: unknown): void {
  const description = error instanceof Error ? `${error.name}: ${error.message}` : String(error);
  console.warn(`${operation} failed. ${description}`);
}

/** Starts `promise` without awaiting it, and logs a rejection under the name `operation`. */
export function runDetached(operation: string, promise: Promise<unknown>): void {
  promise.catch(error => logError(operation, error));
}
