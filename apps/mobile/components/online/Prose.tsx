import type { ReactElement } from "react";
import { Row } from "@/components/ui/Row";
import { Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useTextSize } from "@/hooks/online/useTextSize";
import { proseLines } from "@/lib/online/proseLines";

/** A chapter or an article, at the reader's text size. */
export function Prose({ markdown }: { markdown: string }): ReactElement {
  const [size] = useTextSize();
  const style = { fontSize: size, lineHeight: size * 1.5 };
  return (
    <Stack gap={size * 0.7}>
      {proseLines(markdown).map(({ key, heading, marker, spans }) => {
        const content = spans.map((span) =>
          span.bold ? (
            <Text key={span.key} variant="cardTitle" style={style}>
              {span.text}
            </Text>
          ) : (
            span.text
          ),
        );
        if (heading)
          return (
            <Text key={key} role="heading" aria-level={3} variant="cardTitle" style={[style, { marginTop: 6 }]}>
              {content}
            </Text>
          );
        return (
          <Row key={key} align="flex-start" gap={8}>
            {marker ? (
              <Text color="accent" style={[style, { flexShrink: 0 }]}>
                {marker}
              </Text>
            ) : null}
            <Text selectable style={[style, { flex: 1, minWidth: 0 }]}>
              {content}
            </Text>
          </Row>
        );
      })}
    </Stack>
  );
}
