import type { Exercise } from "../exercise";

export const GOALS_CHILDREN: Exercise[] = [
  {
    id: "goal-in-the-middle",
    role: "main",
    focus: "goals",
    ages: [6, 20],
    players: [4, 24],
    minutes: [6, 12, 25],
    title: ["Goal in the middle", "Tor in der Mitte"],
    setUp: [
      "For each group of three, build a 5 m pole goal with a keeper in it and one shooter on either side, 8 m away (16 m from U12). One ball and a spare. Keep groups 8 m apart; in a four or five, shooters share a side.",
      "Pro Dreiergruppe ein 5 m breites Stangentor mit Torhüter aufbauen, auf jeder Seite ein Schütze in 8 m (ab U12 in 16 m) Abstand. Ein Ball plus Ersatzball. 8 m Platz zwischen den Gruppen; zu viert oder fünft teilen sich Schützen eine Seite.",
    ],
    rules: [
      "Push the ball forward and shoot below shoulder height. The player opposite collects it and shoots back once the keeper has turned. After a save the keeper rolls the ball on. Change keeper after ten shots.",
      "Den Ball kurz vorlegen und unter Schulterhöhe schießen. Der Spieler gegenüber nimmt ihn auf und schießt zurück, sobald sich der Torhüter gedreht hat. Gehaltene Bälle rollt der Torhüter weiter. Nach zehn Schüssen den Torhüter wechseln.",
    ],
    coaching: [
      "Plant the standing foot beside the ball. Toes down, strike with the laces. Keep the chest over the ball and follow through.",
      "Das Standbein neben den Ball setzen. Fußspitze nach unten, mit dem Spann treffen. Oberkörper über den Ball und durchschwingen.",
    ],
    diagram: "grid; cone 38,50 62,50; keeper 50,50; us 46,86* 34,90 54,12; dribble 46,86 52,72; shot 53,70 58,42",
    progressions: [
      {
        en: [
          "Rolled out",
          "The keeper rolls the ball towards the shooter, who runs on to it and strikes it without a controlling touch.",
        ],
        de: [
          "Zugerollt",
          "Der Torhüter rollt den Ball zum Schützen, der ihm entgegenläuft und ohne Annahme abschließt.",
        ],
        redraw: "-us dribble; us 46,88 34,90 54,12; ball 48,60; pass 50,50 48,72; run 46,88 48,76",
      },
      {
        en: [
          "Side pockets",
          "Add a cone 1 m inside each pole. Only shots through these pockets count, so place the ball with the inside of the foot.",
        ],
        de: [
          "Seitentaschen",
          "Je 1 m neben den Stangen ein Hütchen ins Tor stellen. Nur Treffer durch diese Taschen zählen, also mit der Innenseite platzieren.",
        ],
        redraw: "cone 44,50 56,50",
      },
      {
        en: [
          "Round the dummy",
          "Put a cone 3 m in front of each shooter. Dribble at it, cut to one side and shoot with the foot on that side.",
        ],
        de: [
          "Am Gegner vorbei",
          "3 m vor jedem Schützen steht ein Hütchen. Andribbeln, zu einer Seite ausbrechen und mit dem Fuß dieser Seite schießen.",
        ],
        redraw: "-dribble shot; cone 47,70 53,28; dribble 46,86 50,78 60,72; shot 60,69 57,42",
      },
      {
        en: [
          "Turn the keeper",
          "Shooters on opposite sides are now a team. They may pass round the goal to each other and shoot before the keeper has got across.",
        ],
        de: [
          "Torhüter ausspielen",
          "Die Schützen beider Seiten sind ein Team. Sie dürfen sich den Ball am Tor vorbei zupassen und schießen, bevor der Torhüter wieder richtig steht.",
        ],
        redraw: "-dribble shot; pass 46,86 80,30; run 54,12 78,24; shot 76,30 54,60",
      },
    ],
  },
];
