import { useDataActions } from '../../contexts/DataContext.js';
import { commonStrings } from '../../i18n/commonStrings.js';
import { startupStrings } from '../../i18n/startupStrings.js';
import { UnsupportedVersionError } from '../../services/storage/storageErrors.js';
import { RecoveryLayout } from './RecoveryLayout.js';

const NEWER_VERSION_CONTENT = {
  icon: 'cellphone-arrow-down',
  title: startupStrings.newerVersionTitle,
  message: startupStrings.newerVersionMessage,
};

const READ_ERROR_CONTENT = {
  icon: 'database-alert-outline',
  title: startupStrings.readErrorTitle,
  message: startupStrings.readErrorMessage,
};

export function LoadErrorScreen({ error }) {
  const { loadData } = useDataActions();
  const content =
    error instanceof UnsupportedVersionError ? NEWER_VERSION_CONTENT : READ_ERROR_CONTENT;
  return <RecoveryLayout {...content} actionLabel={commonStrings.retry} onAction={loadData} />;
}
