// Single days of a rotation in the calendar and the Day Sheet.
import { screen } from '@testing-library/react-native';
import { buildRotation } from '../../../test/builders.js';
import {
  getDayCell,
  getDayLabel,
  getWeekTotal,
  listBadgeColors,
} from '../../../test/calendarQueries.js';
import { renderApp } from '../../../test/renderApp.js';
import { pickValue, press } from '../../../test/userActions.js';

const JANUARY_DAYS = [4, 5, 8, 9, 10, 13, 14, 18, 19, 22, 23, 24, 27, 28];
/** A cycle starts on both February 1 and March 1. */
const FIRST_FOUR_WEEKS = [1, 2, 5, 6, 7, 10, 11, 15, 16, 19, 20, 21, 24, 25];

/** Returns the number that the first group of `labelPattern` captures in each matching label. */
function listLabelNumbers(labelPattern) {
  return screen
    .getAllByLabelText(labelPattern)
    .map(({ props }) =>
      Number(labelPattern.exec(props['aria-label'] ?? props.accessibilityLabel)[1]),
    );
}

function listWorkingDays(monthName) {
  return listLabelNumbers(new RegExp(`^\\w+day, ${monthName} (\\d+),.*Riverside ICU`));
}

async function openDay(monthDay) {
  await renderApp({ rotations: [buildRotation()] });
  await press(getDayLabel(monthDay));
}

describe('a 2-2-3 rotation from Monday, January 4', () => {
  beforeEach(async () => {
    await renderApp();
    await press('Rotations', 'New rotation', '2-2-3');
    await pickValue(/^First day/, '2027-01-04');
  });

  test('check 5: the preview works days 1–2 and 5–7, and is off on 3–4', () => {
    expect(listLabelNumbers(/^Day (\d+), .*, Day$/)).toEqual(FIRST_FOUR_WEEKS);
  });

  test('check 5: the pattern repeats two months out', async () => {
    await press('Save rotation', 'Calendar', 'Next month', 'Next month');

    expect(listWorkingDays('March')).toEqual([...FIRST_FOUR_WEEKS, 29, 30]);
  });

  test('check 6: moving a Saturday to Tuesday changes no other day and no later cycle', async () => {
    await press('Save rotation', 'Calendar', getDayLabel('January 23'));

    await pickValue('Move', '2027-01-26');

    expect(listWorkingDays('January')).toEqual([
      4, 5, 8, 9, 10, 13, 14, 18, 19, 22, 24, 26, 27, 28,
    ]);
    await press('Next month');
    expect(listWorkingDays('February')).toEqual(FIRST_FOUR_WEEKS);
  });
});

test('four taps move a shift and its pay: the day, Move, the date and its confirmation', async () => {
  await openDay('January 9');

  await pickValue('Move', '2027-01-16');

  expect(getDayCell('January 16')).toHaveAccessibleName(/Day, 7 AM to 7 PM/);
  expect(getWeekTotal()).toBe('$2,600.00');
});

test('moving onto a working day keeps both shifts and warns', async () => {
  await openDay('January 23');

  await pickValue('Move', '2027-01-19');

  expect(listBadgeColors('January 19')).toHaveLength(2);
  expect(screen.getByText(/overlaps another shift/)).toBeOnTheScreen();
});

test('an edited day is marked as changed and earns its new hours', async () => {
  await openDay('January 14');

  await press('Edit');
  await pickValue(/^Ends/, '15:00');
  await press('Save shift');

  expect(screen.getByText('Changed from your rotation')).toBeOnTheScreen();
  await press('Close');
  expect(getWeekTotal()).toBe('$1,600.00');
});

test.each([
  ['Cancel shift', /cancelled/],
  ['Delete', /no shifts/],
])('"%s" takes only that day out of the week', async (action, expectedLabel) => {
  await openDay('January 14');

  await press(action, 'Close');

  expect(getDayCell('January 14')).toHaveAccessibleName(expectedLabel);
  expect(getWeekTotal()).toBe('$1,200.00');
});

test.each([
  ['an edited', ['Edit', '8-Hour', 'Save shift']],
  ['a cancelled', ['Cancel shift']],
  ['a deleted', ['Delete']],
])('"Reset to rotation" restores %s day', async (_, labels) => {
  await openDay('January 14');
  await press(...labels);

  await press('Reset to rotation', 'Close');

  expect(getWeekTotal()).toBe('$1,800.00');
});

test('"Reset to rotation" on the vacated day takes a moved shift back', async () => {
  await openDay('January 23');
  await pickValue('Move', '2027-01-26');

  await press(getDayLabel('January 23'), 'Reset to rotation', 'Close');

  expect(listWorkingDays('January')).toEqual(JANUARY_DAYS);
});
