import { button, input, onboard, openFromMore, radio, row, text } from "./support/app";
import { expect, test } from "./support/test";
import { pitch, scrollDownTo, tapPitch } from "./support/training";

const A_BUILT_IN_DRILL = "The extra friend";
const FROM_A_DESCRIPTION = "Make your first touch a shooting touch";

test("Home shows the drill of the day without the library, and a failed load of it can be retried", async ({
  page,
}) => {
  let requests = 0;
  await page.route("**/_expo/**/*.js", async (route) => {
    const response = await route.fetch();
    if ((await response.text()).includes(FROM_A_DESCRIPTION) && ++requests === 1) await route.abort();
    else await route.fulfill({ response });
  });
  await onboard(page);
  await expect(text(page, "Tip of the day")).toBeVisible();
  const [, title] = await row(page, "Drill of the day")
    .getByText(/\p{L}{3}/u)
    .allInnerTexts();
  expect(requests).toBe(0);
  await row(page, "Drill of the day").click();
  await expect(text(page, "The drills could not be loaded.")).toBeVisible();
  await button(page, "Try again").click();
  await expect(page.getByRole("heading", { name: title, exact: true })).toBeVisible();
});

test("search and filters narrow the library, and a copy becomes the coach's own", async ({ page }) => {
  await onboard(page);
  await openFromMore(page, "Drill library");
  await expect(row(page, "Passing gates")).toBeVisible();
  await scrollDownTo(row(page, A_BUILT_IN_DRILL));
  await row(page, A_BUILT_IN_DRILL).click();
  await expect(button(page, "Edit a copy")).toBeVisible();
  await button(page, "Back").click();
  await expect(row(page, A_BUILT_IN_DRILL)).toBeInViewport();

  await input(page, "Search drills").fill(A_BUILT_IN_DRILL);
  await expect(row(page, A_BUILT_IN_DRILL)).toContainText("+4 progressions");
  await radio(page, "1v1").click();
  await expect(row(page, A_BUILT_IN_DRILL)).toBeHidden();
  await radio(page, "Circulation").click();
  await button(page, "Filters").click();
  await radio(page, "U9").click();
  await button(page, "More: Players").click();
  await button(page, "Done").click();
  await expect(text(page, /\d+ drills · U9 · 4 players/)).toBeVisible();

  await row(page, A_BUILT_IN_DRILL).click();
  await button(page, "Edit a copy").click();
  await input(page, "Title").fill("x".repeat(61));
  await button(page, "Save").click();
  await expect(text(page, "Use at most 60 characters.")).toBeVisible();
  await input(page, "Title").fill(`${A_BUILT_IN_DRILL}, our way`);
  await button(page, "Save").click();
  await expect(text(page, "My drill")).toBeVisible();
  await button(page, "Back").click();
  await radio(page, "Mine").click();
  await expect(row(page, `${A_BUILT_IN_DRILL}, our way`)).toBeVisible();
});

test("Quick draws from the text, and Field takes its drawing over", async ({ page }) => {
  await onboard(page);
  await openFromMore(page, "New drill");
  await radio(page, "Quick").click();
  await input(page, "Title").fill("Tuesday game");
  await input(page, "Set-up and rules").fill("3v3 to mini goals");
  // Six players, four goals, four cones, a ball and a pass.
  await expect(pitch(page)).toHaveAccessibleName("Pitch with 16 items");
  await radio(page, "Field").click();
  await tapPitch(page, [0.12, 0.5]);
  await expect(pitch(page)).toHaveAccessibleName("Pitch with 17 items");
  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  await button(page, "Save").click();
  await button(page, "Edit").click();
  await expect(pitch(page)).toHaveAccessibleName("Pitch with 17 items");
});
