import CodedError from '../utils/CodedError';

// expo-file-system reports the HTTP status of a failed download only in its error message.
const STATUS_PATTERN = /status:? (\d{3})/;

export const buildDownloadError = (message) => {
  const match = STATUS_PATTERN.exec(message);
  return match
    ? new CodedError('server_error', message, { status: Number(match[1]) })
    : new CodedError('download_failed', message);
};
