import { buildRotation, NIGHT_FIELDS } from '../../../test/builders.js';
import { TIME_ZONES } from '../../../test/timeZones.js';
import { addDays, listDates } from '../dates.js';
import { getInitialTemplate } from '../shifts/shiftTemplates.js';
import { getElapsedMinutes, getLocalTiming } from '../shifts/shiftTiming.js';
import { expandRotation } from './expandRotation.js';
import { applyPreset, findPreset, matchesPreset } from './rotationPresets.js';

const DAY = getInitialTemplate('Day');
const NIGHT = getInitialTemplate('Night');
const DAY_FORTNIGHT = 'DD--DDD--DD---';
const NIGHT_FORTNIGHT = 'NN--NNN--NN---';

function buildPresetRotation(presetName, fields) {
  return applyPreset(buildRotation(fields), findPreset(presetName));
}

/** Returns one character per day: the first letter of the shift's type, or "-". */
function formatDays(rotation, dayCount, startDate = rotation.anchor) {
  const range = { startDate, endDate: addDays(startDate, dayCount - 1) };
  const shifts = expandRotation(rotation, range);
  return listDates(range)
    .map((date) => shifts.find((shift) => shift.occurrenceDate === date)?.type[0] ?? '-')
    .join('');
}

describe('presets', () => {
  test.each([
    ['2-2-3', DAY_FORTNIGHT],
    ['3-2-2-3', 'DDD--DD---'],
    ['Panama', DAY_FORTNIGHT],
    ['DuPont', 'DDDD---DDD-DDD---DDDD-------'],
  ])('%s repeats %s', (presetName, cycle) => {
    expect(formatDays(buildPresetRotation(presetName), cycle.length * 3)).toBe(cycle.repeat(3));
  });

  test('a rotation that names a preset but has another pattern does not match it', () => {
    expect(matchesPreset(buildRotation({ presetName: 'DuPont' }))).toBe(false);
  });
});

describe('days and nights', () => {
  test.each([
    ['2-2-3', DAY_FORTNIGHT + NIGHT_FORTNIGHT],
    ['3-2-2-3', 'DDD--DD---NNN--NN---'],
    ['Panama', DAY_FORTNIGHT.repeat(2) + NIGHT_FORTNIGHT.repeat(2)],
    ['DuPont', 'NNNN---DDD-NNN---DDDD-------'],
  ])('%s repeats %s', (presetName, cycle) => {
    const rotation = buildPresetRotation(presetName, { alternateTemplate: NIGHT });

    expect(formatDays(rotation, cycle.length * 2)).toBe(cycle.repeat(2));
  });

  test('DuPont starts with nights also when Night is its first template', () => {
    const rotation = buildPresetRotation('DuPont', { template: NIGHT, alternateTemplate: DAY });

    expect(formatDays(rotation, 28)).toBe('NNNN---DDD-NNN---DDDD-------');
  });

  test('each run of a custom pattern has its own template', () => {
    const rotation = buildRotation({
      pattern: [2, 1, 1, 1, 3, 2],
      alternateTemplate: NIGHT,
      templateIndexes: [0, 0, 1],
    });

    expect(formatDays(rotation, 20)).toBe('DD-D-NNN--'.repeat(2));
  });
});

describe('bounds', () => {
  test('nothing is generated before the anchor', () => {
    expect(formatDays(buildRotation(), 16, '2026-12-21')).toBe('--------------DD');
  });

  test('the last day is inclusive', () => {
    expect(formatDays(buildRotation({ until: '2027-01-09' }), 14)).toBe('DD--DD--------');
  });
});

describe('50 years after the anchor', () => {
  const distantDate = addDays('2027-01-04', 653 * 28);

  function countPatternReads(startDate) {
    const rotation = buildRotation();
    const getPattern = jest.fn(() => rotation.pattern);
    formatDays(
      Object.defineProperty({ ...rotation }, 'pattern', { get: getPattern }),
      28,
      startDate,
    );
    return getPattern.mock.calls.length;
  }

  test('the pattern and the alternation are in phase', () => {
    const rotation = buildPresetRotation('2-2-3', { alternateTemplate: NIGHT });

    expect(formatDays(rotation, 28, distantDate)).toBe(DAY_FORTNIGHT + NIGHT_FORTNIGHT);
  });

  test('four weeks take as many pattern lookups as the first four', () => {
    expect(countPatternReads(distantDate)).toBe(countPatternReads('2027-01-04'));
  });
});

describe.each(TIME_ZONES)('daylight saving in %s', (timeZone) => {
  const YEAR = { startDate: '2027-01-04', endDate: '2027-12-31' };
  const IRREGULAR_NIGHT_HOURS = {
    'America/New_York': { '2027-03-13': 11, '2027-11-06': 13 },
    'America/Los_Angeles': { '2027-03-13': 11, '2027-11-06': 13 },
    'Europe/London': { '2027-03-27': 11, '2027-10-30': 13 },
    'Asia/Kolkata': {},
    'Australia/Lord_Howe': { '2027-04-03': 12.5, '2027-10-02': 11.5 },
    'America/Santiago': { '2027-04-03': 13, '2027-09-04': 11 },
  };

  function listNightlyShifts() {
    setTimeZone(timeZone);
    return expandRotation(buildRotation({ pattern: [1], template: NIGHT_FIELDS }), YEAR);
  }

  test('every shift keeps its date and wall-clock times', () => {
    expect(listNightlyShifts().map(getLocalTiming)).toEqual(
      listDates(YEAR).map((date) => ({ date, startTime: '19:00', endTime: '07:00' })),
    );
  });

  test('only the nights of a clock change differ from 12 hours', () => {
    const irregularNights = listNightlyShifts()
      .map((shift) => [shift.occurrenceDate, getElapsedMinutes(shift) / 60])
      .filter(([, hours]) => hours !== 12);

    expect(Object.fromEntries(irregularNights)).toEqual(IRREGULAR_NIGHT_HOURS[timeZone]);
  });
});
