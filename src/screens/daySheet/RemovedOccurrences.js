import { Card } from '../../components/Card.js';
import { useSchedule } from '../../contexts/DataContext.js';
import { useWorkplaceFilter } from '../../contexts/SelectionContext.js';
import { listRemovedOccurrences } from '../../domain/rotations/removedOccurrences.js';
import { findWorkplace } from '../../domain/workplaces/workplaceQueries.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { daySheetStrings } from '../../i18n/daySheetStrings.js';
import { getWorkplaceName } from '../../i18n/shiftStrings.js';
import { RotationResetRow } from './RotationResetRow.js';

/** Marks each rotation shift that was deleted from `date` or moved away from it. */
export function RemovedOccurrences({ date }) {
  const schedule = useSchedule();
  const workplaceId = useWorkplaceFilter();
  const { formatDate } = useFormatters();

  return listRemovedOccurrences(schedule, date)
    .filter(({ rotation }) => workplaceId === null || rotation.workplaceId === workplaceId)
    .map(({ rotation, movedToDate }) => {
      const workplaceName = getWorkplaceName(findWorkplace(schedule, rotation.workplaceId));
      const message = movedToDate
        ? daySheetStrings.movedRotationShift(workplaceName, formatDate(movedToDate))
        : daySheetStrings.skippedRotationShift(workplaceName);
      return (
        <Card key={rotation.id} isList>
          <RotationResetRow message={message} rotationId={rotation.id} date={date} />
        </Card>
      );
    });
}
