import type { Trait } from "./trait";
import { DEFENDERS, FORWARDS, PACE, WINGS } from "./vocabulary";

export const keeper: Trait = {
  words: [/keeper|goalie|\bgk\b|torwart|torhueter|torfrau|tormann|schlussmann/],
  strong: {
    en: "Make their keeper move before you finish. Square the ball or cut it back rather than shooting from far out.",
    de: "Bringt ihren Torwart in Bewegung, bevor ihr abschließt. Querpass oder Rückpass sind besser als Schüsse von weit draußen.",
  },
  weak: {
    en: "Shoot early and low, and follow up every shot. Close their keeper down on back passes too.",
    de: "Schießt früh und flach und setzt bei jedem Schuss nach. Lauft ihren Torwart auch bei Rückpässen an.",
  },
};

/** Their left is our right. */
function side(words: RegExp, theirs: [string, string], ours: [string, string]): Trait {
  return {
    words: [words],
    strong: {
      en: `Double up on our ${ours[0]}, because their ${theirs[0]} side is the dangerous one. Press so that their build-up has to go the other way.`,
      de: `Doppelt auf unserer ${ours[1]}n Seite, denn ihre ${theirs[1]} ist die gefährliche. Lauft so an, dass ihr Aufbau auf die andere Seite muss.`,
    },
    weak: {
      en: `Attack down our ${ours[0]}, against their weaker ${theirs[0]} side. Draw them across first, then switch to your best dribbler.`,
      de: `Greift über unsere ${ours[1]} Seite an, denn ihre ${theirs[1]} ist die schwächere. Lockt sie erst auf die andere Seite und verlagert dann auf euren besten Dribbler.`,
    },
  };
}

/** Parts of their team. These come before the general qualities, whose words they share. */
export const playerTraits: Trait[] = [
  side(
    /\b(left ?(side|wing\w*|flank|back|full ?back)|(the|their) left\b(?! foot)|links\b|linke[mnrs]? (seite|\w*verteidiger|fluegel\w*|aussen\w*)|links(verteidiger|aussen))/,
    ["left", "linke"],
    ["right", "rechte"],
  ),
  side(
    /\b(right ?(side|wing\w*|flank|back|full ?back)|(the|their) right\b(?! foot)|rechts\b|rechte[mnrs]? (seite|\w*verteidiger|fluegel\w*|aussen\w*)|rechts(verteidiger|aussen))/,
    ["right", "rechte"],
    ["left", "linke"],
  ),
  {
    words: [/\bfull ?backs?|\bwing ?backs?|aussenverteidiger|schienenspieler/],
    strong: {
      en: "Wingers, track their full-backs all the way. When you win the ball, play at once into the space that they left.",
      de: "Außenspieler, geht die Wege ihrer Außenverteidiger mit. Nach Ballgewinn spielt ihr sofort in den Raum hinter ihnen.",
    },
    weak: {
      en: "Get your wingers one against one with their full-backs. Hold the touchline, switch quickly and take them on.",
      de: "Bringt eure Außen ins Eins-gegen-eins mit ihren Außenverteidigern. Haltet die Breite, verlagert schnell und traut euch.",
    },
  },
  {
    words: [PACE, DEFENDERS],
    strong: {
      en: "Play to feet, because their defenders win the races. One forward comes short to pull a defender out, and another runs into that gap.",
      de: "Spielt in den Fuß, denn ihre Abwehr gewinnt die Laufduelle. Eine Spitze kommt entgegen und zieht einen Verteidiger heraus, ein anderer startet in die Lücke.",
    },
    weak: {
      en: "Make their slow defenders turn: play in behind and run. Put your quickest player up front, starting on a defender's shoulder.",
      de: "Zwingt ihre langsame Abwehr ins Laufduell: Spielt in die Tiefe und startet. Stellt euren Schnellsten nach vorn, auf die Schulter des Verteidigers.",
    },
  },
  {
    words: [PACE, WINGS],
    strong: {
      en: "Give their quick wingers a step, and always have a second player covering. Stand side-on, and stop the pass that sends them away.",
      de: "Haltet einen Schritt Abstand zu ihren schnellen Außen, und ein Zweiter sichert immer ab. Steht seitlich und verhindert den Pass in ihren Lauf.",
    },
    weak: {
      en: "Push on down the wings, where they cannot follow. Overlap, and play the ball into the run.",
      de: "Schiebt außen mit nach vorn, dort kommen sie nicht hinterher. Hinterlauft und spielt in den Lauf.",
    },
  },
  {
    words: [PACE, FORWARDS],
    strong: {
      en: "Drop early when their passer has time, so that their quick forwards get no run on you. Keep one defender spare, and the keeper ready to sweep.",
      de: "Setzt euch früh ab, wenn ihr Passgeber Zeit hat, damit ihre schnellen Spitzen keinen Anlauf bekommen. Ein Verteidiger sichert, der Torwart spielt mit.",
    },
    weak: {
      en: "Defend high, because their forwards will not outrun you. Step in front of them and win the ball early.",
      de: "Verteidigt hoch, denn ihre Spitzen laufen euch nicht weg. Kommt vor den Gegner und gewinnt den Ball früh.",
    },
  },
  {
    words: [
      /playmaker|\b(number|no|nummer|nr) ?(10|ten|zehn)\b|\b(star|key|best|one) player|spielmacher|zehner|regisseur|einzelspieler|(beste[nr]?|einem) spieler|schluesselspieler/,
    ],
    strong: {
      en: "Cut off the passes to their key player, and never let that player turn. The nearest of you goes tight, and hands over with a call.",
      de: "Stellt die Passwege zu ihrem Schlüsselspieler zu und lasst ihn nie aufdrehen. Der Nächste geht eng dran und übergibt mit Kommando.",
    },
    weak: {
      en: "Press the player who should make their game, and the rest will run out of ideas. Let the others have the ball.",
      de: "Presst den, der ihr Spiel machen soll, dann gehen dem Rest die Ideen aus. Den anderen könnt ihr den Ball lassen.",
    },
  },
];

/** Whole lines of their team, where a phrase says nothing more exact. */
export const lineTraits: Trait[] = [
  {
    words: [WINGS],
    strong: {
      en: "Defend the wings in pairs and block the cross. The far winger drops in to guard the back post.",
      de: "Doppelt auf dem Flügel und blockt die Flanke. Der ballferne Außenspieler rückt ein und sichert den zweiten Pfosten.",
    },
    weak: {
      en: "Make it two against one on the wing. Overlap, reach the goal line and cut the ball back.",
      de: "Schafft am Flügel ein Zwei-gegen-eins. Hinterlauft, kommt zur Grundlinie und legt zurück.",
    },
  },
  {
    words: [DEFENDERS],
    strong: {
      en: "Attack before their defence is set. Break quickly, and change positions so that they have to pass you on.",
      de: "Greift an, bevor ihre Abwehr steht. Schaltet schnell um und wechselt die Positionen, damit sie übergeben müssen.",
    },
    weak: {
      en: "Run at their defence and get bodies into the box. Crossing runs between two defenders force the mistakes.",
      de: "Geht mit Tempo auf ihre Abwehr zu und besetzt den Strafraum. Kreuzende Läufe zwischen zwei Verteidigern erzwingen die Fehler.",
    },
  },
  {
    words: [/\b(midfield|middle|cent(re|er|ral))|mittelfeld|zentrum|\bmitte\b|sechser/],
    strong: {
      en: "Crowd the middle and send them wide. With the ball, go around their midfield rather than through it.",
      de: "Macht das Zentrum dicht und lenkt sie nach außen. Mit Ball spielt ihr um ihr Mittelfeld herum statt hindurch.",
    },
    weak: {
      en: "Play through the middle: look deep, lay off, follow up. Keep one player between their lines at all times.",
      de: "Spielt durchs Zentrum: tief schauen, klatschen lassen, nachgehen. Einer steht immer zwischen ihren Linien.",
    },
  },
  {
    words: [new RegExp(`${FORWARDS.source}|\\b(attack|offen[cs]e|offensiv|angriff)`)],
    strong: {
      en: "Starve their forwards: one of you screens in front and one covers behind. Do not let them turn near the box.",
      de: "Schneidet ihre Spitzen ab: Einer schirmt davor ab, einer sichert dahinter. Am Strafraum dürfen sie nicht aufdrehen.",
    },
    weak: {
      en: "Be brave and send an extra player forward. Their attack needs only one spare defender behind it.",
      de: "Seid mutig und schickt einen Spieler mehr nach vorn. Gegen ihren Angriff reicht ein Verteidiger in Überzahl.",
    },
  },
];
