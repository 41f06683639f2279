import fc from 'fast-check';
import sharp, {type Sharp} from 'sharp';
import {createReceiptImage} from '../../../../dev/receiptPhotos/receiptSvg';
import {
  containsPoint,
  denormaliseQuad,
  getIntersectionOverUnion,
  mapQuad,
  normaliseQuad,
  type Quad,
  UNIT_QUAD,
} from '../geometry';
import {INITIAL_OUTLINE_STATE, trackOutline} from '../trackOutline';
import {analysePhoto} from './analysePhoto';
import {extractGreenChannel} from './channels';
import {detectPage} from './detectPage';

const SIZE = {width: 480, height: 640};
const RECEIPT = createReceiptImage(0, 6, new Date(2025, 0, 8));

/** Returns the SVG element and the normalised corners of a receipt turned about its centre. */
function createReceipt({x = 240, y = 320, width = 260, degrees = 0} = {}): {
  element: string;
  corners: Quad;
} {
  const height = (width * RECEIPT.height) / RECEIPT.width;
  const angle = (degrees * Math.PI) / 180;
  const corners = mapQuad(UNIT_QUAD, corner => {
    const offsetX = (corner.x - 0.5) * width;
    const offsetY = (corner.y - 0.5) * height;
    return {
      x: x + offsetX * Math.cos(angle) - offsetY * Math.sin(angle),
      y: y + offsetX * Math.sin(angle) + offsetY * Math.cos(angle),
    };
  });
  const transform = `translate(${corners[0].x} ${corners[0].y}) rotate(${degrees}) scale(${width / RECEIPT.width})`;
  return {
    element: `<g transform="${transform}">${RECEIPT.svg}</g>`,
    corners: normaliseQuad(corners, SIZE),
  };
}

async function renderPhoto(
  content: string,
  {table = '#6b5038', applyEffect = (image: Sharp) => image} = {},
) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="640"><rect width="480" height="640" fill="${table}"/>${content}</svg>`;
  const {data, info} = await applyEffect(sharp(Buffer.from(svg)).removeAlpha())
    .ensureAlpha()
    .raw()
    .toBuffer({resolveWithObject: true});
  return {pixels: new Uint8Array(data), width: info.width, height: info.height};
}

function getOverlap(actual: Quad | null | undefined, expected: Quad): number {
  return actual ? getIntersectionOverUnion(actual, expected) : 0;
}

describe('cropping', () => {
  it.each([0, 12, -35])('crops to a receipt turned by %d°', async degrees => {
    const {element, corners} = createReceipt({degrees});

    expect(
      getOverlap(analysePhoto(await renderPhoto(element)).cropCorners, corners),
    ).toBeGreaterThan(0.95);
  });

  it('follows the top sheet of a loose stack', async () => {
    const {element, corners} = createReceipt({degrees: 6});
    const lowerSheets = [-2, -7].map(degrees => {
      const points = denormaliseQuad(createReceipt({degrees}).corners, SIZE).map(
        ({x, y}) => `${x},${y}`,
      );
      return `<polygon points="${points.join(' ')}" fill="#fafafa"/>`;
    });

    const {detectedCorners} = analysePhoto(await renderPhoto(lowerSheets.join('') + element));

    expect(getOverlap(detectedCorners, corners)).toBeGreaterThan(0.9);
  });

  it('finds paper that differs from the desk only in colour', async () => {
    const {element, corners} = createReceipt({degrees: 8});
    const photo = await renderPhoto(element, {table: '#fffae4'});

    expect(getOverlap(analysePhoto(photo).cropCorners, corners)).toBeGreaterThan(0.9);
  });

  it('extends the crop to the border where the receipt leaves the photo', async () => {
    const {cropCorners} = analysePhoto(
      await renderPhoto(createReceipt({y: 480, width: 300}).element),
    );

    expect([cropCorners?.[2].y, cropCorners?.[3].y]).toEqual([1, 1]);
  });

  it('keeps the whole photo of an empty table', async () => {
    expect(analysePhoto(await renderPhoto('')).cropCorners).toBeNull();
  });

  it.each([0, 120])(
    'cuts off neither of two receipts that are %d pixels out of line',
    async offset => {
      const receipts = [
        createReceipt({x: 125, width: 200}),
        createReceipt({x: 355, y: 320 + offset, width: 200}),
      ];
      const {cropCorners} = analysePhoto(
        await renderPhoto(receipts.map(({element}) => element).join('')),
      );

      const lostCorners = receipts
        .flatMap(({corners}) => corners)
        .filter(corner => !containsPoint(cropCorners ?? UNIT_QUAD, corner));
      expect(lostCorners).toEqual([]);
    },
  );

  it('does not crop to a box printed on a page that fills the photo', async () => {
    const box =
      '<rect x="60" y="200" width="360" height="260" fill="none" stroke="#222" stroke-width="14"/>';

    expect(
      analysePhoto(await renderPhoto(createReceipt({width: 480}).element + box)).cropCorners,
    ).toBeNull();
  });

  it.each([0.4, 0.6])('does not cut at a hard shadow of opacity %d', async opacity => {
    const {element, corners} = createReceipt();
    const shadow = `<rect y="400" width="480" height="240" opacity="${opacity}"/>`;
    const {cropCorners} = analysePhoto(await renderPhoto(element + shadow));

    expect((cropCorners ?? UNIT_QUAD)[2].y).toBeGreaterThanOrEqual(corners[2].y);
  });

  it('does not cut off a dark banner with light text', async () => {
    const banner =
      '<rect x="110" y="70" width="260" height="62" fill="#123"/><text x="130" y="110" font-size="24" fill="#fff">Invoice 1001</text>';
    const {cropCorners} = analysePhoto(
      await renderPhoto(createReceipt().element + banner, {table: '#a08060'}),
    );

    expect((cropCorners ?? UNIT_QUAD)[0].y * SIZE.height).toBeLessThanOrEqual(70);
  });

  it('uses the outline of the viewfinder when the photo shows no edges', async () => {
    const {element, corners} = createReceipt();
    const photo = await renderPhoto(element, {table: '#f6f6f8'});

    expect(getOverlap(analysePhoto(photo, corners).cropCorners, corners)).toBeGreaterThan(0.95);
  });

  it('ignores an outline that would cut off text', async () => {
    const photo = await renderPhoto(createReceipt().element, {table: '#f6f6f8'});

    expect(analysePhoto(photo, createReceipt({y: 200}).corners).cropCorners).toBeNull();
  });
});

describe('warnings', () => {
  const shakeKernel = {
    width: 7,
    height: 3,
    kernel: [0, 1, 0].flatMap(weight => Array(7).fill(weight)),
  };

  it.each([
    ['a sharp photo', null, (image: Sharp) => image],
    ['a dark photo', 'dark', (image: Sharp) => image.linear(0.2)],
    ['a defocused photo', 'blurred', (image: Sharp) => image.blur(1.8)],
    ['a shaken photo', 'blurred', (image: Sharp) => image.convolve(shakeKernel)],
  ])('judges %s as %s', async (_, expectedWarning, applyEffect) => {
    const photo = await renderPhoto(createReceipt({width: 360}).element, {applyEffect});

    expect(analysePhoto(photo).warning).toBe(expectedWarning);
  });
});

describe('the live outline', () => {
  async function renderFrame(content: string) {
    return extractGreenChannel(
      await renderPhoto(content, {applyEffect: image => image.resize(120)}),
    );
  }

  it('follows a receipt', async () => {
    const {element, corners} = createReceipt({degrees: 10});

    const {outline} = trackOutline(INITIAL_OUTLINE_STATE, await renderFrame(element));

    expect(getOverlap(outline?.corners, corners)).toBeGreaterThan(0.95);
  });

  it('disappears on the third frame without a receipt', async () => {
    const emptyFrame = await renderFrame('');
    let state = trackOutline(INITIAL_OUTLINE_STATE, await renderFrame(createReceipt().element));

    const visibility = [1, 2, 3].map(
      () => (state = trackOutline(state, emptyFrame)).outline !== null,
    );

    expect(visibility).toEqual([true, true, false]);
  });
});

it('returns no corner outside a frame of any size and content', () => {
  const side = fc.integer({min: 1, max: 40});
  fc.assert(
    fc.property(
      side,
      side,
      fc.uint8Array({minLength: 1, maxLength: 50}),
      (width, height, pattern) => {
        const pixels = Uint8Array.from(
          {length: width * height},
          (_, index) => pattern[index % pattern.length]!,
        );
        const corners = detectPage({pixels, width, height})?.corners ?? UNIT_QUAD;
        return corners.every(({x, y}) => x >= 0 && x <= 1 && y >= 0 && y <= 1);
      },
    ),
    {seed: 3, numRuns: 60},
  );
});
