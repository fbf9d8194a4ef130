import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRefresh } from '../../../data/core/useConnection';
import { spacing } from '../../../theme';
import { RefreshControl } from '../../ui/RefreshControl';
import { RefreshableContent } from './RefreshableContent';

// By default FlashList keeps the first visible card in place, which would hide a better match inserted above it.
const SCROLL_ANCHORING = { disabled: true };

interface JobListProps<Item> extends Pick<FlashListProps<Item>, 'renderItem' | 'keyExtractor'> {
  items: readonly Item[];
  emptyState: ReactElement;
  /** The list scrolls to its top when this value changes. */
  scrollResetKey?: string;
  hasTopPadding?: boolean;
}

/** A virtualised list of cards. Pull-to-refresh also works on its empty state. */
export function JobList<Item>({
  items,
  emptyState,
  scrollResetKey,
  hasTopPadding = true,
  ...listProps
}: JobListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  const { isRefreshing, onRefresh } = useRefresh();
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  if (items.length === 0) return <RefreshableContent>{emptyState}</RefreshableContent>;
  return (
    <FlashList
      ref={listRef}
      testID="job-list"
      data={items}
      ItemSeparatorComponent={Separator}
      refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={hasTopPadding ? styles.content : styles.contentWithoutTopPadding}
      {...listProps}
    />
  );
}

function Separator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  contentWithoutTopPadding: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  separator: { height: spacing.md },
});
