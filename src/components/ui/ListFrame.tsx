import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/hooks/device/useDeviceState';
import { useRefresh } from '@/hooks/ui/useRefresh';
import type { LoadState } from '@/types/loadState';

import { BottomInset } from './BottomInset';
import { FooterBar } from './FooterBar';
import { LastUpdated, OfflineBanner } from './LastUpdated';
import { LoadBoundary } from './LoadBoundary';

const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 8 };
// Anchoring to a visible row would move the list whenever a filter changes.
const SCROLL_ANCHORING = { disabled: true };

interface ListFrameProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'getItemType' | 'stickyHeaderIndices'
> {
  items: Item[];
  loadState: LoadState;
  /** Filters and banners. They scroll with the list, so that large text leaves room for the rows. */
  header?: ReactNode;
  /** Shown when the data is ready and `items` is empty. */
  emptyView: ReactNode;
  /** Buttons fixed below the list. */
  footer?: ReactNode;
  /** Content that scrolls after the last item. */
  children?: ReactNode;
}

/** A virtualised list with pull to refresh and the loading, error, empty and offline states. */
export function ListFrame<Item>({
  items,
  loadState,
  header,
  emptyView,
  footer,
  children,
  ...listProps
}: ListFrameProps<Item>): ReactNode {
  const isOnline = useIsOnline();
  const { isRefreshing, startRefresh } = useRefresh(loadState);
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);

  return (
    <View className="flex-1">
      <FlashList
        ref={listRef}
        data={items}
        refreshing={isRefreshing}
        onRefresh={startRefresh}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        contentContainerStyle={CONTENT_STYLE}
        ListHeaderComponent={
          <View className={header || !isOnline ? 'gap-3 pb-3 pt-1' : 'pt-1'}>
            <OfflineBanner loadState={loadState} />
            {header}
          </View>
        }
        ListEmptyComponent={<LoadBoundary loadState={loadState}>{emptyView}</LoadBoundary>}
        ListFooterComponent={
          <View>
            {children}
            {isOnline && items.length > 0 && <LastUpdated loadState={loadState} />}
            {!footer && <BottomInset />}
          </View>
        }
        {...listProps}
      />
      {footer ? <FooterBar>{footer}</FooterBar> : null}
    </View>
  );
}
