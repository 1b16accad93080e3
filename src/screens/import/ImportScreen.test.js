import { screen } from '@testing-library/react-native';
import { buildClinic, buildSchedule, buildShift, buildWorkplace } from '../../../test/builders.js';
import {
  buildCalendar,
  buildLargeCalendar,
  buildShiftEvent,
  buildSixWeekRoster,
  readRoster,
} from '../../../test/calendarFiles.js';
import { listBadgeColors } from '../../../test/calendarQueries.js';
import { importCalendar } from '../../../test/importHelpers.js';
import { readStoredData, renderApp } from '../../../test/renderApp.js';
import { fillField, pickValue, press, pressRapidly } from '../../../test/userActions.js';
import { moveShift } from '../../domain/shifts/shiftEdits.js';
import { MAX_FILE_BYTES } from '../../serialization/calendarImport/calendarLimits.js';

const WORKPLACES = [buildWorkplace(), buildClinic()];
const EVENTS = ['18', '19', '22'].map((day) => buildShiftEvent(day, `2027-01-${day}`));
const ROSTER = buildCalendar(...EVENTS);

function buildFile(text, fields) {
  return { name: 'schedule.ics', size: text.length, readText: async () => text, ...fields };
}

async function openSettings(file, data) {
  const services = await renderApp({ ...data, services: { pickFile: jest.fn(async () => file) } });
  await press('Settings');
  return services;
}

async function chooseFile(file, data) {
  const services = await openSettings(file, data);
  await press(/^Import a schedule/, 'Choose a file');
  return services;
}

async function reviewText(text, data) {
  const services = await chooseFile(buildFile(text), data);
  await press('Review shifts');
  return services;
}

async function readShifts(services) {
  return (await readStoredData(services)).schedule.shifts;
}

test('a six-week roster for a second workplace takes six taps from Settings', async () => {
  const services = await openSettings(buildFile(buildSixWeekRoster()), { workplaces: WORKPLACES });
  const labels = [
    /^Import a schedule/,
    'Choose a file',
    'Oak Clinic',
    'Review shifts',
    'Import 18 shifts',
  ];

  await press(...labels);

  expect(labels.length + services.pickFile.mock.calls.length).toBe(6);
  expect(await readShifts(services)).toMatchObject(Array(18).fill({ workplaceId: 'clinic' }));
  expect(listBadgeColors('January 18')).toHaveLength(1);
});

test('Undo removes the whole import', async () => {
  const services = await reviewText(ROSTER);
  await press('Import 3 shifts', 'Undo');
  expect(await readShifts(services)).toEqual([]);
});

test('a double tap imports once', async () => {
  const services = await reviewText(ROSTER);
  await pressRapidly('Import 3 shifts', 'Import 3 shifts');
  expect(await readShifts(services)).toHaveLength(3);
});

test('a failed save keeps the review and its selection for a retry', async () => {
  const services = await reviewText(ROSTER);
  await press(/^Tue, Jan 19/);
  services.storage.shouldFailWrites = true;
  await press('Import 2 shifts');
  expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();

  services.storage.shouldFailWrites = false;
  await press('Import 2 shifts');

  expect(await readShifts(services)).toMatchObject([{ importKey: '18' }, { importKey: '22' }]);
});

test('deselecting the only group leaves nothing to import', async () => {
  await reviewText(ROSTER);
  await press('ICU, 3 of 3 selected');
  expect(screen.getByLabelText('Nothing selected')).toBeDisabled();
});

test("a group's type can be changed", async () => {
  const services = await reviewText(ROSTER);
  await press('Shift type for ICU, Day', 'OT', 'Import 3 shifts');
  expect(await readShifts(services)).toMatchObject(Array(3).fill({ type: 'OT' }));
});

test('an all-day mapping survives going back for the on-call rate', async () => {
  const services = await reviewText(readRoster('floating-feed.ics'));

  await press(/^Shift type for N,/, /^Night, /, 'Set the on-call rate');
  await fillField('On-call rate', '4');
  await press('Review shifts', 'Import 5 shifts');

  expect(await readShifts(services)).toMatchObject([
    { type: 'Day' },
    { type: 'Night' },
    ...Array(3).fill({ onCallRate: '4' }),
  ]);
});

test('a double tap on the on-call rate link goes back one screen', async () => {
  await reviewText(readRoster('floating-feed.ics'));
  await pressRapidly('Set the on-call rate', 'Set the on-call rate');
  expect(screen.getByLabelText('On-call rate')).toBeOnTheScreen();
});

test('the break follows the last shift of the chosen workplace', async () => {
  const shifts = [
    buildShift({ workplaceId: 'clinic', breakMin: 45 }),
    buildShift({ breakMin: 30 }),
  ];
  const services = await chooseFile(buildFile(ROSTER), { workplaces: WORKPLACES, shifts });
  await press('Oak Clinic', 'Review shifts', 'Import 3 shifts');
  expect((await readShifts(services)).at(-1)).toMatchObject({ importKey: '22', breakMin: 45 });
});

test('an invalid break shows its error', async () => {
  await chooseFile(buildFile(ROSTER));
  await fillField('Unpaid break', 'half');
  await press('Review shifts');
  expect(screen.getByText(/^Use a whole number/)).toBeOnTheScreen();
});

test('leaving after an edit asks first', async () => {
  await reviewText(ROSTER);
  await press(/^Tue, Jan 19/, 'Back', 'Close');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('an unreadable event is listed with its cause', async () => {
  await reviewText(ROSTER.replace('DTSTART:', 'DTSTART;TZID=Mars/Olympus:'));
  expect(screen.getByText('Its time zone, “Mars/Olympus”, is unknown.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Import 2 shifts')).toBeEnabled();
});

describe('importing again', () => {
  const SCHEDULE = importCalendar(buildSchedule(), ROSTER);

  test('an unchanged file is up to date', async () => {
    await reviewText(ROSTER, SCHEDULE);
    expect(screen.getByText("You're up to date")).toBeOnTheScreen();
    expect(screen.getAllByText('Already there')).toHaveLength(3);
  });

  test('Done links a typed shift to its event', async () => {
    const shifts = [buildShift({ date: '2027-01-18' })];
    const services = await reviewText(buildCalendar(EVENTS[0]), { shifts });
    await press('Done');
    expect(await readShifts(services)).toMatchObject([{ importKey: '18' }]);
  });

  test('a shift that the user moved says where it is', async () => {
    await reviewText(ROSTER, moveShift(SCHEDULE, SCHEDULE.shifts[0], '2027-01-20'));
    expect(screen.getByText(/^You changed this to Wed, Jan 20/)).toBeOnTheScreen();
  });

  test('a retitled event shows its new type', async () => {
    await reviewText(ROSTER.replace('ICU', 'On call'), SCHEDULE);
    expect(screen.getByText('Now On-Call')).toBeOnTheScreen();
  });

  test('a move and a selected removal are saved together', async () => {
    const services = await reviewText(
      buildCalendar(EVENTS[0], buildShiftEvent('22', '2027-01-23')),
      SCHEDULE,
    );
    await press('No longer in this file, 0 of 1 selected', 'Save 2 changes');
    expect((await readShifts(services)).map((shift) => shift.start.slice(0, 10))).toEqual([
      '2027-01-18',
      '2027-01-23',
    ]);
  });
});

describe('the date range', () => {
  test("it starts as the file's dates", async () => {
    await chooseFile(buildFile(ROSTER));
    expect(screen.getByLabelText('First day, Mon, Jan 18')).toBeOnTheScreen();
    expect(screen.getByLabelText('Last day, Fri, Jan 22')).toBeOnTheScreen();
  });

  test('a file outside it can be included with one tap', async () => {
    await chooseFile(buildFile(buildCalendar(buildShiftEvent('old', '2026-06-01'))));
    expect(screen.getByText('This file covers Jun 1, 2026.')).toBeOnTheScreen();

    await press("Include all of this file's dates", 'Review shifts');

    expect(screen.getByLabelText('Import 1 shift')).toBeEnabled();
  });

  test('too many events can be reviewed after shortening it', async () => {
    await chooseFile(buildFile(buildLargeCalendar(5001, 400)));
    expect(screen.getByText('Too many events')).toBeOnTheScreen();

    await pickValue(/^Last day/, '2027-09-19');
    await press('Review shifts');

    expect(screen.getByLabelText('Import 5,000 shifts')).toBeEnabled();
  });
});

describe('choosing a file', () => {
  test.each([
    ['a dismissed picker', null, 'Bring in your schedule'],
    [
      'a pending read',
      buildFile('', { readText: () => new Promise(() => {}) }),
      'Reading your schedule…',
    ],
    [
      'a failed read',
      buildFile('', { readText: () => Promise.reject(new Error('EIO')) }),
      "Couldn't open this file",
    ],
    ['a PDF', buildFile('%PDF-1.7'), "This isn't a calendar file"],
  ])('%s shows its state', async (_, file, expectedTitle) => {
    await chooseFile(file);
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('a file without a name is called a calendar file', async () => {
    await chooseFile(buildFile(ROSTER, { name: null }));
    expect(screen.getByLabelText(/^Change, Calendar file/)).toBeOnTheScreen();
  });

  test('the refusal of a file without a name reads as a sentence', async () => {
    await chooseFile(buildFile('%PDF-1.7', { name: null }));
    expect(screen.getByText('Nothing was imported from this file.')).toBeOnTheScreen();
  });

  test('another file starts with a fresh selection', async () => {
    await reviewText(ROSTER);
    await press(/^Tue, Jan 19/, 'Back', /^Change, /, 'Review shifts');
    expect(screen.getByLabelText('Import 3 shifts')).toBeEnabled();
  });

  test('an oversized file is refused without being read', async () => {
    const file = buildFile('', { size: MAX_FILE_BYTES + 1, readText: jest.fn() });
    await chooseFile(file);
    expect(screen.getByText('This file is too large')).toBeOnTheScreen();
    expect(file.readText).not.toHaveBeenCalled();
  });
});
