import { randomUUID } from 'node:crypto';

import { registerAccount } from '../../dev/apiAccount';
import { createDeviceStandIns } from '../../dev/standIns/deviceStandIns';
import { createMemoryFileStore } from '../../dev/standIns/memoryFileStore';
import { createMemoryServer } from '../../dev/standIns/memoryServer';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { createApiClient } from '../../src/services/apiClient';
import clock from '../../src/services/clock';

const createConnectivity = () => {
  const listeners = new Set();
  const connectivity = {
    isOnline: true,
    setOnline: (isOnline) => {
      connectivity.isOnline = isOnline;
      listeners.forEach((listener) => listener());
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return connectivity;
};

/** Creates the services of one app start. Pass `previousServices` to keep the device's storage. */
export const createTestServices = (server, previousServices = {}) => {
  const {
    storage = createMemoryStorage(),
    secureStore = createMemoryStorage(),
    fileStore = createMemoryFileStore(),
  } = previousServices;
  const connectivity = createConnectivity();
  const adapter = (request) =>
    connectivity.isOnline
      ? server.handleRequest(request)
      : Promise.reject(new Error('Network Error'));

  return {
    ...createDeviceStandIns(),
    api: createApiClient({ baseUrl: 'https://api.example.com', secureStore, adapter }),
    clipboard: { readText: jest.fn() },
    clock: { ...clock },
    connectivity,
    datePicker: { openDialog: jest.fn() },
    documentPicker: { pickDocument: jest.fn(), readText: jest.fn() },
    fileStore,
    live: { openSocket: server.openSocket },
    pdfViewer: { PdfView: jest.fn(() => null) },
    photoPicker: { takePhoto: jest.fn(), choosePhotos: jest.fn() },
    printing: { printHtml: jest.fn() },
    secureStore,
    sharing: {
      shareText: jest.fn(),
      shareFile: jest.fn(),
      shareDownload: jest.fn(),
      clearCache: jest.fn(),
    },
    storage,
    system: {
      createId: randomUUID,
      getAppVersion: () => '1.0.0',
      getCurrencyCode: () => 'USD',
      getFirstWeekday: () => 0,
      openSettings: jest.fn(),
      setColorScheme: jest.fn(),
    },
  };
};

export const createServerWithAccount = async () => {
  const server = createMemoryServer();
  return { server, account: await registerAccount({ adapter: server.handleRequest }) };
};
