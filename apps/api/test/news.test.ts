import { readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { newsSchema } from "@coach/domain/api";
import { ARTICLES_DIR } from "../src/config/paths";
import { readArticleFile } from "../src/services/articleFile";
import { clientOf } from "./support/client";
import { startServer, tempFolder } from "./support/servers";

const folder = tempFolder();
const client = clientOf((await startServer({ NEWS_DIR: folder })).url);
const news = async (language) => newsSchema.parse((await client.get(`/news?language=${language}`)).body).articles;
const find = async (id, language = "en") => (await news(language)).find((article) => article.id === id);
const add = (name, content) => writeFileSync(join(folder, name), content);

afterEach(() => {
  for (const name of readdirSync(folder)) rmSync(join(folder, name));
});

test.each(["en", "de"])("30 model-written articles come whole in %s, without an account", async (language) => {
  const articles = await news(language);
  expect(articles).toHaveLength(30);
  for (const { id, markdown, modelWritten } of articles) {
    const file = readFileSync(join(ARTICLES_DIR, `${id}.${language}.md`), "utf8");
    expect(markdown).toBe(file.split(/^---$/m)[2].trim());
    expect(modelWritten).toBe(true);
  }
});

test("an unknown language is refused", async () => {
  expect((await client.get("/news?language=fr")).body).toMatchObject({ code: "invalid", field: "language" });
});

test("the operator's file appears, changes and goes without a restart", async () => {
  add("fest.md", "# Sommerfest\n\nAlle kommen.");
  const article = { id: "fest", title: "Sommerfest", summary: "Alle kommen.", markdown: "Alle kommen." };
  expect(await find("fest")).toEqual({ ...article, modelWritten: false });
  add("fest.md", "---\ntitle: 2027\ncategory: Youth\ndate: 2027-06-01\n---\nNeuer Text.");
  expect(await find("fest")).toMatchObject({ title: "2027", category: "youth", date: "2027-06-01" });
  rmSync(join(folder, "fest.md"));
  expect(await find("fest")).toBeUndefined();
});

test("a file in one language serves both, and replaces a built-in article of its name", async () => {
  add("only.de.md", "# Nur deutsch\n\nText");
  add("losing-run.de.md", "# Unsere Fassung\n\nText");
  expect((await find("only")).title).toBe("Nur deutsch");
  expect((await find("losing-run", "de")).title).toBe("Unsere Fassung");
  expect((await find("losing-run")).modelWritten).toBe(true);
});

test("any Markdown, as Windows saves it, becomes what the reader draws", async () => {
  const lines = [
    "---\ntitle: Grüße\n---\nOne *soft*\nline & a [link](https://example.org).\n\n### Part **two**",
    "* a\n  * b\n\n3. __c__\n\n> quoted\n\n| x | y |\n|---|---|\n| 1 | 2 |\n\n---\n\n<b>tag</b> ![a ball](ball.png)",
  ];
  add("Windows.MD", Buffer.from(`\ufeff${lines.join("\n\n").replaceAll("\n", "\r\n")}`, "utf16le"));
  const { title, markdown } = await find("Windows");
  expect(title).toBe("Grüße");
  expect(markdown.split("\n\n")).toEqual([
    "One soft line & a link (https://example.org).",
    "## Part two",
    "- a\n- b",
    "3. **c**",
    "quoted",
    "- x · y\n- 1 · 2",
    "<b>tag</b> a ball",
  ]);
});

test.each([
  ["", "it has no title"],
  ["# Title alone", "it has no text"],
  ["---\ntitle: A\ndate: 1.6.2027\n---\nText", "date: write it as 2027-03-14"],
  ["---\ntitle: A\ncategory: gossip\n---\nText", "category:"],
  [`# Long\n\n${"word ".repeat(4000)}`, "larger than 16 kB"],
])("bad file %# is left out with its cause, and the others stay", async (content, cause) => {
  add("bad.md", content);
  await expect(readArticleFile(join(folder, "bad.md"))).rejects.toThrow(cause);
  expect(await news("en")).toHaveLength(30);
});
