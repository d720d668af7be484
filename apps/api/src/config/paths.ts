import { existsSync } from "node:fs";
import { dirname, join } from "node:path";
import { fileURLToPath } from "node:url";

/** Searches upwards, since this code lies at another depth once it is bundled. */
function findServerRoot(folder: string): string {
  if (existsSync(join(folder, "drizzle", "meta"))) return folder;
  if (dirname(folder) === folder) throw new Error("The server's drizzle folder is missing.");
  return findServerRoot(dirname(folder));
}

const serverRoot = findServerRoot(dirname(fileURLToPath(import.meta.url)));
const packagedWebDir = join(serverRoot, "web");
const packagedArticlesDir = join(serverRoot, "articles");

export const MIGRATIONS_DIR = join(serverRoot, "drizzle");
export const CACHE_DIR = join(serverRoot, "node_modules", ".cache");
export const DEFAULT_WEB_DIR = existsSync(packagedWebDir) ? packagedWebDir : join(serverRoot, "..", "mobile", "dist");
export const ARTICLES_DIR = existsSync(packagedArticlesDir)
  ? packagedArticlesDir
  : join(serverRoot, "..", "..", "packages", "content", "articles");

/** Where the embedded database keeps its files. */
export function clusterFolderIn(dataDir: string): string {
  return join(dataDir, "database");
}
