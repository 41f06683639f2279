import fc from 'fast-check';
import {getInitialViewport, getRegionViewport, zoomViewport} from './viewport';

const LAYOUT = {view: {width: 400, height: 200}, aspectRatio: 2, initialWidthFraction: 1};

it('keeps the point under the fingers in place while zooming', () => {
  const viewport = zoomViewport(getInitialViewport(LAYOUT), 2, {x: 100, y: 50}, LAYOUT);

  expect(viewport).toEqual({x: -100, y: -50, width: 800});
});

it('zooms out no further than the whole page, centred', () => {
  const viewport = zoomViewport(getInitialViewport(LAYOUT), 0.01, {x: 0, y: 0}, LAYOUT);

  expect(viewport).toEqual({x: 150, y: 0, width: 100});
});

it('brings any region of any page fully into view', () => {
  const between = (min: number, max: number) => fc.double({min, max, noNaN: true});
  const regions = fc.record({
    x: between(0, 0.6),
    y: between(0, 0.95),
    width: between(0.01, 0.4),
    height: between(0.002, 0.05),
  });
  const property = fc.property(regions, between(0.5, 6), (region, aspectRatio) => {
    const {x, y, width} = getRegionViewport({...region, pageNumber: 1}, {...LAYOUT, aspectRatio});
    const height = width * aspectRatio;

    expect(Math.min(x + region.x * width, y + region.y * height)).toBeGreaterThan(-0.01);
    expect(x + (region.x + region.width) * width).toBeLessThan(400.01);
    expect(y + (region.y + region.height) * height).toBeLessThan(200.01);
  });

  fc.assert(property, {seed: 6});
});
