import { createContext } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { useRequiredContext } from '../../../contexts/useRequiredContext';
import type { ButtonAction } from '../Button';

export interface ToastOptions {
  message: string;
  tone?: 'neutral' | 'success' | 'danger';
  /** Such as Undo. Pressing it also dismisses the toast. */
  action?: ButtonAction;
}

interface ToastState {
  toast: ToastOptions | null;
  /** In mount order. Only the last viewport draws the toast, because an open sheet covers the earlier ones. */
  viewportIds: string[];
  showToast(toast: ToastOptions): void;
  dismissToast(): void;
  /** Returns the function that unregisters the viewport. */
  registerViewport(viewportId: string): () => void;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>((setState) => ({
    toast: null,
    viewportIds: [],
    showToast: (toast) => setState({ toast }),
    dismissToast: () => setState({ toast: null }),
    registerViewport: (viewportId) => {
      setState(({ viewportIds }) => ({ viewportIds: [...viewportIds, viewportId] }));
      return () => setState(({ viewportIds }) => ({ viewportIds: viewportIds.filter((id) => id !== viewportId) }));
    },
  }));
}

export const ToastStoreContext = createContext<StoreApi<ToastState> | null>(null);

export function useToastStore(): StoreApi<ToastState> {
  return useRequiredContext(ToastStoreContext, 'ToastStoreContext');
}
