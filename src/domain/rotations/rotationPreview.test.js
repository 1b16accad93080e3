import { buildRotation, buildSchedule, buildShift } from '../../../test/builders.js';
import { createRotationPreview } from './rotationPreview.js';

function createPreview(collections) {
  return createRotationPreview(buildSchedule(collections), buildRotation(), '2027-01-04');
}

function listOverlapDates(collections) {
  return createPreview(collections)
    .days.filter((day) => day.hasOverlap)
    .map((day) => day.date);
}

test('2-2-3 has 14 shifts in four weeks, 42 hours a week', () => {
  expect(createPreview()).toMatchObject({ shiftCount: 14, weeklyMinutes: 42 * 60 });
});

test.each([
  ['a shift at the same time', {}, ['2027-01-04']],
  ['a shift at another workplace', { workplaceId: 'clinic' }, ['2027-01-04']],
  [
    'a night that runs into the first day',
    { date: '2027-01-03', startTime: '19:00', endTime: '07:30' },
    ['2027-01-04'],
  ],
  ['a shift between two working days', { startTime: '19:00', endTime: '07:00' }, []],
  ['a cancelled shift', { status: 'cancelled' }, []],
])('overlap marks with %s', (_, fields, expectedDates) => {
  expect(listOverlapDates({ shifts: [buildShift(fields)] })).toEqual(expectedDates);
});

test('an edited rotation does not overlap its saved version', () => {
  expect(listOverlapDates({ rotations: [buildRotation({ pattern: [3, 4] })] })).toEqual([]);
});

test('a skipped day shows as off', () => {
  const exceptions = [{ rotationId: 'rotation', date: '2027-01-04', action: 'skip' }];

  expect(createPreview({ exceptions }).days[0].shift).toBeUndefined();
});
