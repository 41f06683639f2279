import {useWindowDimensions} from 'react-native';

const LARGE_TEXT_MIN_SCALE = 1.4;

/** Returns true when the system's text size is too large for texts to share a row. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_MIN_SCALE;
}
