import {
  chooseOption,
  fillField,
  getButton,
  getField,
  openTab,
  pressButton,
  readSharedFile,
  setOffline,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { decodeQrCode, openPrintedDocument, scanCode } from './support/labels';
import { buildRecord } from '../dev/recordFactory';

const RETAIL_BARCODE = '4548565373891';
// 288 dots per inch, which is below the resolution of an office printer.
const PRINT_RESOLUTION = { deviceScaleFactor: 3 };

const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });

const openGearTab = async (openDevice, account, deviceOptions) => {
  const page = await openDevice(account, deviceOptions);
  await openTab(page, 'Gear');
  await getButton(page, /^Add (an|your first) item$/).waitFor();
  return page;
};

const addScannedItem = async (page, code, name) => {
  await pressButton(page, 'Scan');
  await scanCode(page, code);
  await fillField(page, 'Name', name);
  await pressButton(page, 'Save');
  await getHeading(page, name).waitFor();
};

const buildBatteryPacks = (count) =>
  Array.from({ length: count }, (_, index) =>
    buildRecord('gearItems', { name: `Pack ${index + 1}`, category: 'batteries' }),
  );

const printListedLabels = async (page) => {
  await pressButton(page, 'Print labels');
  return openPrintedDocument(page, 'Print');
};

for (const connection of ['online', 'offline']) {
  test(`acceptance check 7: a printed label opens its item, ${connection}`, async ({
    account,
    openDevice,
  }) => {
    await account.insertRecords({ gearItems: buildBatteryPacks(3) });
    const page = await openGearTab(openDevice, account, PRINT_RESOLUTION);
    await setOffline(page, connection === 'offline');
    await pressButton(page, /^Pack 2/);
    const printedPage = await openPrintedDocument(page, 'Print QR');
    const printedCode = decodeQrCode(await printedPage.getByRole('figure').screenshot());
    await printedPage.close();
    await pressButton(page, 'Back');

    await pressButton(page, 'Scan');
    await scanCode(page, printedCode);

    await expect(getHeading(page, 'Pack 2')).toBeVisible();
  });

  test(`acceptance check 8: an unknown code opens a form with the code, ${connection}`, async ({
    account,
    openDevice,
  }) => {
    const page = await openGearTab(openDevice, account);
    await setOffline(page, connection === 'offline');

    await pressButton(page, 'Scan');
    await scanCode(page, RETAIL_BARCODE);

    await expect(getField(page.getByRole('dialog', { name: 'New item' }), 'Code')).toHaveValue(
      RETAIL_BARCODE,
    );
  });
}

test('a new item reaches the server with an rcm code', async ({ account, openDevice }) => {
  const page = await openGearTab(openDevice, account);

  await pressButton(page, 'Add your first item');
  await fillField(page, 'Name', 'Receiver pack A');
  await chooseOption(page, 'Batteries');
  await fillField(page, 'Quantity', '2');
  await fillField(page, 'Location', 'Pit bag');
  await pressButton(page, 'Save');

  await expect
    .poll(() => account.pullRecords('gearItems'))
    .toMatchObject([
      {
        name: 'Receiver pack A',
        category: 'batteries',
        quantity: 2,
        location: 'Pit bag',
        code: expect.stringMatching(/^rcm:[0-9a-f-]{36}$/),
      },
    ]);
});

test('the label on screen is dark on light in night mode', async ({ account, openDevice }) => {
  const item = await account.insertRecord('gearItems');
  const page = await openGearTab(openDevice, account, { colorScheme: 'dark' });

  await pressButton(page, /^Glow igniter/);

  const label = page.getByRole('img', { name: 'QR label for Glow igniter' });
  expect(decodeQrCode(await label.screenshot())).toBe(item.code);
});

test('the shared image decodes to the code of its item', async ({ account, openDevice }) => {
  const item = await account.insertRecord('gearItems', { name: '<b>M3 & M4</b>' });
  const page = await openGearTab(openDevice, account);
  await pressButton(page, /M3 & M4/);

  const image = await readSharedFile(page, 'Share QR');

  expect(decodeQrCode(image)).toBe(item.code);
});

test('every label on a sheet of 30 decodes to its own item', async ({ account, openDevice }) => {
  const items = buildBatteryPacks(30);
  await account.insertRecords({ gearItems: items });
  const page = await openGearTab(openDevice, account, PRINT_RESOLUTION);

  const printedPage = await printListedLabels(page);

  const printedLabels = [];
  for (const label of await printedPage.getByRole('figure').all()) {
    printedLabels.push({
      name: await label.innerText(),
      code: decodeQrCode(await label.screenshot()),
    });
  }
  expect(printedLabels).toEqual(items.map(({ name, code }) => ({ name, code })));
});

for (const format of ['A4', 'Letter']) {
  test(`60 labels fill two pages of ${format} paper`, async ({ account, openDevice }) => {
    await account.insertRecords({ gearItems: buildBatteryPacks(60) });
    const printedPage = await printListedLabels(await openGearTab(openDevice, account));

    const pdf = await printedPage.pdf({ format });

    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(2);
  });
}

test('a name with markup prints as typed', async ({ account, openDevice }) => {
  await account.insertRecord('gearItems', { name: '<b>M3 & M4</b>' });

  const printedPage = await printListedLabels(await openGearTab(openDevice, account));

  await expect(printedPage.getByRole('figure')).toHaveText('<b>M3 & M4</b>');
});

test('two users can own the same barcode', async ({ account, createAccount, openDevice }) => {
  const otherAccount = await createAccount();
  await otherAccount.insertRecord('gearItems', { code: RETAIL_BARCODE });
  const page = await openGearTab(openDevice, account);

  await addScannedItem(page, RETAIL_BARCODE, 'Clutch shoes');

  await expect
    .poll(() => account.pullRecords('gearItems'))
    .toMatchObject([{ name: 'Clutch shoes', code: RETAIL_BARCODE }]);
});

test('the later of two offline items with one code gets its own code', async ({
  account,
  openDevice,
}) => {
  const firstPage = await openGearTab(openDevice, account);
  const secondPage = await openGearTab(openDevice, account);
  await setOffline(firstPage, true);
  await setOffline(secondPage, true);
  await addScannedItem(firstPage, RETAIL_BARCODE, 'Clutch shoes');
  await addScannedItem(secondPage, RETAIL_BARCODE, 'Spare clutch shoes');

  await setOffline(firstPage, false);
  await expect.poll(() => account.pullRecords('gearItems')).toHaveLength(1);
  await setOffline(secondPage, false);

  await expect(secondPage.getByText('Scanned code')).toBeHidden();
  const newCode = decodeQrCode(await readSharedFile(secondPage, 'Share QR'));
  const items = await account.pullRecords('gearItems');
  expect(newCode).toMatch(/^rcm:/);
  expect(Object.fromEntries(items.map(({ name, code }) => [name, code]))).toEqual({
    'Clutch shoes': RETAIL_BARCODE,
    'Spare clutch shoes': newCode,
  });
});
