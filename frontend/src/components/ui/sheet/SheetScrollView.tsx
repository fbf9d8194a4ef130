import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, TextInput, View, type LayoutChangeEvent } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { borderWidths, createThemedStyles, spacing } from '../../../theme';

/** Leaves room for the error or hint under the focused input. */
const FOCUSED_INPUT_MARGIN = spacing.xxxl;

/** The keyboard shrinks a tall sheet, so each new height scrolls the focused input back into view. */
export function SheetScrollView({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setViewportHeight(Math.ceil(layout.height));
    if (!contentRef.current || !KeyboardController.isVisible()) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = Math.min(top, top + height + FOCUSED_INPUT_MARGIN - layout.height);
      scrollViewRef.current?.scrollTo({ y: Math.max(offset, 0), animated: false });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onLayout={handleLayout}
      onContentSizeChange={(_width, height) => setContentHeight(Math.floor(height))}
      style={contentHeight > viewportHeight && styles.overflowing}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The rule shows that the content continues under the footer.
  overflowing: { borderBottomWidth: borderWidths.regular, borderBottomColor: colors.border },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingTop: spacing.xs, paddingBottom: spacing.md },
}));
