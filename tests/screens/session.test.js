import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, fillField, pressButton, pressControl } from '../support/renderApp';
import { openSession } from '../support/sessions';

const LAP_TIMES_MS = [20_000, 21_000, 22_000, 60_000];

const queryButton = (name) => screen.queryByRole('button', { name });

const getLaidOutChart = () => {
  const chart = screen.getByRole('adjustable', { name: 'Lap time chart' });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
  return chart;
};

const tapChart = (chart, locationX) => {
  fireEvent(chart, 'responderGrant', { nativeEvent: { locationX } });
  fireEvent(chart, 'responderRelease');
};

test.each([
  ['Ideal gap: 1.000', /^Your average minus your best lap/],
  ['Laps / time: 4/2:03.000', /^Your result as race control ranks it/],
])('explains %j when it is pressed', async (figureName, expectedText) => {
  await openSession({ lapTimesMs: LAP_TIMES_MS });

  await pressButton(figureName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('says how many laps a missing figure needs', async () => {
  await openSession({ lapTimesMs: [20_000] });

  await pressButton('Consistency: –');

  expect(screen.getByText('It needs at least 2 included laps.')).toBeOnTheScreen();
});

test('shows the consistency of all laps when a lap is excluded', async () => {
  await openSession({ lapTimesMs: LAP_TIMES_MS });

  expect(queryButton('Consistency of all laps: 45.03%')).toBeOnTheScreen();
});

test('shows only one consistency when no lap is excluded', async () => {
  await openSession({ lapTimesMs: [20_000, 21_000] });

  expect(queryButton(/^Consistency of all laps/)).toBeNull();
});

test('says what the slow laps cost, and the pace without them', async () => {
  await openSession({ durationSeconds: 130, lapTimesMs: [20_000, 25_000, 20_000, 50_000, 20_000] });

  expect(
    screen.getByText(
      'Laps 2 and 4 cost 35.0 s against your median. Without them you were on pace for 7/2:20.0.',
    ),
  ).toBeOnTheScreen();
});

describe('editing a session', () => {
  const openSessionForm = async (fields) => {
    const app = await openSession({ lapTimesMs: LAP_TIMES_MS, ...fields });
    await pressButton('More');
    await pressButton('Edit session');
    return app;
  };

  test('adds the pace without the slow laps once it has a length', async () => {
    await openSessionForm();
    await pressButton('Length: No limit');
    await pressControl('radio', '2 minutes');

    await pressButton('Save');

    expect(screen.getByText(/on pace for 6\/2:06.0/)).toBeOnTheScreen();
  });

  test("keeps its copy of the setup's values", async () => {
    const { account } = await openSessionForm({ setupValues: { frontRideHeightMm: 26 } });
    await fillField('Name', 'Warm-up');

    await pressButton('Save');

    expect(await account.pullRecords('timingSessions')).toMatchObject([
      { label: 'Warm-up', setupValues: { frontRideHeightMm: 26 } },
    ]);
  });
});

test('selects the lap nearest to a touch on the chart', async () => {
  await openSession({ lapTimesMs: LAP_TIMES_MS });
  const chart = getLaidOutChart();

  tapChart(chart, 300);

  expect(chart).toHaveAccessibilityValue({ text: 'Lap 4 · 1:00.000 · excluded' });
});

test('clears the selection on a second touch of the same lap', async () => {
  await openSession({ lapTimesMs: LAP_TIMES_MS });
  const chart = getLaidOutChart();
  tapChart(chart, 300);

  tapChart(chart, 300);

  expect(chart).toHaveAccessibilityValue({ text: 'No point selected' });
});

test('steps through the laps of the chart with a screen reader', async () => {
  await openSession({ lapTimesMs: LAP_TIMES_MS });
  const chart = getLaidOutChart();

  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(chart).toHaveAccessibilityValue({ text: 'Lap 2 · 21.000' });
});

test('adds laps to a session that has none', async () => {
  await openSession({ lapTimesMs: [] });

  await pressButton('Add laps');
  await fillField('Lap times', '20.5 20.1');
  await pressButton('Save');

  expect(queryButton('Best lap: 20.100')).toBeOnTheScreen();
});

test('shares the result, figures and laps as text', async () => {
  const { services } = await openSession({
    venue: 'Valley Raceway',
    startedAt: new Date(2020, 4, 8, 12).toISOString(),
    finishPosition: 2,
    firstCrossingMs: 4000,
    firstCrossingIsLap: true,
    lapTimesMs: [22_000, 18_000],
  });

  await pressButton('Share');
  await pressButton(/^Share as text/);

  expect(services.sharing.shareText).toHaveBeenCalledWith(`Practice
May 8, 2020 · Valley Raceway · Buggy 8

Result: 3/0:44.000 · P2
Best lap: 18.000
Average: 20.000
Median: 20.000
Consistency: 90.00%
Ideal gap: 2.000

Lap 1: 4.000 (from the grid)
Lap 2: 22.000
Lap 3: 18.000 (best)`);
});

test('offers to retry when sharing fails', async () => {
  const { services } = await openSession({ lapTimesMs: LAP_TIMES_MS });
  services.sharing.shareFile.mockRejectedValueOnce(new Error('no space left on device'));
  await pressButton('Share');
  await pressButton(/^Share as CSV/);

  await pressButton('Retry');

  expect(services.sharing.shareFile).toHaveBeenCalledTimes(2);
});

test('says what else a deletion removes', async () => {
  await openSession({ runMinutes: 2, lapTimesMs: LAP_TIMES_MS });

  await pressButton('More');
  await pressButton('Delete session');

  expect(
    screen.getByText(/its 4 laps. The run time of Buggy 8 goes down by 2 minutes/),
  ).toBeOnTheScreen();
});

test('says so when another device deletes the session', async () => {
  const { account, records } = await openSession({ lapTimesMs: LAP_TIMES_MS });

  await account.deleteRecord('timingSessions', records.timingSessions[0]);
  await advanceTime(1000);

  expect(screen.getByText('This session was deleted')).toBeOnTheScreen();
});
