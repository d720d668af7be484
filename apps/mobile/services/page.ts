// What only a browser page needs. On a phone each of these has nothing to do.

export type PageObstacle = "otherTab" | "insecure";

/** Resolves once this page may open the database, and reports what stands in the way meanwhile. */
export async function claimDatabase(_onObstacle: (obstacle: PageObstacle) => void): Promise<void> {}

/** Gives the opened database. A browser loads the page again while the page before it still holds the files. */
export function onceFilesAreFree<Database>(opening: Promise<Database>): Promise<Database> {
  return opening;
}

/** Makes the browser ask before it closes or reloads the page, and holds updates back, until the returned function is called. */
export function holdUnload(): () => void {
  return () => {};
}

export function setPageLanguage(_language: string): void {}

/** Keeps the app available offline, and reports a new version with the function that switches to it. */
export function watchForUpdates(_onReady: (apply: () => void) => void): void {}
