import { useRef } from 'react';
import { useSchedule } from '../../contexts/DataContext.js';
import { getDefaultTemplate } from '../../domain/shifts/shiftDefaults.js';
import { PRESET_DURATION_MINUTES } from '../../domain/shifts/shiftTypes.js';
import { addMinutesToTime } from '../../domain/times.js';
import { setFormValues } from '../form/useSchemaForm.js';
import { toTemplateFields } from './templateFields.js';

/** An edit to one field of a group stops the whole group from following the defaults. */
const FIELD_GROUPS = [['startTime', 'endTime', 'isFullDay'], ['breakMin'], ['onCallRate']];

/** Returns `{ endTime }` for the 12-Hour and 8-Hour types, and `{}` for the others. */
export function getPresetEndTime({ type, startTime }) {
  const duration = PRESET_DURATION_MINUTES[type];
  return duration ? { endTime: addMinutesToTime(startTime, duration) } : {};
}

/**
 * Returns `applyDefaults({ workplaceId, type })`, which sets the type in `form`. When `isNew`, the
 * template fields that the user has not edited follow the last shift of that type and workplace.
 */
export function useTemplateDefaults(form, isNew) {
  const schedule = useSchedule();
  // For an existing record, only an empty on-call rate counts as unedited.
  const appliedValuesRef = useRef(isNew ? form.formState.defaultValues : { onCallRate: '' });

  return function applyDefaults({ workplaceId, type }) {
    const values = form.getValues();
    const defaults = toTemplateFields(getDefaultTemplate(schedule, workplaceId, type));
    const uneditedNames = FIELD_GROUPS.filter((names) =>
      names.every((name) => values[name] === appliedValuesRef.current[name]),
    ).flat();
    const changes =
      type === 'Cancelled'
        ? {}
        : Object.fromEntries(uneditedNames.map((name) => [name, defaults[name]]));
    const isEndTimeFilled = type !== values.type && !changes.endTime;

    appliedValuesRef.current = { ...appliedValuesRef.current, ...changes };
    setFormValues(form, {
      type,
      ...changes,
      ...(isEndTimeFilled && getPresetEndTime({ type, startTime: values.startTime })),
    });
  };
}
