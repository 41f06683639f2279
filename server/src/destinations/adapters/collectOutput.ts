import {PassThrough, type Writable} from 'node:stream';
import {buffer} from 'node:stream/consumers';

/** Returns the bytes that `writeOutput` writes. It must end `output`. */
export async function collectOutput(
  writeOutput: (output: Writable) => Promise<void>,
): Promise<Buffer> {
  const output = new PassThrough();
  const [content] = await Promise.all([buffer(output), writeOutput(output)]);
  return content;
}
