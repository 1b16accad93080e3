import { useMemo } from 'react';
import { ActionButton } from '../../components/ActionButton.js';
import { Button } from '../../components/Button.js';
import { CardList } from '../../components/CardList.js';
import { EmptyState } from '../../components/EmptyState.js';
import { TabScreen } from '../../components/TabScreen.js';
import { useNow } from '../../contexts/ClockContext.js';
import { useSchedule } from '../../contexts/DataContext.js';
import { findNextShift } from '../../domain/rotations/rotationQueries.js';
import { useEditorNavigation } from '../../hooks/useEditorNavigation.js';
import { commonStrings } from '../../i18n/commonStrings.js';
import { rotationStrings } from '../../i18n/rotationStrings.js';
import { RotationCard } from './RotationCard.js';

export function RotationsScreen() {
  const schedule = useSchedule();
  const now = useNow();
  const openEditor = useEditorNavigation();
  const items = useMemo(() => listRotationItems(schedule, now), [schedule, now]);
  const newButtonProps = {
    icon: 'plus',
    label: rotationStrings.newTitle,
    onPress: () => openEditor('RotationEditor'),
  };

  return (
    <TabScreen title={commonStrings.tabs.Rotations}>
      {items.length === 0 ? (
        <EmptyState
          icon="calendar-sync-outline"
          title={rotationStrings.emptyTitle}
          message={rotationStrings.emptyMessage}
        >
          <Button {...newButtonProps} />
        </EmptyState>
      ) : (
        <>
          <CardList
            hasFloatingButton
            data={items}
            keyExtractor={({ rotation }) => rotation.id}
            renderItem={({ item }) => (
              <RotationCard
                {...item}
                onPress={() => openEditor('RotationEditor', { rotationId: item.rotation.id })}
              />
            )}
          />
          <ActionButton isFloating {...newButtonProps} />
        </>
      )}
    </TabScreen>
  );
}

/** Returns `{ rotation, nextShift }` for each rotation, with the ended ones last. */
function listRotationItems(schedule, now) {
  const items = schedule.rotations.map((rotation) => ({
    rotation,
    nextShift: findNextShift(schedule, rotation, now),
  }));
  return [...items.filter((item) => item.nextShift), ...items.filter((item) => !item.nextShift)];
}
