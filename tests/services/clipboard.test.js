import { getStringAsync } from 'expo-clipboard';

import clipboard from '../../src/services/clipboard';

jest.mock('expo-clipboard');

test('reads the clipboard as plain text', async () => {
  getStringAsync.mockResolvedValue('20.15\t19.8');

  expect(await clipboard.readText()).toBe('20.15\t19.8');
});
