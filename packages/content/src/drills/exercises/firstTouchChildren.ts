import type { Exercise } from "../exercise";

export const FIRST_TOUCH_CHILDREN: Exercise[] = [
  {
    id: "two-doors",
    role: "main",
    focus: "firstTouch",
    ages: [6, 20],
    players: [4, 24],
    minutes: [6, 12, 25],
    title: ["Two doors", "Zwei Türen"],
    setUp: [
      "Partners face each other 8 m apart (14 m from U12) with one ball. Each has a 2 m cone door 2 m to the left and another to the right. Set pairs side by side; in a trio, two take turns at one end.",
      "Die Partner stehen sich mit einem Ball auf 8 m (ab U12 auf 14 m) gegenüber. Jeder hat 2 m links und rechts von sich eine 2 m breite Hütchentür. Paare nebeneinander aufbauen; zu dritt wechseln sich zwei an einem Ende ab.",
    ],
    rules: [
      "Pass along the ground. The receiver takes the ball through either door with the first touch, passes back from there and returns to the middle. Each clean exit is a point; first to ten, then change partners.",
      "Flach zuspielen. Der Empfänger nimmt den Ball mit dem ersten Kontakt durch eine Tür mit, passt von dort zurück und geht wieder in die Mitte. Jede saubere Mitnahme zählt; bei zehn Punkten den Partner wechseln.",
    ],
    coaching: [
      "Wait on your toes. Choose the door before the ball arrives. Guide the ball one stride ahead instead of stopping it.",
      "Auf den Fußballen warten. Die Tür wählen, bevor der Ball kommt. Den Ball einen Schritt weit vorlegen, statt ihn zu stoppen.",
    ],
    diagram:
      "grid; sideGate 14,20 38,20 14,80 38,80 62,20 86,20 62,80 86,80; us 26,80* 26,20 74,20* 74,80; pass 26,80 26,20; dribble 26,20 6,20; pass 74,20 74,80; dribble 74,80 94,80",
    progressions: [
      {
        en: [
          "Locked door",
          "While the ball rolls, the passer points at one door to lock it. Look up and leave through the other.",
        ],
        de: [
          "Tür verriegelt",
          "Während der Ball rollt, zeigt der Passgeber auf eine Tür und verriegelt sie. Aufschauen und durch die andere mitnehmen.",
        ],
      },
      {
        en: [
          "Knock and leave",
          "Step towards one door as a feint, then push the ball through the other with the outside of the foot.",
        ],
        de: [
          "Anklopfen und weg",
          "Einen Ausfallschritt zur einen Tür antäuschen und den Ball mit der Außenseite durch die andere mitnehmen.",
        ],
      },
      {
        en: [
          "Back door",
          "Add a third door 3 m behind each player. When the passer calls “turn”, open up and take the ball through it.",
        ],
        de: [
          "Hintertür",
          "3 m hinter jedem Spieler kommt eine dritte Tür dazu. Ruft der Passgeber „Dreh“, aufdrehen und den Ball dort hindurch mitnehmen.",
        ],
        redraw: "-dribble; gate 26,7 26,93 74,7 74,93; dribble 26,20 26,2",
      },
      {
        en: [
          "Unwanted visitor",
          "The passer chases the pass and tries to tag the receiver before the ball is through a door. Then swap roles.",
        ],
        de: [
          "Ungebetener Besuch",
          "Der Passgeber läuft seinem Pass nach und versucht, den Empfänger abzuschlagen, bevor der Ball durch eine Tür ist. Danach Rollentausch.",
        ],
        redraw: "run 26,80 33,56 31,32; run 74,20 67,44 69,68",
      },
    ],
  },
];
