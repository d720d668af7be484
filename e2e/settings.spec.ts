import { tipOfTheDay } from "../packages/content/src/tips";
import { button, onboard, openFromMore, radio, row, setClock, text } from "./support/app";
import { expect, test } from "./support/test";

test("check 12: German changes the menus, and punk rewords the tip", async ({ page }) => {
  const tip = tipOfTheDay("2027-01-13");
  await setClock(page);
  await onboard(page);
  await button(page, "Settings").click();
  await radio(page, "Deutsch").click();
  await button(page, "Zurück").click();
  await expect(page.getByRole("tab")).toContainText(["Start", "Kalender", "Kader", "Studio", "Mehr"]);
  await expect(text(page, tip.normal.de)).toBeVisible();

  await button(page, "Einstellungen").click();
  await radio(page, "Punk").click();
  await button(page, "Zurück").click();
  await expect(text(page, tip.punk.de)).toBeVisible();
});

test("the theme and Premium apply at once and are remembered, and About leads to privacy and licences", async ({
  page,
}) => {
  const ink = () => page.getByRole("heading", { name: "Settings" }).evaluate((node) => getComputedStyle(node).color);
  await onboard(page);
  await button(page, "Settings").tap();
  await expect.poll(ink).toBe("rgb(20, 32, 22)");
  await radio(page, "Dark").tap();
  await expect.poll(ink).toBe("rgb(232, 242, 234)");
  await row(page, "Restore purchases").tap();
  await expect(text(page, "There is no purchase to restore.")).toBeVisible();
  await row(page, "Subscription").tap();
  await expect(text(page, "Nothing is charged.")).toBeVisible();
  await button(page, "Unlock Premium").tap();
  await expect(row(page, "Subscription")).toContainText("Premium");
  await page.reload();
  await expect(row(page, "Subscription")).toContainText("Premium");
  await expect(radio(page, "Dark")).toBeChecked();

  await row(page, "About").tap();
  await row(page, "Privacy").tap();
  await expect(text(page, "There is no tracking")).toBeVisible();
  await button(page, "Back").tap();
  const list = page.waitForRequest(/licences-.*\.js$/);
  await row(page, "Licences").tap();
  await list;
  await row(page, "@expo-google-fonts/anton").tap();
  await expect(page.getByRole("dialog")).toContainText("SIL OPEN FONT LICENSE");
});

test("a double tap on the legend opens table football, which is steered, paused and played to its end", async ({
  page,
}) => {
  await page.clock.install();
  await onboard(page);
  await openFromMore(page, "About");
  await button(page, /The legend/).dblclick();
  const [ball, figures] = [page.getByTestId("ball"), page.getByTestId("coach-figures")];
  const centred = await figures.getAttribute("d");
  await button(page, "Play").tap();
  await page.getByRole("img", { name: "The table" }).tap({ position: { x: 10, y: 200 } });
  await expect(figures).not.toHaveAttribute("d", centred);
  await expect(ball).not.toHaveAttribute("cy", "80");

  await button(page, "Pause").tap();
  await expect(button(page, "Resume")).toBeVisible();
  const paused = await ball.getAttribute("cy");
  await page.clock.runFor(1000);
  await expect(ball).toHaveAttribute("cy", paused);

  await button(page, "Resume").tap();
  while (!(await button(page, "Play again").isVisible())) await page.clock.runFor(5000);
  const best = await text(page, /^Best result: (5–[0-4]|[0-4]–5)$/).textContent();
  await page.reload();
  await expect(text(page, best)).toBeVisible();
});
