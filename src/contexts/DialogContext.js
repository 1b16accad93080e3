import { createContext, useCallback, useContext, useState } from 'react';
import { Keyboard } from 'react-native';
import { ChoiceDialog } from '../components/ChoiceDialog.js';

const DialogContext = createContext(null);

export function DialogProvider({ children }) {
  const [request, setRequest] = useState(null);

  const showDialog = useCallback((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ options, resolve }));
  }, []);

  function handleChoose(value) {
    setRequest(null);
    request.resolve(value);
  }

  return (
    <DialogContext value={showDialog}>
      {children}
      {request && <ChoiceDialog {...request.options} onChoose={handleChoose} />}
    </DialogContext>
  );
}

/**
 * Returns `showDialog({ title, message, choices, cancelLabel })`, where a choice is
 * `{ value, label, variant }`. It resolves to the chosen value, or to null when cancelled.
 */
export function useDialog() {
  return useContext(DialogContext);
}
