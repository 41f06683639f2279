import type {DocumentValues, SyncedDocument} from '../../types/documents';

interface CountedValue {
  name: string;
  documentCount: number;
}

/** Counts `[key, name]` pairs by key, and orders them by count, then key. */
function countValues(pairs: Array<[string, string]>): CountedValue[] {
  const valuesByKey = new Map<string, CountedValue>();
  for (const [key, name] of pairs) {
    const value = valuesByKey.get(key) ?? {name, documentCount: 0};
    value.documentCount += 1;
    valuesByKey.set(key, value);
  }
  return [...valuesByKey]
    .sort(
      ([leftKey, left], [rightKey, right]) =>
        right.documentCount - left.documentCount || (leftKey < rightKey ? -1 : 1),
    )
    .map(([, value]) => value);
}

/** Lists the vendors, tags and mailboxes of `documents`, as `GET /documents/values` does. */
export function listDocumentValues(
  documents: SyncedDocument[],
  mailboxAddresses: Record<string, string>,
): DocumentValues {
  const mailboxIds = countValues(
    documents.flatMap(({mailboxId}) => (mailboxId ? [[mailboxId, mailboxId]] : [])),
  );
  return {
    vendors: countValues(
      documents.flatMap(({vendorKey, vendorName}) =>
        vendorKey && vendorName ? [[vendorKey, vendorName]] : [],
      ),
    ),
    tags: countValues(
      documents.flatMap(({tags}) => tags.map((tag): [string, string] => [tag, tag])),
    ),
    mailboxes: mailboxIds.flatMap(({name: id, documentCount}) => {
      const address = mailboxAddresses[id];
      return address ? [{id, address, documentCount}] : [];
    }),
  };
}
