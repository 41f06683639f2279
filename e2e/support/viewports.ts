export const VIEWPORTS = {
  small: {width: 320, height: 640},
  phone: {width: 390, height: 844},
  tablet: {width: 1180, height: 820},
};

export type ViewportName = keyof typeof VIEWPORTS;

export const SAFE_AREA_INSETS = {top: 44, bottom: 24};
