import { useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { SPACING } from '../constants/tokens.js';
import { useSchedule } from '../contexts/DataContext.js';
import { listActiveWorkplaces } from '../domain/workplaces/workplaceQueries.js';
import { commonStrings } from '../i18n/commonStrings.js';
import { Chip } from './Chip.js';

/**
 * Picks an active workplace by id. With `hasAllOption`, null stands for all of them. The row
 * scrolls from edge to edge, so its parent must have the screen's horizontal padding.
 */
export function WorkplaceChips({ value, onChange, hasAllOption }) {
  const workplaces = listActiveWorkplaces(useSchedule());
  const { width: windowWidth } = useWindowDimensions();
  const scrollRef = useRef(null);

  function scrollToChip({ nativeEvent: { layout } }) {
    const overflow = layout.x + layout.width + SPACING.xxl - windowWidth;
    if (overflow > 0) scrollRef.current?.scrollTo({ x: overflow, animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      role="radiogroup"
      aria-label={commonStrings.workplace}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {hasAllOption && (
        <Chip
          label={commonStrings.all}
          aria-label={commonStrings.allWorkplaces}
          isSelected={value === null}
          onPress={() => onChange(null)}
        />
      )}
      {workplaces.map(({ id, name, color }) => (
        <Chip
          key={id}
          label={name}
          dotColor={color}
          isSelected={id === value}
          onPress={() => onChange(id)}
          onLayout={id === value ? scrollToChip : undefined}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
