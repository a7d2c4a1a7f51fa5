import { DOCUMENT_TYPES } from '../../constants/club';
import RECORD_FIELDS from '../../constants/recordFields.json';
import CodedError from '../../utils/CodedError';
import { formatFileSize } from '../../utils/fileSizes';
import { joinDetails } from '../../utils/text';

const LIMITS = RECORD_FIELDS.clubDocuments;

/** Throws a CodedError for a picked file that the server would refuse by its type or size. */
export const validateDocumentFile = ({ mimeType, sizeBytes }) => {
  const { minimum, maximum } = LIMITS.sizeBytes;
  if (!DOCUMENT_TYPES[mimeType]) {
    throw new CodedError('unsupported_file_type', `mimeType ${mimeType} is not supported`);
  }
  if (sizeBytes > maximum) {
    throw new CodedError('request_too_large', `sizeBytes ${sizeBytes} exceeds ${maximum}`);
  }
  if (sizeBytes < minimum) {
    throw new CodedError('corrupt_file', `sizeBytes ${sizeBytes} is less than ${minimum}`);
  }
};

export const suggestDocumentTitle = (fileName) => {
  const title = fileName.replace(/\.(pdf|jpe?g|png)$/i, '').replaceAll('_', ' ');
  return [...title].slice(0, LIMITS.title.maxLength).join('').trim();
};

/** Returns the type and size of a document's file: "PDF · 1.2 MB". */
export const describeDocumentFile = ({ mime, sizeBytes }) =>
  joinDetails(DOCUMENT_TYPES[mime].label, formatFileSize(sizeBytes));
