import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { FONT_FAMILY, MAX_FONT_SCALE, SPACING, TEXT_STYLES } from '../../constants/tokens.js';
import { Hint } from '../Hint.js';
import { Text } from '../Text.js';
import { Field } from './Field.js';
import { FieldOutline } from './FieldOutline.js';

/** A text input for form field `name`. Other props go to the TextInput. */
export function TextField({ name, label, hint, prefix, suffix, ...inputProps }) {
  const { colors, dark } = useTheme();
  const { field, fieldState } = useController({ name });
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef(null);

  return (
    <Field name={name} hint={hint} isFocused={isFocused}>
      <FieldOutline
        role="none"
        accessible={false}
        focusable={false}
        label={label}
        isActive={isFocused}
        isInvalid={fieldState.invalid}
        onPress={() => inputRef.current.focus()}
      >
        <View style={styles.row}>
          {prefix && (
            <Text variant="subtitle" color="onSurfaceVariant">
              {prefix}
            </Text>
          )}
          <TextInput
            ref={inputRef}
            aria-label={label}
            value={field.value}
            onChangeText={field.onChange}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            returnKeyType={inputProps.multiline ? 'default' : 'done'}
            keyboardAppearance={dark ? 'dark' : 'light'}
            placeholderTextColor={colors.onSurfaceVariant}
            cursorColor={colors.primary}
            selectionHandleColor={colors.primary}
            maxFontSizeMultiplier={MAX_FONT_SCALE.content}
            style={[
              styles.input,
              (field.value === '' || inputProps.multiline) && styles.regularWeight,
              { color: colors.onSurface },
            ]}
            {...inputProps}
          />
          {suffix && <Hint style={styles.suffix}>{suffix}</Hint>}
        </View>
      </FieldOutline>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  input: {
    flex: 1,
    minWidth: 48,
    minHeight: TEXT_STYLES.subtitle.lineHeight,
    padding: 0,
    fontFamily: FONT_FAMILY.semibold,
    fontSize: TEXT_STYLES.subtitle.fontSize,
  },
  suffix: { flexShrink: 1 },
  regularWeight: { fontFamily: FONT_FAMILY.regular },
});
