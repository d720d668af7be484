import { expect, type Locator, type Page } from "@playwright/test";

// Covered screens stay in the page, hidden. These find only what the coach sees.

export function button(page: Page | Locator, name: string | RegExp): Locator {
  return page.getByRole("button", { name, exact: true });
}

export function radio(page: Page | Locator, name: string | RegExp): Locator {
  return page.getByRole("radio", { name, exact: true });
}

/** A list row, by the start of its text. */
export function row(page: Page | Locator, title: string): Locator {
  return page
    .getByRole("button")
    .filter({ has: ("page" in page ? page.page() : page).getByText(title, { exact: true }) });
}

export function input(page: Page | Locator, label: string): Locator {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function text(page: Page | Locator, content: string | RegExp): Locator {
  return page.getByText(content).filter({ visible: true });
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole("tab", { name }).click();
}

export async function openFromMore(page: Page, title: string): Promise<void> {
  await openTab(page, "More");
  await row(page, title).click();
}

/** Starts the page's clock at this moment, from where it runs on. Call it before the first visit. */
export async function setClock(page: Page, moment = "2027-01-13T10:00:00+01:00"): Promise<void> {
  await page.clock.setSystemTime(moment);
}

/** Sets the browser's font size to 160%. Call it before the first visit. */
export async function largeText(page: Page): Promise<void> {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send("Page.setFontSizes", { fontSizes: { standard: 26 } });
}

export async function onboard(page: Page, { name = "SV Testhausen", ageGroup = "Adults" } = {}): Promise<void> {
  await page.goto("/app/");
  await input(page, "Team name").fill(name);
  await radio(page, ageGroup).click();
  await button(page, "Start coaching").click();
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
}

/** 18 players, and a season around today with its next match on Sunday. */
export async function startDemo(page: Page): Promise<void> {
  await page.goto("/app/");
  await row(page, "Look around with a demo team").click();
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
}

/** Takes "First Last" names, numbers them from 1, and ends on Squad. */
export async function addPlayers(page: Page, names: string[]): Promise<void> {
  await openTab(page, "Squad");
  await button(page, "Add player").click();
  for (const [index, name] of names.entries()) {
    const [first = "", ...rest] = name.split(" ");
    await input(page, "First name").fill(first);
    await input(page, "Last name").fill(rest.join(" "));
    await input(page, "Number").fill(String(index + 1));
    await input(page, "Number").press("Enter");
    await expect(text(page, `${name} added`)).toBeVisible();
  }
  await button(page, "Back").click();
}

export function playerNames(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `Player ${String.fromCharCode(65 + index)}`);
}

/** From any tab, and back to More. */
export async function unlockPremium(page: Page): Promise<void> {
  await openFromMore(page, "Subscription");
  await button(page, "Unlock Premium").click();
  await expect(page.getByRole("tab", { name: "More" })).toBeVisible();
}
