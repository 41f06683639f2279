import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import type {ColorName} from '../theme';
import {AppText} from './AppText';

interface SectionHeaderProps {
  title: string;
  /** Shown on the right, such as a count. */
  detail?: string;
  detailColor?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({
  title,
  detail,
  detailColor = 'textSecondary',
  style,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.header, style]}>
      <AppText
        role="heading"
        variant="caption"
        weight="semiBold"
        color="textSecondary"
        style={styles.title}>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="caption" weight="semiBold" color={detailColor}>
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', gap: 12, paddingHorizontal: 4, paddingTop: 18, paddingBottom: 8},
  title: {flex: 1},
});
