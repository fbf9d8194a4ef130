import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';
import { playErrorHaptic } from './haptics';
import { createToastStore, ToastStoreContext, useToastStore, type ToastOptions } from './toast/toastStore';
import { ToastViewport } from './toast/ToastViewport';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [store] = useState(createToastStore);
  const { toast, dismissToast } = useStore(store);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const isError = toast.tone === 'danger';
    if (isError) playErrorHaptic();
    const timeoutId = setTimeout(dismissToast, isError || toast.action ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast, dismissToast]);

  return (
    <ToastStoreContext value={store}>
      {children}
      <ToastViewport edge="bottom" />
    </ToastStoreContext>
  );
}

/** `showToast` is stable, and replaces the toast that is showing. */
export function useToast(): { showToast: (toast: ToastOptions) => void } {
  return useToastStore().getInitialState();
}
