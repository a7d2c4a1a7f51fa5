import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { OverlayProvider } from './src/contexts/OverlayContext';
import { ServicesProvider } from './src/contexts/ServicesContext';
import { ThemeProvider } from './src/contexts/ThemeContext';
import { ToastProvider } from './src/contexts/ToastContext';
import RootNavigator from './src/navigation/RootNavigator';
import { createAppStore } from './src/store/createAppStore';

const App = ({ services }) => {
  const [store] = useState(() => createAppStore(services));

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesProvider services={services}>
          <StoreProvider store={store}>
            <ThemeProvider>
              <ToastProvider>
                <OverlayProvider>
                  <StatusBar style="light" />
                  <RootNavigator />
                </OverlayProvider>
              </ToastProvider>
            </ThemeProvider>
          </StoreProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
