import RECORD_FIELDS from '../constants/recordFields.json';

const GENERATED_CODE_PREFIX = 'rcm:';
const { maxLength } = RECORD_FIELDS.gearItems.code;
// NUL and lone surrogates come from binary payloads, and the server cannot store them.
const INVALID_CHARACTER = /^[\0\ud800-\udfff]$/;

export const buildGearCode = (id) => `${GENERATED_CODE_PREFIX}${id}`;

export const isGeneratedCode = (code) => code.startsWith(GENERATED_CODE_PREFIX);

/** Returns the user's wording of why a scanned `code` cannot belong to an item, or null. */
export const validateScannedCode = (code) => {
  const characters = [...code];
  if (characters.length > maxLength) {
    return `That code is too long for a gear label. The limit is ${maxLength} characters.`;
  }
  if (code.trim() === '' || characters.some((character) => INVALID_CHARACTER.test(character))) {
    return "Couldn't read that code. Hold the phone steady and try again.";
  }
  return null;
};
