import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDialog } from '../contexts/DialogContext.js';
import { commonStrings } from '../i18n/commonStrings.js';

/**
 * Asks before the screen closes while `isDirty`. Returns `leaveForm(navigate)`, which leaves
 * without asking, at most once; `navigate` defaults to going back.
 */
export function useDiscardGuard(isDirty) {
  const navigation = useNavigation();
  const showDialog = useDialog();
  const isLeavingRef = useRef(false);

  function confirmDiscard() {
    return showDialog({
      title: commonStrings.discardTitle,
      message: commonStrings.discardMessage,
      choices: [{ value: true, label: commonStrings.discard, variant: 'destructive' }],
      cancelLabel: commonStrings.keepEditing,
    });
  }

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeavingRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return function leaveForm(navigate = navigation.goBack) {
    if (isLeavingRef.current) return;
    isLeavingRef.current = true;
    navigate();
  };
}
