import { execFileSync } from 'node:child_process';

/** Returns the Info.plist, and Android's manifest and strings, after every config plugin has run. */
const readNativeConfig = (appVariant) => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, APP_VARIANT: appVariant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const { ios, android } = JSON.parse(output)._internal.modResults;
  return {
    infoPlist: ios.infoPlist,
    manifest: android.manifest.manifest,
    strings: android.strings.resources.string,
  };
};

describe('a release build', () => {
  const { infoPlist, manifest, strings } = readNativeConfig('');

  test('forbids cleartext on iOS', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
  });

  test('forbids cleartext on Android', () => {
    expect(manifest.application[0].$['android:usesCleartextTraffic']).toBe('false');
  });

  test('describes each iOS permission that the app can request', () => {
    expect(infoPlist).toMatchObject({
      NSCameraUsageDescription: expect.stringContaining('Rostrum'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('Rostrum'),
      // The share sheet requests it for Save Image.
      NSPhotoLibraryAddUsageDescription: expect.stringContaining('Rostrum'),
    });
  });

  test('does not mirror its English screens on a right-to-left Android phone', () => {
    const setting = strings.find(({ $ }) => $.name === 'ExpoLocalization_supportsRTL');

    expect(setting._).toBe('false');
  });

  test('declares only the Android permissions that the app needs', () => {
    const permissions = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']);

    expect(permissions.sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
      // expo-image-picker needs it to open the camera before Android 10.
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });
});

test('an iOS development build allows cleartext on the local network only', () => {
  const { infoPlist } = readNativeConfig('development');

  expect(infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});
