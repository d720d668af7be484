import { readdirSync, readFileSync } from "node:fs";
import AxeBuilder from "@axe-core/playwright";
import { button, radio, startDemo } from "./support/app";
import { expect, test } from "./support/test";

const screensFolder = new URL("../apps/mobile/screens/", import.meta.url);
const paths = readdirSync(screensFolder, { recursive: true, encoding: "utf8" })
  .filter((file) => file.endsWith("feature.ts"))
  .flatMap((file) => [...readFileSync(new URL(file, screensFolder), "utf8").matchAll(/path: "([^"]+)"/g)])
  .map(([, path]) =>
    path.replace(":eventId", "match-21").replace(":playerId", "player-10").replace(":bookId", "match-day"),
  );

test("every screen opens in German with no crash, raw key or serious access fault but for label wording", async ({
  page,
}) => {
  test.setTimeout(600_000);
  await startDemo(page);
  await button(page, "Settings").click();
  await radio(page, "Deutsch").click();
  await expect(button(page, "Zurück")).toBeVisible();

  const faults = [];
  for (const path of ["", "calendar", "squad", "studio", "more", ...paths]) {
    await page.goto(`/app/${path}`);
    await expect(page.locator("[role=button], [role=tab]").filter({ visible: true }).first()).toBeVisible();
    const shown = await page.locator("body").innerText();
    const raw = shown.match(
      /abgestürzt|undefined|{{|\b(common|calendar|squad|studio|sync|drills|sessions|settings)\.[a-z]\w+/,
    );
    if (raw) faults.push(`${path}: ${raw[0]}`);
    // The team switcher, a day cell and "More actions" are named more fully than they are drawn.
    const { violations } = await new AxeBuilder({ page }).disableRules("label-content-name-mismatch").analyze();
    for (const { id, impact, nodes } of violations) {
      if (impact === "serious" || impact === "critical") faults.push(`${path}: ${id} ${nodes[0].html.slice(0, 160)}`);
    }
  }
  expect(faults).toEqual([]);
});
