// The product's acceptance checks for shifts, pay, workplaces, dark mode and offline use.
import { isHiddenFromAccessibility, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { LIGHT_COLORS } from './src/constants/colors.js';
import { DEFAULT_TYPE_COLORS, SHIFT_TYPES } from './src/domain/shifts/shiftTypes.js';
import { buildClinic, buildJanuaryShifts, buildWorkplace } from './test/builders.js';
import {
  getDayCell,
  getDayLabel,
  getPeriodTotal,
  getWeekTotal,
  listBadgeColors,
} from './test/calendarQueries.js';
import { renderApp, renderFreshInstall, restartApp } from './test/renderApp.js';
import { fillField, pickValue, press } from './test/userActions.js';

async function completeOnboarding() {
  const services = await renderFreshInstall();
  await fillField('Workplace name', 'Riverside ICU');
  await fillField('Base rate', '50');
  await press('Get started');
  return services;
}

test('check 1: a fresh install that skips onboarding shows the empty state and 0.00', async () => {
  await renderFreshInstall();

  await press('Skip');

  expect(screen.getByText('No shifts yet — add one or set up a rotation.')).toBeOnTheScreen();
  expect([getWeekTotal(), getPeriodTotal()]).toEqual(['$0.00', '$0.00']);
});

test('check 2: a Day shift with a 30-minute break shows a Day chip and 575.00', async () => {
  await completeOnboarding();

  await press('Add shift');
  await fillField('Unpaid break', '30');
  await press('Save shift');

  expect(listBadgeColors('January 12')).toEqual([DEFAULT_TYPE_COLORS.Day]);
  expect(getWeekTotal()).toBe('$575.00');
});

test('check 3: a Night shift with a differential of 5 totals 660.00', async () => {
  await completeOnboarding();
  await press('Settings', /^Workplaces/, /^Riverside ICU/, /^Night differential/);
  await fillField('Amount', '5');
  await press('Done', 'Save workplace', 'Back', 'Calendar');

  await press('Add shift', 'Night', 'Save shift');

  expect(getWeekTotal()).toBe('$660.00');
});

test('check 4: four 12-hour shifts give 40 regular and 8 overtime hours, 2,600.00', async () => {
  await completeOnboarding();

  for (const day of [11, 12, 13, 14]) {
    await press(getDayLabel(`January ${day}`), 'Add shift', '12-Hour', 'Save shift', 'Close');
  }
  await press('Earnings');

  expect(screen.getByLabelText('Regular, 40 h')).toBeOnTheScreen();
  expect(screen.getByLabelText('Overtime, 8 h')).toBeOnTheScreen();
  expect(screen.getByText('$2,600.00')).toBeOnTheScreen();
});

test('check 7: a cancelled shift turns grey, is struck through, and leaves the total', async () => {
  await renderApp({ shifts: buildJanuaryShifts([13, 14]) });

  await press(getDayLabel('January 14'), 'Cancel shift', 'Close');

  expect(listBadgeColors('January 14')).toEqual([DEFAULT_TYPE_COLORS.Cancelled]);
  expect(within(getDayCell('January 14')).getByText('7a')).toHaveStyle({
    textDecorationLine: 'line-through',
  });
  expect(getPeriodTotal()).toBe('$600.00');
});

test('check 8: the filter shows only the shifts and earnings of one workplace', async () => {
  await renderApp({
    workplaces: [buildWorkplace(), buildClinic()],
    shifts: [...buildJanuaryShifts([13]), ...buildJanuaryShifts([14], { workplaceId: 'clinic' })],
  });

  await press('Oak Clinic');

  expect(listBadgeColors('January 13')).toHaveLength(0);
  expect(listBadgeColors('January 14')).toHaveLength(1);
  expect(getWeekTotal()).toBe('$480.00');
});

describe('check 10: dark mode', () => {
  const shifts = SHIFT_TYPES.flatMap((type, index) => buildJanuaryShifts([index + 10], { type }));

  function listVisibleBackgroundColors() {
    return screen.root
      .findAll((node) => typeof node.type === 'string' && !isHiddenFromAccessibility(node))
      .map((node) => StyleSheet.flatten(node.props.style)?.backgroundColor);
  }

  test.each([
    ['Calendar', ['Calendar']],
    ['Day Sheet', ['Calendar', getDayLabel('January 12')]],
    ['Shift Editor', ['Calendar', 'Add shift']],
    ['rotation editor', ['Rotations', 'New rotation']],
    ['Earnings', ['Earnings']],
    ['export screen', [/^Export PDF/]],
    ['workplace editor', [/^Workplaces/, /^Riverside ICU/]],
  ])('the %s has no light surface', async (_, labels) => {
    await renderApp({ shifts });

    await press('Settings', 'Dark', ...labels);

    expect(listVisibleBackgroundColors()).not.toContain(LIGHT_COLORS.surface);
    expect(listVisibleBackgroundColors()).not.toContain(LIGHT_COLORS.background);
  });

  test('every shift colour stays distinct', async () => {
    await renderApp({ shifts });

    await press('Settings', 'Dark', 'Calendar');

    const colors = SHIFT_TYPES.flatMap((_, index) => listBadgeColors(`January ${index + 10}`));
    expect(new Set(colors).size).toBe(SHIFT_TYPES.length);
  });
});

test('check 12: shifts created, edited and deleted offline survive a restart', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Offline'));
  const services = await completeOnboarding();
  await press(getDayLabel('January 13'), 'Add shift', 'Save shift', 'Edit');
  await pickValue(/^Ends/, '15:00');
  await press('Save shift', 'Close');
  await press(getDayLabel('January 14'), 'Add shift', 'Save shift', 'Delete');

  await restartApp(services);

  expect(getDayCell('January 13')).toHaveAccessibleName(/Day, 7 AM to 3 PM/);
  expect(getDayCell('January 14')).toHaveAccessibleName(/no shifts/);
  expect(fetchSpy).not.toHaveBeenCalled();
});
