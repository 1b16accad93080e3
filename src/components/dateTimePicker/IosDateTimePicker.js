import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Button } from '../Button.js';
import { ModalSheet } from '../ModalSheet.js';
import { commonStrings } from '../../i18n/commonStrings.js';
import { fromPickerDate, getPickerBounds, toPickerDate } from './pickerValues.js';

/** Shows the system picker in a sheet while mounted. See pickerValues.js for the props. */
export function IosDateTimePicker({ mode, value, title, onConfirm, onDismiss }) {
  const { colors, dark } = useTheme();
  const [pickerDate, setPickerDate] = useState(() => toPickerDate(mode, value));

  return (
    <ModalSheet
      title={title}
      onDismiss={onDismiss}
      footer={
        <Button
          label={commonStrings.done}
          onPress={() => onConfirm(fromPickerDate(mode, pickerDate))}
        />
      }
    >
      <NativeDateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={pickerDate}
        {...getPickerBounds()}
        accentColor={colors.primary}
        themeVariant={dark ? 'dark' : 'light'}
        onValueChange={(_, nextDate) => setPickerDate(nextDate)}
        style={styles.picker}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
