import { useNavigation } from '@react-navigation/native';
import { useFormContext, useWatch } from 'react-hook-form';
import { setFormValues } from '../../components/form/useSchemaForm.js';
import { LinkButton } from '../../components/LinkButton.js';
import { ListRow, SwitchRow } from '../../components/ListRow.js';
import { ShiftIcon } from '../../components/ShiftIcon.js';
import { useSchedule } from '../../contexts/DataContext.js';
import { getOppositeTemplate } from '../../domain/rotations/rotationDefaults.js';
import { findPreset } from '../../domain/rotations/rotationPresets.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { joinDetails, joinSpoken } from '../../i18n/formatText.js';
import { describeAlternation, rotationStrings } from '../../i18n/rotationStrings.js';
import { shiftStrings } from '../../i18n/shiftStrings.js';
import { workplaceStrings } from '../../i18n/workplaceStrings.js';

/** The rotation's template, and the switch that adds a second one. */
export function TemplateRows({ workplace }) {
  const form = useFormContext();
  const schedule = useSchedule();
  const [presetName, template, alternateTemplate, isAlternating] = useWatch({
    name: ['presetName', 'template', 'alternateTemplate', 'isAlternating'],
  });
  const preset = findPreset(presetName);
  const canSwapTemplates = isAlternating && Boolean(preset?.swapCycleCount);

  /** The second template survives turning the switch off, unless the first has taken its start. */
  function handleAlternatingChange(nextIsAlternating) {
    const isReusable = alternateTemplate && alternateTemplate.startTime !== template.startTime;
    setFormValues(form, {
      alternateTemplate: isReusable
        ? alternateTemplate
        : getOppositeTemplate(schedule, workplace?.id, template),
      isAlternating: nextIsAlternating,
    });
  }

  return (
    <>
      <TemplateRow fieldName="template" template={template} workplace={workplace} />
      <SwitchRow
        title={rotationStrings.daysAndNights}
        description={describeAlternation(preset)}
        value={isAlternating}
        onChange={handleAlternatingChange}
      />
      {isAlternating && (
        <TemplateRow
          fieldName="alternateTemplate"
          template={alternateTemplate}
          workplace={workplace}
        />
      )}
      {canSwapTemplates && (
        <LinkButton
          icon="swap-vertical"
          label={rotationStrings.swapTemplates}
          onPress={() =>
            setFormValues(form, { template: alternateTemplate, alternateTemplate: template })
          }
        />
      )}
    </>
  );
}

function TemplateRow({ fieldName, template, workplace }) {
  const navigation = useNavigation();
  const { formatRate, formatTimeRange } = useFormatters();
  const title = shiftStrings.typeNames[template.type];
  const description = joinDetails(
    formatTimeRange(template),
    template.breakMin > 0 && shiftStrings.breakLength(template.breakMin),
    template.onCallRate && workplaceStrings.hourlyRate(formatRate(template.onCallRate)),
  );

  return (
    <ListRow
      aria-label={joinSpoken(rotationStrings.templateTitles[fieldName], title, description)}
      leading={<ShiftIcon shift={template} workplace={workplace} />}
      title={title}
      description={description}
      onPress={() => navigation.navigate('RotationTemplate', { fieldName })}
    />
  );
}
