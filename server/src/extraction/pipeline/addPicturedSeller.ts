import {CONFIDENCE_THRESHOLD} from '../../domain/flags.ts';
import {getIdentifierKey} from '../../domain/text.ts';
import {convertToGreyscale, type Raster} from '../image/raster.ts';
import {parseDocument} from '../parser/parseDocument.ts';
import type {TextPage} from '../types.ts';
import type {DocumentContent, ExtractionContext} from './processPage.ts';

const SELLER_FIELD_NAMES = ['vendorName', 'vendorTaxId', 'paymentIban'] as const;

export function isVendorDoubtful({isInvoice, evidence}: DocumentContent): boolean {
  return isInvoice && (evidence.vendorName?.confidence ?? 0) < CONFIDENCE_THRESHOLD;
}

/**
 * Adds the seller's details that only a logo or a letterhead image of the first page shows.
 * A value that the text layer has too already lost there, and replaces no other value.
 */
export async function addPicturedSeller(
  {engines, request}: ExtractionContext,
  content: DocumentContent,
  firstPage: Raster,
  otherPages: TextPage[],
): Promise<DocumentContent> {
  const ocrEngine = await engines.getOcrEngine();
  const {textPage} = await ocrEngine.recognizePage(await convertToGreyscale(firstPage), 1);
  const pictured = parseDocument([textPage, ...otherPages], request);
  const [fields, evidence] = [{...content.fields}, {...content.evidence}];
  const lineKeys = content.text.split('\n').map(line => getIdentifierKey(line) ?? '');
  for (const name of SELLER_FIELD_NAMES) {
    const key = getIdentifierKey(pictured.fields[name]);
    const isNew =
      key !== null && (fields[name] === null || !lineKeys.some(lineKey => lineKey.includes(key)));
    if (isNew && (pictured.evidence[name]?.confidence ?? 0) > (evidence[name]?.confidence ?? 0)) {
      fields[name] = pictured.fields[name];
      evidence[name] = pictured.evidence[name];
    }
  }
  const isVendorReplaced = fields.vendorName !== content.fields.vendorName;
  return {
    ...content,
    fields,
    evidence,
    headerKey: (isVendorReplaced ? pictured : content).headerKey,
  };
}
