import { createContext, useContext } from "react";

/** Holds the services that the entry point passed to <App>. */
export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}
