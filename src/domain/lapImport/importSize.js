import CodedError from '../../utils/CodedError';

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
