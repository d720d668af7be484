import type { Exercise } from "../exercise";

export const FINAL_GAMES_YOUTH: Exercise[] = [
  {
    id: "champions-ladder",
    role: "finalGame",
    focus: "oneVsOne",
    ages: [8, 20],
    players: [8, 24],
    minutes: [10, 24, 40],
    title: ["Champions ladder", "Kaiserturnier"],
    setUp: [
      "Build two to four pitches of 25 × 18 m side by side, with two goals each, and rank them from top to bottom. Make teams of two to four; extra players swap in after each goal.",
      "Zwei bis vier Felder von 25 × 18 m mit je zwei Toren nebeneinander aufbauen und von oben nach unten ordnen. Teams zu zwei bis vier bilden; Überzählige wechseln nach jedem Tor ein.",
    ],
    rules: [
      "All games start and stop together and last four minutes. Winners move up a pitch and losers down. A draw is settled by one 1 v 1 from halfway. Whoever wins the top pitch in the last round is champion.",
      "Alle Spiele beginnen und enden gemeinsam und dauern vier Minuten. Sieger steigen ein Feld auf, Verlierer ab. Ein Remis entscheidet ein 1 gegen 1 von der Mittellinie. Wer in der letzten Runde oben gewinnt, ist Champion.",
    ],
    coaching: [
      "Look for your duel in the attacking half. Win the ball back yourself when you lose it. Shake hands after every game.",
      "In der Angriffshälfte das Duell suchen. Den verlorenen Ball selbst zurückholen. Nach jedem Spiel abklatschen.",
    ],
    diagram:
      "grid; box 4,8 46,92 54,8 96,92; mini down@25,8 up@25,92 down@75,8 up@75,92; us 16,62* 34,54 66,68 86,58; them 18,44 34,34 68,42* 86,34; dribble 16,62 9,44 20,20; dribble 68,42 58,66 72,84",
    progressions: [
      {
        en: [
          "Every pitch its own",
          "Give each pitch a different target: mini goals at the top, a dribbling line below, cones to topple at the bottom. Teams adapt as they move.",
        ],
        de: [
          "Jedes Feld ist anders",
          "Jedes Feld bekommt ein anderes Ziel: oben Minitore, darunter eine Dribbellinie, unten Hütchen zum Umschießen. Die Teams stellen sich beim Wechsel um.",
        ],
        redraw: "-mini; mini down@25,8 up@25,92; line 57,8 93,8; line 57,92 93,92",
      },
      {
        en: [
          "Solo bonus",
          "A goal counts double when the scorer or the provider has dribbled past someone, and a nutmeg is a goal by itself.",
        ],
        de: [
          "Solo-Bonus",
          "Ein Tor zählt doppelt, wenn Schütze oder Vorbereiter einen Gegner ausgedribbelt hat, und ein Tunnel ist allein schon ein Tor.",
        ],
      },
      {
        en: [
          "Golden goal",
          "There is no clock. The first goal on any pitch stops all games, and on the others the team with the ball wins. Every duel for it matters.",
        ],
        de: [
          "Golden Goal",
          "Es gibt keine Uhr. Das erste Tor auf irgendeinem Feld beendet alle Spiele, auf den anderen gewinnt das Team am Ball. Jeder Zweikampf zählt.",
        ],
      },
      {
        en: [
          "Transfer window",
          "After each round the losers pick one of the winners and give a player in return. Everyone counts their own wins.",
        ],
        de: [
          "Transferfenster",
          "Nach jeder Runde holen sich die Verlierer einen Spieler der Sieger und geben einen ab. Jeder zählt seine eigenen Siege.",
        ],
      },
    ],
  },
  {
    id: "winner-stays-on",
    role: "finalGame",
    focus: "goals",
    ages: [9, 20],
    players: [8, 24],
    minutes: [8, 20, 40],
    title: ["Winner stays on", "Der Sieger bleibt"],
    setUp: [
      "Use 32 × 24 m with two goals and keepers. Make three teams of 2 to 5, which may differ by one; from 18 players build two pitches. The waiting team stands round the pitch with spare balls.",
      "32 × 24 m mit zwei Toren und Torhütern. Drei Teams zu 2 bis 5 bilden, die um einen Spieler abweichen dürfen; ab 18 Spielern zwei Felder. Das wartende Team steht mit Ersatzbällen am Rand.",
    ],
    rules: [
      "One goal wins. The losers leave and the waiting team comes straight on. After two minutes without a goal, the team that has been on longer goes off. Count wins.",
      "Ein Tor entscheidet. Die Verlierer gehen, das wartende Team kommt sofort. Fällt zwei Minuten kein Tor, geht das Team, das länger auf dem Feld ist. Die Siege zählen.",
    ],
    coaching: [
      "Be ready the second you come on. Take the first good chance. After scoring, get organised before you celebrate.",
      "Ab der ersten Sekunde bereit sein. Die erste gute Chance nehmen. Nach dem Tor erst ordnen, dann jubeln.",
    ],
    diagram:
      "grid; area 6,14 94,86; goal 6,50 94,50; keeper 11,50 89,50; us 44,62* 62,32; them 56,60 74,42; neutral 36,7 64,93; pass 44,62 62,32; shot 62,32 92,42",
    progressions: [
      {
        en: [
          "Waiting team as walls",
          "The waiting players stand on the touchlines and return the ball first time to whichever team passed it.",
        ],
        de: [
          "Wartende als Bande",
          "Die wartenden Spieler stehen an den Seitenlinien und spielen direkt zu dem Team zurück, das sie angespielt hat.",
        ],
        redraw: "-pass shot; pass 44,62 64,93 74,68; run 44,62 56,74 70,70; shot 76,66 92,58",
      },
      {
        en: [
          "Storm on",
          "The new team waits beside the goals and dribbles on with its own ball the moment a goal goes in, attacking the scorers at once.",
        ],
        de: [
          "Überfall von draußen",
          "Das neue Team wartet neben den Toren und dribbelt mit eigenem Ball ein, sobald ein Tor fällt; es greift die Torschützen sofort an.",
        ],
        redraw: "-neutral; neutral 95,24* 95,76; dribble 95,24 74,20",
      },
      {
        en: [
          "Harder for the champions",
          "After one win a team must score from inside 10 m, and after two with a first-time finish. Challengers score as they like.",
        ],
        de: [
          "Schwerer für den Champion",
          "Nach einem Sieg muss ein Team aus höchstens 10 m treffen, nach zweien per Direktabnahme. Die Herausforderer treffen, wie sie wollen.",
        ],
        redraw: "line 30,14 30,86; line 70,14 70,86",
      },
      {
        en: [
          "Right of reply",
          "The team that concedes gets one last attack of 15 seconds from its keeper. If it scores, the game goes on.",
        ],
        de: [
          "Letzte Chance",
          "Das Team, das ein Tor kassiert, bekommt vom Torhüter einen letzten Angriff von 15 Sekunden. Trifft es, geht das Spiel weiter.",
        ],
      },
    ],
  },
  {
    id: "wing-lanes-match",
    role: "finalGame",
    focus: "circulation",
    ages: [10, 20],
    players: [8, 24],
    minutes: [10, 20, 40],
    title: ["Free wings", "Freie Flügel"],
    setUp: [
      "Play on 40 × 32 m for 4 v 4, up to 70 × 55 m for 11 v 11, with goals and keepers. Mark a 5 m lane along each touchline. Spare players are jokers in the lanes.",
      "Auf 40 × 32 m für 4 gegen 4 bis 70 × 55 m für 11 gegen 11 spielen, mit Toren und Torhütern. An jeder Seitenlinie eine 5 m breite Spur markieren. Übrige Spieler sind Joker in den Spuren.",
    ],
    rules: [
      "One attacker at a time may enter each lane and cannot be tackled there for three seconds. A goal counts double if the attack went through a lane. Up to U11, crosses stay on the ground.",
      "In jede Spur darf jeweils ein Angreifer, der dort drei Sekunden nicht angegriffen wird. Ein Tor zählt doppelt, wenn der Angriff durch eine Spur lief. Bis U11 bleiben Flanken flach.",
    ],
    coaching: [
      "Draw the defence inside before you go wide. Pass ahead of the wide player. Fill the near post, far post and cut-back.",
      "Den Gegner erst ins Zentrum ziehen, dann nach außen spielen. In den Lauf des Außenspielers passen. Kurzen Pfosten, langen Pfosten und Rückraum besetzen.",
    ],
    diagram:
      "grid; area 4,6 96,94; zone 4,6 96,20 4,80 96,94; goal 4,50 96,50; keeper 9,50 91,50; us 38,56* 58,13 62,66; them 50,52 66,34 76,64; pass 38,56 58,13; dribble 58,13 82,13; pass 83,16 80,46; run 62,66 77,50",
    progressions: [
      {
        en: [
          "Both wings",
          "The bonus rises to three if the ball has been in both lanes, so go back and across when the first cross is not on.",
        ],
        de: [
          "Beide Flügel",
          "Der Bonus steigt auf drei, wenn der Ball in beiden Spuren war; also zurück und verlagern, wenn die erste Flanke nicht geht.",
        ],
        redraw: "-pass dribble run; pass 58,13 38,56 66,87; run 62,66 70,84",
      },
      {
        en: [
          "Only on the run",
          "Nobody may wait in a lane. Enter it only to meet a pass, which brings full-backs and midfielders out from inside.",
        ],
        de: [
          "Nur im Lauf",
          "Niemand darf in der Spur warten. Hinein geht es nur zum Pass, sodass Außenverteidiger und Mittelfeldspieler von innen starten.",
        ],
        redraw: "-us dribble; us 38,56* 42,28 62,66; run 42,28 54,14; dribble 61,13 82,13",
      },
      {
        en: [
          "Two against one outside",
          "A defender may now follow into the lane, and a second attacker may join. Overlap or play a one-two to get the cross in.",
        ],
        de: [
          "Zwei gegen eins außen",
          "Ein Verteidiger darf jetzt in die Spur folgen, ein zweiter Angreifer dazukommen. Mit Hinterlaufen oder Doppelpass zur Flanke kommen.",
        ],
        redraw: "-dribble; run 66,34 68,18; run 38,56 48,8 80,8; pass 58,13 80,13",
      },
      {
        en: [
          "Out to come in",
          "The bonus now needs a pass from the lane back into the centre before the last quarter, and a goal through the middle.",
        ],
        de: [
          "Außen locken, innen treffen",
          "Für den Bonus muss der Ball vor dem letzten Viertel aus der Spur zurück ins Zentrum, und das Tor muss durch die Mitte fallen.",
        ],
        redraw: "-pass dribble run; pass 38,56 58,13 62,46; run 62,66 62,51; dribble 64,47 78,46; shot 80,46 94,42",
      },
    ],
  },
  {
    id: "diamond-pitch",
    role: "finalGame",
    focus: "circulation",
    vertical: true,
    ages: [11, 20],
    players: [6, 24],
    minutes: [8, 20, 40],
    title: ["Diamond pitch", "Spiel in der Raute"],
    setUp: [
      "Cut off the corners of a pitch with cones, so that it narrows towards both goals: 36 × 26 m for 3 v 3, up to 65 × 45 m for 9 v 9. Use keepers from eight players and two pitches from 20. An odd player is a joker.",
      "Die Ecken eines Feldes mit Hütchen abschneiden, sodass es zu beiden Toren schmal zuläuft: 36 × 26 m für 3 gegen 3 bis 65 × 45 m für 9 gegen 9. Ab acht Spielern mit Torhütern, ab 20 zwei Felder. Ein Überzähliger ist Joker.",
    ],
    rules: [
      "A normal match, with pass-ins instead of throw-ins and no corners. The shape leaves no room on the wings near goal, so attacks have to go diagonally and through the middle.",
      "Normales Spiel mit Einpassen statt Einwurf und ohne Ecken. Die Form lässt in Tornähe außen keinen Platz; die Angriffe müssen also diagonal und durchs Zentrum laufen.",
    ],
    coaching: [
      "Keep one player as high as possible. From the wide point, look diagonally forward. Support underneath every forward pass.",
      "Ein Spieler steht immer so hoch wie möglich. Vom breitesten Punkt diagonal nach vorn schauen. Jeden Steilpass von hinten unterstützen.",
    ],
    diagram:
      "grid; line 5,34 50,6 95,34; line 5,66 50,94 95,66; cone 50,6 50,94; goal 5,50 95,50; us 22,52* 48,20 74,52; them 36,56 54,36 83,58; pass 22,52 48,20 74,52 60,66; run 22,52 40,72 57,68",
    progressions: [
      {
        en: [
          "Lay-off bonus",
          "A goal counts double if the attack included a forward pass, a first-time lay-off and another forward pass.",
        ],
        de: [
          "Steil-Klatsch-Bonus",
          "Ein Tor zählt doppelt, wenn der Angriff einen Steilpass, einen direkten Klatschball und einen weiteren Pass nach vorn enthielt.",
        ],
        redraw: "pass 60,66 66,30; run 48,20 63,26",
      },
      {
        en: [
          "Points of the diamond",
          "A neutral player stands at each wide point and must play forward. Use them to get round the first line.",
        ],
        de: [
          "An den Spitzen der Raute",
          "An beiden breitesten Punkten steht ein Neutraler, der nach vorn spielen muss. Über sie die erste Linie umspielen.",
        ],
        redraw: "-us pass; neutral 50,14 50,86; us 22,52* 44,38 74,52; pass 22,52 50,14 74,52 60,66",
        minPlayers: 8,
      },
      {
        en: [
          "One pass back",
          "A team may never play two backward or square passes in a row. After a set, the next ball has to go forward.",
        ],
        de: [
          "Nur einmal zurück",
          "Kein Team darf zweimal nacheinander zurück oder quer spielen. Auf den Klatschball muss ein Ball nach vorn folgen.",
        ],
      },
      {
        en: [
          "Hourglass",
          "Turn the shape inside out, narrow at halfway and wide at the ends. Build up wide, thread the ball through the neck, then spread again.",
        ],
        de: [
          "Sanduhr",
          "Die Form umdrehen, an der Mittellinie eng, an den Enden breit. Breit aufbauen, durch die Engstelle spielen und wieder auffächern.",
        ],
        redraw:
          "grid; line 5,6 50,32 95,6; line 5,94 50,68 95,94; cone 50,32 50,68; goal 5,50 95,50; us 18,26* 22,72 62,50; them 32,34 44,44 74,56; pass 18,26 22,72 62,50; dribble 62,50 82,30",
      },
    ],
  },
  {
    id: "touch-zones-match",
    role: "finalGame",
    focus: "firstTouch",
    ages: [10, 20],
    players: [6, 24],
    minutes: [8, 20, 40],
    title: ["Three-zone match", "Spiel in drei Zonen"],
    setUp: [
      "Divide a pitch with two goals into thirds: 33 × 22 m for 3 v 3, up to 66 × 45 m for 9 v 9. Use keepers from eight players and two pitches from 20. An odd player is a joker.",
      "Ein Feld mit zwei Toren dritteln: 33 × 22 m für 3 gegen 3 bis 66 × 45 m für 9 gegen 9. Ab acht Spielern mit Torhütern, ab 20 zwei Felder. Ein Überzähliger ist Joker.",
    ],
    rules: [
      "Everyone moves freely. In the middle third a player must take exactly two touches, one to receive and one to pass; in the end thirds play is free. A breach gives the opponents a free kick.",
      "Alle bewegen sich frei. Im mittleren Drittel hat jeder genau zwei Kontakte, einen zur Mitnahme und einen zum Pass; in den äußeren Dritteln ist das Spiel frei. Ein Verstoß gibt Freistoß für den Gegner.",
    ],
    coaching: [
      "Scan before you enter midfield. Let the first touch show where the pass will go, or hide it. Offer early, because the receiver cannot wait.",
      "Schon vor dem Mittelfeld orientieren. Mit dem ersten Kontakt den Pass vorbereiten oder verschleiern. Früh anbieten, denn der Empfänger kann nicht warten.",
    ],
    diagram:
      "grid; area 4,8 96,92; zone 35,8 65,92; goal 4,50 96,50; us 18,62* 46,34 74,72; them 30,66 56,22 80,54; pass 18,62 46,34; dribble 46,34 56,46; pass 58,48 74,72",
    progressions: [
      {
        en: [
          "Turn to be free",
          "A player whose first touch in midfield goes forward is released from the limit and may dribble on.",
        ],
        de: [
          "Aufdrehen befreit",
          "Wer im Mittelfeld mit dem ersten Kontakt nach vorn aufdreht, ist von der Begrenzung befreit und darf weiterdribbeln.",
        ],
        redraw: "-dribble pass; pass 18,62 46,34; dribble 46,34 58,42 78,36",
      },
      {
        en: [
          "Foot to foot",
          "In midfield, receive with one foot and pass with the other, so that the ball crosses your body and changes side.",
        ],
        de: [
          "Von Fuß zu Fuß",
          "Im Mittelfeld mit einem Fuß annehmen und mit dem anderen passen, sodass der Ball vor dem Körper die Seite wechselt.",
        ],
      },
      {
        en: [
          "Silent match",
          "Nobody may call or clap. Players get all their information by looking, and ask for the ball with a hand or a run.",
        ],
        de: [
          "Stilles Spiel",
          "Niemand darf rufen oder klatschen. Alle Informationen kommen über die Augen, der Ball wird per Handzeichen oder Laufweg gefordert.",
        ],
      },
      {
        en: [
          "Safe first touch",
          "Defenders in midfield may not tackle until the receiver has touched the ball, but then may come from all sides. Use the free touch to escape.",
        ],
        de: [
          "Geschützter erster Kontakt",
          "Im Mittelfeld darf erst nach dem ersten Kontakt des Empfängers angegriffen werden, dann aber von allen Seiten. Den freien Kontakt zur Flucht nutzen.",
        ],
        redraw: "run 56,22 51,31; run 30,66 42,44",
      },
    ],
  },
  {
    id: "power-play",
    role: "finalGame",
    focus: "goals",
    ages: [10, 20],
    players: [5, 24],
    minutes: [8, 20, 36],
    title: ["Power play", "Powerplay"],
    setUp: [
      "Use two goals on 28 × 20 m for 3 v 2, up to 60 × 40 m for 9 v 7, with keepers from seven players. One team has one or two players more. From 19 players use two pitches.",
      "Zwei Tore auf 28 × 20 m für 3 gegen 2 bis 60 × 40 m für 9 gegen 7, ab sieben Spielern mit Torhütern. Ein Team hat ein oder zwei Spieler mehr. Ab 19 Spielern zwei Felder.",
    ],
    rules: [
      "Play periods of four minutes. The larger team must win the period by two goals, or it goes to the smaller team. Then the extra players change bibs and the other side has the power play.",
      "Abschnitte von vier Minuten spielen. Die Überzahl muss den Abschnitt mit zwei Toren Vorsprung gewinnen, sonst geht er an die Unterzahl. Dann wechseln die zusätzlichen Spieler das Leibchen, und das andere Team hat Powerplay.",
    ],
    coaching: [
      "Move the ball until the free player is the one facing goal. Shoot before the block arrives. Short-handed, protect the middle and break fast.",
      "Den Ball laufen lassen, bis der freie Spieler vor dem Tor steht. Schießen, bevor der Block kommt. In Unterzahl das Zentrum schließen und schnell kontern.",
    ],
    diagram:
      "grid; area 6,10 94,90; goal 6,50 94,50; us 50,50* 68,20 68,80; them 64,44 78,36; pass 50,50 68,80; shot 68,80 92,57",
    progressions: [
      {
        en: [
          "Sin bin",
          "Start with level teams. A scorer sits out for a minute, so every goal hands the opponents a power play.",
        ],
        de: [
          "Strafbank",
          "Mit gleich großen Teams beginnen. Der Torschütze setzt eine Minute aus; jedes Tor schenkt dem Gegner also ein Powerplay.",
        ],
        redraw: "zone 40,92 60,100; them 50,96",
      },
      {
        en: [
          "Flying keeper",
          "The extra player is the team's keeper, who joins every attack and leaves the goal empty. Finish your attacks, or be lobbed.",
        ],
        de: [
          "Fliegender Torhüter",
          "Der zusätzliche Spieler ist der Torhüter, der jeden Angriff mitmacht und sein Tor leer lässt. Angriffe abschließen, sonst kommt der Heber.",
        ],
        redraw: "-us; keeper 50,50*; us 68,20 68,80",
      },
      {
        en: [
          "Blue line",
          "Mark a line 15 m from goal. The smaller team scores a point each time it carries the ball out over it, so the attackers must keep it in.",
        ],
        de: [
          "Blaue Linie",
          "15 m vor dem Tor eine Linie markieren. Die Unterzahl punktet, wenn sie den Ball darüber hinausträgt; die Angreifer müssen ihn also in der Zone halten.",
        ],
        redraw: "line 44,10 44,90",
      },
      {
        en: [
          "Help on the way",
          "The missing defenders wait by the far goal and may run on ten seconds into each attack. Score before they arrive.",
        ],
        de: [
          "Verstärkung naht",
          "Die fehlenden Verteidiger warten am fernen Tor und dürfen zehn Sekunden nach Beginn jedes Angriffs eingreifen. Treffen, bevor sie da sind.",
        ],
        redraw: "them 10,78; run 10,78 52,70",
      },
    ],
  },
];
