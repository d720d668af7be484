import { type Article, NEWS_CATEGORIES } from "@coach/domain/api";
import { parse as parseYaml } from "yaml";
import { z } from "zod";
import { plainMarkdownBlocks } from "../lib/plainMarkdown";
import { readTextFile } from "../lib/readTextFile";

const MAX_KILOBYTES = 16;
const SUMMARY_LENGTH = 140;
const FRONT_MATTER = /^\s*---[ \t]*\n([\s\S]*?)^---[ \t]*$/m;

const lowerCase = z.string().trim().toLowerCase();
const frontMatterSchema = z.object({
  title: z.string().trim().max(120).optional(),
  summary: z.string().trim().max(300).optional(),
  category: lowerCase.pipe(z.enum(NEWS_CATEGORIES)).optional(),
  date: z.iso.date("write it as 2027-03-14").optional(),
  modelWritten: lowerCase.pipe(z.stringbool()).default(false),
});

function readFrontMatter(yaml: string): z.output<typeof frontMatterSchema> {
  // The failsafe schema keeps every value text, so that a title may be a number.
  const parsed = frontMatterSchema.safeParse(parseYaml(yaml, { schema: "failsafe", logLevel: "error" }) || {});
  if (parsed.success) return parsed.data;
  throw new Error(parsed.error.issues.map(({ path, message }) => `${path.join(".")}: ${message}`).join("; "));
}

function openingOf(blocks: string[]): string {
  const text = (blocks.find((block) => !block.startsWith("## ")) ?? "").replaceAll("**", "").replace(/\s+/g, " ");
  return text.length > SUMMARY_LENGTH ? `${text.slice(0, SUMMARY_LENGTH).replace(/ \S*$/, "")} …` : text;
}

/** Reads Markdown under optional front matter. It throws the cause if the file is no article. */
export async function readArticleFile(file: string): Promise<Omit<Article, "id">> {
  const text = (await readTextFile(file, MAX_KILOBYTES)).replace(/\r\n?/g, "\n");
  const match = FRONT_MATTER.exec(text);
  const [head, yaml = ""] = match?.index === 0 ? match : [""];
  const { title: named, summary, ...facts } = readFrontMatter(yaml);
  const blocks = plainMarkdownBlocks(text.slice(head.length));
  const title = named || (blocks[0]?.startsWith("## ") ? blocks[0].slice(3) : "");
  if (!title) throw new Error("it has no title: start it with a heading, or give `title` in its front matter");
  if (blocks[0] === `## ${title}`) blocks.shift();
  if (blocks.length === 0) throw new Error("it has no text");
  return { ...facts, title, summary: summary || openingOf(blocks), markdown: blocks.join("\n\n") };
}
