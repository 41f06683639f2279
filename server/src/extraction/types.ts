import type {
  DateString,
  ExtractedFields,
  FailureCause,
  FieldEvidenceMap,
  LineItem,
  PageRegion,
} from '../domain/documentFields.ts';

/** A run of text without a column gap, from OCR or a PDF text layer. */
export interface TextSegment {
  text: string;
  /** Recognition confidence, 0 to 1. A text layer gives 1. */
  confidence: number;
  /** Horizontal extent after deskewing, in fractions of the page width. */
  left: number;
  right: number;
  /** Glyph height in fractions of the page width. */
  height: number;
  region: PageRegion;
}

/** Segments that share a baseline, from left to right. */
export interface TextRow {
  segments: TextSegment[];
  /** Vertical centre after deskewing, in fractions of the page width. */
  centerY: number;
}

export interface TextPage {
  pageNumber: number;
  source: 'ocr' | 'text_layer';
  /** Page height divided by page width. */
  aspectRatio: number;
  /** From top to bottom. */
  rows: TextRow[];
}

export interface ParseOptions {
  /** The workspace's currency. Resolves ambiguous symbols and date orders. */
  baseCurrency: string | null;
  today: DateString;
}

export interface ParsedDocument {
  /** Also true in doubt, so that a barely legible receipt is reviewed and not lost. */
  isInvoice: boolean;
  /** True when a title, a tax, a payment or an order number shows that a sale took place. */
  hasSaleEvidence: boolean;
  /** When true, the amounts in `fields` and `lineItems` are negative. */
  isCreditNote: boolean;
  fields: ExtractedFields;
  evidence: FieldEvidenceMap;
  lineItems: LineItem[];
  /** True when the document has line items that could not be read completely. */
  hasUnreadLineItems: boolean;
  /** Normalised letterhead text that identifies the vendor across documents. */
  headerKey: string | null;
}

export interface ExtractionRequest extends ParseOptions {
  /** One PDF, one XML file, or images in page order. */
  filePaths: string[];
  /** An existing directory that receives the page images and the thumbnail. */
  outputDirectory: string;
  ignoreEmbeddedXml?: boolean;
  /** A background request waits for all others and never takes the last of several processes. */
  priority?: 'background';
}

/** An upright JPEG image of one page. */
export interface PageImage {
  filePath: string;
  width: number;
  height: number;
}

export interface ExtractionSuccess extends ParsedDocument {
  outcome: 'extracted';
  /** Values from `xml` are stored as issued and never flagged. */
  method: 'xml' | 'text_layer' | 'ocr';
  /** The document's text, for search. */
  text: string;
  pages: PageImage[];
  /** A small JPEG image of the first page. */
  thumbnailPath: string;
}

export interface ExtractionFailure {
  outcome: 'failed';
  cause: FailureCause;
  message: string;
}

export type ExtractionResult = ExtractionSuccess | ExtractionFailure;

/** Runs extraction outside the caller's event loop. */
export interface Extractor {
  /** Resolves to a failure for a bad file. Rejects only for a fault that a retry can fix. */
  extractDocument(request: ExtractionRequest): Promise<ExtractionResult>;
  close(): Promise<void>;
}
