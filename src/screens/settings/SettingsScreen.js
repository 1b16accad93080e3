import { version } from '../../../package.json';
import { Card } from '../../components/Card.js';
import { Hint } from '../../components/Hint.js';
import { ListRow } from '../../components/ListRow.js';
import { ScrollContent } from '../../components/ScrollContent.js';
import { TabScreen } from '../../components/TabScreen.js';
import { useSchedule } from '../../contexts/DataContext.js';
import { listActiveWorkplaces } from '../../domain/workplaces/workplaceQueries.js';
import { settingsStrings } from '../../i18n/settingsStrings.js';
import { workplaceStrings } from '../../i18n/workplaceStrings.js';
import { DataCard } from './DataCard.js';
import { PreferencesCard } from './PreferencesCard.js';

export function SettingsScreen({ navigation }) {
  const workplaceNames = listActiveWorkplaces(useSchedule()).map((workplace) => workplace.name);

  return (
    <TabScreen title={settingsStrings.title}>
      <ScrollContent>
        <Card isList>
          <ListRow
            icon="hospital-building"
            title={workplaceStrings.listTitle}
            description={settingsStrings.workplaceSummary(workplaceNames)}
            onPress={() => navigation.navigate('Workplaces')}
          />
        </Card>
        <PreferencesCard />
        <DataCard />
        <Card isList>
          <ListRow
            icon="shield-lock-outline"
            title={settingsStrings.privacy}
            description={settingsStrings.privacyStatement}
          />
        </Card>
        <Hint isCentered>{settingsStrings.version(version)}</Hint>
      </ScrollContent>
    </TabScreen>
  );
}
