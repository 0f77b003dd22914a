export { makeStyles, useTheme, type Theme } from './useTheme';
