import {ConfigError} from './config.ts';
import {isTransientDatabaseError} from './db/errors.ts';
import {serializeError, type Logger} from './logger.ts';

const SHUTDOWN_TIMEOUT_MS = 30_000;

function describeStartupError(error: unknown): string {
  if (error instanceof ConfigError) {
    return error.message;
  }
  const {message, code, cause} = serializeError(error);
  if (isTransientDatabaseError(error)) {
    return `Cannot reach PostgreSQL at DATABASE_URL (${message || code}). Start it or correct DATABASE_URL.`;
  }
  return cause ? `${message}: ${cause.message}` : message;
}

export function exitWithError(error: unknown): never {
  console.error(describeStartupError(error));
  process.exit(1);
}

/** Calls `stopServer` on the first SIGINT or SIGTERM and exits when it has finished. */
export function stopOnSignal(logger: Logger, stopServer: () => Promise<void>): void {
  let isStopping = false;

  async function handleSignal(signal: NodeJS.Signals): Promise<void> {
    if (isStopping) {
      return;
    }
    isStopping = true;
    logger.info({signal}, 'Shutting down');
    setTimeout(() => {
      logger.error(`Shutdown did not finish within ${SHUTDOWN_TIMEOUT_MS} ms`);
      process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS);
    await stopServer();
    process.exit(0);
  }

  process.on('SIGINT', handleSignal).on('SIGTERM', handleSignal);
}
