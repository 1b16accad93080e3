import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { TEXT_STYLES } from '../../constants/tokens.js';
import { useToday } from '../../contexts/ClockContext.js';
import { getYear } from '../../domain/dates.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen.js';
import { joinSpoken } from '../../i18n/formatText.js';
import { DateTimePrompt } from '../DateTimePrompt.js';
import { Text } from '../Text.js';
import { Field } from './Field.js';
import { FieldOutline } from './FieldOutline.js';

/**
 * Opens the device's picker for form field `name`. `mode` is "date" or "time". A null value shows
 * `emptyText` and opens the picker at `initialValue`. `onChange(value)` runs after
 * the form has a different value.
 */
export function DateTimeField({ name, mode, label, hint, emptyText, initialValue, onChange }) {
  const { field, fieldState } = useController({ name });
  const { formatDate, formatShortDate, formatTime } = useFormatters();
  const isNarrow = useIsNarrowScreen();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const formatValue = mode === 'date' ? formatDate : formatTime;
  const valueText = field.value === null ? emptyText : formatValue(field.value);
  // A weekday and a year do not both fit in a half-width field.
  const hasYear =
    mode === 'date' && field.value !== null && getYear(field.value) !== getYear(today);

  function handleOpen() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function handleConfirm(value) {
    setIsOpen(false);
    if (value === field.value) return;
    field.onChange(value);
    onChange?.(value);
  }

  return (
    <Field name={name} hint={hint}>
      <FieldOutline
        aria-label={joinSpoken(label, valueText)}
        label={label}
        isActive={isOpen}
        isInvalid={fieldState.invalid}
        onPress={handleOpen}
      >
        <Text variant={hasYear && isNarrow ? 'label' : 'subtitle'} style={styles.value}>
          {hasYear ? formatShortDate(field.value) : valueText}
        </Text>
      </FieldOutline>
      {isOpen && (
        <DateTimePrompt
          mode={mode}
          title={label}
          value={field.value ?? initialValue}
          onConfirm={handleConfirm}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { lineHeight: TEXT_STYLES.subtitle.lineHeight },
});
