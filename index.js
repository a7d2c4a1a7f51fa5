import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import App from './App';
import { API_URL } from './config';
import { createApiClient } from './src/services/apiClient';
import clipboard from './src/services/clipboard';
import clock from './src/services/clock';
import connectivity from './src/services/connectivity';
import datePicker from './src/services/datePicker';
import documentPicker from './src/services/documentPicker';
import fileStore from './src/services/fileStore';
import haptics from './src/services/haptics';
import keepAwake from './src/services/keepAwake';
import { createLiveConnection } from './src/services/liveConnection';
import { createNotifications } from './src/services/notifications';
import pdfViewer from './src/services/pdfViewer';
import photoPicker from './src/services/photoPicker';
import printing from './src/services/printing';
import { createPushService } from './src/services/pushService';
import scanner from './src/services/scanner';
import secureStore from './src/services/secureStore';
import sharing from './src/services/sharing';
import speech from './src/services/speech';
import system from './src/services/system';

const api = createApiClient({ baseUrl: API_URL, secureStore });

const services = {
  api,
  clipboard,
  clock,
  connectivity,
  datePicker,
  documentPicker,
  fileStore,
  haptics,
  keepAwake,
  live: createLiveConnection({ baseUrl: API_URL }),
  notifications: createNotifications(),
  pdfViewer,
  photoPicker,
  printing,
  push: createPushService({ api }),
  scanner,
  sharing,
  speech,
  storage: AsyncStorage,
  system,
};

SplashScreen.preventAutoHideAsync();
registerRootComponent(() => <App services={services} />);
