import type { ReactElement } from "react";

export interface LongListProps<Item> {
  data: Item[];
  keyExtractor(item: Item): string;
  renderItem(row: { item: Item }): ReactElement;
  ListHeaderComponent?: ReactElement;
  ListFooterComponent?: ReactElement;
  ListEmptyComponent?: ReactElement;
}
