// A worker process that is killed while it extracts its third file.
import {parseConfig} from '../../src/config.ts';
import {createLogger} from '../../src/logger.ts';
import {createDiskMediaStorage} from '../../src/media/diskMediaStorage.ts';
import {startServer} from '../../src/startServer.ts';
import {stubExtractor} from '../support/documents.ts';

const config = parseConfig(process.env);
let extractionCount = 0;

await startServer({
  config,
  logger: createLogger('error'),
  mailer: {sendMail: async () => {}},
  mediaStorage: createDiskMediaStorage(config.mediaDirectory),
  extractor: {
    ...stubExtractor,
    extractDocument(request) {
      extractionCount += 1;
      if (extractionCount === 3) {
        process.kill(process.pid, 'SIGKILL');
      }
      return stubExtractor.extractDocument(request);
    },
  },
});
