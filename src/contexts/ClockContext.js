import { createContext, useContext, useEffect, useState } from 'react';
import { toLocalDate } from '../domain/dates.js';
import { MILLISECONDS_PER_MINUTE } from '../domain/times.js';
import { useResumeEffect } from '../hooks/useResumeEffect.js';
import { useServices } from './ServicesContext.js';

const NowContext = createContext(null);
const TodayContext = createContext(null);

/** Ticks on every minute boundary, which includes midnight and each shift's end, and on resume. */
export function ClockProvider({ children }) {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.getNow);

  useResumeEffect(() => setNow(clock.getNow()));

  useEffect(() => {
    const delay = MILLISECONDS_PER_MINUTE - (now % MILLISECONDS_PER_MINUTE);
    const timeoutId = setTimeout(() => setNow(clock.getNow()), delay);
    return () => clearTimeout(timeoutId);
  }, [clock, now]);

  return (
    <TodayContext value={toLocalDate(now)}>
      <NowContext value={now}>{children}</NowContext>
    </TodayContext>
  );
}

/** Returns epoch milliseconds. The caller renders again every minute. */
export function useNow() {
  return useContext(NowContext);
}

/** Returns the date in device time. The caller renders again only when it changes. */
export function useToday() {
  return useContext(TodayContext);
}
