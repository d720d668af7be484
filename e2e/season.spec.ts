import type { Page } from "@playwright/test";
import { button, input, onboard, openFromMore, openTab, radio, row, setClock, text } from "./support/app";
import { chooseAction } from "./support/calendar";
import { passGate, seasonCards } from "./support/club";
import { openImport, pasteRows } from "./support/exchange";
import { post } from "./support/studio";
import { joinTeam, shareTeam, syncStatus } from "./support/sync";
import { expect, test } from "./support/test";

const SQUAD = `No,Name,Position,DOB
1,Sam Okafor,GK,14/03/1996
4,Marcus Reid,CB,30/01/1994
6,Kofi Mensah,CDM,17/05/1998
9,Ade Balogun,ST,13/12/1995
14,Alfie Thornton,Striker,22/03/2009`;

const FIXTURES = `Date,Time,Home Team,Away Team
06/09/2026,10:30,Marsh Rovers,Clapton Athletic
13/09/2026,10:30,Bow Wanderers,Marsh Rovers
20/09/2026,10:30,Marsh Rovers,Leyton Old Boys`;

test.use({ isMobile: true });

async function wakeAt(moment: string, ...phones: Page[]): Promise<void> {
  await Promise.all(
    phones.map(async (phone) => {
      await setClock(phone, moment);
      await phone.goto("/app/");
      await expect(syncStatus(phone, "All changes saved")).toBeVisible();
    }),
  );
}

const next = (phone: Page, type: string) => button(phone, new RegExp(`^Next ${type}`, "i"));
const back = (phone: Page) => button(phone, "Back").tap();

test("a men's coach and an assistant play a season on two phones, and start the next", async ({
  page: coach,
  newDevice,
}) => {
  const assistant = await newDevice();

  await test.step("squad, fixtures and plan, shared with the assistant", async () => {
    for (const phone of [coach, assistant]) await setClock(phone, "2026-09-01T12:00:00+02:00");
    await onboard(coach, { name: "Marsh Rovers" });
    await openTab(coach, "Squad");
    await button(coach, "Import a squad list").tap();
    await pasteRows(coach, SQUAD);
    await button(coach, "Import 5 entries").tap();
    await openTab(coach, "Calendar");
    await button(coach, "Plan my season").tap();
    await coach.getByRole("checkbox", { name: "Tuesday" }).tap();
    await button(coach, "Apply plan").tap();
    await openImport(coach);
    await pasteRows(coach, FIXTURES);
    await button(coach, "Import 3 entries").tap();
    await joinTeam(assistant, (await shareTeam(coach)).syncId);
  });

  await test.step("a training, marked on both phones", async () => {
    await expect(next(coach, "training")).toContainText("No session yet");
    await next(coach, "training").tap();
    await button(coach, "Generate session").tap();
    await expect(coach).toHaveURL(/generator/);
    await button(coach, "Generate session").tap();
    await button(coach, "Save").tap();
    await expect(next(assistant, "training")).toContainText("Session ready");
    await next(assistant, "training").tap();
    await expect(button(assistant, "All present")).toBeInViewport();
    await button(assistant, "All present").tap();
    await expect(text(coach, "5 of 5")).toBeVisible();
    await radio(coach, "Sam Okafor: Absent").tap();
    await back(assistant);
    await expect(assistant.getByTestId("attendance-tile")).toContainText("80%");
    await back(coach);
  });

  await test.step("a line-up picked offline keeps the assistant's analysis and saved answer", async () => {
    await next(assistant, "match").tap();
    await next(coach, "match").tap();
    await coach.context().setOffline(true);
    await input(assistant, "Opponent analysis").fill("They play 3-5-2");
    await button(assistant, "Ask AI").tap();
    await passGate(assistant);
    await button(assistant, "Ask").tap();
    await button(assistant, "Save to match").tap();
    await back(assistant);
    await row(coach, "Line-up").tap();
    for (const name of [/Okafor/, /Balogun/]) await button(coach, name).tap();
    await back(coach);
    await coach.context().setOffline(false);
    for (const phone of [coach, assistant]) {
      await expect(row(phone, "Line-up")).toContainText("2 of 11", { timeout: 60_000 });
      await expect(input(phone, "Opponent analysis")).toHaveValue("They play 3-5-2");
      await expect(phone.getByTestId("saved-answer")).toContainText("This answer is rule-based.");
    }
  });

  await test.step("a goal that arrives after full time is offered to the result", async () => {
    await wakeAt("2026-09-06T10:30:00+02:00", coach, assistant);
    for (const phone of [coach, assistant]) await row(phone, "Live score").tap();
    await button(coach, "Kick-off").tap();
    await expect(button(assistant, "Full time")).toBeVisible();
    await assistant.context().setOffline(true);
    await button(assistant, "Goal Clapton Athletic").tap();
    for (const scorer of [/Thornton/, /Balogun/]) {
      await button(coach, "Goal Marsh Rovers").tap();
      await button(coach.getByRole("dialog"), scorer).tap();
    }
    await button(coach, "Full time").tap();
    await assistant.context().setOffline(false);
    await button(coach, "Count them").tap({ timeout: 60_000 });
    await expect(button(coach, "Count them")).toBeHidden();
    await expect(text(assistant, "2–1").first()).toBeVisible();
    const { caption } = await post(coach, "Post result");
    expect(caption).toMatch(/Marsh Rovers 2–1 Clapton Athletic.*Alfie T\./s);
    expect(caption).not.toContain("Thornton");
  });

  await test.step("one match is called off and one moved, and last time's line-up fits a small phone", async () => {
    await wakeAt("2026-09-11T20:00:00+02:00", coach, assistant);
    await next(coach, "match").tap();
    await chooseAction(coach, "Cancel event");
    await button(coach.getByRole("dialog"), "Cancel event").tap();
    await back(coach);
    await expect(button(assistant, "Post cancellation")).toBeVisible();
    await next(assistant, "match").tap();
    await chooseAction(assistant, "Move");
    await button(assistant, "A day later").tap();
    await button(assistant, "Move").tap();
    await expect(next(coach, "match")).toContainText(/Leyton Old Boys.*Mon 21 Sep/);
    await assistant.setViewportSize({ width: 360, height: 640 });
    await row(assistant, "Line-up").tap();
    await expect(button(assistant, /^(?=.*\b1\b).*GK/)).toBeInViewport({ ratio: 1 });
    await button(assistant, "As last time").tap();
    await expect(button(assistant, "As last time")).toBeHidden();
    await openTab(coach, "Squad");
    await row(coach, "Ade Balogun").tap();
    await expect(coach.getByTestId("player-season")).toHaveText(/100%attendance1start1goal/i);
  });

  await test.step("a signing joins, the season closes, and the next invites a plan", async () => {
    await wakeAt("2027-07-03T10:00:00+02:00", coach, assistant);
    await openFromMore(assistant, "Lab");
    await button(assistant, "Add a target").tap();
    await input(assistant, "Name").fill("Noel de Vries");
    await radio(assistant, "Signed").tap();
    await button(assistant, "Save").tap();
    await button(coach, "Hall of Fame").tap();
    await button(coach, "Close season").tap();
    await expect(text(coach, "1 match has no score and will not count.")).toBeVisible();
    await coach.getByRole("switch", { name: "Marcus Reid" }).tap();
    await button(coach, "Close 2026/27").tap();
    await expect(seasonCards(coach)).toHaveText([/2027\/28.*0:0/, /2026\/27.*1win.*2:1goals.*80%.*Ade Balogun1/]);
    await expect(button(coach, "Close season")).toBeHidden();
    await back(coach);
    await openTab(coach, "Squad");
    await expect(row(coach, "Noel de Vries")).toContainText("Midfielder");
    await expect(text(coach, "5 players")).toBeVisible();
    await openTab(coach, "Calendar");
    await button(coach, "Plan my season").tap();
    await expect(input(coach, "End")).toHaveValue("2028-06-30");
  });
});
