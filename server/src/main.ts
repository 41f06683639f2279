import {access, constants, mkdir} from 'node:fs/promises';
import {parseConfig} from './config.ts';
import {createDependencies} from './createDependencies.ts';
import {isTransientDatabaseError} from './db/errors.ts';
import {exitWithError, stopOnSignal} from './processLifecycle.ts';
import {startServer} from './startServer.ts';

try {
  const config = parseConfig(process.env);
  // An unwritable MEDIA_DIRECTORY fails the start rather than the first upload.
  await mkdir(config.mediaDirectory, {recursive: true, mode: 0o700});
  await access(config.mediaDirectory, constants.W_OK);

  const {context, stop} = await startServer(createDependencies(config));
  stopOnSignal(context.logger, stop);
  // The scheduler of pg-boss does not await one of its statements, which rejects during an outage.
  process.on('unhandledRejection', error => {
    if (!isTransientDatabaseError(error)) {
      throw error;
    }
    context.logger.warn({err: error}, 'Background statement failed');
  });
} catch (error) {
  exitWithError(error);
}
