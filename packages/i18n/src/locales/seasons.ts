import { defineMessages } from "../defineMessages";

export const seasons = defineMessages({
  en: {
    title: "Hall of Fame",
    season: "Season {{label}}",
    running: "Season {{label}} so far",
    past: "Past seasons",
    empty: "Close a season, and its figures stay here for good.",
    record: "Won {{wins}} · Drawn {{draws}} · Lost {{losses}}",
    goals: "Goals {{goalsFor}}:{{goalsAgainst}}",
    trainings: "Trainings: {{trainings}} · Attendance {{rate}}",
    scorers: "Top scorers",
    regulars: "Best attendance",
    close: "Close season",
    confirm: "Close {{label}}",
    leavers: "Who is leaving?",
    closed: "Season {{label}} is in the Hall of Fame",
    explain:
      "The results, scorers and attendance so far go into the Hall of Fame, and the Lab starts the next season afresh. Your squad and past events stay. Choose next season's age group and mark who leaves.",
  },
  de: {
    title: "Ruhmeshalle",
    season: "Saison {{label}}",
    running: "Saison {{label}} bisher",
    past: "Frühere Saisons",
    empty: "Schließe eine Saison ab, dann bleiben ihre Zahlen hier für immer.",
    record: "Siege {{wins}} · Remis {{draws}} · Niederlagen {{losses}}",
    goals: "Tore {{goalsFor}}:{{goalsAgainst}}",
    trainings: "Einheiten: {{trainings}} · Anwesenheit {{rate}}",
    scorers: "Beste Torschützen",
    regulars: "Am häufigsten dabei",
    close: "Saison abschließen",
    confirm: "{{label}} abschließen",
    leavers: "Wer verlässt das Team?",
    closed: "Saison {{label}} steht in der Ruhmeshalle",
    explain:
      "Die bisherigen Ergebnisse, Torschützen und Anwesenheiten kommen in die Ruhmeshalle, und das Labor beginnt die nächste Saison von vorn. Kader und vergangene Termine bleiben. Wähle die nächste Altersklasse und markiere Abgänge.",
  },
});
