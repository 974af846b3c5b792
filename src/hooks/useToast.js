import { createContext, useContext } from 'react';

/** Holds `showToast`; provided by ToastProvider. */
export const ToastContext = createContext(null);

/**
 * Returns a function that shows and announces a short message.
 * @returns {(message: string, options?: { tone?: 'success'|'danger', action?: { label: string, onPress: () => void } }) => void}
 */
export function useToast() {
  return useContext(ToastContext);
}
