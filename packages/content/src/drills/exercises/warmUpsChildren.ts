import type { Exercise } from "../exercise";

export const WARM_UPS_CHILDREN: Exercise[] = [
  {
    id: "passing-gates",
    role: "warmUp",
    focus: "circulation",
    ages: [6, 20],
    players: [4, 24],
    minutes: [5, 10, 20],
    title: ["Passing gates", "Passtore"],
    setUp: [
      "Scatter 2 m cone gates over 25 × 20 m, two more gates than pairs; use 35 × 30 m from 14 players. One ball a pair, and one trio if numbers are odd.",
      "Auf 25 × 20 m (ab 14 Spielern 35 × 30 m) 2 m breite Hütchentore verteilen, zwei mehr als Paare. Ein Ball pro Paar, bei ungerader Zahl eine Dreiergruppe.",
    ],
    rules: [
      "Pairs score by passing through a gate to each other, then move on to a different gate. Play rounds of 90 seconds, a little faster each time, and try to beat your own score.",
      "Ein Pass durch ein Tor zum Partner zählt einen Punkt, danach geht es zu einem anderen Tor. Runden von 90 Sekunden mit steigendem Tempo spielen und den eigenen Rekord jagen.",
    ],
    coaching: [
      "Point the standing foot at the gate. Pass with the inside of the foot, ankle firm. Look for the next free gate while the ball rolls.",
      "Das Standbein zeigt zum Tor. Mit der Innenseite und festem Fußgelenk passen. Schon das nächste freie Tor suchen, während der Ball rollt.",
    ],
    diagram:
      "grid; area 6,6 94,94; gate 26,32 72,68 28,76; sideGate 66,26; us 26,50* 26,14 72,84* 72,52; pass 26,50 26,14; pass 72,84 72,52; run 26,14 52,22",
    progressions: [
      {
        en: [
          "Through and around",
          "The receiver returns the ball round the outside of the gate, and the passer moves across to meet it. Only then is the point won.",
        ],
        de: [
          "Durch und außen herum",
          "Der Empfänger spielt außen am Tor vorbei zurück, der Passgeber läuft dem Ball entgegen. Erst dann zählt der Punkt.",
        ],
        redraw: "-run; pass 26,14 44,44; run 26,50 42,50",
      },
      {
        en: [
          "Silent partner",
          "Nobody may speak. The player without the ball picks the gate by running behind it, and the dribbler has to notice and follow.",
        ],
        de: [
          "Stummer Partner",
          "Niemand darf sprechen. Der Spieler ohne Ball wählt das Tor, indem er dahinter läuft; der Dribbler muss es erkennen und folgen.",
        ],
      },
      {
        en: [
          "Gate closers",
          "One pair puts its ball away and closes gates by standing in them, without tackling. The others turn away to an open gate. Swap each round.",
        ],
        de: [
          "Torsperrer",
          "Ein Paar legt den Ball weg und sperrt Tore, indem es sich hineinstellt, ohne anzugreifen. Die anderen drehen zu einem freien Tor ab. Jede Runde wechseln.",
        ],
        redraw: "-us pass run; us 26,52* 80,26; them 26,32 72,68; dribble 26,52 52,28; pass 54,26 80,26",
      },
      {
        en: [
          "Ball robbers",
          "Half the pairs start without a ball and try to win one. Whoever has a ball collects gates; whoever loses it hunts another.",
        ],
        de: [
          "Ballräuber",
          "Die Hälfte der Paare beginnt ohne Ball und versucht, einen zu erobern. Wer einen Ball hat, sammelt Tore; wer ihn verliert, geht selbst auf die Jagd.",
        ],
        redraw: "-us pass run; us 26,50* 26,14; them 48,56 48,24; pass 26,50 26,14; run 48,56 34,54",
      },
    ],
  },
];
