import { useMemo, useState } from 'react';
import { Hint } from '../../components/Hint.js';
import { ScrollContent } from '../../components/ScrollContent.js';
import { useNow, useToday } from '../../contexts/ClockContext.js';
import { useSchedule } from '../../contexts/DataContext.js';
import { useWorkplaceFilter } from '../../contexts/SelectionContext.js';
import { getYear } from '../../domain/dates.js';
import { createYearReport, splitEarnedPay } from '../../domain/pay/yearReport.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { earningsStrings } from '../../i18n/earningsStrings.js';
import { payStrings } from '../../i18n/payStrings.js';
import { MonthlyChart } from './MonthlyChart.js';
import { listYearTiles, NumberTiles } from './NumberTiles.js';
import { RangeBanner } from './RangeBanner.js';
import { WorkplaceTotalsCard } from './WorkplaceTotalsCard.js';

export function YearView() {
  const schedule = useSchedule();
  const workplaceId = useWorkplaceFilter();
  const { formatCurrency } = useFormatters();
  const [yearOffset, setYearOffset] = useState(0);
  const year = getYear(useToday()) + yearOffset;
  const { earnings, months, workplaceTotals } = useMemo(
    () => createYearReport(schedule, { year, workplaceId }),
    [schedule, year, workplaceId],
  );
  const { earnedPay, scheduledPay } = splitEarnedPay(earnings, useNow());

  return (
    <ScrollContent>
      <RangeBanner
        unit="year"
        title={String(year)}
        amount={earnings.grossPay}
        caption={payStrings.estimatedGross}
        onPrevious={() => setYearOffset(yearOffset - 1)}
        onNext={() => setYearOffset(yearOffset + 1)}
        onReset={yearOffset === 0 ? null : () => setYearOffset(0)}
      />
      <NumberTiles
        tiles={[
          { label: earningsStrings.earned, value: formatCurrency(earnedPay), color: 'positive' },
          {
            label: earningsStrings.scheduled,
            value: formatCurrency(scheduledPay),
            color: 'primary',
          },
        ]}
      />
      <NumberTiles tiles={listYearTiles(earnings)} />
      {earnings.shiftCount === 0 ? (
        <Hint isCentered>{earningsStrings.noShiftsInYear}</Hint>
      ) : (
        <MonthlyChart months={months} />
      )}
      <WorkplaceTotalsCard totals={workplaceTotals} />
    </ScrollContent>
  );
}
