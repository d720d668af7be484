import { tipOfTheDay } from "../packages/content/src/tips";
import { button, onboard, openFromMore, radio, setClock, text } from "./support/app";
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

test("a double tap on the legend opens table football, which plays and pauses", async ({ page }) => {
  await onboard(page);
  await openFromMore(page, "About");
  await button(page, /The legend/).dblclick();
  const ball = page
    .getByRole("img", { name: /The table/ })
    .locator("circle")
    .last();
  await expect(ball).toHaveAttribute("cy", "80");
  await button(page, "Play").click();
  await expect(ball).not.toHaveAttribute("cy", "80");
  await button(page, "Pause").click();
  await expect(button(page, "Play")).toBeVisible();
});
