import { createContext, useContext, useState } from "react";
import { createObservable } from "../utils/createObservable";

const ToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [currentToast] = useState(() => createObservable(null));
  return <ToastContext value={currentToast}>{children}</ToastContext>;
}

/** Returns the observable that holds the visible toast, or null. */
export function useCurrentToast() {
  return useContext(ToastContext);
}

/** Returns showToast({ icon, title, message, tone }). */
export function useShowToast() {
  return useCurrentToast().setValue;
}
