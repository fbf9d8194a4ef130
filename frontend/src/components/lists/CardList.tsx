import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRefresh } from '../../data/core/useConnection';
import { spacing } from '../../theme';
import { RefreshControl } from '../ui/RefreshControl';

// By default FlashList scrolls past a card that is inserted at the top, which is where new and urgent cards appear.
const SCROLL_ANCHORING = { disabled: true };

function CardSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

interface CardListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** A virtualised list with the padding, card spacing and pull-to-refresh of a screen. */
export function CardList<Item>({ contentContainerStyle, ...props }: CardListProps<Item>): ReactElement {
  const { isRefreshing, onRefresh } = useRefresh();
  return (
    <FlashList
      contentContainerStyle={[styles.content, contentContainerStyle]}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponentStyle={styles.footer}
      ItemSeparatorComponent={CardSeparator}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
  separator: { height: spacing.md },
});
