import { Buffer } from 'node:buffer';

import { fillField, getButton, pressButton, setOffline } from './support/actions';
import { expect, test } from './support/fixtures';
import { addPhotos, CORRUPT_PHOTO, PHOTO_PATH } from './support/garageActions';

const addCarWithPhoto = async (page) => {
  await pressButton(page, 'Add your first car');
  await fillField(page, 'Name', 'Buggy 8');
  await addPhotos(page, [PHOTO_PATH]);
  await getButton(page, 'Photo 1').waitFor();
  await pressButton(page, 'Save');
};

const expectCoverPhoto = (page) =>
  expect(getButton(page, /^Buggy 8/).locator('img')).toHaveJSProperty('naturalWidth', 1600);

const waitForUploadedPath = async (account) => {
  await expect.poll(() => account.pullRecords('cars')).toHaveLength(1);
  const [car] = await account.pullRecords('cars');
  return car.photoPaths[0];
};

const downloadFile = async (account, filePath) =>
  Buffer.from(await account.api.sendRequest({ url: `/${filePath}`, responseType: 'arraybuffer' }));

/** Returns the image's size, and whether its top left pixel is sky. */
const inspectImage = (page, content) =>
  page.evaluate(
    async (bytes) => {
      const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const context = new OffscreenCanvas(1, 1).getContext('2d');
      context.drawImage(image, 0, 0);
      const [red, , blue] = context.getImageData(0, 0, 1, 1).data;
      return { width: image.width, height: image.height, isSkyAtTop: blue > red };
    },
    [...content],
  );

test('a photo added offline survives a restart and appears on another device', async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(account);
  const secondPage = await openDevice(account);
  await getButton(page, 'Add your first car').waitFor();
  await setOffline(page, true);
  await addCarWithPhoto(page);
  await expectCoverPhoto(page);

  await page.reload();
  await expectCoverPhoto(page);
  await setOffline(page, false);

  await expectCoverPhoto(secondPage);
});

test('a photo seen once is available offline', async ({ account, openDevice }) => {
  await addCarWithPhoto(await openDevice(account));
  const secondPage = await openDevice(account);
  await expectCoverPhoto(secondPage);

  await setOffline(secondPage, true);
  await secondPage.reload();

  await expectCoverPhoto(secondPage);
});

test('a photo is uploaded upright, with a long edge of 1600 px', async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(account);

  await addCarWithPhoto(page);

  const content = await downloadFile(account, await waitForUploadedPath(account));
  expect(await inspectImage(page, content)).toEqual({
    width: 1600,
    height: 1200,
    isSkyAtTop: true,
  });
});

test('a photo is uploaded without its EXIF location', async ({ account, openDevice }) => {
  await addCarWithPhoto(await openDevice(account));

  const content = await downloadFile(account, await waitForUploadedPath(account));

  expect(content.includes('Exif\0\0')).toBe(false);
});

test('another user’s request for a photo is refused', async ({
  account,
  createAccount,
  openDevice,
}) => {
  await addCarWithPhoto(await openDevice(account));
  const filePath = await waitForUploadedPath(account);

  const download = downloadFile(await createAccount(), filePath);

  await expect(download).rejects.toMatchObject({ status: 404 });
});

test('a corrupt photo is refused with a message', async ({ account, openDevice }) => {
  const page = await openDevice(account);
  await pressButton(page, 'Add your first car');

  await addPhotos(page, [CORRUPT_PHOTO]);

  await expect(page.getByRole('alert')).toHaveText(/^That file is damaged/);
});

test('a double tap zooms a photo in the viewer', async ({ account, openDevice }) => {
  const page = await openDevice(account);
  await addCarWithPhoto(page);
  await pressButton(page, /^Buggy 8/);
  await pressButton(page, 'View photos');
  const photo = page.getByRole('dialog').getByRole('img', { name: 'Photo' });

  await photo.dblclick();

  await expect.poll(async () => (await photo.boundingBox()).width).toBe(975);
});
