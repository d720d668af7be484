import type { ReactElement } from "react";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";

export function Note({ text }: { text: string }): ReactElement {
  return (
    <Card>
      <Text color="secondary">{text}</Text>
    </Card>
  );
}
