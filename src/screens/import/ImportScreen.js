import { ActivityIndicator } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Hint } from '../../components/Hint.js';
import { StackScreen } from '../../components/StackScreen.js';
import { commonStrings } from '../../i18n/commonStrings.js';
import { importStrings } from '../../i18n/importStrings.js';
import { ImportNavigator } from './ImportNavigator.js';
import { useCalendarFile } from './useCalendarFile.js';

export function ImportScreen() {
  const { colors } = useTheme();
  const { state, chooseFile } = useCalendarFile();
  const { status, file, fileId, fileName, refusalCode } = state;

  if (status === 'ready') {
    return <ImportNavigator key={fileId} file={file} chooseFile={chooseFile} />;
  }
  return (
    <StackScreen title={importStrings.title} exitButton="close">
      {status === 'idle' && (
        <EmptyState
          icon="calendar-import-outline"
          title={importStrings.introTitle}
          message={importStrings.introMessage}
        >
          <Button
            icon="folder-open-outline"
            label={importStrings.chooseFile}
            onPress={chooseFile}
          />
          <Hint isCentered>{importStrings.introHint}</Hint>
        </EmptyState>
      )}
      {status === 'reading' && (
        <EmptyState icon="calendar-search" title={importStrings.reading} message={fileName}>
          <ActivityIndicator
            size="large"
            color={colors.primary}
            aria-label={commonStrings.loading}
          />
        </EmptyState>
      )}
      {status === 'refused' && (
        <EmptyState icon="file-alert-outline" {...importStrings.refusals[refusalCode]}>
          <Button label={importStrings.chooseAnotherFile} onPress={chooseFile} />
          <Hint isCentered>{importStrings.notImported(fileName)}</Hint>
        </EmptyState>
      )}
    </StackScreen>
  );
}
