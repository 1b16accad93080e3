import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.js';
import { Notice } from '../../components/Notice.js';
import { WeekdayHeader } from '../../components/WeekdayHeader.js';
import { SPACING } from '../../constants/tokens.js';
import { useNow, useToday } from '../../contexts/ClockContext.js';
import { useSchedule } from '../../contexts/DataContext.js';
import { DAYS_PER_WEEK, getLaterDate, getWeekday } from '../../domain/dates.js';
import { splitIntoChunks } from '../../domain/records.js';
import { preserveHistory } from '../../domain/rotations/rotationHistory.js';
import { createRotationPreview } from '../../domain/rotations/rotationPreview.js';
import { rotationStrings } from '../../i18n/rotationStrings.js';
import { PreviewDay } from './PreviewDay.js';

/**
 * Four weeks of `draft` from its first day. With `preservedRotation`, the saved rotation whose
 * history stays, they start no earlier than today.
 */
export function PreviewCard({ draft, preservedRotation, workplace }) {
  const schedule = useSchedule();
  const now = useNow();
  const today = useToday();
  const startDate = preservedRotation ? getLaterDate(draft.anchor, today) : draft.anchor;
  const preview = useMemo(() => {
    const rotation = preservedRotation ? preserveHistory(preservedRotation, draft, now) : draft;
    return createRotationPreview(schedule, rotation, startDate);
  }, [schedule, preservedRotation, draft, now, startDate]);

  return (
    <Card
      title={startDate === draft.anchor ? rotationStrings.firstWeeks : rotationStrings.nextWeeks}
      detail={rotationStrings.previewTotals(preview)}
      style={styles.card}
    >
      <View style={styles.grid}>
        <WeekdayHeader startWeekday={getWeekday(startDate)} />
        {splitIntoChunks(preview.days, DAYS_PER_WEEK).map((days, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {days.map((day, dayIndex) => (
              <PreviewDay
                key={day.date}
                {...day}
                dayNumber={weekIndex * DAYS_PER_WEEK + dayIndex + 1}
                workplace={workplace}
              />
            ))}
          </View>
        ))}
      </View>
      {preview.overlapCount > 0 && (
        <Notice tone="warning" message={rotationStrings.overlapWarning(preview.overlapCount)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.md },
  grid: { gap: SPACING.xs },
  week: { flexDirection: 'row', gap: SPACING.xs },
});
