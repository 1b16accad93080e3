import { StackScreen } from '../../components/StackScreen.js';

export function RotationEditorScreen() {
  return <StackScreen />;
}
