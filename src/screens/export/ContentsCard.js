import { Card } from '../../components/Card.js';
import { SwitchField } from '../../components/form/SwitchField.js';
import { exportStrings } from '../../i18n/exportStrings.js';

export function ContentsCard({ supportsPay }) {
  return (
    <Card title={exportStrings.include} detail={exportStrings.includeHint} isList>
      {supportsPay && (
        <SwitchField
          name="includesPay"
          icon="cash"
          title={exportStrings.pay}
          description={exportStrings.payHint}
        />
      )}
      <SwitchField
        name="includesNotes"
        icon="note-text-outline"
        title={exportStrings.notes}
        description={exportStrings.notesHint}
      />
    </Card>
  );
}
