import { useRef } from 'react';

/**
 * Wraps the async `task` so that a call made while an earlier one is pending does nothing and
 * resolves to null. A second tap can arrive before a disabled state has rendered.
 */
export function useSingleFlight(task) {
  const isPendingRef = useRef(false);

  return async function runTask(...parameters) {
    if (isPendingRef.current) return null;
    isPendingRef.current = true;
    try {
      return await task(...parameters);
    } finally {
      isPendingRef.current = false;
    }
  };
}
