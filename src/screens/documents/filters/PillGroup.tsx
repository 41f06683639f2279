import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components';

interface PillGroupProps {
  title: string;
  /** Shown between the title and the pills. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function PillGroup({title, accessory, children}: PillGroupProps): ReactElement {
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <AppText role="heading" variant="caption" weight="semiBold" color="textSecondary">
        {title}
      </AppText>
      {accessory}
      <View style={styles.pills}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: {gap: 8, paddingTop: 4},
  pills: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
});
