import { weakMapMemoize } from '@reduxjs/toolkit';
import { StyleSheet } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';

const createStyleSheet = weakMapMemoize((buildStyles, theme) =>
  StyleSheet.create(buildStyles(theme)),
);

/** Returns the styles of `buildStyles(theme)`, which is called once per theme. */
const useThemedStyles = (buildStyles) => createStyleSheet(buildStyles, useTheme());

export default useThemedStyles;
