import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADIUS, useColors} from '../theme';
import {AppText} from './AppText';

function getInitials(name: string): string {
  const words = name
    .replace(/@.*/, '')
    .split(/[\s._-]+/)
    .filter(Boolean);
  return words
    .slice(0, 2)
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
}

interface AvatarProps {
  /** A person's name, an e-mail address or a workspace name. */
  name: string;
  size?: number;
  /** Uses the primary fill, which stays visible on a selected row. */
  isFilled?: boolean;
}

export function Avatar({name, size = 40, isFilled}: AvatarProps): ReactElement {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        {
          width: size,
          height: size,
          backgroundColor: isFilled ? colors.primary : colors.primaryTint,
        },
      ]}>
      <AppText
        variant={size > 48 ? 'heading' : 'label'}
        color={isFilled ? 'onPrimary' : 'primaryText'}
        allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill},
});
