import { randomUUID } from "node:crypto";
import { button, input, onboard, openFromMore, radio, row, text } from "./support/app";
import { joinCommunity, otherCoach } from "./support/community";
import { realServerTest } from "./support/realServer";
import { accessFaults, layoutFaults } from "./support/screens/inspect";
import { confirmWith, newAccount, register } from "./support/sync";
import { expect, test } from "./support/test";
import { createFromTemplate, scrollDownTo } from "./support/training";

/** Tests share the stand-in, so each finds its drills by a word of its own. */
const ownWord = (): string => `w${randomUUID().slice(0, 8)}`;
const CACHED = "The server is not answering. This is the saved copy.";

realServerTest(
  "check 6: B downloads A's drill as an editable copy, and A has a like only once B gives it",
  async ({ page: a, newDevice }) => {
    realServerTest.slow();
    await onboard(a);
    await openFromMore(a, "New drill");
    await radio(a, "Template").click();
    await input(a, "Title").fill("Winter rondo");
    await button(a, "Publish").click();
    await input(a, "Name shown (optional)").fill("ann@example.org");
    await expect(text(a, "Take the e-mail address out first.")).toBeVisible();
    await expect(button(a, "Publish drill")).toBeDisabled();
    await input(a, "Name shown (optional)").fill("Coach Ann");
    expect([...(await layoutFaults(a)), ...(await accessFaults(a))]).toEqual([]);
    await button(a, "Publish drill").click();
    await register(a, newAccount("Ann Private"));
    await expect(text(a, "Published · 0 likes")).toBeVisible();

    const b = await newDevice();
    await joinCommunity(b);
    await expect(row(b, "Winter rondo")).toContainText("0 likes · Coach Ann");
    expect([...(await layoutFaults(b)), ...(await accessFaults(b))]).toEqual([]);
    await row(b, "Winter rondo").click();
    await button(b, "Download a copy").click();
    await button(b, "Open my copy").click();
    await button(b, "Edit").click();
    await input(b, "Title").fill("Our rondo");
    await button(b, "Save").click();
    await expect(b.getByRole("heading", { name: "Our rondo" })).toBeVisible();
    await expect(text(b, "From the community")).toBeVisible();

    await Promise.all([a.waitForResponse("**/drills/mine"), a.reload()]);
    await expect(text(a, "Published · 0 likes")).toBeVisible();
    await button(b, "Back").click();
    await button(b, "Like").click();
    await expect(text(b, "You like this drill")).toBeVisible();
    expect([...(await layoutFaults(b)), ...(await accessFaults(b))]).toEqual([]);
    await a.reload();
    await expect(text(a, "Published · 1 like")).toBeVisible();

    await button(a, "Unpublish").click();
    await confirmWith(a, "Unpublish");
    await expect(text(a, "Share this drill with other coaches.")).toBeVisible();
    await button(b, "Back").click();
    await row(b, "Winter rondo").click();
    await expect(text(b, "This drill is no longer in the community")).toBeVisible();
    await button(b, "Back").click();
    await expect(text(b, "Nothing published yet")).toBeVisible();
    await button(b, "My drills").click();
    await expect(row(b, "Our rondo")).toContainText("From the community");
  },
);

test("a like and a publication wait through faults and a restart, and land once", async ({ page, server }) => {
  const word = ownWord();
  const other = await otherCoach(server.url);
  await other.publish({ title: `Theirs ${word}` });
  await joinCommunity(page);
  await input(page, "Search drills").fill(word);
  await expect(row(page, `Theirs ${word}`)).toBeVisible();

  await server.setFaults({ offline: true });
  await row(page, `Theirs ${word}`).click();
  await expect(text(page, CACHED)).toBeVisible();
  await button(page, "Like").click();
  await expect(text(page, "Your like is sent as soon as")).toBeVisible();
  await expect(text(page, "1 like")).toBeVisible();
  await button(page, "Download a copy").click();
  await expect(button(page, "Open my copy")).toBeVisible();
  await button(page, "Back").click();
  await button(page, "New drill").click();
  await createFromTemplate(page, `Mine ${word}`);
  await button(page, "Publish").click();
  await button(page, "Publish drill").click();
  await expect(text(page, "Waiting for the server.")).toBeVisible();

  await server.setFaults({ status: 503 });
  await Promise.all([page.waitForResponse("**/like"), page.reload()]);
  await expect(text(page, "Waiting for the server.")).toBeVisible();

  // The server carries out each request, and its first answer is lost on the way.
  const lost = new Set<string>();
  await page.route(/\/(drills|like)$/, async (route) => {
    const response = await route.fetch();
    if (!response.ok() || lost.has(response.url())) return route.fulfill({ response });
    lost.add(response.url());
    await route.abort();
  });
  await server.setFaults();
  await expect(text(page, "Published · 0 likes")).toBeVisible({ timeout: 40_000 });
  expect(lost.size).toBe(2);
  expect((await other.call("GET", `/drills?search=${word}`)).drills).toMatchObject([
    { title: `Mine ${word}`, likes: 0 },
    { title: `Theirs ${word}`, likes: 1 },
  ]);
});

test("the list pages and filters, and shows its saved pages while the server is slow, away or failing", async ({
  page,
  server,
}) => {
  const word = ownWord();
  const other = await otherCoach(server.url);
  await other.publish({ title: `Oldest ${word}`, focus: "goals" });
  for (let number = 1; number <= 20; number += 1) await other.publish({ title: `Drill ${number} ${word}` });

  await server.setFaults();
  await onboard(page);
  await openFromMore(page, "Drill library");
  await input(page, "Search drills").fill(word);
  await radio(page, "Community").click();
  await page.route("**/drills?*", (route) => server.setFaults({ status: 500 }).then(() => route.continue()), {
    times: 1,
  });
  await button(page, "Sign in or create an account").click();
  await register(page, newAccount("Reader"));
  await expect(text(page, "Something went wrong. Try again.")).toBeVisible();
  await server.setFaults({ delayMs: 1500 });
  await button(page, "Try again").click();
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await expect(row(page, `Drill 20 ${word}`)).toBeVisible();

  await server.setFaults({ offline: true });
  await scrollDownTo(row(page, `Drill 1 ${word}`));
  await button(page, "Show more").click();
  await expect(button(page, "No more could be loaded. Try again")).toBeVisible();
  await server.setFaults();
  await button(page, "No more could be loaded. Try again").click();
  await scrollDownTo(row(page, `Oldest ${word}`));

  await server.setFaults({ delayMs: 600_000 });
  await page.reload();
  await input(page, "Search drills").fill(word);
  await radio(page, "Community").click();
  await expect(row(page, `Drill 20 ${word}`)).toBeVisible();
  await server.setFaults({ offline: true });
  await radio(page, "Goals").click();
  await expect(text(page, CACHED)).toBeVisible();
  await expect(button(page, new RegExp(word))).toHaveText([/Oldest/]);
  await server.setFaults();
  await radio(page, "1v1").click();
  await expect(text(page, "No drill matches")).toBeVisible();
});

test("another coach's markup stays text, and a drill can be reported and an author hidden", async ({
  page,
  server,
}) => {
  const word = ownWord();
  const other = await otherCoach(server.url);
  const title = `<b>{{count}}</b> $t(common.save) ${word}`;
  const label = { kind: "player", side: "them", label: "<a>", x: 50, y: 50 };
  for (const name of ["First", "Second"]) await other.publish({ title: `${name} ${word}` });
  const author = "$t(common.back)";
  await other.publish({
    title,
    author,
    description: "<i>Hi</i>\n\n<i>Hi</i>",
    diagram: { pitch: "half", items: [label] },
  });
  await joinCommunity(page);
  await input(page, "Search drills").fill(word);

  await row(page, title).click();
  await expect(page.getByRole("img", { name: `Diagram: ${title}` })).toHaveText("<a>");
  await expect(text(page, `By ${author}`)).toBeVisible();
  await expect(text(page, "<i>Hi</i>").first()).toBeVisible();
  await button(page, "Report or hide").click();
  await radio(page, "Spam").click();
  await server.setFaults({ status: 503 });
  await button(page, "Report drill").click();
  await expect(text(page, "Something went wrong. Try again.")).toBeVisible();
  await server.setFaults();
  await button(page, "Report drill").click();
  await expect(button(page, new RegExp(word))).toHaveText([/Second/, /First/]);

  await row(page, `First ${word}`).click();
  await button(page, "Report or hide").click();
  await button(page, "Hide this author's drills").click();
  await expect(text(page, "1 author is hidden.")).toBeVisible();
  await expect(text(page, "No drill matches")).toBeVisible();
  await button(page, "Show again").click();
  await expect(button(page, new RegExp(word))).toHaveText([/Second/, /First/]);
});

test("the name shown is remembered for its own account, and offered to nobody else", async ({ page }) => {
  await joinCommunity(page);
  await page.goto("/app/drill-creator");
  await createFromTemplate(page, ownWord());
  await button(page, "Publish").click();
  await expect(page).toHaveURL(/publish/);
  const publishing = page.url();
  await input(page, "Name shown (optional)").fill("Coach Maren");
  await button(page, "Publish drill").click();
  await button(page, "Publish changes").click();
  await expect(input(page, "Name shown (optional)")).toHaveValue("Coach Maren");
  await page.goto("/app/account");
  await row(page, "Sign out").click();
  await confirmWith(page, "Sign out");
  await expect(row(page, "Change password")).toBeHidden();
  await page.goto(publishing);
  await expect(input(page, "Name shown (optional)")).toHaveValue("");
});
