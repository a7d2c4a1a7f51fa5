import {
  chooseOption,
  fillField,
  getButton,
  openTab,
  pressButton,
  setOffline,
} from './support/actions';
import { expect, test } from './support/fixtures';
import {
  installClock,
  selectOption,
  startQuickPractice,
  stopTimer,
  tapLaps,
} from './support/racing';
import { buildRecord } from '../dev/recordFactory';

const AT_LEAST_TWO_SECONDS = /^([2-9]|\d\d)\.\d$/;

const buildItems = (parent, texts) =>
  texts.map((text, position) => buildRecord('checklistItems', { ...parent, text, position }));

const openChecklist = async ({ account, openDevice }, texts) => {
  const event = await account.insertRecord('raceEvents');
  await account.insertRecords({ checklistItems: buildItems({ eventId: event.id }, texts) });
  const page = await openDevice(account);
  await openTab(page, 'Racing');
  await pressButton(page, /Spring Cup/);
  await pressButton(page, /^Checklist/);
  return page;
};

const dragBy = async (locator, { x = 0, y = 0 }) => {
  const { mouse } = locator.page();
  await locator.hover();
  const box = await locator.boundingBox();
  await mouse.down();
  await mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, { steps: 30 });
  await mouse.up();
};

test('acceptance check 4: the timer records one lap for a double tap', async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(account);
  await startQuickPractice(page);
  await expect(page.getByRole('timer')).toHaveText(AT_LEAST_TWO_SECONDS);

  await getButton(page, 'Lap').dblclick();

  await expect(page.getByText('Double tap ignored')).toBeVisible();
  await stopTimer(page);
  await expect
    .poll(() => account.pullRecords('timingSessions'))
    .toMatchObject([{ state: 'finished' }]);
  expect(await account.pullRecords('laps')).toHaveLength(1);
});

test('a weekend raced offline reaches a second device', async ({ account, openDevice }) => {
  await account.insertRecord('cars');
  const template = await account.insertRecord('checklistTemplates', { name: 'Race day' });
  await account.insertRecords({
    checklistItems: buildItems({ templateId: template.id }, ['Fit transponder', 'Glue tires']),
  });
  const page = await openDevice(account);
  await openTab(page, 'Racing');
  await getButton(page, 'Add your first event').waitFor();
  await setOffline(page, true);
  await installClock(page);

  await test.step('add the event and its checklist', async () => {
    await openTab(page, 'Racing');
    await pressButton(page, 'Add your first event');
    await fillField(page, 'Name', 'Spring Cup');
    await pressButton(page, 'Save');
    await pressButton(page, /^Checklist List/);
    await pressButton(page, 'Copy from a template');
    await pressButton(page, /^Race day/);
    await page.getByRole('checkbox', { name: 'Fit transponder' }).click();
    await pressButton(page, 'Back');
  });

  await test.step('time a qualifier, with a restart in its third lap', async () => {
    await pressButton(page, 'Start timing');
    await chooseOption(page, 'Qualifier');
    await pressButton(page, 'Start');
    await tapLaps(page, [40_000, 40_000]);
    await page.reload();
    await pressButton(page, /^Qualifier 1 is running/);
    await tapLaps(page, [40_000]);
    await stopTimer(page);
    await pressButton(page, 'Done');
    await expect(page.getByText('Open the analysis')).toBeHidden();
    await pressButton(page, 'Back');
  });

  await test.step('time a final from the grid until its time is up', async () => {
    await openTab(page, 'Racing');
    await pressButton(page, /Spring Cup/);
    await pressButton(page, 'Start timing');
    await chooseOption(page, 'Final');
    await selectOption(page, 'Length', '5 minutes');
    await selectOption(page, 'Start', /^Grid/);
    await pressButton(page, 'Start');
    await tapLaps(page, [11_000, 80_000, 80_000, 140_000]);
    await fillField(page, 'Finishing position', '2');
    await pressButton(page, 'Done');
    await expect(page.getByText('Open the analysis')).toBeHidden();
    await pressButton(page, 'Back');
  });

  const getSessionRows = (device) => getButton(device, /^(Final P2|Qualifier 1) Best/);
  await expect(getSessionRows(page)).toHaveText([/4\/\d:\d\d\.\d{3}/, /3\/\d:\d\d\.\d{3}/]);
  const expectedRows = await getSessionRows(page).allTextContents();

  await setOffline(page, false);
  const secondPage = await openDevice(account);
  await openTab(secondPage, 'Racing');
  await pressButton(secondPage, /Spring Cup.*P2/);

  await expect(getSessionRows(secondPage)).toHaveText(expectedRows);
  await expect(getButton(secondPage, 'Checklist, 1 of 2')).toBeVisible();
});

test('a second device shows the laps as they arrive, without a lap button', async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(account);
  const secondPage = await openDevice(account);
  await startQuickPractice(page);
  await pressButton(secondPage, /^Practice is running/);
  await expect(page.getByRole('timer')).toHaveText(AT_LEAST_TWO_SECONDS);

  await getButton(page, 'Lap').tap();

  await expect(secondPage.getByRole('group', { name: /^Last lap: \d/ })).toBeVisible();
  await expect(getButton(secondPage, 'Lap')).toBeHidden();
});

test('dragging a checklist item reorders the list', async ({ account, openDevice }) => {
  const page = await openChecklist({ account, openDevice }, ['Fuel', 'Tires', 'Tools']);

  await dragBy(page.getByLabel('Drag Fuel'), { y: 130 });

  await expect(page.getByRole('checkbox')).toHaveText(['Tires', 'Tools', 'Fuel']);
});

test('swiping a checklist item to the left deletes it', async ({ account, openDevice }) => {
  const page = await openChecklist({ account, openDevice }, ['Fuel', 'Tires']);

  await dragBy(page.getByRole('checkbox', { name: 'Fuel' }), { x: -120 });
  await pressButton(page, 'Delete item');

  await expect(page.getByRole('checkbox')).toHaveText(['Tires']);
});
