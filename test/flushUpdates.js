import { act } from '@testing-library/react-native';

/** Longer than any transition, and shorter than a toast's visibility. */
const TRANSITION_MILLISECONDS = 400;

/** Runs `action`, then lets promises, renders and transitions finish. */
export async function flushUpdates(action) {
  await act(async () => {
    action?.();
  });
  await advanceTime(TRANSITION_MILLISECONDS);
}

export async function advanceTime(milliseconds) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}
