import {type ReactElement, type Ref, useLayoutEffect, useRef} from 'react';
import {View, type ViewProps} from 'react-native';

interface ListCellProps extends ViewProps {
  index: number;
  ref?: Ref<View>;
}

/**
 * The `CellRendererComponent` of a FlashList whose data can shrink. A layout event can arrive after
 * its cell was recycled or unmounted, and FlashList throws when that cell's index no longer exists.
 */
export function ListCell({index: _index, onLayout, ...viewProps}: ListCellProps): ReactElement {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...viewProps} onLayout={event => onLayoutRef.current?.(event)} />;
}
