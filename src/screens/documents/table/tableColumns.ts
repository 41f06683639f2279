import type {SortField} from '../../../../server/src/domain/documentQuery';
import type {TableColumnId} from '../../../services/preferences/tableColumns';
import type {ListedDocument} from '../../../types/documents';
import {formatDate, toDateString} from '../../../utils/formatDate';
import {formatMoney} from '../../../utils/formatMoney';
import {formatTotal, getDocumentTitle} from '../list/documentText';

export interface TableColumn {
  title: string;
  /** At the default text size. Columns share spare width in proportion to it. */
  minWidth: number;
  isNumeric?: boolean;
  isEmphasized?: boolean;
  sortField?: SortField;
  /** Undefined for the status column, which shows badges. */
  getText?(document: ListedDocument, mailboxAddresses: Record<string, string>): string | null;
}

const SOURCE_LABELS: Record<ListedDocument['source'], string> = {
  camera: 'Scan',
  import: 'Import',
  share: 'Shared',
  email: 'Email',
  extension: 'Browser',
  messaging: 'Message',
};

function defineDateColumn(title: string, field: 'invoiceDate' | 'dueDate' | 'paidAt'): TableColumn {
  return {
    title,
    minWidth: 100,
    getText: document => document[field] && formatDate(document[field]),
  };
}

function defineAmountColumn(title: string, field: 'netTotal' | 'taxTotal'): TableColumn {
  return {
    title,
    minWidth: 112,
    isNumeric: true,
    getText: document => document[field] && formatMoney(document[field], document.currency),
  };
}

export const TABLE_COLUMNS: Record<TableColumnId, TableColumn> = {
  vendor: {
    title: 'Vendor',
    minWidth: 168,
    isEmphasized: true,
    sortField: 'vendor',
    getText: getDocumentTitle,
  },
  invoiceNumber: {
    title: 'Invoice number',
    minWidth: 132,
    getText: ({invoiceNumber}) => invoiceNumber,
  },
  date: {...defineDateColumn('Date', 'invoiceDate'), sortField: 'date'},
  dueDate: defineDateColumn('Due date', 'dueDate'),
  net: defineAmountColumn('Net', 'netTotal'),
  tax: defineAmountColumn('Tax', 'taxTotal'),
  total: {
    title: 'Total',
    minWidth: 120,
    isNumeric: true,
    isEmphasized: true,
    sortField: 'total',
    getText: formatTotal,
  },
  status: {title: 'Status', minWidth: 144},
  paidAt: defineDateColumn('Paid on', 'paidAt'),
  tags: {title: 'Tags', minWidth: 132, getText: ({tags}) => tags.join(', ')},
  source: {title: 'Source', minWidth: 80, getText: ({source}) => SOURCE_LABELS[source]},
  mailbox: {
    title: 'Mailbox',
    minWidth: 168,
    getText: ({mailboxId}, mailboxAddresses) => mailboxId && (mailboxAddresses[mailboxId] ?? null),
  },
  notes: {title: 'Notes', minWidth: 180, getText: ({notes}) => notes},
  created: {
    title: 'Added',
    minWidth: 100,
    sortField: 'created',
    getText: ({createdAt}) => formatDate(toDateString(createdAt)),
  },
};
