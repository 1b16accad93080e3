import { Card } from '../../components/Card.js';
import { DateTimeField } from '../../components/form/DateTimeField.js';
import { FieldRow } from '../../components/form/FieldRow.js';
import { setFormValues } from '../../components/form/useSchemaForm.js';
import { LinkButton } from '../../components/LinkButton.js';
import { Notice } from '../../components/Notice.js';
import { getEarlierDate, getLaterDate, isSameRange, mergeRanges } from '../../domain/dates.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { importStrings } from '../../i18n/importStrings.js';
import { useImportDraft } from './ImportDraftContext.js';
import { getRefusalCode } from './useCalendarFile.js';

/** The first and last day. Moving one past the other moves both, so the range stays valid. */
export function ImportRangeCard() {
  const { form, range, calendar } = useImportDraft();
  const refusalCode = getRefusalCode(calendar);
  const eventCount = calendar.events.length + calendar.errors.length;
  const fullRange = mergeRanges(range, calendar.fileRange ?? range);

  return (
    <Card title={importStrings.dates} detail={!refusalCode && importStrings.eventCount(eventCount)}>
      <FieldRow>
        <DateTimeField
          name="startDate"
          mode="date"
          label={importStrings.firstDay}
          onChange={(date) => setFormValues(form, { endDate: getLaterDate(date, range.endDate) })}
        />
        <DateTimeField
          name="endDate"
          mode="date"
          label={importStrings.lastDay}
          onChange={(date) =>
            setFormValues(form, { startDate: getEarlierDate(date, range.startDate) })
          }
        />
      </FieldRow>
      {refusalCode && <Notice tone="error" {...importStrings.refusals[refusalCode]} />}
      {eventCount === 0 && <EmptyRangeNotice fileRange={calendar.fileRange} />}
      {!isSameRange(range, fullRange) && (
        <LinkButton
          icon="calendar-expand-horizontal-outline"
          label={importStrings.includeAllDates}
          onPress={() => setFormValues(form, fullRange)}
        />
      )}
    </Card>
  );
}

function EmptyRangeNotice({ fileRange }) {
  const { formatDateRange } = useFormatters();
  const { emptyFileTitle, emptyFileMessage, emptyRangeTitle, emptyRangeMessage } = importStrings;
  return (
    <Notice
      tone="warning"
      title={fileRange ? emptyRangeTitle : emptyFileTitle}
      message={fileRange ? emptyRangeMessage(formatDateRange(fileRange)) : emptyFileMessage}
    />
  );
}
