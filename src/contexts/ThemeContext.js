import { createContext, useContext, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import {
  MD3DarkTheme,
  MD3LightTheme,
  ThemeProvider as PaperThemeProvider,
} from 'react-native-paper';
import { useSelector } from 'react-redux';

import { DAY_THEME, NIGHT_THEME } from '../constants/theme';
import { selectUser } from '../store/auth/authSlice';

const ThemeContext = createContext(DAY_THEME);

const buildPaperTheme = ({ isDark, colors: { primary, onPrimary, surface } }) => {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, primary, onPrimary, surface } };
};

export const ThemeProvider = ({ children }) => {
  const themePref = useSelector((state) => selectUser(state).themePref);
  const isSystemDark = useColorScheme() === 'dark';
  const isDark = themePref === 'system' ? isSystemDark : themePref === 'night';
  const theme = isDark ? NIGHT_THEME : DAY_THEME;
  const paperTheme = useMemo(() => buildPaperTheme(theme), [theme]);

  return (
    <ThemeContext value={theme}>
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
    </ThemeContext>
  );
};

export const useTheme = () => useContext(ThemeContext);
