import { chooseOption, fillField, getField, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { SAMPLE_SETUP_VALUES } from '../dev/sampleSetupValues';

const HIGHLIGHT_COLOR = 'rgb(255, 243, 214)';

const openSetupLab = async (openDevice, account) => {
  const page = await openDevice(account);
  await pressButton(page, /Buggy 8/);
  await pressButton(page, 'Setup lab');
  return page;
};

const openKitSetup = async (openDevice, account) => {
  const car = await account.insertRecord('cars');
  await account.insertRecord('setups', { carId: car.id, values: SAMPLE_SETUP_VALUES });
  const page = await openSetupLab(openDevice, account);
  await pressButton(page, /^Kit setup/);
  return page;
};

const listHighlightedRows = (page) =>
  page
    .getByRole('group')
    .evaluateAll(
      (rows, color) =>
        rows
          .filter((row) => getComputedStyle(row).backgroundColor === color)
          .map((row) => row.ariaLabel),
      HIGHLIGHT_COLOR,
    );

test('acceptance check 6: only the camber row is highlighted', async ({ account, openDevice }) => {
  const page = await openKitSetup(openDevice, account);
  await pressButton(page, 'Duplicate');
  await fillField(page, 'Rear camber', '2,5');
  await pressButton(page, 'Save');

  await pressButton(page, 'Compare');

  await expect
    .poll(() => listHighlightedRows(page))
    .toEqual(['Rear camber differs: −2.5° versus −2.0°']);
});

test('a new setup reaches the server with its signs and units', async ({ account, openDevice }) => {
  await account.insertRecord('cars');
  const page = await openSetupLab(openDevice, account);

  await pressButton(page, 'Add your first setup');
  await fillField(page, 'Name', 'Carpet');
  await fillField(page, 'Front camber', '1.5');
  await fillField(page, 'Front toe', '1');
  await chooseOption(page.getByRole('radiogroup', { name: 'Front toe' }), 'Out');
  await fillField(page, 'Front shock oil', '37.5');
  await chooseOption(page.getByRole('radiogroup', { name: 'Front shock oil' }), 'wt');
  await pressButton(page, 'Save');

  await expect
    .poll(async () => (await account.pullRecords('setups'))[0]?.values)
    .toEqual({ frontCamberDegrees: -1.5, frontToeDegrees: -1, frontShockOil: '37.5 wt' });
});

test('opening and saving a setup in inches changes no value', async ({ account, openDevice }) => {
  await account.updateRecord('users', account.user, { units: 'imperial' });
  const page = await openKitSetup(openDevice, account);
  await pressButton(page, 'Edit setup');
  await expect(getField(page, 'Front ride height')).toHaveValue('1.063');

  await fillField(page, 'Name', 'Box stock');
  await pressButton(page, 'Save');

  await expect
    .poll(() => account.pullRecords('setups'))
    .toMatchObject([{ name: 'Box stock', values: SAMPLE_SETUP_VALUES }]);
});
