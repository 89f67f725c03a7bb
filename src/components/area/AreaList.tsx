import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { RefreshControl } from 'react-native';

import { useRefresh } from '~/hooks/useRefresh';
import { useTheme } from '~/theme/theme';

/** A tab's list, with pull to refresh. A tap on the active tab scrolls it to the top. */
export function AreaList<TItem>(props: FlashListProps<TItem>) {
  const listRef = useRef<FlashListRef<TItem>>(null);
  const { colors } = useTheme();
  const { isRefreshing, refresh } = useRefresh();
  useScrollToTop(listRef);

  return (
    <FlashList
      ref={listRef}
      // Sorting a tie moves rows; the scroll offset must not follow them.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refresh}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.surface}
        />
      }
      {...props}
    />
  );
}
