import { useScrollToTop } from '@react-navigation/native';
import {
  FlashList,
  useFlashListContext,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useRef, useState, type ReactNode, type RefObject } from 'react';
import { RefreshControl, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../config/layout';
import { useAction } from '../../hooks/useAction';
import { useTheme } from '../../hooks/useTheme';

export interface ListProps<Item> extends Pick<
  FlashListProps<Item>,
  'getItemType' | 'onEndReached' | 'extraData'
> {
  ref?: RefObject<FlashListRef<Item> | null>;
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown under `header` when there are no items. */
  empty?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  bottomPadding?: number;
}

/** A virtualised list with the gutter, gaps between items, and pull to refresh. */
export function List<Item>({ ref, ...props }: ListProps<Item>) {
  const { items, getKey, renderItem, header, footer, empty, onRefresh, bottomPadding, ...rest } =
    props;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [refresh, isRefreshing] = useAction(async () => onRefresh?.());
  const generation = useGeneration(items.length === 0);
  const ownRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? ownRef;
  useScrollToTop(listRef);

  return (
    <FlashList
      {...rest}
      ref={listRef}
      data={items}
      CellRendererComponent={Cell}
      keyExtractor={getKey}
      getItemType={(item, index) => `${generation}:${props.getItemType?.(item, index)}`}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      ListHeaderComponent={header ? <View style={styles.item}>{header}</View> : null}
      ListFooterComponent={<>{footer}</>}
      ListEmptyComponent={<>{empty}</>}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refresh}
            tintColor={colors.primary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.surface}
          />
        )
      }
      // On by default, which would keep an item that is added at the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      // Lets a hardware keyboard scroll a list that holds no control.
      tabIndex={0}
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        // Lets an empty state centre itself.
        flexGrow: 1,
        paddingHorizontal: spacing.gutter,
        paddingBottom: bottomPadding ?? insets.bottom + spacing.smallGap,
      }}
    />
  );
}

/**
 * Counts the changes of `isEmpty`. FlashList estimates heights by item type, and a hidden screen's
 * rows can measure 0. A list that is then emptied and refilled renders no row unless its types
 * are new.
 */
function useGeneration(isEmpty: boolean): number {
  const [state, setState] = useState({ isEmpty, generation: 0 });
  if (state.isEmpty !== isEmpty) setState({ isEmpty, generation: state.generation + 1 });
  return state.generation;
}

/** FlashList throws on a late layout event from a row that the list no longer has. */
function Cell({ index, onLayout, ...props }: ViewProps & { index: number }) {
  const list = useFlashListContext();
  return (
    <View {...props} onLayout={(event) => list?.getRef()?.getLayout(index) && onLayout?.(event)} />
  );
}

const styles = StyleSheet.create({ item: { gap: spacing.gap, paddingBottom: spacing.gap } });
