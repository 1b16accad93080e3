import { Card } from '../../components/Card.js';
import { ChoiceField } from '../../components/form/ChoiceField.js';
import { commonStrings } from '../../i18n/commonStrings.js';
import { exportStrings } from '../../i18n/exportStrings.js';
import { formatDuration } from '../../i18n/formatNumbers.js';

const ALERT_OPTIONS = [
  { value: null, label: commonStrings.none },
  ...[30, 60, 120].map((minutes) => ({ value: minutes, label: formatDuration(minutes) })),
];

export function AlertCard() {
  return (
    <Card title={exportStrings.alert}>
      <ChoiceField
        name="alertMinutes"
        label={exportStrings.alert}
        hint={exportStrings.alertHint}
        options={ALERT_OPTIONS}
      />
    </Card>
  );
}
