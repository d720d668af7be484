import { button, input, onboard, openTab, radio, row, setClock, startDemo, text } from "./support/app";
import { addMatch, chooseAction, eventCard, openEventForm, saveForm } from "./support/calendar";
import { chooseFile, openImport } from "./support/exchange";
import { visit } from "./support/screens/inspect";
import { choosePicture, dragOnto, expectDrawn, post, preview, spreadFingersOn } from "./support/studio";
import { joinTeam, shareTeam } from "./support/sync";
import { expect, test } from "./support/test";

const TYPES = ["Announcement", "Line-up", "Score", "Result", "Player card", "Birthday", "Schedule"];

test.beforeEach(({ page }) => setClock(page));

test("texts, caption, format and photo are edited, and captions follow language and tone", async ({ page }) => {
  await startDemo(page);
  await openTab(page, "Studio");
  await button(page, "Edit details").click();
  await input(page, "Headline").fill("Derby <&>");
  await input(page, "Place").fill("");
  await input(page, "Caption").fill("All to the forest!");
  await button(page, "Done").click();
  await expectDrawn(page, /derby.*<&>/i);
  await expect(preview(page)).not.toHaveAccessibleName(/Forst/i);
  const asksBeforeClosing = () => page.evaluate(() => !dispatchEvent(new Event("beforeunload", { cancelable: true })));
  expect(await asksBeforeClosing()).toBe(true);
  await visit(page, "graphic/announcement");
  await expectDrawn(page, /derby/i);
  await button(page, "Back").click();
  await openTab(page, "Studio");
  await radio(page, "Birthday").click();
  await expectDrawn(page, /birthday/i);
  await radio(page, "Announcement").click();
  await expectDrawn(page, /derby/i);
  await radio(page, "Story 9:16").click();
  expect(await post(page, "Share")).toEqual({ size: [1080, 1920], caption: "All to the forest!" });
  await expect.poll(asksBeforeClosing).toBe(false);
  await button(page, "Edit details").click();
  await button(page, "Reset texts").click();
  await button(page, "Done").click();
  await expectDrawn(page, /Forst/i);

  await choosePicture(page, button(page, "Add a photo"));
  const photo = preview(page).locator("image");
  const number = async (name) => Number(await photo.getAttribute(name));
  await expect(button(page, "Zoom out")).toBeDisabled();
  const width = await number("width");
  await button(page, "Zoom in").click();
  await expect.poll(() => number("width")).toBeGreaterThan(width);
  const left = await number("x");
  await button(page, "Move left").click();
  await expect.poll(() => number("x")).toBeLessThan(left);
  await dragOnto(page, preview(page), button(page, "Zoom in"));
  await expect.poll(() => number("x")).toBeGreaterThan(left);
  const zoomed = await number("width");
  await spreadFingersOn(page, preview(page));
  await expect.poll(() => number("width")).toBeGreaterThan(zoomed);
  expect(await asksBeforeClosing()).toBe(true);
  await button(page, "Remove picture").click();
  await expect(photo).toHaveCount(0);

  await openTab(page, "Home");
  expect(await post(page, "Post announcement")).toMatchObject({
    size: [1080, 1350],
    caption: expect.stringMatching(/^Matchday! SV Grünwald 09 – TuS Falkenau 04.*17 January · 15:00.*#svg09$/s),
  });
  await button(page, "Settings").click();
  await radio(page, "Deutsch").click();
  await button(page, "Zurück").click();
  expect((await post(page, "Ankündigung posten")).caption).toMatch(/^Spieltag!.*Sonntag, 17\. Januar/s);
  await button(page, "Einstellungen").click();
  await radio(page, "Punk").click();
  await button(page, "Zurück").click();
  expect((await post(page, "Ankündigung posten")).caption).toMatch(/Runter vom Sofa.*#svg09$/s);
});

test("each type has one free template, and Premium unlocks the previewed one, whose style is then the usual", async ({
  page,
}) => {
  await startDemo(page);
  await openTab(page, "Studio");
  const templates = page.getByRole("radiogroup", { name: "Template" }).getByRole("radio");
  const locked = radio(page, /Premium$/);
  for (const type of TYPES) {
    await button(page, "All graphics").click();
    await row(page.getByRole("dialog"), type).click();
    await expect(radio(page, type)).toBeInViewport();
    if (type === "Line-up") {
      await button(page, "Set the line-up").click();
      await button(page, "As last time").click();
      await button(page, "Back").click();
    }
    await expect(button(page, "Share")).toBeVisible();
    await expect.poll(async () => (await templates.count()) - (await locked.count())).toBe(1);
  }
  await templates.last().click();
  await expect(button(page, "Share")).toBeHidden();
  await button(page, "Unlock this template").click();
  await button(page, "Unlock Premium").click();
  await expect(templates.last()).toBeChecked();
  await expect(locked).toHaveCount(0);
  expect((await post(page, "Share")).caption).toContain("TuS Falkenau 04");
  await radio(page, "Announcement").click();
  await expect(templates.and(page.getByRole("radio", { checked: true }))).toHaveAccessibleName(/Programme/);
});

test("the brand kit, with sponsors and an opponent's crest, reaches the staff's graphics", async ({
  page,
  newDevice,
}) => {
  const assistant = await newDevice();
  await setClock(assistant);
  await onboard(page, { name: "U19" });
  await addMatch(page, "FC Rivalen", { day: "2027-01-17", time: "15:00" });
  await openTab(page, "Studio");
  await button(page, "Brand kit").click();
  const mainColour = await button(page, /^Main colour/).innerText();
  await choosePicture(page, button(page, "Choose a crest"));
  await button(page, "Use the crest's colours").click();
  await expect(button(page, /^Main colour/)).not.toHaveText(mainColour);
  await input(page, "Club name").fill("SV Testhausen");
  await input(page, "Hashtags").fill("forest, #one-club!");
  await choosePicture(page, button(page, "Add a sponsor's logo"));
  await expect(page.getByRole("img", { name: "Your kit in the three styles" }).locator("image")).toHaveCount(6);
  await row(page, "FC Rivalen").click();
  await choosePicture(page, button(page.getByRole("dialog"), "Choose a crest"));
  await expect(button(page.getByRole("dialog"), "Remove picture")).toBeVisible();
  await button(page, "Close").click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await button(page, "Save").click();
  await expect(preview(page).locator("image")).toHaveCount(3);

  await joinTeam(assistant, (await shareTeam(page)).syncId);
  await openTab(assistant, "Studio");
  await expect(preview(assistant).locator("image")).toHaveCount(3);
  expect((await post(assistant, "Share")).caption).toMatch(/SV Testhausen U19 – FC Rivalen.*#forest #oneclub$/s);
});

test("a view-only representative posts the club's weekend in its own kit", async ({ page, newDevice }) => {
  const [first, second] = await Promise.all(
    ["Rovers", "United"].map(async (name) => {
      const coach = await newDevice();
      await setClock(coach);
      await onboard(coach, { name });
      await openImport(coach);
      const rows = [9, 11, 13, 15].map((hour) => `2027-01-16,${hour}:00,${name} Rivals ${hour}`);
      await chooseFile(coach, { name: "weekend.csv", content: ["Date,Time,Opponent", ...rows].join("\n") });
      await button(coach, "Import 4 entries").click();
      return (await shareTeam(coach)).viewId;
    }),
  );
  await joinTeam(page, first);
  await page.goto(`/app/join?syncId=${second}`);
  await button(page, "Join").click();
  await openTab(page, "Studio");
  await expect(button(page, "Share")).toBeVisible();
  await expect(radio(page, /^(Line-up|Score)$/)).toHaveCount(0);
  await expect(button(page, "Brand kit")).toBeHidden();
  await radio(page, "Result").click();
  await expect(text(page, /You can view this team, but not change it/)).toBeVisible();
  await expect(button(page, "Enter the score")).toBeHidden();

  await radio(page, "Schedule").click();
  await button(page, /^Choose the fixtures/).click();
  await row(page.getByRole("dialog"), "All teams").click();
  await button(page, "Brand kit").click();
  await input(page, "Club name").fill("Testhausen FC");
  await input(page, "Hashtags").fill("oneclub");
  await button(page, "Save").click();
  await expectDrawn(page, /Testhausen FC/i);
  await expectDrawn(page, /Rovers Rivals 9.*United Rivals 9/i);
  expect((await post(page, "Share picture 1")).caption).toMatch(/Testhausen FC.*United Rivals 15.*#oneclub$/s);
  await expect(text(page, "Picture 2 of 2")).toBeVisible();
  await expectDrawn(page, /United Rivals 15/i);
  const names = [];
  page.on("download", (download) => names.push(download.suggestedFilename()));
  await button(page, "Save all pictures to photos").click();
  await expect.poll(() => new Set(names).size).toBe(2);
});

test("a result without a score, a cancellation and a tournament each have one free template too", async ({ page }) => {
  const expectOneFree = async (words: RegExp): Promise<void> => {
    await button(page, "Edit the graphic").click();
    await expectDrawn(page, words);
    await expect(button(page, "Share")).toBeVisible();
    await expect(
      page.getByRole("radiogroup", { name: "Template" }).getByRole("radio", { name: /(?<!Premium)$/ }),
    ).toHaveCount(1);
    await page.goto("/app/");
  };
  await onboard(page, { ageGroup: "U9" });
  await addMatch(page, "FC Gestern", { day: "2027-01-12", time: "10:00" });
  await eventCard(page, "FC Gestern").click();
  await expectOneFree(/gestern/i);
  await addMatch(page, "FC Regen", { day: "2027-01-16", time: "10:00" });
  await eventCard(page, "FC Regen").click();
  await button(page, "Edit the graphic").click();
  await button(page, "Edit details").click();
  await input(page, "Headline").fill("Be there");
  await button(page, "Close").click();
  await button(page, "Back").click();
  await chooseAction(page, "Cancel event");
  await button(page.getByRole("dialog"), "Cancel event").click();
  await expectOneFree(/called.*off.*regen/i);
  await openEventForm(page, "Tournament", { day: "2027-01-23", time: "10:00" });
  await input(page, "Title").fill("Hallencup");
  await saveForm(page);
  await eventCard(page, "Hallencup").click();
  await expectOneFree(/hallencup/i);
});
