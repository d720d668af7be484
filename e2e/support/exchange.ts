import { readFile } from "node:fs/promises";
import type { Locator, Page } from "@playwright/test";
import { button, input, openFromMore } from "./app";

export async function openImport(page: Page): Promise<void> {
  await openFromMore(page, "Import schedule or squad");
}

/** On the import screen. `file` is a path, or a file made up in the test. */
export async function chooseFile(page: Page, file: string | { name: string; content: string | Buffer }): Promise<void> {
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Choose a file").click();
  await (await chooser).setFiles(
    typeof file === "string"
      ? file
      : { name: file.name, mimeType: "application/octet-stream", buffer: Buffer.from(file.content) },
  );
}

export async function pasteRows(page: Page, rows: string): Promise<void> {
  await input(page, "Or paste rows").fill(rows);
  await button(page, "Read pasted rows").click();
}

/** The text of the file that a tap hands out. */
export async function downloadFrom(page: Page, control: Locator): Promise<string> {
  const download = page.waitForEvent("download");
  await control.click();
  return readFile(await (await download).path(), "utf8");
}
