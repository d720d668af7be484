import { largeText, openTab, startDemo, text } from "./support/app";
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
