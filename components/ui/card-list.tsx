import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Card } from "./card";
import { mergeClassNames } from "./class-names";
import { SyncRefreshControl } from "./sync-refresh-control";
import { Text } from "./text";

interface CardListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  emptyText: string;
  /** Cards above the rows, which scroll with them. */
  children: ReactNode;
}

/** A screen's virtualised list. Each row draws its own part of one card. */
export function CardList<Item>({
  items,
  getKey,
  renderRow,
  emptyText,
  children,
}: CardListProps<Item>) {
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <View
          className={mergeClassNames(
            "border-x border-border bg-surface px-4 py-1.5",
            index === 0 && "rounded-t-2xl border-t pt-3.5",
            index === items.length - 1 && "rounded-b-2xl border-b pb-3.5",
          )}
        >
          {renderRow(item)}
        </View>
      )}
      ListHeaderComponent={<View className="gap-3 pb-3">{children}</View>}
      ListEmptyComponent={
        <Card>
          <Text color="muted">{emptyText}</Text>
        </Card>
      }
      refreshControl={<SyncRefreshControl />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: insets.bottom + 20 }}
    />
  );
}
