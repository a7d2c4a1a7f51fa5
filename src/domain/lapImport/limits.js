import RECORD_FIELDS from '../../constants/recordFields.json';
import CodedError from '../../utils/CodedError';

export const { minimum: MIN_LAP_MS, maximum: MAX_LAP_MS } = RECORD_FIELDS.laps.ms;

const MAX_IMPORT_SIZE = 2_000_000;

/** `size` counts the bytes of a file or the characters of a text. */
export const checkImportSize = (size) => {
  if (size > MAX_IMPORT_SIZE) {
    throw new CodedError(
      'import_too_large',
      `size must be at most ${MAX_IMPORT_SIZE}, got ${size}`,
    );
  }
};
