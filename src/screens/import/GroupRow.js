import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip.js';
import { Hint } from '../../components/Hint.js';
import { Icon } from '../../components/Icon.js';
import { IconButton } from '../../components/IconButton.js';
import { CheckboxRow, ListRow } from '../../components/ListRow.js';
import { ICON_SIZE, SPACING } from '../../constants/tokens.js';
import { suggestsOvertime } from '../../domain/import/eventTitles.js';
import { countGroupItems, listAddedTypes } from '../../domain/import/importSelection.js';
import { joinDetails, joinSpoken } from '../../i18n/formatText.js';
import { importStrings } from '../../i18n/importStrings.js';
import { InactiveMark } from './ItemRow.js';

/** The head of a group's card: its checkbox, its type, and the button that shows its dates. */
export function GroupRow({
  group,
  selection,
  hasChoice,
  isExpanded,
  onToggle,
  onExpand,
  onEditType,
}) {
  const isMissing = group.kind === 'missing';
  const title = isMissing ? importStrings.missingTitle : importStrings.eventTitle(group.title);
  const counts = countGroupItems(group, selection);
  const types = listAddedTypes(group);
  const typeLabel = importStrings.typeList(types) || importStrings.mapToShift;
  const mayBeOvertime =
    !hasChoice && types.length > 0 && !types.includes('OT') && suggestsOvertime(group.title);

  return (
    <View style={styles.container}>
      <View style={styles.heading}>
        <GroupCheckbox title={title} counts={counts} onToggle={onToggle} />
        <IconButton
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={isExpanded ? importStrings.hideItems(title) : importStrings.showItems(title)}
          color="onSurfaceVariant"
          onPress={onExpand}
        />
      </View>
      <View style={styles.details}>
        {types.length + counts.unmappedCount > 0 && (
          <Chip
            role="button"
            label={typeLabel}
            aria-label={joinSpoken(importStrings.typeOf(title), typeLabel)}
            icon={types.length > 0 ? 'pencil-outline' : 'plus'}
            onPress={onEditType}
          />
        )}
        {mayBeOvertime && <Hint style={styles.hint}>{importStrings.overtimeHint}</Hint>}
        {isMissing && <Hint style={styles.hint}>{importStrings.missingHint}</Hint>}
      </View>
    </View>
  );
}

function GroupCheckbox({ title, counts, onToggle }) {
  const { selectableCount, selectedCount, existingCount, unmappedCount } = counts;
  const description = joinDetails(
    selectableCount > 0 && importStrings.selectedCount(selectedCount, selectableCount),
    existingCount > 0 && importStrings.existingCount(existingCount),
    unmappedCount > 0 && importStrings.allDayCount(unmappedCount),
  );
  const rowProps = { title, description, style: styles.checkbox };

  if (selectableCount === 0) {
    return <ListRow leading={<InactiveMark isExisting={unmappedCount === 0} />} {...rowProps} />;
  }
  const isMixed = selectedCount > 0 && selectedCount < selectableCount;
  return (
    <CheckboxRow
      isSelected={isMixed ? 'mixed' : selectedCount > 0}
      {...(isMixed && { leading: <Icon name="minus-box" color="primary" /> })}
      onPress={onToggle}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.xs },
  heading: { flexDirection: 'row', alignItems: 'center' },
  checkbox: { flex: 1 },
  details: { alignItems: 'flex-start', marginLeft: ICON_SIZE.lg + SPACING.md },
  hint: { marginBottom: SPACING.sm },
});
