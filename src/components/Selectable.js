import { useServices } from '../contexts/ServicesContext.js';
import { Touchable } from './Touchable.js';

/** A radio button, checkbox or switch of any appearance, with a haptic on selection. */
export function Selectable({ role = 'radio', isSelected, onPress, ...props }) {
  const { playSelectionHaptic } = useServices();

  function handlePress() {
    playSelectionHaptic();
    onPress();
  }

  return <Touchable role={role} aria-checked={isSelected} onPress={handlePress} {...props} />;
}
