import type {Size} from '../image/raster.ts';
import {
  positionText,
  type Alignment,
  type LayoutText,
  type PageLayout,
  type TextStyle,
} from './pageLayout.ts';
import {wrapText} from './wrapText.ts';

export const A4_SIZE = {width: 595, height: 842};
const LINE_HEIGHT = 1.45;

export interface Cell {
  text: string;
  style: TextStyle & Pick<LayoutText, 'fieldName'>;
  /** The cell's horizontal extent, in fractions of the width between the margins. */
  span: [number, number];
  alignment?: Alignment;
}

/** Stacks rows of wrapped text from top to bottom, and starts a new page when one is full. */
export interface PageFlow {
  pages: PageLayout[];
  addRow(...cells: Cell[]): void;
  addRule(color: string, thickness?: number): void;
  addSpace(height: number): void;
  /** Starts a new page unless `height` points remain on this one. */
  reserveSpace(height: number): void;
  getHeight(): number;
}

export function createPageFlow(pageSize: Size, margin: number): PageFlow {
  const contentWidth = pageSize.width - 2 * margin;
  const pages: PageLayout[] = [];
  let page = startPage();
  let top = margin;

  function startPage(): PageLayout {
    const layout: PageLayout = {...pageSize, rectangles: [], texts: []};
    pages.push(layout);
    return layout;
  }

  function reserveSpace(height: number): void {
    if (top + height > pageSize.height - margin) {
      page = startPage();
      top = margin;
    }
  }

  function addRow(...cells: Cell[]): void {
    const fontSize = Math.max(...cells.map(cell => cell.style.fontSize));
    const cellLines = cells.map(({text, style, span}) =>
      wrapText(text, style, (span[1] - span[0]) * contentWidth),
    );
    const lineCount = Math.max(...cellLines.map(lines => lines.length));
    for (let lineIndex = 0; lineIndex < lineCount; lineIndex++) {
      reserveSpace(fontSize * LINE_HEIGHT);
      cells.forEach(({style, span: [start, end], alignment = 'left'}, cellIndex) => {
        const line = cellLines[cellIndex]?.[lineIndex];
        const x =
          margin + contentWidth * {left: start, center: (start + end) / 2, right: end}[alignment];
        if (line) {
          page.texts.push(positionText(line, style, x, top + fontSize, alignment));
        }
      });
      top += fontSize * LINE_HEIGHT;
    }
  }

  function addSpace(height: number): void {
    top += height;
  }

  function addRule(color: string, thickness = 0.6): void {
    page.rectangles.push({
      left: margin,
      top: top + 4,
      width: contentWidth,
      height: thickness,
      color,
    });
    addSpace(10 + thickness);
  }

  return {pages, addRow, addRule, addSpace, reserveSpace, getHeight: () => top + margin};
}
