// The default rotation works January 4, 5, 8, 9, 10, 13, 14, 18 and 19.
import {
  buildClinic,
  buildRotation,
  buildSchedule,
  buildWorkplace,
} from '../../../test/builders.js';
import { getDayOfMonth } from '../dates.js';
import { listShifts } from '../shifts/listShifts.js';
import { deleteShift, moveShift } from '../shifts/shiftEdits.js';
import { getInitialTemplate } from '../shifts/shiftTemplates.js';
import { calculateRewriteImpact } from './rewriteImpact.js';
import { saveRotation } from './saveRotation.js';

const DAY = getInitialTemplate('Day');
const NIGHT = getInitialTemplate('Night');

function getJanuaryInstant(day, time = '15:00') {
  return Date.parse(`2027-01-${day}T${time}:00-05:00`);
}

function buildRotationSchedule(fields) {
  return buildSchedule({
    workplaces: [buildWorkplace(), buildClinic()],
    rotations: [buildRotation(fields)],
  });
}

function editRotation(schedule, fields, options) {
  const rotation = { ...schedule.rotations[0], ...fields };
  return saveRotation(schedule, rotation, { now: getJanuaryInstant(12), ...options });
}

function findShift(schedule, date) {
  return listShifts(schedule, { startDate: date, endDate: date })[0];
}

/** Returns such as "D4 N5" for January 1 to 19: each shift's type initial and day. */
function formatShifts(schedule) {
  return listShifts(schedule, { startDate: '2027-01-01', endDate: '2027-01-19' })
    .map((shift) => shift.type[0] + getDayOfMonth(shift.start))
    .join(' ');
}

describe('an edit on January 12', () => {
  test.each([
    ['a new template', { template: NIGHT }, 'N13 N14 N18 N19'],
    ['a new pattern', { pattern: [3, 4] }, 'D13 D18 D19'],
    ['an earlier first day', { anchor: '2027-01-01' }, 'D15 D16 D19'],
    ['a future first day', { anchor: '2027-01-17' }, 'D17 D18'],
    ['a future last day', { until: '2027-01-13' }, 'D13'],
  ])('with %s changes only upcoming shifts', (_, fields, upcomingShifts) => {
    const schedule = editRotation(buildRotationSchedule(), fields);

    expect(formatShifts(schedule)).toBe(`D4 D5 D8 D9 D10 ${upcomingShifts}`);
  });

  test('with a past last day ends the rotation on its last started shift', () => {
    const schedule = editRotation(buildRotationSchedule(), { until: '2027-01-05' });

    expect(formatShifts(schedule)).toBe('D4 D5 D8 D9 D10');
    expect(schedule.rotations[0].until).toBe('2027-01-10');
  });

  test('that extends an ended rotation leaves the gap empty', () => {
    const schedule = editRotation(buildRotationSchedule({ until: '2027-01-05' }), { until: null });

    expect(formatShifts(schedule)).toBe('D4 D5 D13 D14 D18 D19');
  });

  test('that moves a future rotation into the past adds no past shift', () => {
    const before = buildRotationSchedule({ anchor: '2027-02-01' });

    expect(formatShifts(editRotation(before, { anchor: '2027-01-04' }))).toBe('D13 D14 D18 D19');
  });

  test('keeps past and future exceptions', () => {
    let schedule = buildRotationSchedule();
    schedule = deleteShift(schedule, findShift(schedule, '2027-01-05'));
    schedule = moveShift(schedule, findShift(schedule, '2027-01-14'), '2027-01-16');

    schedule = editRotation(schedule, { template: NIGHT });

    expect(formatShifts(schedule)).toBe('D4 D8 D9 D10 N13 D16 N18 N19');
  });
});

describe("today's shift", () => {
  test.each([
    ['changes when it has started under neither template', DAY, NIGHT, '06:59', 'N13 N14'],
    ['stays from the minute it starts', DAY, NIGHT, '07:00', 'D13 N14'],
    ['stays when the new template would have started', NIGHT, DAY, '15:00', 'N13 D14'],
  ])('%s', (_, oldTemplate, template, time, expectedShifts) => {
    const before = buildRotationSchedule({ template: oldTemplate });

    const after = editRotation(before, { template }, { now: getJanuaryInstant(13, time) });

    expect(formatShifts(after)).toContain(`10 ${expectedShifts} `);
  });

  test("changes while last night's shift, still in progress, stays", () => {
    const before = buildRotationSchedule({ template: NIGHT });

    const after = editRotation(before, { template: DAY }, { now: getJanuaryInstant(14, '03:00') });

    expect(formatShifts(after)).toContain('N13 D14');
  });
});

describe('previousVersions', () => {
  function listVersions(initialFields, edits) {
    const schedule = edits.reduce(
      (current, fields) => editRotation(current, fields),
      buildRotationSchedule(initialFields),
    );
    return schedule.rotations[0].previousVersions;
  }

  test.each([
    ['saving without a change', {}, [{}]],
    ['setting a future last day', {}, [{ until: '2027-03-01' }]],
    ['an edit that is then reversed', {}, [{ template: NIGHT }, { template: DAY }]],
    ['an edit before the first shift', { anchor: '2027-02-01' }, [{ template: NIGHT }]],
  ])('stays empty after %s', (_, initialFields, edits) => {
    expect(listVersions(initialFields, edits)).toEqual([]);
  });

  test('gains one version from several edits on one day', () => {
    const edits = [{ pattern: [3, 4] }, { template: NIGHT }, { pattern: [4, 4] }];

    expect(listVersions({}, edits)).toHaveLength(1);
  });

  test('gains one version from edits on consecutive days off', () => {
    const schedule = [15, 16, 17].reduce(
      (current, day) =>
        editRotation(
          current,
          { template: { ...DAY, breakMin: day } },
          { now: getJanuaryInstant(day) },
        ),
      buildRotationSchedule(),
    );

    expect(schedule.rotations[0].previousVersions).toHaveLength(1);
  });

  test('gains one version from moving the first day to yesterday on consecutive days', () => {
    const schedule = [12, 13, 14, 15].reduce(
      (current, day) =>
        editRotation(
          current,
          { pattern: [1, 6], anchor: `2027-01-${day - 1}` },
          { now: getJanuaryInstant(day) },
        ),
      buildRotationSchedule(),
    );

    expect(formatShifts(schedule)).toBe('D4 D5 D8 D9 D10');
    expect(schedule.rotations[0].previousVersions).toHaveLength(1);
  });
});

describe('changing the workplace', () => {
  function listWorkplaceIdsAfterChange(fields) {
    let schedule = buildRotationSchedule(fields);
    schedule = moveShift(schedule, findShift(schedule, '2027-01-18'), '2027-01-20');
    schedule = editRotation(schedule, { workplaceId: 'clinic' });
    const shifts = listShifts(schedule, { startDate: '2027-01-01', endDate: '2027-01-31' });
    return [...new Set(shifts.map((shift) => shift.workplaceId))];
  }

  test.each([
    [
      'moves a rotation that has not started, with its overrides',
      { anchor: '2027-01-18' },
      'clinic',
    ],
    ['moves a started rotation whose workplace is lost', { workplaceId: 'lost' }, 'clinic'],
    ['does not move any other started rotation', {}, 'hospital'],
  ])('%s', (_, fields, expectedId) => {
    expect(listWorkplaceIdsAfterChange(fields)).toEqual([expectedId]);
  });
});

describe('rewritePast', () => {
  function calculateImpact(fields) {
    return calculateRewriteImpact(
      buildRotationSchedule(),
      buildRotation(fields),
      getJanuaryInstant(12),
    );
  }

  test('applies the edit from the first day and discards earlier versions', () => {
    const before = editRotation(buildRotationSchedule(), { template: NIGHT });

    const after = editRotation(before, { anchor: '2027-01-11' }, { rewritePast: true });

    expect(formatShifts(after)).toBe('N11 N12 N15 N16 N17');
  });

  test('its impact has the past shift counts and the difference in pay', () => {
    const { payDifference, ...counts } = calculateImpact({ anchor: '2027-01-11' });

    expect(counts).toEqual({ shiftCountBefore: 5, shiftCountAfter: 2 });
    expect(payDifference.toFixed(2)).toBe('-2000.00');
  });

  test('has no impact when only upcoming shifts change', () => {
    expect(calculateImpact({ until: '2027-02-01' })).toBeNull();
  });
});
