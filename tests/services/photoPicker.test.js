// Runs the JavaScript of expo-image-picker and expo-image-manipulator on native stand-ins.
// e2e/photos.spec.js checks the pixels and metadata of a converted photo.
import { ImageManipulator } from 'expo-image-manipulator';

import photoPicker from '../../src/services/photoPicker';
import { getNativeMock } from '../support/nativeModules';

const PICKED_RESULT = { canceled: false, assets: [{ uri: 'file:///original.heic' }] };

const getPickerMock = (functionName) => getNativeMock('ExponentImagePicker', functionName);

const stubPicker = ({ result = PICKED_RESULT, granted = true } = {}) => {
  getPickerMock('requestCameraPermissionsAsync').mockResolvedValue({ granted });
  getPickerMock('launchCameraAsync').mockResolvedValue(result);
  getPickerMock('launchImageLibraryAsync').mockResolvedValue(result);
};

const stubManipulator = (size = { width: 4000, height: 3000 }) => {
  const saveAsync = async ({ format }) => ({ uri: `file:///resized.${format}` });
  const context = {
    resize: jest.fn(() => context),
    renderAsync: jest.fn(async () => ({ ...size, saveAsync, release: jest.fn() })),
    release: jest.fn(),
  };
  ImageManipulator.manipulate = () => context;
  return context;
};

test.each(['takePhoto', 'choosePhotos'])('%s resolves to a converted JPEG', async (name) => {
  stubPicker();
  stubManipulator();

  expect(await photoPicker[name](1)).toEqual(['file:///resized.jpeg']);
});

test.each([
  [{ width: 4000, height: 3000 }, { width: 1600 }],
  [{ width: 3000, height: 4000 }, { height: 1600 }],
  [{ width: 800, height: 600 }, { width: 800 }],
])('resizes %j to %j', async (size, expectedSize) => {
  stubPicker();
  const context = stubManipulator(size);

  await photoPicker.choosePhotos(1);

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test('limits the gallery to images and to maxCount', async () => {
  stubPicker();
  stubManipulator();

  await photoPicker.choosePhotos(3);

  expect(getPickerMock('launchImageLibraryAsync')).toHaveBeenLastCalledWith({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    selectionLimit: 3,
  });
});

test('resolves to no photos when the user cancels', async () => {
  stubPicker({ result: { canceled: true, assets: null } });

  expect(await photoPicker.choosePhotos(1)).toEqual([]);
});

test('rejects when camera permission is denied', async () => {
  stubPicker({ granted: false });

  await expect(photoPicker.takePhoto()).rejects.toMatchObject({ code: 'camera_permission_denied' });
});

test('rejects a photo that cannot be decoded', async () => {
  stubPicker();
  stubManipulator().renderAsync.mockRejectedValue(new Error('cannot load image'));

  await expect(photoPicker.choosePhotos(1)).rejects.toMatchObject({ code: 'corrupt_file' });
});
