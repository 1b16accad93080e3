import { fireEvent, screen, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import {
  buildClinic,
  buildJanuaryShifts,
  buildShift,
  buildWorkplace,
  NIGHT_FIELDS,
} from '../../../test/builders.js';
import {
  getDayCell,
  getDayLabel,
  getPeriodTotal,
  listBadgeColors,
} from '../../../test/calendarQueries.js';
import { resumeApp } from '../../../test/deviceEvents.js';
import { advanceTime, flushUpdates } from '../../../test/flushUpdates.js';
import { renderApp } from '../../../test/renderApp.js';
import { press } from '../../../test/userActions.js';

function swipeGrid(translationX) {
  return flushUpdates(() =>
    fireGestureHandler(getByGestureTestId('month-swipe'), [
      { translationX: 0 },
      { translationX, velocityX: 0 },
    ]),
  );
}

describe('moving between months', () => {
  test.each([
    [['Next month'], 'February 2027'],
    [['Previous month'], 'December 2026'],
    [['January 2027', 'Next year', 'June 2028'], 'June 2028'],
    [['Next month', 'Go to today'], 'January 2027'],
  ])('%j shows %s', async (labels, expectedMonth) => {
    await renderApp();
    await press(...labels);
    expect(screen.getByLabelText(expectedMonth)).toBeOnTheScreen();
  });

  test.each([
    [-120, 'February 2027'],
    [120, 'December 2026'],
    [-20, 'January 2027'],
  ])('a swipe of %i points shows %s', async (distance, expectedMonth) => {
    await renderApp();
    await swipeGrid(distance);
    expect(screen.getByLabelText(expectedMonth)).toBeOnTheScreen();
  });
});

describe('a day', () => {
  test('reads as a sentence', async () => {
    await renderApp({ shifts: buildJanuaryShifts([13], { ...NIGHT_FIELDS, endTime: '07:30' }) });
    expect(getDayCell('January 13')).toHaveAccessibleName(
      'Wednesday, January 13, Night, 7 PM to 7:30 AM, Riverside ICU',
    );
  });

  test('shows a custom name in place of the start time', async () => {
    await renderApp({ shifts: [buildShift({ customName: 'Float' })] });
    expect(within(getDayCell('January 4')).getByText('Float')).toBeOnTheScreen();
  });

  test("follows the device's 24-hour clock", async () => {
    const getDeviceLocale = () => ({ weekStart: 0, uses24HourClock: true });
    await renderApp({ shifts: [buildShift(NIGHT_FIELDS)], services: { getDeviceLocale } });
    expect(within(getDayCell('January 4')).getByText('19:00')).toBeOnTheScreen();
  });

  test('with three shifts shows two chips and "+1"', async () => {
    await renderApp({
      shifts: ['05:00', '06:00', '07:00'].map((startTime) => buildShift({ startTime })),
    });
    expect(listBadgeColors('January 4')).toHaveLength(2);
    expect(within(getDayCell('January 4')).getByText(/\+1$/)).toBeOnTheScreen();
  });

  test('uses compact chips in a short grid', async () => {
    await renderApp({ shifts: [buildShift()] });
    fireEvent(screen.getByTestId('month-pager'), 'layout', {
      nativeEvent: { layout: { width: 320, height: 250 } },
    });
    expect(within(getDayCell('January 4')).queryByText('7a')).toBeNull();
  });

  test.each([
    ['holiday', { holidays: ['martinLutherKingDay'] }, 'January 18'],
    ['payday', { paydayOffsetDays: 6 }, 'January 22'],
  ])('is marked as a %s', async (marker, terms, monthDay) => {
    await renderApp({ workplaces: [buildWorkplace(terms)] });
    expect(getDayCell(monthDay)).toHaveAccessibleName(new RegExp(marker));
  });
});

describe('the totals', () => {
  test('follow the selected day and name their dates', async () => {
    await renderApp({ shifts: buildJanuaryShifts([18, 25]) });

    await press(getDayLabel('January 20'), 'Close');

    expect(screen.getByLabelText('Week · Jan 17–23, $600.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Pay period · Jan 17–30, $1,200.00')).toBeOnTheScreen();
  });

  test("add up each workplace's own period when they differ, and say so", async () => {
    await renderApp({
      workplaces: [buildWorkplace(), buildClinic({ payPeriod: 'monthly' })],
      shifts: [
        ...buildJanuaryShifts([4, 25]),
        ...buildJanuaryShifts([26], { workplaceId: 'clinic' }),
      ],
    });
    expect(screen.getByLabelText("Each job's pay period, $1,080.00")).toBeOnTheScreen();
  });

  test('keep their overtime when the calendar week starts on Monday', async () => {
    await renderApp({ shifts: buildJanuaryShifts([10, 11, 12, 13]), settings: { weekStart: 1 } });
    expect(getPeriodTotal()).toBe('$2,600.00');
  });
});

test('a filter with no match offers to show all workplaces', async () => {
  await renderApp({ workplaces: [buildWorkplace(), buildClinic()], shifts: [buildShift()] });
  await press('Oak Clinic', /Show all workplaces/);
  expect(listBadgeColors('January 4')).toHaveLength(1);
});

describe('as time passes', () => {
  const buildTonight = () => buildJanuaryShifts([12], NIGHT_FIELDS);

  test('the next shift counts down', async () => {
    await renderApp({ shifts: buildTonight() });
    expect(
      screen.getByLabelText('Next shift, Tonight, 7:00 PM, Riverside ICU, in 4 h'),
    ).toBeOnTheScreen();
  });

  test('the next shift becomes the current one at its start', async () => {
    await renderApp({ shifts: buildTonight(), now: '2027-01-12T18:59:30-05:00' });
    await advanceTime(30_000);
    expect(screen.getByText('On now, until 7:00 AM')).toBeOnTheScreen();
  });

  test('today advances at midnight', async () => {
    await renderApp({ now: '2027-01-31T23:59:30-05:00' });
    await advanceTime(30_000);
    expect(getDayCell('February 1')).toHaveAccessibleName(/today$/);
  });

  test('resuming on a later day selects that day', async () => {
    await renderApp();
    await press('Next month');
    await resumeApp('2027-01-14T08:00:00-05:00');
    expect(getDayCell('January 14')).toBeSelected();
  });

  test('resuming on the same day keeps the month', async () => {
    await renderApp();
    await press('Next month');
    await resumeApp();
    expect(screen.getByLabelText('February 2027')).toBeOnTheScreen();
  });

  test('resuming in another time zone shows times in that zone', async () => {
    await renderApp({ shifts: buildTonight() });
    setTimeZone('America/Los_Angeles');
    await resumeApp();
    expect(getDayCell('January 12')).toHaveAccessibleName(/4 PM to 4 AM/);
  });
});
