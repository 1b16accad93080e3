import * as fc from 'fast-check';
import { createFakeStorage } from '../../../dev/fakeStorage.js';
import { buildShift } from '../../../test/builders.js';
import { deriveScreenData } from '../../../test/deriveScreenData.js';
import formatOneStorage from '../../../test/fixtures/storage-format-1.json';
import { createJsonMutationArbitrary } from '../../../test/jsonMutations.js';
import { openRepository } from '../../../test/openRepository.js';
import { saveShift } from '../../domain/shifts/shiftEdits.js';

function createDamagedStorage(values) {
  return createFakeStorage(Object.entries({ ...formatOneStorage, ...values }));
}

test('an unreadable collection starts empty, and the others stay', async () => {
  const { data } = await openRepository(createDamagedStorage({ 'twelves.shifts': '{"vers' }));
  expect(data.schedule.shifts).toEqual([]);
  expect(data.schedule.workplaces).toHaveLength(2);
});

test('valid records stay when another in their collection is invalid', async () => {
  const text = JSON.stringify({ version: 1, data: [{ id: 'invalid' }, buildShift()] });
  const { data, corruptionReports } = await openRepository(
    createDamagedStorage({ 'twelves.shifts': text }),
  );
  expect(data.schedule.shifts).toEqual([buildShift()]);
  expect(corruptionReports).toEqual([{ collectionName: 'shifts', lostRecordCount: 1 }]);
});

test('valid settings stay when another is invalid', async () => {
  const text = JSON.stringify({ version: 1, data: { theme: 'invalid', currency: '€' } });
  const { data } = await openRepository(createDamagedStorage({ 'twelves.settings': text }));
  expect(data.settings).toMatchObject({ theme: 'system', currency: '€' });
});

test('corruption is reported at one launch only', async () => {
  const storage = createDamagedStorage({ 'twelves.shifts': 'corrupt' });
  await openRepository(storage);
  expect((await openRepository(storage)).corruptionReports).toEqual([]);
});

test('a corrupt copy never replaces an earlier one', async () => {
  const storage = createDamagedStorage({
    'twelves.shifts': 'second',
    'twelves.shifts.corrupt': 'first',
  });
  await openRepository(storage);
  expect(Object.fromEntries(storage.values)).toMatchObject({
    'twelves.shifts.corrupt': 'first',
    'twelves.shifts.2.corrupt': 'second',
  });
});

test('a copy that failed at launch is made before the next save overwrites the value', async () => {
  const storage = createDamagedStorage({ 'twelves.shifts': 'corrupt' });
  storage.shouldFailWrites = true;
  const { updateSchedule } = await openRepository(storage);
  storage.shouldFailWrites = false;

  await updateSchedule((schedule) => saveShift(schedule, buildShift()));

  expect(storage.values.get('twelves.shifts.corrupt')).toBe('corrupt');
});

describe('a mutated stored value', () => {
  const mutationArbitrary = fc.oneof(
    ...Object.entries(formatOneStorage).map(([key, text]) =>
      createJsonMutationArbitrary(text).map((mutated) => ({ [key]: mutated })),
    ),
  );

  /** Resolves to null when the mutation raised the version number. */
  function loadUnlessNewer(storage) {
    return openRepository(storage).catch((error) => {
      expect(error.name).toBe('UnsupportedVersionError');
      return null;
    });
  }

  test('is never destroyed', async () => {
    await fc.assert(
      fc.asyncProperty(mutationArbitrary, async (mutation) => {
        const storage = createDamagedStorage(mutation);
        await loadUnlessNewer(storage);
        expect([...storage.values.values()]).toContain(Object.values(mutation)[0]);
      }),
      { numRuns: 1000 },
    );
  });

  test('never crashes a calculation', async () => {
    await fc.assert(
      fc.asyncProperty(mutationArbitrary, async (mutation) => {
        const result = await loadUnlessNewer(createDamagedStorage(mutation));
        fc.pre(result !== null);
        expect(() => deriveScreenData(result.data)).not.toThrow();
      }),
      { numRuns: 500 },
    );
  });
});
