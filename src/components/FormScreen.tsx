import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {SCREEN_MARGIN} from '../theme';
import {ScrollScreen} from './ScrollScreen';

interface FormScreenProps {
  children: ReactNode;
  /** The submit button. */
  footer: ReactNode;
}

/** A `ScrollScreen` with spacing between its fields. */
export function FormScreen({children, footer}: FormScreenProps): ReactElement {
  return (
    <ScrollScreen footer={footer} contentStyle={styles.content}>
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({content: {gap: 16, paddingTop: SCREEN_MARGIN}});
