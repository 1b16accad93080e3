// What the widgets of both platforms have in common.
import { Platform } from 'react-native';
import {
  buildClinic,
  buildJanuaryShifts,
  buildRotation,
  buildShift,
  buildWorkplace,
  NIGHT_FIELDS,
} from '../../test/builders.js';
import { publishSchedule } from '../../test/widgets/homeScreen.js';
import { listColors, listLinks, listTexts } from '../../test/widgets/layoutTree.js';
import { DARK_COLORS, LIGHT_COLORS } from '../constants/colors.js';
import { DEFAULT_TYPE_COLORS } from '../domain/shifts/shiftTypes.js';

const COLLECTIONS = {
  workplaces: [buildWorkplace(), buildClinic()],
  shifts: [
    buildShift({ date: '2027-01-15', ...NIGHT_FIELDS }),
    buildShift({ date: '2027-01-17', customName: 'Float' }),
    buildShift({ date: '2027-01-19', type: 'Hour8', endTime: '15:00', workplaceId: 'clinic' }),
    buildShift({ date: '2027-01-25' }),
  ],
};
const NEXT_SHIFT_TEXTS = ['Night', 'Fri, Jan 15', '7:00 PM', 'to 7:00 AM', 'Riverside ICU'];
const LATER_SHIFT_TEXTS = [
  ...['Sun, Jan 17', '7a–7p · Day · Float', 'Riverside ICU'],
  ...['Tue, Jan 19', '7a–3p · 8-Hour', 'Oak Clinic'],
];
const EXPECTED_TEXTS = {
  small: NEXT_SHIFT_TEXTS,
  medium: [...NEXT_SHIFT_TEXTS, ...LATER_SHIFT_TEXTS],
};

describe.each([
  ['small', 'light', LIGHT_COLORS],
  ['small', 'dark', DARK_COLORS],
  ['medium', 'light', LIGHT_COLORS],
  ['medium', 'dark', DARK_COLORS],
])('the %s widget in %s mode', (size, colorScheme, colors) => {
  test('shows its upcoming shifts and nothing else', async () => {
    const { getTree } = await publishSchedule(COLLECTIONS);

    expect(listTexts(getTree(size, colorScheme))).toEqual(EXPECTED_TEXTS[size]);
  });

  test('shows the colour of the shift type', async () => {
    const { getTree } = await publishSchedule(COLLECTIONS);

    expect(listColors(getTree(size, colorScheme))).toContain(DEFAULT_TYPE_COLORS.Night);
  });

  test.each([
    ['with', COLLECTIONS],
    ['without', {}],
  ])('uses the colours of the theme %s shifts', async (_, collections) => {
    const { getTree } = await publishSchedule(collections);

    expect(listColors(getTree(size, colorScheme))).toEqual(
      expect.arrayContaining([colors.surface, colors.onSurface, colors.onSurfaceVariant]),
    );
  });

  test('says that there are no upcoming shifts', async () => {
    const { getTree } = await publishSchedule({});

    expect(listTexts(getTree(size, colorScheme))).toEqual(['No upcoming shifts', 'Tap to add one']);
  });

  test('asks to open the app after the timeline has run out', async () => {
    const { advanceTo, getTree } = await publishSchedule({ rotations: [buildRotation()] });

    await advanceTo('2027-03-14T00:00:00-05:00');

    expect(listTexts(getTree(size, colorScheme))).toEqual([
      'Open Twelves',
      'to see your next shifts',
    ]);
  });
});

test('advances to the following shift with the app closed', async () => {
  const { advanceTo, getTree } = await publishSchedule(COLLECTIONS);

  await advanceTo('2027-01-19T15:00:00-05:00');

  expect(listTexts(getTree('small'))).toContain('Mon, Jan 25');
});

test.each([[[15]], [[15, 16]]])('the medium widget marks the end after days %j', async (days) => {
  const { getTree } = await publishSchedule({ shifts: buildJanuaryShifts(days) });

  expect(listTexts(getTree('medium')).at(-1)).toBe('No more shifts');
});

test.each([
  ['2028-01-03', 'Mon, Jan 3'],
  ['2028-01-14', 'Fri, Jan 14, 2028'],
])('%s in the next year reads "%s"', async (date, expectedDay) => {
  const { getTree } = await publishSchedule({ shifts: [buildShift({ date })] });

  expect(listTexts(getTree('small'))).toContain(expectedDay);
});

test('each shift links to its day', async () => {
  const { getTree } = await publishSchedule(COLLECTIONS);

  expect(listLinks(getTree('medium'))).toEqual([
    'twelves://day/2027-01-15',
    'twelves://day/2027-01-17',
    'twelves://day/2027-01-19',
  ]);
});

test('an empty widget links to the calendar', async () => {
  const { getTree } = await publishSchedule({});

  expect(listLinks(getTree('medium'))).toEqual(['twelves://calendar']);
});

test('a screen reader gets the shift as one sentence', async () => {
  const { getTree } = await publishSchedule(COLLECTIONS);

  expect(JSON.stringify(getTree('small'))).toContain(
    'Fri, Jan 15, Night, 7 PM to 7 AM, Riverside ICU',
  );
});

test('follows the 24-hour setting of the device', async () => {
  const getDeviceLocale = () => ({ uses24HourClock: true });
  const { getTree } = await publishSchedule(COLLECTIONS, { getDeviceLocale });

  expect(listTexts(getTree('medium'))).toEqual(
    expect.arrayContaining(['19:00', 'to 07:00', '07:00–15:00 · 8-Hour']),
  );
});

test('shows a shift whose workplace was lost', async () => {
  const { getTree } = await publishSchedule({ ...COLLECTIONS, workplaces: [] });

  expect(listTexts(getTree('small'))).toContain('Unknown workplace');
});

test.each(['Day', 'Night', 'Hour12', 'Hour8', 'OT', 'OnCall'])('%s has an icon', async (type) => {
  const { getTree } = await publishSchedule({ shifts: buildJanuaryShifts([15], { type }) });

  expect(JSON.stringify(getTree('small'))).toMatch(
    Platform.select({ ios: /"systemName":"\w/, android: /<path d=/ }),
  );
});
