import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme';

const INITIAL_ITEM_COUNT = 3;

/** Stacks as many of `items` as reach the bottom of the window. On a phone, measuring ends before the first frame. */
export function VisibleItems({ items }: { items: ReactElement[] }): ReactElement {
  const { height: windowHeight } = useWindowDimensions();
  const stackRef = useRef<View>(null);
  const [itemCount, setItemCount] = useState(INITIAL_ITEM_COUNT);

  useLayoutEffect(() => {
    stackRef.current?.measure((_x, _y, _width, height, _pageX, pageY) => {
      if (pageY + height < windowHeight && itemCount < items.length) setItemCount(itemCount + 1);
    });
  }, [itemCount, items.length, windowHeight]);

  return (
    <View ref={stackRef} style={styles.stack}>
      {items.slice(0, itemCount)}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: spacing.md } });
