import { getEntryLabel } from './history';
import { formatCsv } from '../../utils/csv';
import { analyzeLaps, computeResult } from '../lapAnalysis';

const toSeconds = (ms) => (ms === null ? null : ms / 1000);

const buildResultCells = (session, laps) => {
  if (laps.length === 0) return [null, null, null];
  const { lapCount, totalMs } = computeResult(session, laps);
  return [lapCount, toSeconds(totalMs), toSeconds(analyzeLaps(laps).bestMs)];
};

/** Formats history entries. `getLaps(sessionId)` returns a session's laps in lap order. */
export const formatHistoryCsv = (entries, { currency, getLaps }) =>
  formatCsv([
    [
      'Date',
      'Type',
      'Title',
      `Cost (${currency})`,
      'Run time (min)',
      'Parts',
      'Notes',
      'Venue',
      'Laps',
      'Total time (s)',
      'Best lap (s)',
    ],
    ...entries.map((entry) => {
      const { record } = entry;
      return [
        entry.date,
        getEntryLabel(entry),
        entry.title,
        record.cost ? Number(record.cost) : null,
        record.runMinutes,
        record.parts?.join('; '),
        record.notes,
        entry.venue,
        ...buildResultCells(record, entry.type === 'session' ? getLaps(record.id) : []),
      ];
    }),
  ]);
