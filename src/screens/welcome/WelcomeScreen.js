import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button.js';
import { createSchemaResolver } from '../../components/form/schemaResolver.js';
import { FormScreen } from '../../components/form/FormScreen.js';
import { Hint } from '../../components/Hint.js';
import {
  createBasicFieldsSchema,
  getEmptyBasicFields,
} from '../../components/workplaceForm/basicFields.js';
import { BasicFieldsCard } from '../../components/workplaceForm/BasicFieldsCard.js';
import { useDataActions, useSchedule, useSettings } from '../../contexts/DataContext.js';
import { saveWorkplace } from '../../domain/workplaces/workplaceEdits.js';
import { useRestoreBackup } from '../../hooks/useRestoreBackup.js';
import { useWorkplaceFactory } from '../../hooks/useWorkplaceFactory.js';
import { backupStrings } from '../../i18n/backupStrings.js';
import { welcomeStrings } from '../../i18n/welcomeStrings.js';
import { WelcomeHeader } from './WelcomeHeader.js';

/** The navigator replaces this screen with the tabs once `settings.onboarded` is saved. */
export function WelcomeScreen() {
  const { currency } = useSettings();
  const { updateData, updateSettings } = useDataActions();
  const createNewWorkplace = useWorkplaceFactory();
  const restoreBackup = useRestoreBackup();
  const form = useForm({
    resolver: createSchemaResolver(createBasicFieldsSchema(currency)),
    defaultValues: getEmptyBasicFields(useSchedule()),
  });

  function handleSubmit(fields) {
    const workplace = createNewWorkplace(fields);
    return updateData(({ schedule, settings }) => ({
      schedule: saveWorkplace(schedule, workplace),
      settings: { ...settings, onboarded: true },
    }));
  }

  return (
    <FormScreen
      form={form}
      exitButton={null}
      headerEnd={
        <Button
          variant="text"
          label={welcomeStrings.skip}
          onPress={() => updateSettings({ onboarded: true })}
        />
      }
      submitLabel={welcomeStrings.getStarted}
      onSubmit={handleSubmit}
    >
      <WelcomeHeader />
      <BasicFieldsCard title={welcomeStrings.formTitle} />
      <Hint isCentered>{welcomeStrings.termsLater}</Hint>
      <Button
        variant="text"
        icon="backup-restore"
        label={backupStrings.restore}
        onPress={restoreBackup}
      />
    </FormScreen>
  );
}
