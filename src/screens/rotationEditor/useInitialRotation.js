import { useState } from 'react';
import { useToday } from '../../contexts/ClockContext.js';
import { useSchedule } from '../../contexts/DataContext.js';
import { useWorkplaceFilter } from '../../contexts/SelectionContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { findById } from '../../domain/records.js';
import { createDefaultRotation } from '../../domain/rotations/rotationDefaults.js';
import { getDefaultWorkplaceId } from '../../domain/shifts/shiftDefaults.js';

/**
 * Returns `{ initialRotation, isNew }`, fixed at mount: the rotation `rotationId`, or else a new
 * one that starts today.
 */
export function useInitialRotation(rotationId) {
  const schedule = useSchedule();
  const today = useToday();
  const { createId } = useServices();
  const filteredWorkplaceId = useWorkplaceFilter();

  const [result] = useState(() => {
    const rotation = findById(schedule.rotations, rotationId);
    if (rotation) return { initialRotation: rotation, isNew: false };

    const workplaceId = filteredWorkplaceId ?? getDefaultWorkplaceId(schedule);
    const fields = { id: createId(), workplaceId, anchor: today };
    return { initialRotation: createDefaultRotation(schedule, fields), isNew: true };
  });
  return result;
}
