import { readFileSync } from "node:fs";
import { button, row, text } from "./support/app";
import { expect, test } from "./support/test";

const BACKUP = readFileSync(new URL("../packages/sync/test/fixtures/backup-format-1.json", import.meta.url), "utf8");

test("a backup from a newer version is refused with a message, and one of format 1 opens", async ({ page }) => {
  async function choose(content: string): Promise<void> {
    const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button(page, "Import backup").click()]);
    await chooser.setFiles({ name: "backup.json", mimeType: "application/json", buffer: Buffer.from(content) });
  }
  await page.goto("/app/");
  await row(page, "Restore a backup").click();
  await choose(BACKUP.replace('"format":1', '"format":99'));
  await expect(text(page, /A newer version made this backup.*Nothing was changed/)).toBeVisible();
  await expect(button(page, "Export backup")).toBeHidden();

  await choose(BACKUP);
  await button(page, "Import").click();
  // The backup's own settings are German.
  await page.getByRole("tab", { name: "Kader" }).click();
  await expect(text(page, "Zoë Öztürk")).toBeVisible();
});
