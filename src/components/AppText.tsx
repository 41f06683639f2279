import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {
  type ColorName,
  FONTS,
  type FontWeightName,
  TEXT_VARIANTS,
  type TextVariant,
  useColors,
} from '../theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeightName;
  align?: 'left' | 'center' | 'right';
  /** Uses figures of equal width, for amounts and counters. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        TEXT_VARIANTS[variant],
        {color: colors[color], textAlign: align},
        weight && {fontFamily: FONTS[weight]},
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({tabular: {fontVariant: ['tabular-nums']}});
