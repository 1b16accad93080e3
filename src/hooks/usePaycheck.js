import { useMemo } from 'react';
import { useSchedule } from '../contexts/DataContext.js';
import { createPaycheck } from '../domain/pay/periodReport.js';
import { findWorkplace } from '../domain/workplaces/workplaceQueries.js';

/** Returns `{ workplace, period, earnings }` for a route's params. */
export function usePaycheck({ workplaceId, startDate, endDate }) {
  const schedule = useSchedule();
  return useMemo(
    () => createPaycheck(schedule, findWorkplace(schedule, workplaceId), { startDate, endDate }),
    [schedule, workplaceId, startDate, endDate],
  );
}
