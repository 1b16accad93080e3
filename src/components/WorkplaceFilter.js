import { memo } from 'react';
import { useSelectionActions, useWorkplaceFilter } from '../contexts/SelectionContext.js';
import { WorkplaceChips } from './WorkplaceChips.js';

/** The chips of the filter that the Calendar and Earnings tabs share. */
export const WorkplaceFilter = memo(function WorkplaceFilter() {
  const workplaceId = useWorkplaceFilter();
  const { selectWorkplace } = useSelectionActions();
  return <WorkplaceChips hasAllOption value={workplaceId} onChange={selectWorkplace} />;
});
