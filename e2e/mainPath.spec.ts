import { addPlayers, button, onboard, openTab, playerNames, radio, setClock } from "./support/app";
import { addTraining, eventCard } from "./support/calendar";
import { expect, test } from "./support/test";

test("check 3: a training with 10 present and 2 absent shows 83% on Home", async ({ page }) => {
  await setClock(page);
  await onboard(page);
  await addPlayers(page, playerNames(12));
  await openTab(page, "Calendar");
  await addTraining(page, { day: "2027-01-13", time: "09:00" });
  await eventCard(page, "Training").click();
  for (const name of playerNames(2)) {
    await radio(page, `${name}: Absent`).click();
    await expect(radio(page, `${name}: Absent`)).toBeChecked();
  }
  await button(page, "All present").click();
  await expect(radio(page, "Player L: Present")).toBeChecked();
  await button(page, "Back").click();
  await openTab(page, "Home");
  await expect(page.getByTestId("attendance-tile")).toContainText("83%");
});
