import { screen } from '@testing-library/react-native';
import { buildJanuaryShifts, buildWorkplace } from '../../../../test/builders.js';
import { getPeriodTotal } from '../../../../test/calendarQueries.js';
import { fillField, pickValue, press } from '../../../../test/userActions.js';
import { openWorkplaceEditor, saveAndShowCalendar } from '../../../../test/workplaceActions.js';

describe('changing the rate from 50 to 52 with past shifts', () => {
  beforeEach(async () => {
    await openWorkplaceEditor({ shifts: buildJanuaryShifts([4, 11]) });
    await fillField('Base rate', '52');
    await press('Save workplace');
  });

  test('by default leaves past pay alone', async () => {
    await saveAndShowCalendar();
    expect(getPeriodTotal()).toBe('$1,200.00');
  });

  test('applies from a chosen date', async () => {
    await pickValue(/^First day of the new pay/, '2027-01-11');
    await saveAndShowCalendar();
    expect(getPeriodTotal()).toBe('$1,224.00');
  });

  test('applies to all shifts on request', async () => {
    await press(/^All shifts/);
    await saveAndShowCalendar();
    expect(getPeriodTotal()).toBe('$1,248.00');
  });
});

describe('after a raise from 50 to 52 on January 10', () => {
  beforeEach(() => {
    const previousTerms = [
      { effectiveEndDate: '2026-12-31', baseRate: '48' },
      { effectiveEndDate: '2027-01-09', baseRate: '50' },
    ];
    return openWorkplaceEditor({
      workplaces: [buildWorkplace({ baseRate: '52', previousTerms })],
      shifts: buildJanuaryShifts([4, 11]),
    });
  });

  test('the latest rate can be corrected without touching the earlier one', async () => {
    await fillField('Base rate', '53');
    await press('Save workplace', /^Since the last change/);
    await saveAndShowCalendar();
    expect(getPeriodTotal()).toBe('$1,236.00');
  });

  test('the earlier rate can be corrected', async () => {
    await press(/^Pay history/, 'Jan 1–9, 2027, $50.00 an hour');
    await fillField('Base rate', '51');
    await press('Done', 'Done');
    await saveAndShowCalendar();
    expect(getPeriodTotal()).toBe('$1,236.00');
  });

  test('the earlier rate can be removed', async () => {
    await press(/^Pay history/, /^Jan 1–9/, 'Remove this earlier pay', 'Done');
    await saveAndShowCalendar();
    expect(getPeriodTotal()).toBe('$1,248.00');
  });

  test('the raise can be removed', async () => {
    await press(/^Pay history/, 'Remove this change', 'Done');
    await saveAndShowCalendar();
    expect(getPeriodTotal()).toBe('$1,200.00');
  });

  test('a last day past that of the next terms gets a message', async () => {
    await press(/^Pay history/, /^Until Dec 31/);
    await pickValue(/^Last day of this pay/, '2027-01-09');
    await press('Done');
    expect(screen.getByRole('alert')).toHaveTextContent('Choose a day before Jan 9, 2027');
  });
});

test("editing a raise that is still ahead leaves today's rate alone by default", async () => {
  const previousTerms = [{ effectiveEndDate: '2027-01-14', baseRate: '50' }];
  await openWorkplaceEditor({
    workplaces: [buildWorkplace({ baseRate: '52', previousTerms })],
    shifts: buildJanuaryShifts([4, 13, 15]),
  });
  await fillField('Base rate', '55');
  await press('Save workplace');

  await saveAndShowCalendar();

  expect(getPeriodTotal()).toBe('$1,860.00');
});

test.each([
  ['this month', '2027-01-01T12:00:00Z', /^All shifts/],
  ['last year', '2026-01-01T12:00:00Z', /^From a date/],
])(
  'a first night differential at a workplace added %s has its own default',
  async (_, createdAt, expectedScope) => {
    await openWorkplaceEditor({
      workplaces: [buildWorkplace({ createdAt })],
      shifts: buildJanuaryShifts([4]),
    });
    await press(/^Night differential/);
    await fillField('Amount', '5');
    await press('Done', 'Save workplace');
    expect(screen.getByLabelText(expectedScope)).toBeChecked();
  },
);
