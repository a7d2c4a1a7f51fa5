// The browser preview: the real app, with stand-ins for the services that a browser lacks.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import App from '../App';
import { createApiClient } from '../src/services/apiClient';
import clipboard from '../src/services/clipboard';
import clock from '../src/services/clock';
import { createLiveConnection } from '../src/services/liveConnection';
import photoPicker from '../src/services/photoPicker';
import system from '../src/services/system';
import connectivity from './standIns/browser/connectivity';
import datePicker from './standIns/browser/datePicker';
import documentPicker from './standIns/browser/documentPicker';
import fileStore from './standIns/browser/fileStore';
import largeStorage from './standIns/browser/largeStorage';
import pdfViewer from './standIns/browser/pdfViewer';
import printing from './standIns/browser/printing';
import sharing from './standIns/browser/sharing';
import { createDeviceStandIns } from './standIns/deviceStandIns';

const baseUrl = process.env.EXPO_PUBLIC_PREVIEW_API_URL ?? window.location.origin;
// In a browser AsyncStorage holds 5 MB. Benchmarks with more data add `?largeStorage` to the URL.
const needsLargeStorage = new URLSearchParams(window.location.search).has('largeStorage');

const services = {
  ...createDeviceStandIns(),
  api: createApiClient({ baseUrl, secureStore: AsyncStorage }),
  clipboard,
  clock,
  connectivity,
  datePicker,
  documentPicker,
  fileStore,
  live: createLiveConnection({ baseUrl }),
  pdfViewer,
  photoPicker,
  printing,
  sharing,
  storage: needsLargeStorage ? largeStorage : AsyncStorage,
  system: {
    ...system,
    openSettings: () => console.info('system.openSettings'),
    setColorScheme: (colorScheme) => {
      document.documentElement.style.colorScheme =
        colorScheme === 'unspecified' ? 'light dark' : colorScheme;
    },
  },
};

// End-to-end tests and the browser console script the stand-ins through this global.
window.services = services;

registerRootComponent(() => <App services={services} />);
