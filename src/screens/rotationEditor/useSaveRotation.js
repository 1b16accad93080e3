import { showToast } from '../../components/showToast.js';
import { useDataActions, useSchedule } from '../../contexts/DataContext.js';
import { useDialog } from '../../contexts/DialogContext.js';
import { useSelectionActions, useWorkplaceFilter } from '../../contexts/SelectionContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { getLaterDate, toLocalDate } from '../../domain/dates.js';
import { findById } from '../../domain/records.js';
import { calculateRewriteImpact } from '../../domain/rotations/rewriteImpact.js';
import { createRotationPreview } from '../../domain/rotations/rotationPreview.js';
import { saveRotation } from '../../domain/rotations/saveRotation.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { commonStrings } from '../../i18n/commonStrings.js';
import { rotationStrings } from '../../i18n/rotationStrings.js';

/**
 * Returns `saveDraft(rotation, { rewritePast })`, which resolves to whether it saved. A change to
 * past shifts needs confirmation and can be undone.
 */
export function useSaveRotation() {
  const schedule = useSchedule();
  const { updateSchedule } = useDataActions();
  const { clock } = useServices();
  const { formatCurrency } = useFormatters();
  const { selectWorkplace } = useSelectionActions();
  const filteredWorkplaceId = useWorkplaceFilter();
  const showDialog = useDialog();

  function describePayDifference(difference) {
    if (difference.isZero()) return rotationStrings.pastPayUnchanged;
    const amount = formatCurrency(difference.abs());
    return difference.isPositive()
      ? rotationStrings.pastPayRises(amount)
      : rotationStrings.pastPayFalls(amount);
  }

  function confirmRewrite(impact) {
    return showDialog({
      title: rotationStrings.rewriteTitle,
      message: `${rotationStrings.rewriteCounts(impact)} ${describePayDifference(impact.payDifference)}`,
      choices: [{ value: true, label: rotationStrings.rewriteConfirm, variant: 'destructive' }],
      cancelLabel: commonStrings.keepEditing,
    });
  }

  return async function saveDraft(rotation, { rewritePast }) {
    const impact = rewritePast ? calculateRewriteImpact(schedule, rotation, clock.getNow()) : null;
    if (impact && !(await confirmRewrite(impact))) return false;

    const options = { rewritePast, now: clock.getNow() };
    const change = await updateSchedule((current) => saveRotation(current, rotation, options), {
      undoMessage: impact && rotationStrings.rewritten,
    });
    if (!change) return false;

    // A filter on another workplace would hide the rotation's shifts from the calendar.
    if (filteredWorkplaceId !== rotation.workplaceId) selectWorkplace(null);
    // The warning would replace the toast that offers Undo.
    if (!impact) warnOfOverlaps(change.after, rotation.id, toLocalDate(options.now));
    return true;
  };
}

/** Repeats the preview's warning, which can be scrolled out of view at the time of saving. */
function warnOfOverlaps(schedule, rotationId, today) {
  const rotation = findById(schedule.rotations, rotationId);
  const { overlapCount } = createRotationPreview(
    schedule,
    rotation,
    getLaterDate(rotation.anchor, today),
  );
  if (overlapCount === 0) return;
  showToast({ tone: 'warning', message: rotationStrings.savedWithOverlaps(overlapCount) });
}
