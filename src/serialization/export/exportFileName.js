import { exportFileStrings, formatRangeTitle } from '../../i18n/exportStrings.js';

// Excludes path separators, and characters such as "[" that Android's URI parser rejects.
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

/** "Shifts-Riverside-ICU-January-2027.pdf". The workplace appears when the report has one. */
export function createExportFileName({ range, workplace }, extension) {
  const title = [exportFileStrings.fileNamePrefix, workplace?.name, formatRangeTitle(range)];
  const words = title.join(' ').replace(/['']/g, '').match(WORD_PATTERN);
  return `${words.join('-')}.${extension}`;
}
