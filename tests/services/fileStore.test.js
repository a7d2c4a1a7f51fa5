// Runs on the in-memory native module that expo-file-system ships for Jest.
import { File, Paths } from 'expo-file-system';

import fileStore from '../../src/services/fileStore';

const FILE_NAME = 'user/files/1';

const readBytes = async (name) => [...(await new File(await fileStore.getUri(name)).bytes())];

afterEach(() => fileStore.deleteDirectory('user'));

test('has no URI for a missing file', async () => {
  expect(await fileStore.getUri(FILE_NAME)).toBeNull();
});

test('moves a picked file into the document directory', async () => {
  const pickedFile = new File(Paths.cache, 'picked.jpg');
  pickedFile.write(Uint8Array.of(1, 2));

  await fileStore.importFile(pickedFile.uri, FILE_NAME);

  expect(await readBytes(FILE_NAME)).toEqual([1, 2]);
  expect(pickedFile.exists).toBe(false);
});

test('replaces a file that is written twice', async () => {
  await fileStore.writeBytes(FILE_NAME, Uint8Array.of(1));

  await fileStore.writeBytes(FILE_NAME, Uint8Array.of(2));

  expect(await readBytes(FILE_NAME)).toEqual([2]);
});

test('lists relative names, without the partial file of a finished write', async () => {
  await fileStore.writeBytes(FILE_NAME, Uint8Array.of(1));

  expect(await fileStore.listNames('user/files')).toEqual(['user/files/1']);
});

test('lists no names in a missing directory', async () => {
  expect(await fileStore.listNames('user/files')).toEqual([]);
});

test('refers to the file by URI in an upload', async () => {
  expect((await fileStore.getUploadPart(FILE_NAME)).uri).toBe('file:///mock/document/user/files/1');
});

describe.each([
  ['deleteFile', FILE_NAME],
  ['deleteDirectory', 'user'],
])('%s', (functionName, name) => {
  test('removes the file', async () => {
    await fileStore.writeBytes(FILE_NAME, Uint8Array.of(1));

    await fileStore[functionName](name);

    expect(await fileStore.getUri(FILE_NAME)).toBeNull();
  });

  test('accepts a name that does not exist', async () => {
    await expect(fileStore[functionName](name)).resolves.toBeUndefined();
  });
});
