import type {ExtractedFields} from '../../../../src/domain/documentFields.ts';

/** An invented document in a common layout. */
export interface Layout {
  name: string;
  text: string;
  /** Vendor, date, currency, net, tax and gross, separated by " | ". A dash stands for null. */
  summary: string;
  fields?: Partial<ExtractedFields>;
  /** The net amounts of the line items, separated by spaces. */
  itemAmounts?: string;
}
