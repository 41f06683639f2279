import {execFileSync} from 'node:child_process';

/** Runs a Node script and returns its standard output. Throws when it exits with an error. */
export function runNodeScript(moduleName: string, args: string[]): string {
  return execFileSync(process.execPath, [`node_modules/${moduleName}`, ...args], {
    encoding: 'utf8',
    maxBuffer: 64 * 1024 * 1024,
  });
}

/** Prints `problems` and sets a failing exit code when there are any. */
export function reportProblems(checkName: string, problems: string[]): void {
  console.log(`${checkName}: ${problems.length === 0 ? 'ok' : `\n  ${problems.join('\n  ')}`}`);
  if (problems.length > 0) {
    process.exitCode = 1;
  }
}
