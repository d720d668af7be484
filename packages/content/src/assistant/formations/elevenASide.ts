import type { Plan } from "./plan";

const diamond: Plan = {
  central: 4,
  withBall: {
    en: "Switch from full-back to full-back, because their diamond has no wingers. By the second switch you have two against one on the far side.",
    de: "Verlagert von Außenverteidiger zu Außenverteidiger, denn ihre Raute hat keine Flügelspieler. Spätestens nach dem zweiten Wechsel steht es ballfern zwei gegen eins.",
  },
  withoutBall: {
    en: "Squeeze the middle, where their diamond wants to combine. Your wingers tuck in, and one midfielder stays with their number 10.",
    de: "Verengt das Zentrum, wo ihre Raute kombinieren will. Eure Außen rücken ein, ein Sechser bleibt bei ihrem Zehner.",
  },
};

const withNumberTen: Plan = {
  central: 3,
  withBall: {
    en: "Pull their two holding midfielders to one side, then switch. Their wingers often stay high, which leaves the far full-back alone.",
    de: "Zieht ihre Doppelsechs auf eine Seite und verlagert dann. Ihre Außen bleiben oft vorn, der ballferne Außenverteidiger steht dann allein.",
  },
  withoutBall: {
    en: "Keep midfield and defence close, so that their number 10 has no room. Your holding player takes the 10, and the centre-backs stay in line.",
    de: "Haltet Mittelfeld und Abwehr eng zusammen, damit ihr Zehner keinen Raum hat. Euer Sechser übernimmt ihn, die Innenverteidiger bleiben in der Kette.",
  },
};

const fiveInMidfield: Plan = {
  central: 3,
  withBall: {
    en: "Find the pockets on either side of their lone holding midfielder. A centre-back carries the ball in until one of their midfielders steps out.",
    de: "Sucht die Räume links und rechts von ihrem einzigen Sechser. Ein Innenverteidiger dribbelt an, bis einer ihrer Achter herausrückt.",
  },
  withoutBall: {
    en: "Isolate their lone striker, and track the runners from midfield. Win the lay-off, and their attack is over.",
    de: "Isoliert ihre einzige Spitze und nehmt die Läufe aus dem Mittelfeld auf. Gewinnt ihr die Ablage, ist ihr Angriff vorbei.",
  },
};

const frontThree: Plan = {
  central: 2,
  withBall: {
    en: "Get past their front three, and you face only two central midfielders. From there, play into the corners beside their back three.",
    de: "Überspielt ihre drei Spitzen, dahinter stehen nur zwei im Zentrum. Von dort geht der Ball in die Räume neben ihrer Dreierkette.",
  },
  withoutBall: {
    en: "Wingers, go back with their wing-backs, or they attack with five. Your defenders stay narrow against the front three.",
    de: "Außenspieler, geht mit ihren Schienenspielern zurück, sonst greifen sie zu fünft an. Eure Kette bleibt eng bei den drei Spitzen.",
  },
};

export const ELEVEN_A_SIDE: Record<string, Plan> = {
  "4-4-2": {
    central: 2,
    withBall: {
      en: "Get a player between their two banks of four. Build up with three against their two strikers, and play through the gap beside their central pair.",
      de: "Bringt einen Spieler zwischen ihre beiden Viererketten. Baut zu dritt gegen ihre zwei Spitzen auf und spielt durch die Lücke neben ihren Sechsern.",
    },
    withoutBall: {
      en: "Keep three back against their two strikers, and win the second balls. Expect early crosses, so the far full-back tucks in.",
      de: "Sichert zu dritt gegen ihre zwei Spitzen und gewinnt die zweiten Bälle. Rechnet mit frühen Flanken, der ballferne Außenverteidiger rückt ein.",
    },
  },
  "4-3-3": {
    central: 3,
    withBall: {
      en: "Play over their front three to your full-backs, and attack behind their wingers. There is room on both sides of their one holding midfielder.",
      de: "Überspielt ihre drei Spitzen auf eure Außenverteidiger und greift im Rücken ihrer Flügel an. Neben ihrem einzigen Sechser ist Platz.",
    },
    withoutBall: {
      en: "Shut out their holding midfielder, through whom everything runs. One forward stays on that player, and your full-backs get help against the wingers.",
      de: "Nehmt ihren Sechser aus dem Spiel, über den alles läuft. Eine Spitze bleibt bei ihm, und eure Außenverteidiger bekommen Hilfe gegen die Flügel.",
    },
  },
  "4-2-3-1": withNumberTen,
  "4-4-1-1": withNumberTen,
  "4-1-4-1": fiveInMidfield,
  "4-5-1": fiveInMidfield,
  "4-1-2-1-2": diamond,
  "4-3-1-2": diamond,
  "3-5-2": {
    central: 3,
    withBall: {
      en: "A back three leaves room behind the wing-backs: send your wingers there. Each flank has only one of them, so a full-back joining in makes two against one.",
      de: "Die Dreierkette lässt Raum hinter den Schienenspielern: Schickt eure Außen dorthin. Jeder Flügel ist nur einfach besetzt, mit dem Außenverteidiger steht es zwei gegen eins.",
    },
    withoutBall: {
      en: "Close the middle and let them pass to a wing-back, then trap that player at the line. Keep one spare against their two strikers.",
      de: "Schließt die Mitte, lasst den Pass zum Schienenspieler zu und stellt ihn an der Linie. Gegen ihre zwei Spitzen bleibt einer mehr hinten.",
    },
  },
  "3-4-3": frontThree,
  "3-4-2-1": frontThree,
  "5-3-2": {
    central: 3,
    withBall: {
      en: "Make their three midfielders run from side to side. Your full-backs will be free, and when a wing-back jumps out, a winger runs in behind.",
      de: "Lasst ihre drei Mittelfeldspieler von Seite zu Seite laufen. Eure Außenverteidiger sind frei, und rückt ein Schienenspieler heraus, startet euer Außen in seinen Rücken.",
    },
    withoutBall: {
      en: "Mark their two strikers while you are still attacking. Three stay back, because the counter is their plan.",
      de: "Deckt ihre zwei Spitzen schon, während ihr angreift. Drei bleiben hinten, denn der Konter ist ihr Plan.",
    },
  },
  "5-4-1": {
    central: 2,
    withBall: {
      en: "Be patient against their wall of nine, and get to the goal line for cut-backs. Overload one side, switch, and shoot when they sink too deep.",
      de: "Bleibt geduldig gegen ihren Neunerblock und kommt zur Grundlinie, um zurückzulegen. Überladet eine Seite, verlagert und schießt, wenn sie zu tief fallen.",
    },
    withoutBall: {
      en: "Win the ball straight back, because their lone striker has no help. Two defenders are enough to guard that player.",
      de: "Holt euch den Ball sofort zurück, denn ihre einzige Spitze hat keine Hilfe. Zwei Verteidiger reichen zur Absicherung.",
    },
  },
};
