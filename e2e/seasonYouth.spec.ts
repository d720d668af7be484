import { button, input, openTab, radio, row, setClock, text } from "./support/app";
import { eventCard } from "./support/calendar";
import { layoutFaults } from "./support/screens/inspect";
import { expect, test } from "./support/test";
import { exportedPlan } from "./support/training";

const SQUAD = "Mia Roth 7 22.03.2018\nMaximilian Schwarzenberger 8\nBen Kurz (5.6.18)\nLina Koch\nEmil Yilmaz";

const fixtures = (festivalDay: string): string =>
  `${festivalDay} 10-13 Uhr Kinderfestival\n05.09. 10:30 TSV Großaue (A)\n12.10.-16.10. Herbstferien`;

test.use({ locale: "de-DE", viewport: { width: 360, height: 640 }, isMobile: true });

test("a U9 coach starts a season in German, on a small phone that loses its network", async ({ page, context }) => {
  const tap = (name: string | RegExp) => button(page, name).tap();
  const paste = async (rows: string): Promise<void> => {
    await input(page, "Oder Zeilen einfügen").fill(rows);
    await tap("Eingefügte Zeilen lesen");
  };
  const pasteFixtures = async (festivalDay: string): Promise<void> => {
    await tap("Zum Kalender hinzufügen");
    await row(page.getByRole("dialog"), "Spielplan importieren").tap();
    await paste(fixtures(festivalDay));
  };

  await test.step("team, squad and plan", async () => {
    await setClock(page, "2026-08-25T16:00:00+02:00");
    await page.goto("/app/");
    await expect(radio(page, "U9")).toBeInViewport({ ratio: 1 });
    await input(page, "Teamname").fill("SV Grünwald");
    await radio(page, "U9").tap();
    await tap("Los geht's");
    await tap("Ersten Spieler anlegen");
    await tap("Kaderliste importieren");
    await paste(SQUAD);
    await tap("5 Einträge importieren");
    await expect(text(page, "5 Spieler")).toBeVisible();
    await openTab(page, "Kalender");
    await expect(button(page, "Saison planen")).toBeInViewport({ ratio: 1 });
    await tap("Saison planen");
    for (const name of ["Dienstag", "Donnerstag"]) await page.getByRole("checkbox", { name }).tap();
    await tap("Plan übernehmen");
    await expect(page.getByTestId("season")).toBeVisible();
    await radio(page, "Woche").tap();
  });

  await test.step("the fixtures come by chat, and again with the festival moved", async () => {
    await pasteFixtures("29.08.");
    await expect(text(page, "12. Okt. 2026 – 16. Okt. 2026")).toBeVisible();
    await tap("3 Einträge importieren");
    await pasteFixtures("30.08.");
    await expect(text(page, "Datum: Sa, 29. Aug. → So, 30. Aug.")).toBeVisible();
    await tap("1 Eintrag importieren");
    await expect(eventCard(page, "Kinderfestival")).toHaveText([/10:00–13:00/]);
    await expect(eventCard(page, "Kinderfestival")).toBeInViewport();
  });

  await test.step("a session, its attendance and its plan", async () => {
    await openTab(page, "Start");
    await tap(/^Nächstes Training/i);
    await tap("Einheit erstellen");
    await expect(page).toHaveURL(/generator/);
    await tap("Einheit erstellen");
    await context.setOffline(true);
    await tap("Speichern");
    await tap("Alle da");
    await radio(page, "Maximilian Schwarzenberger: Fehlt").tap();
    await expect(text(page, "4 von 5")).toBeVisible();
    expect(await layoutFaults(page)).toEqual([]);
    expect(await exportedPlan(page, "PDF exportieren")).toMatch(/4 von 5 anwesend.*Mia Roth.*Abschlussspiel/s);
    await tap("Zurück");
    await expect(page.getByTestId("attendance-tile")).toContainText("80");
    await expect(page.getByTestId("focus-tile")).toContainText("Ballzirkulation");
    expect(await layoutFaults(page)).toEqual([]);
  });

  await test.step("on the festival's day, it and the next training are one tap from Home", async () => {
    await context.setOffline(false);
    await setClock(page, "2026-08-30T09:00:00+02:00");
    await page.goto("/app/");
    await expect(button(page, /^Nächstes Training/i)).toContainText("Di, 1. Sep.");
    await tap(/^Nächstes Turnier/i);
    await tap("Alle verfügbar");
    await expect(text(page, "5 von 5")).toBeVisible();
  });
});
