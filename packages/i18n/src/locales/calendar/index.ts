import { defineMessages } from "../../defineMessages";
import { de } from "./de";
import { en } from "./en";

export const calendar = defineMessages({
  en,
  de,
  punk: {
    en: {
      invitation: "Empty calendar, empty trophy cabinet",
      emptyDay: "Nothing on. Your sofa wins.",
      emptyWeek: "A whole week of nothing. Bold tactic.",
      search: { none: "Nothing. Not even a corner." },
      tasks: { title: "Unfinished business" },
      focus: { none: "Winging it" },
      plan: { applied: "Season sorted. Now go and win something." },
    },
    de: {
      invitation: "Leerer Kalender, leere Vitrine",
      emptyDay: "Nix los. Das Sofa gewinnt.",
      emptyWeek: "Eine ganze Woche nix. Mutige Taktik.",
      search: { none: "Nichts. Nicht mal ’ne Ecke." },
      tasks: { title: "Offene Rechnungen" },
      focus: { none: "Frei Schnauze" },
      plan: { applied: "Saison steht. Jetzt gewinn gefälligst was." },
    },
  },
});
