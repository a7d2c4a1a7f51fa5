import { screen, within } from '@testing-library/react-native';

import { buildRecord } from '../../dev/recordFactory';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderSignedInApp,
} from '../support/renderApp';

const event = buildRecord('raceEvents');
const template = buildRecord('checklistTemplates', { name: 'Club night' });
const RECORDS = {
  raceEvents: [event],
  checklistTemplates: [template],
  checklistItems: [
    { eventId: event.id, text: 'Fuel', position: 0, done: true },
    { eventId: event.id, text: 'Tires', position: 1 },
    { templateId: template.id, text: 'tires', position: 0 },
    { templateId: template.id, text: 'Tools', position: 1 },
  ].map((fields) => buildRecord('checklistItems', fields)),
};

const openChecklist = async () => {
  const app = await renderSignedInApp(RECORDS);
  await openTab('Racing');
  await pressButton(/Spring Cup/);
  await pressButton('Checklist, 1 of 2');
  return app;
};

const openTemplateMenu = async () => {
  const app = await renderSignedInApp(RECORDS);
  await openTab('Racing');
  await pressButton('Checklist templates');
  await pressButton(/Club night/);
  await pressButton('More');
  return app;
};

const getItemTexts = () =>
  screen.getAllByRole('checkbox').map((checkbox) => within(checkbox).getByText(/./).props.children);

test('adds an item at the end', async () => {
  await openChecklist();
  await fillField('New item', ' Glue ');

  await pressButton('Add item');

  expect(getItemTexts()).toEqual(['Fuel', 'Tires', 'Glue']);
});

test.each([
  ['Type what to pack or check.', ' '],
  ["That's already on the list.", 'fuel'],
  ['Use at most 120 characters.', 'x'.repeat(121)],
])('refuses a new item with %j', async (expectedMessage, text) => {
  await openChecklist();
  await fillField('New item', text);

  await pressButton('Add item');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('counts a ticked item', async () => {
  await openChecklist();

  await pressControl('checkbox', 'Tires');

  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
});

test('unticks every item', async () => {
  await openChecklist();

  await pressButton('Untick all');

  expect(screen.getByText('0 of 2')).toBeOnTheScreen();
});

test('restores the ticks with Undo', async () => {
  await openChecklist();
  await pressButton('Untick all');

  await pressButton('Undo');

  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
});

test('reorders an item without dragging', async () => {
  await openChecklist();
  await pressButton('Options for Tires');

  await pressButton('Move up');

  expect(getItemTexts()).toEqual(['Tires', 'Fuel']);
});

test("edits an item's text", async () => {
  await openChecklist();
  await pressButton('Options for Tires');
  await pressButton('Edit');
  await fillField('Item', 'Wet tires');

  await pressButton('Save');

  expect(getItemTexts()).toEqual(['Fuel', 'Wet tires']);
});

test("copies only those of a template's items that are missing", async () => {
  await openChecklist();
  await pressButton('More');
  await pressButton('Copy from a template');

  await pressButton(/Club night/);

  expect(getItemTexts()).toEqual(['Fuel', 'Tires', 'Tools']);
});

test('saves a checklist as a template without its ticks', async () => {
  const { account } = await openChecklist();
  await pressButton('More');
  await pressButton('Save as a template');
  await fillField('Name', 'Nationals');

  await pressButton('Save');

  const { id: templateId } = (await account.pullRecords('checklistTemplates')).at(-1);
  expect((await account.pullRecords('checklistItems')).slice(-2)).toMatchObject([
    { templateId, text: 'Fuel', done: false },
    { templateId, text: 'Tires', done: false },
  ]);
});

test('renames a template', async () => {
  await openTemplateMenu();
  await pressButton('Rename template');
  await fillField('Name', 'Nationals');

  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Nationals' })).toBeOnTheScreen();
});

test('deletes a template after a confirmation', async () => {
  await openTemplateMenu();
  await pressButton('Delete template');

  await pressButton('Delete template');

  expect(screen.getByText('No templates yet')).toBeOnTheScreen();
});
