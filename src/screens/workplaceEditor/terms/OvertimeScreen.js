import { useWatch } from 'react-hook-form';
import { Card } from '../../../components/Card.js';
import { FormScreen } from '../../../components/form/FormScreen.js';
import { setFormValues } from '../../../components/form/useSchemaForm.js';
import { RadioRow } from '../../../components/ListRow.js';
import { calculateOvertimeExample } from '../../../domain/pay/overtimeExample.js';
import {
  OVERTIME_MULTIPLIER_BOUNDS,
  workplaceSchema,
} from '../../../domain/workplaces/workplaceSchema.js';
import { overtimeStrings } from '../../../i18n/termsStrings.js';
import { useDraftForm } from '../useDraftForm.js';
import { useDraftTerms } from '../WorkplaceDraftContext.js';
import { MultiplierCard } from './MultiplierCard.js';
import { OvertimeBasisCard } from './OvertimeBasisCard.js';
import { createMultiplierField } from './termFields.js';

/** These rules come from laws that pay overtime on the regular rate. */
const REGULAR_RATE_RULES = ['daily8Biweekly80', 'california8', 'california12'];

function createSchema() {
  return workplaceSchema
    .pick({ otRule: true, otBasis: true })
    .extend({ otMultiplier: createMultiplierField(OVERTIME_MULTIPLIER_BOUNDS) });
}

export function OvertimeScreen({ route }) {
  const { terms, updateTerms } = useDraftTerms(route.params.termsIndex);
  const { form, schema, screenProps } = useDraftForm(
    createSchema,
    { otRule: terms.otRule, otBasis: terms.otBasis, otMultiplier: terms.otMultiplier },
    updateTerms,
  );
  const values = useWatch({ control: form.control });

  function handleRuleChange(otRule) {
    const otBasis = REGULAR_RATE_RULES.includes(otRule) ? 'regularRate' : values.otBasis;
    setFormValues(form, { otRule, otBasis });
  }

  return (
    <FormScreen title={overtimeStrings.title} {...screenProps}>
      <MultiplierCard name="otMultiplier" label={overtimeStrings.multiplier} />
      <Card title={overtimeStrings.ruleTitle} isList role="radiogroup">
        {Object.entries(overtimeStrings.rules).map(([otRule, { name, example }]) => (
          <RadioRow
            key={otRule}
            title={name}
            description={example}
            isSelected={otRule === values.otRule}
            onPress={() => handleRuleChange(otRule)}
          />
        ))}
      </Card>
      <OvertimeBasisCard
        example={calculateOvertimeExample({ ...terms, ...schema.safeParse(values).data })}
        value={values.otBasis}
        onChange={(otBasis) => setFormValues(form, { otBasis })}
      />
    </FormScreen>
  );
}
