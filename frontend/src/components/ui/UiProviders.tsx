import type { ReactElement, ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { AppearanceProviders } from './AppearanceProviders';
import { ToastProvider } from './ToastProvider';

/** Only sheets use Gesture Handler, so SheetWindow supplies its root view and launch does not load the library. */
export function UiProviders({ children }: { children: ReactNode }): ReactElement {
  return (
    <AppearanceProviders>
      <KeyboardProvider>
        <ToastProvider>{children}</ToastProvider>
      </KeyboardProvider>
    </AppearanceProviders>
  );
}
