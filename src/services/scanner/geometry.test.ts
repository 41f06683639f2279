import fc from 'fast-check';
import {
  containsPoint,
  denormaliseQuad,
  getCorner,
  getDistance,
  getIntersectionOverUnion,
  isConvexQuad,
  mapQuad,
  offsetQuad,
  orderCorners,
  type Point,
  UNIT_QUAD,
} from './geometry';
import {
  applyHomography,
  createHomography,
  estimateAspectRatio,
  invertHomography,
} from './homography';
import {moveCorner, planRendering} from './pageLayout';
import {mapOutlineToPhoto} from './viewfinder';

fc.configureGlobal({seed: 3, numRuns: 100});

const createRatio = (min: number, max: number) =>
  fc.integer({min: min * 1000, max: max * 1000}).map(value => value / 1000);
const inset = fc.record({x: createRatio(0, 0.2), y: createRatio(0, 0.2)});
const anyQuad = fc.array(inset, {minLength: 4, maxLength: 4}).map(insets =>
  mapQuad(UNIT_QUAD, ({x, y}, index) => ({
    x: Math.abs(x - insets[index]!.x),
    y: Math.abs(y - insets[index]!.y),
  })),
);
const anyPoint = fc.record({x: createRatio(0, 1), y: createRatio(0, 1)});
const anySize = fc.record({
  width: fc.integer({min: 300, max: 8000}),
  height: fc.integer({min: 300, max: 8000}),
});

function expectSamePoint(actual: Point, expected: Point) {
  expect(getDistance(actual, expected)).toBeLessThan(1e-6);
}

describe('quads', () => {
  it('orders corners the same from any starting corner and direction', () => {
    fc.assert(
      fc.property(anyQuad, fc.nat(3), fc.constantFrom(1, -1), (quad, start, direction) => {
        expect(
          orderCorners(mapQuad(quad, (_, index) => getCorner(quad, start + direction * index))),
        ).toEqual(quad);
      }),
    );
  });

  it('keeps every corner inside an outward offset', () => {
    fc.assert(
      fc.property(anyQuad, quad =>
        quad.every(corner => containsPoint(offsetQuad(quad, 0.01), corner)),
      ),
    );
  });

  it('gives a third as the intersection over union of half-overlapping squares', () => {
    const shifted = mapQuad(UNIT_QUAD, ({x, y}) => ({x: x + 0.5, y}));

    expect(getIntersectionOverUnion(UNIT_QUAD, shifted)).toBeCloseTo(1 / 3);
  });

  it('stays convex and inside the photo through any corner drags', () => {
    const target = fc.record({x: createRatio(-1, 2), y: createRatio(-1, 2)});
    fc.assert(
      fc.property(fc.array(fc.tuple(fc.nat(3), target)), drags => {
        const quad = drags.reduce(
          (corners, [index, point]) => moveCorner(corners, index, point),
          UNIT_QUAD,
        );
        return isConvexQuad(quad) && quad.every(corner => containsPoint(UNIT_QUAD, corner));
      }),
    );
  });
});

describe('homography', () => {
  it('maps a point back through its inverse', () => {
    fc.assert(
      fc.property(anyQuad, anyPoint, (quad, point) => {
        const homography = createHomography(quad);
        expectSamePoint(
          applyHomography(invertHomography(homography), applyHomography(homography, point)),
          point,
        );
      }),
    );
  });

  it('recovers the proportions of a tilted page', () => {
    const tilt = Math.PI / 5;
    const quad = mapQuad(UNIT_QUAD, corner => {
      const pageY = (corner.y - 0.5) * 2;
      const scale = 3200 / (3 - pageY * Math.sin(tilt));
      return {x: 1500 + (corner.x - 0.5) * scale, y: 2000 + pageY * Math.cos(tilt) * scale};
    });

    expect(estimateAspectRatio(quad, {width: 3000, height: 4000})).toBeCloseTo(0.5);
  });
});

describe('planRendering', () => {
  it('maps the crop onto the output, turned clockwise', () => {
    fc.assert(
      fc.property(anyQuad, fc.nat(3), anySize, (corners, quarterTurns, photoSize) => {
        const plan = planRendering(corners, quarterTurns, photoSize);
        denormaliseQuad(corners, photoSize).forEach((corner, index) =>
          expectSamePoint(
            applyHomography(plan.transform, corner),
            getCorner(denormaliseQuad(UNIT_QUAD, plan), index + quarterTurns),
          ),
        );
      }),
    );
  });

  it.each([
    ['keeps a small photo at its size', {width: 600, height: 800}, {width: 600, height: 800}],
    [
      'limits a large photo to 4 megapixels',
      {width: 6000, height: 6000},
      {width: 2000, height: 2000},
    ],
    [
      'limits a long receipt to 4096 pixels',
      {width: 1000, height: 8192},
      {width: 500, height: 4096},
    ],
  ])('%s', (_, photoSize, expectedSize) => {
    expect(planRendering(UNIT_QUAD, 0, photoSize)).toMatchObject(expectedSize);
  });
});

describe('mapOutlineToPhoto', () => {
  it('returns null for a photo that is rotated against the screen', () => {
    const outline = {
      corners: UNIT_QUAD,
      viewfinderSize: {width: 3, height: 4},
      isScreenLandscape: false,
    };

    expect(mapOutlineToPhoto(outline, {width: 400, height: 300})).toBeNull();
  });

  it('inverts the centre crop of the viewfinder at any aspect ratios', () => {
    fc.assert(
      fc.property(anyQuad, anySize, anySize, (corners, viewfinderSize, photoSize) => {
        const scale = Math.max(
          viewfinderSize.width / photoSize.width,
          viewfinderSize.height / photoSize.height,
        );
        const isScreenLandscape = photoSize.width > photoSize.height;
        mapOutlineToPhoto({corners, viewfinderSize, isScreenLandscape}, photoSize)!.forEach(
          ({x, y}, index) => {
            const displayed = {
              x: 0.5 + ((x - 0.5) * photoSize.width * scale) / viewfinderSize.width,
              y: 0.5 + ((y - 0.5) * photoSize.height * scale) / viewfinderSize.height,
            };
            expectSamePoint(displayed, getCorner(corners, index));
          },
        );
      }),
    );
  });
});
