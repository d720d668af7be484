import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import type { LongListProps } from "./longListProps";

/** A list that mounts only the rows near the screen, under a search field. */
export function LongList<Item>(props: LongListProps<Item>): ReactElement {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
