import {createLogger} from '../../src/logger.ts';

/** A logger that writes to `lines` instead of the terminal. */
export function createCapturingLogger() {
  const lines: string[] = [];
  return {lines, logger: createLogger('info', {write: line => void lines.push(line)})};
}
