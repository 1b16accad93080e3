import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.js';
import { ChoiceField } from '../../components/form/ChoiceField.js';
import { Field } from '../../components/form/Field.js';
import { FieldRow } from '../../components/form/FieldRow.js';
import { TextField } from '../../components/form/TextField.js';
import { IconButton } from '../../components/IconButton.js';
import { LinkButton } from '../../components/LinkButton.js';
import { SHIFT_ICONS } from '../../constants/shiftIcons.js';
import { SPACING } from '../../constants/tokens.js';
import { getCycleLength } from '../../domain/rotations/rotationPattern.js';
import { MAX_CYCLE_DAYS } from '../../domain/rotations/rotationSchema.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { commonStrings } from '../../i18n/commonStrings.js';
import { rotationStrings } from '../../i18n/rotationStrings.js';
import { shiftStrings } from '../../i18n/shiftStrings.js';
import { CYCLE_FIELD_NAME } from './blockFields.js';

/** `draft` is null while the pattern is invalid. */
export function CustomPatternCard({ draft }) {
  const form = useFormContext();
  const { fields: blocks, append, remove } = useFieldArray({ name: 'blocks' });
  const isAlternating = useWatch({ name: 'isAlternating' });

  function handleAdd() {
    const templateIndex = 1 - form.getValues('blocks').at(-1).templateIndex;
    append({ onDays: '2', offDays: '2', templateIndex }, { shouldFocus: false });
  }

  return (
    <Card
      title={rotationStrings.customPattern}
      detail={draft && rotationStrings.repeatsEvery(getCycleLength(draft.pattern))}
      style={styles.card}
    >
      {blocks.map((block, index) => (
        <View key={block.id} style={styles.block}>
          <View style={styles.runRow}>
            <View style={styles.runFields}>
              <FieldRow>
                <RunField blockIndex={index} name="onDays" label={rotationStrings.daysOn} />
                <RunField
                  blockIndex={index}
                  name="offDays"
                  label={rotationStrings.daysOff}
                  placeholder={index === blocks.length - 1 ? commonStrings.none : undefined}
                />
              </FieldRow>
            </View>
            {blocks.length > 1 && (
              <IconButton
                icon="minus-circle-outline"
                label={rotationStrings.removeBlock(index + 1)}
                color="onSurfaceVariant"
                onPress={() => remove(index)}
                style={styles.removeButton}
              />
            )}
          </View>
          {isAlternating && <TemplateChoice blockIndex={index} />}
        </View>
      ))}
      <View>
        <Field name={CYCLE_FIELD_NAME} />
        <LinkButton icon="plus" label={rotationStrings.addBlock} onPress={handleAdd} />
      </View>
    </Card>
  );
}

function RunField({ blockIndex, name, label, placeholder }) {
  return (
    <TextField
      name={`blocks.${blockIndex}.${name}`}
      label={label}
      aria-label={rotationStrings.blockField(label, blockIndex + 1)}
      placeholder={placeholder}
      inputMode="numeric"
      maxLength={String(MAX_CYCLE_DAYS).length}
      selectTextOnFocus
    />
  );
}

function TemplateChoice({ blockIndex }) {
  const { formatShortTime } = useFormatters();
  const templates = useWatch({ name: ['template', 'alternateTemplate'] });
  return (
    <ChoiceField
      name={`blocks.${blockIndex}.templateIndex`}
      label={rotationStrings.blockField(shiftStrings.shiftType, blockIndex + 1)}
      options={templates.map(({ type, startTime }, templateIndex) => ({
        value: templateIndex,
        label: `${shiftStrings.typeNames[type]} ${formatShortTime(startTime)}`,
        icon: SHIFT_ICONS[type],
      }))}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.xs },
  block: { gap: SPACING.xxs },
  runRow: { flexDirection: 'row', alignItems: 'flex-start' },
  runFields: { flex: 1 },
  removeButton: { marginTop: SPACING.xs, marginRight: -SPACING.sm },
});
