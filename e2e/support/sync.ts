import { randomUUID } from "node:crypto";
import { expect, type Locator, type Page } from "@playwright/test";
import { button, input, openTab, radio, row, text } from "./app";

export interface Account {
  name: string;
  email: string;
  password: string;
}

/** Tests share a server, so each account has an address of its own. */
export function newAccount(name: string): Account {
  return { name, email: `${randomUUID()}@example.org`, password: "offside trap 442" };
}

/** On the Account screen. */
export async function register(page: Page, account: Account): Promise<void> {
  await radio(page, "Create account").click();
  await input(page, "Your name").fill(account.name);
  await input(page, "E-mail").fill(account.email);
  await input(page, "Password").fill(account.password);
  await button(page, "Create account").click();
}

/** On the Account screen. */
export async function signIn(page: Page, account: Account): Promise<void> {
  await radio(page, "Sign in").click();
  await input(page, "E-mail").fill(account.email);
  await input(page, "Password").fill(account.password);
  await button(page, "Sign in").click();
}

/** The button on Home, which names the status. */
export function syncStatus(page: Page, status: string | RegExp = /.+/): Locator {
  return button(page, typeof status === "string" ? `Team sync: ${status}` : new RegExp(`^Team sync: ${status.source}`));
}

export async function openTeamSync(page: Page): Promise<void> {
  await openTab(page, "Home");
  await syncStatus(page).click();
}

export async function readId(page: Page, which: "sync-id" | "view-id"): Promise<string> {
  return (await page.getByTestId(which).innerText()).replace(/\s/g, "");
}

/** From any tab, signed out, and back to Home. */
export async function shareTeam(
  page: Page,
  owner = newAccount("Maren Holt"),
): Promise<{ syncId: string; viewId: string }> {
  await openTeamSync(page);
  await button(page, "Share this team").click();
  await register(page, owner);
  await expect(text(page, "All changes saved")).toBeVisible();
  const ids = { syncId: await readId(page, "sync-id"), viewId: await readId(page, "view-id") };
  await button(page, "Back").click();
  return ids;
}

/** From a fresh install to Home. */
export async function joinTeam(page: Page, syncId: string, member = newAccount("Tarek Benali")): Promise<void> {
  await page.goto("/app/");
  await row(page, "Join with a sync ID").click();
  await input(page, "Sync ID").fill(syncId);
  await button(page, "Join").click();
  await register(page, member);
  await expect(syncStatus(page, "All changes saved")).toBeVisible();
}

export async function confirmWith(page: Page, label: string): Promise<void> {
  await button(
    page.getByRole("dialog").filter({ has: page.getByRole("button", { name: /Cancel|Keep it/ }) }),
    label,
  ).click();
}

/** From Squad, and back. */
export async function editPlayer(page: Page, name: string, field: string, value: string): Promise<void> {
  await row(page, name).click();
  await button(page, "Edit player").click();
  await input(page, field).fill(value);
  await button(page, "Save").click();
  await expect(button(page, "Edit player")).toBeVisible();
  await button(page, "Back").click();
}

const CREST = { path: "apps/mobile/public/icon-192.png", width: 192 };

/** From Home, and back. Gives the picture's width. */
export async function chooseCrest(page: Page): Promise<number> {
  await page.goto("/app/team");
  const chooser = page.waitForEvent("filechooser");
  await button(page, /crest/i).click();
  await (await chooser).setFiles(CREST.path);
  await expect(button(page, "Remove picture")).toBeVisible();
  await button(page, "Save").click();
  await expect.poll(() => crestWidth(page)).toBe(CREST.width);
  await expect(syncStatus(page)).toBeVisible();
  return CREST.width;
}

/** The width of the stored picture on show, once the browser has decoded it. */
export function crestWidth(page: Page): Promise<number | undefined> {
  return page.evaluate(() => document.querySelector<HTMLImageElement>("img[src^='blob:']")?.naturalWidth);
}
