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

test("a finger scrolls a sheet that is taller than the screen", async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await startDemo(page);
  await openTab(page, "Studio");
  await button(page, "Edit details").tap();
  const done = button(page.getByRole("dialog"), "Done");
  await expect(done).not.toBeInViewport();
  // Playwright's own actions scroll by script, even what a finger cannot.
  const devtools = await page.context().newCDPSession(page);
  await expect(async () => {
    await devtools.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [{ x: 8, y: 600 }] });
    for (const y of [550, 400, 250, 100]) {
      await devtools.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: [{ x: 8, y }] });
    }
    await devtools.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
    await expect(done).toBeInViewport({ timeout: 300 });
  }).toPass({ timeout: 15_000 });
});

test("a tap goes through a toast that only confirms", async ({ page }) => {
  await startDemo(page);
  await openTab(page, "Studio");
  await button(page, /^Save/).tap();
  const tapsLand = await page.getByRole("status").evaluate((toast) => {
    const { left, top, width, height } = toast.getBoundingClientRect();
    const hit = document.elementFromPoint(left + width / 2, top + height / 2);
    return !hit.contains(toast) && !toast.contains(hit);
  });
  expect(tapsLand).toBe(true);
});
