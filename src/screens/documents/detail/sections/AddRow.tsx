import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button, type IconName} from '../../../../components';

interface AddRowProps {
  title: string;
  icon: IconName;
  onPress(): void;
}

/** The action at the end of a card. */
export function AddRow(props: AddRowProps): ReactElement {
  return <Button {...props} variant="text" size="small" style={styles.row} />;
}

const styles = StyleSheet.create({row: {minHeight: 48, justifyContent: 'flex-start'}});
