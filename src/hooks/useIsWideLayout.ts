import {useWindowDimensions} from 'react-native';

const WIDE_LAYOUT_MIN_WIDTH = 768;

/** Returns true when the window is wide enough for the tablet layout. */
export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}
