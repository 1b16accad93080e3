import { screen } from '@testing-library/react-native';
import {
  buildClinic,
  buildJanuaryShifts,
  buildShift,
  buildWorkplace,
  NIGHT_FIELDS,
} from '../../../test/builders.js';
import { renderApp } from '../../../test/renderApp.js';
import { press } from '../../../test/userActions.js';

async function openEarnings(options) {
  await renderApp(options);
  await press('Earnings');
}

function buildTwoJobs(clinicFields) {
  return {
    workplaces: [buildWorkplace(), buildClinic(clinicFields)],
    shifts: [
      ...buildJanuaryShifts([4, 11]),
      ...buildJanuaryShifts([13, 27], { workplaceId: 'clinic' }),
    ],
  };
}

test('with no workplace, the empty state leads to adding one', async () => {
  await openEarnings({ workplaces: [] });
  await press('Add workplace');
  expect(screen.getByText('New workplace')).toBeOnTheScreen();
});

test('night hours and their pay are itemised', async () => {
  await openEarnings({
    workplaces: [buildWorkplace({ nightDiff: '5' })],
    shifts: [buildShift(NIGHT_FIELDS)],
  });
  expect(screen.getByLabelText('Of these, night, 12 h')).toBeOnTheScreen();
  expect(screen.getByLabelText('Night differential, 12 h × $5.00, $60.00')).toBeOnTheScreen();
});

test('workplaces with the same period are combined in it', async () => {
  await openEarnings(buildTwoJobs());
  expect(screen.getByLabelText('Jan 3–16, $1,680.00, Estimated gross')).toBeOnTheScreen();
});

describe('when pay periods differ', () => {
  test('the combined view uses the calendar week', async () => {
    await openEarnings(buildTwoJobs({ payPeriod: 'monthly' }));
    expect(screen.getByLabelText('Week · Jan 10–16, $1,080.00, Estimated gross')).toBeOnTheScreen();
  });

  test('each workplace shows its own period', async () => {
    await openEarnings(buildTwoJobs({ payPeriod: 'monthly' }));
    expect(screen.getByLabelText('Oak Clinic, Jan 3 – Feb 2, 2 shifts')).toBeOnTheScreen();
    expect(screen.getByLabelText('Estimated gross, $960.00')).toBeOnTheScreen();
  });

  test("the filter shows one workplace's period and payday", async () => {
    await openEarnings(buildTwoJobs({ payPeriod: 'monthly', paydayOffsetDays: 3 }));
    await press('Oak Clinic');
    expect(
      screen.getByLabelText('Jan 3 – Feb 2, $960.00, Estimated gross · payday Fri, Feb 5'),
    ).toBeOnTheScreen();
  });
});

test('a deleted workplace keeps its own pay period', async () => {
  await openEarnings(buildTwoJobs({ payPeriod: 'monthly', archivedAt: '2027-01-10T00:00:00Z' }));
  expect(screen.getByText('Jan 3 – Feb 2 · Deleted workplace')).toBeOnTheScreen();
});

test('with no rate anywhere, the empty state leads to the workplaces', async () => {
  await openEarnings({ workplaces: [buildWorkplace({ baseRate: '0' })] });
  await press('Add your rate');
  expect(screen.getByLabelText(/^Riverside ICU, \$0.00 an hour/)).toBeOnTheScreen();
});

test.each([
  [['Next pay period'], 'Jan 17–30, $480.00'],
  [['Previous pay period'], 'Dec 20 – Jan 2, $0.00'],
  [['Next pay period', 'Back to now'], 'Jan 3–16, $1,680.00'],
  [['Next pay period', 'Jan 3–16, $1,680.00'], 'Jan 3–16, $1,680.00'],
])('%j shows %s', async (labels, expectedBanner) => {
  await openEarnings(buildTwoJobs());
  await press(...labels);
  expect(screen.getByLabelText(`${expectedBanner}, Estimated gross`)).toBeOnTheScreen();
});

test('a period opens to its shifts, and a shift to its lines', async () => {
  await openEarnings({ shifts: buildJanuaryShifts([4, 5, 6, 7]) });
  await press(/^Riverside ICU, Jan 3–16/, /^Thursday, January 7/);
  expect(screen.getByLabelText('Regular, 4 h × $50.00, $200.00')).toBeOnTheScreen();
});

describe('the year view', () => {
  test.each([
    ['what is earned', 'Earned so far, $1,200.00'],
    ['what is scheduled', 'Still scheduled, $960.00'],
    ['each month', 'January, Earned so far $1,200.00, Still scheduled $960.00'],
    ['each workplace', 'Oak Clinic, 24 h, $960.00'],
  ])('shows %s', async (_, expectedLabel) => {
    await openEarnings(buildTwoJobs());
    await press('Year');
    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('says when a year has no shifts', async () => {
    await openEarnings(buildTwoJobs());
    await press('Year', 'Previous year');
    expect(screen.getByText('No shifts in this year.')).toBeOnTheScreen();
  });
});
