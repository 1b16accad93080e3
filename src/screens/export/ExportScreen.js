import { StackScreen } from '../../components/StackScreen.js';

export function ExportScreen() {
  return <StackScreen />;
}
