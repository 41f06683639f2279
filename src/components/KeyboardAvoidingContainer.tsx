import {type ReactElement, type ReactNode, useRef, useState} from 'react';
import {KeyboardAvoidingView, type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

interface KeyboardAvoidingContainerProps {
  children: ReactNode;
  /** Bottom padding of the content that the keyboard may cover, such as the safe area. */
  coveredInset?: number;
  style?: StyleProp<ViewStyle>;
}

/** Fills its parent and shrinks above the keyboard, whatever the height of the header above it. */
export function KeyboardAvoidingContainer({
  children,
  coveredInset = 0,
  style,
}: KeyboardAvoidingContainerProps): ReactElement {
  const containerRef = useRef<View>(null);
  const [windowOffset, setWindowOffset] = useState(0);

  function measureOffset(): void {
    containerRef.current?.measureInWindow((_, y) => setWindowOffset(y));
  }

  return (
    <View ref={containerRef} onLayout={measureOffset} style={[styles.fill, style]}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={windowOffset - coveredInset}
        style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
