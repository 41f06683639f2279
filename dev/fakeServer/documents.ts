import type {ExtractedFields} from '../../server/src/domain/documentFields';
import {createQueuedState} from '../../server/src/domain/documentState';
import {getDuplicateKey} from '../../server/src/domain/duplicateKey';
import {
  applyExtractionResult,
  type ExtractedContent,
  type ExtractionOutcome,
} from '../../server/src/domain/extractionResult';
import {createSearchKeys, refreshSearchKeys} from '../../server/src/domain/searchText';
import type {Schemas, Workspace} from '../../src/types/api';
import type {FakeState} from './state';

export type FakeDocument = Schemas['Document'];

/** Returns the extraction of a consistent receipt, with `fields` replacing its values. */
export function createExtraction(fields: Partial<ExtractedFields> = {}): ExtractedContent {
  return {
    outcome: 'extracted',
    method: 'ocr',
    isInvoice: true,
    isCreditNote: false,
    evidence: {},
    lineItems: [],
    fields: {
      vendorName: 'Corner Roastery',
      vendorTaxId: null,
      invoiceNumber: null,
      invoiceDate: '2026-01-08',
      dueDate: null,
      currency: 'GBP',
      netTotal: '10.00',
      taxTotal: '2.00',
      grossTotal: '12.00',
      paymentIban: null,
      paymentReference: null,
      ...fields,
    },
  };
}

/** Adds an unprocessed document. */
export function insertDocument(
  state: FakeState,
  values: Partial<FakeDocument> & Pick<FakeDocument, 'workspaceId'>,
): FakeDocument {
  const id = crypto.randomUUID();
  const createdAt = new Date().toISOString();
  const queuedState = createQueuedState();
  const document: FakeDocument = {
    ...queuedState,
    ...createSearchKeys(queuedState, ''),
    id,
    uploaderId: null,
    uploaderName: null,
    mailboxId: null,
    mailboxAddress: null,
    source: 'import',
    duplicateOfId: null,
    hasSyncError: false,
    hasUnreadLineItems: false,
    fileKind: 'image',
    fileName: 'receipt.jpg',
    contentHash: id,
    pageCount: 1,
    pageKeys: [],
    pages: [],
    thumbnailKey: null,
    originals: [],
    attachments: [],
    evidence: {},
    notices: [],
    syncRecords: [],
    permissions: {canEdit: true, canDelete: true, canReprocess: false, canSend: true},
    createdAt,
    updatedAt: createdAt,
    ...values,
  };
  state.documents.push(document);
  return document;
}

/** Changes `document` in place, and advances `updatedAt` even while the clock stands still. */
export function updateDocument(
  document: FakeDocument,
  changes: Partial<FakeDocument>,
): FakeDocument {
  const updatedAt = new Date(Math.max(Date.now(), Date.parse(document.updatedAt) + 1));
  Object.assign(document, changes);
  return Object.assign(document, refreshSearchKeys(document), {updatedAt: updatedAt.toISOString()});
}

export function processDocument(
  state: FakeState,
  document: FakeDocument,
  outcome: ExtractionOutcome,
): FakeDocument {
  const duplicateKey = getDuplicateKey(applyExtractionResult(document, outcome));
  const original = state.documents
    .slice(0, state.documents.indexOf(document))
    .filter(({workspaceId}) => workspaceId === document.workspaceId)
    .find(
      other =>
        other.contentHash === document.contentHash ||
        (duplicateKey !== null && getDuplicateKey(other) === duplicateKey),
    );
  const pageKeys = Array.from(
    {length: document.pageCount},
    (_, index) => `${document.id}-${index + 1}`,
  );
  return updateDocument(document, {
    ...applyExtractionResult({...document, isDuplicate: Boolean(original)}, outcome),
    duplicateOfId: original?.id ?? null,
    evidence: outcome.outcome === 'extracted' ? outcome.evidence : {},
    pageKeys,
    pages: pageKeys.map(key => ({key, width: 1200, height: 1600})),
    thumbnailKey: `${document.id}-thumbnail`,
  });
}

export function listVisibleDocuments(
  state: FakeState,
  workspace: Workspace,
  userId: string,
): FakeDocument[] {
  return state.documents.filter(
    ({workspaceId, uploaderId, mailboxId, tags}) =>
      workspaceId === workspace.id &&
      (workspace.visibility === 'all' ||
        uploaderId === userId ||
        workspace.visibleMailboxIds.some(id => id === mailboxId) ||
        workspace.visibleTags.some(tag => tags.includes(tag))),
  );
}
