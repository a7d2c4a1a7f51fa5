import { captureScreen } from './captureScreen';
import { buildRecord } from '../../dev/recordFactory';
import { fillField, getButton, openTab, pickFiles, pressButton } from '../support/actions';
import { test } from '../support/fixtures';
import { openPrintedDocument, scanCode } from '../support/labels';

const REMINDER_DELAY_MS = 3 * 24 * 60 * 60 * 1000;
const LONG_NAME =
  'Titanium turnbuckle set with captured ball ends for the front and rear camber links, 5 × 62 mm';

const GEAR_ROWS = [
  ['Receiver pack A', 'batteries', 2, 'Pit bag, top drawer'],
  ['Shorty 4S 6400', 'batteries', 3, 'LiPo safe'],
  ['Transponder', 'electronics', 1, 'In Buggy 8'],
  ['Glow plug P3', 'engines', 0, 'Engine box'],
  ['Reflex, green compound', 'tires', 12, 'Tire bag'],
  [
    LONG_NAME,
    'parts',
    99_999,
    'Garage, second shelf from the top, in the gray box behind the tire truer',
  ],
  ['Fuel, 25% nitro', 'fluids', 2, 'Garage'],
  ['Glow igniter', 'tools', 1, 'Pit bag, top drawer'],
];

const openGearTab = async (openDevice, account, rows) => {
  const gearItems = rows.map(([name, category, quantity, location]) =>
    buildRecord('gearItems', { name, category, quantity, location }),
  );
  await account.insertRecords({ gearItems });
  const page = await openDevice(account);
  await openTab(page, 'Gear');
  return { page, gearItems };
};

test('empty gear list and form', async ({ account, openDevice }) => {
  const { page } = await openGearTab(openDevice, account, []);
  await getButton(page, 'Add your first item').waitFor();
  await captureScreen(page, 'gear-empty');
  await pressButton(page, 'Add your first item');
  await fillField(page, 'Quantity', '1.5');
  await pressButton(page, 'Save');
  await captureScreen(page, 'gear-form-errors');
  await fillField(page, 'Name', 'Spare body shell');
  await fillField(page, 'Quantity', '0');
  await fillField(page, 'Notes', 'Order two before the regionals.');
  await pressButton(page, 'Add photo');
  await pickFiles(page, 'Choose from gallery', 'assets/icon.png');
  await getButton(page, 'Photo 1').waitFor();
  await pressButton(page, 'Save');
  await getButton(page, 'View photo').waitFor();
  await captureScreen(page, 'gear-item-photo');
});

test('gear list', async ({ account, openDevice }) => {
  const { page } = await openGearTab(openDevice, account, GEAR_ROWS);
  await getButton(page, 'Add an item').waitFor();
  await captureScreen(page, 'gear-list');
  await pressButton(page, 'Print labels');
  await captureScreen(page, 'gear-print');
  const printedPage = await openPrintedDocument(page, 'Print');
  await printedPage
    .locator('section')
    .screenshot({ path: '.cache/screenshots/gear-label-sheet.png' });
  await printedPage.close();
  await page.getByRole('searchbox').fill('servo');
  await captureScreen(page, 'gear-no-results');
});

test('gear item', async ({ account, openDevice }) => {
  const { page, gearItems } = await openGearTab(openDevice, account, GEAR_ROWS);
  await account.insertRecord('reminders', {
    gearId: gearItems[0].id,
    title: 'Storage charge',
    dueAt: new Date(Date.now() + REMINDER_DELAY_MS).toISOString(),
  });
  await pressButton(page, /^Titanium/);
  await getButton(page, 'Print QR').scrollIntoViewIfNeeded();
  await captureScreen(page, 'gear-item-long-text');
  await pressButton(page, 'Back');
  await pressButton(page, /^Receiver pack A/);
  await captureScreen(page, 'gear-item');
  await pressButton(page, 'More');
  await pressButton(page, 'Delete item');
  await captureScreen(page, 'gear-delete');
  await account.deleteRecord('gearItems', gearItems[0]);
  await page.getByText('This item was deleted').waitFor();
  await captureScreen(page, 'gear-deleted');
});

test('scanner', async ({ account, openDevice }) => {
  const { page } = await openGearTab(openDevice, account, GEAR_ROWS);
  await pressButton(page, 'Scan');
  await captureScreen(page, 'scanner');
  await page.getByRole('switch', { name: 'Flashlight' }).click();
  await scanCode(page, '7'.repeat(300));
  await page.getByText(/too long/).waitFor();
  await captureScreen(page, 'scanner-overlong');
  await scanCode(page, '4548565373891');
  await getButton(page, 'Save').waitFor();
  await captureScreen(page, 'scanner-new-item');
  await pressButton(page, 'Cancel');
  await page.waitForFunction(() => window.services.scanner.camera);
  await page.evaluate(() => window.services.scanner.camera.onError());
  await captureScreen(page, 'scanner-camera-error');
  await pressButton(page, 'Back');
  await page.evaluate(() => {
    window.services.scanner.isPermissionGranted = false;
  });
  await pressButton(page, 'Scan');
  await captureScreen(page, 'scanner-denied');
});
