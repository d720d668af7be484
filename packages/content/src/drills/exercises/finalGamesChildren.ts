import type { Exercise } from "../exercise";

export const FINAL_GAMES_CHILDREN: Exercise[] = [
  {
    id: "four-goal-game",
    role: "finalGame",
    focus: "circulation",
    ages: [6, 20],
    players: [4, 24],
    minutes: [8, 20, 40],
    title: ["Four-goal game", "Spiel auf vier Tore"],
    setUp: [
      "One 25 × 20 m pitch for every 4 to 8 players, with two mini goals on each end line and a 6 m shooting zone in front of them. Play 2 v 2 to 4 v 4; an odd player helps the side with the ball.",
      "Pro 4 bis 8 Spieler ein Feld von 25 × 20 m mit zwei Minitoren je Grundlinie und einer 6 m tiefen Schusszone davor. 2 gegen 2 bis 4 gegen 4; ein überzähliger Spieler hilft dem Team am Ball.",
    ],
    rules: [
      "Each team attacks two goals and defends two, without keepers. Goals count only from inside the shooting zone. Dribble or pass in after outs. Play games of 5 to 7 minutes, then change opponents.",
      "Jedes Team greift zwei Tore an und verteidigt zwei, ohne Torhüter. Treffer zählen nur aus der Schusszone. Bei Aus eindribbeln oder einpassen. Spiele von 5 bis 7 Minuten, danach den Gegner wechseln.",
    ],
    coaching: [
      "Look at both goals. If one is crowded, turn out and go for the other. Let the game run and praise good decisions.",
      "Beide Tore im Blick haben. Ist eines zugestellt, abdrehen und das andere angreifen. Das Spiel laufen lassen und gute Entscheidungen loben.",
    ],
    diagram:
      "grid; area 8,8 92,92; zone 8,8 26,92 74,8 92,92; mini 6,26 6,74 94,26 94,74; us 46,78* 34,50 56,18; them 60,74 56,52 72,60; pass 46,78 34,50 56,18; dribble 56,18 80,24",
    progressions: [
      {
        en: [
          "Secret goal",
          "Before each game a team secretly tells you which of its target goals counts treble. It has to disguise where it wants to go.",
        ],
        de: [
          "Geheimtor",
          "Vor jedem Spiel verrät dir jedes Team heimlich, welches seiner Zieltore dreifach zählt. Es muss verschleiern, wohin es eigentlich will.",
        ],
      },
      {
        en: [
          "Diagonal goals",
          "Each team attacks two diagonally opposite goals, so turning back is always an attack too.",
        ],
        de: [
          "Diagonale Tore",
          "Jedes Team greift zwei diagonal gegenüberliegende Tore an; auch das Abdrehen nach hinten ist damit ein Angriff.",
        ],
        redraw: "-pass dribble; dribble 46,78 20,76; pass 34,50 56,18",
      },
      {
        en: [
          "Side doors",
          "Turn the goals to stand on the touchlines inside the shooting zones. Get deep first, then pass or cut across to finish.",
        ],
        de: [
          "Seiteneingang",
          "Die Tore stehen an den Seitenlinien in den Schusszonen. Erst in die Tiefe kommen, dann quer spielen oder nach außen ziehen und abschließen.",
        ],
        redraw: "-mini; mini down@17,6 down@83,6 up@17,94 up@83,94",
      },
      {
        en: [
          "Left, then right",
          "A goal that you have just scored in is closed to your team until it has scored in the other. Lure the defenders away from the open one.",
        ],
        de: [
          "Erst links, dann rechts",
          "Ein getroffenes Tor bleibt für dein Team gesperrt, bis es ins andere getroffen hat. Die Verteidiger vom offenen Tor weglocken.",
        ],
      },
    ],
  },
];
