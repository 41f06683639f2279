import {type RefObject, useRef} from 'react';
import type {ScrollView, ScrollViewProps, View} from 'react-native';
import type {EditableFieldName} from '../../../../server/src/domain/documentState';

/** Leaves room for an error message that appears with the same render. */
const REVEAL_MARGIN = 40;

export interface FieldScroller {
  scrollViewProps: Pick<ScrollViewProps, 'onScroll' | 'onLayout' | 'scrollEventThrottle'> & {
    ref: RefObject<ScrollView | null>;
  };
  /** For the scroll view's only child. */
  contentRef: RefObject<View | null>;
  registerField(fieldName: EditableFieldName): (view: View | null) => void;
  /** Scrolls as little as it takes to show the field. */
  revealField(fieldName: EditableFieldName): void;
}

/** Also keeps `focusedField` in view when the keyboard shrinks the form. */
export function useFieldScroller(focusedField: EditableFieldName | null): FieldScroller {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const fieldViewsRef = useRef(new Map<EditableFieldName, View | null>());
  const visibleRangeRef = useRef({top: 0, height: 0});

  function revealField(fieldName: EditableFieldName): void {
    if (!contentRef.current) {
      return;
    }
    fieldViewsRef.current.get(fieldName)?.measureLayout(contentRef.current, (_x, y, _w, height) => {
      const visibleRange = visibleRangeRef.current;
      const minOffset = y + height + REVEAL_MARGIN - visibleRange.height;
      scrollViewRef.current?.scrollTo({y: Math.min(y, Math.max(minOffset, visibleRange.top))});
    });
  }

  return {
    contentRef,
    revealField,
    registerField: fieldName => view => {
      fieldViewsRef.current.set(fieldName, view);
    },
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 16,
      onScroll({nativeEvent}) {
        visibleRangeRef.current.top = nativeEvent.contentOffset.y;
      },
      onLayout({nativeEvent}) {
        visibleRangeRef.current.height = nativeEvent.layout.height;
        if (focusedField) {
          revealField(focusedField);
        }
      },
    },
  };
}
