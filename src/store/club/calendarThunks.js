import { buildInsert, saveEdits } from '../records/recordThunks';

/**
 * Every answer is a new row. The server keeps only a member's latest row, so an update would be
 * lost if another device had answered in the meantime. `previousRsvp` is passed as the edited
 * record, which makes the new row the later one however wrong the device clock is.
 */
export const replaceRsvp = (previousRsvp, fields) =>
  saveEdits([{ ...buildInsert('rsvps', fields), record: previousRsvp ?? {} }]);
