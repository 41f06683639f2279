import {Parser} from 'htmlparser2';

const INVISIBLE_TAGS = new Set(['head', 'script', 'style', 'title', 'template', 'svg']);
const HIDDEN_STYLE = /display\s*:\s*none|visibility\s*:\s*hidden/i;
const BLOCK_TAG =
  /^(p|div|br|hr|li|ul|ol|h[1-6]|table|blockquote|section|header|footer|address|pre|dt)$/;
const ZERO_WIDTH_CHARACTERS = /\p{Cf}|\u034f/gu;

// When several breaks lie between two pieces of text, the highest one applies. A cell break
// outranks a line break, so that paragraphs inside table cells stay on their row.
const NO_BREAK = 0;
const LINE_BREAK = 1;
const CELL_BREAK = 2;
const ROW_BREAK = 3;

function cleanRows(rows: string[][]): string[][] {
  return rows
    .map(cells =>
      cells
        .map(cell => cell.replace(ZERO_WIDTH_CHARACTERS, '').replace(/\s+/g, ' ').trim())
        .filter(cell => cell !== ''),
    )
    .filter(cells => cells.length > 0);
}

/** Returns the visible text of `html` as rows of table cells. Images and links are not followed. */
export function getHtmlRows(html: string): string[][] {
  const rows: string[][] = [];
  const openTables: Array<{hasText: boolean; hasTextInRow: boolean}> = [];
  let cells: string[] = [];
  let pendingBreak = ROW_BREAK;
  let hiddenDepth = 0;

  function requestBreak(kind: number): void {
    pendingBreak = Math.max(pendingBreak, kind);
  }

  function markTableText(): void {
    const table = openTables.at(-1);
    if (table) {
      table.hasText = true;
      table.hasTextInRow = true;
    }
  }

  const parser = new Parser({
    onopentag(name, attributes): void {
      const table = openTables.at(-1);
      if (
        hiddenDepth > 0 ||
        INVISIBLE_TAGS.has(name) ||
        HIDDEN_STYLE.test(attributes.style ?? '')
      ) {
        hiddenDepth += 1;
      } else if (name === 'tr' && table) {
        requestBreak(table.hasText ? ROW_BREAK : LINE_BREAK);
        table.hasTextInRow = false;
      } else if (name === 'td' || name === 'th' || name === 'dd') {
        requestBreak(name === 'dd' || table?.hasTextInRow ? CELL_BREAK : LINE_BREAK);
      } else if (BLOCK_TAG.test(name)) {
        requestBreak(LINE_BREAK);
        if (name === 'table') {
          openTables.push({hasText: false, hasTextInRow: false});
        }
      }
    },

    onclosetag(name): void {
      if (hiddenDepth > 0) {
        hiddenDepth -= 1;
      } else if (BLOCK_TAG.test(name)) {
        requestBreak(LINE_BREAK);
        if (name === 'table' && openTables.pop()?.hasText) {
          markTableText();
        }
      }
    },

    ontext(text): void {
      if (hiddenDepth > 0 || (pendingBreak !== NO_BREAK && text.trim() === '')) {
        return;
      }
      if (pendingBreak === LINE_BREAK || pendingBreak === ROW_BREAK) {
        cells = [];
        rows.push(cells);
      }
      cells.push(pendingBreak === NO_BREAK ? `${cells.pop()}${text}` : text);
      pendingBreak = NO_BREAK;
      markTableText();
    },
  });
  parser.end(html);
  return cleanRows(rows);
}

/** Returns the lines of `text` as rows, split into cells at tabs and runs of spaces. */
export function getPlainTextRows(text: string): string[][] {
  return cleanRows(text.split(/\r?\n/).map(line => line.replace(/^[> ]+/, '').split(/\t| {2,}/)));
}
