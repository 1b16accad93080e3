import { useSettings } from '../contexts/DataContext.js';
import { useServices } from '../contexts/ServicesContext.js';
import { createWorkplace } from '../domain/workplaces/workplaceEdits.js';

/** Returns a function from `{ name, color, baseRate }` to a new workplace with default terms. */
export function useWorkplaceFactory() {
  const { clock, createId } = useServices();
  const { weekStart } = useSettings();
  return (fields) =>
    createWorkplace({ id: createId(), ...fields }, { now: clock.getNow(), weekStart });
}
