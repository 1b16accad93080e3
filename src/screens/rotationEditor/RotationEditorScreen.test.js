import { screen } from '@testing-library/react-native';
import {
  buildClinic,
  buildJanuaryShifts,
  buildRotation,
  buildWorkplace,
  NIGHT_FIELDS,
} from '../../../test/builders.js';
import { getDayCell, getPeriodTotal, listBadgeColors } from '../../../test/calendarQueries.js';
import { readStoredData, renderApp } from '../../../test/renderApp.js';
import { fillField, pickValue, press, pressRapidly } from '../../../test/userActions.js';

const workplaces = [buildWorkplace(), buildClinic()];

async function openNewRotation(data) {
  const services = await renderApp(data);
  await press('Rotations', 'New rotation');
  return services;
}

/** By default the rotation has five past shifts worth 3,200, and works January 13 and 14. */
async function openSavedRotation(fields) {
  const services = await renderApp({ workplaces, rotations: [buildRotation(fields)] });
  await press('Rotations', /^2-2-3, /);
  return services;
}

async function readRotations(services) {
  return (await readStoredData(services)).schedule.rotations;
}

/** Returns one character per day of the preview: the first letter of its type, or "-". */
function formatPreview() {
  return screen
    .getAllByLabelText(/^Day \d+, /)
    .map((cell) => cell.props['aria-label'].split(', ')[3])
    .map((typeName) => (typeName === 'off' ? '-' : typeName[0]))
    .join('');
}

describe('a new rotation', () => {
  test('takes three taps: New rotation, a preset and Save', async () => {
    const services = await openNewRotation();

    await press('DuPont', 'Save rotation');

    expect(screen.getByLabelText(/^DuPont, Riverside ICU, Day/)).toBeOnTheScreen();
    expect(await readRotations(services)).toMatchObject([
      {
        pattern: [4, 3, 3, 1, 3, 3, 4, 7],
        anchor: '2027-01-12',
        until: null,
        alternateTemplate: null,
      },
    ]);
  });

  test('is saved once after a double tap', async () => {
    const services = await openNewRotation();

    await pressRapidly('Save rotation', 'Save rotation');

    expect(await readRotations(services)).toHaveLength(1);
  });

  test("takes the chosen workplace's usual shift", async () => {
    const clinicShifts = buildJanuaryShifts([2], { ...NIGHT_FIELDS, workplaceId: 'clinic' });
    await openNewRotation({ workplaces, shifts: [...clinicShifts, ...buildJanuaryShifts([4])] });

    await press('Oak Clinic', 'Save rotation');

    expect(screen.getByLabelText(/^2-2-3, Oak Clinic, Night/)).toBeOnTheScreen();
  });

  test('marks an overlap in the preview', async () => {
    await openNewRotation({ shifts: buildJanuaryShifts([13, 14]) });

    expect(screen.getByLabelText(/overlaps another shift/)).toHaveAccessibleName(/January 13/);
  });

  test('keeps an overlapping shift and warns of it', async () => {
    await openNewRotation({ shifts: buildJanuaryShifts([13]) });

    await press('Save rotation', 'Calendar');

    expect(screen.getByText('Saved, but it overlaps other shifts on 1 day')).toBeOnTheScreen();
    expect(listBadgeColors('January 13')).toHaveLength(2);
  });

  test('stops on its last day until that is removed', async () => {
    await openNewRotation();

    await pickValue(/^Last day/, '2027-01-16');
    expect(formatPreview()).toBe('DD--D'.padEnd(28, '-'));

    await press('Remove last day');
    expect(formatPreview()).toBe('DD--DDD--DD---'.repeat(2));
  });

  test('pays On-Call shifts at the rate of its template', async () => {
    await openNewRotation();

    await press(/^Rotation shift/, 'On-Call');
    await fillField('On-call rate', '4');
    await press('Done', 'Save rotation', 'Calendar');

    expect(getPeriodTotal()).toBe('$144.00');
  });

  test('stays filled in after a failed save', async () => {
    const { storage } = await openNewRotation();
    await press('Panama');
    storage.shouldFailWrites = true;

    await press('Save rotation');

    expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
    expect(screen.getByLabelText('Panama')).toBeChecked();
  });
});

describe('days and nights', () => {
  test('DuPont alternates its runs, nights first', async () => {
    await openNewRotation();

    await press('DuPont', /^Days and nights/);

    expect(formatPreview()).toBe('NNNN---DDD-NNN---DDDD-------');
  });

  test('2-2-3 can start with nights', async () => {
    await openNewRotation();

    await press(/^Days and nights/, 'Swap which comes first');

    expect(formatPreview()).toBe('NN--NNN--NN---DD--DDD--DD---');
  });

  test('each stretch of a custom pattern has its own shift', async () => {
    await openNewRotation();

    await press('Build my own pattern', /^Days and nights/, 'Night 7 PM', 'Add a stretch');

    expect(formatPreview()).toMatch(/^NNN----DD--NNN/);
  });
});

test('a custom pattern is built by adding, filling in and removing stretches', async () => {
  await openNewRotation();

  await press('Build my own pattern', 'Add a stretch', 'Add a stretch');
  await fillField('Days on, stretch 3', '4');
  await fillField('Days off, stretch 3', '3');
  await press('Remove stretch 2', 'Save rotation');

  expect(screen.getByText('3 on, 4 off, 4 on, 3 off')).toBeOnTheScreen();
});

describe('bad input', () => {
  test.each([
    ['0', 'Add at least one working day'],
    ['363', 'This adds up to 367 days. A pattern can be 366 days at most.'],
  ])('%s days on shows "%s" until it is fixed', async (text, message) => {
    await openNewRotation();
    await press('Build my own pattern');
    await fillField('Days on, stretch 1', text);

    await press('Save rotation');
    expect(screen.getByRole('alert')).toHaveTextContent(message);

    await fillField('Days on, stretch 1', '3');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a last day before the first is not saved', async () => {
    const services = await openNewRotation();
    await pickValue(/^Last day/, '2027-01-11');

    await press('Save rotation');

    expect(screen.getByText("The last day can't be before the first day")).toBeOnTheScreen();
    expect(await readRotations(services)).toEqual([]);
  });

  test('a break as long as the shift is rejected', async () => {
    await openNewRotation();
    await press(/^Rotation shift/);
    await fillField('Unpaid break', '720');

    await press('Done');

    expect(screen.getByText('The break must be shorter than the shift')).toBeOnTheScreen();
  });
});

describe('closing', () => {
  test('an untouched form does not ask', async () => {
    await openNewRotation();

    await press('Close');

    expect(screen.getByText('No rotations yet')).toBeOnTheScreen();
  });

  test('a form with an edited shift asks first', async () => {
    await openNewRotation();

    await press(/^Rotation shift/, 'Night', 'Done', 'Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a rotation that has started', () => {
  test('changes only upcoming shifts, and stays one rotation', async () => {
    await openSavedRotation();

    await press(/^Rotation shift/, 'Night', 'Done', 'Save rotation');

    expect(screen.getAllByLabelText(/^2-2-3, /)).toHaveLength(1);
    await press('Calendar');
    expect(getDayCell('January 10')).toHaveAccessibleName(/Day, 7 AM/);
    expect(getDayCell('January 13')).toHaveAccessibleName(/Night, 7 PM/);
  });

  test("says that changes start tomorrow once today's shift has started", async () => {
    await openSavedRotation({ anchor: '2027-01-12' });

    expect(screen.getByText(/^Changes start Jan 13\./)).toBeOnTheScreen();
  });

  test('keeps its workplace and says why', async () => {
    await openSavedRotation();

    expect(screen.queryByLabelText('Oak Clinic')).toBeNull();
    expect(screen.getByText(/keeps its workplace/)).toBeOnTheScreen();
  });

  test('rejects a last day that would remove past shifts', async () => {
    await openSavedRotation();
    await pickValue(/^Last day/, '2027-01-05');

    await press('Save rotation');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Pick Jan 10 or later/);
  });

  test('requires a workplace when its own is lost, and then earns pay there', async () => {
    await openSavedRotation({ workplaceId: 'lost', until: '2027-01-05' });

    await press('Save rotation');
    expect(screen.getByRole('alert')).toHaveTextContent('Choose a workplace for this rotation');

    await press('Oak Clinic', 'Save rotation', 'Calendar');
    expect(getPeriodTotal()).toBe('$960.00');
  });
});

describe('fixing a mistaken first day', () => {
  beforeEach(async () => {
    await openSavedRotation();
    await pickValue(/^First day/, '2027-01-18');
    await press(/^Change past shifts too/, 'Save rotation');
  });

  test('asks first, with the change in shifts and pay', () => {
    expect(
      screen.getByText(
        'This rotation goes from 5 past shifts to 0. Your past pay goes down by $3,200.00.',
      ),
    ).toBeOnTheScreen();
  });

  test('removes the mistaken shifts', async () => {
    await press('Change past shifts', 'Calendar');

    expect(getPeriodTotal()).toBe('$0.00');
  });

  test('can be undone', async () => {
    await press('Change past shifts', 'Undo', 'Calendar');

    expect(getPeriodTotal()).toBe('$4,400.00');
  });
});

describe('deleting', () => {
  test.each([
    ['Delete, but keep past shifts', '$3,200.00'],
    ['Delete it and 5 past shifts', '$0.00'],
  ])('"%s" leaves %s', async (choice, expectedTotal) => {
    await openSavedRotation();

    await press('Delete rotation', choice, 'Calendar');

    expect(getPeriodTotal()).toBe(expectedTotal);
  });

  test('a rotation without past shifts needs one confirmation, even with unsaved edits', async () => {
    await openSavedRotation({ anchor: '2027-02-01' });

    await press('DuPont', 'Delete rotation', 'Delete');

    expect(screen.getByText('No rotations yet')).toBeOnTheScreen();
  });
});
