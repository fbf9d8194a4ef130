import { useScrollToTop } from '@react-navigation/native';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';
import { CardList } from '../../lists/CardList';
import { RefreshableContent } from '../../lists/RefreshableContent';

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
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  if (items.length === 0) return <RefreshableContent>{emptyState}</RefreshableContent>;
  return (
    <CardList
      ref={listRef}
      testID="job-list"
      data={items}

      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={!hasTopPadding && styles.withoutTopPadding}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ withoutTopPadding: { paddingTop: spacing.none } });
