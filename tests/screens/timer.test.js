import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildRecord } from '../../dev/recordFactory';
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderSignedInApp,
} from '../support/renderApp';

const openTimer = async () => {
  const app = await renderSignedInApp({ cars: [buildRecord('cars')] });
  await openTab('Racing');
  await pressButton('Quick practice');
  return app;
};

const touchButton = async (name, timestamp = performance.now()) => {
  fireEvent(screen.getByRole('button', { name }), 'responderStart', { nativeEvent: { timestamp } });
  await advanceTime(0);
};

const startTimer = async () => {
  const app = await openTimer();
  await touchButton('Start');
  return app;
};

const tapLapAfter = async (durationMs) => {
  await advanceTime(durationMs);
  await touchButton('Lap');
};

/** Advances only the wall clock, as deep sleep does, and returns to the foreground. */
const suspendApp = (durationMs) =>
  act(async () => {
    jest.setSystemTime(Date.now() + durationMs);
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active'));
  });

const stopTimer = async () => {
  await pressButton('Stop');
  await pressButton('Tap again to stop');
};

const finishFiveMinuteRun = async () => {
  const app = await startTimer();
  await suspendApp(300_000);
  await touchButton('Lap');
  await stopTimer();
  return app;
};

const pullLapTimes = async (account) => (await account.pullRecords('laps')).map(({ ms }) => ms);

beforeEach(() => AppState.addEventListener.mockClear());

describe('a lap', () => {
  test('ends at the timestamp of the touch, not when the touch is handled', async () => {
    const { account } = await startTimer();
    await advanceTime(3200);

    await touchButton('Lap', performance.now() - 200);

    expect(await pullLapTimes(account)).toEqual([3000]);
  });

  test('includes the time that the phone slept', async () => {
    const { account } = await startTimer();
    await suspendApp(18_000);

    await tapLapAfter(1000);

    expect(await pullLapTimes(account)).toEqual([19_000]);
  });

  test('shows its gain on the previous best', async () => {
    await startTimer();
    await tapLapAfter(3163);

    await tapLapAfter(3000);

    expect(screen.getByLabelText('New best: −0.163')).toBeOnTheScreen();
  });

  test('is removed by Undo', async () => {
    const { account } = await startTimer();
    await tapLapAfter(3000);

    await pressButton('Undo');

    expect(await pullLapTimes(account)).toEqual([]);
  });

  test('that is typed during the run leaves the running lap as it was', async () => {
    const { account } = await startTimer();
    const startTimestamp = performance.now();
    await pressButton('By hand');
    await fillField('Lap times', '21.5');
    await pressButton('Save');
    await advanceTime(5000);

    await touchButton('Lap', startTimestamp + 5000);

    expect(await pullLapTimes(account)).toEqual([21_500, 5000]);
  });

  test('that was typed and then removed by Undo leaves the running lap as it was', async () => {
    const { account } = await startTimer();
    const startTimestamp = performance.now();
    await pressButton('By hand');
    await fillField('Lap times', '21.5 22.5');
    await pressButton('Save');
    await pressButton('Undo');
    await pressButton('Undo');
    await advanceTime(5000);

    await touchButton('Lap', startTimestamp + 5000);

    expect(await pullLapTimes(account)).toEqual([5000]);
  });
});

describe('feedback', () => {
  test('a double tap has another haptic than a lap', async () => {
    const { services } = await startTimer();

    await tapLapAfter(3000);
    await tapLapAfter(500);

    expect(services.haptics.playedEffects.slice(-2)).toEqual(['impact', 'error']);
  });

  test('a lap is spoken', async () => {
    const { services } = await startTimer();

    await tapLapAfter(3200);

    expect(services.speech.spokenTexts).toEqual(['3.2']);
  });

  test('nothing is spoken while muted', async () => {
    const { services } = await startTimer();
    await pressButton('Mute lap calls');

    await tapLapAfter(3000);

    expect(services.speech.spokenTexts).toEqual([]);
  });

  test('the time left is spoken on another screen too', async () => {
    const { services } = await openTimer();
    await pressButton('Length: No limit');
    await pressControl('radio', '2 minutes');
    await touchButton('Start');
    const startTimeMs = Date.now();
    await pressButton('Back');

    await advanceTime(startTimeMs + 60_000 - Date.now());

    expect(services.speech.spokenTexts).toEqual(['1 minute left']);
  });

  test('a tap after more than an hour is explained', async () => {
    await startTimer();
    await suspendApp(3_700_000);

    await touchButton('Lap');

    expect(screen.getByText(/^More than an hour had passed/)).toBeOnTheScreen();
  });

  test('a failed write to storage is shown', async () => {
    const { services } = await startTimer();
    services.storage.isFull = true;

    await tapLapAfter(3000);

    expect(screen.getByText(/^Can't save on this phone\./)).toBeOnTheScreen();
  });
});

describe('the screen', () => {
  test('stays awake on the timer', async () => {
    const { services } = await startTimer();

    expect(services.keepAwake.activeTags.size).toBe(1);
  });

  test('may sleep again after leaving the timer', async () => {
    const { services } = await startTimer();

    await pressButton('Back');

    expect(services.keepAwake.activeTags.size).toBe(0);
  });
});

describe('finishing', () => {
  test('a single touch of Stop expires', async () => {
    await startTimer();

    await pressButton('Stop');
    await advanceTime(4000);

    expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
  });

  test("counts the run's minutes before the result form is saved", async () => {
    const { account } = await finishFiveMinuteRun();

    expect(await account.pullRecords('timingSessions')).toMatchObject([
      { state: 'finished', runMinutes: 5 },
    ]);
  });

  test('counts no minutes when the run-time switch is off', async () => {
    const { account } = await finishFiveMinuteRun();

    fireEvent(screen.getByLabelText('Count as run time'), 'valueChange', false);
    await pressButton('Done');

    expect(await account.pullRecords('timingSessions')).toMatchObject([{ runMinutes: null }]);
  });

  test('can be reverted with Resume', async () => {
    const { account } = await finishFiveMinuteRun();

    await pressButton('Resume');

    expect(await account.pullRecords('timingSessions')).toMatchObject([{ state: 'running' }]);
  });

  test('offers to discard a run without laps', async () => {
    const { account } = await startTimer();
    await stopTimer();

    await pressButton('Discard run');

    expect(await account.pullRecords('timingSessions')).toEqual([]);
  });
});

test('the timer opens with the last choices', async () => {
  await openTimer();
  await pressControl('radio', 'Final');
  await touchButton('Start');
  await stopTimer();
  await pressButton('Discard run');

  await pressButton('Quick practice');

  expect(screen.getByRole('radio', { name: 'Final' })).toBeChecked();
});

test('laps entered by hand keep the choices made on the timer', async () => {
  const { account } = await openTimer();
  await pressControl('radio', 'Qualifier');
  await pressButton('Length: No limit');
  await pressControl('radio', '5 minutes');
  await pressButton('Enter laps by hand');
  await fillField('Lap times', '20.15');

  await pressButton('Save');

  expect(await account.pullRecords('timingSessions')).toMatchObject([
    { label: 'Qualifier 1', durationSeconds: 300 },
  ]);
});
