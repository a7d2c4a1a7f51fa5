import { act, screen } from '@testing-library/react-native';

import { openClubSection, renderClubApp } from '../../support/clubApp';
import { advanceTime, pressButton } from '../../support/renderApp';

const deleteOnOtherDevice = async (account, table) => {
  const [record] = await account.pullRecords(table);
  await act(() => account.deleteRecord(table, record));
  await advanceTime(0);
};

test('names the club that the user lost access to', async () => {
  const { account } = await renderClubApp();
  await openClubSection('Members');

  await deleteOnOtherDevice(account, 'clubs');

  expect(screen.getByText("You're no longer in Valley RC Club.")).toBeOnTheScreen();
});

test('says that the open task was deleted', async () => {
  const { account } = await renderClubApp({
    records: { clubTasks: [{ title: 'Order trophies' }] },
  });
  await openClubSection('Tasks');
  await pressButton(/^Order trophies/);

  await deleteOnOtherDevice(account, 'clubTasks');

  expect(screen.getByRole('alert')).toHaveTextContent(/This task was deleted/);
});
