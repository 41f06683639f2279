import type {Theme} from '@react-navigation/native';
import {useMemo} from 'react';
import {FONTS, useColors, useThemeMode} from '../theme';

const NAVIGATION_FONTS: Theme['fonts'] = {
  regular: {fontFamily: FONTS.regular, fontWeight: 'normal'},
  medium: {fontFamily: FONTS.medium, fontWeight: 'normal'},
  bold: {fontFamily: FONTS.semiBold, fontWeight: 'normal'},
  heavy: {fontFamily: FONTS.bold, fontWeight: 'normal'},
};

export function useNavigationTheme(): Theme {
  const {primaryText, background, card, text, border, primary} = useColors();
  const {mode} = useThemeMode();
  return useMemo(
    () => ({
      dark: mode === 'dark',
      colors: {primary: primaryText, background, card, text, border, notification: primary},
      fonts: NAVIGATION_FONTS,
    }),
    [mode, primaryText, background, card, text, border, primary],
  );
}
