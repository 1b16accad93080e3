import { screen } from '@testing-library/react-native';
import { buildClinic, buildShift, buildWorkplace } from '../../../test/builders.js';
import { getBodyText } from '../../../test/exportHelpers.js';
import { flushUpdates } from '../../../test/flushUpdates.js';
import { nativePrint, resetNativeFileModules } from '../../../test/nativeFileModules.js';
import { renderApp } from '../../../test/renderApp.js';
import { pickValue, press, pressRapidly } from '../../../test/userActions.js';
import { fileExporter } from '../../services/fileExporter.js';

const FAILURE_MESSAGE = "Couldn't export — try again";

let sharedFiles;

beforeEach(() => {
  sharedFiles = resetNativeFileModules();
});

/** Opens the screen from Settings, on the real `fileExporter`. */
async function openExport({ rowLabel = /^Export PDF/, services, ...data } = {}) {
  await renderApp({
    workplaces: [buildWorkplace(), buildClinic({ payPeriod: 'weekly' })],
    shifts: [
      buildShift({ date: '2026-12-28' }),
      buildShift({ date: '2027-01-04', note: 'Swapped' }),
      buildShift({ date: '2027-01-20', workplaceId: 'clinic' }),
      buildShift({ date: '2027-02-02' }),
    ],
    ...data,
    services: { fileExporter, ...services },
  });
  await press('Settings', rowLabel);
}

function listPrintedDates() {
  return getBodyText(sharedFiles[0].text).match(/\b\w{3}, \w{3} \d+/g);
}

test('acceptance check 11: a PDF of the current month opens in the share sheet', async () => {
  await openExport();

  await press('Share PDF');

  expect(sharedFiles).toMatchObject([
    { name: 'Shifts-January-2027.pdf', mimeType: 'application/pdf' },
  ]);
  expect(listPrintedDates()).toEqual(['Mon, Jan 4', 'Wed, Jan 20']);
  expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
});

describe('contents', () => {
  test('summarizes what the file will hold', async () => {
    await openExport();
    expect(screen.getByText('2 shifts · 24 h of work')).toBeOnTheScreen();
    expect(screen.getByText('Jan 1–31 · No pay or notes')).toBeOnTheScreen();
  });

  test('leaves out pay and notes by default', async () => {
    await openExport();
    await press('Share PDF');
    expect(sharedFiles[0].text).not.toMatch(/\$|Swapped/);
  });

  test('includes pay and notes when they are switched on', async () => {
    await openExport();
    await press(/^Pay, /, /^Notes, /, 'Share PDF');
    expect(getBodyText(sharedFiles[0].text)).toContain('$600.00 Swapped');
  });

  test('exports one workplace', async () => {
    await openExport();
    await press('Oak Clinic', 'Share PDF');
    expect(listPrintedDates()).toEqual(['Wed, Jan 20']);
  });

  test("prints on the paper of the device's region", async () => {
    const getDeviceLocale = () => ({ weekStart: 1, uses24HourClock: true, regionCode: 'GB' });
    await openExport({ services: { getDeviceLocale } });
    await press('Share PDF');
    expect(nativePrint.printToFileAsync.mock.lastCall).toMatchObject([{ width: 595, height: 842 }]);
  });
});

describe('formats', () => {
  test('shares a calendar file with an alert', async () => {
    await openExport({ rowLabel: /^Export calendar/ });
    await press('30 min', 'Share calendar file');
    expect(sharedFiles).toEqual([
      {
        name: 'Shifts-January-2027.ics',
        mimeType: 'text/calendar',
        text: expect.stringContaining('TRIGGER:-PT30M'),
      },
    ]);
  });

  test('offers no pay for a calendar file, even after pay was switched on', async () => {
    await openExport();
    await press(/^Pay, /, 'Calendar file');
    expect(screen.queryByLabelText(/^Pay, /)).toBeNull();
    expect(screen.getByText('Jan 1–31 · No pay or notes')).toBeOnTheScreen();
  });

  test('shares a spreadsheet with pay', async () => {
    await openExport();
    await press('Spreadsheet', /^Pay, /, 'Share spreadsheet');
    expect(sharedFiles).toEqual([
      {
        name: 'Shifts-January-2027.csv',
        mimeType: 'text/csv',
        text: expect.stringMatching(/^\uFEFFDate,.*,1080\.00\r\n$/s),
      },
    ]);
  });
});

describe('dates', () => {
  test('exports next month', async () => {
    await openExport();
    await press('Next month', 'Share PDF');
    expect(listPrintedDates()).toEqual(['Tue, Feb 2']);
  });

  test('exports an earlier pay period', async () => {
    await openExport();
    await press('Riverside ICU', 'Pay period', 'Previous pay period', 'Share PDF');
    expect(listPrintedDates()).toEqual(['Mon, Dec 28']);
  });

  test('asks for one workplace until the pay period is unambiguous', async () => {
    await openExport();
    await press('Pay period');
    expect(screen.getByText(/different pay periods/)).toBeOnTheScreen();
    await press('Oak Clinic');
    expect(screen.queryByText(/different pay periods/)).toBeNull();
  });

  test('exports custom dates', async () => {
    await openExport();
    await press('Choose dates');
    await pickValue(/^First day/, '2027-01-20');
    await pickValue(/^Last day/, '2027-02-02');
    await press('Share PDF');
    expect(listPrintedDates()).toEqual(['Wed, Jan 20', 'Tue, Feb 2']);
  });

  test.each([
    ['2026-12-31', "This can't be before the first day"],
    ['2029-01-01', 'Export up to two years at a time'],
  ])('refuses the last day %s', async (endDate, expectedMessage) => {
    await openExport();
    await press('Choose dates');
    await pickValue(/^Last day/, endDate);
    await press('Share PDF');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(sharedFiles).toEqual([]);
  });
});

describe('without shifts', () => {
  test('shares a blank calendar as a PDF', async () => {
    await openExport({ workplaces: [], shifts: [] });
    await press('Share PDF');
    expect(sharedFiles[0].text).toContain('No shifts on these dates');
  });

  test('refuses an empty calendar file', async () => {
    await openExport({ shifts: [] });
    await press('Calendar file', 'Share calendar file');
    expect(screen.getByText('Nothing to export')).toBeOnTheScreen();
    expect(sharedFiles).toEqual([]);
  });
});

describe('sharing', () => {
  test('shares once for a double tap', async () => {
    await openExport();
    await pressRapidly('Share PDF', 'Share PDF');
    expect(sharedFiles).toHaveLength(1);
  });

  test('shows progress until the export ends', async () => {
    let resolveExport;
    const sharePdf = () => new Promise((resolve) => (resolveExport = resolve));
    await openExport({ services: { fileExporter: { ...fileExporter, sharePdf } } });

    await press('Share PDF');
    expect(screen.getByLabelText('Preparing your file…')).toBeBusy();

    await flushUpdates(resolveExport);
    expect(screen.getByLabelText('Share PDF')).not.toBeBusy();
  });

  test('shows a failure, and succeeds on retry', async () => {
    await openExport();
    nativePrint.printToFileAsync.mockRejectedValueOnce(new Error('Rendering failed'));

    await press('Share PDF');
    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();

    await press('Share PDF');
    expect(sharedFiles).toHaveLength(1);
  });
});
