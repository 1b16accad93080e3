import { Decimal } from '../../../domain/money.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { SHORT_WEEKDAY_NAMES } from '../../../i18n/formatDates.js';
import { joinDetails } from '../../../i18n/formatText.js';
import {
  holidayStrings,
  overtimeStrings,
  stipendStrings,
  termsStrings,
} from '../../../i18n/termsStrings.js';

/** Returns functions that describe pay terms in one line. A term that is not set gives "". */
export function useTermsSummaries() {
  const { formatCurrency, formatRate, formatShortTime } = useFormatters();

  function describeAmount({ kind, amount }) {
    return kind === 'percent'
      ? termsStrings.extraPercent(amount)
      : termsStrings.extraPerHour(formatRate(amount));
  }

  function describeWindow({ startWeekday = null, startTime, endWeekday = null, endTime }) {
    const describeBoundary = (weekday, time) =>
      weekday === null
        ? formatShortTime(time)
        : `${SHORT_WEEKDAY_NAMES[weekday]} ${formatShortTime(time)}`;
    return `${describeBoundary(startWeekday, startTime)} – ${describeBoundary(endWeekday, endTime)}`;
  }

  function describeNightPay({ nightDiffKind, nightDiff, nightStart, nightEnd }) {
    if (new Decimal(nightDiff).isZero()) return '';
    return joinDetails(
      describeAmount({ kind: nightDiffKind, amount: nightDiff }),
      describeWindow({ startTime: nightStart, endTime: nightEnd }),
    );
  }

  function describeOvertime({ otRule, otMultiplier }) {
    const { name } = overtimeStrings.rules[otRule];
    return otRule === 'none' ? name : overtimeStrings.summary(name, otMultiplier);
  }

  return {
    describeAmount,
    describeWindow,
    describeNightPay,
    describeOvertime,
    describeDifferentials: ({ differentials }) =>
      joinDetails(...differentials.map((entry) => `${entry.name} ${describeAmount(entry)}`)),
    describePremiums: ({ premiums }) =>
      joinDetails(...premiums.map(({ name, hourlyRate }) => `${name} +${formatRate(hourlyRate)}`)),
    describeHolidays: ({ holidays, holidayMultiplier }) =>
      holidays.length === 0 ? '' : holidayStrings.summary(holidays.length, holidayMultiplier),
    describeStipend: ({ weeklyStipend }) =>
      new Decimal(weeklyStipend).isZero()
        ? ''
        : stipendStrings.summary(formatCurrency(weeklyStipend)),
  };
}
