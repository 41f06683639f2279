import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import type {Size} from '../services/scanner/geometry';

/** Pass `onLayout` to a view. `size` is null until that view has been laid out. */
export function useLayoutSize(): {size: Size | null; onLayout(event: LayoutChangeEvent): void} {
  const [size, setSize] = useState<Size | null>(null);
  return {
    size,
    onLayout: ({nativeEvent: {layout}}) => setSize({width: layout.width, height: layout.height}),
  };
}
