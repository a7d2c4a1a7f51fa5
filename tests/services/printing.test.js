import { readFileSync } from 'node:fs';

import { requireNativeModule } from 'expo';

import printing from '../../src/services/printing';

jest.mock('expo-modules-core', () =>
  require('../support/nativeModules').mockNativeModules({
    ExpoPrint: { print: jest.fn() },
  }),
);

const nativeModule = requireNativeModule('ExpoPrint');

const rejectNextPrint = (code) =>
  nativeModule.print.mockRejectedValueOnce(Object.assign(new Error(code), { code }));

test('passes the document and its margins to the native module', async () => {
  await printing.printHtml('<p>Label</p>');

  expect(nativeModule.print).toHaveBeenLastCalledWith({
    html: '<p>Label</p>',
    margins: { top: 28, right: 28, bottom: 28, left: 28 },
  });
});

test('resolves when the user cancels the print dialog on iOS', async () => {
  rejectNextPrint('ERR_PRINT_INCOMPLETE');

  await expect(printing.printHtml('<p>Label</p>')).resolves.toBeUndefined();
});

test('rejects when the print job fails', async () => {
  rejectNextPrint('ERR_PRINTING_JOB_FAILED');

  await expect(printing.printHtml('<p>Label</p>')).rejects.toMatchObject({
    code: 'ERR_PRINTING_JOB_FAILED',
  });
});

// Expo derives the code ERR_PRINT_INCOMPLETE from this class name.
test('the installed library reports a cancellation as PrintIncompleteException', () => {
  const source = readFileSync('node_modules/expo-print/ios/ExpoPrintWithPrinter.swift', 'utf8');

  expect(source).toContain('promise.reject(PrintIncompleteException())');
});
