import type {LumaFrame} from '../../../platform/Camera';
import {clampToUnitSquare, mapQuad, normaliseQuad, type Quad} from '../geometry';
import {computeGradients, type GradientField, removeThinDarkMarks} from './gradients';
import {selectLines} from './lines';
import {findBestQuad} from './quadSearch';
import {findSegments} from './segments';

export interface PageDetection {
  /** Normalised to the frame. */
  corners: Quad;
  /** The edge evidence of the weakest side, from 0 to 1. */
  confidence: number;
  /** Compares detections in different channels of one image. */
  score: number;
  field: GradientField;
}

/** The longer side of a viewfinder frame, in pixels. */
export const LIVE_FRAME_MAX_SIDE = 160;

/** A detection below this confidence is neither outlined nor cropped automatically. */
export const MIN_CONFIDENCE = 0.45;

/** At this confidence every side is a strong edge that ends at its corners. */
export const CONCLUSIVE_CONFIDENCE = 0.7;

/** Finds the quadrilateral that most probably is the page. Returns null when no edges form one. */
export function detectPage(frame: LumaFrame): PageDetection | null {
  const field = computeGradients(removeThinDarkMarks(frame));
  const candidate = findBestQuad(field, selectLines(findSegments(field)));
  return (
    candidate && {
      ...candidate,
      field,
      corners: mapQuad(normaliseQuad(candidate.corners, frame), clampToUnitSquare),
    }
  );
}
