import { requireNativeModule } from 'expo';

import speech from '../../src/services/speech';

jest.mock('expo-modules-core', () =>
  require('../support/nativeModules').mockNativeModules({
    ExpoSpeech: {
      speak: jest.fn(),
      stop: jest.fn(),
      addListener: jest.fn(),
      listenerCount: () => 0,
    },
  }),
);

const nativeModule = requireNativeModule('ExpoSpeech');

test('speaks English in an audio session of its own', () => {
  speech.speakText('19.2');

  expect(nativeModule.speak).toHaveBeenCalledWith(expect.any(String), '19.2', {
    language: 'en',
    useApplicationAudioSession: false,
  });
});

test('stops speaking', async () => {
  await speech.stopSpeaking();

  expect(nativeModule.stop).toHaveBeenCalledTimes(1);
});
