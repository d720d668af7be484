import { BOOKS } from "../src/books";
import { countWords, unsupportedLines } from "./prose";

test("the shelf holds three books, under the ids that bookmarks keep", () => {
  expect(BOOKS.map(({ id }) => id)).toEqual(["four-pillars", "coaching-children", "match-day"]);
});

test.each(BOOKS)("$title has at least 6,000 words in eight or more full chapters", ({ chapters }) => {
  const counts = chapters.map(({ markdown }) => countWords(markdown));
  expect(counts.length).toBeGreaterThanOrEqual(8);
  expect(Math.min(...counts)).toBeGreaterThanOrEqual(500);
  expect(counts.reduce((sum, count) => sum + count)).toBeGreaterThanOrEqual(6000);
});

test.each(BOOKS)("$title uses only the Markdown that the reader draws", ({ chapters }) => {
  expect(chapters.flatMap(({ markdown }) => unsupportedLines(markdown))).toEqual([]);
});

test("no paragraph appears twice", () => {
  const paragraphs = BOOKS.flatMap(({ chapters }) => chapters)
    .flatMap(({ markdown }) => markdown.split("\n\n"))
    .filter((block) => !block.startsWith("## "));
  expect(new Set(paragraphs).size).toBe(paragraphs.length);
});
