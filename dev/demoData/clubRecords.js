import { buildRecord } from '../recordFactory';
import { distributeOverSeasons, getPastDate, getPastInstant } from './relativeDates';

const LEDGER_ENTRIES = [
  { kind: 'income', amount: '420.00', category: 'raceFees', note: 'Race entries' },
  { kind: 'expense', amount: '96.50', category: 'prizes', note: 'Trophies' },
  { kind: 'expense', amount: '180.00', category: 'track', note: 'Track pipe' },
  { kind: 'income', amount: '280.00', category: 'membership', note: 'Renewals' },
];
const EVENT_TITLES = ['Club race', 'Track work day', 'Open practice'];
const TASK_TITLES = ['Water the track', 'Repair the timing loop', 'Order trophies'];
const MESSAGES = [
  'The spare loop wire is in the shed.',
  'Track is watered. Drivers’ meeting at 9:30.',
  'On my way. Does anyone need fuel?',
  'Yes please, and two more marshals for the back straight.',
];
const PLANNING_DAYS = 14;

export const buildClubRecords = ({ seasonCount, countsPerSeason }, { clubId, memberIds }) => ({
  ledgerEntries: distributeOverSeasons(
    countsPerSeason.ledgerEntries,
    seasonCount,
    (daysAgo, index) =>
      buildRecord('ledgerEntries', {
        ...LEDGER_ENTRIES[index % LEDGER_ENTRIES.length],
        clubId,
        date: getPastDate(daysAgo),
      }),
  ),
  clubEvents: distributeOverSeasons(countsPerSeason.clubEvents, seasonCount, (daysAgo, index) =>
    buildRecord('clubEvents', {
      clubId,
      title: EVENT_TITLES[index % EVENT_TITLES.length],
      place: 'Valley Raceway',
      startsAt: getPastInstant(daysAgo - PLANNING_DAYS, 9),
      endsAt: getPastInstant(daysAgo - PLANNING_DAYS, 16),
    }),
  ),
  clubTasks: distributeOverSeasons(countsPerSeason.clubTasks, seasonCount, (daysAgo, index) =>
    buildRecord('clubTasks', {
      clubId,
      title: TASK_TITLES[index % TASK_TITLES.length],
      assigneeId: memberIds[index % memberIds.length],
      dueDate: getPastDate(daysAgo - PLANNING_DAYS),
      status: ['todo', 'doing'][index] ?? 'done',
    }),
  ),
});

export const buildMessages = ({ seasonCount, countsPerSeason }, clubId) =>
  Array.from({ length: countsPerSeason.messages * seasonCount }, (_, index) =>
    buildRecord('messages', { clubId, text: MESSAGES[index % MESSAGES.length] }),
  );
