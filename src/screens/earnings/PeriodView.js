import { useMemo, useState } from 'react';
import { Deferred } from '../../components/Deferred.js';
import { Hint } from '../../components/Hint.js';
import { ScrollContent } from '../../components/ScrollContent.js';
import { useToday } from '../../contexts/ClockContext.js';
import { useSchedule, useSettings } from '../../contexts/DataContext.js';
import { useWorkplaceFilter } from '../../contexts/SelectionContext.js';
import { addDays, isInRange } from '../../domain/dates.js';
import { getPayday } from '../../domain/pay/payPeriods.js';
import { createPeriodReport } from '../../domain/pay/periodReport.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { earningsStrings } from '../../i18n/earningsStrings.js';
import { joinDetails } from '../../i18n/formatText.js';
import { payStrings } from '../../i18n/payStrings.js';
import { HistoryChart } from './HistoryChart.js';
import { NumberTiles, listPeriodTiles } from './NumberTiles.js';
import { PaycheckCard } from './PaycheckCard.js';
import { RangeBanner } from './RangeBanner.js';
import { WorkplaceTotalsCard } from './WorkplaceTotalsCard.js';

export function PeriodView() {
  const schedule = useSchedule();
  const { weekStart } = useSettings();
  const workplaceId = useWorkplaceFilter();
  const today = useToday();
  const { formatDate, formatDateRange } = useFormatters();
  // Null follows today.
  const [steppedDate, setSteppedDate] = useState(null);

  const date = steppedDate ?? today;
  const { range, isPayPeriod, earnings, workplaceTotals, paychecks, history } = useMemo(
    () => createPeriodReport(schedule, { date, today, weekStart, workplaceId }),
    [schedule, date, today, weekStart, workplaceId],
  );
  const unit = isPayPeriod ? 'period' : 'week';
  // A deleted workplace keeps its own periods, even where the active ones share theirs.
  const hasOwnPeriods =
    !isPayPeriod || workplaceTotals.some(({ workplace }) => workplace.archivedAt);
  const isSinglePaycheck = !hasOwnPeriods && paychecks.length === 1;
  const payday = isSinglePaycheck && getPayday(paychecks[0].workplace, range);

  const [firstCard, ...laterCards] = [
    hasOwnPeriods && workplaceTotals.length > 0 && (
      <WorkplaceTotalsCard key="totals" totals={workplaceTotals} />
    ),
    !isPayPeriod && paychecks.length > 1 && <Hint key="hint">{earningsStrings.ownPeriods}</Hint>,
    ...paychecks.map((paycheck) => (
      <PaycheckCard
        key={paycheck.workplace.id}
        paycheck={paycheck}
        hasSummary={!isSinglePaycheck}
      />
    )),
  ].filter(Boolean);

  return (
    // The key scrolls back to the total when the filter changes.
    <ScrollContent key={workplaceId}>
      <RangeBanner
        unit={unit}
        title={joinDetails(!isPayPeriod && earningsStrings.week, formatDateRange(range))}
        amount={earnings.grossPay}
        caption={joinDetails(
          payStrings.estimatedGross,
          payday && earningsStrings.payday(formatDate(payday)),
        )}
        onPrevious={() => setSteppedDate(addDays(range.startDate, -1))}
        onNext={() => setSteppedDate(addDays(range.endDate, 1))}
        onReset={isInRange(today, range) ? null : () => setSteppedDate(null)}
      />
      <NumberTiles tiles={listPeriodTiles(earnings)} />
      {firstCard}
      <Deferred>
        {laterCards}
        <HistoryChart
          title={earningsStrings.history[unit]}
          history={history}
          onSelectDate={setSteppedDate}
        />
      </Deferred>
    </ScrollContent>
  );
}
