import { TabScreen } from '../../components/TabScreen.js';
import { commonStrings } from '../../i18n/commonStrings.js';

export function RotationsScreen() {
  return <TabScreen title={commonStrings.tabs.Rotations} />;
}
