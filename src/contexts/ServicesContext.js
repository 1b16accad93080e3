import { createContext, useContext } from 'react';

/** Holds the device services that the entry point passes to `<App>`; see docs/architecture.md. */
export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}
