import { buildShift, NIGHT_FIELDS } from '../../../test/builders.js';
import { guessShiftType, suggestsTimeOff, toCustomName } from './eventTitles.js';

test.each([
  ['ICU', {}, 'Day'],
  ['ICU', NIGHT_FIELDS, 'Night'],
  ['Evening', { startTime: '15:00', endTime: '23:30' }, 'Day'],
  ['OT eval', {}, 'Day'],
  ['Overtime', {}, 'Day'],
  ['Weekend call', {}, 'OnCall'],
  ['On-call', NIGHT_FIELDS, 'OnCall'],
  ['Call center triage', {}, 'Day'],
  ['PTO', NIGHT_FIELDS, 'PaidTimeOff'],
])('"%s" with %j is guessed as %s', (title, fields, expectedType) => {
  expect(guessShiftType({ ...buildShift(fields), title })).toBe(expectedType);
});

test.each([
  ['Requested off', true],
  ['Called out', true],
  ['PTO request', true],
  ['Paid time off', false],
  ['Office', false],
])('suggestsTimeOff("%s") is %s', (title, expected) => {
  expect(suggestsTimeOff(title)).toBe(expected);
});

test.each([
  [{ title: 'Pediatría nights with cover for the unit' }, 'Pediatría nights with cover fo'],
  [{ title: `${'a'.repeat(29)}🌙` }, 'a'.repeat(29)],
  [{ title: `${'a'.repeat(28)}🌙` }, `${'a'.repeat(28)}🌙`],
  [{ title: 'Night shift' }, null],
  [{ title: '' }, null],
  [{ title: 'Night · Float', declaredType: 'Night' }, 'Float'],
  [{ title: 'OT', declaredType: 'OT' }, null],
])('the name for %j is %j', (event, expectedName) => {
  expect(toCustomName(event)).toBe(expectedName);
});
