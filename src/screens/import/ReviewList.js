import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { CardList } from '../../components/CardList.js';
import { RADIUS, SPACING } from '../../constants/tokens.js';
import { isItemSelected, toggleItems } from '../../domain/import/importSelection.js';
import { toggleItem } from '../../domain/records.js';
import { GroupRow } from './GroupRow.js';
import { useImportDraft } from './ImportDraftContext.js';
import { ItemRow } from './ItemRow.js';
import { UnreadableHeading, UnreadableRow } from './UnreadableRows.js';

/** A longer review starts with its groups collapsed, so that every title is within reach. */
const MAX_EXPANDED_ITEM_COUNT = 60;

/**
 * Draws each group as a card. All cards' rows form one virtualized list, as a group can be huge.
 */
export function ReviewList({ groups, workplace, header, onEditType }) {
  const { colors } = useTheme();
  const { calendar, choices, selection, setSelection } = useImportDraft();
  const [expandedKeys, setExpandedKeys] = useState(() => listInitiallyExpandedKeys(groups));
  const rows = useMemo(
    () => listRows(groups, expandedKeys, calendar.errors),
    [groups, expandedKeys, calendar],
  );
  const handleToggle = (items) => setSelection((current) => toggleItems(current, items));

  const renderers = {
    group: ({ group }) => (
      <GroupRow
        group={group}
        selection={selection}
        hasChoice={choices.get(group.key) !== undefined}
        isExpanded={expandedKeys.includes(group.key)}
        onToggle={() => handleToggle(group.items)}
        onExpand={() => setExpandedKeys((keys) => toggleItem(keys, group.key))}
        onEditType={() => onEditType(group)}
      />
    ),
    item: ({ item }) => (
      <ItemRow
        item={item}
        workplace={workplace}
        isSelected={isItemSelected(item, selection)}
        onToggle={() => handleToggle([item])}
      />
    ),
    errorHeading: () => <UnreadableHeading count={calendar.errors.length} />,
    error: ({ error }) => <UnreadableRow error={error} />,
  };

  function renderRow({ item: row, index }) {
    const nextRow = rows[index + 1];
    return (
      <View
        style={[
          styles.row,
          isHeading(row) ? styles.firstRow : styles.laterRow,
          (!nextRow || isHeading(nextRow)) && styles.lastRow,
          { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        ]}
      >
        {renderers[row.kind](row)}
      </View>
    );
  }

  return (
    <CardList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => `${row.kind}|${row.key}`}
      getItemType={(row) => row.kind}
      ListHeaderComponent={header}
      ItemSeparatorComponent={null}
    />
  );
}

function listInitiallyExpandedKeys(groups) {
  const itemCount = groups.reduce((count, group) => count + group.items.length, 0);
  return itemCount > MAX_EXPANDED_ITEM_COUNT ? [] : groups.map((group) => group.key);
}

function listRows(groups, expandedKeys, errors) {
  const groupRows = groups.flatMap((group) => {
    const items = expandedKeys.includes(group.key) ? group.items : [];
    const itemRows = items.map((item) => ({ kind: 'item', key: item.key, item }));
    return [{ kind: 'group', key: group.key, group }, ...itemRows];
  });
  if (errors.length === 0) return groupRows;
  const errorRows = errors.map((error, index) => ({ kind: 'error', key: index, error }));
  return [...groupRows, { kind: 'errorHeading', key: 0 }, ...errorRows];
}

function isHeading(row) {
  return row.kind === 'group' || row.kind === 'errorHeading';
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg },
  firstRow: {
    marginTop: SPACING.md,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
  },
  laterRow: { borderTopWidth: StyleSheet.hairlineWidth },
  lastRow: { borderBottomLeftRadius: RADIUS.lg, borderBottomRightRadius: RADIUS.lg },
});
