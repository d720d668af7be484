import { Fragment, type ReactElement, useState } from "react";
import { ScrollView, useWindowDimensions } from "react-native";
import type { LongListProps } from "./longListProps";

const LEAST_ROW_HEIGHT = 80;

/**
 * Adds a screenful of rows whenever the end comes near, and measures none. Behind another screen a browser reports
 * every row as zero high, at which FlashList mounts them all.
 */
export function LongList<Item>({ data, keyExtractor, renderItem, ...around }: LongListProps<Item>): ReactElement {
  const screenful = Math.ceil(useWindowDimensions().height / LEAST_ROW_HEIGHT);
  const [further, setFurther] = useState(0);
  const rows = data.slice(0, screenful + further);
  return (
    <ScrollView
      showsVerticalScrollIndicator={false}
      scrollEventThrottle={50}
      onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
        if (contentOffset.y + 2 * layoutMeasurement.height > contentSize.height) setFurther(rows.length);
      }}
    >
      {around.ListHeaderComponent}
      {data.length === 0 && around.ListEmptyComponent}
      {rows.map((item) => (
        <Fragment key={keyExtractor(item)}>{renderItem({ item })}</Fragment>
      ))}
      {rows.length === data.length && around.ListFooterComponent}
    </ScrollView>
  );
}
