import type { Exercise } from "../exercise";

export const ONE_VS_ONE_CHILDREN: Exercise[] = [
  {
    id: "cat-and-mouse",
    role: "main",
    focus: "oneVsOne",
    ages: [6, 20],
    players: [4, 24],
    minutes: [6, 10, 20],
    title: ["Cat and mouse", "Katz und Maus"],
    setUp: [
      "Each pair has one ball and a line 8 m long with a cone at each end. The mouse has the ball on one side, and the cat faces it from the other. Leave 5 m between lines; a trio rotates after each point.",
      "Jedes Paar hat einen Ball und eine 8 m lange Linie mit einem Hütchen an jedem Ende. Die Maus steht mit Ball auf der einen Seite, die Katze gegenüber. 5 m Abstand zwischen den Linien lassen; zu dritt nach jedem Punkt rotieren.",
    ],
    rules: [
      "Neither crosses the line. The mouse scores by stopping the ball at either cone before the cat touches that cone. Swap after 45 seconds, take a breather, and find a new opponent after two turns each.",
      "Niemand überquert die Linie. Die Maus punktet, wenn sie den Ball an einem Hütchen stoppt, bevor die Katze es berührt. Nach 45 Sekunden tauschen, kurz verschnaufen und nach je zwei Durchgängen den Gegner wechseln.",
    ],
    coaching: [
      "Sell the feint with shoulders and eyes. Turn when the cat is at full stretch. Burst away with three quick steps.",
      "Die Finte mit Schultern und Blick verkaufen. Kappen, wenn die Katze voll im Lauf ist. Mit drei schnellen Schritten wegstarten.",
    ],
    diagram:
      "grid; cone 22,28 78,28 22,74 78,74; line 25,28 75,28; line 25,74 75,74; us 48,40* 54,86*; them 48,16 54,62; dribble 48,40 24,38; run 48,16 66,16; dribble 54,86 78,84",
    progressions: [
      {
        en: [
          "Fake stop",
          "A point counts only after a pretend stop: hover the sole over the ball, let the cat brake, then go on the same way.",
        ],
        de: [
          "Stopp angetäuscht",
          "Ein Punkt zählt nur nach einem angetäuschten Stopp: Sohle über den Ball halten, die Katze bremsen lassen und in dieselbe Richtung weiterziehen.",
        ],
      },
      {
        en: [
          "Mouse holes",
          "Replace each cone with a gate. The mouse has to dribble forwards through one, and the cat may block it and tackle there.",
        ],
        de: [
          "Mauselöcher",
          "Jedes Hütchen wird zum Tor. Die Maus muss vorwärts hindurchdribbeln; die Katze darf sich hineinstellen und dort den Ball erobern.",
        ],
        redraw: "-cone dribble; gate 20,28 80,28 20,74 80,74; dribble 48,40 22,42 20,18",
      },
      {
        en: [
          "Cat with a ball",
          "Both dribble. The cat must also stop its ball at the cone, so it copies every turn with its head up.",
        ],
        de: [
          "Katze mit Ball",
          "Beide dribbeln. Auch die Katze muss ihren Ball am Hütchen stoppen und deshalb jede Wende mit erhobenem Kopf mitmachen.",
        ],
        redraw: "-them run; them 48,16* 54,62*; dribble 48,16 28,16",
      },
      {
        en: [
          "Cheese in the larder",
          "Put a mini goal 6 m behind the cat. Once it has shaken the cat off, the mouse may cross the line anywhere and shoot; the cat chases.",
        ],
        de: [
          "Käse in der Kammer",
          "6 m hinter der Katze steht ein Minitor. Hat die Maus die Katze abgeschüttelt, darf sie die Linie überall überqueren und schießen; die Katze setzt nach.",
        ],
        redraw:
          "grid; cone 8,56 42,56 58,56 92,56; line 11,56 39,56; line 61,56 89,56; mini 25,8 75,8; us 25,70* 75,70*; them 30,44 75,44; dribble 25,70 14,62 15,38; shot 15,35 24,11",
      },
    ],
  },
];
