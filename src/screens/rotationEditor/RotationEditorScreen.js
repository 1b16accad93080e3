import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { useSchemaForm } from '../../components/form/useSchemaForm.js';
import { useNow } from '../../contexts/ClockContext.js';
import { useSchedule } from '../../contexts/DataContext.js';
import { findWorkplace } from '../../domain/workplaces/workplaceQueries.js';
import { useStackOptions } from '../../navigation/useStackOptions.js';
import { createRotationFormSchema, toRotationFields } from './rotationForm.js';
import { RotationFormScreen } from './RotationFormScreen.js';
import { TemplateScreen } from './TemplateScreen.js';
import { useInitialRotation } from './useInitialRotation.js';

const Stack = createStackNavigator();

/** Edits the rotation `route.params.rotationId`, or a new one. Its two screens share one form. */
export function RotationEditorScreen({ route }) {
  const screenOptions = useStackOptions();
  const now = useNow();
  const { initialRotation, isNew } = useInitialRotation(route.params?.rotationId);
  const workplace = findWorkplace(useSchedule(), initialRotation.workplaceId);
  const schema = useMemo(
    () => createRotationFormSchema(isNew ? null : initialRotation, now),
    [isNew, initialRotation, now],
  );
  const { form, leaveForm } = useSchemaForm(
    schema,
    toRotationFields(initialRotation, { workplace, isNew }),
  );

  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="RotationForm">
        {() => (
          <RotationFormScreen
            form={form}
            initialRotation={initialRotation}
            isNew={isNew}
            onFinish={leaveForm}
          />
        )}
      </Stack.Screen>
      <Stack.Screen name="RotationTemplate">
        {(props) => <TemplateScreen rotationForm={form} fieldName={props.route.params.fieldName} />}
      </Stack.Screen>
    </Stack.Navigator>
  );
}
