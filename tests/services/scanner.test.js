import { readFileSync } from 'node:fs';

import { render, screen } from '@testing-library/react-native';
import { requireNativeModule } from 'expo';

import scanner from '../../src/services/scanner';

jest.mock('expo-modules-core', () =>
  require('../support/nativeModules').mockNativeModules({
    ExpoCamera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  }),
);

const nativeModule = requireNativeModule('ExpoCamera');

/** Returns the props that the installed CameraView passes to its native view. */
const renderNativeProps = (props) => {
  render(<scanner.ScannerView {...props} />);
  return screen.root.props;
};

test.each([
  ['a QR code on iOS', { type: 'qr', data: 'rcm:1' }, 'rcm:1'],
  ['a structured QR code on Android', { type: 'qr', data: '555', raw: 'tel:555' }, 'tel:555'],
  [
    'UPC-A on Android',
    { type: 'upc_a', data: '036000291452', raw: '036000291452' },
    '036000291452',
  ],
  ['UPC-A on iOS', { type: 'ean13', data: '036000291452' }, '036000291452'],
  ['UPC-A padded to EAN-13', { type: 'ean13', data: '0036000291452' }, '036000291452'],
  ['EAN-13', { type: 'ean13', data: '4548565373891' }, '4548565373891'],
  ['a QR code of 13 digits', { type: 'qr', data: '0036000291452' }, '0036000291452'],
  ['a binary code on iOS', { type: 'qr' }, ''],
])('reads %s', (_, nativeEvent, expectedCode) => {
  const onScan = jest.fn();

  renderNativeProps({ onScan }).onBarcodeScanned({ nativeEvent });

  expect(onScan.mock.calls).toEqual([[expectedCode]]);
});

test('enables native scanning and the torch', () => {
  expect(renderNativeProps({ isTorchOn: true })).toMatchObject({
    barcodeScannerEnabled: true,
    enableTorch: true,
  });
});

test('reports a camera that fails to start', () => {
  const onError = jest.fn();

  renderNativeProps({ onError }).onMountError({ nativeEvent: { message: 'Camera in use' } });

  expect(onError).toHaveBeenCalledTimes(1);
});

test.each([
  ['iOS', 'ios/Current/BarcodeRecord.swift'],
  ['Android', 'android/src/main/java/expo/modules/camera/records/CameraRecords.kt'],
])('the installed library declares every requested barcode type on %s', (_, sourcePath) => {
  const identifiers = readFileSync(`node_modules/expo-camera/${sourcePath}`, 'utf8').match(/\w+/g);

  const { barcodeTypes } = renderNativeProps().barcodeScannerSettings;

  expect(barcodeTypes.filter((type) => !identifiers.includes(type))).toEqual([]);
});

test.each([
  ['requestPermission', 'requestCameraPermissionsAsync', true],
  ['requestPermission', 'requestCameraPermissionsAsync', false],
  ['hasPermission', 'getCameraPermissionsAsync', true],
  ['hasPermission', 'getCameraPermissionsAsync', false],
])('%s returns the result of %s: %s', async (methodName, nativeMethodName, granted) => {
  nativeModule[nativeMethodName].mockResolvedValueOnce({ granted });

  expect(await scanner[methodName]()).toBe(granted);
});
