import { hideActionToast, showToast } from '../components/showToast.js';
import { revertChange } from '../domain/revertChange.js';
import { backupStrings } from '../i18n/backupStrings.js';
import { commonStrings } from '../i18n/commonStrings.js';
import { StorageLimitError } from '../services/storage/storageErrors.js';

/**
 * Every update persists first and dispatches second. A `transform` is pure and receives the latest
 * data when its turn comes. An update never rejects: on failure it shows the error and resolves
 * to null.
 */
export function createDataActions(repository, dispatch) {
  async function loadData() {
    dispatch({ type: 'loadStarted' });
    try {
      dispatch({ type: 'loadSucceeded', ...(await repository.loadData()) });
    } catch (error) {
      dispatch({ type: 'loadFailed', error });
    }
  }

  /** Transforms `{ schedule, settings }`, and resolves to that data as `{ before, after }`. */
  async function updateData(transform) {
    try {
      const change = await repository.updateData(transform);
      dispatch({ type: 'saveSucceeded', data: change.after });
      // Undoing an earlier change on top of this one could duplicate or overwrite its records.
      if (change.after.schedule !== change.before.schedule) hideActionToast();
      return change;
    } catch (error) {
      showSaveError(error);
      return null;
    }
  }

  /** Resolves to the schedules `{ before, after }`. With `undoMessage`, a toast offers Undo. */
  async function updateSchedule(transform, { undoMessage } = {}) {
    const dataChange = await updateData((data) => ({
      ...data,
      schedule: transform(data.schedule),
    }));
    if (!dataChange) return null;

    const change = { before: dataChange.before.schedule, after: dataChange.after.schedule };
    if (undoMessage) {
      offerUndo(undoMessage, () => updateSchedule((schedule) => revertChange(schedule, change)));
    }
    return change;
  }

  /** Replaces all data with `data`, and keeps what it replaced in memory for `undoRestore`. */
  async function restoreData(data) {
    const change = await updateData(() => data);
    if (!change) return;
    dispatch({ type: 'restoreSucceeded', dataBeforeRestore: change.before });
    offerUndo(backupStrings.restored, () => undoRestore(change.before));
  }

  async function undoRestore(dataBeforeRestore) {
    const change = await updateData(() => dataBeforeRestore);
    if (change) dispatch({ type: 'restoreUndone' });
    return change;
  }

  function updateSettings(fields) {
    return updateData((data) => ({ ...data, settings: { ...data.settings, ...fields } }));
  }

  function dismissCorruptionReports() {
    dispatch({ type: 'corruptionDismissed' });
  }

  return {
    loadData,
    updateData,
    updateSchedule,
    updateSettings,
    restoreData,
    undoRestore,
    dismissCorruptionReports,
  };
}

/** Shows `message` with an Undo button. `undoChange` resolves to null when its write fails. */
function offerUndo(message, undoChange) {
  const action = { label: commonStrings.undo, onPress: handleUndo };

  async function handleUndo() {
    // The offer outlives a failed write, or the deleted data would be unrecoverable.
    if (!(await undoChange())) {
      showToast({ tone: 'error', message: commonStrings.saveFailed, action });
    }
  }

  showToast({ message, action });
}

function showSaveError(error) {
  if (error instanceof StorageLimitError) {
    const { storageFull, storageFullDetail } = commonStrings;
    showToast({ tone: 'error', message: storageFull, detail: storageFullDetail });
  } else {
    showToast({ tone: 'error', message: commonStrings.saveFailed });
  }
}
