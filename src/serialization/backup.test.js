import * as fc from 'fast-check';
import { deriveScreenData } from '../../test/deriveScreenData.js';
import formatOneBackup from '../../test/fixtures/backup-format-1.json';
import { createJsonMutationArbitrary } from '../../test/jsonMutations.js';
import { parseBackup, serializeBackup } from './backup.js';

const BACKUP_TEXT = JSON.stringify(formatOneBackup);
const { schedule, settings, createdAt } = formatOneBackup;

function modifyBackup(fields) {
  return JSON.stringify({ ...formatOneBackup, ...fields });
}

test('a format 1 backup opens with every field', () => {
  expect(parseBackup(BACKUP_TEXT).backup).toMatchObject({ schedule, settings, createdAt });
});

test('a serialized backup parses to the same data', () => {
  const { backup } = parseBackup(BACKUP_TEXT);
  expect(parseBackup(serializeBackup(backup, createdAt)).backup).toEqual(backup);
});

test('a backup saved again with a byte order mark and CRLF opens', () => {
  const text = `\uFEFF${JSON.stringify(formatOneBackup, null, 2).replaceAll('\n', '\r\n')}`;
  expect(parseBackup(text)).toEqual(parseBackup(BACKUP_TEXT));
});

test.each([
  ['an empty file', '', 'notBackup'],
  ['a calendar file', 'BEGIN:VCALENDAR', 'notBackup'],
  ["another app's JSON", '{"version":1,"shifts":[]}', 'notBackup'],
  ['null', 'null', 'notBackup'],
  ['half a backup', BACKUP_TEXT.slice(0, 900), 'truncated'],
  ['a later format', modifyBackup({ version: 2 }), 'newerVersion'],
  [
    'an invalid shift',
    modifyBackup({ schedule: { ...schedule, shifts: [{ id: 'x' }] } }),
    'invalid',
  ],
  [
    'a missing collection',
    modifyBackup({ schedule: { ...schedule, shifts: undefined } }),
    'invalid',
  ],
  [
    'a repeated id',
    modifyBackup({ schedule: { ...schedule, shifts: [schedule.shifts[0], schedule.shifts[0]] } }),
    'invalid',
  ],
])('%s is refused with its cause', (_, text, errorCode) => {
  expect(parseBackup(text)).toEqual({ errorCode });
});

test('a mutated backup that is accepted crashes no calculation', () => {
  fc.assert(
    fc.property(createJsonMutationArbitrary(BACKUP_TEXT), (text) => {
      const { backup } = parseBackup(text);
      fc.pre(backup !== undefined);
      expect(() => deriveScreenData(backup)).not.toThrow();
    }),
    { numRuns: 200 },
  );
});
