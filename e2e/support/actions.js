import { readFile } from 'node:fs/promises';

/** A string `name` matches exactly; pass a RegExp for a row whose name includes its details. */
export const getButton = (page, name) => page.getByRole('button', { name, exact: true });

export const getField = (page, name) => page.getByRole('textbox', { name, exact: true });

export const pressButton = (page, name) => getButton(page, name).click();

export const fillField = (page, name, text) => getField(page, name).fill(text);

export const chooseOption = (page, name) => page.getByRole('radio', { name, exact: true }).click();

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** `value` is YYYY-MM-DD for a date, or HH:mm for a time. */
export const pickDate = async (page, label, value) => {
  await pressButton(page, new RegExp(`^${label}:`));
  await page.getByLabel('Picker').fill(value);
  await pressButton(page, 'Done');
};

/** Presses a button that opens a file picker, and picks `files` (paths or buffers). */
export const pickFiles = async (page, buttonName, files) => {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await chooser.setFiles(files);
};

/** Presses a button that shares a file, and returns the file's content. */
export const readSharedFile = async (page, buttonName) => {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  return readFile(await download.path());
};

export const signIn = async (page, { email, password }) => {
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
  await page.getByRole('tab', { name: 'Garage' }).waitFor();
};

export const setOffline = async (page, isOffline) => {
  await page.context().setOffline(isOffline);
  // Chromium omits this event for a page that was loaded while offline.
  if (!isOffline) await page.evaluate(() => window.dispatchEvent(new Event('online')));
};
