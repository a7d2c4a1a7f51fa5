import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import { getField, pressButton } from './actions';

/** Reads a PNG with a decoder that shares no code with the app's encoder. */
export const decodeQrCode = (pngBytes) => {
  const { data, width, height } = PNG.sync.read(pngBytes);
  return jsQR(new Uint8ClampedArray(data), width, height, { inversionAttempts: 'dontInvert' })
    ?.data;
};

/** Holds `code` in front of the scanner's stand-in, which reports it in every frame. */
export const scanCode = async (page, code) => {
  await getField(page, 'Code to scan').fill(code);
  await getField(page, 'Code to scan').press('Enter');
};

/** Presses a button that prints, and returns a page with the printed document. */
export const openPrintedDocument = async (page, buttonName) => {
  const [printedPage] = await Promise.all([
    page.waitForEvent('popup'),
    pressButton(page, buttonName),
  ]);
  await printedPage.setViewportSize({ width: 980, height: 1000 });
  await printedPage.getByRole('figure').first().waitFor();
  return printedPage;
};
