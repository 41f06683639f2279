import type {LumaFrame} from '../../platform/Camera';
import {detectPage, MIN_CONFIDENCE} from './detection/detectPage';
import {isFrameDark} from './detection/photoQuality';
import {getCorner, getDistance, mapQuad, type Quad} from './geometry';
import type {ViewfinderOutline} from './viewfinder';

export interface OutlineState {
  outline: ViewfinderOutline | null;
  /** The number of consecutive frames without a page. */
  missCount: number;
  isDark: boolean;
}

export const INITIAL_OUTLINE_STATE: OutlineState = {outline: null, missCount: 0, isDark: false};

/** The outline survives this many frames without a page, so that it does not flicker. */
const MAX_MISS_COUNT = 2;
/** A smaller movement (normalised) is jitter and is damped. A larger one is followed at once. */
const MAX_JITTER_DISTANCE = 0.02;

function dampJitter(previous: Quad, current: Quad): Quad {
  return mapQuad(current, (corner, index) => {
    const before = getCorner(previous, index);
    return getDistance(before, corner) <= MAX_JITTER_DISTANCE
      ? {x: (before.x + corner.x) / 2, y: (before.y + corner.y) / 2}
      : corner;
  });
}

/** Returns the state after the next viewfinder frame. */
export function trackOutline(state: OutlineState, frame: LumaFrame): OutlineState {
  const detection = detectPage(frame);
  const isDark = isFrameDark(frame);
  if (!detection || detection.confidence < MIN_CONFIDENCE) {
    const missCount = state.missCount + 1;
    return {outline: missCount <= MAX_MISS_COUNT ? state.outline : null, missCount, isDark};
  }
  const corners = dampJitter(state.outline?.corners ?? detection.corners, detection.corners);
  const viewfinderSize = {width: frame.width, height: frame.height};
  return {outline: {corners, viewfinderSize}, missCount: 0, isDark};
}
