interface ProseLine {
  key: number;
  heading: boolean;
  /** A list item's bullet or number. */
  marker?: string;
  spans: { key: number; text: string; bold: boolean }[];
}

/** Books and articles hold only paragraphs, `##` headings, flat lists and bold, each on one line. */
export function proseLines(markdown: string): ProseLine[] {
  return markdown
    .split("\n")
    .filter((line) => line.trim())
    .map((line, key) => {
      const [start = "", sign] = /^(##|-|\d{1,2}\.) /.exec(line) ?? [];
      const parts = line.slice(start.length).split(/\*\*(.+?)\*\*/);
      return {
        key,
        heading: sign === "##",
        marker: sign === "##" ? undefined : sign?.replace("-", "•"),
        spans: parts.map((text, index) => ({ key: index, text, bold: index % 2 === 1 })),
      };
    });
}
