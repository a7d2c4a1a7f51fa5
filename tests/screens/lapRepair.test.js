import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressControl } from '../support/renderApp';
import { openSession } from '../support/sessions';

const openSecondLapMenu = async (fields) => {
  const app = await openSession({ lapTimesMs: [20_000, 43_000, 21_000], ...fields });
  await pressButton(/^Lap 2:/);
  return app;
};

const getLapLabels = () =>
  screen
    .getAllByRole('button', { name: /^Lap \d+:/ })
    .map(({ props }) => props.accessibilityLabel.split(',')[0]);

test('includes an outlier in the figures', async () => {
  await openSecondLapMenu();

  await pressButton(/^Include in the figures/);

  expect(screen.getByRole('button', { name: 'Average: 28.000' })).toBeOnTheScreen();
});

test('edits a lap time', async () => {
  await openSecondLapMenu();

  await pressButton('Edit time');
  await fillField('Lap time', '19,5');
  await pressButton('Save');

  expect(getLapLabels()).toEqual(['Lap 1: 20.000', 'Lap 2: 19.500', 'Lap 3: 21.000']);
});

test('inserts a lap and renumbers the following ones', async () => {
  await openSecondLapMenu({ lapTimesMs: [20_000, 21_000] });

  await pressButton('Insert a lap');
  await fillField('Lap time', '22.5');
  await pressControl('radio', 'Before lap 2');
  await pressButton('Save');

  expect(getLapLabels()).toEqual(['Lap 1: 20.000', 'Lap 2: 22.500', 'Lap 3: 21.000']);
});

test('splits a lap in half by default', async () => {
  await openSecondLapMenu({ lapTimesMs: [20_000, 43_001] });

  await pressButton(/^Split in two/);
  await pressButton('Split');

  expect(getLapLabels()).toEqual(['Lap 1: 20.000', 'Lap 2: 21.501', 'Lap 3: 21.500']);
});

test('refuses a split that leaves under 2 s for the second lap', async () => {
  await openSecondLapMenu();

  await pressButton(/^Split in two/);
  await fillField('First part', '42');
  await pressButton('Split');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Enter 41.000 or less/);
});

test('merges a lap with the next', async () => {
  await openSecondLapMenu();

  await pressButton(/^Merge with the next lap/);
  await pressButton('Merge');

  expect(getLapLabels()).toEqual(['Lap 1: 20.000', 'Lap 2: 1:04.000']);
});

test('deletes a lap and renumbers the following ones', async () => {
  await openSecondLapMenu();

  await pressButton('Delete');
  await pressButton('Delete');

  expect(getLapLabels()).toEqual(['Lap 1: 20.000', 'Lap 2: 21.000']);
});

test('corrects the first crossing to under 2 s', async () => {
  await openSession({ firstCrossingMs: 4000, firstCrossingIsLap: true, lapTimesMs: [20_000] });

  await pressButton(/^Lap 1:/);
  await pressButton('Edit time');
  await fillField('Time to the line', '1.2');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Laps / time: 2/0:21.200' })).toBeOnTheScreen();
});

test('removes a first lap from the figures when it is marked as a grid start', async () => {
  await openSession({ lapTimesMs: [6000, 20_000, 21_000] });

  await pressButton(/^Lap 1:/);
  await pressButton(/^Mark as a grid start/);

  expect(screen.getByRole('button', { name: 'Lap 2: 20.000, Best lap' })).toBeOnTheScreen();
});

test.each([
  [11, 1],
  [null, null],
])('changes runMinutes from %p to %p when a long lap is deleted', async (runMinutes, expected) => {
  const { account } = await openSecondLapMenu({ runMinutes, lapTimesMs: [60_000, 600_000] });

  await pressButton('Delete');
  await pressButton('Delete');

  expect(await account.pullRecords('timingSessions')).toMatchObject([{ runMinutes: expected }]);
});
