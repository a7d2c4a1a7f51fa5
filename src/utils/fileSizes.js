import { formatNumber } from './numbers';

const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * 1024;

export const formatFileSize = (sizeBytes) =>
  sizeBytes < BYTES_PER_MEGABYTE
    ? `${formatNumber(Math.ceil(sizeBytes / BYTES_PER_KILOBYTE))} KB`
    : `${formatNumber(sizeBytes / BYTES_PER_MEGABYTE, { maximumFractionDigits: 1 })} MB`;
