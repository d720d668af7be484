import { button, input, onboard, openFromMore, radio, row, text } from "./support/app";
import { expect, test } from "./support/test";
import { drag, pitch, tapPitch } from "./support/training";

test.beforeEach(({ page }) => onboard(page));

test("check 4: an eleventh play shows the limit, stores nothing and keeps the drawing", async ({ page }) => {
  await openFromMore(page, "Tactic board");
  for (let number = 1; number <= 10; number += 1) {
    await button(page, "New play").click();
    await tapPitch(page, [0.5, 0.5]);
    await button(page, "Save play").click();
    await input(page, "Name").fill(`Play ${number}`);
    await button(page, "Save").click();
    await expect(text(page, `${number} of 10 plays`)).toBeVisible();
  }
  await button(page, "New play").click();
  await tapPitch(page, [0.5, 0.5]);
  await button(page, "Save play").click();
  await expect(text(page, "A team can save 10 plays. Delete one to save this one.")).toBeInViewport();
  await expect(pitch(page)).toHaveAccessibleName("Pitch with 1 item");

  await button(page, "Show plays").click();
  await expect(button(page, /^Delete Play/)).toHaveCount(10);
  await button(page, "Delete Play 3").click();
  await expect(text(page, "9 of 10 plays")).toBeVisible();
  await button(page, "Back").click();
  await button(page, "Save play").click();
  await input(page, "Name").fill("The eleventh");
  await button(page, "Save").click();
  await expect(row(page, "The eleventh")).toBeVisible();
});

test("the whiteboard draws by drag and by taps, moves, erases, undoes, and asks before it is left", async ({
  page,
}) => {
  await button(page, "Whiteboard").click();
  await tapPitch(page, [0.3, 0.7]);
  await radio(page, "Run").click();
  await drag(pitch(page), [0.3, 0.7], [0.3, 0.3]);
  await radio(page, "Zone").click();
  await tapPitch(page, [0.6, 0.2]);
  await tapPitch(page, [0.9, 0.4]);
  await expect(pitch(page)).toHaveAccessibleName("Pitch with 3 items");

  await radio(page, "Move").click();
  await drag(pitch(page), [0.3, 0.7], [0.8, 0.8]);
  await radio(page, "Erase").click();
  await tapPitch(page, [0.8, 0.8]);
  await expect(pitch(page)).toHaveAccessibleName("Pitch with 2 items");
  await button(page, "Undo").click();
  await expect(pitch(page)).toHaveAccessibleName("Pitch with 3 items");

  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  await button(page, "Save play").click();
  await button(page, "Save").click();
  await expect(text(page, "Fill this in.")).toBeVisible();
  await input(page, "Name").fill("Trap");
  await button(page, "Save").click();
  await expect(row(page, "Trap")).toBeVisible();
  await page.reload();
  await row(page, "Trap").click();
  await expect(pitch(page)).toHaveAccessibleName("Pitch with 3 items");
});
