import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";
import { EmptyState } from "@/components/ui/EmptyState";
import { Page } from "@/components/ui/Page";

/** A whole screen that says why the usual one cannot show. */
export function Notice(props: ComponentProps<typeof EmptyState>): ReactElement {
  return (
    <Page scroll={false}>
      <View style={{ flex: 1, justifyContent: "center" }}>
        <EmptyState {...props} />
      </View>
    </Page>
  );
}
