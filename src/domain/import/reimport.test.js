import { buildRotation, buildSchedule, buildShift } from '../../../test/builders.js';
import { buildCalendar, buildEvent, buildShiftEvent } from '../../../test/calendarFiles.js';
import { IMPORT_RANGE, importCalendar, listOutcomes } from '../../../test/importHelpers.js';
import { getEventUid } from '../export/eventUid.js';
import { createDefaultRotation } from '../rotations/rotationDefaults.js';
import { saveRotation } from '../rotations/saveRotation.js';
import { listShifts } from '../shifts/listShifts.js';
import { deleteShift, moveShift, restoreShift, saveShift } from '../shifts/shiftEdits.js';
import { getInitialTemplate } from '../shifts/shiftTemplates.js';

/** One event on each of the "MM-DD" `days` of 2027, with UIDs that count from 0. */
function buildRoster(days, fields) {
  return buildCalendar(...days.map((day, index) => buildShiftEvent(index, `2027-${day}`, fields)));
}

const importRoster = (days, fields) => importCalendar(buildSchedule(), buildRoster(days, fields));
const listAllShifts = (schedule) => listShifts(schedule, IMPORT_RANGE);
const listDays = (schedule) => listAllShifts(schedule).map((shift) => shift.start.slice(5, 10));

const ROSTER = buildRoster(['01-20']);
const SCHEDULE = importCalendar(buildSchedule(), ROSTER, { breakMin: 30 });
const [SHIFT] = SCHEDULE.shifts;
const LATE_END = '2027-01-20T19:45:00-05:00';
const TYPED_SCHEDULE = buildSchedule({ shifts: [buildShift({ date: '2027-01-20' })] });
const ROTATION_SCHEDULE = buildSchedule({
  rotations: [buildRotation({ anchor: '2027-01-20', until: '2027-01-20' })],
});

describe("the user's edits", () => {
  test.each([
    ['a move', moveShift(SCHEDULE, SHIFT, '2027-01-22')],
    ['a move to another month', moveShift(SCHEDULE, SHIFT, '2027-03-22')],
    ['a corrected end', saveShift(SCHEDULE, { ...SHIFT, end: LATE_END })],
  ])('reverting %s is unselected for an unchanged file', (_, schedule) => {
    expect(listOutcomes(schedule, ROSTER)).toEqual(['move:editedHere']);
  });

  test('a move in the file is selected after an edit', () => {
    const schedule = moveShift(SCHEDULE, SHIFT, '2027-01-22');
    expect(listOutcomes(schedule, buildRoster(['01-21']))).toEqual(['move']);
  });

  test('a file that agreed with one edit does not revert the next', () => {
    const text = buildRoster(['01-22']);
    const schedule = importCalendar(moveShift(SCHEDULE, SHIFT, '2027-01-22'), text);
    const editedSchedule = moveShift(schedule, schedule.shifts[0], '2027-01-23');
    expect(listOutcomes(editedSchedule, text)).toEqual(['move:editedHere']);
  });

  test('cancelling a restored shift again is unselected', () => {
    const text = buildRoster(['01-20'], { lines: ['STATUS:CANCELLED'] });
    const schedule = importCalendar(SCHEDULE, text);
    expect(listOutcomes(restoreShift(schedule, schedule.shifts[0]), text)).toEqual([
      'cancel:editedHere',
    ]);
  });

  test('a new event that overlaps an edited shift is unselected', () => {
    const schedule = moveShift(SCHEDULE, { ...SHIFT, end: LATE_END }, '2027-01-22');
    expect(listOutcomes(schedule, buildRoster(['01-20', '01-22']))).toContain('add:overlap');
  });
});

describe('past events without a shift', () => {
  test.each([
    ['first', ['01-05', '01-20'], 0],
    ['last', ['01-05', '01-08'], 1],
  ])('the deleted %s shift of a file stays deleted', (_, days, index) => {
    const importedSchedule = importRoster(days);
    const schedule = deleteShift(importedSchedule, importedSchedule.shifts[index]);
    expect(listOutcomes(schedule, buildRoster(days))[index]).toBe('add:pastAddition');
  });

  test('those after the dates of the last import are selected', () => {
    expect(listOutcomes(importRoster(['01-05']), buildRoster(['01-05', '01-08', '01-20']))).toEqual(
      ['existing', 'add', 'add'],
    );
  });
});

describe.each([
  ['a typed shift', TYPED_SCHEDULE],
  ['a rotation day', ROTATION_SCHEDULE],
])('%s that was already there', (_, initialSchedule) => {
  const schedule = importCalendar(initialSchedule, ROSTER);
  const [shift] = listAllShifts(schedule);
  const exportText = buildCalendar(buildShiftEvent(getEventUid(shift), '2027-01-20'));

  test('moves with its event', () => {
    expect(listDays(importCalendar(schedule, buildRoster(['01-21'])))).toEqual(['01-21']);
  });

  test('keeps a later note when it moves', () => {
    const editedSchedule = saveShift(schedule, { ...shift, note: 'Badge' });
    expect(listAllShifts(importCalendar(editedSchedule, buildRoster(['01-21'])))).toMatchObject([
      { start: '2027-01-21T07:00:00-05:00', note: 'Badge' },
    ]);
  });

  test('follows its event there, back and away again', () => {
    const texts = ['01-21', '01-20', '01-22'].map((day) => buildRoster([day]));
    const result = texts.reduce((current, text) => importCalendar(current, text), schedule);
    expect(listDays(result)).toEqual(['01-22']);
  });

  test('can be removed once its event is gone', () => {
    const text = buildCalendar(
      buildShiftEvent('a', '2027-01-19'),
      buildShiftEvent('b', '2027-01-21'),
    );
    expect(listDays(importCalendar(schedule, text, { selectsAll: true }))).toEqual([
      '01-19',
      '01-21',
    ]);
  });

  test('is not duplicated by an export from before a move', () => {
    expect(listOutcomes(moveShift(schedule, shift, '2027-02-22'), exportText)).toEqual([
      'move:editedHere',
    ]);
  });

  test('keeps its link when its export is imported', () => {
    expect(importCalendar(schedule, exportText)).toEqual(schedule);
  });
});

describe('a linked rotation day', () => {
  const schedule = importCalendar(ROTATION_SCHEDULE, ROSTER);

  test('is the same generated shift as before', () => {
    expect(listAllShifts(schedule)).toEqual(listAllShifts(ROTATION_SCHEDULE));
  });

  test('can belong to a newly created rotation', () => {
    const fields = { id: 'new', workplaceId: 'hospital', anchor: '2027-01-20' };
    const rotations = [createDefaultRotation(buildSchedule(), fields)];
    expect(importCalendar({ ...buildSchedule(), rotations }, ROSTER).rotations).toMatchObject([
      { importLinks: [{ date: '2027-01-20' }] },
    ]);
  });

  test('follows an edit of its rotation', () => {
    const rotation = { ...schedule.rotations[0], template: getInitialTemplate('Night') };
    const editedSchedule = saveRotation(schedule, rotation, { now: Date.parse('2027-01-12') });
    expect(listAllShifts(importCalendar(editedSchedule, ROSTER))).toMatchObject([
      { type: 'Night' },
    ]);
  });
});

describe('a retitled event', () => {
  const ON_CALL_ROSTER = buildRoster(['01-20'], { title: 'On call' });
  const OFF_ROSTER = buildRoster(['01-20'], { title: 'OFF' });

  test('"On call" gives the shift the on-call rate and no break', () => {
    expect(importCalendar(SCHEDULE, ON_CALL_ROSTER, { onCallRate: '4' }).shifts).toMatchObject([
      { id: SHIFT.id, type: 'OnCall', customName: null, onCallRate: '4', breakMin: 0 },
    ]);
  });

  test('on-call time that becomes work gets the break', () => {
    const schedule = importCalendar(buildSchedule(), ON_CALL_ROSTER, { onCallRate: '4' });
    expect(importCalendar(schedule, ROSTER, { breakMin: 30 }).shifts).toMatchObject([
      { type: 'Day', customName: 'ICU', onCallRate: null, breakMin: 30 },
    ]);
  });

  test('"OFF" cancels the shift', () => {
    expect(importCalendar(SCHEDULE, OFF_ROSTER).shifts).toMatchObject([{ status: 'cancelled' }]);
  });

  test('a move and a new title apply together', () => {
    expect(importCalendar(SCHEDULE, buildRoster(['01-21'], { title: 'PTO' })).shifts).toMatchObject(
      [{ type: 'PaidTimeOff', start: '2027-01-21T07:00:00-05:00' }],
    );
  });

  test('the times that the user edited stay', () => {
    const schedule = saveShift(SCHEDULE, { ...SHIFT, end: LATE_END });
    expect(importCalendar(schedule, ON_CALL_ROSTER).shifts).toMatchObject([
      { type: 'OnCall', end: LATE_END },
    ]);
  });

  test.each([
    ['On call', ON_CALL_ROSTER],
    ['OFF', OFF_ROSTER],
  ])('"%s" is already there after the update', (_, text) => {
    expect(listOutcomes(importCalendar(SCHEDULE, text), text)).toEqual(['existing']);
  });

  test('a type that the user changed is not a new title', () => {
    expect(listOutcomes(saveShift(SCHEDULE, { ...SHIFT, type: 'OnCall' }), ROSTER)).toEqual([
      'existing',
    ]);
  });

  test("an all-day event's old shift is offered for removal", () => {
    const buildFile = (title) =>
      buildCalendar(buildEvent('UID:0', `SUMMARY:${title}`, 'DTSTART:20270120'));
    const choices = new Map([['allDay|n', { template: getInitialTemplate('Night') }]]);
    const schedule = importCalendar(buildSchedule(), buildFile('N'), { choices });
    expect(listOutcomes(schedule, buildFile('OFF'))).toEqual(['unmapped', 'remove:missing']);
  });
});

describe('UIDs that restart in each file', () => {
  const JANUARY_SCHEDULE = importRoster(['01-15', '01-31']);
  const FEBRUARY_ROSTER = buildRoster(['02-01', '02-25']);
  const FEBRUARY_SCHEDULE = importCalendar(JANUARY_SCHEDULE, FEBRUARY_ROSTER);

  test("the next month's events are new", () => {
    expect(listOutcomes(JANUARY_SCHEDULE, FEBRUARY_ROSTER)).toEqual(['add', 'add']);
  });

  test('a revision moves the shift of its own month', () => {
    expect(listDays(importCalendar(FEBRUARY_SCHEDULE, buildRoster(['02-01', '02-23'])))).toEqual([
      '01-15',
      '01-31',
      '02-01',
      '02-23',
    ]);
  });

  test("a deleted shift's event does not take the shift of another month", () => {
    const schedule = deleteShift(FEBRUARY_SCHEDULE, FEBRUARY_SCHEDULE.shifts.at(-1));
    expect(listOutcomes(schedule, FEBRUARY_ROSTER)).toEqual(['existing', 'add']);
  });

  test('a first and a last shift still move by a few days', () => {
    expect(listOutcomes(JANUARY_SCHEDULE, buildRoster(['01-18', '01-28']))).toEqual([
      'move',
      'move',
    ]);
  });

  test('a last shift moves any distance when another event is unchanged', () => {
    expect(listOutcomes(JANUARY_SCHEDULE, buildRoster(['01-15', '01-16']))).toEqual([
      'existing',
      'move',
    ]);
  });
});
