import {existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {dirname} from 'node:path';
import {pathToFileURL} from 'node:url';
import * as fs from '@dr.pogodin/react-native-fs';
import {StorageFullError} from '../FileStorage';
import {createFileStorage} from './fileStorage';

// The library's API on a real temporary directory, with the iOS rule that a move never replaces.
jest.mock('@dr.pogodin/react-native-fs', () => {
  const nodeFs = require('node:fs');
  const root = nodeFs.mkdtempSync(`${require('node:os').tmpdir()}/slipstack-files-`);
  return {
    DocumentDirectoryPath: `${root}/documents`,
    CachesDirectoryPath: `${root}/caches`,
    TemporaryDirectoryPath: `${root}/tmp/`,
    copyFile: jest.fn(nodeFs.promises.copyFile),
    downloadFile: jest.fn(),
    exists: async path => nodeFs.existsSync(path),
    getFSInfo: jest.fn(async () => ({freeSpace: 10 ** 10})),
    mkdir: path => nodeFs.promises.mkdir(path, {recursive: true}),
    async moveFile(sourcePath, destinationPath) {
      nodeFs.linkSync(sourcePath, destinationPath);
      nodeFs.unlinkSync(sourcePath);
    },
    unlink: path => nodeFs.promises.rm(path, {recursive: true}),
    writeFile: nodeFs.promises.writeFile,
  };
});

const rootDirectory = dirname(fs.DocumentDirectoryPath);
const storage = createFileStorage();

function createExternalFile(path) {
  writeFileSync(path, 'content');
  return pathToFileURL(path).href;
}

function readStoredFile(path) {
  return readFileSync(`${fs.DocumentDirectoryPath}/${path}`, 'utf8');
}

beforeEach(() => {
  mkdirSync(fs.CachesDirectoryPath, {recursive: true});
  mkdirSync(fs.DocumentDirectoryPath);
});

afterEach(() => rmSync(rootDirectory, {recursive: true}));

it('imports a file whose URI is percent-encoded', async () => {
  await storage.importFile(createExternalFile(`${rootDirectory}/Büro 100%.pdf`), 'a/b/1.pdf');

  expect(readStoredFile('a/b/1.pdf')).toBe('content');
});

it('replaces an existing file', async () => {
  await storage.writeBase64('page.jpg', btoa('old'));

  await storage.writeBase64('page.jpg', btoa('new'));

  expect(readStoredFile('page.jpg')).toBe('new');
});

it('keeps the destination when the source of a move is missing', async () => {
  await storage.writeBase64('page.jpg', btoa('old'));

  await expect(storage.moveFile('missing.jpg', 'page.jpg')).rejects.toThrow();

  expect(readStoredFile('page.jpg')).toBe('old');
});

it('reports a full disk and leaves no partial file', async () => {
  fs.getFSInfo.mockResolvedValueOnce({freeSpace: 0});
  fs.copyFile.mockImplementationOnce(async (_sourcePath, destinationPath) => {
    writeFileSync(destinationPath, 'partial');
    throw new Error('ENOSPC');
  });

  await expect(storage.importFile('content://files/1', '1.pdf')).rejects.toThrow(StorageFullError);

  expect(readdirSync(rootDirectory, {recursive: true}).sort()).toEqual(['caches', 'documents']);
});

it('does not store the body of a failed download', async () => {
  fs.downloadFile.mockImplementationOnce(({toFile}) => {
    writeFileSync(toFile, 'problem details');
    return {promise: Promise.resolve({statusCode: 404})};
  });

  const status = await storage.downloadFile({url: 'https://books.test', headers: {}, path: 'a'});

  expect(status).toBe(404);
  expect(readdirSync(fs.DocumentDirectoryPath)).toEqual([]);
});

it('deletes a released file in the cache directory', async () => {
  const path = `${fs.CachesDirectoryPath}/photo.jpg`;

  await storage.releaseExternalFile(createExternalFile(path));

  expect(existsSync(path)).toBe(false);
});

it('keeps a released file that the app does not own', async () => {
  const path = `${rootDirectory}/photo.jpg`;

  await storage.releaseExternalFile(createExternalFile(path));

  expect(existsSync(path)).toBe(true);
});
