import {randomUUID} from 'node:crypto';
import path from 'node:path/posix';
import express, {Router, type Request, type RequestHandler} from 'express';
import {html} from '../../src/web/html.ts';
import {renderPeerPage, startHttpPeer, type HttpPeer} from './httpPeer.ts';

export const WEBDAV_LOGIN = {username: 'books', password: 'slipstack'};

/** In memory. Paths start with a slash and do not end with one. */
export interface Drive {
  files: Map<string, {content: Buffer; etag: string}>;
  directories: Set<string>;
}

export function createDrive(): Drive {
  return {files: new Map(), directories: new Set(['/'])};
}

export function storeFile(drive: Drive, filePath: string, content: Buffer): void {
  drive.files.set(filePath, {content, etag: `"${randomUUID()}"`});
}

/** Returns `username:password` of a Basic Authorization header. */
export function readBasicLogin(request: Request): string {
  return Buffer.from(request.get('authorization')?.slice(6) ?? '', 'base64').toString();
}

function decodePath(urlPath: string): string {
  return path.resolve('/', decodeURIComponent(urlPath));
}

function putFile(drive: Drive, filePath: string, request: Request): number {
  const file = drive.files.get(filePath);
  const ifMatch = request.get('if-match');
  if (!drive.directories.has(path.dirname(filePath))) {
    return 409;
  }
  if (
    (file && request.get('if-none-match') === '*') ||
    // The comparison is strong (RFC 9110, 13.1.1).
    ifMatch?.startsWith('W/') ||
    (ifMatch && !(file && [file.etag, '*'].includes(ifMatch)))
  ) {
    return 412;
  }
  storeFile(drive, filePath, request.body as Buffer);
  return file ? 204 : 201;
}

function moveFile(drive: Drive, filePath: string, request: Request): number {
  const file = drive.files.get(filePath);
  const {pathname} = new URL(request.get('destination') ?? '');
  const targetPath = decodePath(pathname.slice(request.baseUrl.length));
  if (!file || !drive.directories.has(path.dirname(targetPath))) {
    return file ? 409 : 404;
  }
  if (drive.files.has(targetPath) && request.get('overwrite') === 'F') {
    return 412;
  }
  drive.files.delete(filePath);
  drive.files.set(targetPath, file);
  return 201;
}

function createDirectory({directories, files}: Drive, directoryPath: string): number {
  if (directories.has(directoryPath) || files.has(directoryPath)) {
    return 405;
  }
  if (!directories.has(path.dirname(directoryPath))) {
    return 409;
  }
  directories.add(directoryPath);
  return 201;
}

const WRITE_HANDLERS: Partial<Record<string, typeof putFile>> = {
  PUT: putFile,
  MOVE: moveFile,
  MKCOL: createDirectory,
};

/** The part of RFC 4918 that storing files needs, with `If-Match`, `If-None-Match` and `Overwrite`. */
export function createWebdavHandler(
  drive: Drive,
  isAuthorized: (login: string) => boolean,
): RequestHandler {
  return Router().use(express.raw({type: () => true, limit: '50mb'}), (request, response) => {
    const resourcePath = decodePath(request.path);
    const file = drive.files.get(resourcePath);
    const handleWrite = WRITE_HANDLERS[request.method];
    if (!isAuthorized(readBasicLogin(request))) {
      response.set('WWW-Authenticate', 'Basic realm="WebDAV"').sendStatus(401);
    } else if (handleWrite) {
      response.sendStatus(handleWrite(drive, resourcePath, request));
    } else if (request.method === 'PROPFIND' && (file || drive.directories.has(resourcePath))) {
      const entry = `<href>${request.originalUrl}</href><status>HTTP/1.1 200 OK</status>`;
      const body = `<multistatus xmlns="DAV:"><response>${entry}</response></multistatus>`;
      response.status(207).type('xml').send(body);
    } else if (file && request.method === 'GET') {
      response.set('ETag', file.etag).send(file.content);
    } else {
      response.sendStatus(404);
    }
  });
}

/** `GET /` lists the files as links, without a login. */
export function createDriveIndex(title: string, drive: Drive): RequestHandler {
  return Router().get('/', (request, response) => {
    const filePath = request.query.file as string;
    const file = drive.files.get(filePath);
    if (file) {
      response.attachment(filePath).send(file.content);
      return;
    }
    const links = [...drive.files.keys()].map(
      name => html`<li><a href="?file=${encodeURIComponent(name)}">${name}</a></li>`,
    );
    response.send(
      renderPeerPage(
        title,
        html`<ul>
          ${links}
        </ul>`,
      ),
    );
  });
}

export interface WebdavPeer extends HttpPeer, Drive {
  davUrl: string;
  login: typeof WEBDAV_LOGIN;
}

export async function startWebdavPeer(preferredPort?: number): Promise<WebdavPeer> {
  const drive = createDrive();
  const login = {...WEBDAV_LOGIN};
  const handler = createWebdavHandler(
    drive,
    text => text === `${login.username}:${login.password}`,
  );
  const router = Router().use('/dav', handler).use(createDriveIndex('WebDAV', drive));
  const peer = await startHttpPeer(router, preferredPort);
  return {...peer, ...drive, login, davUrl: `${peer.url}/dav`};
}
