import type {DecodedPhoto, PhotoProcessor} from '../../platform/PhotoProcessor';
import {createSerialQueue} from '../../utils/createSerialQueue';
import {ANALYSIS_MAX_SIDE, analysePhoto} from './detection/analysePhoto';
import {limitSize, UNIT_QUAD} from './geometry';
import {type PageLayout, planRendering} from './pageLayout';
import {mapOutlineToPhoto, type ShotOutline} from './viewfinder';

export interface RenderedPage {
  layout: PageLayout;
  /** A JPEG without metadata. */
  base64Content: string;
}

/** Processes one photo at a time, because a decoded photo takes about 50 MB. */
export interface PageRenderer {
  renderAutomatically(photoUri: string, outline: ShotOutline | null): Promise<RenderedPage>;
  renderWithLayout(photoUri: string, layout: PageLayout): Promise<RenderedPage>;
}

/** Lets a waiting tap, such as the next shutter press, run between two synchronous stages. */
function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

async function createLayout(photo: DecodedPhoto, outline: ShotOutline | null): Promise<PageLayout> {
  const photoSize = {width: photo.width, height: photo.height};
  const {width, height} = limitSize(photoSize, ANALYSIS_MAX_SIDE);
  const frame = photo.readPixels(width, height);
  await yieldToEventLoop();
  const {cropCorners, detectedCorners, warning} = analysePhoto(
    frame,
    outline && mapOutlineToPhoto(outline, photoSize),
  );
  return {photoSize, corners: cropCorners, detectedCorners, quarterTurns: 0, warning};
}

export function createPageRenderer(photoProcessor: PhotoProcessor): PageRenderer {
  const runSerially = createSerialQueue();

  function renderPage(
    photoUri: string,
    getLayout: (photo: DecodedPhoto) => Promise<PageLayout>,
  ): Promise<RenderedPage> {
    return runSerially(async () => {
      const photo = await photoProcessor.decodePhoto(photoUri);
      try {
        const layout = await getLayout(photo);
        await yieldToEventLoop();
        const {width, height, transform} = planRendering(
          layout.corners ?? UNIT_QUAD,
          layout.quarterTurns,
          layout.photoSize,
        );
        return {layout, base64Content: photo.renderJpeg(width, height, transform)};
      } finally {
        photo.dispose();
      }
    });
  }

  return {
    renderAutomatically: (photoUri, outline) =>
      renderPage(photoUri, photo => createLayout(photo, outline)),
    renderWithLayout: (photoUri, layout) => renderPage(photoUri, async () => layout),
  };
}
