import { range } from 'd3-array';

import { captureScreen } from './captureScreen';
import { buildLapRecords, buildRecord } from '../../dev/recordFactory';
import { STARTER_CHECKLISTS } from '../../src/constants/starterChecklists';
import { chooseOption, fillField, getButton, openTab, pressButton } from '../support/actions';
import { test } from '../support/fixtures';
import {
  getRelativeDate,
  installClock,
  selectOption,
  startQuickPractice,
  stopTimer,
  tapLaps,
} from '../support/racing';

const LONG_TEXT = 'Regional Off-Road Championship, round 4 of the winter series';

const buildEvent = (name, venue, dayOffset, fields) =>
  buildRecord('raceEvents', {
    name,
    venue,
    startDate: getRelativeDate(dayOffset),
    endDate: getRelativeDate(dayOffset + 1),
    ...fields,
  });

const buildItems = (event, texts, doneCount) =>
  texts.map((text, position) =>
    buildRecord('checklistItems', {
      eventId: event.id,
      text,
      position,
      done: position < doneCount,
    }),
  );

const insertSeason = async (account) => {
  const car = buildRecord('cars');
  const setup = buildRecord('setups', { carId: car.id, name: 'Dry, high grip' });
  const event = buildEvent('Spring Cup', 'Valley Raceway', -1, {
    carId: car.id,
    setupId: setup.id,
  });
  const nextEvent = buildEvent('Club round 3', 'Hilltop RC', 13);
  const pastEvent = buildEvent('Winter Trophy', 'The Dirt Barn', -21);
  const buildSession = (label, sessionType, dayOffset, hour, fields) =>
    buildRecord('timingSessions', {
      label,
      sessionType,
      carId: car.id,
      startedAt: `${getRelativeDate(dayOffset)}T${hour}:00:00.000Z`,
      runMinutes: 5,
      ...fields,
    });
  const sessions = [
    buildSession('Qualifier 1', 'qualifier', -1, 11, { eventId: event.id }),
    buildSession('Practice', 'practice', -1, 10, { eventId: event.id }),
    buildSession('Final', 'final', -20, 15, { eventId: pastEvent.id, finishPosition: 3 }),
    ...range(4).map((index) =>
      buildSession('Practice', 'practice', -4 - index * 7, 14, { venue: 'Hilltop RC' }),
    ),
  ];
  await account.insertRecords({
    cars: [car],
    setups: [setup],
    reminders: [buildRecord('reminders', { carId: car.id, dueRunMinutes: 30 })],
    raceEvents: [event, nextEvent, pastEvent, buildEvent(LONG_TEXT, LONG_TEXT, 40)],
    checklistItems: [
      ...buildItems(
        event,
        [...STARTER_CHECKLISTS[2].texts, `Print the entry form for the ${LONG_TEXT}`],
        5,
      ),
      ...buildItems(nextEvent, STARTER_CHECKLISTS[0].texts, 2),
    ],
    timingSessions: sessions,
    laps: sessions.flatMap(({ id }, index) =>
      buildLapRecords(
        id,
        range(15).map((lap) => 19_600 + index * 131 + ((lap * 613) % 1700)),
      ),
    ),
  });
  return event;
};

test('racing without records', async ({ account, openDevice }) => {
  const page = await openDevice(account);
  await openTab(page, 'Racing');
  await getButton(page, 'Add your first event').waitFor();
  await captureScreen(page, 'racing-empty');
  await pressButton(page, 'Checklist templates');
  await captureScreen(page, 'checklist-templates-empty');
  await pressButton(page, 'Back');
  await pressButton(page, 'Add your first event');
  await pressButton(page, 'Save');
  await captureScreen(page, 'race-event-form-error');
  await fillField(page, 'Name', LONG_TEXT);
  await pressButton(page, 'Save');
  await getButton(page, 'Start timing').waitFor();
  await captureScreen(page, 'race-event-empty');
  await pressButton(page, /^Checklist List/);
  await captureScreen(page, 'checklist-empty');
});

test('events and checklists', async ({ account, openDevice }) => {
  const event = await insertSeason(account);
  const page = await openDevice(account);
  await openTab(page, 'Racing');
  await getButton(page, /Spring Cup/).waitFor();
  await captureScreen(page, 'racing');
  await getButton(page, /Winter Trophy/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'racing-past');
  await pressButton(page, /Spring Cup/);
  await captureScreen(page, 'race-event');
  await pressButton(page, 'More');
  await pressButton(page, 'Edit event');
  await captureScreen(page, 'race-event-form');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^Checklist/);
  await captureScreen(page, 'checklist');
  await pressButton(page, 'Options for Check the glow plug');
  await captureScreen(page, 'checklist-item-menu');
  await pressButton(page, 'Close');
  await pressButton(page, 'More');
  await pressButton(page, 'Save as a template');
  await fillField(page, 'Name', 'Nitro race day');
  await pressButton(page, 'Save');
  await pressButton(page, 'More');
  await pressButton(page, 'Copy from a template');
  await captureScreen(page, 'checklist-copy');
  await pressButton(page, 'Close');
  await pressButton(page, 'More');
  await pressButton(page, 'Manage templates');
  await captureScreen(page, 'checklist-templates');
  await pressButton(page, /^Nitro race day/);
  await captureScreen(page, 'checklist-template');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await account.deleteRecord('raceEvents', event);
  await getButton(page, 'Go back').waitFor();
  await captureScreen(page, 'race-event-deleted');
});

test('timer in an event', async ({ account, openDevice }) => {
  await insertSeason(account);
  const page = await openDevice(account);
  await installClock(page);
  await openTab(page, 'Racing');
  await pressButton(page, /Spring Cup/);
  await pressButton(page, 'Start timing');
  await chooseOption(page, 'Qualifier');
  await selectOption(page, 'Length', '5 minutes');
  await captureScreen(page, 'timer-ready');
  await pressButton(page, 'Start');
  await tapLaps(page, [20_400, 19_900, 20_100, 19_600, 19_000]);
  await page.clock.fastForward(11_000);
  await captureScreen(page, 'timer-running');
  const secondPage = await openDevice(account);
  await installClock(secondPage, await page.evaluate(() => Date.now()));
  await pressButton(secondPage, /is running/);
  await captureScreen(secondPage, 'timer-second-device');
  await pressButton(page, 'Back');
  await captureScreen(page, 'timer-bar');
  await pressButton(page, /is running/);
  await page.clock.fastForward(210_000);
  await captureScreen(page, 'timer-time-up');
  await pressButton(page, 'Lap');
  await captureScreen(page, 'timer-result');
  await getButton(secondPage, 'Open the analysis').waitFor();
  await captureScreen(secondPage, 'timer-second-device-finished');
});

test('timer with laps over a minute', async ({ account, openDevice }) => {
  const page = await openDevice(account);
  await installClock(page);
  await startQuickPractice(page);
  await tapLaps(page, Array(12).fill(65_000));
  await captureScreen(page, 'timer-long-laps');
  await stopTimer(page);
  await captureScreen(page, 'timer-result-long-laps');
  await pressButton(page, 'Done');
  await getButton(page, 'Compare').waitFor();
  await captureScreen(page, 'session-long-laps');
  await pressButton(page, 'More');
  await pressButton(page, 'Edit session');
  await captureScreen(page, 'session-form');
});

test('timer in a quick practice', async ({ account, openDevice }) => {
  const page = await openDevice(account);
  await installClock(page);
  await openTab(page, 'Racing');
  await pressButton(page, 'Quick practice');
  await selectOption(page, 'Start', /^Grid/);
  await captureScreen(page, 'timer-quick-practice');
  await pressButton(page, 'Start');
  await captureScreen(page, 'timer-countdown');
  await stopTimer(page);
  await captureScreen(page, 'timer-result-empty');
  await pressButton(page, 'Resume');
  await tapLaps(page, [10_000, 21_000, 3_700_000]);
  await pressButton(page, 'Stop');
  await captureScreen(page, 'timer-long-pause');
});
