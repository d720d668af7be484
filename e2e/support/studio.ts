import { readFile } from "node:fs/promises";
import { expect, type Locator, type Page } from "@playwright/test";
import { button, input, openTab } from "./app";

/** The editor's picture, whose label holds every word that is drawn on it. */
export function preview(page: Page): Locator {
  return page.getByRole("img", { name: /^(Preview|Vorschau):/ });
}

export async function expectDrawn(page: Page, words: RegExp): Promise<void> {
  await expect(preview(page)).toHaveAccessibleName(words);
}

/** Taps a button, and gives the size of the PNG that it downloads and the caption that it copies. */
export async function post(page: Page, name: string): Promise<{ size: number[]; caption: string }> {
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  const download = page.waitForEvent("download");
  await button(page, name).click();
  const png = await readFile(await (await download).path());
  const caption = await page.evaluate(() => navigator.clipboard.readText());
  return { size: [png.readUInt32BE(16), png.readUInt32BE(20)], caption };
}

export async function choosePicture(page: Page, control: Locator): Promise<void> {
  const chooser = page.waitForEvent("filechooser");
  await control.click();
  await (await chooser).setFiles("apps/mobile/public/icon-192.png");
}

/** From any tab, and ends on Squad. */
export async function addPlayerBorn(page: Page, name: string, birthdate: string): Promise<void> {
  const [first = "", last = ""] = name.split(" ");
  await openTab(page, "Squad");
  await button(page, "Add player").click();
  await input(page, "First name").fill(first);
  await input(page, "Last name").fill(last);
  await input(page, "Birthdate").fill(birthdate);
  await button(page, "Save").click();
  await expect(button(page, "Add player")).toBeVisible();
}

async function centreOf(target: Locator): Promise<{ x: number; y: number }> {
  const { x = 0, y = 0, width = 0, height = 0 } = (await target.boundingBox()) ?? {};
  return { x: x + width / 2, y: y + height / 2 };
}

async function touch(page: Page, [first, ...moves]: { x: number; y: number }[][]): Promise<void> {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: first ?? [] });
  for (const touchPoints of moves) await devtools.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints });
  await devtools.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

export async function spreadFingersOn(page: Page, target: Locator): Promise<void> {
  const { x, y } = await centreOf(target);
  await touch(
    page,
    [30, 40, 50, 60, 70, 80, 90].map((gap) => [
      { x: x - gap, y },
      { x: x + gap, y },
    ]),
  );
}

/** With a real touch, so that the browser's own scrolling competes for it. */
export async function dragOnto(page: Page, dragged: Locator, target: Locator): Promise<void> {
  const [from, to] = [await centreOf(dragged), await centreOf(target)];
  const along = (share: number): typeof from => ({
    x: from.x + share * (to.x - from.x),
    y: from.y + share * (to.y - from.y),
  });
  await touch(
    page,
    [0, 0.1, 0.25, 0.5, 0.75, 1].map((share) => [along(share)]),
  );
}
