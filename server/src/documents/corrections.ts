import {and, desc, eq, getTableColumns, inArray} from 'drizzle-orm';
import type {Queryable} from '../db/database.ts';
import type {ExtractedFields, FieldEvidence} from '../domain/documentFields.ts';
import {CONFIDENCE_THRESHOLD} from '../domain/flags.ts';
import {getIdentifierKey} from '../domain/text.ts';
import type {ExtractionSuccess} from '../extraction/types.ts';
import {listViewerIds} from './documentAccess.ts';
import type {DocumentWrite} from './documentWriter.ts';
import {documentExtractions, documents, vendorCorrections, type DocumentRow} from './tables.ts';
import {buildVisibilityCondition} from './visibility.ts';

const MIN_IDENTIFIER_LENGTH = 5;

type LearnedFieldName = 'vendorName' | 'currency';

/** Returns the keys that identify a vendor, most specific first. */
function getMatchKeys(fields: ExtractedFields, headerKey: string | null): string[] {
  const identifiers = {tax: fields.vendorTaxId, iban: fields.paymentIban, header: headerKey};
  return Object.entries(identifiers).flatMap(([kind, identifier]) => {
    const key = getIdentifierKey(identifier) ?? '';
    return key.length < MIN_IDENTIFIER_LENGTH ? [] : [`${kind}:${key}`];
  });
}

/** True when a person changed the value, or confirmed one that was flagged. */
function isCorrected(previous: DocumentRow, current: DocumentRow, name: LearnedFieldName): boolean {
  const isConfirmed =
    previous.flaggedFields.includes(name) && current.reviewedFields.includes(name);
  return current[name] !== null && (current[name] !== previous[name] || isConfirmed);
}

/** Stores the vendor name and currency that an edit corrected, for the vendor's later documents. */
export async function learnCorrections(
  queryable: Queryable,
  previous: DocumentRow,
  current: DocumentRow,
): Promise<void> {
  const correction = {
    ...(isCorrected(previous, current, 'vendorName') && {vendorName: current.vendorName}),
    ...(isCorrected(previous, current, 'currency') && {
      currency: current.currency,
      misreadCurrency: previous.currency,
    }),
  };
  if (Object.keys(correction).length === 0) {
    return;
  }
  const [extraction] = await queryable
    .select({headerKey: documentExtractions.headerKey})
    .from(documentExtractions)
    .where(eq(documentExtractions.documentId, current.id));
  const values = {...correction, correctedAt: new Date()};
  for (const matchKey of getMatchKeys(current, extraction?.headerKey ?? null)) {
    await queryable
      .insert(vendorCorrections)
      .values({workspaceId: current.workspaceId, documentId: current.id, matchKey, ...values})
      .onConflictDoUpdate({
        target: [vendorCorrections.documentId, vendorCorrections.matchKey],
        set: values,
      });
  }
}

/** Replaces a field's value and offers the value that was read as an alternative. */
function replaceField(
  result: ExtractionSuccess,
  fieldName: LearnedFieldName,
  value: string,
): ExtractionSuccess {
  const {region = null, alternatives = []} = result.evidence[fieldName] ?? {};
  const readValues = [result.fields[fieldName] ?? value, ...alternatives];
  const evidence: FieldEvidence = {
    confidence: 1,
    region,
    alternatives: readValues.filter(readValue => readValue !== value),
  };
  return {
    ...result,
    fields: {...result.fields, [fieldName]: value},
    evidence: {...result.evidence, [fieldName]: evidence},
  };
}

/**
 * Lists corrections by the specificity of their key, then newest first. One that was made on a
 * document hidden from a viewer of `documentId` is left out, because it would disclose its values.
 */
async function listCorrections(
  {transaction, workspaceId, accesses}: DocumentWrite,
  documentId: string,
  matchKeys: string[],
): Promise<(typeof vendorCorrections.$inferSelect)[]> {
  const viewerIds = await listViewerIds(transaction, accesses, documentId);
  const viewers = accesses.filter(access => viewerIds.includes(access.userId));
  const corrections = await transaction
    .select(getTableColumns(vendorCorrections))
    .from(vendorCorrections)
    .innerJoin(documents, eq(documents.id, vendorCorrections.documentId))
    .where(
      and(
        eq(vendorCorrections.workspaceId, workspaceId),
        inArray(vendorCorrections.matchKey, matchKeys),
        ...viewers.map(viewer => buildVisibilityCondition(viewer)),
      ),
    )
    .orderBy(desc(vendorCorrections.correctedAt));
  return corrections.sort((a, b) => matchKeys.indexOf(a.matchKey) - matchKeys.indexOf(b.matchKey));
}

/** Applies what the workspace has learned about the vendor. XML values stay as issued. */
export async function applyCorrections(
  write: DocumentWrite,
  documentId: string,
  result: ExtractionSuccess,
): Promise<ExtractionSuccess> {
  const matchKeys = getMatchKeys(result.fields, result.headerKey);
  if (result.method === 'xml' || matchKeys.length === 0) {
    return result;
  }
  const corrections = await listCorrections(write, documentId, matchKeys);
  const vendorName = corrections.find(correction => correction.vendorName)?.vendorName;
  const {currency, misreadCurrency} = corrections.find(correction => correction.currency) ?? {};
  // A vendor can bill in several currencies, so a clear reading of another one is kept.
  const isCurrencyDoubtful =
    result.fields.currency === null ||
    result.fields.currency === misreadCurrency ||
    (result.evidence.currency?.confidence ?? 1) < CONFIDENCE_THRESHOLD;
  const named = vendorName ? replaceField(result, 'vendorName', vendorName) : result;
  return currency && isCurrencyDoubtful ? replaceField(named, 'currency', currency) : named;
}
