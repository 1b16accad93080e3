import { useContext, useEffect, useRef } from 'react';
import { get, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/tokens.js';
import { Hint } from '../Hint.js';
import { FieldScrollerContext } from './useFormScroll.js';

/**
 * Wraps the control of form field `name`. It shows the field's error, or else `hint`, under the
 * control, and scrolls into view when it is invalid or `isFocused`.
 */
export function Field({ name, hint, isFocused, children }) {
  const fieldScroller = useContext(FieldScrollerContext);
  const { errors, submitCount } = useFormState({ name });
  const errorMessage = get(errors, name)?.message;
  const viewRef = useRef(null);

  useEffect(() => {
    if (errorMessage) fieldScroller.reportInvalidField(viewRef.current, errorMessage, submitCount);
  }, [fieldScroller, errorMessage, submitCount]);

  useEffect(() => {
    if (!isFocused) return undefined;
    fieldScroller.setFocusedField(viewRef.current);
    return () => fieldScroller.setFocusedField(null);
  }, [fieldScroller, isFocused]);

  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      {children}
      {errorMessage && (
        <Hint role="alert" color="error" style={styles.message}>
          {errorMessage}
        </Hint>
      )}
      {hint && !errorMessage && <Hint style={styles.message}>{hint}</Hint>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  message: { paddingHorizontal: SPACING.xs },
});
