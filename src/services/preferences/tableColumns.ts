import {z} from 'zod';
import type {KeyValueStorage} from '../../platform/KeyValueStorage';
import {createPreference, type Preference} from './createPreference';

/** In the order of the table. */
export const TABLE_COLUMN_IDS = [
  'vendor',
  'invoiceNumber',
  'date',
  'dueDate',
  'net',
  'tax',
  'total',
  'status',
  'paidAt',
  'tags',
  'source',
  'mailbox',
  'notes',
  'created',
] as const;

export type TableColumnId = (typeof TABLE_COLUMN_IDS)[number];

export const DEFAULT_TABLE_COLUMNS: TableColumnId[] = [
  'vendor',
  'date',
  'dueDate',
  'total',
  'status',
];

/** The chosen columns, by workspace id. */
export type TableColumnsPreference = Preference<Partial<Record<string, TableColumnId[]>>>;

export function createTableColumnsPreference(storage: KeyValueStorage): TableColumnsPreference {
  return createPreference(storage, {
    name: 'table-columns',
    schema: z.record(z.string(), z.array(z.enum(TABLE_COLUMN_IDS)).min(1).optional()),
    defaultValue: {},
  });
}
