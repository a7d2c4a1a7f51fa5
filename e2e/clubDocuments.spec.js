import { getButton, pressButton, readSharedFile, setOffline } from './support/actions';
import {
  IMAGE_PATH,
  openClubSection,
  PDF_FILE,
  test,
  uploadDocument,
} from './support/clubFixtures';
import { expect } from './support/fixtures';

test('a member opens an image that an admin uploaded', async ({ account, member, openClub }) => {
  await uploadDocument(await openClub(account, 'Docs'), IMAGE_PATH);
  const page = await openClub(member, 'Docs');

  await pressButton(page, /^icon/);

  await expect(page.getByRole('img', { name: 'icon' })).toHaveJSProperty('naturalWidth', 1024);
});

test('a PDF that was seen once opens offline after a restart', async ({
  account,
  member,
  openClub,
}) => {
  await uploadDocument(await openClub(account, 'Docs'), PDF_FILE);
  const page = await openClub(member, 'Docs');
  await pressButton(page, /Club rules/);
  await page.getByTitle('PDF').waitFor();
  await setOffline(page, true);
  await page.reload();

  await openClubSection(page, 'Docs');
  await pressButton(page, /Club rules/);

  await expect(page.getByTitle('PDF')).toBeVisible();
  expect(await readSharedFile(page, 'Share document')).toEqual(PDF_FILE.buffer);
});

test('a PDF that was never seen opens when the connection returns', async ({
  account,
  member,
  openClub,
}) => {
  await uploadDocument(await openClub(account, 'Docs'), PDF_FILE);
  const page = await openClub(member, 'Docs');
  await getButton(page, /Club rules/).waitFor();
  await setOffline(page, true);
  await pressButton(page, /Club rules/);
  await page.getByText("Can't open this document").waitFor();

  await setOffline(page, false);

  await expect(page.getByTitle('PDF')).toBeVisible();
});

test('says why the server refused a truncated PDF', async ({ account, openClub }) => {
  const page = await openClub(account, 'Docs');

  await uploadDocument(page, { ...PDF_FILE, buffer: PDF_FILE.buffer.subarray(0, 100) });

  await expect(page.getByRole('alert')).toHaveText(
    "Upload failed. That file is damaged and can't be opened.",
  );
  expect(await account.pullRecords('clubDocuments')).toEqual([]);
});

test('an admin deletes a document for every member', async ({ account, member, openClub }) => {
  const page = await openClub(account, 'Docs');
  await uploadDocument(page, PDF_FILE);
  await expect.poll(() => member.pullRecords('clubDocuments')).toHaveLength(1);

  await pressButton(page, /Club rules/);
  await pressButton(page, 'More');
  await pressButton(page, 'Delete document');
  await pressButton(page, 'Delete');

  await expect.poll(() => member.pullRecords('clubDocuments')).toEqual([]);
});
