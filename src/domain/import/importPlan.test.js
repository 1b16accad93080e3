import {
  buildClinic,
  buildRotation,
  buildSchedule,
  buildShift,
  buildWorkplace,
  NIGHT_FIELDS,
} from '../../../test/builders.js';
import {
  buildCalendar,
  buildEvent,
  buildShiftEvent,
  readRoster,
  ROSTER_NAMES,
} from '../../../test/calendarFiles.js';
import {
  importCalendar,
  listOutcomes,
  listPlanItems,
  planImport,
} from '../../../test/importHelpers.js';
import { calculateGross } from '../../../test/payHelpers.js';
import { TIME_ZONES } from '../../../test/timeZones.js';
import { cancelShift, saveShift } from '../shifts/shiftEdits.js';
import { getInitialTemplate } from '../shifts/shiftTemplates.js';
import { getElapsedMinutes } from '../shifts/shiftTiming.js';

const EMPTY_SCHEDULE = buildSchedule({ workplaces: [buildWorkplace(), buildClinic()] });
const NIGHT_CHOICES = new Map([['allDay|n', { template: getInitialTemplate('Night') }]]);

const buildFile = (date, fields) => buildCalendar(buildShiftEvent('event', date, fields));
const buildAllDayFile = (...lines) => buildCalendar(buildEvent('UID:n', 'SUMMARY:N', ...lines));
const buildCallFile = (start, duration) =>
  buildCalendar(buildEvent('UID:call', 'SUMMARY:Call', `DTSTART:${start}`, `DURATION:${duration}`));
const FILE = buildFile('2027-02-01');
const CANCELLED_FIELDS = { lines: ['STATUS:CANCELLED'] };

describe.each(TIME_ZONES)('on a device in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test('imported nights earn the same as typed ones, across daylight saving changes', () => {
    const dates = ['03-13', '03-27', '04-03', '09-04', '10-02', '10-30', '11-06'].map(
      (day) => `2027-${day}`,
    );
    const text = buildCalendar(...dates.map((date) => buildShiftEvent(date, date, NIGHT_FIELDS)));
    const typedShifts = dates.map((date) => buildShift({ date, ...NIGHT_FIELDS, breakMin: 30 }));

    const { shifts } = importCalendar(EMPTY_SCHEDULE, text, { breakMin: 30 });

    expect(calculateGross({ nightDiff: '5' }, shifts)).toBe(
      calculateGross({ nightDiff: '5' }, typedShifts),
    );
  });

  test.each([
    '20270312T023000',
    '20270326T013000',
    '20270903T003000',
    '20271001T021500',
    '20271105T013000',
  ])('a long event from %s becomes shifts without gaps', (start) => {
    const { shifts } = importCalendar(EMPTY_SCHEDULE, buildCallFile(start, 'P4D'));

    expect(shifts.length).toBeGreaterThanOrEqual(4);
    expect(shifts.slice(1).map((shift) => shift.start)).toEqual(
      shifts.slice(0, -1).map((shift) => shift.end),
    );
  });

  test.each(ROSTER_NAMES)('importing %s again changes nothing', (fileName) => {
    const schedule = importCalendar(EMPTY_SCHEDULE, readRoster(fileName), {
      choices: NIGHT_CHOICES,
    });
    expect(importCalendar(schedule, readRoster(fileName), { selectsAll: true })).toEqual(schedule);
  });
});

describe('new events', () => {
  test('titles are grouped regardless of case', () => {
    const text = buildCalendar(
      ...['ICU', 'Clinic', 'icu'].map((title, index) =>
        buildShiftEvent(index, `2027-02-0${index + 1}`, { title }),
      ),
    );
    expect(
      planImport(EMPTY_SCHEDULE, text).map(({ title, items }) => [title, items.length]),
    ).toEqual([
      ['ICU', 2],
      ['Clinic', 1],
    ]);
  });

  test('each event of a title has its own type and status', () => {
    expect(importCalendar(EMPTY_SCHEDULE, readRoster('utc-feed.ics')).shifts).toMatchObject([
      { type: 'Night', status: 'scheduled', customName: 'ICU, Example General' },
      { type: 'Day', status: 'scheduled' },
      { type: 'Day', status: 'cancelled' },
    ]);
  });

  test('a chosen type replaces the guess', () => {
    const choices = new Map([['timed|icu', { type: 'OT' }]]);
    expect(importCalendar(EMPTY_SCHEDULE, FILE, { choices }).shifts).toMatchObject([
      { type: 'OT' },
    ]);
  });

  test('a declared type replaces the guess', () => {
    const text = buildFile('2027-02-01', { lines: ['X-TWELVES-TYPE:Hour12'] });
    expect(importCalendar(EMPTY_SCHEDULE, text).shifts).toMatchObject([{ type: 'Hour12' }]);
  });

  test('60 hours on call become 24, 24 and 12, with the rate and no break', () => {
    const { shifts } = importCalendar(EMPTY_SCHEDULE, readRoster('floating-feed.ics'), {
      breakMin: 30,
      onCallRate: '4',
    });
    expect(
      shifts.map((shift) => [getElapsedMinutes(shift) / 60, shift.breakMin, shift.onCallRate]),
    ).toEqual([
      [8.5, 30, null],
      [24, 0, '4'],
      [24, 0, '4'],
      [12, 0, '4'],
    ]);
  });

  test('a shift too short for the break gets none', () => {
    const text = buildFile('2027-02-01', { endTime: '07:30' });
    expect(importCalendar(EMPTY_SCHEDULE, text, { breakMin: 30 }).shifts).toMatchObject([
      { breakMin: 0 },
    ]);
  });

  test('a long event that is not on-call is unselected', () => {
    const text = buildCalendar(
      buildEvent('SUMMARY:Conference', 'DTSTART:20270201T090000', 'DURATION:PT30H'),
    );
    expect(listOutcomes(EMPTY_SCHEDULE, text)).toEqual(['add:severalDays', 'add:severalDays']);
  });

  test('time off is unselected', () => {
    expect(listOutcomes(EMPTY_SCHEDULE, buildFile('2027-02-01', { title: 'Unavailable' }))).toEqual(
      ['add:timeOff'],
    );
  });

  test('a meeting during a shift of the same file is unselected', () => {
    const meeting = buildShiftEvent('meeting', '2027-02-01', {
      startTime: '06:30',
      endTime: '07:30',
    });
    expect(
      listOutcomes(EMPTY_SCHEDULE, buildCalendar(meeting, buildShiftEvent('shift', '2027-02-01'))),
    ).toEqual(['add:overlap', 'add']);
  });
});

describe('all-day events', () => {
  test('they are not shifts by default', () => {
    expect(listOutcomes(EMPTY_SCHEDULE, buildAllDayFile('DTSTART;VALUE=DATE:20270201'))).toEqual([
      'unmapped',
    ]);
  });

  test('a mapped title gives the usual shift on each day', () => {
    const text = buildAllDayFile('DTSTART;VALUE=DATE:20270201', 'DTEND;VALUE=DATE:20270203');
    expect(importCalendar(EMPTY_SCHEDULE, text, { choices: NIGHT_CHOICES }).shifts).toMatchObject([
      { type: 'Night', start: '2027-02-01T19:00:00-05:00', end: '2027-02-02T07:00:00-05:00' },
      { type: 'Night', start: '2027-02-02T19:00:00-05:00' },
    ]);
  });

  test('an imported one moves without being mapped again', () => {
    const schedule = importCalendar(EMPTY_SCHEDULE, buildAllDayFile('DTSTART:20270201'), {
      choices: NIGHT_CHOICES,
    });
    expect(importCalendar(schedule, buildAllDayFile('DTSTART:20270205')).shifts).toMatchObject([
      { start: '2027-02-05T19:00:00-05:00' },
    ]);
  });
});

describe('shifts that were not imported', () => {
  const ROTATION_SCHEDULE = buildSchedule({ rotations: [buildRotation()] });

  test('an equal stored shift is already there, whatever its offsets', () => {
    const shift = buildShift({
      start: '2027-02-01T04:00:00-08:00',
      end: '2027-02-01T16:00:00-08:00',
    });
    expect(listOutcomes(saveShift(EMPTY_SCHEDULE, shift), FILE)).toEqual(['existing']);
  });

  test('an equal generated shift is already there', () => {
    expect(listOutcomes(ROTATION_SCHEDULE, FILE)).toEqual(['existing']);
  });

  test('an event that overlaps one is unselected', () => {
    expect(listOutcomes(ROTATION_SCHEDULE, buildFile('2027-02-01', { endTime: '19:30' }))).toEqual([
      'add:overlap',
    ]);
  });

  test('a cancelled event cancels an equal generated shift through an override', () => {
    expect(
      importCalendar(ROTATION_SCHEDULE, buildFile('2027-02-01', CANCELLED_FIELDS)),
    ).toMatchObject({
      shifts: [{ status: 'cancelled', overrideOf: '2027-02-01' }],
      exceptions: [{ action: 'replace' }],
    });
  });

  test('an exported shift of another workplace is already there', () => {
    const shift = buildShift({ id: 'exported', date: '2027-02-01', workplaceId: 'clinic' });
    const text = buildCalendar(buildShiftEvent('exported@twelves', '2027-02-01'));
    expect(listOutcomes(saveShift(EMPTY_SCHEDULE, shift), text)).toEqual(['existing']);
  });
});

describe('importing again', () => {
  const SCHEDULE = importCalendar(EMPTY_SCHEDULE, FILE, { breakMin: 45 });
  const [SHIFT] = SCHEDULE.shifts;

  test('a moved shift keeps its note and pay edits', () => {
    const editedShift = {
      ...SHIFT,
      type: 'OT',
      note: 'Badge',
      bonus: '100',
      isExtra: true,
      premiumIds: ['charge'],
      customName: 'Float',
    };
    expect(
      importCalendar(saveShift(SCHEDULE, editedShift), buildFile('2027-02-03')).shifts,
    ).toEqual([
      {
        ...editedShift,
        start: '2027-02-03T07:00:00-05:00',
        end: '2027-02-03T19:00:00-05:00',
        importTag: expect.any(String),
      },
    ]);
  });

  test('a Day that moves to the night becomes a Night', () => {
    expect(importCalendar(SCHEDULE, buildFile('2027-02-01', NIGHT_FIELDS)).shifts).toMatchObject([
      { type: 'Night' },
    ]);
  });

  test('a shortened shift loses a break that no longer fits', () => {
    expect(
      importCalendar(SCHEDULE, buildFile('2027-02-01', { endTime: '07:30' })).shifts,
    ).toMatchObject([{ breakMin: 0 }]);
  });

  test('a cancelled event cancels its shift', () => {
    expect(importCalendar(SCHEDULE, buildFile('2027-02-01', CANCELLED_FIELDS)).shifts).toEqual([
      { ...SHIFT, status: 'cancelled', importTag: expect.any(String) },
    ]);
  });

  test('restoring a shift that the user cancelled is unselected', () => {
    expect(listOutcomes(cancelShift(SCHEDULE, SHIFT), FILE)).toEqual(['restore:cancelledHere']);
  });

  test('reverting the edited times of a worked shift is unselected', () => {
    const schedule = saveShift(SCHEDULE, { ...SHIFT, end: '2027-02-01T19:45:00-05:00' });
    expect(listOutcomes(schedule, FILE, { now: Date.parse('2027-02-10') })).toEqual([
      'move:worked',
    ]);
  });

  test('a new UID for the same times is already there', () => {
    expect(
      listOutcomes(SCHEDULE, buildCalendar(buildShiftEvent('regenerated', '2027-02-01'))),
    ).toEqual(['existing']);
  });

  test.each([
    ['moved', buildShiftEvent('event', '2027-01-30'), 'move'],
    ['cancelled', buildShiftEvent('event', '2027-02-01', CANCELLED_FIELDS), 'cancel'],
  ])('a new event can take the times of a %s one', (_, changedEvent, action) => {
    expect(
      listOutcomes(SCHEDULE, buildCalendar(changedEvent, buildShiftEvent('new', '2027-02-01'))),
    ).toEqual([action, 'add']);
  });

  test('choosing another workplace makes no duplicate', () => {
    expect(listOutcomes(SCHEDULE, FILE, { workplaceId: 'clinic' })).toEqual(['existing']);
  });

  test("a change of the device's time zone makes no duplicate", () => {
    const schedule = importCalendar(EMPTY_SCHEDULE, readRoster('zoned-feed.ics'));
    setTimeZone('Asia/Kolkata');
    expect(importCalendar(schedule, readRoster('zoned-feed.ics'), { selectsAll: true })).toEqual(
      schedule,
    );
  });
});

describe('removal offers', () => {
  const buildEvents = (days) => days.map((day) => buildShiftEvent(day, `2027-01-${day}`));
  const SCHEDULE = saveShift(
    importCalendar(EMPTY_SCHEDULE, buildCalendar(...buildEvents(['05', '08', '20', '25', '30']))),
    buildShift({ date: '2027-01-21' }),
  );
  const REMAINING_EVENTS = buildEvents(['05', '25']);
  const REVISED_FILE = buildCalendar(...REMAINING_EVENTS);
  const listRemovalDates = (...parameters) =>
    listPlanItems(...parameters)
      .filter((item) => item.action === 'remove')
      .map((item) => item.date);

  test("only future imported shifts within the file's dates are offered", () => {
    expect(listRemovalDates(SCHEDULE, REVISED_FILE)).toEqual(['2027-01-20']);
  });

  test('a shift is removed only when selected', () => {
    expect(importCalendar(SCHEDULE, REVISED_FILE).shifts).toHaveLength(6);
    expect(importCalendar(SCHEDULE, REVISED_FILE, { selectsAll: true }).shifts).toHaveLength(5);
  });

  test.each([
    ['at another workplace', { workplaceId: 'clinic' }],
    ['outside the range', { range: { startDate: '2027-01-22', endDate: '2027-01-31' } }],
  ])('shifts %s are not offered', (_, options) => {
    expect(listRemovalDates(SCHEDULE, REVISED_FILE, options)).toEqual([]);
  });

  test('a shift whose event is unreadable is not offered', () => {
    expect(
      listRemovalDates(SCHEDULE, buildCalendar(...REMAINING_EVENTS, buildEvent('UID:20'))),
    ).toEqual([]);
  });

  test('the last part of a shortened event is offered', () => {
    const schedule = importCalendar(EMPTY_SCHEDULE, buildCallFile('20270409T190000', 'PT60H'));
    expect(listRemovalDates(schedule, buildCallFile('20270409T190000', 'PT48H'))).toEqual([
      '2027-04-11',
    ]);
  });

  test('later parts of an event that starts before the range are not offered', () => {
    const text = buildCallFile('20270409T190000', 'PT60H') + buildFile('2027-04-20');
    const range = { startDate: '2027-04-10', endDate: '2027-04-30' };
    expect(listRemovalDates(importCalendar(EMPTY_SCHEDULE, text), text, { range })).toEqual([]);
  });
});
