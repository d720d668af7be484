import type { Exercise } from "../exercise";

export const WARM_UPS_YOUTH: Exercise[] = [
  {
    id: "handball-end-zones",
    role: "warmUp",
    focus: "circulation",
    ages: [9, 20],
    players: [4, 24],
    minutes: [5, 10, 20],
    title: ["Throw and catch", "Handball auf Endzonen"],
    setUp: [
      "Mark 25 × 18 m with a 3 m end zone at each end. Two teams and one ball; build a second pitch from 13 players. An odd player joins the side with the ball.",
      "25 × 18 m mit zwei 3 m tiefen Endzonen markieren. Zwei Teams, ein Ball; ab 13 Spielern ein zweites Feld aufbauen. Ein überzähliger Spieler hilft dem Team am Ball.",
    ],
    rules: [
      "Pass with the hands, taking at most three steps with the ball. Score by catching a pass in the end zone. Defenders intercept but make no contact, and a dropped ball changes sides. Stretch on the move between 3-minute games.",
      "Mit der Hand passen, höchstens drei Schritte mit Ball. Ein gefangener Pass in der Endzone zählt. Verteidiger fangen ohne Körperkontakt ab, bei Bodenkontakt wechselt der Ballbesitz. Zwischen den 3-Minuten-Spielen dynamisch dehnen.",
    ],
    coaching: [
      "Move as soon as you have thrown. Give the holder one short and one long option. Arrive in the end zone with the ball, not before it.",
      "Nach dem Wurf sofort weiterlaufen. Dem Ballbesitzer eine kurze und eine weite Option bieten. Mit dem Ball in der Endzone ankommen, nicht vorher.",
    ],
    diagram:
      "grid; area 6,10 94,90; zone 6,10 18,90 82,10 94,90; us 30,64* 52,26 66,74; them 44,62 66,22 74,56; pass 30,64 52,26 86,48; run 66,74 86,66 88,54",
    progressions: [
      {
        en: [
          "Bounce pass",
          "Every pass has to bounce once, so it can go under a defender's arms but needs a clear lane.",
        ],
        de: [
          "Bodenpass",
          "Jeder Pass muss einmal aufspringen. So geht er unter den Armen des Gegners durch, braucht aber einen freien Passweg.",
        ],
      },
      {
        en: [
          "Throw-in league",
          "Every pass is a legal throw-in, with both hands from behind the head and both feet down. Receivers must come closer and lose their markers.",
        ],
        de: [
          "Einwurf-Liga",
          "Jeder Pass ist ein korrekter Einwurf, beidhändig über den Kopf und mit beiden Füßen am Boden. Die Empfänger müssen näher kommen und sich lösen.",
        ],
      },
      {
        en: [
          "Volley delivery",
          "Drop the ball from your hands and volley it softly to a team-mate, who still catches it.",
        ],
        de: [
          "Volley-Zuspiel",
          "Den Ball aus der Hand fallen lassen und weich volley zum Mitspieler spielen, der ihn weiterhin fängt.",
        ],
      },
      {
        en: [
          "Roll and finish",
          "Add a mini goal at each end. The last pass is rolled into the end zone, where a runner finishes it by foot.",
        ],
        de: [
          "Rollen und vollenden",
          "An jedes Ende kommt ein Minitor. Der letzte Pass wird in die Endzone gerollt, wo ein Mitspieler mit dem Fuß abschließt.",
        ],
        redraw: "mini 97,50 3,50",
      },
    ],
  },
  {
    id: "number-passing",
    role: "warmUp",
    focus: "circulation",
    ages: [9, 20],
    players: [4, 24],
    minutes: [5, 10, 20],
    title: ["Passing by numbers", "Passen nach Zahlen"],
    setUp: [
      "Make groups of 4 to 6 (or one of 7), number their players and give each group a ball. All groups share 25 × 20 m, or 35 × 30 m from 13 players.",
      "Gruppen zu 4 bis 6 (oder eine zu 7) bilden, durchnummerieren und je einen Ball ausgeben. Alle Gruppen teilen sich 25 × 20 m, ab 13 Spielern 35 × 30 m.",
    ],
    rules: [
      "Everyone jogs. 1 passes to 2, 2 to 3, and the last back to 1. After each pass do a few skips, side-steps or heel flicks. Raise the pace every two minutes.",
      "Alle traben. 1 passt zu 2, 2 zu 3, der Letzte wieder zu 1. Nach jedem Pass folgen Hopserlauf, Seitgalopp oder Anfersen. Alle zwei Minuten das Tempo steigern.",
    ],
    coaching: [
      "Know where your next player is before you receive. Show in the passer's field of view. Make eye contact, then pass into the run.",
      "Vor der Annahme wissen, wo der Nächste steht. Sich im Blickfeld des Passgebers anbieten. Blickkontakt aufnehmen und in den Lauf spielen.",
    ],
    diagram: "grid; area 6,8 94,92; us 1@20,72* 2@34,24 3@72,20 4@82,64 5@52,80; pass 20,72 34,24 72,20 82,64 52,80",
    progressions: [
      {
        en: [
          "Countdown",
          "On your whistle the order reverses at once, so everyone has to keep track of both neighbours.",
        ],
        de: [
          "Countdown",
          "Auf deinen Pfiff dreht sich die Reihenfolge sofort um; jeder muss also beide Nachbarn im Blick behalten.",
        ],
        redraw: "-pass; pass 20,72 52,80 82,64 72,20 34,24",
      },
      {
        en: [
          "Hand and foot",
          "A second ball is thrown round in the same order. Neither ball may catch up with the other.",
        ],
        de: [
          "Hand und Fuß",
          "Ein zweiter Ball wird in derselben Reihenfolge geworfen. Kein Ball darf den anderen einholen.",
        ],
        redraw: "ball 77,16",
      },
      {
        en: [
          "Short, then long",
          "Odd numbers come close for their pass, and even numbers pull at least 15 m away for theirs.",
        ],
        de: [
          "Kurz, dann lang",
          "Ungerade Nummern kommen für ihren Pass kurz, gerade setzen sich mindestens 15 m weit ab.",
        ],
        redraw: "-us pass; us 1@16,78* 2@74,18 3@86,42 4@22,24 5@14,50; pass 16,78 74,18 86,42 22,24 14,50",
      },
      {
        en: [
          "Code breaker",
          "One player leaves the order and tries to intercept. As the next receiver is known, that player has to feint to get free. Swap every minute.",
        ],
        de: [
          "Codeknacker",
          "Ein Spieler verlässt die Reihenfolge und fängt Pässe ab. Weil der nächste Empfänger bekannt ist, braucht dieser eine Lauffinte. Jede Minute wechseln.",
        ],
        redraw: "-us pass; us 1@20,72* 2@34,24 3@72,20 4@82,64; them 30,44; run 34,24 56,46; pass 20,72 54,52",
      },
    ],
  },
  {
    id: "shadow-dribbling",
    role: "warmUp",
    focus: "oneVsOne",
    ages: [6, 20],
    players: [4, 24],
    minutes: [5, 8, 20],
    title: ["Shadow dribbling", "Schattendribbling"],
    setUp: [
      "Pairs with a ball each in 20 × 20 m, or 30 × 25 m from 13 players. One trio forms a chain if numbers are odd.",
      "Paare mit je einem Ball pro Spieler auf 20 × 20 m, ab 13 Spielern 30 × 25 m. Bei ungerader Zahl bildet eine Dreiergruppe eine Kette.",
    ],
    rules: [
      "The leader dribbles with turns, feints and changes of pace; the shadow follows 2 m behind and copies everything. Swap every 45 seconds, starting at a jog and building up.",
      "Der Vordere dribbelt mit Wendungen, Finten und Tempowechseln; der Schatten folgt mit 2 m Abstand und macht alles nach. Alle 45 Sekunden tauschen, locker beginnen und steigern.",
    ],
    coaching: [
      "Watch your partner and feel the ball. Use inside, outside and sole. Every feint ends with a burst.",
      "Den Partner anschauen und den Ball fühlen. Innenseite, Außenseite und Sohle nutzen. Auf jede Finte folgt ein Antritt.",
    ],
    diagram:
      "grid; area 8,8 92,92; us 34,44* 74,62*; them 20,62* 62,82*; dribble 34,44 44,24 58,32 68,16; dribble 74,62 84,40",
    progressions: [
      {
        en: [
          "Freeze",
          "The leader tries to shake the shadow off. On your whistle both stop their balls: more than three steps between them is a point for the leader.",
        ],
        de: [
          "Einfrieren",
          "Der Vordere versucht, den Schatten abzuschütteln. Beim Pfiff stoppen beide den Ball: Mehr als drei Schritte Abstand sind ein Punkt für den Vorderen.",
        ],
      },
      {
        en: [
          "Mirror meeting",
          "Partners dribble straight at each other. At 2 m both do the same feint and pass on their own right, then turn and repeat to the left.",
        ],
        de: [
          "Spiegelbild",
          "Die Partner dribbeln frontal aufeinander zu. Bei 2 m machen beide dieselbe Finte und ziehen rechts vorbei, dann wenden und links wiederholen.",
        ],
        redraw:
          "-us them dribble; us 20,30* 20,72*; them 80,30* 80,72*; dribble 20,30 42,30 52,42 66,42; dribble 80,30 58,30 48,18 34,18",
      },
      {
        en: [
          "Turn the tables",
          "The leader may spin round at any moment and try to tag the shadow, who must turn with the ball and escape for five seconds.",
        ],
        de: [
          "Spieß umdrehen",
          "Der Vordere darf jederzeit wenden und den Schatten abschlagen; dieser muss mit Ball drehen und fünf Sekunden entkommen.",
        ],
        redraw: "-dribble; dribble 34,44 44,30 48,46 30,60; dribble 20,62 18,86",
      },
      {
        en: [
          "Shadow comes alive",
          "The shadow has no ball and follows at arm's length. On your clap it has ten seconds to win the leader's ball.",
        ],
        de: [
          "Der Schatten erwacht",
          "Der Schatten hat keinen Ball und folgt auf Armlänge. Auf dein Klatschen hat er zehn Sekunden, um den Ball zu erobern.",
        ],
        redraw: "-them; them 27,54 68,73",
      },
    ],
  },
  {
    id: "three-in-a-row",
    role: "warmUp",
    focus: "firstTouch",
    ages: [8, 20],
    players: [4, 24],
    minutes: [5, 10, 20],
    title: ["Three in a row", "Drei gewinnt"],
    setUp: [
      "Lay nine flat markers in a 3 × 3 grid, 15 m from a start line. Two teams of 2 to 4 play on each board, each with a ball and three bibs of its colour. Add a board for every eight players.",
      "Neun Markierungsteller im 3 × 3-Raster auslegen, 15 m von der Startlinie. Pro Brett spielen zwei Teams zu 2 bis 4, jedes mit einem Ball und drei Leibchen seiner Farbe. Je acht Spieler ein weiteres Brett.",
    ],
    rules: [
      "Dribble out, drop a bib on a marker and pass back to the next player, who takes the ball forward on the move. Once all three bibs are down, move one each turn. The first team with a line of three wins.",
      "Hindribbeln, ein Leibchen auf einen Teller legen und zum Nächsten zurückpassen, der den Ball in der Bewegung nach vorn mitnimmt. Liegen alle drei Leibchen, wird pro Lauf eines verlegt. Drei in einer Reihe gewinnen.",
    ],
    coaching: [
      "Meet the pass and push it towards the board. Read the board while you dribble. Run the first two games at three-quarter pace.",
      "Dem Pass entgegengehen und ihn Richtung Brett mitnehmen. Das Brett schon im Dribbling lesen. Die ersten beiden Spiele mit 75 Prozent Tempo laufen.",
    ],
    diagram:
      "grid; cone 40,10 50,10 60,10 40,22 50,22 60,22 40,34 50,34 60,34; line 14,82 86,82; us 32,74* 32,92; them 68,38* 68,92; dribble 32,74 38,42; pass 68,38 68,92",
    progressions: [
      {
        en: [
          "Back to the board",
          "The next player waits with their back to the board and is served by a team-mate behind the line, so the first touch is a turn.",
        ],
        de: [
          "Rücken zum Brett",
          "Der Nächste wartet mit dem Rücken zum Brett und wird von einem Mitspieler hinter der Linie angespielt; der erste Kontakt ist also eine Drehung.",
        ],
        redraw: "-us dribble; us 32,96* 32,68; pass 32,96 32,68; dribble 32,68 38,42",
      },
      {
        en: [
          "Air mail",
          "Pick the ball up at the board and lob it back underarm. The next player must bring it down with foot or thigh before setting off.",
        ],
        de: [
          "Luftpost",
          "Am Brett den Ball aufnehmen und von unten im Bogen zurückwerfen. Der Nächste muss ihn mit Fuß oder Oberschenkel kontrollieren, bevor er startet.",
        ],
      },
      {
        en: [
          "Toll gates",
          "Put a gate 3 m to each side of every starting place. The first touch must go through one, or the runner goes back to the line.",
        ],
        de: [
          "Mautstelle",
          "3 m links und rechts vor jedem Startplatz steht ein Hütchentor. Der erste Kontakt muss durch eines gehen, sonst geht es zurück zur Linie.",
        ],
        redraw: "-dribble; gate 20,66 42,66 58,66 80,66; dribble 32,74 20,70 21,54 36,40",
      },
      {
        en: [
          "Travel in twos",
          "Two players go together and exchange at least two passes on the way, each taken forward in stride. They agree on their move as they run.",
        ],
        de: [
          "Im Doppelpack",
          "Zwei Spieler starten gemeinsam und spielen unterwegs mindestens zwei Pässe, jeweils in den Lauf. Den Zug sprechen sie im Laufen ab.",
        ],
        redraw: "-us dribble; us 16,76* 40,76; pass 16,76 40,60 22,42; run 40,76 41,63; run 16,76 18,44",
      },
    ],
  },
  {
    id: "football-tennis",
    role: "warmUp",
    focus: "firstTouch",
    ages: [11, 20],
    players: [4, 24],
    minutes: [5, 12, 20],
    title: ["Football tennis", "Fußballtennis"],
    setUp: [
      "One 12 × 6 m court for every 4 to 6 players, with a 2 m strip of cones as the net. Play 2 v 2, 2 v 3 or 3 v 3; with seven, one rotates in at each serve. Jog and loosen the hips first.",
      "Pro 4 bis 6 Spieler ein Feld von 12 × 6 m, als Netz ein 2 m breiter Hütchenstreifen. 2 gegen 2, 2 gegen 3 oder 3 gegen 3; zu siebt bei jedem Aufschlag rotieren. Vorher einlaufen und die Hüfte mobilisieren.",
    ],
    rules: [
      "Serve from the hands. Each side has up to four touches with foot, thigh or chest, and the ball may bounce once between touches. A ball that lands in the strip or outside loses the point. Play to eleven.",
      "Aufschlag aus der Hand. Jede Seite hat bis zu vier Kontakte mit Fuß, Oberschenkel oder Brust, dazwischen darf der Ball je einmal aufspringen. Landet er im Streifen oder im Aus, punktet der Gegner. Bis elf spielen.",
    ],
    coaching: [
      "Get behind the flight early. Relax the surface that takes the ball. Call for it so that only one goes.",
      "Früh hinter die Flugbahn kommen. Mit der Kontaktfläche weich nachgeben. Den Ball ansagen, damit nur einer hingeht.",
    ],
    diagram: "grid; area 8,20 92,80; zone 44,20 56,80; us 18,64* 32,36; them 70,62 82,36; pass 18,64 82,36",
    progressions: [
      {
        en: [
          "Set and smash",
          "The player who takes the incoming ball may not return it, and has to set it up for a partner near the net.",
        ],
        de: [
          "Stellen und schlagen",
          "Wer den ankommenden Ball annimmt, darf ihn nicht zurückspielen, sondern stellt ihn für einen Partner am Netz.",
        ],
        redraw: "pass 82,36 70,62 16,48",
      },
      {
        en: ["Beach rules", "After its first bounce the ball must stay in the air until it has crossed the net again."],
        de: [
          "Strandregeln",
          "Nach dem ersten Aufspringen muss der Ball in der Luft bleiben, bis er das Netz wieder überquert hat.",
        ],
      },
      {
        en: [
          "Round the court",
          "Everyone now works together. Control the ball, send it over and run to the other side. Count the longest rally.",
        ],
        de: [
          "Rundlauf",
          "Jetzt spielen alle zusammen. Annehmen, hinüberspielen und auf die andere Seite laufen. Der längste Ballwechsel zählt.",
        ],
        redraw: "run 18,64 22,90 78,90 86,68",
      },
      {
        en: [
          "Corner pockets",
          "Mark a 2 m box in each back corner. A ball that lands in one wins three points, so the first touch must set up an aimed shot.",
        ],
        de: [
          "Eckfelder",
          "In jeder hinteren Ecke ein 2-m-Feld markieren. Ein Treffer dort bringt drei Punkte; der erste Kontakt muss also einen gezielten Ball vorbereiten.",
        ],
        redraw: "zone 8,20 20,36 8,64 20,80 80,20 92,36 80,64 92,80",
      },
    ],
  },
  {
    id: "pass-tag",
    role: "warmUp",
    focus: "circulation",
    ages: [10, 20],
    players: [4, 24],
    minutes: [5, 10, 20],
    title: ["Pass tag", "Passjagd"],
    setUp: [
      "One 15 × 15 m square for every 4 to 8 players. One is the hare, or two from six players; the others are hunters with one ball between them.",
      "Pro 4 bis 8 Spieler ein Quadrat von 15 × 15 m. Einer ist Hase, ab sechs Spielern sind es zwei; die anderen jagen mit einem gemeinsamen Ball.",
    ],
    rules: [
      "Hunters pass to close in on a hare and hit it below the knee with a gentle side-foot pass. They may not dribble. Count the hits in 45 seconds, then change hares.",
      "Die Jäger passen sich an einen Hasen heran und treffen ihn mit einem dosierten Innenseitstoß unterhalb des Knies. Dribbeln ist verboten. Treffer in 45 Sekunden zählen, dann die Hasen wechseln.",
    ],
    coaching: [
      "Surround the hare instead of following it. Pass to the hunter it is running towards. Go for the hit only from close by.",
      "Den Hasen umstellen, statt ihm nachzulaufen. Zu dem Jäger passen, auf den er zuläuft. Nur aus kurzer Distanz zielen.",
    ],
    diagram:
      "grid; area 18,8 82,92; us 28,72* 36,22 72,40; them 54,56; pass 28,72 36,22 72,40; run 54,56 70,68; pass 72,40 72,62",
    progressions: [
      {
        en: [
          "Carrot to safety",
          "Add a second hare and one bib. A hare that holds the bib cannot be hit, so hares hand it over and hunters switch targets.",
        ],
        de: [
          "Rettende Möhre",
          "Ein zweiter Hase und ein Leibchen kommen dazu. Wer das Leibchen hält, ist sicher; die Hasen reichen es weiter, die Jäger wechseln das Ziel.",
        ],
        redraw: "them 46,80",
        minPlayers: 5,
      },
      {
        en: ["Hare on the ball", "The hare dribbles, and the hunters have to hit its ball instead of its legs."],
        de: ["Hase am Ball", "Der Hase dribbelt, und die Jäger müssen seinen Ball statt seiner Beine treffen."],
        redraw: "-run; ball 59,60; dribble 54,56 70,68",
      },
      {
        en: [
          "Behind the bushes",
          "Put three gates in the square. The hare scores by running through them, so hunters have to cover the gates as they pass.",
        ],
        de: [
          "Ab ins Gebüsch",
          "Drei Hütchentore ins Feld stellen. Der Hase punktet, wenn er hindurchläuft; die Jäger müssen beim Passen also auch die Tore abdecken.",
        ],
        redraw: "gate 50,80 60,18 46,42",
      },
      {
        en: [
          "Growing pack",
          "Start with two hunters and everyone else as hares. Each hare that is hit joins the hunt, until one is left.",
        ],
        de: [
          "Wachsende Meute",
          "Zwei Jäger beginnen, alle anderen sind Hasen. Wer getroffen wird, jagt mit, bis nur noch einer übrig ist.",
        ],
        redraw: "-us pass; us 24,56* 72,40; them 34,26 52,84; pass 24,56 72,40",
      },
    ],
  },
  {
    id: "mini-goal-circuit",
    role: "warmUp",
    focus: "goals",
    ages: [8, 20],
    players: [4, 24],
    minutes: [5, 10, 20],
    title: ["Mini-goal circuit", "Minitor-Runde"],
    setUp: [
      "Place four mini goals round 25 × 25 m (six round 35 × 30 m from 13 players), with a 6 m square in the middle. Everyone has a ball.",
      "Vier Minitore um 25 × 25 m aufstellen (ab 13 Spielern sechs um 35 × 30 m), in der Mitte ein Quadrat von 6 m. Jeder hat einen Ball.",
    ],
    rules: [
      "Dribble through the square, do a turn, and side-foot the ball into a free goal from about 6 m. Fetch it from the side, jog back and choose another goal. Count goals in rounds of two minutes; no hard shots yet.",
      "Durch das Quadrat dribbeln, eine Wendung machen und aus etwa 6 m mit der Innenseite in ein freies Tor schieben. Den Ball von der Seite holen, zurücktraben und ein anderes Tor wählen. Tore in 2-Minuten-Runden zählen; noch keine harten Schüsse.",
    ],
    coaching: [
      "Check that the goal is clear. Set the ball slightly to the side. Pass it into the net with a firm ankle.",
      "Prüfen, ob das Tor frei ist. Den Ball leicht seitlich vorlegen. Mit festem Fußgelenk ins Netz passen.",
    ],
    diagram:
      "grid; mini 50,4 50,96 6,50 94,50; zone 38,34 62,66; us 44,44* 56,60* 22,22* 76,82*; dribble 44,44 48,26; shot 48,24 50,6; dribble 56,60 72,54; shot 74,53 92,50; dribble 22,22 36,40",
    progressions: [
      {
        en: [
          "Bend it in",
          "Stand a cone 3 m in front of each goal. Shoot from behind it and curl the ball round it with the inside of the foot.",
        ],
        de: [
          "Um die Ecke",
          "3 m vor jedem Tor steht ein Hütchen. Von dahinter abschließen und den Ball mit der Innenseite darum herumzirkeln.",
        ],
        redraw: "-shot; cone 50,16 50,84 18,50 82,50; shot 48,24 56,17 52,6; shot 74,53 82,60 92,53",
      },
      {
        en: [
          "Little dink",
          "Lay a row of flat markers 2 m in front of each goal. Lift the ball over them, as over a diving keeper.",
        ],
        de: [
          "Kleiner Lupfer",
          "2 m vor jedem Tor eine Reihe flacher Teller auslegen. Den Ball darüberheben wie über einen abtauchenden Torhüter.",
        ],
        redraw: "line 42,13 58,13; line 42,87 58,87; line 14,40 14,60; line 86,40 86,60",
      },
      {
        en: [
          "Set by a friend",
          "Work in pairs with one ball. One dribbles out towards a goal and rolls the ball back for the other to finish first time.",
        ],
        de: [
          "Mit Vorlage",
          "Paare mit einem Ball bilden. Einer dribbelt Richtung Tor und legt zurück, der andere schließt direkt ab.",
        ],
        redraw:
          "-us dribble shot; us 78,24* 56,46 24,74* 44,58; pass 78,24 70,46; run 56,46 68,48; shot 72,48 92,50; pass 24,74 30,56; shot 28,54 8,50",
      },
      {
        en: [
          "Roaming keepers",
          "One player in four leaves the ball and runs from goal to goal to block shots. Shooters spot the unguarded goal late.",
        ],
        de: [
          "Wandernde Torhüter",
          "Jeder Vierte legt den Ball weg und läuft von Tor zu Tor, um Schüsse zu blocken. Die Schützen entscheiden sich spät für das unbewachte Tor.",
        ],
        redraw: "-us dribble shot; us 44,44* 56,60* 22,78*; keeper 50,13; dribble 44,44 46,28 26,44; shot 24,45 8,49",
      },
    ],
  },
];
