import { button, input, onboard, radio, setClock, text } from "./support/app";
import { addFocusPeriod, addTraining, dayCell, eventCard } from "./support/calendar";
import { expect, test } from "./support/test";

/** `down` runs from 0 at the element's top to 1 at its bottom. */
async function pointOn(locator, down = 0.6) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height * down };
}

/** A real touch, so that the browser's own scrolling competes for it as it does on a phone. */
async function touchDrag(page, from, to, lifted?) {
  const devtools = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => devtools.send("Input.dispatchTouchEvent", { type, touchPoints });
  await touch("touchStart", from);
  if (lifted) await expect(lifted).toBeVisible();
  for (let step = 1; step <= 8; step++) {
    await touch("touchMove", { x: from.x + ((to.x - from.x) * step) / 8, y: from.y + ((to.y - from.y) * step) / 8 });
  }
  await touch("touchEnd");
}

test.beforeEach(async ({ page }) => {
  await setClock(page);
  await onboard(page);
});

test("a drag across days makes a focus period, which splits the one beneath and is then resized", async ({ page }) => {
  await addFocusPeriod(page, "First touch", { start: "2027-01-04", end: "2027-01-31" });
  const drag = async (from, to, down?) => {
    const [start, end] = [await pointOn(dayCell(page, from), down), await pointOn(dayCell(page, to))];
    await touchDrag(page, start, end, page.getByTestId("marked-days").first());
  };

  await drag("Monday 11 January", "Monday 18 January");
  await expect(input(page, "End")).toHaveValue("2027-01-18");
  await radio(page, "Goals").click();
  await button(page, "Save").click();
  await expect(text(page, "First touch is split into 4–10 Jan and 19–31 Jan.")).toBeVisible();
  await button(page, "Split and save").click();
  await expect(button(page, "Monday 18 January, Goals")).toBeVisible();
  await expect(button(page, "Tuesday 19 January, First touch")).toBeVisible();

  await drag("Monday 18 January", "Friday 15 January", 0.1);
  await expect(button(page, "Saturday 16 January")).toBeVisible();
  await button(page, "Undo").click();
  await expect(button(page, "Saturday 16 January, Goals")).toBeVisible();
});

test("an event is dragged to another day of the week, and the move is undone", async ({ page }) => {
  await addTraining(page, { day: "2027-01-14" });
  await radio(page, "Week").click();
  const [card, saturday] = [eventCard(page, "Training"), dayCell(page, "Saturday 16 January")];
  await touchDrag(page, await pointOn(card), await pointOn(saturday), page.getByTestId("carried-event"));
  await expect(button(page, "Saturday 16 January, Training")).toBeVisible();
  await button(page, "Undo").click();
  await expect(button(page, "Thursday 14 January, Training")).toBeVisible();
});

test("swipes turn months and weeks, and Today and a jump find the way", async ({ page }) => {
  await addTraining(page);
  const title = page.getByTestId("calendar-title");
  const swipe = async (from, to) =>
    touchDrag(page, await pointOn(dayCell(page, from)), await pointOn(dayCell(page, to)));

  await swipe("Saturday 16 January", "Tuesday 12 January");
  await expect(title).toHaveText("February 2027");
  await button(page, "Today").click();
  await radio(page, "Week").click();
  await swipe("Tuesday 12 January", "Saturday 16 January");
  await expect(title).toHaveText("4–10 Jan");

  await title.click();
  await input(page, "Date").fill("2028-02-29");
  await button(page, "Go").click();
  await expect(title).toHaveText("28 Feb – 5 Mar");
});
