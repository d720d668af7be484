import { expect, type Locator, type Page } from "@playwright/test";
import { button, input, openTab, radio, row } from "./app";

interface EventDetails {
  /** `2027-01-17`; the chosen day unless given. */
  day?: string;
  time?: string;
  place?: string;
}

/** A day of the month or week on show, by its name: "Sunday 17 January". */
export function dayCell(page: Page, name: string): Locator {
  return button(page, new RegExp(`^${name}(,|$)`));
}

/** An event's card in the calendar, by its title or opponent. Clicking it opens the event. */
export function eventCard(page: Page, name: string): Locator {
  return page.getByTestId("event").filter({ hasText: name, visible: true });
}

async function openAddMenu(page: Page): Promise<Locator> {
  await openTab(page, "Calendar");
  await button(page, "Add to calendar").click();
  return page.getByRole("dialog");
}

export async function openEventForm(page: Page, type: string, { day, time, place }: EventDetails = {}): Promise<void> {
  await button(await openAddMenu(page), type).click();
  if (day) await input(page, "Date").fill(day);
  if (time) await input(page, "Time").fill(time);
  if (place) await input(page, "Place").fill(place);
}

export async function openFromAddMenu(page: Page, title: string): Promise<void> {
  await row(await openAddMenu(page), title).click();
}

export async function saveForm(page: Page): Promise<void> {
  await button(page, "Save").click();
  await expect(button(page, "Add to calendar")).toBeVisible();
}

// Each of these starts from any tab, and ends on the calendar with the new entry's day chosen.

export async function addTraining(page: Page, details?: EventDetails): Promise<void> {
  await openEventForm(page, "Training", details);
  await saveForm(page);
}

export async function addMatch(
  page: Page,
  opponent: string,
  details?: EventDetails & { away?: boolean },
): Promise<void> {
  await openEventForm(page, "Match", details);
  await input(page, "Opponent").fill(opponent);
  if (details?.away) await radio(page, "Away").click();
  await saveForm(page);
}

/** Four weeks from the chosen day, unless given. */
export async function addFocusPeriod(page: Page, focus: string, span?: { start: string; end: string }): Promise<void> {
  await openFromAddMenu(page, "Focus period");
  await radio(page, focus).click();
  if (span) await input(page, "Start").fill(span.start);
  if (span) await input(page, "End").fill(span.end);
  await saveForm(page);
}

/** On the weekday of its first day, to the end of the season. */
export async function addWeeklyTraining(page: Page, details?: EventDetails): Promise<void> {
  await openEventForm(page, "Training", details);
  await radio(page, "Weekly").click();
  await saveForm(page);
}

/** On an event's own screen. */
export async function chooseAction(page: Page, title: string): Promise<void> {
  await button(page, "More actions").click();
  await row(page.getByRole("dialog"), title).click();
}
