import { useDeferredValue } from 'react';

/** Mounts `children` at low priority after the first frame. For content below the fold. */
export function Deferred({ children }) {
  return useDeferredValue(true, false) ? children : null;
}
