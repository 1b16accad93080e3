import { Overlay } from './Overlay.js';
import { Sheet } from './Sheet.js';

/** A Sheet above all screens, shown while it is mounted. */
export function ModalSheet(props) {
  return (
    <Overlay onDismiss={props.onDismiss}>
      <Sheet {...props} />
    </Overlay>
  );
}
