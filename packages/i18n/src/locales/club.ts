import { defineMessages } from "../defineMessages";

export const club = defineMessages({
  en: {
    title: "Club Overview",
    pitch: "Follow the squads, attendance and training focus of all your club's teams.",
    import: "Import a team",
    schedule: "Club schedule graphic",
    empty: "No teams yet",
    emptyHint: "Ask each coach for their team's sync ID, and import it here.",
    players_one: "{{count}} player",
    players_other: "{{count}} players",
    attendance: "Attendance {{rate}}",
    focus: "Focus: {{focus}}",
    noFocus: "No current focus",
    noPlayers: "This team has no players yet.",
  },
  de: {
    title: "Vereinsübersicht",
    pitch: "Verfolge Kader, Anwesenheit und Trainingsschwerpunkt aller Teams deines Vereins.",
    import: "Team importieren",
    schedule: "Vereinsspielplan als Grafik",
    empty: "Noch keine Teams",
    emptyHint: "Frag die Trainer nach der Sync-ID ihres Teams und importiere es hier.",
    players_one: "{{count}} Spieler",
    players_other: "{{count}} Spieler",
    attendance: "Anwesenheit {{rate}}",
    focus: "Schwerpunkt: {{focus}}",
    noFocus: "Kein aktueller Schwerpunkt",
    noPlayers: "Dieses Team hat noch keine Spieler.",
  },
});
