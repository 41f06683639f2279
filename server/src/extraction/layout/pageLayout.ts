import {fileURLToPath} from 'node:url';
import {createCanvas, GlobalFonts} from '@napi-rs/canvas';
import type {ExtractedFieldName, PageRegion} from '../../domain/documentFields.ts';
import type {Raster, Rectangle, Size} from '../image/raster.ts';
import {getPageRegion} from '../text/buildTextPage.ts';

export interface TextStyle {
  fontSize: number;
  weight: 'Regular' | 'SemiBold';
  color: string;
}

export interface LayoutText extends TextStyle {
  text: string;
  left: number;
  baseline: number;
  width: number;
  /** The field whose value this text shows. */
  fieldName?: ExtractedFieldName;
}

/** A page as a list of drawing operations, in points. */
export interface PageLayout extends Size {
  rectangles: (Rectangle & {color: string})[];
  texts: LayoutText[];
}

export type FieldRegions = Partial<Record<ExtractedFieldName, PageRegion>>;

/** Where `x` lies on a text, as a fraction of its width. */
const ANCHORS = {left: 0, center: 0.5, right: 1};
export type Alignment = keyof typeof ANCHORS;

const loadedFamilies = new Set<string>();
const measuringContext = createCanvas(1, 1).getContext('2d');

export function getFontPath(weight: TextStyle['weight']): string {
  return fileURLToPath(new URL(`../../../assets/fonts/Inter-${weight}.ttf`, import.meta.url));
}

/** Returns the canvas font of `style`. The bundled font makes the result the same on every host. */
function loadFont({fontSize, weight}: TextStyle): string {
  const family = `Slipstack${weight}`;
  if (!loadedFamilies.has(family)) {
    GlobalFonts.registerFromPath(getFontPath(weight), family);
    loadedFamilies.add(family);
  }
  return `${fontSize}px ${family}`;
}

export function measureText(text: string, style: TextStyle): number {
  measuringContext.font = loadFont(style);
  return measuringContext.measureText(text).width;
}

export function positionText(
  text: string,
  style: TextStyle & Pick<LayoutText, 'fieldName'>,
  x: number,
  baseline: number,
  alignment: Alignment = 'left',
): LayoutText {
  const width = measureText(text, style);
  return {...style, text, left: x - ANCHORS[alignment] * width, baseline, width};
}

export function renderLayout(layout: PageLayout, scale: number): Raster {
  const [width, height] = [Math.round(layout.width * scale), Math.round(layout.height * scale)];
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.scale(scale, scale);
  for (const rectangle of layout.rectangles) {
    context.fillStyle = rectangle.color;
    context.fillRect(rectangle.left, rectangle.top, rectangle.width, rectangle.height);
  }
  for (const text of layout.texts) {
    context.font = loadFont(text);
    context.fillStyle = text.color;
    context.fillText(text.text, text.left, text.baseline);
  }
  // Unlike `canvas.data()`, this copy stays valid after the canvas is garbage-collected.
  const {data} = context.getImageData(0, 0, width, height);
  return {
    data: new Uint8Array(data.buffer, data.byteOffset, data.length),
    width,
    height,
    channels: 4,
  };
}

export function getFieldRegions(layouts: PageLayout[]): FieldRegions {
  const regions: FieldRegions = {};
  layouts.forEach((layout, pageIndex) => {
    for (const {fieldName, left, baseline, width, fontSize} of layout.texts) {
      if (fieldName) {
        const box = {
          centerX: left + width / 2,
          centerY: baseline - 0.35 * fontSize,
          width,
          height: 1.2 * fontSize,
          angle: 0,
        };
        regions[fieldName] ??= getPageRegion([box], layout, pageIndex + 1);
      }
    }
  });
  return regions;
}
