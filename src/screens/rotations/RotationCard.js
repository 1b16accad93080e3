import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Card } from '../../components/Card.js';
import { Hint } from '../../components/Hint.js';
import { Icon } from '../../components/Icon.js';
import { Notice } from '../../components/Notice.js';
import { PatternStrip } from '../../components/rotation/PatternStrip.js';
import { WorkplaceLabel } from '../../components/rotation/WorkplaceLabel.js';
import { ShiftIcon } from '../../components/ShiftIcon.js';
import { Text } from '../../components/Text.js';
import { getShiftColor } from '../../constants/shiftColors.js';
import { DISABLED_OPACITY, SPACING } from '../../constants/tokens.js';
import { useNow, useToday } from '../../contexts/ClockContext.js';
import { useSchedule } from '../../contexts/DataContext.js';
import { listTemplates } from '../../domain/rotations/rotationPattern.js';
import { hasStarted } from '../../domain/shifts/shiftStatus.js';
import { getLocalTiming } from '../../domain/shifts/shiftTiming.js';
import { findWorkplace } from '../../domain/workplaces/workplaceQueries.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { joinSpoken } from '../../i18n/formatText.js';
import { getRotationTitle, rotationStrings } from '../../i18n/rotationStrings.js';
import { getWorkplaceName, shiftStrings } from '../../i18n/shiftStrings.js';

/** `nextShift` is undefined when the rotation has ended. */
export function RotationCard({ rotation, nextShift, onPress }) {
  const workplace = findWorkplace(useSchedule(), rotation.workplaceId);
  const { formatShortDate, formatTimeRange } = useFormatters();
  const statusText = useStatusText(rotation, nextShift);
  const title = getRotationTitle(rotation);
  const templates = listTemplates(rotation);
  const untilText =
    nextShift && rotation.until && rotationStrings.until(formatShortDate(rotation.until));
  const graphicStyle = !nextShift && styles.ended;
  const spokenDescription = joinSpoken(
    title,
    getWorkplaceName(workplace),
    ...templates.flatMap((template) => [
      shiftStrings.typeNames[template.type],
      formatTimeRange(template),
    ]),
    statusText,
    untilText,
    !workplace && rotationStrings.lostWorkplace,
  );

  return (
    <Card aria-label={spokenDescription} onPress={onPress} style={styles.card}>
      <View style={styles.header}>
        <View style={graphicStyle}>
          <ShiftIcon shift={rotation.template} workplace={workplace} />
        </View>
        <View style={styles.headerTexts}>
          <Text variant="title">{title}</Text>
          <WorkplaceLabel workplace={workplace} />
        </View>
        <Icon name="chevron-right" size="md" />
      </View>
      <View style={graphicStyle}>
        <PatternStrip
          rotation={rotation}
          templateColors={templates.map((template) => getShiftColor(template, workplace))}
          height={SPACING.lg}
        />
      </View>
      <View style={styles.templates}>
        {templates.map((template, index) => (
          <View key={index} style={styles.row}>
            <Text color="onSurfaceVariant">{shiftStrings.typeNames[template.type]}</Text>
            <Text>{formatTimeRange(template)}</Text>
          </View>
        ))}
      </View>
      <Divider />
      <View style={styles.row}>
        <Text variant="label" color={nextShift ? 'primary' : 'onSurfaceVariant'}>
          {statusText}
        </Text>
        {untilText && <Hint>{untilText}</Hint>}
      </View>
      {!workplace && <Notice tone="warning" message={rotationStrings.lostWorkplace} />}
    </Card>
  );
}

function useStatusText({ until }, nextShift) {
  const now = useNow();
  const today = useToday();
  const { formatRelativeDay, formatShortDate } = useFormatters();

  if (nextShift) {
    return hasStarted(nextShift, now)
      ? rotationStrings.onShiftNow
      : rotationStrings.nextShift(formatRelativeDay(getLocalTiming(nextShift)));
  }
  return until !== null && until <= today
    ? rotationStrings.ended(formatShortDate(until))
    : rotationStrings.noMoreShifts;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  headerTexts: { flex: 1 },
  templates: { gap: SPACING.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  ended: { opacity: DISABLED_OPACITY },
});
