import type { Locator, Page } from "@playwright/test";
import { button, input, openTab, radio, setClock, startDemo, text, unlockPremium } from "./support/app";
import {
  differences,
  downloadedBy,
  type Pixels,
  patchOf,
  pixelsOf,
  type Rgb,
  stripes,
  takenUpright,
} from "./support/graphics";
import { expect, test } from "./support/test";

const MAGENTA: Rgb = [255, 0, 255];
const CYAN: Rgb = [0, 255, 255];
const GREEN: Rgb = [0, 255, 0];
/** Of 91,000 pixels. */
const SCALING_NOISE = 40;

test.use({ deviceScaleFactor: 3 });

test.beforeEach(async ({ page }) => {
  await setClock(page);
  await startDemo(page);
});

const preview = (page: Page): Locator => page.getByRole("img", { name: /^Preview/ });

async function choose(page: Page, name: string, mimeType: string, buffer: Buffer): Promise<void> {
  const chooser = page.waitForEvent("filechooser");
  await button(page, name).click();
  await (await chooser).setFiles({ name: mimeType.replace("/", "."), mimeType, buffer });
}

async function edit(page: Page, field: string, words: string): Promise<void> {
  await button(page, "Edit details").click();
  await input(page, field).fill(words);
  await button(page, "Done").click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

/** Shares the graphic, and checks the PNG against what the coach sees. */
async function exportedAsPreviewed(page: Page): Promise<Pixels> {
  const exported = await pixelsOf(page, await downloadedBy(page, "Share"));
  // A toast may lie over the preview for a while.
  await expect
    .poll(async () => differences(exported, await pixelsOf(page, await preview(page).screenshot())))
    .toBeLessThan(SCALING_NOISE);
  return exported;
}

test("the export holds the text, the crest and the photo, and equals the preview", async ({ page }) => {
  await unlockPremium(page);
  await openTab(page, "Studio");

  await test.step("text, with accents, other scripts, emoji and markup", async () => {
    const usual = await exportedAsPreviewed(page);
    expect(usual.size).toEqual([1080, 1350]);
    await edit(page, "Competition", "");
    // The comparison is fine enough to miss even the small print.
    expect(differences(usual, await exportedAsPreviewed(page))).toBeGreaterThan(2 * SCALING_NOISE);
    await edit(page, "Headline", "");
    const empty = await exportedAsPreviewed(page);
    expect(differences(usual, empty)).toBeGreaterThan(5000);
    // These two are drawn by the system's fonts alone.
    await edit(page, "Headline", "Ω 🔥");
    expect(differences(await exportedAsPreviewed(page), empty)).toBeGreaterThan(1000);
    await edit(page, "Headline", "Šiê <&> Кубок ⚽");
    await expect(preview(page)).toHaveAccessibleName(/ŠIÊ,? <&>,? КУБОК,? ⚽/);
    await exportedAsPreviewed(page);
  });

  await test.step("a crest", async () => {
    await button(page, "Brand kit").click();
    await choose(page, "Choose a crest", "image/png", await stripes(page, "image/png", [900, 900], [MAGENTA]));
    await button(page, "Use the crest's colours").waitFor();
    await button(page, "Save").click();
    await expect(preview(page).locator("image")).toHaveCount(1);
    expect(patchOf(await exportedAsPreviewed(page), MAGENTA).count).toBeGreaterThan(500);
  });

  await test.step("a file that is no picture", async () => {
    await choose(page, "Add a photo", "image/jpeg", Buffer.from("Team sheet"));
    await expect(text(page, /not a picture/)).toBeVisible();
  });

  await test.step("a huge photo from a camera that was held upright", async () => {
    await radio(page, /^Programme, Cover/).click();
    const photo = takenUpright(await stripes(page, "image/jpeg", [6000, 4000], [CYAN, GREEN]));
    await choose(page, "Add a photo", "image/jpeg", photo);
    await expect(preview(page).locator("image")).toHaveCount(2);
    const exported = await exportedAsPreviewed(page);
    const [sky, grass] = [patchOf(exported, CYAN), patchOf(exported, GREEN)];
    expect(Math.min(sky.count, grass.count)).toBeGreaterThan(8000);
    expect(grass.down - sky.down).toBeGreaterThan(0.1);
    expect(patchOf(exported, MAGENTA).count).toBeGreaterThan(300);
  });
});

/** Gives the browser a share sheet that takes the picture, or fails with the named error. */
async function offerShareSheet(page: Page, failure?: string): Promise<void> {
  await page.evaluate((name) => {
    navigator.canShare = () => true;
    navigator.share = async ({ files = [] } = {}) => {
      await Reflect.get(window, "noteShared")(files.map((file) => [file.name, file.type, file.size > 60_000]));
      if (name) throw new DOMException("", name);
    };
  }, failure);
}

test("a picture goes to the share sheet where there is one, else it is downloaded, and never blank", async ({
  page,
}) => {
  const shared: unknown[] = [];
  const downloaded: string[] = [];
  await page.exposeFunction("noteShared", (files: unknown[]) => shared.push(...files));
  page.on("download", (download) => downloaded.push(download.suggestedFilename()));
  const post = button(page, "Post announcement");
  const name = expect.stringMatching(/^SV.Grünwald.09.Announcement.2027-01-17\.png$/);

  await test.step("the browser draws nothing, or gives no PNG", async () => {
    for (const broken of ["drawImage", "toDataURL"]) {
      await offerShareSheet(page);
      await page.evaluate((method) => {
        const owner = method === "toDataURL" ? HTMLCanvasElement.prototype : CanvasRenderingContext2D.prototype;
        // This is what a canvas gives when it is out of memory.
        Reflect.set(owner, method, () => "data:,");
      }, broken);
      await post.click();
      await expect(text(page, /could not be made/)).toBeVisible();
      await page.reload();
    }
    expect([shared, downloaded]).toEqual([[], []]);
  });

  await test.step("the sheet takes it, or the coach closes the sheet", async () => {
    await offerShareSheet(page);
    await post.click();
    await expect.poll(() => shared).toEqual([[name, "image/png", true]]);
    await offerShareSheet(page, "AbortError");
    await post.click();
    await expect.poll(() => shared).toHaveLength(2);
  });

  await test.step("the browser refuses its sheet", async () => {
    await offerShareSheet(page, "NotAllowedError");
    const { size } = await pixelsOf(page, await downloadedBy(page, "Post announcement"));
    expect(size).toEqual([1080, 1350]);
    expect(downloaded).toEqual([name]);
  });
});
