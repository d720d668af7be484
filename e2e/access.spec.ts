import { button, largeText, openTab, startDemo, text } from "./support/app";
import { expect, test } from "./support/test";

test("text follows the browser's font size, and a long menu entry stays on one line", async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await largeText(page);
  await startDemo(page);
  await openTab(page, "More");
  const entry = text(page, "Session generator");
  await expect(entry).toHaveCSS("font-size", "25.6px");
  expect((await entry.boundingBox())?.height).toBeLessThan(40);
});

test("a sheet takes the keyboard's focus, closes on Escape and gives the focus back", async ({ page }) => {
  await startDemo(page);
  await openTab(page, "Studio");
  const opener = button(page, "All graphics");
  await opener.press("Enter");
  const sheet = page.getByRole("dialog");
  await expect(sheet).toBeFocused();
  await page.keyboard.press("Tab");
  await expect(button(sheet, "Close")).toBeFocused();
  await page.keyboard.press("Escape");
  await expect(sheet).toBeHidden();
  await expect(opener).toBeFocused();
});
