export {makeStyles, useThemeMode} from '@rneui/themed';
export * from './AppThemeProvider';
export * from './metrics';
export * from './palettes';
export * from './typography';
export * from './useColors';
