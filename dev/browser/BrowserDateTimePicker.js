import { useState } from 'react';
import { useTheme } from 'react-native-paper';
import { Button } from '../../src/components/Button.js';
import { ModalSheet } from '../../src/components/ModalSheet.js';
import { RADIUS, SPACING, TEXT_STYLES } from '../../src/constants/tokens.js';
import { dateSchema, timeSchema } from '../../src/domain/valueSchemas.js';
import { commonStrings } from '../../src/i18n/commonStrings.js';

/** Stands in for the native picker, which renders nothing in a browser. */
export function BrowserDateTimePicker({ mode, value, title, onConfirm, onDismiss }) {
  const { colors } = useTheme();
  const [text, setText] = useState(value);
  const isValid = (mode === 'date' ? dateSchema : timeSchema).safeParse(text).success;

  return (
    <ModalSheet
      title={title}
      onDismiss={onDismiss}
      footer={
        <Button label={commonStrings.done} disabled={!isValid} onPress={() => onConfirm(text)} />
      }
    >
      <input
        type={mode}
        aria-label={title}
        value={text}
        onChange={(event) => setText(event.target.value)}
        style={{
          padding: SPACING.lg,
          border: `1px solid ${colors.outlineVariant}`,
          borderRadius: RADIUS.md,
          background: colors.surface,
          color: colors.onSurface,
          fontFamily: TEXT_STYLES.headline.fontFamily,
          fontSize: TEXT_STYLES.headline.fontSize,
        }}
      />
    </ModalSheet>
  );
}
