import { createContext, useContext } from 'react';

/** Holds the result of `createServices`. */
export const ServicesContext = createContext(null);

/** Returns the services that the entry point handed to App. */
export function useServices() {
  return useContext(ServicesContext);
}
