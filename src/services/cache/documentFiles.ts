import type {Schemas} from '../../types/api';
import type {DocumentDetail, DocumentSummary} from '../../types/documents';

/** A downloadable file of a document. */
export interface DocumentFile {
  documentId: string;
  /** The name in the cache. It starts with `documentId` and changes with the content. */
  name: string;
  urlPath: string;
}

const NAME_SEPARATOR = '_';

function describeFile(documentId: string, key: string, route: string): DocumentFile {
  const name = documentId + NAME_SEPARATOR + key.replace(/[^A-Za-z0-9.-]/g, '-');
  return {documentId, name, urlPath: `/documents/${documentId}/${route}`};
}

function getExtension(fileName: string): string {
  return /\.[A-Za-z0-9]{1,8}$/.exec(fileName)?.[0] ?? '';
}

export function getFileDocumentId(name: string): string {
  return name.slice(0, name.indexOf(NAME_SEPARATOR));
}

/** Returns null until the document has been processed. */
export function getThumbnailFile({
  id,
  thumbnailKey,
}: Pick<DocumentSummary, 'id' | 'thumbnailKey'>): DocumentFile | null {
  return thumbnailKey === null ? null : describeFile(id, thumbnailKey, 'thumbnail');
}

export function getPageFiles({
  id,
  pageKeys,
}: Pick<DocumentSummary, 'id' | 'pageKeys'>): DocumentFile[] {
  return pageKeys.map((key, index) => describeFile(id, key, `pages/${index + 1}`));
}

export function getOriginalFiles({
  id,
  originals,
}: Pick<DocumentDetail, 'id' | 'originals'>): DocumentFile[] {
  return originals.map(({fileName}, index) =>
    describeFile(id, `original-${index + 1}${getExtension(fileName)}`, `originals/${index + 1}`),
  );
}

export function getAttachmentFile({id, documentId, fileName}: Schemas['Attachment']): DocumentFile {
  return describeFile(documentId, `attachment-${id}${getExtension(fileName)}`, `attachments/${id}`);
}

/** Returns the thumbnail and the pages, which together make a document viewable offline. */
export function getImageFiles(document: DocumentSummary): DocumentFile[] {
  const thumbnail = getThumbnailFile(document);
  return [...(thumbnail ? [thumbnail] : []), ...getPageFiles(document)];
}

export function getAllFiles(document: DocumentDetail): DocumentFile[] {
  return [
    ...getImageFiles(document),
    ...getOriginalFiles(document),
    ...document.attachments.map(getAttachmentFile),
  ];
}
