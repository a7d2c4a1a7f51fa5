import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import ScreenStack from './ScreenStack';
import SignedInNavigator from './SignedInNavigator';
import OverlayHost from '../components/modals/OverlayHost';
import Toast from '../components/overlays/Toast';
import { useTheme } from '../contexts/ThemeContext';
import useStartup from '../hooks/useStartup';
import { AUTH_ROUTES } from './routes/accountRoutes';
import StartupErrorScreen from '../screens/auth/StartupErrorScreen';
import { selectAuth } from '../store/auth/authSlice';

const buildNavigationTheme = ({ isDark, colors }) => ({
  ...DefaultTheme,
  dark: isDark,
  colors: { ...DefaultTheme.colors, background: colors.background, card: colors.brand },
});

const RootNavigator = () => {
  const theme = useTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  const { status } = useSelector(selectAuth);
  const isReady = useStartup();

  if (!isReady) return null;
  if (status === 'startupFailed') return <StartupErrorScreen />;

  return (
    <NavigationContainer key={status} theme={navigationTheme}>
      <OverlayHost>
        {status === 'signedIn' ? <SignedInNavigator /> : <ScreenStack routes={AUTH_ROUTES} />}
      </OverlayHost>
      <Toast />
    </NavigationContainer>
  );
};

export default RootNavigator;
