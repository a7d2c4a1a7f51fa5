import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import sharing from '../../src/services/sharing';

jest.mock('expo-sharing');

const DOWNLOAD = {
  url: 'https://api.example.com/account/export',
  fileName: 'rostrum.zip',
  mimeType: 'application/zip',
  headers: { Authorization: 'Bearer access' },
};

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

const failDownload = (message) =>
  jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_, file) => {
    file.write('partial content');
    throw new Error(message);
  });

afterEach(() => Paths.cache.list().forEach((entry) => entry.delete()));

test('shares text with the system sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});

  await sharing.shareText('Join with ACDE3467');

  expect(share).toHaveBeenCalledWith({ message: 'Join with ACDE3467' });
});

test.each([
  ['text', { content: 'lap,ms' }],
  ['base64', { content: 'bGFwLG1z', encoding: 'base64' }],
])('shares %s content as a file', async (_, contentProps) => {
  await sharing.shareFile({ fileName: 'laps.csv', mimeType: 'text/csv', ...contentProps });

  expect(await getSharedFile().text()).toBe('lap,ms');
});

test('shares a copy of a stored file under the given name', async () => {
  const source = new File(Paths.document, 'stored');
  source.write('%PDF');

  await sharing.shareFile({ fileName: 'rules.pdf', sourceUri: source.uri });

  expect(getSharedFile().name).toBe('rules.pdf');
  expect(await getSharedFile().text()).toBe('%PDF');
});

test.each([
  ['1/8 Final: A?.csv', '1-8-Final-A-.csv'],
  ['Rules [v1.2]^.pdf', 'Rules-v1.2-.pdf'],
])('replaces the reserved characters in %s', async (fileName, expectedName) => {
  await sharing.shareFile({ fileName, content: '' });

  expect(getSharedFile().name).toBe(expectedName);
});

test('shortens a long file name and keeps its extension', async () => {
  await sharing.shareFile({ fileName: `${'🏁'.repeat(120)}.pdf`, content: '' });

  expect(getSharedFile().name).toBe(`${'🏁'.repeat(60)}.pdf`);
});

test('shares a downloaded file', async () => {
  await sharing.shareDownload(DOWNLOAD);

  expect(getSharedFile()).toMatchObject({ name: 'rostrum.zip', exists: true });
});

test('sends the headers with a download', async () => {
  const downloadFile = jest.spyOn(File, 'downloadFileAsync');

  await sharing.shareDownload(DOWNLOAD);

  expect(downloadFile.mock.lastCall[2].headers).toEqual({ Authorization: 'Bearer access' });
});

test.each([
  ['an iOS 401', 'Unable to download a file: response has status 401', { status: 401 }],
  ['an Android 401', 'Unable to download a file: response has status: 401', { status: 401 }],
  ['a lost connection', 'The network connection was lost.', { code: 'download_failed' }],
])('converts the download error for %s', async (_, message, expectedError) => {
  failDownload(message);

  await expect(sharing.shareDownload(DOWNLOAD)).rejects.toMatchObject(expectedError);
});

test('deletes the partial file of a failed download', async () => {
  failDownload('unexpected end of stream');

  await expect(sharing.shareDownload(DOWNLOAD)).rejects.toThrow();

  expect(new File(Paths.cache, 'rostrum.zip').exists).toBe(false);
});

test('clears shared and picked files from the cache directory', async () => {
  await sharing.shareFile({ fileName: 'laps.csv', content: 'lap,ms' });
  new Directory(Paths.cache, 'ImagePicker').create();

  await sharing.clearCache();

  expect(Paths.cache.list()).toEqual([]);
});

test('keeps the bundled fonts in the cache directory', async () => {
  const font = new File(Paths.cache, 'ExponentAsset-0a1b2c.ttf');
  font.write('font');

  await sharing.clearCache();

  expect(font.exists).toBe(true);
});
