import { screen } from '@testing-library/react-native';
import { createFakeStorage } from '../../../dev/fakeStorage.js';
import { buildJanuaryShifts } from '../../../test/builders.js';
import { getPeriodTotal } from '../../../test/calendarQueries.js';
import formatOneBackup from '../../../test/fixtures/backup-format-1.json';
import formatOneStorage from '../../../test/fixtures/storage-format-1.json';
import { readStoredData, renderApp, restartApp } from '../../../test/renderApp.js';
import { press, pressRapidly } from '../../../test/userActions.js';

const BACKUP_TEXT = JSON.stringify(formatOneBackup);

async function pickBackup(services, text, fileFields) {
  services.pickFile.mockResolvedValue({
    size: text.length,
    readText: async () => text,
    ...fileFields,
  });
  await press(/^Restore a backup/);
}

test('a backup restored on a fresh install gives identical data and totals', async () => {
  const oldPhone = await renderApp({
    services: { storage: createFakeStorage(Object.entries(formatOneStorage)) },
  });
  const expectedTotal = getPeriodTotal();
  await press('Settings', /^Back up/);

  const newPhone = await restartApp({ storage: createFakeStorage() });
  await pickBackup(newPhone, oldPhone.fileExporter.shareText.mock.lastCall[0].text);
  await press('Restore');

  expect(await readStoredData(newPhone)).toEqual(await readStoredData(oldPhone));
  expect(getPeriodTotal()).toBe(expectedTotal);
});

test('the damaged-data notice restores a backup and closes', async () => {
  const services = await renderApp({
    services: { storage: createFakeStorage([['twelves.shifts', 'corrupt']]) },
  });
  await pickBackup(services, BACKUP_TEXT);
  await press('Restore');
  expect(screen.getByLabelText('Riverside ICU')).toBeOnTheScreen();
});

describe('in Settings', () => {
  let services;
  let initialData;

  beforeEach(async () => {
    services = await renderApp({ shifts: buildJanuaryShifts([13, 14]) });
    initialData = await readStoredData(services);
    await press('Settings');
  });

  test('the date of the last backup is shown', async () => {
    await press(/^Back up/);
    expect(screen.getByText('Last backup made Tue, Jan 12')).toBeOnTheScreen();
  });

  test('a double tap shares one backup', async () => {
    await pressRapidly(/^Back up/, /^Back up/);
    expect(services.fileExporter.shareText).toHaveBeenCalledTimes(1);
  });

  test('a failed share is reported and not recorded as a backup', async () => {
    services.fileExporter.shareText.mockRejectedValue(new Error('Disk full'));

    await press(/^Back up/);

    expect(screen.getByText("Couldn't share the file — try again")).toBeOnTheScreen();
    expect(screen.getByText(/^No backup yet/)).toBeOnTheScreen();
  });

  test('a restore says what the file holds and what it replaces', async () => {
    await pickBackup(services, BACKUP_TEXT);
    expect(
      screen.getByText(
        /holds 2 workplaces, 4 shifts, 1 rotation.*, 1 pay stub.*on this phone: 1 workplace, 2 shifts/,
      ),
    ).toBeOnTheScreen();
  });

  test.each([
    [['Cancel']],
    [['Restore', 'Undo']],
    [['Restore', 'Dismiss', /^Undo restore/, 'Undo restore']],
  ])('%p leaves the data as it was', async (labels) => {
    await pickBackup(services, BACKUP_TEXT);
    await press(...labels);
    expect(await readStoredData(services)).toEqual(initialData);
  });

  test('two restores can both be undone', async () => {
    await pickBackup(services, BACKUP_TEXT);
    await press('Restore');
    await pickBackup(services, BACKUP_TEXT);

    await press('Restore', 'Undo', /^Undo restore/, 'Undo restore');

    expect(await readStoredData(services)).toEqual(initialData);
  });

  test.each([
    ['truncated', BACKUP_TEXT.slice(0, 900), {}, /cut off/],
    ['foreign', '{"shifts":[]}', {}, /isn't a Twelves backup/],
    ['newer', JSON.stringify({ ...formatOneBackup, version: 2 }), {}, /newer version/],
    ['oversized', BACKUP_TEXT, { size: 20_000_001 }, /too large/],
    ['unreadable', '', { readText: () => Promise.reject(new Error('I/O')) }, /couldn't open it/],
  ])('a file that is %s is refused with its cause', async (_, text, fileFields, expectedCause) => {
    await pickBackup(services, text, fileFields);

    expect(screen.getByText(expectedCause)).toBeOnTheScreen();
    expect(await readStoredData(services)).toEqual(initialData);
  });
});
