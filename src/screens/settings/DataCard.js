import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';
import { useEditorNavigation } from '../../hooks/useEditorNavigation.js';
import { settingsStrings } from '../../i18n/settingsStrings.js';
import { BackupRows } from './BackupRows.js';

export function DataCard() {
  const navigation = useNavigation();
  const openEditor = useEditorNavigation();

  return (
    <Card title={settingsStrings.data} isList>
      <ListRow
        icon="file-document-outline"
        title={settingsStrings.exportPdf}
        description={settingsStrings.exportPdfHint}
        onPress={() => navigation.navigate('Export', { format: 'pdf' })}
      />
      <ListRow
        icon="calendar-export-outline"
        title={settingsStrings.exportOther}
        description={settingsStrings.exportOtherHint}
        onPress={() => navigation.navigate('Export', { format: 'ics' })}
      />
      <ListRow
        icon="calendar-import-outline"
        title={settingsStrings.import}
        description={settingsStrings.importHint}
        onPress={() => openEditor('Import')}
      />
      <BackupRows />
    </Card>
  );
}
