import { useCallback } from 'react';
import { showSaveWarning } from '../components/showToast.js';
import { findOverlappingShifts } from '../domain/shifts/shiftOverlaps.js';
import { findWorkplace } from '../domain/workplaces/workplaceQueries.js';
import { shiftStrings } from '../i18n/shiftStrings.js';
import { useFormatters } from './useFormatters.js';

/** Returns `warnOfOverlap(schedule, shift)`, which shows a toast if the saved shift overlaps. */
export function useOverlapWarning() {
  const { describeShift } = useFormatters();

  return useCallback(
    (schedule, shift) => {
      const [overlappingShift] = findOverlappingShifts(schedule, shift);
      if (!overlappingShift) return;
      showSaveWarning({
        message: shiftStrings.overlapTitle,
        detail: describeShift(
          overlappingShift,
          findWorkplace(schedule, overlappingShift.workplaceId),
        ),
      });
    },
    [describeShift],
  );
}
