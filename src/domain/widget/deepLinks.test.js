import * as fc from 'fast-check';
import appConfig from '../../../app.config.js';
import { addDays } from '../dates.js';
import { CALENDAR_LINK, createDayLink, parseDeepLink } from './deepLinks.js';

const dateArbitrary = fc.nat(400_000).map((dayCount) => addDays('1900-01-01', dayCount));
const mutationArbitrary = fc.record({
  index: fc.nat(24),
  deleteCount: fc.nat(3),
  insertedText: fc.oneof(
    fc.constantFrom(...'0123456789-/?#%. \n'),
    fc.string({ unit: 'binary', maxLength: 3 }),
  ),
});

function applyMutation(text, { index, deleteCount, insertedText }) {
  return text.slice(0, index) + insertedText + text.slice(index + deleteCount);
}

test('links use the scheme that the native projects register', () => {
  expect(createDayLink('2027-01-15')).toBe(`${appConfig.scheme}://day/2027-01-15`);
});

test('a day link parses to its date', () => {
  fc.assert(
    fc.property(dateArbitrary, (date) => {
      expect(parseDeepLink(createDayLink(date))).toEqual({ date });
    }),
  );
});

test.each(['/', '?source=widget', '#top'])('the suffix "%s" is ignored', (suffix) => {
  expect(parseDeepLink(`twelves://day/2027-01-15${suffix}`)).toEqual({ date: '2027-01-15' });
});

test.each([
  CALENDAR_LINK,
  'twelves://',
  'twelves://day/',
  'twelves://day/2027-02-29',
  'twelves://day/2027-1-5',
  'twelves://day/0001-01-01',
  'twelves://day/2027-01-15/edit',
  'twelves://day/%E0%A4%A',
])('%s has no date', (url) => {
  expect(parseDeepLink(url)).toEqual({ date: null });
});

test.each([
  null,
  undefined,
  'http://localhost:8081/day/2027-01-15',
  'exp://localhost:8081/--/day/2027-01-15',
  'exp+twelves://expo-development-client/',
])('%s is not a link of the app', (url) => {
  expect(parseDeepLink(url)).toBeNull();
});

test('a mutated link yields no date, or a real date that it contains', () => {
  const mutationsArbitrary = fc.array(mutationArbitrary, { minLength: 1, maxLength: 3 });
  fc.assert(
    fc.property(dateArbitrary, mutationsArbitrary, (originalDate, mutations) => {
      const url = mutations.reduce(applyMutation, createDayLink(originalDate));
      const date = parseDeepLink(url)?.date ?? null;
      return date === null || (url.includes(date) && addDays(date, 0) === date);
    }),
    { numRuns: 5000 },
  );
});
