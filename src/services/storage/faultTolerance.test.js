// The model is the data that the pure domain functions give when only acknowledged actions apply.
import * as fc from 'fast-check';
import { createFakeStorage } from '../../../dev/fakeStorage.js';
import {
  dateArbitrary,
  GENERATED_RANGE,
  shiftArbitrary,
  workplaceArbitrary,
} from '../../../test/arbitraries.js';
import { buildRotation, buildSchedule } from '../../../test/builders.js';
import { createFaultyStorage } from '../../../test/faultyStorage.js';
import formatOneBackup from '../../../test/fixtures/backup-format-1.json';
import { DEFAULT_SETTINGS, openRepository } from '../../../test/openRepository.js';
import { deleteRotation } from '../../domain/rotations/deleteRotation.js';
import { saveRotation } from '../../domain/rotations/saveRotation.js';
import { listShifts } from '../../domain/shifts/listShifts.js';
import { cancelShift, deleteShift, moveShift, saveShift } from '../../domain/shifts/shiftEdits.js';
import { deleteWorkplace, saveWorkplace } from '../../domain/workplaces/workplaceEdits.js';
import { findWorkplace } from '../../domain/workplaces/workplaceQueries.js';
import { encodeEntries } from './repository.js';

const SEQUENCE_COUNT = Number(process.env.FAULT_SEQUENCE_COUNT ?? 200);
const NOW = Date.parse('2027-03-10T12:00:00Z');

function editSchedule(transform) {
  return (data) => ({ ...data, schedule: transform(data.schedule) });
}

function createShiftAction([editShift, shiftIndex, date]) {
  return editSchedule((schedule) => {
    const shifts = listShifts(schedule, GENERATED_RANGE);
    return shifts.length === 0
      ? schedule
      : editShift(schedule, shifts[shiftIndex % shifts.length], date);
  });
}

/** As in the app, a new rotation never reuses the id of a deleted one. */
function createRotationAction({ newId, isEdit, anchor }) {
  return editSchedule((schedule) => {
    const id = (isEdit && schedule.rotations[0]?.id) || newId;
    return saveRotation(schedule, buildRotation({ id, anchor }), { now: NOW });
  });
}

/** Generates user actions, each a function from data to the next data. */
const actionArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc
      .tuple(fc.constantFrom(cancelShift, deleteShift, moveShift), fc.nat(), dateArbitrary)
      .map(createShiftAction),
  },
  fc
    .array(shiftArbitrary, { minLength: 1, maxLength: 3 })
    .map((shifts) => editSchedule((schedule) => shifts.reduce(saveShift, schedule))),
  workplaceArbitrary.map((workplace) =>
    editSchedule((schedule) => saveWorkplace(schedule, workplace)),
  ),
  fc
    .boolean()
    .map((keepShifts) =>
      editSchedule((schedule) =>
        findWorkplace(schedule, 'hospital')
          ? deleteWorkplace(schedule, 'hospital', { keepShifts, now: NOW })
          : schedule,
      ),
    ),
  fc
    .record({
      newId: fc.noBias(fc.noShrink(fc.uuid())),
      isEdit: fc.boolean(),
      anchor: dateArbitrary,
    })
    .map(createRotationAction),
  fc
    .boolean()
    .map((keepPastShifts) =>
      editSchedule((schedule) =>
        deleteRotation(schedule, schedule.rotations[0]?.id, { keepPastShifts, now: NOW }),
      ),
    ),
  fc
    .constantFrom('light', 'dark')
    .map((theme) => (data) => ({ ...data, settings: { ...data.settings, theme } })),
  fc.constant(() => ({ schedule: formatOneBackup.schedule, settings: formatOneBackup.settings })),
);

const launchArbitrary = fc.record({
  actions: fc.array(actionArbitrary, { minLength: 1, maxLength: 6 }),
  faults: fc.noBias(
    fc.record({ failingWrites: fc.array(fc.nat(50), { maxLength: 8 }), fatalWrite: fc.nat(70) }),
  ),
});

/** Runs one launch, checks what a restart would load after each action, and returns the disk. */
async function runLaunch(disk, { actions, faults }) {
  const storage = createFaultyStorage(disk, faults);
  const { data, updateData } = await openRepository(storage);
  let modelData = data;

  for (const applyAction of actions) {
    const dataAfterAction = applyAction(modelData);
    try {
      await updateData(applyAction);
      modelData = dataAfterAction;
    } catch (error) {
      expect(error.message).toMatch(/^Injected failure/);
    }
    const restart = await openRepository(createFakeStorage(storage.disk));
    expect(restart.corruptionReports).toEqual([]);
    expect(restart.data).toEqual(modelData);
  }
  return storage.disk;
}

test(
  'after any write failure, a restart loads every acknowledged action and no part of another',
  async () => {
    const schedule = buildSchedule({
      rotations: [buildRotation({ anchor: GENERATED_RANGE.startDate })],
    });
    await fc.assert(
      fc.asyncProperty(
        fc.array(launchArbitrary, { minLength: 1, maxLength: 3 }),
        async (launches) => {
          let disk = encodeEntries({ schedule, settings: DEFAULT_SETTINGS });
          for (const launch of launches) disk = await runLaunch(disk, launch);
        },
      ),
      { numRuns: SEQUENCE_COUNT },
    );
  },
  SEQUENCE_COUNT * 600,
);
