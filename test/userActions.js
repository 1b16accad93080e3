// Controls are found by accessibility label: a whole string, or a RegExp.
import { fireEvent, screen } from '@testing-library/react-native';
import { flushUpdates } from './flushUpdates.js';

/** Presses each control in turn. */
export async function press(...labels) {
  for (const label of labels) {
    const control = screen.getByLabelText(label);
    await flushUpdates(() => fireEvent.press(control));
  }
}

/** Presses all controls before the app can render or save in between. */
export async function pressRapidly(...labels) {
  const controls = labels.map((label) => screen.getByLabelText(label));
  await flushUpdates(() => controls.forEach((control) => fireEvent.press(control)));
}

export async function fillField(label, text) {
  const input = screen.getByLabelText(label);
  await flushUpdates(() => fireEvent.changeText(input, text));
}

/** Opens the date or time picker through the control `label`, and confirms `value`. */
export async function pickValue(label, value) {
  await press(label);
  const picker = screen.getByTestId('date-time-picker');
  await flushUpdates(() => fireEvent(picker, 'confirm', value));
}
