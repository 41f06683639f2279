import {createHash} from 'node:crypto';
import type {ServerContext} from '../../context.ts';
import {DestinationError} from '../destinationErrors.ts';
import {
  createStatusError,
  formatBasicAuthorization,
  requireSuccess,
  sendRequest,
  type RemoteRequest,
  type RemoteResponse,
} from './remoteRequest.ts';

const MAX_NAME_SUFFIX = 100;

export interface WebdavCredentials {
  /** Without a trailing slash. */
  rootUrl: string;
  username: string;
  password: string;
}

export interface RemoteFile {
  contentHash: string;
  /** Null when the server gives none, or a weak one, which never satisfies `If-Match`. */
  etag: string | null;
}

/** Paths are relative to `rootUrl`. A write resolves to false when its precondition fails. */
export interface WebdavClient {
  /** Checks the address and the login, and creates `directory`. */
  prepareDirectory(directory: string): Promise<void>;
  findFile(path: string): Promise<RemoteFile | null>;
  /** Writes only if the file is still as `findFile` returned it. Creates missing directories. */
  writeFile(path: string, content: Buffer, expected: RemoteFile | null): Promise<boolean>;
  /** Moves only to a path that is free. Creates missing directories. */
  moveFile(sourcePath: string, targetPath: string): Promise<boolean>;
}

export function hashContent(content: Buffer): string {
  return createHash('sha256').update(content).digest('base64url');
}

/** Yields `name.pdf`, `name (2).pdf` and so on. */
export function* generateCandidatePaths(basePath: string, extension: string): Generator<string> {
  yield `${basePath}.${extension}`;
  for (let suffix = 2; suffix <= MAX_NAME_SUFFIX; suffix++) {
    yield `${basePath} (${suffix}).${extension}`;
  }
}

export function createWebdavClient(
  context: ServerContext,
  {rootUrl, username, password}: WebdavCredentials,
): WebdavClient {
  function getUrl(path: string): string {
    return `${rootUrl}/${path.split('/').map(encodeURIComponent).join('/')}`;
  }

  function requestPath(path: string, request: RemoteRequest = {}): Promise<RemoteResponse> {
    const headers = {
      Authorization: formatBasicAuthorization(username, password),
      // Apache appends `-gzip` to the ETag of a compressed response, and If-Match then fails.
      'Accept-Encoding': 'identity',
      ...request.headers,
    };
    return sendRequest(context, getUrl(path), {...request, headers});
  }

  async function hasDirectory(path: string): Promise<boolean> {
    const response = await requestPath(path, {method: 'PROPFIND', headers: {Depth: '0'}});
    if (response.status !== 207 && response.status !== 404) {
      const error = createStatusError(response);
      throw error.code === 'rejected'
        ? new DestinationError('wrong_address', error.message)
        : error;
    }
    return response.status === 207;
  }

  /** `path` is empty or ends with a slash. */
  async function createDirectory(path: string): Promise<void> {
    if (await hasDirectory(path)) {
      return;
    }
    if (path === '') {
      throw new DestinationError('wrong_address', 'the root collection does not exist');
    }
    await createDirectory(path.replace(/[^/]+\/$/, ''));
    const response = await requestPath(path, {method: 'MKCOL'});
    // 405 means that another client has just created it (RFC 4918, 9.3.1).
    if (response.status !== 405) {
      requireSuccess(response);
    }
  }

  async function writeConditionally(
    requestedPath: string,
    targetPath: string,
    request: RemoteRequest,
  ): Promise<boolean> {
    await createDirectory(targetPath.replace(/[^/]+$/, ''));
    const response = await requestPath(requestedPath, request);
    return response.status !== 412 && requireSuccess(response).ok;
  }

  return {
    prepareDirectory: directory => createDirectory(`${directory}/`),
    async findFile(path) {
      const response = await requestPath(path);
      if (response.status === 404) {
        return null;
      }
      const {body, headers} = requireSuccess(response);
      const etag = headers.get('etag');
      return {contentHash: hashContent(body), etag: etag?.startsWith('W/') ? null : etag};
    },
    writeFile(path, content, expected) {
      const headers: Record<string, string> = expected
        ? {'If-Match': expected.etag ?? '*'}
        : {'If-None-Match': '*'};
      return writeConditionally(path, path, {method: 'PUT', headers, body: content});
    },
    moveFile(sourcePath, targetPath) {
      const headers = {Destination: getUrl(targetPath), Overwrite: 'F'};
      return writeConditionally(sourcePath, targetPath, {method: 'MOVE', headers});
    },
  };
}
