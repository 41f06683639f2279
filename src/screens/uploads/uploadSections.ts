import type {UploadItem} from '../../services/uploads/uploadItem';

export type UploadListEntry =
  | {type: 'header'; key: string; title: string; detail?: string}
  | {type: 'item'; key: string; item: UploadItem; isFirst: boolean; isLast: boolean};

function buildSection(title: string, items: UploadItem[], detail?: string): UploadListEntry[] {
  const rows = items.map<UploadListEntry>((item, index) => ({
    type: 'item',
    key: item.localId,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return rows.length === 0 ? [] : [{type: 'header', key: title, title, detail}, ...rows];
}

/** Flattens `items`, which are in queue order, into the headers and rows of the Uploads list. */
export function buildListEntries(items: UploadItem[]): UploadListEntry[] {
  const pendingItems = items.filter(({state}) => state !== 'failed' && state !== 'done');
  return [
    ...buildSection('Sending', pendingItems, `${pendingItems.length} left`),
    ...buildSection(
      'Needs your attention',
      items.filter(({state}) => state === 'failed'),
    ),
    ...buildSection('Finished', items.filter(({state}) => state === 'done').reverse()),
  ];
}
