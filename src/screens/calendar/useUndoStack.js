import { useMemo, useRef, useState } from 'react';
import { useDataActions } from '../../contexts/DataContext.js';
import { revertChange } from '../../domain/revertChange.js';
import { createTaskQueue } from '../../services/storage/taskQueue.js';

/** `applyChange(transform)` is `updateSchedule` with a history that `undoChange()` steps back. */
export function useUndoStack() {
  const { updateSchedule } = useDataActions();
  const changesRef = useRef([]);
  const [canUndo, setCanUndo] = useState(false);
  // An undo waits for earlier taps to be saved and recorded, or it would revert the wrong one.
  const [enqueue] = useState(createTaskQueue);

  const actions = useMemo(() => {
    function setChanges(changes) {
      changesRef.current = changes;
      setCanUndo(changes.length > 0);
    }

    async function saveAndRecord(transform) {
      const change = await updateSchedule(transform);
      if (change && change.after !== change.before) setChanges([...changesRef.current, change]);
      return change;
    }

    async function revertLastChange() {
      const change = changesRef.current.at(-1);
      if (change && (await updateSchedule((schedule) => revertChange(schedule, change)))) {
        setChanges(changesRef.current.slice(0, -1));
      }
    }

    return {
      applyChange: (transform) => enqueue(() => saveAndRecord(transform)),
      undoChange: () => enqueue(revertLastChange),
      clearChanges: () => setChanges([]),
    };
  }, [enqueue, updateSchedule]);

  return { canUndo, ...actions };
}
