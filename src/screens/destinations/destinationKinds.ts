import type {IconName} from '../../components';
import type {DestinationKind} from '../../services/destinations/createDestinationService';

interface KindDetails {
  name: string;
  icon: IconName;
  summary: string;
  /** What arrives there, and what happens after an edit. */
  explanation: string;
  addressLabel: string;
  addressPlaceholder: string;
}

const DRIVE_EXPLANATION =
  'Each document is filed by year and month, under its date, vendor and total. Nothing else on the drive is overwritten.';

const LEDGER = {
  name: 'Spreadsheet',
  icon: 'table-large',
  summary: 'One row per document, on your drive',
  explanation:
    'We keep an Excel ledger with one row per sent document. If someone edits the file, we leave their version alone and carry on in a new one.',
} as const;

const NEXTCLOUD_ADDRESS = {
  addressLabel: 'Nextcloud address',
  addressPlaceholder: 'cloud.example.com',
};
const WEBDAV_ADDRESS = {
  addressLabel: 'WebDAV address',
  addressPlaceholder: 'https://example.com/dav',
};

export const DESTINATION_KINDS: Record<DestinationKind, KindDetails> = {
  erpnext: {
    name: 'ERPNext',
    icon: 'calculator-variant-outline',
    summary: 'Draft purchase invoices with lines and tax',
    explanation:
      'Each document becomes a draft purchase invoice with its supplier, lines, tax and file. Your edits follow until someone changes or submits the draft.',
    addressLabel: 'ERPNext address',
    addressPlaceholder: 'erp.example.com',
  },
  bills_inbox: {
    name: 'Bills inbox',
    icon: 'inbox-arrow-down-outline',
    summary: 'Email to Xero, QuickBooks, Odoo and others',
    explanation:
      'Each document is emailed as one PDF. Your accounting software reads it again, so corrections made here don’t carry over.',
    addressLabel: 'Bills inbox address',
    addressPlaceholder: 'bills@example.com',
  },
  nextcloud: {
    name: 'Nextcloud',
    icon: 'cloud-outline',
    summary: 'Files sorted by year and month',
    explanation: DRIVE_EXPLANATION,
    ...NEXTCLOUD_ADDRESS,
  },
  webdav: {
    name: 'WebDAV drive',
    icon: 'folder-network-outline',
    summary: 'Files on any other drive or NAS',
    explanation: DRIVE_EXPLANATION,
    ...WEBDAV_ADDRESS,
  },
  nextcloud_ledger: {...LEDGER, ...NEXTCLOUD_ADDRESS},
  webdav_ledger: {...LEDGER, ...WEBDAV_ADDRESS},
};

export function isOnDrive(kind: DestinationKind): boolean {
  return kind !== 'erpnext' && kind !== 'bills_inbox';
}

export function isOnWebdav(kind: DestinationKind): boolean {
  return kind === 'webdav' || kind === 'webdav_ledger';
}
