import { Icon } from '../../components/Icon.js';
import { ListRow } from '../../components/ListRow.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { joinDetails } from '../../i18n/formatText.js';
import { importStrings } from '../../i18n/importStrings.js';

export function UnreadableHeading({ count }) {
  return (
    <ListRow
      role="heading"
      leading={<Icon name="alert-outline" color="overtime" />}
      title={importStrings.unreadableGroup}
      description={importStrings.leftOutCount(count)}
    />
  );
}

/** `error` is an unreadable event from `parseCalendarEvents`. */
export function UnreadableRow({ error: { code, title, date, value } }) {
  const { formatDate } = useFormatters();
  return (
    <ListRow
      title={joinDetails(importStrings.eventTitle(title), date && formatDate(date))}
      description={importStrings.unreadableCauses[code](value)}
    />
  );
}
