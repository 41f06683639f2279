import {type ReactElement, useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, Text, type TextProps} from 'react-native';
import {
  type ColorName,
  FONTS,
  type FontWeightName,
  TEXT_VARIANTS,
  type TextVariant,
  useColors,
} from '../theme';

/** As in the systems' own type scales, large type grows less than body text. */
const TITLE_SCALE_LIMITS: Partial<Record<TextVariant, number>> = {display: 1.3, title: 1.6};

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeightName;
  align?: 'left' | 'center' | 'right';
  /** Uses figures of equal width, for amounts and counters. */
  isTabular?: boolean;
}

/** A string with `role="alert"` is announced when it appears or changes. */
export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular,
  style,
  'aria-live': liveMode,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  const alertMessage = textProps.role === 'alert' ? textProps.children : null;

  // On a phone, the role alone announces nothing.
  useEffect(() => {
    if (typeof alertMessage === 'string') {
      AccessibilityInfo.announceForAccessibility(alertMessage);
    }
  }, [alertMessage]);

  return (
    <Text
      // Unlike `View`, the native `Text` ignores `aria-live`.
      accessibilityLiveRegion={liveMode === 'off' || alertMessage ? undefined : liveMode}
      maxFontSizeMultiplier={TITLE_SCALE_LIMITS[variant] ?? 2}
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
