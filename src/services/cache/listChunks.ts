import type {SyncedDocument} from '../../types/documents';

/** In UTF-16 code units, so a chunk is at most 750 kB as UTF-8. */
export const MAX_CHUNK_LENGTH = 250_000;

interface Chunk {
  documents: SyncedDocument[];
  length: number;
  isDirty: boolean;
}

/** Partitions a list into chunks of bounded size, so that a change rewrites little of it. */
export interface ListChunks {
  getDocument(documentId: string): SyncedDocument | undefined;
  listDocuments(): SyncedDocument[];
  getDocumentCount(): number;
  getChunkCount(): number;
  getTotalLength(): number;
  putDocument(document: SyncedDocument): void;
  deleteDocument(documentId: string): void;
  /** Returns the index and text of each chunk that changed since `setDirty(false)`. */
  serializeDirtyChunks(): Array<[number, string]>;
  setDirty(isDirty: boolean): void;
}

function measureDocument(document: SyncedDocument): number {
  return JSON.stringify(document).length + 1;
}

/** Throws when one of `chunkTexts` is not a serialised chunk. */
export function createListChunks(chunkTexts: string[] = []): ListChunks {
  const entriesById = new Map<string, {document: SyncedDocument; chunk: Chunk}>();
  const chunks = chunkTexts.map(text => {
    const chunk: Chunk = {documents: JSON.parse(text), length: text.length, isDirty: false};
    chunk.documents.forEach(document => entriesById.set(document.id, {document, chunk}));
    return chunk;
  });

  function deleteDocument(documentId: string): void {
    const entry = entriesById.get(documentId);
    if (entry) {
      const {document, chunk} = entry;
      chunk.documents.splice(chunk.documents.indexOf(document), 1);
      chunk.length -= measureDocument(document);
      chunk.isDirty = true;
      entriesById.delete(documentId);
    }
  }

  function putDocument(document: SyncedDocument): void {
    deleteDocument(document.id);
    const length = measureDocument(document);
    let chunk = chunks.find(candidate => candidate.length + length <= MAX_CHUNK_LENGTH);
    if (!chunk) {
      chunk = {documents: [], length: 1, isDirty: true};
      chunks.push(chunk);
    }
    chunk.documents.push(document);
    chunk.length += length;
    chunk.isDirty = true;
    entriesById.set(document.id, {document, chunk});
  }

  return {
    putDocument,
    deleteDocument,
    getDocument: documentId => entriesById.get(documentId)?.document,
    listDocuments: () => chunks.flatMap(chunk => chunk.documents),
    getDocumentCount: () => entriesById.size,
    getChunkCount: () => chunks.length,
    getTotalLength: () => chunks.reduce((sum, chunk) => sum + chunk.length, 0),
    serializeDirtyChunks: () =>
      chunks.flatMap((chunk, index): Array<[number, string]> =>
        chunk.isDirty ? [[index, JSON.stringify(chunk.documents)]] : [],
      ),
    setDirty(isDirty) {
      chunks.forEach(chunk => (chunk.isDirty = isDirty));
    },
  };
}
