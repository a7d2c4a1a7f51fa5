import { createContext, useContext, useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import {
  MD3DarkTheme,
  MD3LightTheme,
  ThemeProvider as PaperThemeProvider,
} from 'react-native-paper';
import { useSelector } from 'react-redux';

import { useServices } from './ServicesContext';
import { DAY_THEME, NIGHT_THEME } from '../constants/theme';
import { selectUser } from '../store/auth/authSlice';

const COLOR_SCHEMES_BY_PREFERENCE = { system: 'unspecified', day: 'light', night: 'dark' };

const ThemeContext = createContext(DAY_THEME);

const buildPaperTheme = ({ isDark, colors: { primary, onPrimary, surface } }) => {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, primary, onPrimary, surface } };
};

export const ThemeProvider = ({ children }) => {
  const { system } = useServices();
  const themePref = useSelector((state) => selectUser(state).themePref);
  const isSystemDark = useColorScheme() === 'dark';
  const isDark = themePref === 'system' ? isSystemDark : themePref === 'night';
  const theme = isDark ? NIGHT_THEME : DAY_THEME;
  const paperTheme = useMemo(() => buildPaperTheme(theme), [theme]);

  useEffect(() => {
    system.setColorScheme(COLOR_SCHEMES_BY_PREFERENCE[themePref]);
  }, [system, themePref]);

  return (
    <ThemeContext value={theme}>
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
    </ThemeContext>
  );
};

export const useTheme = () => useContext(ThemeContext);

/** Gives form fields focus and error colors that contrast with the brand color. */
export const OnBrandThemeProvider = ({ children }) => {
  const theme = useTheme();
  const onBrandTheme = useMemo(() => {
    const { highlight, onBrandDanger } = theme.colors;
    return { ...theme, colors: { ...theme.colors, primary: highlight, danger: onBrandDanger } };
  }, [theme]);

  return <ThemeContext value={onBrandTheme}>{children}</ThemeContext>;
};
