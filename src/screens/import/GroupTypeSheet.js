import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { RadioRow } from '../../components/ListRow.js';
import { ModalSheet } from '../../components/ModalSheet.js';
import { ShiftTypePicker } from '../../components/shiftForm/ShiftTypePicker.js';
import { ShiftIcon } from '../../components/ShiftIcon.js';
import { useSchedule } from '../../contexts/DataContext.js';
import { listAddedTypes } from '../../domain/import/importSelection.js';
import { SHIFT_TYPES } from '../../domain/shifts/shiftTypes.js';
import { getUsualShiftKey, listUsualShifts } from '../../domain/shifts/usualShifts.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { importStrings } from '../../i18n/importStrings.js';
import { shiftStrings } from '../../i18n/shiftStrings.js';

const IMPORTABLE_TYPES = SHIFT_TYPES.filter((type) => type !== 'Cancelled');

/**
 * Picks a group's type, or the usual shift that an all-day title stands for. `onChoose` receives
 * `{ type }`, `{ template }`, or undefined to clear the choice.
 */
export function GroupTypeSheet({ group, onDismiss, ...optionProps }) {
  const isAllDay = group.kind === 'allDay';
  return (
    <ModalSheet
      title={isAllDay ? importStrings.usualShiftTitle : shiftStrings.shiftType}
      subtitle={importStrings.eventTitle(group.title)}
      onDismiss={onDismiss}
    >
      {isAllDay ? (
        <UsualShiftOptions {...optionProps} />
      ) : (
        <TypeOptions group={group} {...optionProps} />
      )}
    </ModalSheet>
  );
}

function TypeOptions({ group, choice, workplace, onChoose }) {
  const types = listAddedTypes(group);
  return (
    <>
      <ShiftTypePicker
        types={IMPORTABLE_TYPES}
        workplace={workplace}
        value={types.length === 1 ? types[0] : null}
        onChange={(type) => onChoose({ type })}
      />
      {choice && (
        <Button
          variant="text"
          label={importStrings.useGuessedTypes}
          onPress={() => onChoose(undefined)}
        />
      )}
    </>
  );
}

function UsualShiftOptions({ choice, workplace, onChoose }) {
  const { formatTimeRange } = useFormatters();
  const usualShifts = listUsualShifts(useSchedule(), workplace.id);
  const selectedKey = choice && getUsualShiftKey(workplace.id, choice.template);

  return (
    <Card isList role="radiogroup" aria-label={importStrings.usualShiftTitle}>
      <RadioRow
        title={importStrings.notShift}
        isSelected={!choice}
        onPress={() => onChoose(undefined)}
      />
      {usualShifts.map(({ key, template }) => (
        <RadioRow
          key={key}
          title={shiftStrings.typeNames[template.type]}
          description={formatTimeRange(template)}
          trailing={<ShiftIcon shift={template} workplace={workplace} />}
          isSelected={key === selectedKey}
          onPress={() => onChoose({ template })}
        />
      ))}
    </Card>
  );
}
