// Checks what can be checked in android/ and ios/ without a platform SDK.
import {execFileSync} from 'node:child_process';
import {existsSync, mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {XMLValidator} from 'fast-xml-parser';
import Parser from 'web-tree-sitter';
import {project} from 'xcode';
import {dependencies} from '../../package.json';
import {reportProblems, runNodeScript} from './commands';

const GRAMMARS_BY_EXTENSION = {'.kt': 'kotlin', '.swift': 'swift', '.m': 'objc'};
const XML_FILE_PATTERN = /\.(xml|plist|entitlements|xcprivacy|storyboard)$/;

const nativeFiles = execFileSync('git', ['ls-files', 'android', 'ios'], {encoding: 'utf8'})
  .trim()
  .split('\n');

async function findSyntaxErrors(): Promise<string[]> {
  await Parser.init();
  const parser = new Parser();
  const problems: string[] = [];
  for (const [extension, grammar] of Object.entries(GRAMMARS_BY_EXTENSION)) {
    const grammarPath = `node_modules/tree-sitter-wasms/out/tree-sitter-${grammar}.wasm`;
    parser.setLanguage(await Parser.Language.load(grammarPath));
    for (const file of nativeFiles.filter(name => name.endsWith(extension))) {
      const {rootNode} = parser.parse(readFileSync(file, 'utf8'));
      if (rootNode.hasError) {
        const row = rootNode.descendantsOfType('ERROR')[0]?.startPosition.row ?? 0;
        problems.push(`${file}:${row + 1}: syntax error`);
      }
    }
  }
  return problems;
}

function findXmlErrors(): string[] {
  return nativeFiles
    .filter(file => XML_FILE_PATTERN.test(file))
    .flatMap(file => {
      const result = XMLValidator.validate(readFileSync(file, 'utf8'));
      return result === true ? [] : [`${file}:${result.err.line}: ${result.err.msg}`];
    });
}

function findXcodeProjectErrors(): string[] {
  const projectPath = 'ios/Slipstack.xcodeproj/project.pbxproj';
  const {objects} = project(projectPath).parseSync().hash.project;
  const definedIds = new Set(Object.values(objects).flatMap(section => Object.keys(section)));
  const usedIds = new Set(readFileSync(projectPath, 'utf8').match(/\b[0-9A-F]{24}\b/g));
  const referencedFiles = Object.values(objects.PBXFileReference ?? {})
    .filter(reference => typeof reference !== 'string')
    .filter(reference => reference.sourceTree === '"<group>"')
    .map(reference => path.join('ios', String(reference.path).replaceAll('"', '')))
    // `pod install` creates these.
    .filter(file => !file.includes('Target Support Files'));

  return [
    ...[...usedIds].filter(id => !definedIds.has(id)).map(id => `object ${id} is undefined`),
    ...referencedFiles.filter(file => !existsSync(file)).map(file => `${file} does not exist`),
    ...nativeFiles
      .filter(file => /\.(swift|mm?)$/.test(file) && !referencedFiles.includes(file))
      .map(file => `${file} is not in the project`),
  ];
}

function findUnlinkedLibraries(): string[] {
  const config: {dependencies: Record<string, {platforms: Record<string, unknown>}>} = JSON.parse(
    runNodeScript('react-native/cli.js', ['config']),
  );
  return Object.keys(dependencies).flatMap(name =>
    ['android', 'ios']
      .filter(platform => existsSync(`node_modules/${name}/${platform}`))
      .filter(platform => !config.dependencies[name]?.platforms[platform])
      .map(platform => `${name} is not autolinked for ${platform}`),
  );
}

function findCodegenErrors(): string[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'slipstack-codegen-'));
  try {
    runNodeScript('react-native/scripts/generate-codegen-artifacts.js', [
      '--path=.',
      '--targetPlatform=all',
      `--outputPath=${outputDirectory}`,
    ]);
    return [
      'android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs/NativePreviewFrameSpec.java',
      'build/generated/ios/ReactCodegen/SlipstackSpecs/SlipstackSpecs.h',
    ]
      .filter(file => !existsSync(path.join(outputDirectory, file)))
      .map(file => `${file} was not generated`);
  } finally {
    rmSync(outputDirectory, {recursive: true});
  }
}

async function main(): Promise<void> {
  reportProblems('Kotlin, Swift and Objective-C syntax', await findSyntaxErrors());
  reportProblems('Manifests, property lists and resources', findXmlErrors());
  reportProblems('Xcode project', findXcodeProjectErrors());
  reportProblems('Autolinking', findUnlinkedLibraries());
  reportProblems('Codegen', findCodegenErrors());
}

void main();
