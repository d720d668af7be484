import { expect, type Locator, type Page } from "@playwright/test";
import { addPlayers, button, input, onboard, playerNames, setClock } from "./app";
import { addFocusPeriod, addMatch } from "./calendar";
import { type Account, register, shareTeam } from "./sync";

export function clubCards(page: Page): Locator {
  return page.getByTestId("club-card").filter({ visible: true });
}

export function seasonCards(page: Page): Locator {
  return page.getByTestId("season-card").filter({ visible: true });
}

interface ClubTeam {
  name: string;
  size: number;
  focus: string;
  /** Played on Sunday 17 January. */
  opponent: string;
}

/** From a fresh install to Home. */
export async function setUpSharedTeam(coach: Page, team: ClubTeam): ReturnType<typeof shareTeam> {
  await setClock(coach);
  await onboard(coach, { name: team.name });
  await addPlayers(coach, playerNames(team.size));
  await addFocusPeriod(coach, team.focus);
  await addMatch(coach, team.opponent, { day: "2027-01-17", time: "11:00" });
  return shareTeam(coach);
}

/** From a screen's premium gate, and back to that screen. */
export async function passGate(page: Page): Promise<void> {
  await button(page, "Unlock Premium").tap();
  await expect(page).toHaveURL(/subscription/);
  await button(page, "Unlock Premium").tap();
  await expect(page).not.toHaveURL(/subscription/);
}

/** On the Club Overview. The first import needs an account. */
export async function importTeam(page: Page, syncId: string, account?: Account): Promise<void> {
  await button(page, "Import a team").tap();
  await input(page, "Sync ID").fill(syncId);
  await button(page, "Join").tap();
  if (account) await register(page, account);
  await expect(page).toHaveURL(/\/club$/);
}
