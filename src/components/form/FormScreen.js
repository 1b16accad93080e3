import { FormProvider, useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useSingleFlight } from '../../hooks/useSingleFlight.js';
import { Button } from '../Button.js';
import { ScrollContent } from '../ScrollContent.js';
import { hideToast } from '../showToast.js';
import { StackScreen } from '../StackScreen.js';
import { FieldScrollerContext, useFormScroll } from './useFormScroll.js';

/**
 * A full-screen react-hook-form `form` with a fixed submit button, and `summary` above the button.
 * `onSubmit(values)` gets valid values, and does not run again until its promise has settled.
 * Other props go to StackScreen.
 */
export function FormScreen({ form, submitLabel, onSubmit, summary, children, ...screenProps }) {
  const { scrollProps, fieldScroller } = useFormScroll();

  return (
    <FormProvider {...form}>
      <FieldScrollerContext value={fieldScroller}>
        <StackScreen
          exitButton="close"
          footer={
            <>
              {summary}
              <SubmitButton form={form} label={submitLabel} onSubmit={onSubmit} />
            </>
          }
          {...screenProps}
        >
          <ScrollContent {...scrollProps}>{children}</ScrollContent>
        </StackScreen>
      </FieldScrollerContext>
    </FormProvider>
  );
}

function SubmitButton({ form, label, onSubmit }) {
  const { isSubmitting } = useFormState();
  const submitForm = useSingleFlight(form.handleSubmit(onSubmit));

  function handlePress() {
    Keyboard.dismiss();
    // The error of an earlier attempt must not outlast a successful one.
    hideToast();
    submitForm();
  }

  return <Button label={label} isBusy={isSubmitting} onPress={handlePress} />;
}
