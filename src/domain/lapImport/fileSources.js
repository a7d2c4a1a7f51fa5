import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

const ENCODINGS_BY_SOURCE = { lapMonitor: 'utf-8', mylaps: 'utf-16le', text: 'utf-8' };

/** Decodes a file from `source`: "lapMonitor", "mylaps" or "text". A byte order mark takes precedence. */
export const decodeLapFile = (bytes, source) =>
  legacyHookDecode(bytes, ENCODINGS_BY_SOURCE[source]);
