// The rules of the e-mail, password and reset code fields, with errors in the user's words.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;
const RESET_CODE_PATTERN = /^\d{8}$/;
const MAX_PASSWORD_BYTES = 72;

export const MIN_PASSWORD_LENGTH = 8;
export const INVALID_EMAIL_MESSAGE = 'Enter an address like name@example.com.';

export const parseEmail = (text) =>
  EMAIL_PATTERN.test(text.trim())
    ? { value: text.trim() }
    : { errorMessage: INVALID_EMAIL_MESSAGE };

export const parseResetCode = (text) => {
  const value = text.replace(/[\s-]/g, '');
  return RESET_CODE_PATTERN.test(value) ? { value } : { errorMessage: 'The code has 8 digits.' };
};

/** Returns true or an error message, as a react-hook-form rule does. */
export const validateNewPassword = (password) => {
  if ([...password].length < MIN_PASSWORD_LENGTH) {
    return `Use at least ${MIN_PASSWORD_LENGTH} characters.`;
  }
  const byteCount = new TextEncoder().encode(password).length;
  return (
    byteCount <= MAX_PASSWORD_BYTES ||
    `Use at most ${MAX_PASSWORD_BYTES} characters, or fewer with accents or emoji.`
  );
};
