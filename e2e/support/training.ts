import { expect, type Locator, type Page } from "@playwright/test";
import { button, input, radio } from "./app";

type Share = [x: number, y: number];

export function pitch(page: Page): Locator {
  return page.getByRole("img", { name: /^Pitch with/ });
}

async function pixelAt(target: Locator, [x, y]: Share): Promise<Share> {
  const box = await target.boundingBox();
  if (!box) throw new Error("Nothing to point at");
  return [box.x + x * box.width, box.y + y * box.height];
}

/** Points are shares of the picture's width and height. */
export async function tapPitch(page: Page, point: Share): Promise<void> {
  await pitch(page).hover();
  await page.touchscreen.tap(...(await pixelAt(pitch(page), point)));
}

export async function drag(target: Locator, from: Share, to: Share): Promise<void> {
  const { mouse } = target.page();
  await target.hover();
  const end = await pixelAt(target, to);
  await mouse.move(...(await pixelAt(target, from)));
  await mouse.down();
  await mouse.move(...end, { steps: 8 });
  await mouse.up();
}

/** With a finger, since a mouse does not scroll by dragging. */
export async function swipeLeft(target: Locator): Promise<void> {
  await target.hover();
  const [[from, y], [to]] = [await pixelAt(target, [0.95, 0.5]), await pixelAt(target, [0.05, 0.5])];
  const devtools = await target.page().context().newCDPSession(target.page());
  await devtools.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [{ x: from, y }] });
  for (let step = 1; step <= 10; step += 1) {
    const x = from + ((to - from) * step) / 10;
    await devtools.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: [{ x, y }] });
  }
  await devtools.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

/** A long list has no row for what is far below. */
export async function scrollDownTo(target: Locator): Promise<void> {
  const { mouse } = target.page();
  await mouse.move(200, 700);
  await expect(async () => {
    if ((await target.count()) === 0) await mouse.wheel(0, 400);
    await target.scrollIntoViewIfNeeded({ timeout: 500 });
  }).toPass({ intervals: [50], timeout: 60_000 });
}

/** From the creator, and ends on the new drill's page. */
export async function createFromTemplate(page: Page, title: string): Promise<void> {
  await radio(page, "Template").click();
  await input(page, "Title").fill(title);
  await button(page, "Save").click();
}

/** Presses "Export PDF" and gives the document that reached the browser's print dialog. */
export async function exportedPlan(page: Page, label = "Export PDF"): Promise<string> {
  const printed = page.evaluate(
    () =>
      new Promise<string>((resolve) => {
        const catchPrint = ({ target }: Event): void => {
          if (!(target instanceof HTMLIFrameElement) || !target.contentWindow) return;
          target.contentWindow.print = () => resolve(target.srcdoc);
        };
        document.addEventListener("load", catchPrint, true);
      }),
  );
  await button(page, label).click();
  return printed;
}
