import { createContext } from 'react';
import type { View } from 'react-native';

export interface SheetErrors {
  /** A ref callback for the view of a field's error. Returns the function that unregisters the view. */
  registerError(view: View): () => void;
  scrollToFirstError(): Promise<void>;
}

/** Null outside a scrollable sheet. */
export const SheetErrorsContext = createContext<SheetErrors | null>(null);
