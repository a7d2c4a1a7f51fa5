import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../support/renderApp';
import { openCarWithSessions } from '../support/sessions';

const SESSIONS = [
  { label: 'Shakedown', venue: 'Hilltop', lapTimesMs: [15_000] },
  { label: 'Practice', venue: 'Valley Raceway', lapTimesMs: [20_000, 30_000] },
  { label: 'Final', venue: 'Valley Raceway', lapTimesMs: [19_700, 20_300] },
];

const openProgress = async (sessions = SESSIONS) => {
  await openCarWithSessions(sessions);
  await pressButton('Progress');
};

const getPersonalBest = () => screen.getByRole('group', { name: /^Personal best/ });

test("starts with the personal best at the newest session's venue", async () => {
  await openProgress();

  expect(getPersonalBest()).toHaveTextContent(/^19.700/);
});

test('shows the personal best at a chosen venue', async () => {
  await openProgress();

  await pressButton('Venue: Valley Raceway');
  await pressControl('radio', /^Hilltop/);

  expect(getPersonalBest()).toHaveTextContent(/^15.000/);
});

test('marks the session that set a new best', async () => {
  await openProgress();

  expect(screen.getByRole('button', { name: /New best/ })).toHaveTextContent(/^Final/);
});

test('charts the chosen figure from the oldest session on', async () => {
  await openProgress();
  await pressControl('radio', 'Consistency');
  const chart = screen.getByRole('adjustable', { name: 'Consistency chart' });

  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(chart).toHaveAccessibilityValue({ text: /Practice · 80.00%$/ });
});

test('says why a figure has no chart', async () => {
  await openProgress();

  await pressControl('radio', 'Top 5');

  expect(screen.getByText(/at least 5 included laps/)).toBeOnTheScreen();
});

test('shows the empty state for a car without sessions', async () => {
  await openProgress([]);

  expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
});

test('marks a personal best on its session, although another venue has faster laps', async () => {
  await openCarWithSessions(SESSIONS);

  await pressButton(/^Final/);

  expect(screen.getByText('0.300 faster at Valley Raceway')).toBeOnTheScreen();
});

test('does not mark the first session at a venue', async () => {
  await openCarWithSessions(SESSIONS);

  await pressButton(/^Practice/);

  expect(screen.queryByText('New personal best')).toBeNull();
});

test('does not mark a session that beat only the one before it', async () => {
  await openCarWithSessions(SESSIONS.map((session) => ({ ...session, venue: 'Hilltop' })));

  await pressButton(/^Final/);

  expect(screen.queryByText('New personal best')).toBeNull();
});

test("shows a setup's average lap per venue", async () => {
  await openCarWithSessions(SESSIONS);
  await pressButton(/^Setup: Kit setup/);

  await pressControl('radio', 'Sessions');

  expect(screen.getByRole('group', { name: 'Average: 22.500' })).toBeOnTheScreen();
  expect(screen.getByRole('group', { name: 'Average: 15.000' })).toBeOnTheScreen();
});
