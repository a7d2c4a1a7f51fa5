import { act, screen } from '@testing-library/react-native';

import { buildRecord } from '../../dev/recordFactory';
import { CLUB_ID, renderClubApp } from '../support/clubApp';
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  renderSignedInApp,
} from '../support/renderApp';

describe('a tap on a chat notification while a form is open', () => {
  beforeEach(async () => {
    const { account, services } = await renderClubApp();
    await act(() => account.insertRecord('cars'));
    await pressButton(/^Buggy 8/);
    await pressButton('Edit car');
    await fillField('Name', 'Truggy');

    await act(async () => services.push.emitMessage({ clubId: CLUB_ID, isTapped: true }));
    await advanceTime(1000);
  });

  test('keeps the input', () => {
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Truggy');
  });

  test('opens the chat when the form closes', async () => {
    await pressButton('Save');

    expect(screen.getByRole('tab', { name: 'Chat' })).toBeSelected();
  });
});

test('a tap on the reminder of another gear item does not retarget an open dialog', async () => {
  const gearItems = ['Glow igniter', 'Starter box'].map((name) =>
    buildRecord('gearItems', { name }),
  );
  const { account, services } = await renderSignedInApp({ gearItems });
  await openTab('Gear');
  await pressButton(/^Glow igniter/);
  await pressButton('More');
  await pressButton(/^Delete/);

  act(() => services.notifications.tapNotification({ data: { gearId: gearItems[1].id } }));
  await pressButton('Delete');

  expect(await account.pullRecords('gearItems')).toMatchObject([{ name: 'Starter box' }]);
});
