import { button, input, onboard, openTab, setClock, text } from "./support/app";
import { addPlayerBorn, expectDrawn, post, preview } from "./support/studio";
import { joinTeam, shareTeam } from "./support/sync";
import { expect, test } from "./support/test";

/** Stands in for the browser's notifications, which a headless one does not show. */
function recordNotifications(page, permission) {
  return page.addInitScript((answer) => {
    window.notifications = [];
    window.Notification = class {
      static permission = answer;
      constructor(title) {
        window.notifications.push(Object.assign(this, { title }));
      }
    };
  }, permission);
}

const shown = (page) => page.evaluate(() => window.notifications.map(({ title }) => title));

test("check 9: a birthday notifies at the set hour, and a tap opens its graphic", async ({ page, newDevice }) => {
  const assistant = await newDevice();
  await recordNotifications(page, "granted");
  await recordNotifications(assistant, "denied");
  await Promise.all([page, assistant].map((phone) => setClock(phone, "2027-01-13T08:00:00+01:00")));
  await onboard(page);
  await addPlayerBorn(page, "Mia Sommer", "2000-01-13");
  await joinTeam(assistant, (await shareTeam(page)).syncId);

  // The assistant has refused notifications, and enters the second birthday on their own phone.
  await expect(text(assistant, "Mia Sommer turns 27 today")).toBeVisible();
  await button(assistant, "Make the graphic").click();
  await expectDrawn(assistant, /Sommer/i);
  await button(assistant, "Back").click();
  await addPlayerBorn(assistant, "Ben Ostermann", "2012-01-13");
  await button(assistant, /Mia Sommer/).click();
  await button(assistant, "Edit player").click();
  await input(assistant, "Birthdate").fill("2000-01-14");
  await button(assistant, "Save").click();
  await expect(text(page, "Ben Ostermann turns 15 today")).toBeVisible();
  await expect(text(page, /^Mia Sommer turns/)).toBeHidden();

  await button(page, "Settings").click();
  await button(page, "More: Birthday reminder at").click();
  await button(page, "Back").click();
  await openTab(page, "Calendar");
  await page.clock.fastForward("01:30:00");
  expect(await shown(page)).toEqual([]);
  await page.clock.fastForward("30:00");
  await expect.poll(() => shown(page)).toEqual(["Ben Ostermann turns 15 today"]);
  await page.evaluate(() => window.notifications[0].onclick());

  await expect(text(page, /^Ben is under 18/)).toBeVisible();
  await button(page, "Go on without photo and surname").click();
  await expectDrawn(page, /Ben O\./i);
  await expect(preview(page)).not.toHaveAccessibleName(/Ostermann|\d/i);
  expect((await post(page, "Share")).caption).toMatch(/^Happy birthday, Ben O\.!\D*$/);
});
