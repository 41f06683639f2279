import {createExtraction, insertDocument} from '../../dev/fakeServer/documents';
import {createState} from '../../dev/fakeServer/state';
import {createSearchKeys} from '../../server/src/domain/searchText';
import {convertToListEntry} from '../../src/services/cache/listEntry';
import type {SyncedDocument} from '../../src/types/documents';

const VENDOR_NAMES = ['Café Lumière', 'Westline Rail', 'Quay Hardware', 'Nordlicht Hosting'];
const TAGS = ['travel', 'office', 'meals'];
const WORDS_PER_DOCUMENT = 120;
const DAY_MS = 86_400_000;

/** Spreads consecutive indexes over [0, `range`), so that no sort finds its input in order. */
function hashIndex(index: number, range: number): number {
  return (Math.imul(index + 1, 2_654_435_761) >>> 8) % range;
}

/** Generates list entries over three years, each with the searchable text of a one-page invoice. */
export function generateDocuments(count: number): SyncedDocument[] {
  const state = createState();
  const workspaceId = crypto.randomUUID();
  return Array.from({length: count}, (_, index) => {
    const createdAt = new Date(
      Date.UTC(2024, 0, 1) + hashIndex(index, 1095) * DAY_MS,
    ).toISOString();
    const document = insertDocument(state, {
      ...createExtraction().fields,
      workspaceId,
      uploaderId: crypto.randomUUID(),
      status: index % 10 === 0 ? 'needs_review' : 'ready',
      vendorName: `${VENDOR_NAMES[index % VENDOR_NAMES.length]} ${hashIndex(index, 75)}`,
      invoiceNumber: `INV-${10_000 + index}`,
      invoiceDate: createdAt.slice(0, 10),
      grossTotal: `${hashIndex(index, 2000)}.50`,
      tags: TAGS.slice(index % 4, (index % 4) + 1),
      contentHash: String(index).padStart(64, '0'),
      pageKeys: [`pages/${crypto.randomUUID()}/1.jpg`],
      thumbnailKey: `pages/${crypto.randomUUID()}/thumbnail.jpg`,
      createdAt,
    });
    const words = Array.from({length: WORDS_PER_DOCUMENT}, (__, wordIndex) =>
      (36 ** 5 + hashIndex(index * WORDS_PER_DOCUMENT + wordIndex, 50_000) * 997).toString(36),
    );
    return convertToListEntry({...document, ...createSearchKeys(document, words.join(' '))});
  });
}
