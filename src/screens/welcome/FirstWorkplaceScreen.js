import { FormScreen } from '../../components/form/FormScreen.js';
import { useSchemaForm } from '../../components/form/useSchemaForm.js';
import { Hint } from '../../components/Hint.js';
import {
  createBasicFieldsSchema,
  getEmptyBasicFields,
} from '../../components/workplaceForm/basicFields.js';
import { BasicFieldsCard } from '../../components/workplaceForm/BasicFieldsCard.js';
import { useDataActions, useSchedule, useSettings } from '../../contexts/DataContext.js';
import { saveWorkplace } from '../../domain/workplaces/workplaceEdits.js';
import { useWorkplaceFactory } from '../../hooks/useWorkplaceFactory.js';
import { welcomeStrings } from '../../i18n/welcomeStrings.js';
import { workplaceStrings } from '../../i18n/workplaceStrings.js';

/** Adds a workplace, then continues to `route.params.nextRoute`, a `{ name, params }`. */
export function FirstWorkplaceScreen({ navigation, route }) {
  const { nextRoute } = route.params;
  const { currency } = useSettings();
  const { updateSchedule } = useDataActions();
  const createNewWorkplace = useWorkplaceFactory();
  const { form, leaveForm } = useSchemaForm(
    createBasicFieldsSchema(currency),
    getEmptyBasicFields(useSchedule()),
  );

  async function handleSubmit(fields) {
    const workplace = createNewWorkplace(fields);
    if (await updateSchedule((schedule) => saveWorkplace(schedule, workplace))) {
      leaveForm(() => navigation.replace(nextRoute.name, nextRoute.params));
    }
  }

  return (
    <FormScreen
      form={form}
      title={workplaceStrings.newTitle}
      submitLabel={welcomeStrings.saveAndContinue}
      onSubmit={handleSubmit}
    >
      <BasicFieldsCard title={welcomeStrings.workplaceFirst} />
      <Hint isCentered>{welcomeStrings.termsLater}</Hint>
    </FormScreen>
  );
}
