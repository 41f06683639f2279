import type {PageRegion} from '../../domain/documentFields.ts';
import type {Size} from '../image/raster.ts';
import type {TextPage, TextRow, TextSegment} from '../types.ts';
import {deskewTexts, type DeskewedText} from './deskewTexts.ts';
import {getBoundingRectangle, type PositionedText, type TextBox} from './textBox.ts';

// Distances are in multiples of the glyph height.
const MAX_ROW_OFFSET = 0.55;
const MAX_ROW_OVERLAP = 1;
const MIN_WORD_GAP = 0.12;
/** OCR boxes end at a gap that the detector has already judged, so they are never joined. */
const MIN_COLUMN_GAP: Record<TextPage['source'], number> = {text_layer: 0.75, ocr: -Infinity};
const CANDIDATE_ROW_COUNT = 3;

export function getPageRegion(boxes: TextBox[], pageSize: Size, pageNumber: number): PageRegion {
  const {left, top, width, height} = getBoundingRectangle(boxes);
  const clampFraction = (value: number): number => Math.min(1, Math.max(0, value));
  const x = clampFraction(left / pageSize.width);
  const y = clampFraction(top / pageSize.height);
  return {
    pageNumber,
    x,
    y,
    width: clampFraction((left + width) / pageSize.width) - x,
    height: clampFraction((top + height) / pageSize.height) - y,
  };
}

function getMeanY(row: DeskewedText[]): number {
  return row.reduce((sum, {y}) => sum + y, 0) / row.length;
}

/** Returns the vertical distance of `text` from `row`, or Infinity when they overlap. */
function getRowOffset(row: DeskewedText[], text: DeskewedText): number {
  const {height} = text.box;
  const hasOverlap = row.some(
    ({left, right}) =>
      Math.min(right, text.right) - Math.max(left, text.left) >
      Math.min(MAX_ROW_OVERLAP * height, 0.8 * (text.right - text.left)),
  );
  const rowHeight = row.reduce((sum, {box}) => sum + box.height, 0) / row.length;
  const referenceHeight = Math.min((rowHeight + height) / 2, 1.3 * Math.min(rowHeight, height));
  return hasOverlap ? Infinity : Math.abs(text.y - getMeanY(row)) / referenceHeight;
}

function groupIntoRows(texts: DeskewedText[]): DeskewedText[][] {
  const rows: DeskewedText[][] = [];
  for (const text of texts.toSorted((first, second) => first.y - second.y)) {
    const [nearest] = rows
      .slice(-CANDIDATE_ROW_COUNT)
      .map(row => ({row, offset: getRowOffset(row, text)}))
      .filter(({offset}) => offset <= MAX_ROW_OFFSET)
      .sort((first, second) => first.offset - second.offset);
    if (nearest) {
      nearest.row.push(text);
    } else {
      rows.push([text]);
    }
  }
  return rows;
}

/**
 * Arranges the text of an upright page in rows.
 * The boxes of `texts` are in the units of `pageSize`, and their height is the glyph height.
 */
export function buildTextPage(
  texts: PositionedText[],
  pageSize: Size,
  {pageNumber, source}: Pick<TextPage, 'pageNumber' | 'source'>,
): TextPage {
  function buildRow(row: DeskewedText[]): TextRow {
    const runs: (DeskewedText & {boxes: TextBox[]})[] = [];
    for (const text of row.toSorted((first, second) => first.left - second.left)) {
      const run = runs.at(-1);
      const gap = run ? (text.left - run.right) / Math.min(run.box.height, text.box.height) : 0;
      if (run && gap < MIN_COLUMN_GAP[source]) {
        run.text += gap < MIN_WORD_GAP ? text.text : ` ${text.text}`;
        run.right = Math.max(run.right, text.right);
        run.boxes.push(text.box);
      } else {
        runs.push({...text, boxes: [text.box]});
      }
    }
    const segments = runs.map((run): TextSegment => ({
      text: run.text.replace(/\s+/g, ' ').trim(),
      confidence: run.confidence,
      left: run.left / pageSize.width,
      right: run.right / pageSize.width,
      height: Math.max(...run.boxes.map(box => box.height)) / pageSize.width,
      region: getPageRegion(run.boxes, pageSize, pageNumber),
    }));
    return {segments, centerY: getMeanY(row) / pageSize.width};
  }

  const rows = groupIntoRows(deskewTexts(texts, pageSize))
    .map(buildRow)
    .sort((first, second) => first.centerY - second.centerY);
  return {pageNumber, source, aspectRatio: pageSize.height / pageSize.width, rows};
}

export function getPlainText(pages: TextPage[]): string {
  return pages
    .flatMap(page => page.rows)
    .map(row => row.segments.map(segment => segment.text).join(' '))
    .join('\n');
}
