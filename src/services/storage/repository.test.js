import { randomUUID } from 'node:crypto';
import { createFakeStorage } from '../../../dev/fakeStorage.js';
import { buildJanuaryShifts, buildSchedule, buildShift } from '../../../test/builders.js';
import { createFaultyStorage } from '../../../test/faultyStorage.js';
import formatOneBackup from '../../../test/fixtures/backup-format-1.json';
import formatOneStorage from '../../../test/fixtures/storage-format-1.json';
import { DEFAULT_SETTINGS, openRepository } from '../../../test/openRepository.js';
import { saveShift } from '../../domain/shifts/shiftEdits.js';
import { createRepository } from './repository.js';
import { StorageLimitError, UnsupportedVersionError } from './storageErrors.js';

test('storage format 1 opens with every field', async () => {
  const { data, corruptionReports } = await openRepository(
    createFakeStorage(Object.entries(formatOneStorage)),
  );
  expect(corruptionReports).toEqual([]);
  expect(data).toMatchObject({
    schedule: formatOneBackup.schedule,
    settings: formatOneBackup.settings,
  });
});

test('a first launch writes nothing', async () => {
  const storage = createFakeStorage();
  await openRepository(storage);
  expect(storage.values.size).toBe(0);
});

test('an update writes only the collection that changed', async () => {
  const storage = createFakeStorage();
  const { updateSchedule } = await openRepository(storage);
  await updateSchedule((schedule) => saveShift(schedule, buildShift()));
  expect([...storage.values.keys()]).toEqual(['twelves.shifts']);
});

test('concurrent updates each build on the one before', async () => {
  const storage = createFakeStorage();
  const { updateSchedule } = await openRepository(storage);
  const shifts = buildJanuaryShifts([4, 5, 6]);

  await Promise.all(
    shifts.map((shift) => updateSchedule((schedule) => saveShift(schedule, shift))),
  );

  expect((await openRepository(storage)).data.schedule.shifts).toEqual(shifts);
});

test.each([
  ['an invalid record', [{ ...buildShift(), breakMin: -1 }]],
  ['a repeated id', [buildShift(), buildShift()]],
])('%s is rejected before any write', async (_, shifts) => {
  const storage = createFakeStorage();
  const { updateSchedule } = await openRepository(storage);
  await expect(updateSchedule(() => ({ ...buildSchedule(), shifts }))).rejects.toThrow();
  expect(storage.values.size).toBe(0);
});

test('a rejected write that iOS keeps in memory is not persisted by the next write', async () => {
  const storage = createFaultyStorage([], { failingWrites: [0] });
  const { updateSchedule } = await openRepository(storage);
  await expect(updateSchedule((schedule) => saveShift(schedule, buildShift()))).rejects.toThrow();

  await updateSchedule((schedule) => ({ ...schedule, rotations: [] }));

  expect(storage.disk.has('twelves.shifts')).toBe(false);
});

describe('the size limit', () => {
  async function saveShifts(shiftCount, fields) {
    const shift = buildShift({ workplaceId: randomUUID(), breakMin: 30, ...fields });
    const shifts = Array.from({ length: shiftCount }, () => ({ ...shift, id: randomUUID() }));
    const { updateSchedule } = await openRepository(createFakeStorage());
    await updateSchedule((schedule) => ({ ...schedule, shifts }));
  }

  test('9,000 plain shifts fit', async () => {
    await expect(saveShifts(9000)).resolves.toBeUndefined();
  });

  test('5,000 imported shifts with a name and a note fit', async () => {
    const fields = {
      customName: 'Float pool',
      note: 'n'.repeat(60),
      importTag: 'hv3o0k0',
      importKey: `${randomUUID()}@example.test`,
    };
    await expect(saveShifts(5000, fields)).resolves.toBeUndefined();
  });

  test('it counts bytes, not characters', async () => {
    await expect(saveShifts(3000, { note: '夜'.repeat(200) })).rejects.toThrow(StorageLimitError);
  });
});

test('data from a newer version is left untouched, and so is corrupt data beside it', async () => {
  const entries = [
    ['twelves.workplaces', 'corrupt'],
    ['twelves.shifts', '{"version":2,"data":{}}'],
  ];
  const storage = createFakeStorage(entries);
  await expect(openRepository(storage)).rejects.toThrow(UnsupportedVersionError);
  expect([...storage.values]).toEqual(entries);
});

test('after a failed read, an update is refused', async () => {
  const storage = createFakeStorage();
  storage.shouldFailReads = true;
  const repository = createRepository(storage, DEFAULT_SETTINGS);
  await expect(repository.loadData()).rejects.toThrow();

  await expect(repository.updateData((data) => data)).rejects.toThrow(
    'requires a successful loadData',
  );
});
