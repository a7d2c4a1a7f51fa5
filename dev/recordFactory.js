import { randomUUID } from 'node:crypto';

const SAMPLE_INSTANT = '2026-05-08T09:00:00.000Z';

const SAMPLE_FIELDS = {
  cars: { name: 'Buggy 8', powerType: 'nitro' },
  maintenanceLogs: { category: 'service', date: '2026-05-08', title: 'Shock rebuild' },
  setups: { name: 'Kit setup' },
  gearItems: { name: 'Glow igniter', category: 'tools', quantity: 1 },
  reminders: { title: 'Change diff oil' },
  raceEvents: { name: 'Spring Cup', startDate: '2026-05-08', endDate: '2026-05-09' },
  checklistTemplates: { name: 'Packing' },
  checklistItems: { text: 'Fit transponder', position: 0 },
  timingSessions: { label: 'Practice', startedAt: SAMPLE_INSTANT, state: 'finished' },
  laps: { index: 0, ms: 20_000 },
  clubEvents: { title: 'Club race', startsAt: SAMPLE_INSTANT, endsAt: SAMPLE_INSTANT },
  ledgerEntries: { date: '2026-05-08', kind: 'income', amount: '10.00', category: 'other' },
  clubTasks: { title: 'Water the track' },
  messages: { text: 'On my way.' },
};

/** Returns a record for a test or a seed, with sample values for its required scalar fields. */
export const buildRecord = (table, fields) => {
  const id = randomUUID();
  const generatedFields = table === 'gearItems' ? { code: `rcm:${id}` } : {};
  return { id, ...generatedFields, ...SAMPLE_FIELDS[table], ...fields };
};

export const buildLapRecords = (sessionId, lapTimesMs) =>
  lapTimesMs.map((ms, index) => buildRecord('laps', { sessionId, index, ms }));
