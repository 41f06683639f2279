import type {Config} from './config.ts';
import type {ServerDependencies} from './context.ts';
import {createExtractor} from './extraction/createExtractor.ts';
import {createLogger} from './logger.ts';
import {createSmtpMailer} from './mail/mailer.ts';
import {createDiskMediaStorage} from './media/diskMediaStorage.ts';

export function createDependencies(config: Config): ServerDependencies {
  return {
    config,
    logger: createLogger(config.logLevel),
    mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
    mediaStorage: createDiskMediaStorage(config.mediaDirectory),
    extractor: createExtractor({processCount: config.workerConcurrency}),
  };
}
