/** An error with a stable `code`. `message` is technical and never shown to the user. */
class CodedError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    Object.assign(this, details, { name: 'CodedError', code });
  }
}

export default CodedError;
