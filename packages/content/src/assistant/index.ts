import type { AdviceRequest } from "@coach/domain/api";
import { formationAdvice, type Wording } from "./formation";
import { TRAITS } from "./traits";

const WORDS = {
  en: {
    against: "Against",
    unknown: "Not understood, so left out:",
    tactics: {
      normal: ["Here is the plan.", "Pick two points and tell the team only those."],
      punk: ["No waffle. Do this.", "Two points, no lecture. Go."],
    },
    speech: {
      normal: [
        "Come in close, everyone. We have worked for this, and we know what to do.",
        "If something goes wrong, help each other and play on. Be brave, and enjoy it together!",
      ],
      punk: [
        "Right, you lot. Nobody got up today just to watch.",
        "Mess up? Who cares. Next ball. Now make some noise!",
      ],
    },
  },
  de: {
    against: "Gegen",
    unknown: "Nicht verstanden und daher ausgelassen:",
    tactics: {
      normal: ["Das ist der Plan.", "Wähle zwei Punkte und gib dem Team nur diese mit."],
      punk: ["Kein Gelaber. So läuft das.", "Zwei Punkte, kein Vortrag. Los."],
    },
    speech: {
      normal: [
        "Kommt zusammen. Dafür haben wir trainiert, und wir wissen, was zu tun ist.",
        "Geht etwas schief, helft euch und spielt weiter. Seid mutig und habt Spaß zusammen!",
      ],
      punk: [
        "So, Leute. Keiner ist heute zum Zuschauen aufgestanden.",
        "Fehler? Egal. Nächster Ball. Und jetzt macht Lärm!",
      ],
    },
  },
};

const BASICS: Wording = {
  en: "Start compact, talk to each other and find out where they leave space.",
  de: "Beginnt kompakt, redet miteinander und findet heraus, wo sie Raum lassen.",
};
const POINTS_IN_A_SPEECH = 3;

/** Tactics or a team speech from fixed rules. It ends with whatever no rule matched. */
export function advise(request: AdviceRequest): string {
  const { kind, opponent, formation, language, tone } = request;
  const shape = formationAdvice(formation);
  const unknown = formation && !shape.length ? [formation] : [];
  const found = new Set<Wording>();
  for (const side of ["weaknesses", "strengths"] as const) {
    const phrases = request[side].split(/[,;.\n]|\b(?:and|und)\b/).map((phrase) => phrase.trim());
    for (const phrase of phrases.filter(Boolean)) {
      const traits = TRAITS.filter(({ words }) => words.test(phrase));
      if (!traits.length) unknown.push(phrase);
      for (const trait of traits) found.add(trait[side]);
    }
  }
  const advice = [...found, ...shape];
  const points = (advice.length ? advice : [BASICS]).map((point) => point[language]);
  const words = WORDS[language];
  const [opening, closing] = words[kind][tone];
  return [
    opponent && `${words.against} ${opponent}`,
    opening,
    kind === "speech" ? points.slice(0, POINTS_IN_A_SPEECH).join(" ") : points.map((point) => `• ${point}`).join("\n"),
    closing,
    unknown.length > 0 && `${words.unknown} ${unknown.join(", ")}`,
  ]
    .filter(Boolean)
    .join("\n\n");
}
