import {evaluateExtractionResult} from '../../../src/domain/extractionResult.ts';
import {parseDocument} from '../../../src/extraction/parser/parseDocument.ts';
import type {TextPage} from '../../../src/extraction/types.ts';

export const PAGE_BREAK = '<page break>';

interface TextOptions {
  baseCurrency?: string | null;
  source?: TextPage['source'];
  confidence?: number;
}

function createPage(text: string, pageNumber: number, options: TextOptions): TextPage {
  const lines = text.split('\n');
  const indent = Math.min(...lines.filter(line => line.trim()).map(line => line.search(/\S/)));
  const columnCount = Math.max(32, ...lines.map(line => line.length - indent));
  const height = 1.6 / columnCount;
  const rows = lines.map((line, rowIndex) => ({
    centerY: rowIndex * height * 1.25,
    segments: [...line.slice(indent).matchAll(/[^ ]+(?: [^ ]+)*/g)].map(({0: cellText, index}) => {
      const left = index / columnCount;
      const width = cellText.length / columnCount;
      const y = rowIndex / lines.length;
      return {
        text: cellText,
        confidence: options.confidence ?? 0.98,
        left,
        right: left + width,
        height,
        region: {pageNumber, x: left, y, width, height: 1 / lines.length},
      };
    }),
  }));
  return {
    pageNumber,
    source: options.source ?? 'ocr',
    aspectRatio: lines.length * height * 1.25,
    rows: rows.filter(row => row.segments.length > 0),
  };
}

/** Parses monospaced text, in which two or more spaces separate columns. */
export function parseText(text: string, options: TextOptions = {}) {
  const pages = text.split(PAGE_BREAK).map((page, index) => createPage(page, index + 1, options));
  const baseCurrency = options.baseCurrency ?? null;
  const parsed = parseDocument(pages, {baseCurrency, today: '2026-06-30'});
  const {status, flaggedFields} = evaluateExtractionResult({
    ...parsed,
    outcome: 'extracted',
    method: 'ocr',
  });
  return {...parsed, ...parsed.fields, status, flaggedFields};
}
