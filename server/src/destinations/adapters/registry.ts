import {createHash} from 'node:crypto';
import type {DocumentRow} from '../../documents/tables.ts';
import type {DestinationKind} from '../tables.ts';
import {billsInboxAdapter} from './billsInboxAdapter.ts';
import type {DestinationAdapter} from './destinationAdapter.ts';
import {driveAdapter} from './driveAdapter.ts';
import {erpnextAdapter} from './erpnext/erpnextAdapter.ts';
import {ledgerAdapter} from './ledgerAdapter.ts';
import {revokeAppPassword} from './nextcloudLogin.ts';

export const ADAPTERS: Record<DestinationKind, DestinationAdapter> = {
  erpnext: erpnextAdapter,
  bills_inbox: billsInboxAdapter,
  webdav: driveAdapter,
  webdav_ledger: ledgerAdapter,
  nextcloud: {...driveAdapter, revokeAccess: revokeAppPassword},
  nextcloud_ledger: {...ledgerAdapter, revokeAccess: revokeAppPassword},
};

export function computeFingerprint(kind: DestinationKind, document: DocumentRow): string {
  const values = JSON.stringify(ADAPTERS[kind].selectSentValues(document));
  return createHash('sha256').update(values).digest('base64url');
}
