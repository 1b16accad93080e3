import { useNavigation } from '@react-navigation/native';
import { Card } from '../../../components/Card.js';
import { ListRow } from '../../../components/ListRow.js';
import { calculateOvertimeExample } from '../../../domain/pay/overtimeExample.js';
import { commonStrings } from '../../../i18n/commonStrings.js';
import {
  differentialStrings,
  holidayStrings,
  nightStrings,
  overtimeStrings,
  premiumStrings,
  stipendStrings,
  termsStrings,
} from '../../../i18n/termsStrings.js';
import { useDraftTerms } from '../WorkplaceDraftContext.js';
import { OvertimeBasisCard } from './OvertimeBasisCard.js';
import { useTermsSummaries } from './useTermsSummaries.js';

/** A row for each group of terms, and the overtime question once there is a differential. */
export function TermsCards({ termsIndex }) {
  const navigation = useNavigation();
  const { terms, updateTerms } = useDraftTerms(termsIndex);
  const summaries = useTermsSummaries();
  const overtimeExample = calculateOvertimeExample(terms);

  function renderRow(routeName, icon, title, summary) {
    return (
      <ListRow
        icon={icon}
        title={title}
        description={summary || commonStrings.none}
        onPress={() => navigation.navigate(routeName, { termsIndex })}
      />
    );
  }

  return (
    <>
      <Card title={termsStrings.pay} isList>
        {renderRow(
          'NightDifferential',
          'weather-night',
          nightStrings.title,
          summaries.describeNightPay(terms),
        )}
        {renderRow(
          'Differentials',
          'calendar-weekend-outline',
          differentialStrings.title,
          summaries.describeDifferentials(terms),
        )}
        {renderRow(
          'Overtime',
          'lightning-bolt-outline',
          overtimeStrings.title,
          summaries.describeOvertime(terms),
        )}
      </Card>
      {overtimeExample && (
        <OvertimeBasisCard
          example={overtimeExample}
          value={terms.otBasis}
          onChange={(otBasis) => updateTerms({ otBasis })}
        />
      )}
      <Card isList>
        {renderRow(
          'Premiums',
          'account-star-outline',
          premiumStrings.title,
          summaries.describePremiums(terms),
        )}
        {renderRow(
          'Holidays',
          'star-outline',
          holidayStrings.title,
          summaries.describeHolidays(terms),
        )}
        {renderRow('Stipend', 'airplane', stipendStrings.title, summaries.describeStipend(terms))}
      </Card>
    </>
  );
}
