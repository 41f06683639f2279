import {
  detectFileType,
  FILE_HEADER_LENGTH,
  type FileType,
} from '../../../server/src/domain/fileType';
import {MAX_FILE_SIZE_BYTES, MAX_PAGE_COUNT} from '../../../server/src/domain/limits';
import type {FileStorage} from '../../platform/FileStorage';
import type {ExternalFile} from '../../platform/types';
import {FileRejectedError} from './FileRejectedError';
import type {UploadItem, UploadPage} from './uploadItem';
import {formatPageFileName} from './uploadPaths';

/** A temporary file, a file in `FileStorage`, or encoded image data. */
export type PageSource = ExternalFile | {path: string} | {base64Content: string};

type PageDestination = Pick<UploadItem, 'directory' | 'source' | 'revision'>;

async function readFileType(fileStorage: FileStorage, path: string): Promise<FileType> {
  const fileType = detectFileType(await fileStorage.readHeader(path, FILE_HEADER_LENGTH));
  if (!fileType) {
    throw new FileRejectedError('unsupported_type');
  }
  return fileType;
}

/** Throws `FileRejectedError` for a size outside the limits. Null means unknown and passes. */
function validateFileSize(sizeBytes: number | null): void {
  if (sizeBytes !== null && sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new FileRejectedError('too_large');
  }
}

/** Copies `pageSource` to `path` and validates the copy, since its source may misreport it. */
export async function copyValidatedFile(
  fileStorage: FileStorage,
  pageSource: PageSource,
  path: string,
): Promise<FileType> {
  if ('base64Content' in pageSource) {
    await fileStorage.writeBase64(path, pageSource.base64Content);
  } else if ('path' in pageSource) {
    await fileStorage.importFile(await fileStorage.getUri(pageSource.path), path);
  } else {
    validateFileSize(pageSource.sizeBytes);
    await fileStorage.importFile(pageSource.uri, path);
  }
  const sizeBytes = await fileStorage.getSizeBytes(path);
  if (sizeBytes === 0) {
    throw new FileRejectedError('empty');
  }
  validateFileSize(sizeBytes);
  return readFileType(fileStorage, path);
}

/** Stores one revision of an item's pages. After a rejection, the caller removes the partial set. */
export async function storePages(
  fileStorage: FileStorage,
  pageSources: PageSource[],
  {directory, source, revision}: PageDestination,
): Promise<UploadPage[]> {
  const pageCount = pageSources.length;
  if (pageCount === 0 || pageCount > MAX_PAGE_COUNT) {
    throw new FileRejectedError(pageCount === 0 ? 'empty' : 'too_many_pages');
  }
  const pages: UploadPage[] = [];
  for (const pageSource of pageSources) {
    const pageNumber = pages.length + 1;
    // Only a validated file gets a page's name, so recovery never picks up a rejected one.
    const incomingPath = `${directory}/incoming`;
    const {extension, mime} = await copyValidatedFile(fileStorage, pageSource, incomingPath);
    const path = `${directory}/${formatPageFileName({source, revision, pageNumber, pageCount}, extension)}`;
    await fileStorage.moveFile(incomingPath, path);
    const hasOwnName = source !== 'camera' && 'name' in pageSource;
    pages.push({
      path,
      mimeType: mime,
      name: hasOwnName ? pageSource.name : `scan-${pageNumber}.${extension}`,
    });
  }
  return pages;
}

/** Describes a stored page whose record, and with it the original name, is lost. */
export async function describeStoredPage(
  fileStorage: FileStorage,
  path: string,
): Promise<UploadPage> {
  const {extension, mime} = await readFileType(fileStorage, path);
  return {path, mimeType: mime, name: `recovered.${extension}`};
}

/** Removes the files of other revisions from the item's directory. */
export async function removeUnusedFiles(
  fileStorage: FileStorage,
  {directory, pages}: UploadItem,
): Promise<void> {
  for (const {name} of await fileStorage.listDirectory(directory)) {
    const path = `${directory}/${name}`;
    if (!pages.some(page => page.path === path)) {
      await fileStorage.removePath(path);
    }
  }
}
