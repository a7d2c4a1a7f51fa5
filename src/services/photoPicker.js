import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import CodedError from '../utils/CodedError';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

// Decoding applies the EXIF orientation, and encoding writes no metadata such as the location.
const convertPhoto = async (uri) => {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const longEdge = original.width >= original.height ? 'width' : 'height';
  const resized = await context
    .resize({ [longEdge]: Math.min(original[longEdge], MAX_EDGE_PIXELS) })
    .renderAsync();
  const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  [context, original, resized].forEach((nativeObject) => nativeObject.release());
  return result.uri;
};

// Sequential, because a decoded photo can take over 100 MB.
const convertPhotos = async ({ assets }) => {
  const uris = [];
  for (const asset of assets ?? []) {
    try {
      uris.push(await convertPhoto(asset.uri));
    } catch (error) {
      throw new CodedError('corrupt_file', `photo cannot be decoded: ${error.message}`);
    }
  }
  return uris;
};

/** Both functions resolve to the URIs of resized JPEG files, or to none when the user cancels. */
const photoPicker = {
  takePhoto: async () => {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) throw new CodedError('camera_permission_denied', 'camera permission is denied');
    return convertPhotos(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }));
  },

  choosePhotos: async (maxCount) =>
    convertPhotos(
      await ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
      }),
    ),
};

export default photoPicker;
