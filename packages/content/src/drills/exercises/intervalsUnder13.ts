import type { Exercise } from "../exercise";

export const INTERVALS_UNDER13: Exercise[] = [
  {
    id: "two-a-side-bursts",
    role: "interval",
    focus: "oneVsOne",
    ages: [12, 13],
    players: [4, 24],
    minutes: [7, 14, 22],
    title: ["Two-a-side bursts", "Zwei gegen zwei mit Vollgas"],
    setUp: [
      "One 18 × 14 m pitch with two mini goals for every four players, and spare balls beside each goal. Extra players feed balls and swap in each round.",
      "Pro vier Spieler ein Feld von 18 × 14 m mit zwei Minitoren, Ersatzbälle neben den Toren. Überzählige spielen Bälle ein und wechseln jede Runde ins Feld.",
    ],
    rules: [
      "Play 2 v 2 flat out for 4 to 6 rounds of 1 to 2 minutes, with an equal rest after each. After a goal or an out, restart at once with a ball from your own goal.",
      "4 bis 6 Runden à 1 bis 2 Minuten 2 gegen 2 in vollem Tempo spielen, dazwischen gleich lange Pausen. Nach Tor oder Aus sofort mit einem Ball vom eigenen Tor weiterspielen.",
    ],
    coaching: [
      "One presses, the other covers. Attack before the opponents are set. Walk and drink in the rests, and stop early if technique falls apart.",
      "Einer attackiert, einer sichert. Angreifen, bevor der Gegner steht. In den Pausen gehen und trinken; früher aufhören, wenn die Technik leidet.",
    ],
    diagram:
      "grid; area 12,10 88,90; mini 10,50 90,50; ball 6,32 6,68 94,32 94,68; us 32,60* 46,24; them 50,56 66,38; dribble 32,60 46,74 68,68",
    progressions: [
      {
        en: [
          "Lap of honour",
          "A scorer runs round the nearest corner cone before rejoining, so the opponents counter 2 v 1.",
        ],
        de: [
          "Ehrenrunde",
          "Der Torschütze umläuft das nächste Eckhütchen, bevor er wieder mitspielt; der Gegner kontert im 2 gegen 1.",
        ],
        redraw: "run 72,70 93,84 90,97 76,92",
      },
      {
        en: [
          "Change of ends",
          "The scoring pair gets the next ball and attacks the opposite goal, so everyone has to turn and sprint.",
        ],
        de: [
          "Richtungswechsel",
          "Das Paar, das trifft, bekommt den nächsten Ball und greift das andere Tor an; alle müssen drehen und sprinten.",
        ],
      },
      {
        en: [
          "Carry it over",
          "Take the goals away. Score by dribbling into a 2 m end zone and stopping the ball there.",
        ],
        de: [
          "Über die Linie",
          "Die Tore kommen weg. Es punktet, wer in eine 2 m tiefe Endzone dribbelt und den Ball dort stoppt.",
        ],
        redraw: "-mini; zone 12,10 21,90 79,10 88,90",
      },
      {
        en: [
          "Fixed rivals",
          "Each player may tackle only one named opponent. Beat yours and the way is clear; lose yours and you must chase alone.",
        ],
        de: [
          "Feste Rivalen",
          "Jeder darf nur seinen festen Gegenspieler angreifen. Wer ihn ausspielt, hat freie Bahn; wer ihn verliert, muss allein hinterher.",
        ],
      },
    ],
  },
];
