import { act, screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';

import { buildRecord } from '../../dev/recordFactory';
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderSignedInApp,
} from '../support/renderApp';

const ITEM = buildRecord('gearItems', { name: 'Glow igniter' });
const UNKNOWN_CODE = '4548565373891';

const openScanner = async ({ isPermissionGranted = true } = {}) => {
  const { account, services } = await renderSignedInApp({ gearItems: [ITEM] });
  services.scanner.isPermissionGranted = isPermissionGranted;
  await openTab('Gear');
  await pressButton('Scan');

  /** Delivers one frame per code, all before the next render. */
  const scanFrames = async (...codes) => {
    const { onScan } = services.scanner.camera;
    await act(async () => codes.forEach((code) => onScan(code)));
    await advanceTime(600);
  };
  return { account, services, scanFrames };
};

const changeAppState = (state) =>
  act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));

beforeEach(() => AppState.addEventListener.mockClear());

test('a known code opens its item', async () => {
  const { scanFrames } = await openScanner();

  await scanFrames(ITEM.code);

  expect(screen.getByRole('heading', { name: 'Glow igniter' })).toBeOnTheScreen();
});

test('handles only the first of many frames', async () => {
  const { services, scanFrames } = await openScanner();

  await scanFrames(ITEM.code, ITEM.code, UNKNOWN_CODE);

  expect(services.haptics.playedEffects).toEqual(['success']);
  expect(screen.queryByText('New item')).toBeNull();
});

test('saves a new item with the scanned code exactly', async () => {
  const { account, scanFrames } = await openScanner();
  await scanFrames(' Lot 7 ');

  await fillField('Name', 'Clutch shoes');
  await pressButton('Save');

  expect(await account.pullRecords('gearItems')).toContainEqual(
    expect.objectContaining({ name: 'Clutch shoes', code: ' Lot 7 ' }),
  );
});

test('treats a link as a code and does not open it', async () => {
  const { scanFrames } = await openScanner();

  await scanFrames('https://example.com/part');

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('https://example.com/part');
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test('refuses an overlong code', async () => {
  const { scanFrames } = await openScanner();

  await scanFrames('7'.repeat(257));

  expect(screen.getByRole('alert')).toHaveTextContent(/too long/);
});

test('scans again after a misread', async () => {
  const { scanFrames } = await openScanner();

  await scanFrames('', ITEM.code);

  expect(screen.getByRole('heading', { name: 'Glow igniter' })).toBeOnTheScreen();
});

test('ignores a canceled code that is still in view', async () => {
  const { scanFrames } = await openScanner();
  await scanFrames(UNKNOWN_CODE);
  await pressButton('Cancel');

  await scanFrames(UNKNOWN_CODE);

  expect(screen.queryByText('New item')).toBeNull();
});

test('scans a canceled code again after two seconds', async () => {
  const { scanFrames } = await openScanner();
  await scanFrames(UNKNOWN_CODE);
  await pressButton('Cancel');

  await advanceTime(2000);
  await scanFrames(UNKNOWN_CODE);

  expect(screen.getByText('New item')).toBeOnTheScreen();
});

test('scans another code at once after a cancel', async () => {
  const { scanFrames } = await openScanner();
  await scanFrames(UNKNOWN_CODE);
  await pressButton('Cancel');

  await scanFrames(ITEM.code);

  expect(screen.getByRole('heading', { name: 'Glow igniter' })).toBeOnTheScreen();
});

test('turns the torch on', async () => {
  const { services } = await openScanner();

  await pressControl('switch', 'Flashlight');

  expect(services.scanner.camera.isTorchOn).toBe(true);
});

test.each([
  ['an item', ITEM.code],
  ['the form', UNKNOWN_CODE],
])('the camera is off behind %s', async (_, code) => {
  const { services, scanFrames } = await openScanner();

  await scanFrames(code);

  expect(services.scanner.camera).toBeNull();
});

test('the camera is off in the background', async () => {
  const { services } = await openScanner();

  await changeAppState('background');

  expect(services.scanner.camera).toBeNull();
});

test('the camera starts again on return from an item', async () => {
  const { services, scanFrames } = await openScanner();
  await scanFrames(ITEM.code);

  await pressButton('Back');

  expect(services.scanner.camera).not.toBeNull();
});

test('Retry starts a camera that failed', async () => {
  const { services } = await openScanner();
  act(() => services.scanner.camera.onError());

  await pressButton('Retry');

  expect(services.scanner.camera).not.toBeNull();
});

test('links to the system settings when the permission is denied', async () => {
  const { services } = await openScanner({ isPermissionGranted: false });

  await pressButton('Open settings');

  expect(services.system.openSettings).toHaveBeenCalledTimes(1);
});

test('starts the camera on return from the settings with the permission granted', async () => {
  const { services } = await openScanner({ isPermissionGranted: false });
  await changeAppState('background');

  services.scanner.isPermissionGranted = true;
  await changeAppState('active');

  expect(services.scanner.camera).not.toBeNull();
});
