import {type ChildProcess, spawn} from 'node:child_process';
import path from 'node:path';
import type {ViteDevServer} from 'vite';
import {startServerProcess, stopProcess} from './serverProcess';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const METRO_PORT = process.env.RCT_METRO_PORT ?? '8081';

const childProcesses: ChildProcess[] = [];
let previewServer: ViteDevServer | undefined;
let isStopping = false;

async function stopDevelopment(exitCode: number): Promise<void> {
  if (!isStopping) {
    isStopping = true;
    await Promise.all([previewServer?.close(), ...childProcesses.map(stopProcess)]);
    process.exit(exitCode);
  }
}

function startMetro(): ChildProcess {
  const cliPath = path.join(PROJECT_DIRECTORY, 'node_modules/.bin/react-native');
  const metro = spawn(
    process.execPath,
    [cliPath, 'start', '--no-interactive', '--port', METRO_PORT],
    {
      cwd: PROJECT_DIRECTORY,
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  );
  return metro.once('exit', () => {
    if (!isStopping) {
      console.error('Metro has stopped. Run `npm start` to develop on a phone.');
    }
  });
}

async function startPreview(serverUrl: string): Promise<ViteDevServer> {
  process.env.VITE_SERVER_URL = serverUrl;
  const {createServer} = await import('vite');
  const server = await createServer({
    configFile: path.join(__dirname, 'preview/vite.config.mts'),
    logLevel: 'warn',
    clearScreen: false,
  });
  return server.listen();
}

async function startDevelopment(): Promise<void> {
  const server = startServerProcess({}, console.log);
  childProcesses.push(server.childProcess);
  const serverUrl = await server.ready;
  server.childProcess.once('exit', () => stopDevelopment(1));
  childProcesses.push(startMetro());
  previewServer = await startPreview(serverUrl);
  console.log(`
  Preview  ${previewServer.resolvedUrls?.local[0]}
  Server   ${serverUrl}
  Metro    http://localhost:${METRO_PORT}

  Press Ctrl+C to stop.
`);
}

process.on('SIGINT', () => stopDevelopment(0));
process.on('SIGTERM', () => stopDevelopment(0));
startDevelopment().catch(error => {
  console.error(error.message);
  return stopDevelopment(1);
});
