import { StackScreen } from '../../components/StackScreen.js';

export function ImportScreen() {
  return <StackScreen />;
}
