import type {LumaFrame} from '../../../platform/Camera';
import type {RgbaFrame} from '../../../platform/PhotoProcessor';
import {UNIT_QUAD, type Quad} from '../geometry';
import {extractGreenChannel, extractHalfSizeChannels} from './channels';
import {CONCLUSIVE_CONFIDENCE, detectPage, MIN_CONFIDENCE, type PageDetection} from './detectPage';
import {findPhotoWarning, type PhotoWarning} from './photoQuality';
import {refineCorners} from './refineCorners';
import {findSafeCrop} from './safeCrop';

/** All corners are normalised to the upright photo. */
export interface PhotoAnalysis {
  /** The best guess, even when it is too doubtful to crop to. */
  detectedCorners: Quad | null;
  /** The crop to apply without asking. Null keeps the whole photo. */
  cropCorners: Quad | null;
  warning: PhotoWarning | null;
}

/** The longer side of the frame that `analysePhoto` expects, in pixels. */
export const ANALYSIS_MAX_SIDE = 640;

function detectPageInColour(frame: RgbaFrame, green: LumaFrame): PageDetection | null {
  const {luma, blueness} = extractHalfSizeChannels(frame);
  const lumaDetection = detectPage(luma);
  if (lumaDetection && lumaDetection.confidence >= CONCLUSIVE_CONFIDENCE) {
    return lumaDetection;
  }
  const colourDetection = detectPage(blueness);
  const detection =
    (colourDetection?.score ?? 0) > (lumaDetection?.score ?? 0) ? colourDetection : lumaDetection;
  return detection && detection.confidence < CONCLUSIVE_CONFIDENCE
    ? {...detection, corners: refineCorners(detection, green)}
    : detection;
}

/**
 * Finds the page in a still and checks its quality. `outlineCorners` is the outline that the
 * viewfinder showed, mapped to the photo. It is used when the still's own detection is doubtful.
 */
export function analysePhoto(frame: RgbaFrame, outlineCorners: Quad | null = null): PhotoAnalysis {
  const green = extractGreenChannel(frame);
  const detection = detectPageInColour(frame, green);
  const outline = outlineCorners && {corners: outlineCorners, confidence: MIN_CONFIDENCE};
  const page = detection && detection.confidence >= MIN_CONFIDENCE ? detection : outline;
  return {
    detectedCorners: (page ?? detection)?.corners ?? null,
    cropCorners: page && findSafeCrop(green, page.corners, page.confidence),
    warning: findPhotoWarning(green, page?.corners ?? UNIT_QUAD),
  };
}
