import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../support/renderApp';
import { openCarWithSessions, openSession } from '../support/sessions';

const openPicker = async (finalFields, practiceFields) => {
  await openCarWithSessions([
    { label: 'Practice', lapTimesMs: [20_000, 21_000], ...practiceFields },
    { label: 'Final', lapTimesMs: [19_500, 23_000], ...finalFields },
  ]);
  await pressButton(/^Final/);
  await pressButton('Compare');
};

test('shows the figures of both sessions and marks the better one', async () => {
  await openPicker();

  await pressButton(/^Practice/);

  expect(
    screen.getByRole('group', { name: 'Best lap: 19.500 in Final (better), 20.000 in Practice' }),
  ).toBeOnTheScreen();
});

test('lists only the setup values that differ', async () => {
  await openPicker(
    { setupValues: { frontSprings: 'Blue', rearSprings: 'Red' } },
    { setupValues: { frontSprings: 'Gray', rearSprings: 'Red' } },
  );

  await pressButton(/^Practice/);

  expect(screen.getByRole('group', { name: /springs/ })).toHaveAccessibleName(
    'Front springs differs: Blue versus Gray',
  );
});

test.each([
  [null, null, /^Neither session has a setup/],
  [{ frontSprings: 'Blue' }, null, /^One session \(Practice\) has no setup/],
  [{ frontSprings: 'Blue' }, { frontSprings: 'Blue' }, /^Both sessions ran the same setup/],
])('says why %j and %j have no differences', async (finalValues, practiceValues, expected) => {
  await openPicker({ setupValues: finalValues }, { setupValues: practiceValues });

  await pressButton(/^Practice/);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('offers to clear a search that finds no session', async () => {
  await openPicker();

  await fillField('Search sessions', 'nationals');

  expect(screen.getByRole('button', { name: 'Clear filter' })).toBeOnTheScreen();
});

test('says so when there is no other session', async () => {
  await openSession({ lapTimesMs: [20_000] });

  await pressButton('Compare');

  expect(screen.getByText('Nothing to compare yet')).toBeOnTheScreen();
});
