import { commonStrings } from '../../../i18n/commonStrings.js';
import {
  differentialStrings,
  holidayStrings,
  nightStrings,
  overtimeStrings,
  premiumStrings,
  stipendStrings,
} from '../../../i18n/termsStrings.js';
import { useTermsSummaries } from './useTermsSummaries.js';

/**
 * Returns a `{ routeName, icon, title, describeTerms }` for each screen of terms, in form order.
 */
export function useTermGroups() {
  const summaries = useTermsSummaries();
  return [
    ['NightDifferential', 'weather-night', nightStrings, summaries.describeNightPay],
    [
      'Differentials',
      'calendar-weekend-outline',
      differentialStrings,
      summaries.describeDifferentials,
    ],
    ['Overtime', 'lightning-bolt-outline', overtimeStrings, summaries.describeOvertime],
    ['Premiums', 'account-star-outline', premiumStrings, summaries.describePremiums],
    ['Holidays', 'star-outline', holidayStrings, summaries.describeHolidays],
    ['Stipend', 'airplane', stipendStrings, summaries.describeStipend],
  ].map(([routeName, icon, { title }, getSummary]) => ({
    routeName,
    icon,
    title,
    describeTerms: (terms) => getSummary(terms) || commonStrings.none,
  }));
}
