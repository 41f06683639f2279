import type {PageRegion} from '../../../../../server/src/domain/documentFields';
import type {Size} from '../../../../services/scanner/geometry';

/** The page's top-left corner and width within the view, in dp. */
export interface Viewport {
  x: number;
  y: number;
  width: number;
}

export interface ViewerLayout {
  view: Size;
  /** The page's height divided by its width. */
  aspectRatio: number;
  /** The page's initial width as a fraction of the view's. 0 shows the whole page. */
  initialWidthFraction: number;
}

const MAX_WIDTH_IN_VIEWS = 6;
/** The height at which a highlighted line of print is comfortable to read. */
const READABLE_REGION_HEIGHT = 15;
const MAX_REGION_WIDTH_FRACTION = 0.85;
/** The share of the free width that goes left of a region, where its label is printed. */
const LEADING_SPACE_FRACTION = 0.8;

export function getFittedWidth({view, aspectRatio}: ViewerLayout): number {
  'worklet';
  return Math.min(view.width, view.height / aspectRatio);
}

/** Centres a page that is shorter than the view, and keeps a longer one covering it. */
function clampOffset(offset: number, pageLength: number, viewLength: number): number {
  'worklet';
  const slack = viewLength - pageLength;
  return slack >= 0 ? slack / 2 : Math.min(0, Math.max(slack, offset));
}

export function clampViewport({x, y, width}: Viewport, layout: ViewerLayout): Viewport {
  'worklet';
  return {
    x: clampOffset(x, width, layout.view.width),
    y: clampOffset(y, width * layout.aspectRatio, layout.view.height),
    width,
  };
}

/** Scales by `factor` within the zoom limits, keeping the point under `focus` in place. */
export function zoomViewport(
  viewport: Viewport,
  factor: number,
  focus: {x: number; y: number},
  layout: ViewerLayout,
): Viewport {
  'worklet';
  const maxWidth = layout.view.width * MAX_WIDTH_IN_VIEWS;
  const width = Math.min(maxWidth, Math.max(getFittedWidth(layout), viewport.width * factor));
  const appliedFactor = width / viewport.width;
  const x = focus.x - (focus.x - viewport.x) * appliedFactor;
  const y = focus.y - (focus.y - viewport.y) * appliedFactor;
  return clampViewport({x, y, width}, layout);
}

/** Shows the top of the page at its initial width. */
export function getInitialViewport(layout: ViewerLayout): Viewport {
  const width = Math.max(getFittedWidth(layout), layout.view.width * layout.initialWidthFraction);
  return clampViewport({x: 0, y: 0, width}, layout);
}

/** Brings `region` into view, zoomed in no further than it takes to read it. */
export function getRegionViewport(region: PageRegion, layout: ViewerLayout): Viewport {
  const {view, aspectRatio} = layout;
  const readableWidth = Math.min(
    READABLE_REGION_HEIGHT / (region.height * aspectRatio),
    (view.width * MAX_REGION_WIDTH_FRACTION) / region.width,
    view.width * MAX_WIDTH_IN_VIEWS,
  );
  const width = Math.max(getInitialViewport(layout).width, readableWidth);
  const x = (view.width - region.width * width) * LEADING_SPACE_FRACTION - region.x * width;
  const y = view.height / 2 - (region.y + region.height / 2) * width * aspectRatio;
  return clampViewport({x, y, width}, layout);
}
