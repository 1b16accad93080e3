import isEqual from 'fast-deep-equal';
import { useMemo } from 'react';
import { useFormContext } from 'react-hook-form';
import { Card } from '../../components/Card.js';
import { Field } from '../../components/form/Field.js';
import { setFormValues } from '../../components/form/useSchemaForm.js';
import { Hint } from '../../components/Hint.js';
import { WorkplaceLabel } from '../../components/rotation/WorkplaceLabel.js';
import { WorkplaceChips } from '../../components/WorkplaceChips.js';
import { useNow } from '../../contexts/ClockContext.js';
import { useSchedule } from '../../contexts/DataContext.js';
import { getUsualTemplate } from '../../domain/rotations/rotationDefaults.js';
import { canChangeWorkplace } from '../../domain/rotations/saveRotation.js';
import { findWorkplace } from '../../domain/workplaces/workplaceQueries.js';
import { rotationStrings } from '../../i18n/rotationStrings.js';

/** `savedRotation` is null for a new rotation. `workplace` is undefined while it is lost. */
export function WorkplaceField({ savedRotation, workplace }) {
  const form = useFormContext();
  const schedule = useSchedule();
  const now = useNow();
  const isLocked = useMemo(
    () => savedRotation !== null && !canChangeWorkplace(schedule, savedRotation, now),
    [schedule, savedRotation, now],
  );

  /** The template of a new rotation follows the workplace until the user edits it. */
  function handleChange(workplaceId) {
    const { template, isAlternating } = form.getValues();
    const isTemplateUnedited =
      savedRotation === null &&
      !isAlternating &&
      isEqual(template, getUsualTemplate(schedule, workplace.id));
    setFormValues(form, {
      workplaceId,
      ...(isTemplateUnedited && { template: getUsualTemplate(schedule, workplaceId) }),
    });
  }

  if (isLocked) {
    return (
      <Card>
        <WorkplaceLabel
          variant="label"
          workplace={findWorkplace(schedule, savedRotation.workplaceId)}
        />
        <Hint>{rotationStrings.workplaceLocked}</Hint>
      </Card>
    );
  }
  return (
    <Field name="workplaceId" hint={!workplace && rotationStrings.lostWorkplace}>
      <WorkplaceChips value={workplace?.id} onChange={handleChange} />
    </Field>
  );
}
