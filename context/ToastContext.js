import { createContext, useContext, useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { DURATIONS_MS } from "../constants/durations";
import { createObservable } from "../utils/createObservable";

const ToastContext = createContext(null);

/** Holds the current toast, announces it to screen readers, and removes it after its duration. */
export function ToastProvider({ children }) {
  const [currentToast] = useState(() => createObservable(null));

  useEffect(() => {
    let timeoutId;
    const unsubscribe = currentToast.subscribe((toast) => {
      clearTimeout(timeoutId);
      if (!toast) return;
      const { title, message, onUndo } = toast;
      AccessibilityInfo.announceForAccessibility([title, message].filter(Boolean).join(". "));
      const durationMs = message || onUndo ? DURATIONS_MS.longToast : DURATIONS_MS.toast;
      timeoutId = setTimeout(() => currentToast.setValue(null), durationMs);
    });
    return () => {
      unsubscribe();
      clearTimeout(timeoutId);
    };
  }, [currentToast]);

  return <ToastContext value={currentToast}>{children}</ToastContext>;
}

/** Returns the observable that holds the visible toast, or null. */
export function useCurrentToast() {
  return useContext(ToastContext);
}

/** Returns showToast({ icon, title, message, tone, onUndo }). A TV shows no Undo button. */
export function useShowToast() {
  return useCurrentToast().setValue;
}
