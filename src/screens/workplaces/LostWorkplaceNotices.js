import { StyleSheet, View } from 'react-native';
import { LinkButton } from '../../components/LinkButton.js';
import { Notice } from '../../components/Notice.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/tokens.js';
import { useDataActions, useSchedule } from '../../contexts/DataContext.js';
import { useDialog } from '../../contexts/DialogContext.js';
import { getLocalStartDate } from '../../domain/shifts/shiftTiming.js';
import { reassignWorkplace } from '../../domain/workplaces/workplaceEdits.js';
import {
  listActiveWorkplaces,
  listLostWorkplaces,
} from '../../domain/workplaces/workplaceQueries.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { getShiftTitle } from '../../i18n/shiftStrings.js';
import { workplaceStrings } from '../../i18n/workplaceStrings.js';

/** Offers to reassign all records of each workplace that was lost to corruption. */
export function LostWorkplaceNotices() {
  const schedule = useSchedule();
  const { updateSchedule } = useDataActions();
  const showDialog = useDialog();

  async function handleAssign(lostWorkplace) {
    const target = await showDialog({
      title: workplaceStrings.assign,
      message: workplaceStrings.assignMessage(lostWorkplace),
      choices: listActiveWorkplaces(schedule).map((workplace) => ({
        value: workplace,
        label: workplace.name,
        variant: 'tonal',
      })),
    });
    if (!target) return;
    await updateSchedule(
      (current) => reassignWorkplace(current, lostWorkplace.workplaceId, target.id),
      {
        undoMessage: workplaceStrings.assigned(target.name),
      },
    );
  }

  return listLostWorkplaces(schedule).map((lostWorkplace) => (
    <View key={lostWorkplace.workplaceId} style={styles.notice}>
      <Notice
        tone="warning"
        title={workplaceStrings.lostTitle(lostWorkplace)}
        message={workplaceStrings.lostMessage}
      >
        {lostWorkplace.lastShift && <ExampleShift shift={lostWorkplace.lastShift} />}
        <LinkButton
          icon="arrow-right"
          label={workplaceStrings.assign}
          onPress={() => handleAssign(lostWorkplace)}
        />
      </Notice>
    </View>
  ));
}

/** Tells several lost workplaces apart. */
function ExampleShift({ shift }) {
  const date = useFormatters().formatDate(getLocalStartDate(shift));
  return <Text variant="caption">{workplaceStrings.lostExample(getShiftTitle(shift), date)}</Text>;
}

const styles = StyleSheet.create({
  notice: { marginBottom: SPACING.md },
});
