import type { ReactElement } from "react";
import { Text } from "@/components/ui/Text";

/** The books use only paragraphs, `##` headings, flat lists and bold. */
export function ChapterText({ markdown, size }: { markdown: string; size: number }): ReactElement[] {
  const style = { fontSize: size, lineHeight: size * 1.5 };
  return markdown
    .trim()
    .split(/\n{2,}/)
    .map((block, index) => {
      const key = `${index}:${block.length}`;
      if (block.startsWith("## "))
        return (
          <Text key={key} role="heading" aria-level={3} variant="cardTitle" style={style}>
            {block.slice(3)}
          </Text>
        );
      const parts = block.replace(/^- /gm, "• ").split("**");
      return (
        <Text key={key} selectable style={style}>
          {parts.map((part, position) =>
            position % 2 ? (
              <Text key={part} variant="cardTitle" style={style}>
                {part}
              </Text>
            ) : (
              part
            ),
          )}
        </Text>
      );
    });
}
