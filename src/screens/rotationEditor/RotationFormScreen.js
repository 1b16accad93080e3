import { useEffect, useMemo } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Card } from '../../components/Card.js';
import { FormScreen } from '../../components/form/FormScreen.js';
import { Hint } from '../../components/Hint.js';
import { useToday } from '../../contexts/ClockContext.js';
import { useSchedule } from '../../contexts/DataContext.js';
import { getEarlierDate } from '../../domain/dates.js';
import { getRotationStartDate } from '../../domain/rotations/expandRotation.js';
import { findWorkplace } from '../../domain/workplaces/workplaceQueries.js';
import { rotationStrings } from '../../i18n/rotationStrings.js';
import { DateRangeFields } from './DateRangeFields.js';
import { DeleteRotationButton } from './DeleteRotationButton.js';
import { PatternPicker } from './PatternPicker.js';
import { PreviewCard } from './PreviewCard.js';
import { applyRotationFields } from './rotationForm.js';
import { SaveSummary } from './SaveSummary.js';
import { TemplateRows } from './TemplateRows.js';
import { useSaveRotation } from './useSaveRotation.js';
import { WorkplaceField } from './WorkplaceField.js';

/** Calls `onFinish()` after the rotation is saved or deleted. */
export function RotationFormScreen({ form, initialRotation, isNew, onFinish }) {
  const today = useToday();
  const saveDraft = useSaveRotation();
  const fields = useValidatedFields(form);
  const workplace = findWorkplace(useSchedule(), fields.workplaceId);
  const draft = useMemo(
    () => applyRotationFields(initialRotation, fields),
    [initialRotation, fields],
  );
  const canRewritePast =
    !isNew && getEarlierDate(getRotationStartDate(initialRotation), fields.anchor) <= today;
  const preservedRotation = canRewritePast && !fields.rewritePast ? initialRotation : null;

  async function handleSubmit(values) {
    const rotation = applyRotationFields(initialRotation, values);
    if (await saveDraft(rotation, { rewritePast: values.rewritePast })) onFinish();
  }

  return (
    <FormScreen
      form={form}
      title={isNew ? rotationStrings.newTitle : rotationStrings.editTitle}
      summary={
        draft && (
          <SaveSummary
            draft={draft}
            preservedRotation={preservedRotation}
            isRewrite={canRewritePast && fields.rewritePast}
          />
        )
      }
      submitLabel={rotationStrings.save}
      onSubmit={handleSubmit}
    >
      <WorkplaceField savedRotation={isNew ? null : initialRotation} workplace={workplace} />
      <PatternPicker draft={draft} />
      <Card isList>
        <DateRangeFields canRewritePast={canRewritePast} />
        <TemplateRows workplace={workplace} />
      </Card>
      {draft ? (
        <PreviewCard draft={draft} preservedRotation={preservedRotation} workplace={workplace} />
      ) : (
        <Card title={rotationStrings.preview}>
          <Hint>{rotationStrings.previewUnavailable}</Hint>
        </Card>
      )}
      {!isNew && <DeleteRotationButton rotation={initialRotation} onDeleted={onFinish} />}
    </FormScreen>
  );
}

/**
 * Returns the form's values. Most rules span several fields, so after a submission each change
 * validates the whole form, where react-hook-form would update only the changed field's error.
 */
function useValidatedFields({ control, trigger }) {
  const fields = useWatch({ control });
  const { isSubmitted } = useFormState({ control });
  useEffect(() => {
    if (isSubmitted) trigger();
  }, [fields, isSubmitted, trigger]);
  return fields;
}
