import { createContext, useContext } from "react";

/** Holds the focus scope of the enclosing screen or dialog. */
export const FocusScopeContext = createContext(null);

export function useFocusScope() {
  return useContext(FocusScopeContext);
}
