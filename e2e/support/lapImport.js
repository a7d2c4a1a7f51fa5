import { openTab, pickFiles, pressButton } from './actions';

export const openAddLaps = async (page) => {
  await openTab(page, 'Racing');
  await pressButton(page, 'Add laps');
};

export const openLapFile = async (page, sourceName, name, buffer) => {
  await pressButton(page, 'Open file');
  await pickFiles(page, new RegExp(`^${sourceName}`), { name, mimeType: 'text/plain', buffer });
};

export const pasteLapText = async (page, text) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate((copiedText) => navigator.clipboard.writeText(copiedText), text);
  await pressButton(page, 'Paste');
};

/** Saves and waits for the sheet to close, since its preview repeats the session's figures. */
export const saveLaps = async (page) => {
  await pressButton(page, 'Save');
  await page.getByLabel('Laps to add').waitFor({ state: 'detached' });
};
