import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

jest.mock('expo-document-picker');

/** With Node's Buffer in scope, @exodus/bytes would not choose the decoders that it uses on Hermes. */
const requireWithoutBuffer = (modulePath) => {
  const nodeBuffer = globalThis.Buffer;
  globalThis.Buffer = undefined;
  try {
    return jest.requireActual(modulePath);
  } finally {
    globalThis.Buffer = nodeBuffer;
  }
};

const documentPicker = requireWithoutBuffer('../../src/services/documentPicker').default;

const writeFile = (name, text, bufferEncoding) => {
  const file = new File(Paths.cache, name);
  file.write(Uint8Array.from(Buffer.from(text, bufferEncoding)));
  return file.uri;
};

test('describes the picked file, with its size on disk', async () => {
  const asset = { uri: writeFile('laps.csv', '20.15\n'), name: 'laps.csv', mimeType: 'text/csv' };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await documentPicker.pickDocument()).toEqual({ ...asset, sizeBytes: 6 });
});

test('resolves to null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickDocument()).toBeNull();
});

test('offers only the given types', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  await documentPicker.pickDocument(['application/pdf']);

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: ['application/pdf'] });
});

test.each([
  ['UTF-8', 'Zoë,20.15', 'utf8', 'utf-8'],
  ['UTF-16LE without a byte order mark', 'Zoë,20.15', 'utf16le', 'utf-16le'],
  ['UTF-8 by its byte order mark', '\uFEFFZoë,20.15', 'utf8', 'utf-16le'],
  ['UTF-16LE by its byte order mark', '\uFEFFZoë,20.15', 'utf16le', 'utf-8'],
])('decodes %s', async (_, text, bufferEncoding, encoding) => {
  const uri = writeFile('laps.txt', text, bufferEncoding);

  expect(await documentPicker.readText(uri, encoding)).toBe('Zoë,20.15');
});
