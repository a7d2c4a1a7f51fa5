import { captureScreen } from './captureScreen';
import { buildLapRecords } from '../../dev/recordFactory';
import { SAMPLE_SETUP_VALUES } from '../../dev/sampleSetupValues';
import { chooseOption, fillField, getField, pressButton } from '../support/actions';
import { test } from '../support/fixtures';

const SETUPS = [
  {
    name: 'Regional championship, Sunday morning after the rain, blown-out back straight',
    rating: 2,
    values: {
      trackSurface: 'Clay',
      trackGrip: 'Low',
      frontTires: 'Fugitive S4 super soft, closed-cell inserts, two vent holes',
      centerDiffOil: '1000000 cSt',
    },
  },
  { name: 'Astro test' },
  { name: 'Kit setup', rating: 3, values: SAMPLE_SETUP_VALUES },
  {
    name: 'Dry, high grip',
    rating: 5,
    notes: 'Rotates well in the hairpin. No traction roll with the lower front.',
    values: {
      ...SAMPLE_SETUP_VALUES,
      frontRideHeightMm: 26,
      rearCamberDegrees: -2.5,
      centerDiffOil: '7000 cSt',
    },
  },
];

const openSetupLab = async (openDevice, account, setupFields) => {
  const car = await account.insertRecord('cars');
  const setups = [];
  for (const fields of setupFields) {
    setups.push(await account.insertRecord('setups', { carId: car.id, ...fields }));
  }
  const page = await openDevice(account);
  await pressButton(page, /Buggy 8/);
  await pressButton(page, 'Setup lab');
  return { page, newestSetup: setups.at(-1) };
};

test('empty setup lab and form', async ({ account, openDevice }) => {
  const { page } = await openSetupLab(openDevice, account, []);
  await captureScreen(page, 'setups-empty');
  await pressButton(page, 'Add your first setup');
  await captureScreen(page, 'setup-form-new');
  await fillField(page, 'Front ride height', '900');
  await fillField(page, 'Front camber', '1.555');
  await pressButton(page, 'Save');
  await captureScreen(page, 'setup-form-errors');
});

test('setup', async ({ account, openDevice }) => {
  const { page, newestSetup } = await openSetupLab(openDevice, account, SETUPS);
  const session = await account.insertRecord('timingSessions', {
    carId: newestSetup.carId,
    setupId: newestSetup.id,
    venue: 'Valley Raceway',
  });
  await account.insertRecords({
    laps: buildLapRecords(session.id, [20412, 19688, 19521, 19904, 19214]),
  });
  await captureScreen(page, 'setups-list');
  await pressButton(page, /^Astro test/);
  await captureScreen(page, 'setup-no-values');
  await pressButton(page, 'Back');
  await pressButton(page, /^Dry, high grip/);
  await captureScreen(page, 'setup');
  await chooseOption(page, 'Sessions');
  await captureScreen(page, 'setup-sessions');
  await pressButton(page, 'Edit setup');
  await getField(page, 'Front tires').hover();
  await captureScreen(page, 'setup-form-axles');
  await page.getByRole('radio', { name: '5 stars' }).hover();
  await captureScreen(page, 'setup-form-gearing');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'More');
  await pressButton(page, 'Delete setup');
  await captureScreen(page, 'setup-delete');
  await account.deleteRecord('setups', newestSetup);
  await page.getByText('This setup was deleted').waitFor();
  await captureScreen(page, 'setup-deleted');
});

test('setup comparison', async ({ account, openDevice }) => {
  const { page } = await openSetupLab(openDevice, account, SETUPS);
  await pressButton(page, 'Compare');
  await captureScreen(page, 'setups-compare');
  await page.getByRole('switch', { name: 'Only differences' }).click();
  await captureScreen(page, 'setups-compare-differences');
  await pressButton(page, /^Second setup/);
  await captureScreen(page, 'setups-compare-picker');
  await chooseOption(page, /^Regional championship/);
  await captureScreen(page, 'setups-compare-long-text');
});

test('comparison of equal setups', async ({ account, openDevice }) => {
  const { page } = await openSetupLab(openDevice, account, [
    { name: 'Kit setup', values: SAMPLE_SETUP_VALUES },
    { name: 'Kit setup copy', values: SAMPLE_SETUP_VALUES },
  ]);
  await pressButton(page, 'Compare');
  await page.getByRole('switch', { name: 'Only differences' }).click();
  await captureScreen(page, 'setups-compare-equal');
});
