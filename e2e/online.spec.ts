import { button, input, openFromMore, openTab, setClock, startDemo, text, unlockPremium } from "./support/app";
import { expect, test } from "./support/test";

test("check 5: offline the assistant is disabled, and saved answers stay readable", async ({ page, context }) => {
  await setClock(page);
  await startDemo(page);
  await unlockPremium(page);
  await openTab(page, "Home");
  await button(page, /Scouting · /).click();
  await button(page, "Ask AI").click();
  await expect(input(page, "Opponent")).not.toHaveValue("");
  await input(page, "Their formation").fill("3-5-2");
  await input(page, "Their weaknesses").fill("langsame Abwehr, purple socks");
  await button(page, "Ask").click();
  await expect(text(page, /in behind[\s\S]*back three[\s\S]*left out: purple socks/)).toBeVisible();
  await button(page, "Save to match").click();
  await expect(text(page, /^Saved answers$/)).toBeVisible();
  await button(page, "Back").click();

  await context.setOffline(true);
  await button(page, "Ask AI").click();
  await expect(text(page, "Needs a connection; saved answers still available")).toBeVisible();
  await expect(button(page, "Ask")).toBeDisabled();
  await expect(text(page, /wing-backs/)).toBeVisible();
});

test("a book opens again at its bookmark", async ({ page }) => {
  await startDemo(page);
  await openFromMore(page, "E-books");
  const book = page.getByRole("button").filter({ hasText: /Säulen/ });
  await book.click();
  await expect(text(page, /^Contents$/)).toBeVisible();
  await page.getByRole("button").last().click();
  await button(page, "Bookmark this chapter").click();
  await button(page, "Back").click();
  await book.click();
  await expect(button(page, "Remove bookmark")).toBeVisible();
});
