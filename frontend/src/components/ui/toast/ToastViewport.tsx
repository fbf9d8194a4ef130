import { useEffect, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { sizes, spacing } from '../../../theme';
import { ToastMessage } from './ToastMessage';
import { useToastStore } from './toastStore';

/** Clears the tab bar and a footer with one row of buttons. */
const BOTTOM_OFFSET = sizes.control + spacing.xxxl + spacing.xs;

export function ToastViewport({ edge }: { edge: 'top' | 'bottom' }): ReactElement | null {
  const viewportId = useId();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const { toast, viewportIds, dismissToast, registerViewport } = useStore(useToastStore());

  useEffect(() => registerViewport(viewportId), [registerViewport, viewportId]);

  if (!toast || viewportIds.at(-1) !== viewportId) return null;
  const position =
    edge === 'top'
      ? { top: insets.top + spacing.sm }
      : { bottom: Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET };
  return (
    <View style={[styles.viewport, position]}>
      <ToastMessage {...toast} onDismiss={dismissToast} />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'box-none' },
});
