import type { Exercise } from "../exercise";

export const CIRCULATION_TEAM: Exercise[] = [
  {
    id: "positional-game",
    role: "main",
    focus: "circulation",
    ages: [13, 20],
    players: [7, 24],
    minutes: [8, 18, 30],
    title: ["Positional game", "Positionsspiel"],
    setUp: [
      "Mark 24 × 18 m for 4 v 4 with three neutrals: one at each end and one in the middle. With 7 to 10 play 2 v 2 or 3 v 3 on 18 × 14 m; from 14 use two pitches. Spare players are extra neutrals.",
      "24 × 18 m für 4 gegen 4 mit drei Neutralen markieren: je einer an den Stirnseiten, einer im Zentrum. Mit 7 bis 10 Spielern 2 gegen 2 oder 3 gegen 3 auf 18 × 14 m, ab 14 zwei Felder. Übrige sind zusätzliche Neutrale.",
    ],
    rules: [
      "The team with the ball takes up the long sides and scores by moving it from one end to the other. The other team presses inside. When the ball is won, the teams swap outside for inside without stopping. Play 3-minute rounds.",
      "Das Team am Ball besetzt die Längsseiten und punktet, wenn es von einer Stirnseite zur anderen spielt. Das andere presst innen. Bei Ballgewinn tauschen die Teams fließend außen und innen. Runden von 3 Minuten.",
    ],
    coaching: [
      "Stand on different lines to make triangles. Attract on one side, leave by the other. Press for three seconds the moment you lose it.",
      "Versetzt stehen, damit Dreiecke entstehen. Auf einer Seite anlocken, über die andere lösen. Nach Ballverlust sofort drei Sekunden nachsetzen.",
    ],
    diagram:
      "grid; area 8,14 92,86; neutral 8,50* 52,50 92,50; us 32,14 68,14 32,86 68,86; them 24,56 40,68 56,30 76,60; pass 8,50 32,14 52,50 92,50",
    progressions: [
      {
        en: [
          "Find the six",
          "A crossing counts only if the central neutral touched the ball, so the others work to open a lane into the middle.",
        ],
        de: [
          "Den Sechser finden",
          "Ein Durchgang zählt nur, wenn der zentrale Neutrale am Ball war; die anderen müssen also den Passweg ins Zentrum öffnen.",
        ],
        redraw: "zone 43,38 61,62",
      },
      {
        en: [
          "Inverted full-back",
          "One side player at a time may step inside. The neighbour has to slide along and cover the whole of that side.",
        ],
        de: [
          "Einrückender Außen",
          "Je ein Außenspieler darf ins Feld einrücken. Sein Nachbar muss verschieben und die ganze Seite übernehmen.",
        ],
        redraw: "-pass; run 32,14 36,38; run 68,14 48,14; pass 8,50 33,41",
      },
      {
        en: [
          "Win it and score",
          "Put a mini goal at each corner. The pressing team has five seconds to score after a win; if it doesn't, it keeps the ball and spreads out.",
        ],
        de: [
          "Erobern und treffen",
          "An jede Ecke kommt ein Minitor. Das pressende Team hat nach Ballgewinn fünf Sekunden für ein Tor; sonst bleibt es am Ball und fächert auf.",
        ],
        redraw: "-area; mini 6,20 6,80 94,20 94,80; shot 76,60 92,79",
      },
      {
        en: [
          "Skip a station",
          "A pass to the nearest team-mate has to be followed by one that misses a player out. Short attracts, long escapes.",
        ],
        de: [
          "Station überspielen",
          "Auf einen Pass zum nächsten Mitspieler muss einer folgen, der eine Station überspringt. Kurz lockt an, lang löst auf.",
        ],
        redraw: "-pass; pass 8,50 32,14 32,86 68,86",
      },
    ],
  },
  {
    id: "switch-the-play",
    role: "main",
    focus: "circulation",
    ages: [11, 20],
    players: [6, 24],
    minutes: [8, 18, 30],
    title: ["Switch the play", "Seitenwechsel"],
    setUp: [
      "Use a pitch wider than it is long: 35 × 22 m for 3 v 3, 50 × 32 m for 6 v 6, and two pitches from 15 players. Put a mini goal near each corner and mark three lanes. An odd player is a joker.",
      "Das Feld ist breiter als lang: 35 × 22 m für 3 gegen 3, 50 × 32 m für 6 gegen 6, ab 15 Spielern zwei Felder. Nahe jeder Ecke ein Minitor aufstellen und drei Spuren markieren. Ein überzähliger Spieler ist Joker.",
    ],
    rules: [
      "Each team attacks the two goals opposite. A goal counts one, or three if the ball travelled from one outside lane to the other in that attack. Pass in after outs.",
      "Jedes Team greift die beiden Tore gegenüber an. Ein Treffer zählt einfach oder dreifach, wenn der Ball im selben Angriff von einer Außenspur in die andere gelaufen ist. Bei Aus einpassen.",
    ],
    coaching: [
      "Threaten one goal for real, so that the defence shifts. The far winger stays wide. Switch through a player behind the ball, with firm passes.",
      "Ein Tor ernsthaft bedrohen, damit der Gegner verschiebt. Der ballferne Außen bleibt breit. Über einen Spieler hinter dem Ball mit scharfen Pässen verlagern.",
    ],
    diagram:
      "grid; zone 4,10 28,90 72,10 96,90; mini down@16,10 down@84,10 up@16,90 up@84,90; us 16,52* 48,74 86,48; them 16,34 34,46 52,32; pass 16,52 48,74 86,48; dribble 86,48 84,20",
    progressions: [
      {
        en: [
          "Anchor",
          "One player a team stays in a strip along its own end line, where nobody may tackle. Use this anchor to get from side to side.",
        ],
        de: [
          "Anker",
          "Ein Spieler pro Team bleibt in einem Streifen an der eigenen Grundlinie und darf dort nicht angegriffen werden. Über diesen Anker die Seite wechseln.",
        ],
        redraw: "-us pass; zone 30,78 70,92 30,8 70,22; us 16,52* 50,85 86,48; pass 16,52 50,85 86,48",
      },
      {
        en: [
          "Big diagonal",
          "The bonus is given only for one pass that flies over the middle lane. Set the ball back so that the passer can step into it.",
        ],
        de: [
          "Diagonalball",
          "Den Bonus gibt es nur für einen einzigen Pass, der die Mittelspur überfliegt. Zurücklegen, damit der Passgeber in den Ball gehen kann.",
        ],
        redraw: "-us pass; us 16,52* 20,76 86,48; pass 16,52 20,76 86,48",
      },
      {
        en: [
          "Defenders must shift",
          "Defenders may occupy only the ball's lane and the one beside it. Attack the empty lane before they have got across.",
        ],
        de: [
          "Verschieben ist Pflicht",
          "Die Verteidiger dürfen nur die Ballspur und die Nachbarspur besetzen. Die leere Spur angreifen, bevor sie nachgeschoben haben.",
        ],
        redraw: "run 52,32 72,30; run 34,46 54,48",
      },
      {
        en: [
          "Fake the switch",
          "Add a central goal at each end. When the defence starts to slide early, cut the switch short and play through the middle.",
        ],
        de: [
          "Verlagerung antäuschen",
          "An jedes Ende kommt ein zentrales Tor. Verschiebt der Gegner zu früh, die Verlagerung abbrechen und durchs Zentrum spielen.",
        ],
        redraw:
          "-pass dribble; mini 50,10 50,90; pass 16,52 48,74; run 52,32 70,34; dribble 48,74 48,34; shot 48,31 50,12",
      },
    ],
  },
  {
    id: "playing-out",
    role: "main",
    focus: "circulation",
    ages: [11, 20],
    players: [6, 24],
    minutes: [8, 20, 30],
    title: ["Playing out", "Spielaufbau von hinten"],
    setUp: [
      "Use 35 m in front of a goal, with three mini goals on the far line. A keeper and three face two pressers; grow to a keeper and six against five. From 13 players use a second goal or let two groups alternate.",
      "35 m vor einem Tor nutzen, auf der Gegenlinie drei Minitore. Torhüter und drei Aufbauspieler gegen zwei Anläufer, erweiterbar bis Torhüter und sechs gegen fünf. Ab 13 Spielern ein zweites Tor nutzen oder zwei Gruppen abwechseln.",
    ],
    rules: [
      "Every attack starts with the keeper. The building team scores in a mini goal from within 10 m. Pressers start outside the penalty area, and attack the big goal if they win the ball. Swap roles after eight balls.",
      "Jeder Angriff beginnt beim Torhüter. Das Aufbauteam trifft aus höchstens 10 m in ein Minitor. Die Anläufer starten außerhalb des Strafraums und greifen nach Ballgewinn das große Tor an. Nach acht Bällen Rollentausch.",
    ],
    coaching: [
      "Split wide and deep. The keeper is always the spare player. Carry the ball until a presser commits, then find whoever has been left.",
      "Breit und tief auffächern. Der Torhüter ist immer der freie Mann. Andribbeln, bis ein Gegner herausrückt, dann den frei gewordenen Mitspieler finden.",
    ],
    diagram:
      "half; goal 50,0; mini up@16,86 up@50,86 up@84,86; keeper 50,9*; us 22,22 78,22 50,56; them 32,40 62,42; pass 50,9 22,22; dribble 22,22 14,50; pass 14,52 50,56; shot 50,56 50,84",
    progressions: [
      {
        en: [
          "Back to the keeper",
          "A goal counts double if the ball went back to the keeper and out on the other side, so invite the press first.",
        ],
        de: [
          "Zurück zum Torhüter",
          "Ein Treffer zählt doppelt, wenn der Ball zum Torhüter zurück und über die andere Seite hinausging; also erst das Pressing anlocken.",
        ],
        redraw: "-pass dribble shot; pass 22,22 50,9 78,22; run 32,40 25,29; dribble 78,22 84,66",
      },
      {
        en: [
          "Dropping six",
          "The midfielder drops between the centre-backs, who push wide and high. One of them must carry the ball over a line 25 m out before a goal counts.",
        ],
        de: [
          "Abkippender Sechser",
          "Der Sechser kippt zwischen die Innenverteidiger, die breit und hoch schieben. Einer von ihnen muss den Ball über eine Linie in 25 m Entfernung führen, bevor ein Tor zählt.",
        ],
        redraw:
          "-pass dribble shot; line 2,62 98,62; run 50,56 48,28; run 22,22 10,42; run 78,22 90,42; pass 50,9 51,24",
      },
      {
        en: [
          "Pressers' plan",
          "Before each ball the pressers secretly choose to press high or to wait. The builders must read it and either play past them or dribble at them.",
        ],
        de: [
          "Der Plan der Anläufer",
          "Vor jedem Ball wählen die Anläufer heimlich zwischen hohem Pressing und Abwarten. Das Aufbauteam muss es erkennen und sie überspielen oder andribbeln.",
        ],
        redraw: "run 32,40 26,29; run 62,42 56,20",
      },
      {
        en: [
          "Chip the press",
          "Mark a landing zone on each wing. The keeper may clip the ball to a player there, who scores a point by controlling it, so the pressers cannot all go narrow.",
        ],
        de: [
          "Chip übers Pressing",
          "Auf jedem Flügel eine Landezone markieren. Der Torhüter darf einen Spieler dort anchippen, dessen Ballkontrolle einen Punkt zählt; die Anläufer können also nicht alle eng stehen.",
        ],
        redraw: "-pass dribble shot; zone 2,48 20,72 80,48 98,72; run 78,22 91,54; pass 50,9 87,60",
      },
    ],
  },
  {
    id: "back-four-circulation",
    role: "main",
    focus: "circulation",
    ages: [14, 20],
    players: [7, 24],
    minutes: [8, 15, 25],
    title: ["Along the back four", "Verlagern in der Viererkette"],
    setUp: [
      "Use 55 × 25 m with three 5 m gates on the far line. A back four faces three forwards. Extra players form a second set of forwards that alternates; build another pitch at 14 and a third at 21.",
      "55 × 25 m mit drei 5 m breiten Hütchentoren auf der Gegenlinie. Eine Viererkette spielt gegen drei Angreifer. Weitere Spieler bilden eine zweite Angriffsreihe und wechseln ab; ab 14 ein zweites, ab 21 ein drittes Feld.",
    ],
    rules: [
      "The four circulate until one of them can dribble through a gate. The forwards shift and press, and score by carrying a won ball over the back line. Restart with a centre-back, and change roles every four minutes.",
      "Die Kette lässt den Ball laufen, bis einer durch ein Tor dribbeln kann. Die Angreifer verschieben, pressen und punkten, wenn sie einen eroberten Ball über die Grundlinie führen. Neustart beim Innenverteidiger, alle vier Minuten Rollentausch.",
    ],
    coaching: [
      "Form a shallow bowl, with the full-backs higher. Pass in front of the receiver. Drop off after passing so that the way back stays open.",
      "Eine flache Schale bilden, die Außenverteidiger stehen höher. In den Vorderfuß passen. Nach dem Pass absetzen, damit der Rückweg offen bleibt.",
    ],
    diagram:
      "grid; area 3,14 97,92; gate 14,14 50,14 86,14; us 3@10,56* 4@36,80 5@64,80 2@90,56; them 16,38 34,54 54,44; pass 10,56 36,80 64,80 90,56; dribble 90,56 86,8",
    progressions: [
      {
        en: [
          "Miss one out",
          "Before a gate counts, one pass must skip a defender, from centre-back to far full-back. It gains the time to get through.",
        ],
        de: [
          "Einen überspielen",
          "Bevor ein Tor zählt, muss ein Pass einen Mitspieler überspringen, vom Innenverteidiger zum fernen Außenverteidiger. Das bringt die Zeit für den Durchbruch.",
        ],
        redraw: "-pass; pass 10,56 36,80 90,56",
      },
      {
        en: [
          "Centre-back steps in",
          "The middle gate counts treble for a centre-back. When one goes, the other three close up behind.",
        ],
        de: [
          "Innenverteidiger dribbelt an",
          "Das mittlere Tor zählt für Innenverteidiger dreifach. Geht einer, rücken die drei anderen dahinter zusammen.",
        ],
        redraw: "-pass dribble; pass 10,56 36,80 64,80; dribble 64,80 66,38 50,22 50,8; run 90,56 74,78",
      },
      {
        en: [
          "Add a pivot",
          "A midfielder plays behind the forwards. The defenders may bounce the ball off this pivot to reach a team-mate who is being screened.",
        ],
        de: [
          "Mit Sechser",
          "Ein Mittelfeldspieler bietet sich hinter den Angreifern an. Über ihn erreicht die Kette auch einen Mitspieler, der im Deckungsschatten steht.",
        ],
        redraw: "-pass; us 6@42,32; pass 10,56 36,80 42,32 90,56",
        minPlayers: 8,
      },
      {
        en: [
          "Lopsided three",
          "One full-back pushes up behind the gates and the other three slide across. Now score by passing through a gate to that player.",
        ],
        de: [
          "Asymmetrische Dreierkette",
          "Ein Außenverteidiger schiebt hinter die Tore, die drei anderen rücken herüber. Jetzt zählt ein Pass durch ein Tor zu diesem Spieler.",
        ],
        redraw: "-us pass dribble; us 3@20,70* 4@50,82 5@80,68 2@87,4; pass 20,70 50,82 80,68 87,4",
      },
    ],
  },
  {
    id: "keep-or-score",
    role: "main",
    focus: "circulation",
    ages: [10, 20],
    players: [5, 24],
    minutes: [7, 15, 30],
    title: ["Keepers and raiders", "Ballhalter gegen Torjäger"],
    setUp: [
      "Mark 20 × 18 m for 3 v 2, up to 36 × 28 m for 7 v 5, with a mini goal on each side. The larger team keeps the ball. Use two pitches from 13 players and have spare balls with you.",
      "20 × 18 m für 3 gegen 2 bis 36 × 28 m für 7 gegen 5 markieren, an jeder Seite ein Minitor. Das größere Team hält den Ball. Ab 13 Spielern zwei Felder, Ersatzbälle liegen bei dir.",
    ],
    rules: [
      "The larger team earns a point for six passes in a row. The smaller team wins the ball and scores in any goal. Every restart goes to the larger team. Mix the roles every three minutes.",
      "Das größere Team punktet mit sechs Pässen in Folge. Das kleinere erobert den Ball und trifft in ein beliebiges Tor. Jeder neue Ball geht an die Überzahl. Alle drei Minuten die Rollen neu verteilen.",
    ],
    coaching: [
      "Make the pitch big with the ball and small without it. Keep someone in the middle. The nearest player presses at once after a loss.",
      "Mit Ball das Feld groß machen, ohne Ball klein. Immer einer besetzt das Zentrum. Nach Ballverlust setzt der Nächste sofort nach.",
    ],
    diagram:
      "grid; area 10,8 90,92; mini 50,8 50,92 10,50 90,50; us 24,76* 26,24 76,72 56,46; them 38,62 44,28 70,28; pass 24,76 76,72 56,46",
    progressions: [
      {
        en: [
          "Four rooms",
          "Divide the pitch into quarters. The keepers now score by having the ball in all four without losing it.",
        ],
        de: [
          "Vier Zimmer",
          "Das Feld in Viertel teilen. Die Ballhalter punkten jetzt, wenn der Ball ohne Verlust in allen vier Vierteln war.",
        ],
        redraw: "line 50,12 50,88; line 14,52 86,52",
      },
      {
        en: [
          "Bank or gamble",
          "After six passes the keepers may bank a point by stopping the ball under a sole, or play on for three points at twelve and risk getting nothing.",
        ],
        de: [
          "Sichern oder zocken",
          "Nach sechs Pässen dürfen die Ballhalter den Punkt mit der Sohle auf dem Ball sichern oder auf drei Punkte bei zwölf Pässen gehen und alles riskieren.",
        ],
      },
      {
        en: [
          "Win it straight back",
          "Keepers who regain the ball within five seconds carry on their count. Stay close enough together to press.",
        ],
        de: [
          "Sofort zurückholen",
          "Gewinnen die Ballhalter den Ball innerhalb von fünf Sekunden zurück, zählen sie weiter. Dafür nah genug beieinander bleiben.",
        ],
        redraw: "-pass; run 24,76 33,67; run 56,46 45,57",
      },
      {
        en: [
          "Goals for all",
          "After six passes the keepers may finish too, but only in the goal furthest from where the sixth pass arrived.",
        ],
        de: [
          "Tore für alle",
          "Nach sechs Pässen dürfen auch die Ballhalter abschließen, aber nur auf das Tor, das vom sechsten Pass am weitesten entfernt ist.",
        ],
        redraw: "-pass them; them 38,62 44,16 70,24; pass 24,76 26,24; shot 26,24 88,49",
      },
    ],
  },
  {
    id: "three-colours",
    role: "main",
    focus: "circulation",
    ages: [12, 20],
    players: [6, 24],
    minutes: [7, 15, 25],
    title: ["Three colours", "Drei Farben"],
    setUp: [
      "Three teams of 2 to 4 in different bibs share one pitch: 16 × 16 m for six players, 28 × 24 m for twelve. Spare players always help the ball. From 15 players use two pitches.",
      "Drei Teams zu 2 bis 4 in verschiedenen Leibchen teilen sich ein Feld: 16 × 16 m für sechs Spieler, 28 × 24 m für zwölf. Übrige helfen immer den Ballbesitzern. Ab 15 Spielern zwei Felder.",
    ],
    rules: [
      "Two colours keep the ball from the third. The colour that loses it or puts it out defends at once, and gets a minus point. The team with fewest after four minutes wins.",
      "Zwei Farben halten den Ball gegen die dritte. Die Farbe, die ihn verliert oder ins Aus spielt, verteidigt sofort und bekommt einen Minuspunkt. Nach vier Minuten gewinnt das Team mit den wenigsten.",
    ],
    coaching: [
      "Shout the colour that is defending. Play the first pass after a change out of the crowd. Take up a place that nobody else has.",
      "Die verteidigende Farbe laut ansagen. Den ersten Pass nach dem Wechsel aus dem Gedränge spielen. Einen Raum besetzen, in dem noch keiner steht.",
    ],
    diagram:
      "grid; area 12,8 88,92; us 20,74* 54,16 80,70; neutral 20,26 56,56 80,28; them 34,60 42,34 58,78; pass 20,74 20,26 54,16 56,56",
    progressions: [
      {
        en: [
          "Colour to colour",
          "Every pass must go to the other colour in possession, so the two teams have to mix across the pitch.",
        ],
        de: [
          "Farbwechsel",
          "Jeder Pass muss zur anderen ballbesitzenden Farbe gehen; beide Teams müssen sich also im Feld mischen.",
        ],
      },
      {
        en: [
          "Frame and filling",
          "One colour in possession stays on the lines and the other plays inside. After a turnover, the winners take over the losers' job.",
        ],
        de: [
          "Rahmen und Füllung",
          "Eine ballbesitzende Farbe bleibt auf den Linien, die andere spielt innen. Nach Ballverlust übernehmen die Eroberer die Aufgabe der Verlierer.",
        ],
        redraw: "-us neutral pass; us 12,60* 54,8 88,60; neutral 26,32 56,56 72,32; pass 12,60 26,32 54,8",
      },
      {
        en: [
          "Escape pass",
          "Defenders are released only once they complete a pass between themselves. Until then both other colours may win the ball back.",
        ],
        de: [
          "Befreiungspass",
          "Die Verteidiger sind erst erlöst, wenn ihnen ein Pass untereinander gelingt. Bis dahin dürfen beide anderen Farben den Ball zurückholen.",
        ],
        redraw: "-pass; pass 20,74 34,60 58,78; run 56,56 48,66",
      },
      {
        en: [
          "Coach's call",
          "Call a colour at any moment: it becomes the defending team, even if it has the ball, which it must leave. Scan for the new free players.",
        ],
        de: [
          "Traineransage",
          "Ruf jederzeit eine Farbe: Sie verteidigt sofort und muss den Ball liegen lassen, falls sie ihn hat. Schnell die neuen freien Spieler finden.",
        ],
        redraw: "coach 4,50",
      },
    ],
  },
];
