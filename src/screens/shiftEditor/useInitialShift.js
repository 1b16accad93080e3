import { useState } from 'react';
import { useSchedule } from '../../contexts/DataContext.js';
import { useCalendarPosition, useWorkplaceFilter } from '../../contexts/SelectionContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { findById } from '../../domain/records.js';
import { listShifts } from '../../domain/shifts/listShifts.js';
import {
  getDefaultTemplate,
  getDefaultType,
  getDefaultWorkplaceId,
} from '../../domain/shifts/shiftDefaults.js';
import { createShiftFromTemplate } from '../../domain/shifts/shiftTemplates.js';

/**
 * Returns `{ initialShift, isNew }`, fixed at mount: the shift `shiftId` on `date`, or else a new
 * one with defaults. `date` defaults to the calendar's selected day.
 */
export function useInitialShift({ date: requestedDate, shiftId } = {}) {
  const schedule = useSchedule();
  const { createId } = useServices();
  const { selectedDate } = useCalendarPosition();
  const filteredWorkplaceId = useWorkplaceFilter();

  const [result] = useState(() => {
    const date = requestedDate ?? selectedDate;
    const shift = findById(listShifts(schedule, { startDate: date, endDate: date }), shiftId);
    if (shift) return { initialShift: shift, isNew: false };

    const workplaceId = filteredWorkplaceId ?? getDefaultWorkplaceId(schedule);
    const template = getDefaultTemplate(
      schedule,
      workplaceId,
      getDefaultType(schedule, workplaceId),
    );
    const initialShift = createShiftFromTemplate(template, { id: createId(), workplaceId, date });
    return { initialShift, isNew: true };
  });
  return result;
}
