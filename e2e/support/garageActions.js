import { Buffer } from 'node:buffer';

import { fillField, pickFiles, pressButton } from './actions';

/**
 * A drawing of 2400 by 1800 pixels, with sky at the top. It is stored on its side, with an EXIF
 * orientation and a GPS position.
 */
export const PHOTO_PATH = 'e2e/fixtures/rotatedWithLocation.jpg';

export const CORRUPT_PHOTO = {
  name: 'corrupt.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from('not an image'),
};

export const addPhotos = async (page, files) => {
  await pressButton(page, 'Add photo');
  await pickFiles(page, 'Choose from gallery', files);
};

/** Starts on the car screen, with or without entries. */
export const openLogForm = (page) => pressButton(page, /^Add (a log|your first) entry$/);

export const logRunTime = async (page, title, runMinutes) => {
  await openLogForm(page);
  await fillField(page, 'Title', title);
  await fillField(page, 'Run time', String(runMinutes));
  await pressButton(page, 'Save');
};
