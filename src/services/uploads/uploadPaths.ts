import {getCachePrefix} from '../storageKeys';
import {type UploadItem, type UploadSource, uploadSourceSchema} from './uploadItem';

/** Holds `<accountKey>/<workspaceId>/<localId>/<page file>`. */
export const UPLOADS_DIRECTORY = 'uploads';
export const RECORD_KEY_PREFIX = 'uploads/';

const PAGE_FILE_PATTERN = /^([a-z]+)-r(\d+)-p(\d+)of(\d+)\.\w+$/;

/** What a page's file name encodes. With its directory, it suffices to rebuild a lost record. */
export interface PageFileName {
  source: UploadSource;
  revision: number;
  /** Starts at 1. */
  pageNumber: number;
  pageCount: number;
}

export function getRecordKey(localId: string): string {
  return RECORD_KEY_PREFIX + localId;
}

export function getItemDirectory(accountKey: string, workspaceId: string, localId: string): string {
  return `${UPLOADS_DIRECTORY}/${accountKey}/${workspaceId}/${localId}`;
}

/** Returns the path of the server's thumbnail, which replaces the pages of a finished item. */
export function getThumbnailPath({accountKey, workspaceId, localId}: UploadItem): string {
  return `${getCachePrefix(accountKey, workspaceId)}uploads/${localId}.jpg`;
}

export function formatPageFileName(name: PageFileName, extension: string): string {
  return `${name.source}-r${name.revision}-p${name.pageNumber}of${name.pageCount}.${extension}`;
}

export function parsePageFileName(fileName: string): PageFileName | null {
  const [, sourceText, revision, pageNumber, pageCount] = PAGE_FILE_PATTERN.exec(fileName) ?? [];
  const source = uploadSourceSchema.safeParse(sourceText).data;
  return source
    ? {
        source,
        revision: Number(revision),
        pageNumber: Number(pageNumber),
        pageCount: Number(pageCount),
      }
    : null;
}
