import { Button } from '../../components/Button.js';
import { ScrollContent } from '../../components/ScrollContent.js';
import { StackScreen } from '../../components/StackScreen.js';
import { useCloseScreen } from '../../hooks/useCloseScreen.js';
import { commonStrings } from '../../i18n/commonStrings.js';

/** An editor screen with no fields of its own; Done only goes back. */
export function DraftListScreen({ title, children }) {
  const closeScreen = useCloseScreen();
  return (
    <StackScreen title={title} footer={<Button label={commonStrings.done} onPress={closeScreen} />}>
      <ScrollContent>{children}</ScrollContent>
    </StackScreen>
  );
}
