import type {Schemas} from './api';

export type DocumentSummary = Schemas['DocumentSummary'];
export type SyncedDocument = Schemas['SyncedDocument'];
export type DocumentDetail = Schemas['Document'];
export type DocumentValues = Schemas['DocumentValues'];

/** A row of a document list, with this device's unsent edits applied. */
export type ListedDocument = DocumentSummary & {hasPendingEdit?: boolean};
