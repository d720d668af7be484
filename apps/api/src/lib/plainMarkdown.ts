import { Lexer, type MarkedToken, type Token } from "marked";

function inline(tokens: Token[]): string {
  return (tokens as MarkedToken[])
    .map((token) => {
      if (token.type === "br") return "\n";
      if (token.type === "strong") return `**${withoutBold(token.tokens)}**`;
      const text = "tokens" in token && token.tokens ? inline(token.tokens) : "text" in token ? token.text : "";
      if (token.type === "link" && !token.href.endsWith(text)) return `${text} (${token.href})`;
      return token.type === "text" ? text.replace(/\s*\n\s*/g, " ") : text;
    })
    .join("");
}

function withoutBold(tokens: Token[]): string {
  return inline(tokens).replaceAll("**", "");
}

function blocksOf(tokens: Token[]): string[] {
  return (tokens as MarkedToken[]).flatMap((token) => {
    switch (token.type) {
      case "heading":
        return `## ${withoutBold(token.tokens)}`;
      case "blockquote":
        return blocksOf(token.tokens);
      case "list":
        return token.items
          .map((item, index) => {
            const marker = token.ordered ? `${Number(token.start) + index}.` : "-";
            return `${marker} ${blocksOf(item.tokens).join("\n")}`;
          })
          .join("\n");
      case "table":
        return [token.header, ...token.rows]
          .map((cells) => `- ${cells.map((cell) => inline(cell.tokens)).join(" · ")}`)
          .join("\n");
      default:
        return inline([token]).trim() || [];
    }
  });
}

/** Any Markdown, as the blocks that the app draws: paragraphs, `##` headings, flat lists and bold. HTML stays text. */
export function plainMarkdownBlocks(markdown: string): string[] {
  return blocksOf(Lexer.lex(markdown));
}
