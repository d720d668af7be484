import type { Point } from "./point";

/** For an opponent of whom nothing is known. */
export const BASICS: Record<"withBall" | "withoutBall", Point> = {
  withBall: {
    en: "Look forward first, and try both wings early on. Then keep going where they defend worse.",
    de: "Schaut zuerst nach vorn und probiert früh beide Flügel aus. Bleibt dann dort, wo sie schlechter verteidigen.",
  },
  withoutBall: {
    en: "Start compact and talk to each other. Use the first ten minutes to find out who makes their game.",
    de: "Beginnt kompakt und redet miteinander. Findet in den ersten zehn Minuten heraus, wer ihr Spiel macht.",
  },
};

export const LABELS = {
  en: {
    against: "Against",
    withBall: "With the ball",
    withoutBall: "Without the ball",
    weak: "Where to hurt them",
    strong: "What to watch",
    numbers: (ours: string, theirs: string): string => `Your ${ours} against their ${theirs}`,
    unequal: (ours: string, theirs: string): string =>
      `${ours} and ${theirs} have different numbers of players, so they are not compared.`,
    today: (opponent: string): string => `Today we play ${opponent}.`,
    ordinals: ["First:", "Second:", "Third:"],
    general: "This is general advice. Add their formation, a strength or a weakness for a plan that fits them.",
    unknown: "Not understood, so left out:",
  },
  de: {
    against: "Gegen",
    withBall: "Mit Ball",
    withoutBall: "Gegen den Ball",
    weak: "Hier sind sie verwundbar",
    strong: "Darauf müsst ihr achten",
    numbers: (ours: string, theirs: string): string => `Euer ${ours} gegen ihr ${theirs}`,
    unequal: (ours: string, theirs: string): string =>
      `${ours} und ${theirs} haben verschieden viele Spieler und werden daher nicht verglichen.`,
    today: (opponent: string): string => `Heute geht es gegen ${opponent}.`,
    ordinals: ["Erstens:", "Zweitens:", "Drittens:"],
    general: "Das sind allgemeine Tipps. Nenne Formation, Stärken oder Schwächen, dann passt der Plan zum Gegner.",
    unknown: "Nicht verstanden und daher ausgelassen:",
  },
};

/** The opening and the closing. Tone changes these and nothing else. */
export const FRAMES = {
  en: {
    tactics: {
      normal: ["Here is the plan.", "Pick two points and tell the team only those."],
      punk: ["No waffle. Do this.", "Two points, no lecture. Go."],
    },
    speech: {
      normal: [
        "Come in close, everyone. We have worked for this, and we know what to do.",
        "Things will go wrong, and then we help each other and win the next ball. Be brave, be loud, and do it together!",
      ],
      punk: [
        "Right, you lot. Nobody got up today just to watch.",
        "Mess up? Who cares. Next ball. Run until the grass complains. Now make some noise!",
      ],
    },
    childrensSpeech: {
      normal: [
        "Come here, everyone! I am glad that each of you is here.",
        "Try your tricks. Mistakes are allowed, and we cheer for each other. Hands in, and have fun!",
      ],
      punk: [
        "Over here, you little legends! Laces tied?",
        "Try the wild trick. If it flops, try it again. Come back muddy. Now roar!",
      ],
    },
  },
  de: {
    tactics: {
      normal: ["Das ist der Plan.", "Wähle zwei Punkte und gib dem Team nur diese mit."],
      punk: ["Kein Gelaber. So läuft das.", "Zwei Punkte, kein Vortrag. Los."],
    },
    speech: {
      normal: [
        "Kommt zusammen. Dafür haben wir trainiert, und wir wissen, was zu tun ist.",
        "Es wird etwas schiefgehen, und dann helfen wir uns und holen den nächsten Ball. Seid mutig, seid laut, und macht es gemeinsam!",
      ],
      punk: [
        "So, Leute. Keiner ist heute zum Zuschauen aufgestanden.",
        "Fehler? Egal. Nächster Ball. Rennt, bis der Rasen sich beschwert. Und jetzt macht Lärm!",
      ],
    },
    childrensSpeech: {
      normal: [
        "Kommt alle her! Schön, dass jeder von euch da ist.",
        "Probiert eure Tricks. Fehler sind erlaubt, und wir feuern uns an. Hände in die Mitte, und viel Spaß!",
      ],
      punk: [
        "Her mit euch, ihr kleinen Legenden! Schuhe zu?",
        "Probiert den wilden Trick. Klappt er nicht, gleich noch mal. Kommt dreckig zurück. Und jetzt brüllt!",
      ],
    },
  },
};
