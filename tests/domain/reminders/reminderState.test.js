import * as fc from 'fast-check';

import {
  getReminderProgress,
  getReminderState,
  getReminderUrgency,
} from '../../../src/domain/reminders/reminderState';
import { buildStoredRecord, toInstant } from '../../support/storedRecord';

const CONTEXT = { nowMs: Date.parse('2026-05-08T12:00'), runMinutes: 100 };

const buildReminder = (fields) => buildStoredRecord('reminders', fields);

test.each([
  [{ dueRunMinutes: 101 }, 'pending'],
  [{ dueRunMinutes: 100 }, 'fired'],
  [{ dueAt: toInstant('2026-05-08T12:01') }, 'pending'],
  [{ dueAt: toInstant('2026-05-08T12:00') }, 'fired'],
  [{ dueAt: toInstant('2026-06-01T12:00'), dueRunMinutes: 100 }, 'fired'],
  [{ dueRunMinutes: 100, resolution: 'done' }, 'done'],
  [{ dueRunMinutes: 100, resolution: 'dismissed' }, 'dismissed'],
])('the state of %j is %s', (fields, expectedState) => {
  expect(getReminderState(buildReminder(fields), CONTEXT)).toBe(expectedState);
});

test.each([
  [{ startRunMinutes: 70, dueRunMinutes: 190 }, '90 of 120 min left'],
  [{ startRunMinutes: 130, dueRunMinutes: 250 }, '150 of 150 min left'],
  [{ dueRunMinutes: 100 }, 'Due now'],
  [{ dueRunMinutes: 88 }, '12 min overdue'],
  [{ dueAt: toInstant('2026-05-09T08:00') }, 'May 9, in 1 day'],
  [{ dueAt: toInstant('2026-05-08T08:00') }, 'Due today'],
  [{ dueAt: toInstant('2026-05-05T18:00') }, '3 days overdue'],
])('the progress of %j reads "%s"', (fields, expectedText) => {
  jest.setSystemTime(CONTEXT.nowMs);

  expect(getReminderProgress(buildReminder(fields), CONTEXT).text).toBe(expectedText);
});

test('a repeating date reminder shows the progress of its current interval', () => {
  const reminder = buildReminder({ dueAt: toInstant('2026-05-09T12:00'), repeatDays: 4 });

  expect(getReminderProgress(reminder, CONTEXT).fraction).toBe(0.75);
});

test('run-time progress is a fraction that is 1 exactly when the reminder has fired', () => {
  const minutes = fc.nat(500);
  const property = fc.property(
    minutes,
    minutes,
    minutes,
    (startRunMinutes, dueRunMinutes, runMinutes) => {
      const reminder = buildReminder({ startRunMinutes, dueRunMinutes });
      const context = { ...CONTEXT, runMinutes };

      const { fraction } = getReminderProgress(reminder, context);

      return getReminderState(reminder, context) === 'fired'
        ? fraction === 1
        : fraction >= 0 && fraction < 1;
    },
  );

  fc.assert(property, { seed: 1, numRuns: 500 });
});

test.each([
  { createdAt: toInstant('2025-11-08T12:00'), dueAt: toInstant('2026-06-08T12:00') },
  { startRunMinutes: 0, dueRunMinutes: 200 },
])('a new reminder that is due tomorrow is more urgent than %j', (fields) => {
  const newFields = {
    createdAt: toInstant('2026-05-08T12:00'),
    dueAt: toInstant('2026-05-09T12:00'),
  };
  const getUrgency = (reminderFields) => getReminderUrgency(buildReminder(reminderFields), CONTEXT);

  expect(getUrgency(newFields)).toBeGreaterThan(getUrgency(fields));
});
