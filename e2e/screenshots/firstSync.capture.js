import { captureScreen } from './captureScreen';
import { openTab, signIn } from '../support/actions';
import { test } from '../support/fixtures';

test('the tabs during the first sync', async ({ account, openDevice }) => {
  const page = await openDevice();
  // Leaves every pull unanswered.
  await page.route('**/sync/pull*', () => {});
  await signIn(page, account);
  for (const tabName of ['Garage', 'Racing', 'Gear', 'Club', 'Settings']) {
    await openTab(page, tabName);
    await captureScreen(page, `${tabName.toLowerCase()}-first-sync`);
  }
});
