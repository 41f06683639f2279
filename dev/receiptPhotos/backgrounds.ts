type Colour = readonly [number, number, number];

export interface Background {
  colour: Colour;
  /** Returns the brightness factor at a point. The image's longer side measures 1. */
  getShade(x: number, y: number): number;
}

function getWoodShade(x: number, y: number): number {
  const grain = x + 0.012 * Math.sin(9 * y + 14 * x) + 0.05 * y;
  return 1 + 0.05 * Math.sin(150 * grain) * Math.sin(23 * grain) + 0.03 * Math.sin(610 * grain);
}

function getPlankShade(x: number, y: number): number {
  const position = 7 * (y + 0.15 * x);
  const isGap = position % 1 < 0.04;
  return isGap ? 0.4 : getWoodShade(y, x) + 0.12 * Math.sin(5 * Math.floor(position));
}

function getTileShade(x: number, y: number): number {
  return (5 * (x + 0.2 * y)) % 1 < 0.04 || (5 * (y - 0.2 * x + 1)) % 1 < 0.04 ? 0.65 : 1;
}

function getGinghamShade(x: number, y: number): number {
  return 1 - 0.2 * (Math.floor(22 * x) % 2) - 0.2 * (Math.floor(22 * y) % 2);
}

function getGraniteShade(x: number, y: number): number {
  const hash = Math.sin(127.1 * Math.floor(170 * x) + 311.7 * Math.floor(170 * y)) * 43_758.5;
  return 0.7 + 0.6 * (hash - Math.floor(hash));
}

export const BACKGROUNDS = {
  walnut: {colour: [122, 92, 66], getShade: getWoodShade},
  birch: {colour: [222, 198, 160], getShade: getWoodShade},
  planks: {colour: [160, 120, 80], getShade: getPlankShade},
  tiles: {colour: [176, 182, 186], getShade: getTileShade},
  gingham: {colour: [200, 170, 165], getShade: getGinghamShade},
  granite: {colour: [120, 118, 116], getShade: getGraniteShade},
  blackDesk: {colour: [34, 35, 38], getShade: () => 1},
  whiteDesk: {colour: [228, 226, 220], getShade: () => 1},
} satisfies Record<string, Background>;
