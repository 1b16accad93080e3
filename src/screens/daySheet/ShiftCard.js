import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Card } from '../../components/Card.js';
import { ColorDot } from '../../components/ColorDot.js';
import { Hint } from '../../components/Hint.js';
import { ICON_TILE_SIZE } from '../../components/ShiftIcon.js';
import { ShiftPaySummary } from '../../components/ShiftPaySummary.js';
import { Text } from '../../components/Text.js';
import { getWorkplaceColor } from '../../constants/shiftColors.js';
import { SPACING } from '../../constants/tokens.js';
import { useNow } from '../../contexts/ClockContext.js';
import { useSchedule } from '../../contexts/DataContext.js';
import { findById } from '../../domain/records.js';
import { isGeneratedShift } from '../../domain/rotations/expandRotation.js';
import { isOverride } from '../../domain/shifts/shiftEdits.js';
import { getShiftStatus } from '../../domain/shifts/shiftStatus.js';
import { getPayDate, isInDeviceTimeZone } from '../../domain/shifts/shiftTiming.js';
import { findWorkplace } from '../../domain/workplaces/workplaceQueries.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { daySheetStrings } from '../../i18n/daySheetStrings.js';
import { joinDetails, joinSpoken } from '../../i18n/formatText.js';
import { getShiftTitle, getWorkplaceName, shiftStrings } from '../../i18n/shiftStrings.js';
import { PromptRow } from './PromptRow.js';
import { RotationResetRow } from './RotationResetRow.js';
import { ShiftActionBar } from './ShiftActionBar.js';
import { TimeZoneRow } from './TimeZoneRow.js';
import { useShiftActions } from './useShiftActions.js';

export function ShiftCard({ shift, earnings }) {
  const schedule = useSchedule();
  const { describeShift, formatDate } = useFormatters();
  const status = shiftStrings.statuses[getShiftStatus(shift, useNow())];
  const workplace = findWorkplace(schedule, shift.workplaceId);
  const actions = useShiftActions(shift, workplace);
  const canReset =
    isOverride(shift) && findById(schedule.rotations, shift.rotationId) !== undefined;
  const tags = [
    status,
    shift.isExtra && daySheetStrings.extra,
    isGeneratedShift(shift) && daySheetStrings.rotation,
  ];

  return (
    <Card style={styles.card}>
      <ShiftPaySummary
        shift={shift}
        workplace={workplace}
        earnings={earnings}
        title={getShiftTitle(shift)}
        spokenDescription={joinSpoken(describeShift(shift, workplace), ...tags)}
        footnote={
          <View style={styles.footnote}>
            <ColorDot color={getWorkplaceColor(workplace)} />
            <Text variant="caption" style={styles.footnoteText}>
              {getWorkplaceName(workplace)}
              <Hint>
                {' '}
                · {joinDetails(shift.customName && shiftStrings.typeNames[shift.type], ...tags)}
              </Hint>
            </Text>
          </View>
        }
      />
      {shift.note !== '' && <Hint style={styles.note}>{shift.note}</Hint>}
      {!isInDeviceTimeZone(shift) && <TimeZoneRow shift={shift} />}
      {!workplace && (
        <PromptRow
          message={daySheetStrings.lostWorkplace}
          actionLabel={daySheetStrings.chooseWorkplace}
          onPress={actions.handleEdit}
        />
      )}
      {canReset && (
        <RotationResetRow
          message={
            shift.overrideOf === getPayDate(shift)
              ? daySheetStrings.changedFromRotation
              : daySheetStrings.movedFrom(formatDate(shift.overrideOf))
          }
          rotationId={shift.rotationId}
          date={shift.overrideOf}
        />
      )}
      <Divider style={styles.divider} />
      <ShiftActionBar shift={shift} actions={actions} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.sm },
  footnote: { flexDirection: 'row', alignItems: 'baseline', gap: 6, marginTop: SPACING.xxs },
  footnoteText: { flex: 1 },
  note: { marginLeft: ICON_TILE_SIZE + SPACING.md },
  divider: { marginTop: SPACING.xs },
});
