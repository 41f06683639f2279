import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

export function ChoicePills({children}: {children: ReactNode}): ReactElement {
  return <View style={styles.pills}>{children}</View>;
}

const styles = StyleSheet.create({pills: {flexDirection: 'row', flexWrap: 'wrap', gap: 8}});
