import { screen } from '@testing-library/react-native';
import { buildClinic, buildJanuaryShifts, buildWorkplace } from '../../../test/builders.js';
import { getDayCell, getWeekTotal, listBadgeColors } from '../../../test/calendarQueries.js';
import { readStoredData } from '../../../test/renderApp.js';
import { fillField, pickValue, press } from '../../../test/userActions.js';
import { openWorkplaceEditor, saveAndShowCalendar } from '../../../test/workplaceActions.js';
import { SHIFT_TYPE_COLORS } from '../../constants/colors.js';

test("a type's colour applies to that workplace's chips", async () => {
  await openWorkplaceEditor({ shifts: buildJanuaryShifts([4]) });
  await press(/^Shift colors/, 'Mint', 'Done');
  await saveAndShowCalendar();
  expect(listBadgeColors('January 4')).toEqual([SHIFT_TYPE_COLORS.mint]);
});

test('the first day of a pay period moves all periods', async () => {
  await openWorkplaceEditor();
  await press(/^Pay period/);
  await pickValue(/^First day of any pay period/, '2026-12-28');
  await press('Done');
  await saveAndShowCalendar();
  expect(screen.getByText('Pay period · Jan 11–24')).toBeOnTheScreen();
});

test("choosing twice a month sets the workweek to the calendar's week start", async () => {
  const services = await openWorkplaceEditor({ settings: { weekStart: 1 } });
  await press(/^Pay period/, 'Twice a month', 'Done', 'Save workplace');
  expect((await readStoredData(services)).schedule.workplaces).toMatchObject([
    { payPeriod: 'semimonthly', workweekStartWeekday: 1 },
  ]);
});

test('a payday is marked on the calendar once set', async () => {
  await openWorkplaceEditor();
  await press(/^Pay period/);
  await fillField('Payday', '6');
  await press('Done');
  await saveAndShowCalendar();
  expect(getDayCell('January 22')).toHaveAccessibleName(/payday/);
});

test('closing after an edit on an inner screen asks first', async () => {
  await openWorkplaceEditor();
  await press(/^Overtime/, /^No overtime/, 'Done', 'Close');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

describe('deleting a workplace', () => {
  async function deleteWorkplace(choice) {
    await openWorkplaceEditor({
      workplaces: [buildWorkplace(), buildClinic()],
      shifts: [
        ...buildJanuaryShifts([11, 13]),
        ...buildJanuaryShifts([14], { workplaceId: 'clinic' }),
      ],
    });
    await press('Delete workplace', choice, 'Back', 'Calendar');
  }

  test('with its shifts leaves only those of other workplaces', async () => {
    await deleteWorkplace('Delete it and 2 shifts');
    expect(getWeekTotal()).toBe('$480.00');
  });

  test('without its shifts keeps their name and pay', async () => {
    await deleteWorkplace('Delete, but keep its shifts');
    expect(getDayCell('January 13')).toHaveAccessibleName(/Riverside ICU/);
    expect(getWeekTotal()).toBe('$1,680.00');
  });

  test('without its shifts removes it from the pickers', async () => {
    await deleteWorkplace('Delete, but keep its shifts');
    await press('Add shift');
    expect(screen.queryByLabelText('Riverside ICU')).toBeNull();
  });
});
