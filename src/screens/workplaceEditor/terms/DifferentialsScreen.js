import { Card } from '../../../components/Card.js';
import { Hint } from '../../../components/Hint.js';
import { ListRow } from '../../../components/ListRow.js';
import { useServices } from '../../../contexts/ServicesContext.js';
import { joinDetails } from '../../../i18n/formatText.js';
import { differentialStrings } from '../../../i18n/termsStrings.js';
import { DraftListScreen } from '../DraftListScreen.js';
import { useDraftTerms } from '../WorkplaceDraftContext.js';
import { useTermsSummaries } from './useTermsSummaries.js';

const PRESET_WINDOWS = {
  weekend: { startWeekday: 6, startTime: '00:00', endWeekday: 1, endTime: '00:00' },
  longWeekend: { startWeekday: 5, startTime: '23:00', endWeekday: 0, endTime: '23:00' },
  evening: { startWeekday: null, startTime: '15:00', endWeekday: null, endTime: '23:00' },
};

export function DifferentialsScreen({ navigation, route }) {
  const { termsIndex } = route.params;
  const { createId } = useServices();
  const { differentials } = useDraftTerms(termsIndex).terms;
  const { describeAmount, describeWindow } = useTermsSummaries();
  const openEditor = (differential) =>
    navigation.navigate('Differential', { termsIndex, differential });

  function handleAdd(presetKey) {
    const name = differentialStrings.presetNames[presetKey];
    openEditor({
      id: createId(),
      name,
      kind: 'perHour',
      amount: '0',
      ...PRESET_WINDOWS[presetKey],
    });
  }

  return (
    <DraftListScreen title={differentialStrings.title}>
      {differentials.length > 0 && (
        <Card isList>
          {differentials.map((differential) => (
            <ListRow
              key={differential.id}
              title={differential.name}
              description={joinDetails(describeAmount(differential), describeWindow(differential))}
              onPress={() => openEditor(differential)}
            />
          ))}
        </Card>
      )}
      <Card title={differentialStrings.addTitle} isList>
        {Object.entries(PRESET_WINDOWS).map(([presetKey, window]) => (
          <ListRow
            key={presetKey}
            icon="plus-circle-outline"
            title={differentialStrings.presetTitles[presetKey]}
            description={describeWindow(window)}
            onPress={() => handleAdd(presetKey)}
          />
        ))}
      </Card>
      <Hint isCentered>{differentialStrings.hint}</Hint>
    </DraftListScreen>
  );
}
