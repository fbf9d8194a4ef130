import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, TextInput, View, type LayoutChangeEvent } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { SheetErrorsContext, type SheetErrors } from '../../../contexts/SheetErrorsContext';
import { borderWidths, createThemedStyles, spacing } from '../../../theme';

/** Leaves room for the hint under the focused input. An error that starts within it belongs to that input. */
const FOCUSED_INPUT_MARGIN = spacing.xxxl;
const ERROR_MARGIN = spacing.sm;

interface VerticalBounds {
  top: number;
  bottom: number;
}

function measureBounds(view: Pick<View, 'measureLayout'>, content: View): Promise<VerticalBounds> {
  return new Promise((resolve) =>
    view.measureLayout(content, (_left, top, _width, height) => resolve({ top, bottom: top + height })),
  );
}

/** Returns the bounds of `views`, topmost first. */
async function measureAllBounds(views: Set<View>, content: View): Promise<VerticalBounds[]> {
  const bounds = await Promise.all([...views].map((view) => measureBounds(view, content)));
  return bounds.sort((first, second) => first.top - second.top);
}

/** Keeps the focused input in view when the keyboard shrinks the sheet, and lets a form scroll to its first error. */
export function SheetScrollView({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const errorViewsRef = useRef(new Set<View>());
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);

  const sheetErrors = useMemo<SheetErrors>(
    () => ({
      registerError(view) {
        errorViewsRef.current.add(view);
        return () => void errorViewsRef.current.delete(view);
      },
      async scrollToFirstError() {
        if (!contentRef.current) return;
        const [error] = await measureAllBounds(errorViewsRef.current, contentRef.current);
        if (!error) return;
        const offset = error.bottom + ERROR_MARGIN - viewportHeight;
        scrollViewRef.current?.scrollTo({ y: Math.max(offset, 0), animated: false });
      },
    }),
    [viewportHeight],
  );

  async function scrollToFocusedInput(height: number): Promise<void> {
    const content = contentRef.current;
    const focusedInput = TextInput.State.currentlyFocusedInput();
    if (!content || !focusedInput) return;
    const input = await measureBounds(focusedInput, content);
    const errors = await measureAllBounds(errorViewsRef.current, content);
    const error = errors.find(({ top }) => top >= input.bottom && top < input.bottom + FOCUSED_INPUT_MARGIN);
    const bottom = error ? error.bottom + ERROR_MARGIN : input.bottom + FOCUSED_INPUT_MARGIN;
    const offset = Math.min(input.top, bottom - height);
    scrollViewRef.current?.scrollTo({ y: Math.max(offset, 0), animated: false });
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setViewportHeight(Math.ceil(layout.height));
    if (KeyboardController.isVisible()) void scrollToFocusedInput(layout.height);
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
        <SheetErrorsContext value={sheetErrors}>{children}</SheetErrorsContext>
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The rule shows that the content continues under the footer.
  overflowing: { borderBottomWidth: borderWidths.regular, borderBottomColor: colors.border },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingTop: spacing.xs, paddingBottom: spacing.md },
}));
