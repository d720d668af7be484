import { readdir, stat } from "node:fs/promises";
import { join } from "node:path";
import type { Language } from "@coach/domain";
import type { Article } from "@coach/domain/api";
import { ARTICLES_DIR } from "../config/paths";
import type { Context } from "../context";
import { messageOf } from "../lib/errors";
import { readArticleFile } from "./articleFile";

/** The app keeps them all for offline use. */
const MAX_ARTICLES = 120;
const FILE_NAME = /^(?<id>[^.~].*?)(?:\.(?<language>en|de))?\.md$/i;

interface ArticleFile {
  language?: string;
  article: Article;
}

export type NewsReader = (language: Language) => Promise<Article[]>;

/** Serves the built-in articles and the operator's. A file is read again once it changes, so none needs a restart. */
export function createNewsReader({ env, log }: Context): NewsReader {
  const known = new Map<string, { version: string; read: Promise<Omit<Article, "id"> | undefined> }>();

  async function readIfChanged(file: string): Promise<Omit<Article, "id"> | undefined> {
    const stats = await stat(file).catch(() => undefined);
    const version = `${stats?.mtimeMs} ${stats?.size}`;
    if (known.get(file)?.version !== version) {
      const read = readArticleFile(file).catch((error: unknown) => {
        log.warn({ file, cause: messageOf(error) }, "article left out");
        return undefined;
      });
      known.set(file, { version, read });
    }
    return known.get(file)?.read;
  }

  async function readFolder(folder: string): Promise<ArticleFile[]> {
    const names = await readdir(folder).catch((error: NodeJS.ErrnoException) => {
      const neverMade = error.code === "ENOENT" && folder !== ARTICLES_DIR && !env.NEWS_DIR;
      if (!neverMade) log.warn({ folder, cause: error.code }, "news folder not read");
      return [];
    });
    const files = names.sort().map(async (name) => {
      const { id, language } = FILE_NAME.exec(name)?.groups ?? {};
      const article = id && (await readIfChanged(join(folder, name)));
      return article ? [{ language: language?.toLowerCase(), article: { id, ...article } }] : [];
    });
    return (await Promise.all(files)).flat();
  }

  return async (language) => {
    const folders = await Promise.all([ARTICLES_DIR, env.NEWS_DIR ?? join(env.DATA_DIR, "news")].map(readFolder));
    const files = folders.flat();
    // The last of an id counts: the reader's language before any other, and the operator's file before ours.
    const ranked = [...files, ...files.filter((file) => (file.language ?? language) === language)];
    const articles = [...new Map(ranked.map(({ article }) => [article.id, article])).values()];
    const undatedThenNewest = (a: Article, b: Article): number => (b.date ?? "9").localeCompare(a.date ?? "9");
    return articles.sort(undatedThenNewest).slice(0, MAX_ARTICLES);
  };
}
