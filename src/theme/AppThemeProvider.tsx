import {createTheme, type CreateThemeOptions, ThemeProvider, type ThemeMode} from '@rneui/themed';
import type {ReactElement, ReactNode} from 'react';
import {DARK_PALETTE, LIGHT_PALETTE, type Palette} from './palettes';

declare module '@rneui/themed' {
  export interface Colors extends Palette {}
}

function createAppTheme(mode: ThemeMode): CreateThemeOptions {
  return createTheme({mode, lightColors: LIGHT_PALETTE, darkColors: DARK_PALETTE});
}

const THEMES = {light: createAppTheme('light'), dark: createAppTheme('dark')};

interface AppThemeProviderProps {
  mode: ThemeMode;
  children: ReactNode;
}

export function AppThemeProvider({mode, children}: AppThemeProviderProps): ReactElement {
  return <ThemeProvider theme={THEMES[mode]}>{children}</ThemeProvider>;
}
