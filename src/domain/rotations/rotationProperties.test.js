import * as fc from 'fast-check';
import { buildRotation, buildSchedule, buildWorkplace } from '../../../test/builders.js';
import { TIME_ZONES } from '../../../test/timeZones.js';
import { addDays, toDateObject, toLocalDate } from '../dates.js';
import { calculateEarnings } from '../pay/calculateEarnings.js';
import { scheduleSchema } from '../scheduleSchema.js';
import { listShifts } from '../shifts/listShifts.js';
import {
  cancelShift,
  deleteShift,
  moveShift,
  resetToRotation,
  saveShift,
} from '../shifts/shiftEdits.js';
import { hasStarted } from '../shifts/shiftStatus.js';
import { getLocalStartDate } from '../shifts/shiftTiming.js';
import { fromMinuteOfDay } from '../times.js';
import { expandRotation } from './expandRotation.js';
import { saveRotation } from './saveRotation.js';

/** Has a clock change in every zone of TIME_ZONES that observes daylight saving. */
const RANGE = { startDate: '2027-03-01', endDate: '2027-05-15' };

const dateArbitrary = fc.nat(45).map((dayCount) => addDays(RANGE.startDate, dayCount));
const timeArbitrary = fc.nat(47).map((halfHourCount) => fromMinuteOfDay(halfHourCount * 30));
const templateArbitrary = fc.record({
  type: fc.constantFrom('Day', 'Night', 'OT', 'OnCall'),
  startTime: timeArbitrary,
  endTime: timeArbitrary,
  breakMin: fc.nat(29),
  onCallRate: fc.constantFrom(null, '4'),
});
const endlessRotationArbitrary = fc
  .record({
    pattern: fc.array(fc.integer({ min: 1, max: 5 }), { minLength: 1, maxLength: 6 }),
    template: templateArbitrary,
    alternateTemplate: fc.option(templateArbitrary),
    templateIndexes: fc.array(fc.nat(1), { minLength: 1, maxLength: 6 }),
    anchor: dateArbitrary,
  })
  .map(buildRotation);
const rotationArbitrary = fc
  .tuple(endlessRotationArbitrary, fc.option(fc.nat(30), { freq: 2 }))
  .map(([rotation, dayCount]) => ({
    ...rotation,
    until: dayCount === null ? null : addDays(rotation.anchor, dayCount),
  }));

/** Asserts `predicate` for a record of `arbitraries`, each run in one of TIME_ZONES. */
function assertProperty(arbitraries, predicate) {
  fc.assert(
    fc.property(fc.constantFrom(...TIME_ZONES), fc.record(arbitraries), (timeZone, values) => {
      setTimeZone(timeZone);
      predicate(values);
    }),
  );
}

function buildRotationSchedule(rotation) {
  const workplace = buildWorkplace({ nightDiff: '5', weeklyStipend: '700' });
  return buildSchedule({ workplaces: [workplace], rotations: [rotation] });
}

test('the expansion of a range equals the expansions of its two halves joined', () => {
  assertProperty(
    {
      rotation: rotationArbitrary,
      edited: rotationArbitrary,
      editDate: dateArbitrary,
      splitDate: dateArbitrary,
    },
    ({ rotation, edited, editDate, splitDate }) => {
      const versioned = {
        ...edited,
        previousVersions: [{ ...rotation, effectiveEndDate: editDate }],
      };

      expect([
        ...expandRotation(versioned, { ...RANGE, endDate: splitDate }),
        ...expandRotation(versioned, { ...RANGE, startDate: addDays(splitDate, 1) }),
      ]).toEqual(expandRotation(versioned, RANGE));
    },
  );
});

describe('an exception', () => {
  const editNote = (schedule, shift) => saveShift(schedule, { ...shift, note: 'Swapped' });
  const arbitraries = {
    rotation: endlessRotationArbitrary,
    applyEdit: fc.constantFrom(deleteShift, cancelShift, moveShift, editNote),
    shiftIndex: fc.nat(),
    targetDate: dateArbitrary,
  };

  function createException({ rotation, applyEdit, shiftIndex, targetDate }) {
    const before = buildRotationSchedule(rotation);
    const shifts = listShifts(before, RANGE);
    const shift = shifts[shiftIndex % shifts.length];
    return { before, after: applyEdit(before, shift, targetDate), date: shift.occurrenceDate };
  }

  test('changes only its own dates', () => {
    assertProperty(arbitraries, (values) => {
      const { before, after, date } = createException(values);
      const ownDates = values.applyEdit === moveShift ? [date, values.targetDate] : [date];
      const listOtherShifts = (schedule) =>
        listShifts(schedule, RANGE).filter((shift) => !ownDates.includes(getLocalStartDate(shift)));

      expect(listOtherShifts(after)).toEqual(listOtherShifts(before));
    });
  });

  test('is undone by a reset', () => {
    assertProperty(arbitraries, (values) => {
      const { before, after, date } = createException(values);

      expect(resetToRotation(after, { rotationId: 'rotation', date })).toEqual(before);
    });
  });
});

describe('each edit in a series', () => {
  const editArbitrary = fc.record({
    edited: rotationArbitrary,
    date: dateArbitrary,
    time: timeArbitrary,
  });

  /** Calls `assertEdit({ before, after, edited, now })` for each edit, in time order. */
  function assertEachEdit(assertEdit) {
    const arbitraries = {
      rotation: rotationArbitrary,
      edits: fc.array(editArbitrary, { minLength: 1, maxLength: 5 }),
    };
    assertProperty(arbitraries, ({ rotation, edits }) => {
      const timedEdits = edits
        .map(({ edited, date, time }) => ({ edited, now: toDateObject(date, time).getTime() }))
        .sort((first, second) => first.now - second.now);
      let before = buildRotationSchedule(rotation);
      for (const { edited, now } of timedEdits) {
        const after = scheduleSchema.parse(saveRotation(before, edited, { now }));
        assertEdit({ before, after, edited, now });
        before = after;
      }
    });
  }

  test('never changes past earnings', () => {
    assertEachEdit(({ before, after, now }) => {
      const pastRange = { ...RANGE, endDate: addDays(toLocalDate(now), -1) };
      const getPastPay = (schedule) => calculateEarnings(schedule, pastRange).grossPay.toString();

      expect(getPastPay(after)).toBe(getPastPay(before));
    });
  });

  test('neither adds, changes nor removes a started shift', () => {
    assertEachEdit(({ before, after, now }) => {
      const listStarted = (schedule) =>
        listShifts(schedule, RANGE).filter((shift) => hasStarted(shift, now));

      expect(listStarted(after)).toEqual(listStarted(before));
    });
  });

  test('applies in full from the next day', () => {
    assertEachEdit(({ after, edited, now }) => {
      const futureRange = { ...RANGE, startDate: addDays(toLocalDate(now), 1) };

      expect(expandRotation(after.rotations[0], futureRange)).toEqual(
        expandRotation(edited, futureRange),
      );
    });
  });

  test('leaves no version without a shift, other than the first', () => {
    assertEachEdit(({ after }) => {
      const [rotation] = after.rotations;
      const endDates = rotation.previousVersions.map((version) => version.effectiveEndDate);
      const shiftCounts = endDates
        .slice(1)
        .map(
          (endDate, index) =>
            expandRotation(rotation, { startDate: addDays(endDates[index], 1), endDate }).length,
        );

      expect(shiftCounts).not.toContain(0);
    });
  });
});
