import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

interface SheetWindowProps {
  title: string;
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * Draws `children` above the whole app. On iOS a Modal is a presented view controller, and UIKit refuses a second
 * presentation (another sheet, a picker or the share sheet) until the first is dismissed. An overlay presents nothing.
 */
export function SheetWindow({ title, onRequestClose, children }: SheetWindowProps): ReactElement {
  const content = <GestureHandlerRootView style={StyleSheet.absoluteFill}>{children}</GestureHandlerRootView>;
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal aria-label={title} transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onRequestClose}>
      {content}
    </Modal>
  );
}
