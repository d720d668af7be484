import { i18nOptions } from "../packages/i18n/src";
import { row, setClock } from "./support/app";
import { screenAddresses } from "./support/screens/addresses";
import { accessFaults, layoutFaults, shownTexts, visit } from "./support/screens/inspect";
import { reachFaults } from "./support/screens/reach";
import { wordingFaults } from "./support/screens/wording";
import { expect, test } from "./support/test";

const { common, onboarding } = i18nOptions.resources.de.translation;
const DEAD_ENDS = [common.crash.title, common.premium.title, common.gone.title, common.errors.unknownLink];

async function faultsOf(page, name) {
  const texts = await shownTexts(page);
  const faults = [
    ...(texts.length === 0 ? ["blank"] : []),
    ...DEAD_ENDS.filter((message) => texts.includes(message)).map((message) => `did not open: "${message}"`),
    ...wordingFaults(texts),
    ...(await layoutFaults(page)),
    ...(await accessFaults(page)),
    ...(await reachFaults(page)),
  ];
  return faults.map((fault) => `/app/${name} – ${fault}`);
}

test.use({ locale: "de-DE", viewport: { width: 360, height: 640 } });

test("check 12: every screen is German, fits a small phone and has no serious access fault", async ({ page }) => {
  test.setTimeout(600_000);
  const { addresses, unvisited } = screenAddresses();
  expect.soft(unvisited, "paths that need a sample in support/screens/addresses.ts").toEqual([]);

  // Not by the button, whose fading toast would be judged for its contrast.
  await page.addInitScript(() => localStorage.setItem("billing.premium", "true"));
  await setClock(page);
  await page.goto("/app/");
  await expect(row(page, onboarding.demo)).toBeVisible();
  const faults = await faultsOf(page, "welcome");
  await row(page, onboarding.demo).click();
  await expect(page.getByRole("tab", { name: common.tabs.Home })).toBeVisible();

  for (const address of addresses) {
    await test.step(`/app/${address}`, async () => {
      await visit(page, address);
      faults.push(...(await faultsOf(page, address)));
    });
  }
  expect(faults).toEqual([]);
});

test("the tour's checks find what they look for", async ({ page }) => {
  await page.setContent(`<html lang="de"><title>Probe</title><body>
    <div role="button" aria-label="Save" style="width: 30px; height: 30px"></div>
    <p style="color: #ccc">Blass</p><p>Sunday 17 January</p><p>lab.reason.thin</p><p>Anwesenheit nach Position</p><p lang="en">Save changes</p>
    <p style="width: 50px; overflow-wrap: break-word">Vereinsübersicht</p><p style="width: 500px">Breit</p>
    <div style="height: 50px; overflow: hidden"><button role="button" style="margin-top: 60px; padding: 20px">Tief</button></div>`);
  const expected = [
    'English: "Save"',
    'English: "Sunday 17 January"',
    'raw key or value: "lab.reason.thin"',
    'small target (30×30): "Save"',
    'broken word: "Vereinsübersicht"',
    'beyond the screen: "Breit"',
    "the page scrolls sideways",
  ].map((fault) => `/app/ – ${fault}`);
  // Twice, since the second run reuses axe.
  for (let run = 0; run < 2; run++) {
    expect(await faultsOf(page, "")).toEqual([
      ...expected,
      expect.stringContaining("color-contrast"),
      '/app/ – out of reach: "Tief"',
    ]);
  }
});
