import type { Exercise } from "../exercise";

export const WARM_UPS_SENIORS: Exercise[] = [
  {
    id: "warm-up-rondo",
    role: "warmUp",
    focus: "circulation",
    ages: [10, 20],
    players: [4, 24],
    minutes: [5, 10, 20],
    title: ["Piggy in the middle", "Eckchen"],
    setUp: [
      "One 8 × 8 m square for every 4 to 7 players: 3 v 1, 4 v 1, 4 v 2 or 5 v 2, with 10 × 10 m for two defenders. Defenders carry a bib. Jog and mobilise for two minutes first.",
      "Pro 4 bis 7 Spieler ein Quadrat von 8 × 8 m: 3 gegen 1, 4 gegen 1, 4 gegen 2 oder 5 gegen 2, bei zwei Verteidigern 10 × 10 m. Verteidiger tragen das Leibchen in der Hand. Vorher zwei Minuten einlaufen und mobilisieren.",
    ],
    rules: [
      "The outside players move along the lines and keep the ball. Whoever loses it or plays it out takes the bib of the longest-serving defender. No sliding tackles.",
      "Die Außenspieler bewegen sich auf den Linien und halten den Ball. Wer ihn verliert oder ins Aus spielt, übernimmt das Leibchen des Verteidigers, der am längsten innen ist. Keine Grätschen.",
    ],
    coaching: [
      "Give the passer an option left and right. Stand open to the whole square. Let the defender come before you release the ball.",
      "Dem Passgeber links und rechts eine Option bieten. Offen zum ganzen Feld stehen. Den Verteidiger kommen lassen und dann abspielen.",
    ],
    diagram: "grid; area 24,14 76,86; us 50,86* 24,56 76,56; them 52,60; pass 50,86 24,56; run 76,56 74,26 56,16",
    progressions: [
      {
        en: [
          "Touch a corner",
          "After every pass, run and touch a corner cone before you may receive again. The others slide round to fill your place.",
        ],
        de: [
          "Ecke abschlagen",
          "Nach jedem Pass ein Eckhütchen berühren, bevor man wieder anspielbar ist. Die anderen schieben nach und füllen die Lücke.",
        ],
        redraw: "run 50,86 72,90",
      },
      {
        en: [
          "Cone in the middle",
          "Put a tall cone in the centre. Knocking it over earns an extra life, so the defender has to choose between pressing and guarding.",
        ],
        de: [
          "Hütchen in der Mitte",
          "Ein hohes Hütchen steht im Zentrum. Wer es umschießt, bekommt ein Extraleben; der Verteidiger muss zwischen Anlaufen und Bewachen wählen.",
        ],
        redraw: "cone 50,44; pass 24,56 46,46",
      },
      {
        en: [
          "Earn your way out",
          "A touch is no longer enough. The defender must win the ball and dribble over a line, while the others try to win it straight back.",
        ],
        de: [
          "Freikämpfen",
          "Berühren reicht nicht mehr. Der Verteidiger muss den Ball erobern und über eine Linie dribbeln, die anderen setzen sofort nach.",
        ],
        redraw: "dribble 52,60 38,34 16,28",
      },
      {
        en: [
          "Keep it up",
          "Start with a gentle throw and pass in the air, with one bounce allowed between players. The defender may use feet and thighs only.",
        ],
        de: [
          "Hoch halten",
          "Mit einem weichen Zuwurf beginnen und hoch weiterspielen; zwischen zwei Spielern darf der Ball einmal aufspringen. Der Verteidiger nutzt nur Fuß und Oberschenkel.",
        ],
      },
    ],
  },
  {
    id: "movement-lane",
    role: "warmUp",
    focus: "firstTouch",
    ages: [12, 20],
    players: [4, 24],
    minutes: [5, 12, 20],
    title: ["Movement lane", "Lauf-ABC mit Ball"],
    setUp: [
      "One 20 m lane of four cones for every 4 to 6 players (up to 7 in one). A server with two balls stands at the far end, the others at the start.",
      "Pro 4 bis 6 Spieler (in einer bis zu 7) eine 20 m lange Bahn aus vier Hütchen. Am Ende steht ein Zuspieler mit zwei Bällen, die anderen am Start.",
    ],
    rules: [
      "Go down the lane 5 m apart with a new movement each lap: skips, hip openers, lunges, side-steps, then strides. At the last cone take the server's pass to one side, return it and jog back outside. Change server each lap.",
      "Mit 5 m Abstand durch die Bahn, jede Runde mit neuer Bewegung: Hopserlauf, Hüftkreisen, Ausfallschritte, Sidesteps, dann Steigerungen. Am letzten Hütchen das Zuspiel seitlich mitnehmen, zurückpassen und außen zurücktraben. Den Zuspieler jede Runde wechseln.",
    ],
    coaching: [
      "Keep the knee over the foot when you land or lunge. Shorten your steps before the ball arrives. Quality first, speed in the last laps.",
      "Bei Landung und Ausfallschritt bleibt das Knie über dem Fuß. Vor der Annahme die Schritte verkürzen. Erst sauber, in den letzten Runden schnell.",
    ],
    diagram:
      "grid; cone 22,56 36,56 50,56 64,56; us 5,46 14,46 40,46; neutral 92,46*; run 40,46 66,46; pass 92,46 70,46; dribble 68,44 72,26; run 68,20 12,20 6,36",
    progressions: [
      {
        en: [
          "Land and volley",
          "Hop over the last cone and hold the landing on one leg. The server tosses the ball for a volley back with the free foot.",
        ],
        de: [
          "Landen und volley",
          "Über das letzte Hütchen springen und einbeinig stabil landen. Der Zuspieler wirft den Ball zum Volley mit dem freien Fuß zu.",
        ],
        redraw: "-dribble; pass 68,38 88,38",
      },
      {
        en: [
          "Brake and back off",
          "Sprint to the last cone, brake in three steps and backpedal. Take the pass while retreating and carry it forwards again.",
        ],
        de: [
          "Bremsen und absetzen",
          "Zum letzten Hütchen sprinten, mit drei Schritten bremsen und rückwärts absetzen. Den Pass im Zurückweichen annehmen und wieder nach vorn führen.",
        ],
        redraw: "-dribble pass; run 66,40 54,32; pass 92,46 58,31",
      },
      {
        en: [
          "Shoulder bump",
          "Go in pairs, one each side of the cones, and jump shoulder to shoulder at each one. The server names who takes the ball; the other shadows without tackling.",
        ],
        de: [
          "Schulter an Schulter",
          "Paarweise links und rechts der Hütchen laufen und an jedem Schulter gegen Schulter springen. Der Zuspieler ruft, wer annimmt; der andere begleitet passiv.",
        ],
        redraw: "-us; us 8,46 40,46; them 40,66; run 40,66 66,66",
      },
      {
        en: [
          "Read the server",
          "Put a gate on each side of the last cone. The server steps left or right while passing; take the ball through the opposite gate and sprint 5 m.",
        ],
        de: [
          "Zuspieler lesen",
          "Links und rechts des letzten Hütchens steht ein Tor. Der Zuspieler macht beim Pass einen Schritt zur Seite; den Ball durchs andere Tor mitnehmen und 5 m antreten.",
        ],
        redraw: "gate 71,32 71,70; run 92,46 92,66",
      },
    ],
  },
  {
    id: "y-passing",
    role: "warmUp",
    focus: "circulation",
    ages: [12, 20],
    players: [5, 24],
    minutes: [5, 12, 20],
    title: ["Y passing", "Passen im Y"],
    setUp: [
      "Build a Y of four cones for every 5 to 9 players: start A, centre B 12 m ahead, and arms C and D 10 m diagonally beyond. One player a cone, the rest at A with two balls.",
      "Pro 5 bis 9 Spieler ein Y aus vier Hütchen: Start A, 12 m davor die Mitte B, 10 m diagonal dahinter die Arme C und D. Ein Spieler pro Hütchen, der Rest mit zwei Bällen bei A.",
    ],
    rules: [
      "A passes to B, who turns and plays to C. C dribbles back to the start round the outside. Everyone moves up one place, and the next ball goes to D. Begin gently and firm up the passes as players get warm.",
      "A passt zu B, der aufdreht und zu C spielt. C dribbelt außen zum Start zurück. Alle rücken eine Position weiter, der nächste Ball geht zu D. Locker beginnen und die Passschärfe langsam steigern.",
    ],
    coaching: [
      "Check away from the cone before you show. Pass to the foot that your team-mate will play on with. Call “turn” or “set”.",
      "Vor dem Anbieten mit einer Gegenbewegung vom Hütchen lösen. In den Fuß passen, mit dem der Mitspieler weiterspielt. „Dreh“ oder „Klatsch“ rufen.",
    ],
    diagram:
      "grid; cone 42,84 50,40 18,10 82,10; us A@50,84* 52,96 B@50,50 C@24,18 D@76,18; pass 50,84 50,50 24,18; dribble 24,18 12,50 34,88",
    progressions: [
      {
        en: ["Set and spread", "B sets the ball back to A, who plays the diagonal to an arm directly."],
        de: ["Klatsch und diagonal", "B lässt auf A klatschen, der den Diagonalball direkt auf einen Arm spielt."],
        redraw: "-pass; pass 50,84 50,50 38,70 24,18; run 50,84 40,74",
      },
      {
        en: [
          "One-two on the arm",
          "After passing to C, B follows to offer a wall pass. C plays it and collects the return on the way home.",
        ],
        de: [
          "Doppelpass am Arm",
          "Nach dem Pass zu C geht B nach und bietet sich an. C spielt den Doppelpass und nimmt ihn auf dem Rückweg mit.",
        ],
        redraw: "-dribble; run 50,50 36,50; pass 24,18 33,48 14,62; run 24,18 10,36 11,58",
      },
      {
        en: [
          "Across the top",
          "C passes across to D, who has dropped off the cone. D plays a long ground pass back to the start.",
        ],
        de: [
          "Quer über die Spitze",
          "C passt quer zu D, der sich vom Hütchen abgesetzt hat. D spielt einen langen Flachpass zurück zum Start.",
        ],
        redraw: "-dribble; pass 24,18 76,18 58,90",
      },
      {
        en: [
          "Marker's choice",
          "A defender behind B either follows tightly or stays off. If tight, B sets the ball back for A to find an arm; if not, B turns.",
        ],
        de: [
          "Der Gegner entscheidet",
          "Ein Verteidiger hinter B geht eng mit oder bleibt weg. Bei Druck lässt B klatschen und A sucht einen Arm, sonst dreht B auf.",
        ],
        redraw: "-cone; cone 42,84 18,10 82,10; them 53,36",
        minPlayers: 6,
      },
    ],
  },
  {
    id: "warm-the-keeper",
    role: "warmUp",
    focus: "goals",
    ages: [10, 20],
    players: [4, 24],
    minutes: [5, 12, 20],
    title: ["Wake up the keeper", "Torhüter warm schießen"],
    setUp: [
      "One goal with a keeper for every 4 to 8 players; pole goals will do. Set three cones in an arc 14 m out, and share the shooters among them with a ball each. Jog and swing the legs first.",
      "Pro 4 bis 8 Spieler ein Tor mit Torhüter, Stangentore genügen. Drei Hütchen im Bogen 14 m vor dem Tor, die Schützen verteilen sich mit je einem Ball. Vorher einlaufen und die Beine schwingen.",
    ],
    rules: [
      "From left to right, play the ball to the keeper at half power: first along the ground, then into the hands, then a step to the side. A ball on the agreed spot is a point. Jog to the next cone. Shoot to score only in the last third of the time.",
      "Von links nach rechts mit halber Kraft auf den Torhüter spielen: erst flach, dann fangbar in die Hände, dann einen Schritt daneben. Ein Ball auf die vereinbarte Stelle zählt einen Punkt. Zum nächsten Hütchen traben. Erst im letzten Drittel der Zeit auf Torerfolg schießen.",
    ],
    coaching: [
      "Clean contact comes before power. Wait until the keeper is set. Land on the shooting foot.",
      "Sauberes Treffen geht vor Härte. Warten, bis der Torhüter steht. Auf dem Schussbein landen.",
    ],
    diagram:
      "half; goal 50,0; keeper 50,7; cone 22,36 44,48 78,36; us 29,36* 51,48* 71,38*; shot 29,36 47,11; run 29,36 36,56 46,58",
    progressions: [
      {
        en: [
          "Back-pass first",
          "Pass to the keeper's feet. The keeper controls and plays it back at an angle; take one touch forward and shoot.",
        ],
        de: [
          "Erst der Rückpass",
          "Dem Torhüter in den Fuß spielen. Er nimmt an und passt schräg zurück; einmal vorlegen und schießen.",
        ],
        redraw: "-shot run; pass 51,48 50,7 38,30; run 51,48 39,35; shot 36,28 43,2",
      },
      {
        en: [
          "Dropping ball",
          "Toss the ball up yourself and strike it as a half-volley at the keeper's chest, knee over the ball.",
        ],
        de: [
          "Dropkick",
          "Den Ball selbst anwerfen und als Dropkick auf Brusthöhe des Torhüters spielen, das Knie über dem Ball.",
        ],
      },
      {
        en: [
          "Shift the keeper",
          "Pass square to the player on the next cone, who shoots at the corner that the keeper has just left.",
        ],
        de: [
          "Torhüter verschieben",
          "Quer zum Spieler am nächsten Hütchen passen, der in die Ecke zielt, aus der der Torhüter gerade kommt.",
        ],
        redraw: "-shot run; pass 29,36 51,48; shot 51,48 43,2",
      },
      {
        en: [
          "Catch and counter",
          "Add two mini goals out wide, 25 m from goal. After a catch the keeper throws at either one, and the shooter sprints across to cut it out.",
        ],
        de: [
          "Fangen und kontern",
          "Zwei Minitore stehen außen, 25 m vor dem Tor. Nach dem Fangen wirft der Torhüter auf eines ab, der Schütze sprintet in den Weg.",
        ],
        redraw: "-run; mini up@10,68 up@90,68; pass 50,7 12,50 10,66; run 29,36 16,56",
      },
    ],
  },
  {
    id: "circle-service",
    role: "warmUp",
    focus: "firstTouch",
    ages: [10, 20],
    players: [4, 24],
    minutes: [5, 10, 20],
    title: ["Inside the circle", "Innen und außen"],
    setUp: [
      "Half the players stand on a circle 18 m across (25 m from 14 players), each with a ball. The others start inside, along with any odd player.",
      "Die Hälfte der Spieler steht mit je einem Ball auf einem Kreis von 18 m Durchmesser (ab 14 Spielern 25 m). Die anderen beginnen innen, ein überzähliger Spieler ebenfalls.",
    ],
    rules: [
      "Run towards a free server, call, control the pass and play it back. Cross the middle before you go to another server. Swap inside and outside every 90 seconds; the servers mobilise hips and ankles between passes.",
      "Auf einen freien Zuspieler zulaufen, den Ball fordern, annehmen und zurückspielen. Vor dem nächsten Zuspieler durch die Mitte laufen. Alle 90 Sekunden innen und außen tauschen; die Zuspieler mobilisieren zwischendurch Hüfte und Fußgelenke.",
    ],
    coaching: [
      "Change pace as you ask for the ball. Take it out of your feet with the first touch. Glance behind you before it comes.",
      "Beim Fordern das Tempo wechseln. Den Ball mit dem ersten Kontakt spielbereit vorlegen. Vor dem Zuspiel einen Schulterblick machen.",
    ],
    diagram:
      "grid; cone 26,18 74,18 26,82 74,82; neutral 50,8* 16,50* 84,50* 50,92*; us 50,36 38,54 62,56 48,68; pass 50,8 50,36; pass 16,50 38,54; run 62,56 74,52",
    progressions: [
      {
        en: [
          "Carry it elsewhere",
          "Turn with the pass and deliver it to a different server who has no ball, then look for a new one.",
        ],
        de: [
          "Weitertragen",
          "Mit dem Zuspiel aufdrehen und den Ball bei einem anderen Außenspieler ohne Ball abliefern, dann ein neues Zuspiel holen.",
        ],
        redraw: "-neutral run; neutral 50,8* 16,50* 84,50 50,92; dribble 50,36 66,36; pass 67,37 84,50",
      },
      {
        en: [
          "Thigh and chest",
          "Servers throw underarm. Cushion the ball with thigh or chest and volley it back into their hands before it lands.",
        ],
        de: [
          "Oberschenkel und Brust",
          "Die Zuspieler werfen von unten zu. Mit Oberschenkel oder Brust annehmen und volley in die Hände zurückspielen, bevor der Ball aufkommt.",
        ],
      },
      {
        en: [
          "Take their place",
          "Return the ball and keep running to take the server's place. The server drives into the circle with the first touch and passes out to someone free.",
        ],
        de: [
          "Platztausch",
          "Zurückspielen und auf den Platz des Zuspielers durchlaufen. Dieser zieht mit dem ersten Kontakt in den Kreis und passt zu einem freien Außenspieler.",
        ],
        redraw: "-run; run 50,36 43,22 44,9; dribble 50,8 62,24 62,40",
      },
      {
        en: [
          "Pickpocket",
          "One inside player steals loose touches. Receivers must see where the thief is and take the ball away from that side. Swap on a steal.",
        ],
        de: [
          "Taschendieb",
          "Ein Innenspieler klaut versprungene Bälle. Die Empfänger müssen ihn im Blick haben und von ihm weg mitnehmen. Nach Ballgewinn tauschen.",
        ],
        redraw: "-us run; us 50,36 38,54 48,70; them 62,46; dribble 50,36 36,28",
      },
    ],
  },
  {
    id: "partner-duels",
    role: "warmUp",
    focus: "oneVsOne",
    ages: [12, 20],
    players: [4, 24],
    minutes: [5, 10, 20],
    title: ["Body and ball", "Körper und Ball"],
    setUp: [
      "Pair players of similar size, each pair with a ball in a 6 × 6 m box; a trio rotates. Start with two minutes of easy dribbling around all the boxes.",
      "Paare ähnlicher Statur bilden, jedes mit einem Ball in einem Feld von 6 × 6 m; eine Dreiergruppe rotiert. Zu Beginn zwei Minuten locker um alle Felder dribbeln.",
    ],
    rules: [
      "The ball lies still. One player screens it without touching it while the other tries to get a sole on it. Work for 15 seconds, rest for 15 and swap, going from half to full effort. Shoulders are allowed, pushing with the hands is not.",
      "Der Ball ruht. Einer schirmt ihn ab, ohne ihn zu berühren, der andere will die Sohle daraufsetzen. 15 Sekunden arbeiten, 15 pausieren, dann tauschen und von halbem auf vollen Einsatz steigern. Schulter ist erlaubt, Stoßen mit den Händen nicht.",
    ],
    coaching: [
      "Stand side-on, low and wide. Feel the opponent with your forearm. Move your feet instead of leaning.",
      "Seitlich, tief und breit stehen. Den Gegner mit dem Unterarm spüren. Die Füße bewegen, statt sich anzulehnen.",
    ],
    diagram:
      "grid; box 8,24 44,76 56,24 92,76; us 26,50* 74,50*; them 19,58 67,58; run 19,58 16,40 25,32; run 67,58 78,66 85,52",
    progressions: [
      {
        en: [
          "Rolling shield",
          "Walk the ball round the box with the sole of the far foot, keeping the opponent on your shoulder all the way.",
        ],
        de: [
          "Rollender Schild",
          "Den Ball mit der Sohle des gegnerfernen Fußes durchs Feld ziehen und den Gegner dabei immer an der Schulter halten.",
        ],
        redraw: "-run; dribble 26,50 38,34; dribble 74,50 86,34",
      },
      {
        en: [
          "Fifty-fifty",
          "Stand shoulder to shoulder. One rolls the ball 3 m ahead, and both try to step across the other and hold it for three seconds.",
        ],
        de: [
          "Fifty-fifty",
          "Schulter an Schulter stehen. Einer rollt den Ball 3 m vor, beide versuchen, den Körper hineinzustellen und ihn drei Sekunden zu behaupten.",
        ],
        redraw: "-us them run; us 30,68 78,68; them 22,68 70,68; ball 26,34 74,34; run 30,68 28,40; run 22,68 24,40",
      },
      {
        en: [
          "Jockey walk",
          "Face each other. The dribbler zigzags across the box while the partner retreats side-on, switching the front foot at every cut without tackling.",
        ],
        de: [
          "Stellen und weichen",
          "Gegenüber aufstellen. Der Dribbler zieht im Zickzack durchs Feld, der Partner weicht seitlich gestellt zurück und wechselt bei jedem Haken das vordere Bein, ohne anzugreifen.",
        ],
        redraw:
          "-us them run; us 24,72* 72,72*; them 26,40 74,40; dribble 24,72 36,62 16,52; run 26,40 16,28; dribble 72,72 84,62 64,52",
      },
      {
        en: [
          "Spin out",
          "From the shield, wait until the opponent commits to one side, then roll round the other and dribble out of the box.",
        ],
        de: [
          "Herausdrehen",
          "Aus dem Abschirmen warten, bis sich der Gegner für eine Seite entscheidet, dann über die andere herausdrehen und aus dem Feld dribbeln.",
        ],
        redraw: "dribble 26,50 34,64 26,86; dribble 74,50 62,40 50,46",
      },
    ],
  },
];
