import { useMemo, useRef, useState } from 'react';
import { StackScreen } from '../../components/StackScreen.js';
import { useDataActions, useSchedule } from '../../contexts/DataContext.js';
import { useSelectionActions } from '../../contexts/SelectionContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { applyImport } from '../../domain/import/applyImport.js';
import { createImportPlan } from '../../domain/import/importPlan.js';
import {
  countChanges,
  findNearestShift,
  hasExistingShifts,
  isPlanUpToDate,
  listItemsToApply,
  listSelectedItems,
} from '../../domain/import/importSelection.js';
import { findWorkplace } from '../../domain/workplaces/workplaceQueries.js';
import { importStrings } from '../../i18n/importStrings.js';
import { GroupTypeSheet } from './GroupTypeSheet.js';
import { useImportDraft } from './ImportDraftContext.js';
import { ReviewFooter } from './ReviewFooter.js';
import { ReviewHeader } from './ReviewHeader.js';
import { ReviewList } from './ReviewList.js';

/** `route.params` are the valid values of the options form. */
export function ImportReviewScreen({ route }) {
  const { workplaceId, breakMin, onCallRate } = route.params;
  const { calendar, range, choices, setChoices, selection, leaveToCalendar } = useImportDraft();
  const { clock, createId } = useServices();
  const { updateSchedule } = useDataActions();
  const { showShift } = useSelectionActions();
  const [now] = useState(clock.getNow);
  const isSavedRef = useRef(false);
  const [editedGroup, setEditedGroup] = useState(null);

  // The plan is frozen from the save on, or it would turn into "already there" as the screen closes.
  const [frozenSchedule, setFrozenSchedule] = useState(null);
  const currentSchedule = useSchedule();
  const schedule = frozenSchedule ?? currentSchedule;

  const workplace = findWorkplace(schedule, workplaceId);
  const groups = useMemo(
    () => createImportPlan(schedule, calendar, { workplaceId, range, now, choices }),
    [schedule, calendar, workplaceId, range, now, choices],
  );
  const selectedItems = useMemo(() => listSelectedItems(groups, selection), [groups, selection]);
  const isUpToDate = useMemo(() => isPlanUpToDate(groups), [groups]);

  function handleChoose(choice) {
    setChoices((current) => new Map(current).set(editedGroup.key, choice));
    setEditedGroup(null);
  }

  async function handleImport() {
    // The button can still be tapped while the screen animates out.
    if (isSavedRef.current) return;
    const items = listItemsToApply(groups, selection);
    if (items.length === 0) {
      leaveToCalendar();
      return;
    }
    setFrozenSchedule(schedule);
    // With nothing selected, `items` only has links, which change nothing that the user sees.
    const hasSelection = selectedItems.length > 0;
    const options = { workplaceId, breakMin, onCallRate, createId };
    const change = await updateSchedule((current) => applyImport(current, items, options), {
      undoMessage: hasSelection ? importStrings.imported(countChanges(selectedItems)) : undefined,
    });
    if (!change) {
      setFrozenSchedule(null);
      return;
    }
    isSavedRef.current = true;
    if (hasSelection) showShift({ ...findNearestShift(selectedItems, now), workplaceId });
    leaveToCalendar();
  }

  return (
    <StackScreen
      title={importStrings.review}
      footer={
        <ReviewFooter
          selectedItems={selectedItems}
          allowsEmptySelection={hasExistingShifts(groups)}
          onImport={handleImport}
        />
      }
    >
      <ReviewList
        groups={groups}
        workplace={workplace}
        onEditType={setEditedGroup}
        header={
          <ReviewHeader
            workplace={workplace}
            breakMin={breakMin}
            onCallRate={onCallRate}
            selectedItems={selectedItems}
            isUpToDate={isUpToDate}
            unreadableCount={calendar.errors.length}
          />
        }
      />
      {editedGroup && (
        <GroupTypeSheet
          group={editedGroup}
          choice={choices.get(editedGroup.key)}
          workplace={workplace}
          onChoose={handleChoose}
          onDismiss={() => setEditedGroup(null)}
        />
      )}
    </StackScreen>
  );
}
