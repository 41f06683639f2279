import type {ServerContext} from '../../context.ts';
import type {DocumentRow} from '../../documents/tables.ts';
import {EXTRACTED_FIELD_NAMES} from '../../domain/documentFields.ts';
import type {StoredConnection} from '../credentials.ts';
import type {DestinationRow, SyncRecordRow} from '../tables.ts';

export interface Delivery {
  document: DocumentRow;
  /** `externalId` is set when the destination already has the document. */
  record: SyncRecordRow;
  /** Durably replaces `record.checkpoint`, for the next attempt. */
  saveCheckpoint(checkpoint: object | null): Promise<void>;
}

export interface DestinationAdapter {
  /** Whether `sendDocuments` can replace what it sent earlier. */
  canUpdate: boolean;
  /** The most deliveries per call. */
  batchSize: number;
  /** The values that reach the destination. A change to them makes the sent record stale. */
  selectSentValues(document: DocumentRow): unknown;
  /**
   * Creates or updates the remote record of the deliveries and returns its external identifier.
   * It must create no second record when an earlier call was interrupted at any point. Calls for
   * one destination never overlap. Rejects with `DestinationError`.
   */
  sendDocuments(
    context: ServerContext,
    destination: DestinationRow,
    deliveries: [Delivery, ...Delivery[]],
  ): Promise<string>;
  /** Invalidates the stored credentials at the destination. */
  revokeAccess?(context: ServerContext, destination: StoredConnection): Promise<void>;
}

/** Lists the properties of line items in a fixed order, because `jsonb` does not preserve it. */
export function selectInvoiceValues(document: DocumentRow): unknown {
  return [
    EXTRACTED_FIELD_NAMES.map(fieldName => document[fieldName]),
    document.lineItems.map(item => [item.description, item.quantity, item.unitPrice, item.amount]),
  ];
}
