import type { Exercise } from "../exercise";

export const VERTICAL_PATTERNS: Exercise[] = [
  {
    id: "up-back-through",
    role: "main",
    focus: "circulation",
    vertical: true,
    ages: [11, 20],
    players: [4, 24],
    minutes: [7, 15, 25],
    title: ["Up, back and through", "Steil, klatsch, tief"],
    setUp: [
      "For every 4 to 8 players, set three cones in a 30 m lane: A at the start with the balls, B 10 m up and to one side, C 20 m up. Put a mini goal at the far end. Extra players wait at A.",
      "Pro 4 bis 8 Spieler drei Hütchen in einer 30 m langen Bahn: A am Start mit den Bällen, B 10 m weiter und seitlich versetzt, C nach 20 m. Am Ende steht ein Minitor. Übrige warten bei A.",
    ],
    rules: [
      "A passes up to C along the ground. C sets it back to B, and B plays through for A, who has run past on the other side and finishes. A goes to C, C to B, and B fetches the ball. Change sides every four minutes.",
      "A spielt flach und steil auf C. C lässt auf B klatschen, B spielt tief auf A, der auf der anderen Seite durchgestartet ist und abschließt. A geht zu C, C zu B, B holt den Ball. Alle vier Minuten die Seite wechseln.",
    ],
    coaching: [
      "Look deep first. Firm pass up, soft set back. B waits, then arrives facing forward; the runner goes as the ball is set.",
      "Der erste Blick geht tief. Scharf steil, weich klatschen. B wartet und kommt mit Blick nach vorn; der Läufer startet mit dem Klatschball.",
    ],
    diagram:
      "grid; mini 50,4; cone 42,88 24,60 44,32; us A@50,86* 56,96 B@31,60 C@50,38; pass 50,86 50,38 31,60; pass 31,60 72,36; run 50,86 72,62 74,40; shot 72,32 53,6",
    progressions: [
      {
        en: [
          "Striker spins",
          "C spins round the cone after the set, and B plays the through ball to C. A follows up for a square pass and finishes.",
        ],
        de: [
          "Der Stürmer dreht ab",
          "C dreht nach dem Klatschen ums Hütchen ab, B spielt den tiefen Ball auf C. A rückt für den Querpass nach und schließt ab.",
        ],
        redraw: "-pass; pass 50,86 50,38 31,60 34,20 70,33; run 50,38 48,24 38,18",
      },
      {
        en: [
          "Double set",
          "A plays short to B first and gets the ball back, then goes up to C. B has to turn and get underneath the ball again for the second set.",
        ],
        de: [
          "Doppelt klatschen",
          "A spielt erst kurz auf B und bekommt den Ball zurück, dann steil auf C. B muss drehen und für den zweiten Klatschball wieder unter den Ball kommen.",
        ],
        redraw: "-pass; pass 50,86 31,60 55,72 50,38 38,54 72,36; run 31,60 35,52; run 50,86 56,76",
      },
      {
        en: [
          "Marked striker",
          "A defender stands behind C. If the defender follows C short, play through into the gap; if they drop with the runner, C turns and scores.",
        ],
        de: [
          "Stürmer mit Gegner",
          "Hinter C steht ein Verteidiger. Geht er mit C kurz, in die Lücke spielen; fällt er mit dem Läufer, dreht C auf und trifft selbst.",
        ],
        redraw: "-cone; cone 42,88 24,60; them 48,27",
      },
      {
        en: [
          "Screen in front",
          "A defender stands between A and C. A and B pass to each other until the lane opens, and whoever does not play the ball up takes the set.",
        ],
        de: [
          "Riegel davor",
          "Zwischen A und C steht ein Verteidiger. A und B passen, bis der Weg frei ist; wer nicht steil spielt, bekommt den Klatschball.",
        ],
        redraw: "-pass run; them 50,62; pass 50,86 31,60 50,38 68,56 72,36; run 50,86 68,60; run 31,60 34,24 68,30",
      },
    ],
  },
  {
    id: "wall-pass",
    role: "main",
    focus: "circulation",
    vertical: true,
    ages: [8, 20],
    players: [4, 24],
    minutes: [7, 12, 20],
    title: ["Wall pass", "Doppelpass"],
    setUp: [
      "For every 4 to 6 players (up to 7), mark a 22 × 12 m lane with a tall cone in the middle as an opponent and a mini goal at the end. A wall player stands level with the cone, 5 m to the side. The others start with a ball each.",
      "Pro 4 bis 6 Spieler (bis zu 7) eine Bahn von 22 × 12 m mit einem hohen Hütchen als Gegner in der Mitte und einem Minitor am Ende. Ein Wandspieler steht 5 m neben dem Hütchen. Die anderen starten mit je einem Ball.",
    ],
    rules: [
      "Dribble at the cone, pass to the wall, sprint past on the other side and finish from the return. Then become the wall. Move the wall to the other side halfway through.",
      "Auf das Hütchen zudribbeln, den Wandspieler anspielen, auf der anderen Seite vorbeisprinten und den Rückpass verwerten. Danach selbst Wandspieler werden. Zur Hälfte der Zeit die Seite wechseln.",
    ],
    coaching: [
      "Pass when you are two or three steps from the opponent. Your pass is the first step of your sprint. The wall plays into the space, not to the feet.",
      "Zwei bis drei Schritte vor dem Gegner abspielen. Der Pass ist der erste Schritt des Sprints. Die Wand spielt in den Raum, nicht in den Fuß.",
    ],
    diagram:
      "grid; area 14,20 94,80; mini 94,50; cone 52,50; us 18,52* 6,44* 6,64* 54,22; dribble 18,52 40,50; pass 41,48 54,22 70,48; run 42,54 54,64 68,53; shot 73,50 92,50",
    progressions: [
      {
        en: [
          "Two walls in a row",
          "Add a second cone and a wall on the opposite side. Play the second one-two straight from the first return.",
        ],
        de: [
          "Zwei Wände",
          "Ein zweites Hütchen und ein Wandspieler auf der anderen Seite kommen dazu. Den zweiten Doppelpass direkt aus dem ersten Rückpass spielen.",
        ],
        redraw:
          "-cone us dribble pass run shot; cone 38,50 66,50; us 18,52* 6,64* 38,22 66,78; pass 18,52 38,22 52,50 66,78 80,52; run 22,56 38,62 50,53; run 54,46 66,38 79,47; shot 83,50 92,50",
      },
      {
        en: [
          "Give it back again",
          "The wall runs on after the return and gets the ball once more, so the wall player is the one who scores.",
        ],
        de: [
          "Doppelter Doppelpass",
          "Der Wandspieler startet nach dem Rückpass durch und bekommt den Ball noch einmal; er ist es, der abschließt.",
        ],
        redraw: "-shot; run 54,22 78,27; pass 70,48 80,31; shot 82,31 92,47",
      },
      {
        en: [
          "Live opponent",
          "A defender replaces the cone. If they block the pass to the wall, fake it and dribble through instead.",
        ],
        de: [
          "Echter Gegner",
          "Ein Verteidiger ersetzt das Hütchen. Stellt er den Pass zur Wand zu, nur antäuschen und selbst durchdribbeln.",
        ],
        redraw: "-cone us; them 52,50; us 18,52* 6,64* 54,22",
      },
      {
        en: [
          "Wall on the move",
          "The wall starts by the goal and comes towards the dribbler at an angle. Time the pass so that ball and wall arrive beside the cone together.",
        ],
        de: [
          "Die Wand kommt entgegen",
          "Der Wandspieler startet am Tor und kommt dem Dribbler schräg entgegen. Den Pass so timen, dass Ball und Wand gleichzeitig neben dem Hütchen ankommen.",
        ],
        redraw: "-us; us 18,52* 6,44* 6,64* 84,28; run 84,28 58,22",
      },
    ],
  },
  {
    id: "overlap",
    role: "main",
    focus: "goals",
    vertical: true,
    ages: [11, 20],
    players: [4, 24],
    minutes: [7, 15, 25],
    title: ["Overlap", "Hinterlaufen"],
    setUp: [
      "Use one wing and a goal with a keeper, for up to 8 players; work both wings for up to 16, and add a goal for more. Full-back A starts 40 m out with the balls, winger B 10 m ahead, striker C centrally. A cone marks the opposing full-back.",
      "Einen Flügel und ein Tor mit Torhüter für bis zu 8 Spieler nutzen, bis 16 beide Flügel, darüber ein zweites Tor. Außenverteidiger A startet mit den Bällen 40 m vor dem Tor, Flügelspieler B 10 m davor, Stürmer C zentral. Ein Hütchen markiert den Gegner.",
    ],
    rules: [
      "A passes to B and sprints round the outside. B dribbles inside at the cone and releases A, who crosses low for C. Rotate A to B to C.",
      "A passt zu B und hinterläuft außen im Sprint. B dribbelt nach innen auf das Hütchen zu und schickt A, der flach auf C flankt. Rotation von A zu B zu C.",
    ],
    coaching: [
      "B goes inside to open the line. A calls when passing B's back. Weight the pass so that A can cross without slowing.",
      "B zieht nach innen und öffnet die Linie. A ruft, wenn er in Bs Rücken vorbeiläuft. Den Pass so dosieren, dass A ohne Tempoverlust flanken kann.",
    ],
    diagram:
      "half; goal 50,0; keeper 50,6; cone 76,38; us A@80,88* B@84,62 C@46,46; pass 80,88 84,62; dribble 84,62 76,46; run 80,88 96,64 92,26; pass 78,45 90,22 56,16; run 46,46 52,19",
    progressions: [
      {
        en: [
          "Underlap",
          "B stays on the touchline and A runs through on the inside, into the penalty area. B slides the ball inside the cone.",
        ],
        de: [
          "Vorderlaufen",
          "B bleibt an der Seitenlinie, A startet innen vorbei in den Strafraum. B steckt den Ball innen am Hütchen durch.",
        ],
        redraw:
          "-us cone pass dribble run; cone 86,38; us A@76,88* B@94,58 C@46,46; pass 76,88 94,58 72,20 54,16; run 76,88 68,50 69,24; run 46,46 50,19",
      },
      {
        en: [
          "Via the striker",
          "B plays inside to C, who has come short and sends A down the line first time. B takes over the run into the area.",
        ],
        de: [
          "Über den Stürmer",
          "B spielt nach innen auf den entgegenkommenden C, der A direkt die Linie entlang schickt. B übernimmt den Lauf in den Strafraum.",
        ],
        redraw:
          "-us pass dribble run; us A@80,88* B@84,62 C@58,46; pass 80,88 84,62 58,46 90,22 56,16; run 80,88 96,64 92,26; run 84,62 66,34 57,20",
      },
      {
        en: [
          "Full-back decides",
          "A defender replaces the cone. If they follow the runner, B goes inside and shoots; if they stay, B releases A.",
        ],
        de: [
          "Der Gegner entscheidet",
          "Ein Verteidiger ersetzt das Hütchen. Geht er mit dem Läufer, zieht B nach innen und schießt; bleibt er, schickt B den Läufer.",
        ],
        redraw: "-cone; them 74,35",
        minPlayers: 5,
      },
      {
        en: [
          "Switch, then overlap",
          "C starts with the ball in the centre and hits a long pass out to B. A has to start while it travels, and C must hurry into the area.",
        ],
        de: [
          "Erst verlagern",
          "C beginnt mit Ball im Zentrum und spielt einen langen Pass auf B. A muss starten, während der Ball unterwegs ist, und C sich in den Strafraum beeilen.",
        ],
        redraw:
          "-us pass run; us A@80,88 B@84,62 C@28,68*; pass 28,68 84,62; pass 78,45 90,22 56,16; run 80,88 96,64 92,26; run 28,68 52,19",
      },
    ],
  },
  {
    id: "two-strikers",
    role: "main",
    focus: "goals",
    vertical: true,
    ages: [13, 20],
    players: [4, 24],
    minutes: [7, 15, 25],
    title: ["One short, one long", "Einer kurz, einer tief"],
    setUp: [
      "One goal with a keeper for every 4 to 9 players. Two strikers stand at cones 22 m out and 10 m apart, which mark the offside line. Midfielders start 40 m out with the balls.",
      "Pro 4 bis 9 Spieler ein Tor mit Torhüter. Zwei Stürmer stehen 22 m davor an Hütchen mit 10 m Abstand, die die Abseitslinie markieren. Die Mittelfeldspieler starten mit den Bällen 40 m vor dem Tor.",
    ],
    rules: [
      "As the midfielder dribbles, the nearer striker comes short and the other runs diagonally into the space left behind. The midfielder plays the through ball, and both strikers go to goal. Rotate after each attack.",
      "Dribbelt der Mittelfeldspieler an, kommt der ballnahe Stürmer kurz, der andere startet diagonal in den frei gewordenen Raum. Der Mittelfeldspieler spielt den Steckpass, beide Stürmer gehen zum Tor. Nach jedem Angriff rotieren.",
    ],
    coaching: [
      "The far striker reacts to the near one. Run along the line before going through. Pass when the runner points.",
      "Der ferne Stürmer reagiert auf den nahen. Erst an der Linie entlang, dann in die Tiefe laufen. Passen, wenn der Läufer es anzeigt.",
    ],
    diagram:
      "half; goal 50,0; keeper 50,6; cone 38,40 62,40; us A@54,88* B@62,49 C@38,49; dribble 54,88 52,72; run 62,49 68,66; run 38,49 52,46 58,28; pass 52,70 61,26; shot 60,22 56,2",
    progressions: [
      {
        en: [
          "Over",
          "The strikers line up one behind the other. The first steps over the pass and spins, and the second plays it first time into that run.",
        ],
        de: [
          "Durchlassen",
          "Die Stürmer stehen hintereinander. Der erste lässt den Pass durch und dreht ab, der zweite spielt direkt in seinen Lauf.",
        ],
        redraw: "-us dribble run pass; us A@56,88* B@52,64 C@46,46; pass 56,88 46,46 60,26; run 52,64 68,50 64,28",
      },
      {
        en: [
          "Round the corner",
          "The pass goes to the striker who comes short, who flicks it first time round the corner to the partner.",
        ],
        de: [
          "Um die Ecke",
          "Der Pass geht auf den kurz kommenden Stürmer, der ihn direkt um die Ecke auf den Partner weiterleitet.",
        ],
        redraw: "-pass run dribble; run 62,49 62,66; run 38,49 42,34 52,25; pass 54,88 60,68 54,27",
      },
      {
        en: [
          "Runner from deep",
          "Both strikers pull wide. The midfielder plays to one, sprints through the middle and gets the ball back.",
        ],
        de: [
          "Läufer aus der Tiefe",
          "Beide Stürmer ziehen nach außen. Der Mittelfeldspieler spielt einen an, sprintet durchs Zentrum und bekommt den Ball zurück.",
        ],
        redraw:
          "-dribble run pass shot; run 62,49 78,44; run 38,49 22,46; pass 54,88 80,46 53,24; run 54,88 49,30; shot 50,25 44,2",
      },
      {
        en: [
          "Centre-backs join",
          "Two defenders replace the cones. If one follows the short run, play in behind; if both hold, pass to feet and let that striker turn.",
        ],
        de: [
          "Mit Innenverteidigern",
          "Zwei Verteidiger ersetzen die Hütchen. Folgt einer dem kurzen Lauf, in den Rücken spielen; halten beide, in den Fuß passen und aufdrehen lassen.",
        ],
        redraw: "-cone; them 36,38 65,38",
        minPlayers: 6,
      },
    ],
  },
  {
    id: "split-the-line",
    role: "main",
    focus: "firstTouch",
    vertical: true,
    ages: [11, 20],
    players: [6, 24],
    minutes: [7, 15, 25],
    title: ["Split the line", "Durch die Schnittstelle"],
    setUp: [
      "Divide 24 × 15 m into three zones, the middle one 4 m deep. Two players stand in each, or three on a pitch 20 m wide; extra players join the end zones. One pitch for every 6 to 11 players.",
      "24 × 15 m in drei Zonen teilen, die mittlere 4 m tief. In jeder stehen zwei Spieler, bei 20 m Breite drei; Übrige ergänzen die Außenzonen. Ein Feld pro 6 bis 11 Spieler.",
    ],
    rules: [
      "The end players pass sideways until they can play between the defenders. The point counts if the receiver takes the ball towards their own back line with the first touch and carries it there. Then they play the other way. Change defenders every two minutes.",
      "Die Außenspieler passen quer, bis sie zwischen den Verteidigern hindurchspielen können. Der Punkt zählt, wenn der Empfänger mit dem ersten Kontakt aufdreht und den Ball bis zu seiner Grundlinie führt. Dann geht es in die Gegenrichtung. Alle zwei Minuten die Verteidiger wechseln.",
    ],
    coaching: [
      "Stand in the gap, not behind a defender. Be side-on before the pass comes. Passers look at one gap and play through another.",
      "In der Schnittstelle stehen, nicht hinter dem Gegner. Schon vor dem Pass offen stehen. Die Passgeber schauen in eine Lücke und spielen durch die andere.",
    ],
    diagram:
      "grid; area 16,6 84,94; zone 16,42 84,58; us 30,82* 62,78 48,30 74,28; them 36,50 66,50; pass 30,82 62,78 48,30; dribble 48,30 44,7",
    progressions: [
      {
        en: [
          "Defender turns",
          "When the line is split, the nearest defender may chase into that zone. The first touch has to take you clear.",
        ],
        de: [
          "Der Verteidiger setzt nach",
          "Ist die Linie überspielt, darf der nächste Verteidiger in die Zone folgen. Der erste Kontakt muss den Abstand schaffen.",
        ],
        redraw: "run 36,50 40,26",
      },
      {
        en: [
          "Set for the partner",
          "The receiver may not turn, and sets the ball to the partner, who takes it to the line at full speed.",
        ],
        de: [
          "Auf den Dritten klatschen",
          "Der Empfänger darf nicht drehen, sondern legt auf den Partner ab, der den Ball in vollem Tempo zur Linie mitnimmt.",
        ],
        redraw: "-dribble; pass 48,30 64,34; run 74,28 68,36; dribble 65,31 66,7",
      },
      {
        en: [
          "One steps out",
          "One defender may press the passers. That leaves a bigger gap but less time, so receivers move into it at once.",
        ],
        de: [
          "Einer rückt heraus",
          "Ein Verteidiger darf die Passgeber anlaufen. Die Lücke wird größer, die Zeit knapper; die Empfänger müssen sofort hinein.",
        ],
        redraw: "-them; them 32,68 66,50",
      },
      {
        en: [
          "Turn for the far goal",
          "Put a mini goal at each corner. The receiver must score in the one diagonally away from the pass, with the second touch.",
        ],
        de: [
          "Aufs ferne Tor drehen",
          "An jeder Ecke steht ein Minitor. Der Empfänger muss mit dem zweiten Kontakt in das Tor treffen, das diagonal vom Pass wegliegt.",
        ],
        redraw: "-dribble; mini 25,6 75,6 25,94 75,94; dribble 48,30 38,22; shot 36,20 27,8",
      },
    ],
  },
  {
    id: "ladder-passing",
    role: "main",
    focus: "circulation",
    vertical: true,
    ages: [10, 20],
    players: [5, 24],
    minutes: [7, 12, 20],
    title: ["Passing ladder", "Passleiter"],
    setUp: [
      "For every 5 to 9 players, set four cones in a zigzag, each 10 m further up the pitch. One player stands at each, the rest at the first with the balls.",
      "Pro 5 bis 9 Spieler vier Hütchen im Zickzack aufstellen, jedes 10 m weiter vorn. An jedem steht ein Spieler, der Rest mit den Bällen am ersten.",
    ],
    rules: [
      "Go two rungs up and one down: A passes long to C, C sets to B, and B passes long to D. D dribbles back round the outside, and everyone moves up a cone. Count clean runs in three minutes.",
      "Zwei Sprossen vor, eine zurück: A spielt lang auf C, C lässt auf B klatschen, B spielt lang auf D. D dribbelt außen zurück, alle rücken ein Hütchen auf. Saubere Durchgänge in drei Minuten zählen.",
    ],
    coaching: [
      "Never stand in the line of the long pass. The skipped player turns to face forward at once. Long passes are firm and stay on the grass.",
      "Nie im Weg des langen Passes stehen. Der Überspielte dreht sofort mit Blick nach vorn. Lange Pässe sind scharf und bleiben am Boden.",
    ],
    diagram:
      "grid; cone 10,70 36,26 62,72 88,26; us A@10,60* 3,72 B@36,36 C@62,62 D@88,36; pass 10,60 62,62 36,36 88,36; dribble 88,36 94,80 18,88",
    progressions: [
      {
        en: [
          "Top rung combines",
          "D sets the ball to C, who has turned, then spins round the cone to take a last pass in stride.",
        ],
        de: [
          "Die oberste Sprosse kombiniert",
          "D lässt auf C klatschen, der sich gedreht hat, startet ums Hütchen und nimmt den letzten Pass im Lauf mit.",
        ],
        redraw: "-dribble; pass 88,36 74,56 97,46; run 62,62 72,59; run 88,36 84,18 96,18 98,40",
      },
      {
        en: [
          "Up and down",
          "Nobody rotates. D starts the same pattern back down at once, so the two middle players keep turning and swapping jobs.",
        ],
        de: [
          "Rauf und runter",
          "Niemand rotiert. D startet dasselbe Muster sofort zurück; die beiden Mittelspieler drehen ständig und tauschen die Aufgaben.",
        ],
        redraw: "-dribble pass; pass 88,36 36,36 62,62 10,60",
      },
      {
        en: [
          "Who shows",
          "B and C decide between them who comes short and who stays. A reads it and always passes to the deeper one.",
        ],
        de: [
          "Wer kommt kurz",
          "B und C machen unter sich aus, wer kurz kommt und wer bleibt. A liest das und spielt immer den tieferen an.",
        ],
        redraw: "run 36,36 26,44",
      },
      {
        en: [
          "Broken rung",
          "A defender moves between B and C and may block one lane. If the long pass is shut, climb one rung at a time with a turn.",
        ],
        de: [
          "Kaputte Sprosse",
          "Ein Verteidiger bewegt sich zwischen B und C und darf einen Passweg zustellen. Ist der lange Ball zu, geht es mit Aufdrehen Sprosse für Sprosse.",
        ],
        redraw: "-us pass; us A@10,60* B@36,36 C@62,62 D@88,36; them 38,62; pass 10,60 36,36 88,36",
      },
    ],
  },
];
