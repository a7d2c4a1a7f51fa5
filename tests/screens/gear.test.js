import { screen } from '@testing-library/react-native';

import { buildRecord } from '../../dev/recordFactory';
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderSignedInApp,
} from '../support/renderApp';

const BATTERY = buildRecord('gearItems', {
  name: 'Receiver pack',
  category: 'batteries',
  quantity: 2,
  location: 'Pit bag',
});
const GLOW_PLUG = buildRecord('gearItems', { name: 'Glow plug', category: 'engines', quantity: 0 });

const openGearTab = async (gearItems = [BATTERY, GLOW_PLUG]) => {
  const app = await renderSignedInApp({ gearItems });
  await openTab('Gear');
  return app;
};

const openItem = async (item) => {
  const app = await openGearTab([item]);
  await pressButton(new RegExp(`^${item.name}`));
  return app;
};

describe('list', () => {
  test('marks an item with quantity 0 as out of stock', async () => {
    await openGearTab();

    expect(screen.getByRole('button', { name: /Out of stock/ })).toHaveTextContent(/^Glow plug/);
  });

  test('shows only the items that match the search', async () => {
    await openGearTab();

    await fillField('Search gear', 'PIT');

    expect(screen.getByText('Receiver pack')).toBeOnTheScreen();
    expect(screen.queryByText('Glow plug')).toBeNull();
  });

  test('offers to clear a filter without results', async () => {
    await openGearTab();
    await pressControl('radio', 'Batteries');
    await fillField('Search gear', 'servo');

    await pressButton('Clear filter');

    expect(screen.getByText('Glow plug')).toBeOnTheScreen();
  });

  test('shows every item again when the filtered category loses its last item', async () => {
    const { account } = await openGearTab();
    await pressControl('radio', 'Batteries');

    await account.deleteRecord('gearItems', BATTERY);
    await advanceTime(1000);

    expect(screen.getByText('Glow plug')).toBeOnTheScreen();
  });

  test('stays unfiltered when the emptied category gets a new item', async () => {
    const { account } = await openGearTab();
    await pressControl('radio', 'Batteries');
    await account.deleteRecord('gearItems', BATTERY);
    await advanceTime(1000);

    await account.insertRecord('gearItems', { category: 'batteries' });
    await advanceTime(1000);

    expect(screen.getByRole('radio', { name: 'Batteries' })).not.toBeChecked();
  });

  test('prints labels for the filtered list only', async () => {
    const { services } = await openGearTab();
    await pressControl('radio', 'Batteries');

    await pressButton('Print labels');
    await pressButton('Print');

    const [[html]] = services.printing.printHtml.mock.calls;
    expect(html.match(/<figcaption>.*?<\/figcaption>/g)).toEqual([
      '<figcaption>Receiver pack</figcaption>',
    ]);
  });

  test('a new item starts in the filtered category', async () => {
    await openGearTab();
    await pressControl('radio', 'Batteries');

    await pressButton('Add an item');

    expect(screen.getByRole('radio', { name: 'Batteries' })).toBeChecked();
  });
});

describe('item', () => {
  test.each([
    ['Increase quantity', 3],
    ['Decrease quantity', 1],
  ])('%s saves a quantity of %i', async (label, expectedQuantity) => {
    const { account } = await openItem(BATTERY);

    await pressButton(label);

    expect(await account.pullRecords('gearItems')).toMatchObject([{ quantity: expectedQuantity }]);
  });

  test.each([
    ['Decrease quantity', 0],
    ['Increase quantity', 99_999],
  ])('%s is disabled at %i', async (label, quantity) => {
    await openItem({ ...BATTERY, quantity });

    expect(screen.getByRole('button', { name: label })).toBeDisabled();
  });

  test('an edit keeps the code', async () => {
    const { account } = await openItem(BATTERY);

    await pressButton('Edit item');
    await fillField('Name', 'Receiver pack B');
    await pressButton('Save');

    expect(await account.pullRecords('gearItems')).toMatchObject([
      { name: 'Receiver pack B', code: BATTERY.code },
    ]);
  });

  test('adds a date reminder', async () => {
    const { account } = await openItem(BATTERY);

    await pressButton(/^Add a reminder/);
    await fillField('Title', 'Storage charge');
    await pressButton('Save');

    expect(await account.pullRecords('reminders')).toMatchObject([
      { title: 'Storage charge', gearId: BATTERY.id, dueAt: expect.any(String) },
    ]);
  });

  test('shows an error when printing fails', async () => {
    const { services } = await openItem(BATTERY);
    services.printing.printHtml.mockRejectedValue(new Error('print job failed'));

    await pressButton('Print QR');

    expect(screen.getByRole('alert')).toHaveTextContent('Something went wrong. Please try again.');
  });

  test('deletes the item after a confirmation', async () => {
    const { account } = await openItem(BATTERY);

    await pressButton('More');
    await pressButton('Delete item');
    await pressButton('Delete');

    expect(await account.pullRecords('gearItems')).toEqual([]);
  });

  test('shows the deleted state when the item is deleted on another device', async () => {
    const { account } = await openItem(BATTERY);

    await account.deleteRecord('gearItems', BATTERY);
    await advanceTime(1000);

    expect(screen.getByText('This item was deleted')).toBeOnTheScreen();
  });
});
