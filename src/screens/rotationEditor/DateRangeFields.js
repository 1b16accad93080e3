import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { DateTimeField } from '../../components/form/DateTimeField.js';
import { FieldRow } from '../../components/form/FieldRow.js';
import { SwitchField } from '../../components/form/SwitchField.js';
import { setFormValues } from '../../components/form/useSchemaForm.js';
import { LinkButton } from '../../components/LinkButton.js';
import { SPACING } from '../../constants/tokens.js';
import { useToday } from '../../contexts/ClockContext.js';
import { getLaterDate } from '../../domain/dates.js';
import { rotationStrings } from '../../i18n/rotationStrings.js';

/** The first and last day. `canRewritePast` adds the switch that applies an edit to past shifts. */
export function DateRangeFields({ canRewritePast }) {
  const form = useFormContext();
  const today = useToday();
  const [anchor, until] = useWatch({ name: ['anchor', 'until'] });

  return (
    <View style={styles.fields}>
      <FieldRow>
        <DateTimeField name="anchor" mode="date" label={rotationStrings.firstDay} />
        <DateTimeField
          name="until"
          mode="date"
          label={rotationStrings.lastDay}
          emptyText={rotationStrings.noEnd}
          initialValue={getLaterDate(anchor, today)}
        />
      </FieldRow>
      {until !== null && (
        <LinkButton
          icon="close-circle-outline"
          label={rotationStrings.clearLastDay}
          onPress={() => setFormValues(form, { until: null })}
          style={styles.clearButton}
        />
      )}
      {canRewritePast && (
        <SwitchField
          name="rewritePast"
          title={rotationStrings.rewritePast}
          description={rotationStrings.rewritePastHint}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { paddingTop: SPACING.md, paddingBottom: SPACING.xxs },
  clearButton: { alignSelf: 'flex-end' },
});
