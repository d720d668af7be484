import type { Exercise } from "../exercise";

export const INTERVALS_UNDER15: Exercise[] = [
  {
    id: "three-a-side-waves",
    role: "interval",
    focus: "goals",
    ages: [14, 15],
    players: [6, 24],
    minutes: [8, 15, 18],
    title: ["Non-stop three-a-side", "Drei gegen drei ohne Pause"],
    setUp: [
      "One 28 × 20 m pitch with two goals for every six players, and spare balls all round it. Four or five left over play on a smaller pitch; fewer keep goal and swap in each round.",
      "Pro sechs Spieler ein Feld von 28 × 20 m mit zwei Toren, rundherum Ersatzbälle. Vier oder fünf Übrige spielen auf einem kleineren Feld; weniger gehen ins Tor und wechseln jede Runde ein.",
    ],
    rules: [
      "Play 3 to 4 rounds of 2 to 3 minutes at full effort, with 1 to 2 minutes of walking between. When a ball goes out, take the nearest one. A goal counts only with all three attackers over halfway.",
      "3 bis 4 Runden à 2 bis 3 Minuten mit vollem Einsatz spielen, dazwischen 1 bis 2 Minuten gehen. Geht ein Ball ins Aus, den nächstliegenden nehmen. Ein Tor zählt nur, wenn alle drei Angreifer über der Mittellinie sind.",
    ],
    coaching: [
      "Finish attacks quickly. Move up and back as a three. Players in a growth spurt or with heel or knee pain sit a round out.",
      "Angriffe schnell abschließen. Zu dritt vor- und zurückschieben. Wer im Wachstumsschub ist oder Fersen- oder Knieschmerzen hat, setzt eine Runde aus.",
    ],
    diagram:
      "grid; area 8,12 92,88; goal 8,50 92,50; line 50,12 50,88; ball 30,6 70,6 30,94 70,94; us 56,68* 64,26 40,44; them 68,62 74,36 80,72; pass 56,68 64,26; run 40,44 60,46",
    progressions: [
      {
        en: [
          "Caught upfield",
          "A goal counts double if any defender is still in the other half, so everyone has to sprint back.",
        ],
        de: [
          "Vorn erwischt",
          "Ein Tor zählt doppelt, wenn noch ein Verteidiger in der anderen Hälfte steht; alle müssen also zurücksprinten.",
        ],
      },
      {
        en: [
          "Miss and fetch",
          "Whoever shoots wide runs round the goal before rejoining. The opponents restart at once and attack three against two.",
        ],
        de: [
          "Daneben heißt laufen",
          "Wer vorbeischießt, umrundet das Tor, bevor er wieder mitspielt. Der Gegner eröffnet sofort und greift im 3 gegen 2 an.",
        ],
        redraw: "-run; run 64,26 96,30 99,66 86,82",
      },
      {
        en: [
          "Second ball",
          "After every shot you play a new ball to the attacking team's deepest player, three times in a row. Defenders must push out again each time.",
        ],
        de: [
          "Nachschlag",
          "Nach jedem Schuss spielst du dem hintersten Angreifer einen neuen Ball zu, dreimal hintereinander. Die Verteidiger müssen jedes Mal wieder herausrücken.",
        ],
        redraw: "-pass run; coach 44,96; pass 44,96 40,44",
      },
      {
        en: [
          "Run past the ball",
          "The scorer must have run past the player who gave the assist. Standing up front earns nothing.",
        ],
        de: [
          "Den Ball überlaufen",
          "Der Torschütze muss den Vorlagengeber vorher überlaufen haben. Vorn zu warten bringt nichts.",
        ],
        redraw: "-pass run; run 40,44 70,52; pass 56,68 64,26 72,48",
      },
    ],
  },
  {
    id: "box-to-box-pairs",
    role: "interval",
    focus: "circulation",
    ages: [14, 15],
    players: [4, 24],
    minutes: [8, 14, 18],
    title: ["Box to box in pairs", "Paarweise von Box zu Box"],
    setUp: [
      "Mark a 40 m lane, 12 m wide, with a turning box at each end and three cones down the middle. Up to three pairs share a lane, each with a ball; one trio is fine.",
      "Eine 40 m lange, 12 m breite Bahn mit einer Wendebox an jedem Ende und drei Hütchen in der Mitte markieren. Bis zu drei Paare teilen sich eine Bahn, jedes mit Ball; ein Trio geht auch.",
    ],
    rules: [
      "Run the lane fast, passing between the cones, then jog back round the outside with the ball. Keep going for 2 to 3 minutes and rest for 1 to 2. Do 3 to 4 rounds, counting lengths with no stray pass.",
      "Die Bahn schnell durchlaufen und zwischen den Hütchen passen, dann mit Ball außen zurücktraben. 2 bis 3 Minuten durchhalten, 1 bis 2 pausieren. 3 bis 4 Runden, gezählt werden Bahnen ohne Fehlpass.",
    ],
    coaching: [
      "Pass well ahead of your partner. Run tall, with relaxed shoulders. Pair players of similar speed.",
      "Weit in den Lauf des Partners spielen. Aufrecht und mit lockeren Schultern laufen. Spieler mit ähnlichem Tempo zusammenstellen.",
    ],
    diagram:
      "grid; zone 3,24 15,70 85,24 97,70; cone 32,47 52,47 72,47; us 10,32* 10,62; them 70,86* 80,90; pass 10,32 32,64 52,30 72,64 90,36; run 10,62 32,68 68,68; run 10,32 52,26 86,30; dribble 70,86 20,86",
    progressions: [
      {
        en: ["Weave", "After each pass, run behind your partner to the other side while they carry the ball across."],
        de: [
          "Kreuzen",
          "Nach jedem Pass hinter dem Partner auf die andere Seite laufen, während er den Ball diagonal mitnimmt.",
        ],
        redraw:
          "-pass run; pass 10,32 26,62; dribble 28,62 50,30; run 10,32 24,48 36,68 56,64; pass 52,31 62,62; dribble 64,62 88,36",
      },
      {
        en: [
          "Leapfrog",
          "Travel one behind the other. The front player sets the ball back and spins away, and the back player passes long and sprints past to become the front.",
        ],
        de: [
          "Bockspringen",
          "Hintereinander laufen. Der Vordere lässt klatschen und dreht ab, der Hintere spielt lang und sprintet vorbei, um selbst vorn zu sein.",
        ],
        redraw:
          "-us pass run; us 10,36* 38,32; pass 10,36 38,32 24,40 62,34; run 38,32 46,24 62,28; run 24,44 44,62 88,58",
      },
      {
        en: [
          "Long release",
          "From the last cone, one player hits a pass into the far box. The other has to sprint and stop it there for the length to count.",
        ],
        de: [
          "Steil geschickt",
          "Vom letzten Hütchen spielt einer in die ferne Box. Der andere muss den Ball im Sprint dort stoppen, sonst zählt die Bahn nicht.",
        ],
        redraw: "-pass; pass 10,32 32,64 52,30 92,58; run 36,66 88,64",
      },
      {
        en: [
          "Oncoming pair",
          "Pairs start from both ends at once and return through the lane. Look up and time your passes through the traffic.",
        ],
        de: [
          "Gegenverkehr",
          "Die Paare starten gleichzeitig von beiden Enden und laufen auch zurück durch die Bahn. Aufschauen und die Pässe durch den Verkehr timen.",
        ],
        redraw: "-them dribble pass; them 90,34 90,62*; pass 10,32 32,64 46,32; pass 90,62 70,32; run 90,34 73,28",
      },
    ],
  },
  {
    id: "ball-hunt",
    role: "interval",
    focus: "oneVsOne",
    ages: [14, 15],
    players: [4, 24],
    minutes: [8, 12, 18],
    title: ["Ball hunt", "Balljagd"],
    setUp: [
      "One 18 × 18 m square for every 4 to 8 players. Half of them, rounded up, have a ball; the others are hunters.",
      "Pro 4 bis 8 Spieler ein Quadrat von 18 × 18 m. Die Hälfte, aufgerundet, hat einen Ball, die anderen sind Jäger.",
    ],
    rules: [
      "Hunters win a ball and keep it; whoever loses one hunts a different player. At your whistle, every 30 seconds, each player with a ball scores. Play 3 to 4 rounds of 2 to 3 minutes, with 1 to 2 minutes of rest.",
      "Die Jäger erobern einen Ball und behalten ihn; wer ihn verliert, jagt einen anderen Spieler. Bei deinem Pfiff alle 30 Sekunden punktet jeder, der einen Ball hat. 3 bis 4 Runden à 2 bis 3 Minuten mit 1 bis 2 Minuten Pause.",
    ],
    coaching: [
      "Steer the dribbler into a corner. Escape into open space and breathe there. Stay on your feet when you are tired.",
      "Den Dribbler in eine Ecke lenken. In den freien Raum entkommen und dort durchatmen. Auch müde auf den Beinen bleiben.",
    ],
    diagram:
      "grid; area 18,8 82,92; us 36,32* 62,70*; them 28,48 50,80; dribble 36,32 62,22; run 28,48 44,36; dribble 62,70 74,46; run 50,80 62,58",
    progressions: [
      {
        en: [
          "Moving day",
          "Build a second square 10 m away. At each whistle everyone races across, and balls may be won on the way.",
        ],
        de: [
          "Umzug",
          "10 m entfernt ein zweites Quadrat bauen. Bei jedem Pfiff wechseln alle hinüber, und unterwegs darf der Ball erobert werden.",
        ],
        redraw:
          "grid; box 4,22 40,78 60,22 96,78; us 26,36* 24,66*; them 14,42 12,70; dribble 26,36 72,38; dribble 24,66 70,62; run 14,42 54,48",
      },
      {
        en: [
          "Pack hunting",
          "Hunters work in twos with a bib held between them, against a single dribbler. They have to move as one to close both sides.",
        ],
        de: [
          "Jagd im Rudel",
          "Die Jäger halten zu zweit ein Leibchen zwischen sich und stellen einen Dribbler. Sie müssen sich gemeinsam bewegen, um beide Seiten zu schließen.",
        ],
        redraw: "-them run; them 30,52 42,54; line 33,52 39,54; run 36,50 42,38",
      },
      {
        en: [
          "No hiding",
          "Put four gates in the square. Points now come only from dribbling through gates, so nobody can shield in a corner.",
        ],
        de: [
          "Kein Versteck",
          "Vier Hütchentore ins Feld stellen. Punkte gibt es nur noch fürs Durchdribbeln; niemand kann sich in der Ecke verschanzen.",
        ],
        redraw: "sideGate 58,23 30,74; gate 72,52 46,50",
      },
      {
        en: [
          "Bring it home",
          "Make two teams with a base each, and start all the balls in the middle. Carry them home, rob the other base and tackle anyone on the way.",
        ],
        de: [
          "Nach Hause bringen",
          "Zwei Teams mit je einem Lager bilden, alle Bälle liegen in der Mitte. Heimdribbeln, das andere Lager plündern und unterwegs jeden angreifen.",
        ],
        redraw:
          "-us them dribble run; zone 18,8 32,28 68,72 82,92; ball 48,50 54,52; us 40,36* 66,36; them 60,68* 30,46; dribble 40,36 26,19; dribble 60,68 75,82; run 66,36 66,62; run 30,46 30,32",
      },
    ],
  },
  {
    id: "receive-and-run",
    role: "interval",
    focus: "firstTouch",
    ages: [14, 15],
    players: [4, 24],
    minutes: [12, 16, 20],
    title: ["Four-station run", "Vier-Stationen-Lauf"],
    setUp: [
      "One 20 × 20 m square for every 4 to 8 players, with a cone in the centre. Half are servers, each on a corner with a ball; the others work. An odd player works too.",
      "Pro 4 bis 8 Spieler ein Quadrat von 20 × 20 m mit einem Hütchen in der Mitte. Die Hälfte steht als Zuspieler mit Ball an den Ecken, die anderen arbeiten. Ein Überzähliger arbeitet mit.",
    ],
    rules: [
      "Run hard from the centre towards a free server, take the pass to one side, return it and run back round the centre to another. Work for 2 to 3 minutes, then serve for as long. Do 3 to 4 rounds each.",
      "Von der Mitte scharf auf einen freien Zuspieler zulaufen, den Pass seitlich mitnehmen, zurückspielen und um die Mitte zum nächsten laufen. 2 bis 3 Minuten arbeiten, ebenso lange zuspielen. Jeder macht 3 bis 4 Runden.",
    ],
    coaching: [
      "Brake with short steps before the ball. Keep the touch as clean in the last run as in the first. Push off hard after the return.",
      "Vor dem Ball mit kurzen Schritten abbremsen. Der letzte Kontakt soll so sauber sein wie der erste. Nach dem Rückpass kräftig abdrücken.",
    ],
    diagram:
      "grid; area 16,6 84,94; cone 50,50; neutral 20,14* 80,86*; us 44,44 58,58; run 44,44 36,34; pass 20,14 33,31; dribble 34,32 44,20; run 58,58 66,68; pass 80,86 68,71",
    progressions: [
      {
        en: [
          "Mixed post",
          "Each server has their own delivery: one drives it low, one bounces it, one lobs it to the chest. Adjust as you arrive.",
        ],
        de: [
          "Gemischte Post",
          "Jeder Zuspieler hat sein eigenes Zuspiel: einer flach und scharf, einer als Aufsetzer, einer hoch auf die Brust. Beim Ankommen darauf einstellen.",
        ],
      },
      {
        en: [
          "Turn and carry",
          "Turn with the pass, sprint with the ball to the centre cone, turn again and play a long pass back to the server.",
        ],
        de: [
          "Drehen und treiben",
          "Mit dem Zuspiel aufdrehen, mit Ball zum Mittelhütchen sprinten, erneut drehen und lang zum Zuspieler zurückpassen.",
        ],
        redraw: "-dribble; dribble 34,34 34,52 46,54",
      },
      {
        en: [
          "Chase the pass",
          "The server rolls the ball along the side of the square instead of at you. Catch it before the next corner and turn it back.",
        ],
        de: [
          "Dem Ball nach",
          "Der Zuspieler rollt den Ball an der Feldseite entlang statt auf dich zu. Vor der nächsten Ecke erlaufen und zurückspielen.",
        ],
        redraw: "-run pass dribble; pass 20,14 68,14; run 44,44 68,19; pass 80,86 32,86; run 58,58 32,81",
      },
      {
        en: [
          "With a shadow",
          "Workers go in twos, one marking the other. Lose your marker before the pass and take it away from them. Swap after each ball.",
        ],
        de: [
          "Mit Schatten",
          "Die Arbeitenden laufen zu zweit, einer deckt den anderen. Vor dem Pass lösen und vom Gegner weg mitnehmen. Nach jedem Ball tauschen.",
        ],
        redraw: "-us run pass; us 44,44; them 42,56; run 44,44 36,34; run 42,56 30,42; pass 20,14 33,31",
      },
    ],
  },
];
