import { Card } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';
import { Text } from '../../components/Text.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { joinSpoken } from '../../i18n/formatText.js';
import { importStrings } from '../../i18n/importStrings.js';
import { useImportDraft } from './ImportDraftContext.js';

export function FileCard() {
  const { fileName, calendar, chooseFile } = useImportDraft();
  const { formatDateRange } = useFormatters();
  const title = fileName ?? importStrings.unnamedFile;
  const dates = calendar.fileRange && formatDateRange(calendar.fileRange);

  return (
    <Card isList>
      <ListRow
        icon="calendar-text-outline"
        title={title}
        description={dates}
        aria-label={joinSpoken(importStrings.changeFile, title, dates)}
        trailing={
          <Text variant="label" color="primary">
            {importStrings.changeFile}
          </Text>
        }
        onPress={chooseFile}
      />
    </Card>
  );
}
