import { Button } from './Button.js';

/** The destructive action at the end of a form. */
export function DeleteButton(props) {
  return <Button variant="destructiveText" icon="trash-can-outline" {...props} />;
}
