import {useTheme} from '@rneui/themed';
import type {Palette} from './palettes';

export function useColors(): Palette {
  return useTheme().theme.colors;
}
