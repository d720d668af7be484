import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { button, input, openTab, radio, row, setClock, startDemo, text } from "./support/app";
import { expect, test } from "./support/test";

/** Taps a button, and gives the size of the PNG that it downloads. */
async function exported(page: Page, name: string): Promise<number[]> {
  const download = page.waitForEvent("download");
  await button(page, name).click();
  const png = await readFile(await (await download).path());
  // A flat picture of this size packs into a few kilobytes.
  expect(png.length).toBeGreaterThan(40_000);
  return [png.readUInt32BE(16), png.readUInt32BE(20)];
}

const preview = (page: Page, words: RegExp) => page.getByRole("img", { name: words });

test.beforeEach(async ({ page }) => {
  await setClock(page);
  await startDemo(page);
});

test("one tap gives a post, and the Studio edits texts and changes the format", async ({ page }) => {
  expect(await exported(page, "Post announcement")).toEqual([1080, 1350]);
  await openTab(page, "Studio");
  await expect(preview(page, /^Preview/)).toBeVisible();
  await button(page, "Edit details").click();
  await input(page, "Headline").fill("Derby");
  await button(page, "Done").click();
  await expect(preview(page, /derby/i)).toBeVisible();
  await radio(page, "Story 9:16").click();
  expect(await exported(page, "Share")).toEqual([1080, 1920]);
  await radio(page, /Premium$/)
    .first()
    .click();
  await expect(button(page, "Unlock this template")).toBeVisible();
});

test("the brand kit's hashtag reaches a player's card", async ({ page }) => {
  await openTab(page, "Studio");
  await button(page, "Brand kit").click();
  await input(page, "Hashtags").fill("forest");
  await button(page, "Save").click();
  await expect(radio(page, "Player card")).toBeVisible();
  await page.goto("/app/graphic/playerCard?playerId=player-10");
  await button(page, "Edit details").click();
  await expect(input(page, "Caption")).toHaveValue(/#forest/);
});

test("a line-up and a live score each lead to their graphic", async ({ page }) => {
  await button(page, /Next match/i).click();
  await row(page, "Line-up").click();
  await button(page, "Start from it").click();
  await expect(button(page, /, Captain$/)).toBeVisible();
  await button(page, "Back").click();
  expect(await exported(page, "Post line-up")).toEqual([1080, 1350]);
  await row(page, "Live score").click();
  await button(page, "Kick-off").click();
  await button(page, "Goal SV Grünwald 09").click();
  await button(page, /^10 /).click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(text(page, /First half ·/)).toBeVisible();
  await button(page, "Full time").click();
  expect(await exported(page, "Post result")).toEqual([1080, 1350]);
});

async function choosePicture(page: Page, name: string): Promise<void> {
  const chooser = page.waitForEvent("filechooser");
  await button(page, name).click();
  await (await chooser).setFiles("apps/mobile/public/icon-192.png");
}

test("a crest suggests colours, and is drawn with a photo", async ({ page }) => {
  await openTab(page, "Studio");
  await button(page, "Brand kit").click();
  await choosePicture(page, "Choose a crest");
  await button(page, "Use the crest's colours").click();
  await button(page, "Save").click();
  const pictures = preview(page, /^Preview/).locator("image");
  await expect(pictures).toHaveCount(1);
  await choosePicture(page, "Add a photo");
  await button(page, "Zoom in").click();
  await expect(pictures).toHaveCount(2);
  expect(await exported(page, "Save to photos")).toEqual([1080, 1350]);
});

test("birthdays, schedules and a club's weekend are drawn", async ({ page }) => {
  await openTab(page, "Studio");
  await radio(page, "Birthday").click();
  await expect(preview(page, /birthday/i)).toBeVisible();
  await radio(page, "Schedule").click();
  await expect(preview(page, /Falkenau/i)).toBeVisible();
  await page.goto("/app/graphic/schedule?scope=club");
  expect(await exported(page, "Share")).toEqual([1080, 1350]);
});
