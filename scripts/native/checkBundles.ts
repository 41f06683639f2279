// Builds the release bundles with Metro and compiles them to Hermes bytecode.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {reportProblems, runNodeScript} from './commands';

const OUTPUT_DIRECTORY = 'build/bundles';
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Matches the modules that must never reach a phone, by their path from the project root. */
const EXCLUDED_MODULE_PATTERN =
  /^(dev|e2e|scripts|server(?!\/src\/domain\/)|node_modules\/react-native-web)\/|^src\/.*\.test\./;

function buildBundle(platform: string): string {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  runNodeScript('react-native/cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--max-workers=1',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  return bundlePath;
}

function compileBytecode(bundlePath: string): void {
  const compilerPath = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;
  execFileSync(compilerPath, ['-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath]);
}

function findExcludedModules(bundlePath: string): string[] {
  const {sources}: {sources: string[]} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources
    .map(source => path.relative('.', source).replaceAll(path.sep, '/'))
    .filter(source => EXCLUDED_MODULE_PATTERN.test(source))
    .map(source => `${source} is in the bundle`);
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const platform of ['android', 'ios']) {
  const bundlePath = buildBundle(platform);
  compileBytecode(bundlePath);
  reportProblems(`Bundle for ${platform}`, findExcludedModules(bundlePath));
}
