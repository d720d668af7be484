import { defineMessages } from "../defineMessages";
import { syncDe } from "./sync/de";
import { syncEn } from "./sync/en";

export const sync = defineMessages({
  en: syncEn,
  de: syncDe,
  punk: {
    en: {
      share: { title: "Stop doing it all alone" },
      status: { saved: "All saved. Relax.", offline: "No signal. We cope." },
      join: { lead: "Got eight characters from the gaffer? Punch them in." },
      backup: { exportTitle: "Phones fall in puddles" },
    },
    de: {
      share: { title: "Mach nicht alles allein" },
      status: { saved: "Alles drin. Durchatmen.", offline: "Funkloch. Juckt uns nicht." },
      join: { lead: "Acht Zeichen vom Chef bekommen? Rein damit." },
      backup: { exportTitle: "Handys fallen in Pfützen" },
    },
  },
});
