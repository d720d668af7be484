import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { parse } from "yaml";
import { countWords, unsupportedLines } from "./prose";

const FOLDER = join(__dirname, "../articles");
const slugs = [...new Set(readdirSync(FOLDER).map((name) => name.split(".")[0]))];

function read(slug, language) {
  const [, frontMatter, body] = readFileSync(join(FOLDER, `${slug}.${language}.md`), "utf8").split(/^---$/m);
  return { meta: parse(frontMatter), body };
}

test.each(["training", "tactics", "fitness", "mental", "youth"])("there are six articles on %s", (category) => {
  expect(slugs.filter((slug) => read(slug, "en").meta.category === category)).toHaveLength(6);
});

test.each(slugs)("%s is complete in both languages", (slug) => {
  const english = read(slug, "en");
  const german = read(slug, "de");
  expect(german.meta.title).not.toBe(english.meta.title);
  for (const { meta, body } of [english, german]) {
    expect(meta).toEqual({
      title: expect.stringMatching(/^.{10,70}$/),
      summary: expect.stringMatching(/^.{30,120}$/),
      category: english.meta.category,
      modelWritten: true,
    });
    expect(countWords(body)).toBeGreaterThanOrEqual(250);
    expect(countWords(body)).toBeLessThanOrEqual(400);
    expect(unsupportedLines(body)).toEqual([]);
  }
});
