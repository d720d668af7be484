import type { ReactElement } from "react";
import { Row } from "@/components/ui/Row";
import { Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";

const BULLET = "• ";

/** An answer is plain text. A line just above a list is that list's heading. */
export function AnswerText({ text }: { text: string }): ReactElement {
  const lines = text.split("\n").map((line, key) => ({ line, key, item: line.startsWith(BULLET) }));
  return (
    <Stack gap={4}>
      {lines.map(({ line, key, item }) =>
        line ? (
          <Row key={key} align="flex-start" gap={6} style={lines[key - 1]?.line === "" && { marginTop: 8 }}>
            {item && (
              <Text color="accent" style={{ flexShrink: 0 }}>
                •
              </Text>
            )}
            <Text
              selectable
              variant={!item && lines[key + 1]?.item ? "cardTitle" : "body"}
              style={{ flex: 1, minWidth: 0 }}
            >
              {item ? line.slice(BULLET.length) : line}
            </Text>
          </Row>
        ) : null,
      )}
    </Stack>
  );
}
