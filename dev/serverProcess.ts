import {type ChildProcess, spawn} from 'node:child_process';
import {once} from 'node:events';
import {existsSync} from 'node:fs';
import path from 'node:path';
import {createInterface} from 'node:readline';

const SERVER_DIRECTORY = path.join(__dirname, '../server');
const READY_LINE_PATTERN = /^Server ready at (\S+)/;

export interface ServerProcess {
  childProcess: ChildProcess;
  /** Resolves to the server's URL. Rejects when the process exits before it is ready. */
  ready: Promise<string>;
}

export async function stopProcess(childProcess: ChildProcess): Promise<void> {
  if (childProcess.exitCode === null && childProcess.signalCode === null) {
    childProcess.kill('SIGTERM');
    await once(childProcess, 'exit');
  }
}

/** Starts the server's development entry point. Its standard error is inherited. */
export function startServerProcess(
  environment: Record<string, string>,
  onOutputLine: (line: string) => void,
): ServerProcess {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new Error("The server's packages are not installed. Run `npm ci --prefix server`.");
  }
  const childProcess = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: {...process.env, ...environment},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ready = new Promise<string>((resolve, reject) => {
    childProcess.once('exit', exitCode =>
      reject(new Error(`The server exited with code ${exitCode}.`)),
    );
    createInterface({input: childProcess.stdout}).on('line', line => {
      onOutputLine(line);
      const serverUrl = READY_LINE_PATTERN.exec(line)?.[1];
      if (serverUrl) {
        resolve(serverUrl);
      }
    });
  });
  return {childProcess, ready};
}
