import {z} from 'zod';
import {parseJson} from '../../../utils/parseJson';
import {pageLayoutSchema} from '../pageLayout';

const FORMAT_VERSION = 1;

const pageSchema = z.object({
  id: z.string(),
  /** The `FileStorage` path of the uncropped photo. */
  photoPath: z.string(),
  imagePath: z.string(),
  layout: pageLayoutSchema.nullable(),
});

const draftSchema = z.object({
  /** The `localId` of the queue item that the draft becomes, so that a repeated handover is harmless. */
  localId: z.string(),
  mode: z.enum(['single', 'multipage']),
  /** True from the moment that the user finishes the scan until the queue has it. */
  isSubmitted: z.boolean(),
  pages: z.array(pageSchema),
});

const recordSchema = z.object({formatVersion: z.literal(FORMAT_VERSION), draft: draftSchema});

/** The pages of a scan that the user has not finished. */
export type Draft = z.infer<typeof draftSchema>;
export type DraftPage = z.infer<typeof pageSchema>;

export function serializeDraft(draft: Draft): string {
  return JSON.stringify({formatVersion: FORMAT_VERSION, draft});
}

/** Returns null when `record` is absent, is damaged or has an unknown format version. */
export function parseDraft(record: string | null): Draft | null {
  return parseJson(record, recordSchema)?.draft ?? null;
}

/** Returns `pages` with one page moved by `offset` positions, as far as the list allows. */
export function reorderPages(pages: DraftPage[], pageId: string, offset: number): DraftPage[] {
  const reordered = [...pages];
  const index = pages.findIndex(page => page.id === pageId);
  if (index !== -1) {
    reordered.splice(Math.max(0, index + offset), 0, ...reordered.splice(index, 1));
  }
  return reordered;
}

export function clearWarning(page: DraftPage): DraftPage {
  return {...page, layout: page.layout && {...page.layout, warning: null}};
}
