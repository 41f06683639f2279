/** Colours that are the same in both modes. */
const FIXED_COLORS = {
  primary: '#1976d2',
  /** Text and icons on `primary`, `danger`, `inverse` and `viewer`. */
  onPrimary: '#ffffff',
  danger: '#c62828',
  warningAccent: '#ff9800',
  inverse: '#33383d',
  /** The surface behind page images. */
  viewer: '#2b2e32',
  /** The surface around the viewfinder. */
  camera: '#000000',
  cameraOverlay: 'rgba(0, 0, 0, 0.7)',
  pageOutline: '#42a5f5',
  pageOutlineFill: 'rgba(66, 165, 245, 0.14)',
  scrim: 'rgba(0, 0, 0, 0.5)',
  shadow: 'rgba(0, 0, 0, 0.12)',
  paper: '#fbfaf6',
  paperEdge: '#e2e0d8',
  paperLine: '#c2c0b8',
  paperInk: '#77756e',
};

export const LIGHT_PALETTE = {
  ...FIXED_COLORS,
  primaryText: '#1565c0',
  primaryTint: '#e8f1fb',
  background: '#f5f5f5',
  card: '#ffffff',
  border: '#e4e6e9',
  text: '#212529',
  textSecondary: '#666c73',
  neutralTint: '#edeff1',
  successText: '#1e7a34',
  successTint: '#e6f4e9',
  warningText: '#9a5400',
  warningTint: '#fff3dc',
  errorText: '#c62828',
  errorTint: '#fdeaea',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

export const DARK_PALETTE: Palette = {
  ...FIXED_COLORS,
  primaryText: '#7db8f5',
  primaryTint: '#17293c',
  background: '#121212',
  card: '#1e1e1e',
  border: '#303234',
  text: '#ececec',
  textSecondary: '#a0a4a8',
  neutralTint: '#2b2d2f',
  successText: '#7fd08f',
  successTint: '#18301e',
  warningText: '#ffbd66',
  warningTint: '#382a12',
  errorText: '#ff8a80',
  errorTint: '#3b1c1c',
};

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'error';

export const TONE_COLORS: Record<Tone, {text: ColorName; tint: ColorName}> = {
  neutral: {text: 'textSecondary', tint: 'neutralTint'},
  primary: {text: 'primaryText', tint: 'primaryTint'},
  success: {text: 'successText', tint: 'successTint'},
  warning: {text: 'warningText', tint: 'warningTint'},
  error: {text: 'errorText', tint: 'errorTint'},
};
