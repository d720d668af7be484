export const countWords = (markdown) => markdown.split(/\s+/).filter((word) => /\p{L}/u.test(word)).length;

/** The reader draws paragraphs, `##` headings, flat lists and bold, and would show anything else as raw signs. */
export const unsupportedLines = (markdown) =>
  markdown.split("\n").filter((line) => {
    const text = line.replace(/^(## |- |\d+\. )/, "").replace(/\*\*[^*]+\*\*/g, "bold");
    return /^[\s-]|[#*_`<>[\]|]/.test(text);
  });
