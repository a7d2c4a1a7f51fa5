import { execFileSync } from 'node:child_process';

import { chooseOption, openTab, readSharedFile } from './support/actions';
import { expect, test } from './support/fixtures';
import { PYTHON_PATH } from '../dev/scripts/devServer';

const DAY_SURFACE = 'rgb(255, 255, 255)';
const NIGHT_SURFACE = 'rgb(22, 33, 31)';
// Node has no ZIP reader.
const READ_RECORDS_SCRIPT = `
import io, sys, zipfile
archive = zipfile.ZipFile(io.BytesIO(sys.stdin.buffer.read()))
sys.stdout.buffer.write(archive.read("records.json"))
`;

const readArchivedRecords = (archive) =>
  JSON.parse(execFileSync(PYTHON_PATH, ['-c', READ_RECORDS_SCRIPT], { input: archive }));

const getThemeCard = (page) => page.getByRole('radiogroup', { name: 'Theme' });

test('acceptance check 12: night colors apply at once and persist after a restart', async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(account, { colorScheme: 'light' });
  await openTab(page, 'Settings');
  await expect(page.getByRole('radio', { name: 'System' })).toBeChecked();
  await expect(getThemeCard(page)).toHaveCSS('background-color', DAY_SURFACE);

  await chooseOption(page, 'Night');

  await expect(getThemeCard(page)).toHaveCSS('background-color', NIGHT_SURFACE);
  await page.reload();
  await openTab(page, 'Settings');
  await expect(getThemeCard(page)).toHaveCSS('background-color', NIGHT_SURFACE);
});

test('a start in the night theme never shows the day background', async ({
  account,
  openDevice,
}) => {
  await account.updateRecord('users', account.user, { themePref: 'night' });
  const page = await openDevice(account, { colorScheme: 'light' });
  await page.addInitScript(() => {
    window.backgroundColors = new Set();
    new MutationObserver(() => {
      for (const element of document.querySelectorAll('div')) {
        window.backgroundColors.add(getComputedStyle(element).backgroundColor);
      }
    }).observe(document, { subtree: true, childList: true });
  });

  await page.reload();
  await page.getByRole('heading', { name: 'Garage', exact: true }).waitFor();

  const backgroundColors = await page.evaluate(() => [...window.backgroundColors]);
  expect(backgroundColors).toContain('rgb(12, 20, 19)');
  expect(backgroundColors).not.toContain('rgb(244, 246, 245)');
});

test('the theme reaches a second device', async ({ account, openDevice }) => {
  const page = await openDevice(account);
  const otherPage = await openDevice(account);
  await openTab(page, 'Settings');
  await openTab(otherPage, 'Settings');

  await chooseOption(page, 'Night');

  await expect(getThemeCard(otherPage)).toHaveCSS('background-color', NIGHT_SURFACE);
});

test('Export my data shares an archive with the records', async ({ account, openDevice }) => {
  await account.insertRecord('cars', { name: 'Buggy 8' });
  const page = await openDevice(account);
  await openTab(page, 'Settings');

  const archive = await readSharedFile(page, /^Export my data/);

  expect(readArchivedRecords(archive).cars).toMatchObject([{ name: 'Buggy 8' }]);
});
