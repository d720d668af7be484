import type { Exercise } from "../exercise";

export const FINAL_GAMES_SENIORS: Exercise[] = [
  {
    id: "match-scenarios",
    role: "finalGame",
    focus: "goals",
    ages: [13, 20],
    players: [8, 24],
    minutes: [10, 24, 40],
    title: ["Match scenarios", "Spielstand-Szenarien"],
    setUp: [
      "Play with goals, keepers and offside, on 40 × 30 m for 4 v 4 up to a full pitch for 11 v 11. Spare players rotate in at each new scenario.",
      "Mit Toren, Torhütern und Abseits spielen, auf 40 × 30 m für 4 gegen 4 bis zum ganzen Feld für 11 gegen 11. Übrige Spieler wechseln bei jedem neuen Szenario ein.",
    ],
    rules: [
      "Announce the story: one team is 0–1 down with six minutes left in a cup tie. Both teams get a minute to plan, then play it out with a running clock. Ask what worked and swap roles.",
      "Die Lage ansagen: Ein Team liegt im Pokal sechs Minuten vor Schluss 0:1 zurück. Beide Teams planen eine Minute, dann wird mit laufender Uhr gespielt. Danach fragen, was funktioniert hat, und die Rollen tauschen.",
    ],
    coaching: [
      "Behind: get more players into the box, but keep one back. Ahead: keep the ball and go for the second goal. Restart quickly when you need to.",
      "In Rückstand mehr Spieler in den Strafraum bringen, aber einen absichern lassen. In Führung den Ball halten und aufs zweite Tor gehen. Wer Zeit braucht, setzt schnell fort.",
    ],
    diagram:
      "full; goal 50,0 50,100; keeper 50,5 50,93; us 46,52* 84,32 40,20; them 50,13 66,24 48,38; pass 46,52 84,32; dribble 84,32 84,14; pass 82,13 60,10; run 40,20 56,19 59,13",
    progressions: [
      {
        en: [
          "Red card",
          "The leading team loses a player of the opponents' choice and has to reshape. The chasers must find where the gap now is.",
        ],
        de: [
          "Rote Karte",
          "Das führende Team verliert einen Spieler nach Wahl des Gegners und muss umstellen. Die Zurückliegenden müssen finden, wo jetzt die Lücke ist.",
        ],
        redraw: "-them; them 50,13 66,24 2,50",
      },
      {
        en: [
          "Secret orders",
          "Each team draws its own task, such as “a draw is enough” or “win by two”, and does not know the other's. Read it from how they play.",
        ],
        de: [
          "Geheimauftrag",
          "Jedes Team zieht eine eigene Aufgabe, etwa „Remis reicht“ oder „mit zwei Toren gewinnen“, und kennt die des Gegners nicht. Sie aus seinem Spiel ablesen.",
        ],
      },
      {
        en: [
          "Last set piece",
          "When time is up, the trailing team gets one free kick 25 m out, with its keeper forward. Play on until the ball is dead.",
        ],
        de: [
          "Der letzte Standard",
          "Nach Ablauf der Zeit bekommt das zurückliegende Team einen Freistoß aus 25 m, der Torhüter geht mit nach vorn. Weiterspielen, bis der Ball ruht.",
        ],
        redraw:
          "-keeper us them pass dribble run; keeper 50,4 32,22; us 72,28* 44,22 54,22; them 40,14 52,14 72,19; pass 72,28 60,10; run 54,22 60,14",
      },
      {
        en: [
          "Fast start",
          "The story is now the first three minutes, from a kick-off. A goal in that time counts three, so plan the first move and the first press.",
        ],
        de: [
          "Blitzstart",
          "Das Szenario sind jetzt die ersten drei Minuten ab dem Anstoß. Ein Tor in dieser Zeit zählt dreifach; also den ersten Spielzug und das erste Pressing planen.",
        ],
        redraw:
          "-us them pass dribble run; us 50,52* 84,54 40,64; them 50,22 68,32 42,36; pass 50,52 40,64 82,28; run 84,54 85,30",
      },
    ],
  },
  {
    id: "team-shape-match",
    role: "finalGame",
    focus: "circulation",
    ages: [12, 20],
    players: [12, 24],
    minutes: [10, 25, 40],
    title: ["Match in our shape", "Spiel in der Grundordnung"],
    setUp: [
      "Play 6 v 6 on 50 × 40 m up to 11 v 11 on a full pitch, with keepers and offside. Mark five lanes along the pitch with flat markers. One team uses your match formation, the other the next opponent's. Spare players rotate.",
      "6 gegen 6 auf 50 × 40 m bis 11 gegen 11 auf dem ganzen Feld, mit Torhütern und Abseits. Mit flachen Tellern fünf Längsspuren markieren. Ein Team spielt eure Grundordnung, das andere die des nächsten Gegners. Übrige rotieren.",
    ],
    rules: [
      "Normal match rules, in periods of 8 to 10 minutes. A goal counts double if the scoring team had both outside lanes filled when the attack crossed halfway. Stop play at most once a period.",
      "Normale Spielregeln in Abschnitten von 8 bis 10 Minuten. Ein Tor zählt doppelt, wenn beim Überqueren der Mittellinie beide Außenspuren besetzt waren. Höchstens einmal pro Abschnitt unterbrechen.",
    ],
    coaching: [
      "Width, depth and someone between the lines. Don't stand in the same lane as the player just behind you. Think about cover while you attack.",
      "Breite, Tiefe und ein Spieler zwischen den Linien. Nicht in derselben Spur stehen wie der direkte Hintermann. Schon im Angriff an die Absicherung denken.",
    ],
    diagram:
      "full; goal 50,0 50,100; zone 0,18 20,82 38,18 62,82 80,18 100,82; keeper 50,5 50,94; us 30,72* 70,72 10,42 90,42 50,52; them 42,62 58,42 24,32 76,32 50,24; pass 30,72 70,72 50,52 10,42",
    progressions: [
      {
        en: [
          "Rotate the triangle",
          "On each side, the defender, midfielder and winger must exchange places once before a goal counts, keeping the lanes filled.",
        ],
        de: [
          "Dreieck rotieren",
          "Auf einer Seite müssen Verteidiger, Mittelfeldspieler und Flügel einmal die Plätze tauschen, bevor ein Tor zählt; die Spuren bleiben besetzt.",
        ],
        redraw: "-pass; run 70,72 90,56; run 90,42 70,44; run 50,52 64,68",
      },
      {
        en: [
          "Passes are goals",
          "A goal is worth as many points as the passes that led to it, up to ten. Choose between a quick one and a patient ten.",
        ],
        de: [
          "Pässe sind Tore",
          "Ein Tor zählt so viele Punkte wie die Pässe davor, höchstens zehn. Wählen zwischen der schnellen Eins und der geduldigen Zehn.",
        ],
      },
      {
        en: [
          "Opponents change",
          "Without warning, tell the other team to switch between a high press and a deep block. Your team has to spot it and adjust by itself.",
        ],
        de: [
          "Der Gegner stellt um",
          "Ohne Ankündigung lässt du das andere Team zwischen hohem Pressing und tiefem Block wechseln. Dein Team muss es selbst erkennen und reagieren.",
        ],
        redraw: "run 42,62 34,68; run 58,42 64,62; run 76,32 84,38",
      },
      {
        en: [
          "Always from the back",
          "Every restart, wherever the ball went out, is a goal kick for the team in possession. Reaching halfway under control earns a point.",
        ],
        de: [
          "Immer von hinten",
          "Jede Spielfortsetzung ist ein Abstoß für das Team in Ballbesitz, egal wo der Ball im Aus war. Kontrolliert über die Mittellinie zu kommen zählt einen Punkt.",
        ],
        redraw: "-us pass; ball 55,92; us 26,86 74,86 10,56 90,56 54,70; pass 50,94 26,86 10,56",
      },
    ],
  },
  {
    id: "attack-against-defence",
    role: "finalGame",
    focus: "oneVsOne",
    ages: [13, 20],
    players: [8, 24],
    minutes: [10, 20, 40],
    title: ["Attack against defence", "Angriff gegen Abwehr"],
    setUp: [
      "Use half a pitch, narrowed to the penalty area for fewer than 12, with a goal and keeper and three mini goals on halfway. The attackers have one outfield player more, or level numbers. From 19 players use both halves.",
      "Eine Spielhälfte nutzen, bei weniger als 12 Spielern auf Strafraumbreite, mit Tor und Torhüter und drei Minitoren an der Mittellinie. Die Angreifer haben einen Feldspieler mehr oder Gleichzahl. Ab 19 Spielern beide Hälften nutzen.",
    ],
    rules: [
      "Attacks start on halfway, with offside, corners and throw-ins. Attackers get two points for a goal and one for dribbling into the penalty area. Defenders get one for each mini goal. Swap roles halfway through.",
      "Die Angriffe beginnen an der Mittellinie, mit Abseits, Ecken und Einwürfen. Die Angreifer bekommen zwei Punkte pro Tor und einen fürs Dribbling in den Strafraum, die Verteidiger einen pro Minitor. Zur Halbzeit Rollentausch.",
    ],
    coaching: [
      "Shift the defence until one defender is alone, then take them on. Defenders: one engages and the next covers. No fouls near the box.",
      "Die Abwehr verschieben, bis ein Verteidiger allein steht, und ihn dann attackieren. Verteidiger: Einer stellt, der Nächste sichert. Keine Fouls am Strafraum.",
    ],
    diagram:
      "half; goal 50,0; keeper 50,6; mini 20,98 50,98 80,98; us 44,78* 18,54 82,56 50,46; them 30,40 52,34 72,40; pass 44,78 82,56; dribble 82,56 84,36 70,20",
    progressions: [
      {
        en: [
          "Isolation zones",
          "Mark a zone on each wing that only one attacker and one defender may enter. Overload the other side, then switch to the duel.",
        ],
        de: [
          "Isolationszonen",
          "Auf jedem Flügel eine Zone markieren, in die nur ein Angreifer und ein Verteidiger dürfen. Die andere Seite überladen, dann ins Duell verlagern.",
        ],
        redraw: "zone 2,22 24,62 76,22 98,62",
      },
      {
        en: [
          "Beaten means out",
          "A defender who is dribbled past kneels until that attack ends. An attacker who is tackled does the same during the counter.",
        ],
        de: [
          "Ausgespielt heißt raus",
          "Ein ausgedribbelter Verteidiger kniet bis zum Ende des Angriffs ab. Ein Angreifer, der den Ball im Zweikampf verliert, ebenso während des Konters.",
        ],
      },
      {
        en: [
          "Hold the line",
          "Defenders may not enter the penalty area before the ball does. They must step out and win their duels in front of it.",
        ],
        de: [
          "Linie halten",
          "Die Verteidiger dürfen nicht vor dem Ball in den Strafraum. Sie müssen herausrücken und ihre Duelle davor gewinnen.",
        ],
        redraw: "zone 20,1 80,31; run 72,40 78,49",
      },
      {
        en: [
          "Dribble out",
          "Take the mini goals away. Defenders score only by carrying the ball over halfway, so attackers get a second duel straight after losing it.",
        ],
        de: [
          "Herausdribbeln",
          "Die Minitore kommen weg. Die Verteidiger punkten nur, wenn sie den Ball über die Mittellinie führen; die Angreifer haben direkt nach Ballverlust also ein zweites Duell.",
        ],
        redraw:
          "-mini pass dribble us; us 44,78 18,54 82,50 50,46; ball 70,46; dribble 72,40 66,66 68,98; run 82,50 72,66",
      },
    ],
  },
  {
    id: "long-pitch-match",
    role: "finalGame",
    focus: "circulation",
    vertical: true,
    ages: [12, 20],
    players: [6, 24],
    minutes: [8, 20, 40],
    title: ["Long and narrow", "Spiel im Schlauch"],
    setUp: [
      "Mark a pitch more than twice as long as it is wide: 40 × 16 m for 3 v 3, up to 75 × 34 m for 9 v 9, with a goal at each end. Use keepers from eight players and two pitches from 20. An odd player is a joker.",
      "Ein Feld markieren, das mehr als doppelt so lang wie breit ist: 40 × 16 m für 3 gegen 3 bis 75 × 34 m für 9 gegen 9, mit zwei Toren. Ab acht Spielern mit Torhütern, ab 20 zwei Felder. Ein Überzähliger ist Joker.",
    ],
    rules: [
      "A normal match with the ball below hip height and offside only in the last quarter. Each team keeps one player in the opponents' half at all times. Pass in after outs.",
      "Normales Spiel mit dem Ball unter Hüfthöhe und Abseits nur im letzten Viertel. Jedes Team lässt immer einen Spieler in der gegnerischen Hälfte. Bei Aus einpassen.",
    ],
    coaching: [
      "Play to the furthest team-mate you can reach on the ground. Stagger left and right so that lanes stay open. Move up together behind the pass.",
      "Den tiefsten Mitspieler anspielen, der flach erreichbar ist. Links und rechts versetzt stehen, damit Passwege offen bleiben. Gemeinsam hinter dem Pass nachrücken.",
    ],
    diagram:
      "grid; area 4,26 96,74; line 50,26 50,74; goal 4,50 96,50; us 16,42* 42,66 72,40; them 28,54 56,56 81,44; pass 16,42 72,40 62,66; run 42,66 59,68",
    progressions: [
      {
        en: [
          "Count the beaten",
          "A pass along the ground that takes out two or more opponents earns a point of its own, if the team keeps the ball.",
        ],
        de: [
          "Überspielte zählen",
          "Ein Flachpass, der mindestens zwei Gegner überspielt, bringt einen eigenen Punkt, wenn das Team am Ball bleibt.",
        ],
      },
      {
        en: [
          "Striker may not turn",
          "The high player has to lay every ball off. Only players who arrive from their own half can score.",
        ],
        de: [
          "Die Spitze darf nicht drehen",
          "Der vorderste Spieler muss jeden Ball ablegen. Treffen dürfen nur Spieler, die aus der eigenen Hälfte nachrücken.",
        ],
        redraw: "dribble 64,66 80,62; shot 82,61 94,55",
      },
      {
        en: [
          "No-stop zone",
          "Mark a 10 m strip across the middle in which nobody may touch the ball. It has to be passed through, and players run across to support.",
        ],
        de: [
          "Sperrzone",
          "Quer über die Mitte einen 10 m tiefen Streifen markieren, in dem niemand den Ball berühren darf. Er muss durchspielt werden, die Spieler laufen zur Unterstützung hinüber.",
        ],
        redraw: "-line us them run; zone 42,26 58,74; us 16,42* 36,66 72,40; them 28,54 62,50 81,44; run 36,66 59,68",
      },
      {
        en: [
          "Deep wall players",
          "Each team has a player beside the goal that it attacks. A goal straight from their lay-back counts three.",
        ],
        de: [
          "Tiefe Anspieler",
          "Jedes Team hat einen Spieler neben dem gegnerischen Tor. Ein Treffer direkt nach seiner Ablage zählt dreifach.",
        ],
        redraw:
          "-pass run us; us 16,42* 42,66 68,48 97,33; them 3,67; pass 16,42 97,33; pass 97,33 78,60; run 42,66 75,63; shot 80,61 94,55",
        minPlayers: 8,
      },
    ],
  },
  {
    id: "pressing-match",
    role: "finalGame",
    focus: "oneVsOne",
    ages: [13, 20],
    players: [8, 24],
    minutes: [10, 20, 36],
    title: ["Pressing match", "Pressingspiel"],
    setUp: [
      "Divide a pitch with goals and keepers into thirds: 42 × 30 m for 4 v 4, up to 75 × 55 m for 11 v 11. Spare players rotate in every period.",
      "Ein Feld mit Toren und Torhütern dritteln: 42 × 30 m für 4 gegen 4 bis 75 × 55 m für 11 gegen 11. Übrige Spieler wechseln in jedem Abschnitt ein.",
    ],
    rules: [
      "Keepers must play out short. A goal counts three if the ball was won in the attacking third, two from the middle third and one otherwise. Play periods of five minutes with a minute's rest.",
      "Die Torhüter müssen kurz eröffnen. Ein Tor zählt dreifach nach Ballgewinn im Angriffsdrittel, doppelt aus dem Mitteldrittel, sonst einfach. Abschnitte von fünf Minuten mit einer Minute Pause.",
    ],
    coaching: [
      "Curve your run to shut the pass back inside. Get close enough to touch. When the first player goes, everyone steps on to an opponent.",
      "Im Bogen anlaufen und den Pass nach innen schließen. Bis auf Tuchfühlung herangehen. Geht der Erste, schiebt jeder auf einen Gegner durch.",
    ],
    diagram:
      "grid; area 4,8 96,92; line 35,8 35,92; line 65,8 65,92; goal 4,50 96,50; keeper 9,50 91,50*; them 80,20 82,78 56,30; us 70,52 62,72 46,40; pass 91,50 80,20; run 70,52 80,40 78,28; run 46,40 52,33; run 62,72 68,54",
    progressions: [
      {
        en: [
          "Five-second rule",
          "Winning the ball back within five seconds of losing it earns a point, wherever it happens.",
        ],
        de: [
          "Fünf-Sekunden-Regel",
          "Wer den Ball binnen fünf Sekunden nach dem Verlust zurückerobert, bekommt einen Punkt, egal wo.",
        ],
      },
      {
        en: [
          "Wait for the trigger",
          "The defending team stays behind the first line until a back pass or a poor touch. Then one player calls, and all go.",
        ],
        de: [
          "Auf den Auslöser warten",
          "Das verteidigende Team bleibt hinter der ersten Linie, bis ein Rückpass oder ein schlechter Kontakt kommt. Dann ruft einer, und alle gehen.",
        ],
        redraw:
          "-us pass run keeper; keeper 9,50 91,50; ball 84,24; us 60,48 60,74 46,36; pass 80,20 91,50; run 60,48 84,48; run 60,74 76,77",
      },
      {
        en: [
          "Touchline trap",
          "Mark a strip along each side. Only wins in a strip earn the bonus, so show the ball outside and double up there.",
        ],
        de: [
          "Falle an der Linie",
          "An jeder Seite einen Streifen markieren. Den Bonus gibt es nur für Ballgewinne dort; also nach außen lenken und doppeln.",
        ],
        redraw: "zone 35,8 96,26 35,74 96,92",
      },
      {
        en: [
          "Reward the escape",
          "A player who dribbles out of their own third past a presser earns a point. Pressers now have to arrive under control.",
        ],
        de: [
          "Befreiung belohnen",
          "Wer an einem Anläufer vorbei aus dem eigenen Drittel dribbelt, bekommt einen Punkt. Die Anläufer müssen jetzt kontrolliert ankommen.",
        ],
        redraw: "dribble 80,20 70,14 56,16",
      },
    ],
  },
  {
    id: "bounce-players-match",
    role: "finalGame",
    focus: "firstTouch",
    ages: [11, 20],
    players: [8, 24],
    minutes: [8, 20, 40],
    title: ["Inside and outside", "Mit Außenspielern"],
    setUp: [
      "Use two goals on 30 × 22 m for 2 v 2 inside, up to 45 × 34 m for 6 v 6. Each team has half its players inside and half around the attacking half, on the touchlines and beside the goal. An odd player is a joker inside.",
      "Zwei Tore auf 30 × 22 m für 2 gegen 2 im Feld bis 45 × 34 m für 6 gegen 6. Jedes Team hat die Hälfte seiner Spieler im Feld, die andere rund um die Angriffshälfte, an den Seitenlinien und neben dem Tor. Ein Überzähliger ist Joker im Feld.",
    ],
    rules: [
      "Outside players cannot be tackled and have two touches. The deepest inside player may keep goal. Swap inside and outside every three minutes, keeping the score.",
      "Außenspieler dürfen nicht angegriffen werden und haben zwei Kontakte. Der hinterste Feldspieler darf ins Tor. Alle drei Minuten innen und außen tauschen, der Spielstand läuft weiter.",
    ],
    coaching: [
      "Move while the ball is outside, when defenders watch it. Receive side-on to the goal. Outside players set the ball up with the first touch and look with it.",
      "Sich lösen, während der Ball außen ist und die Verteidiger ihm nachschauen. Offen zum Tor annehmen. Außenspieler legen sich den Ball mit dem ersten Kontakt zurecht und schauen dabei auf.",
    ],
    diagram:
      "grid; area 8,12 92,88; goal 8,50 92,50; us 40,40* 58,66 66,6 96,76; them 52,38 72,56 34,94 4,24; pass 40,40 66,6 72,34; run 40,40 56,24 69,33; dribble 73,36 80,42; shot 82,43 90,46",
    progressions: [
      {
        en: [
          "Drive in",
          "An outside player who receives may take the first touch on to the pitch and play on. The passer takes the place outside.",
        ],
        de: [
          "Eindribbeln",
          "Ein angespielter Außenspieler darf mit dem ersten Kontakt ins Feld ziehen und weiterspielen. Der Passgeber übernimmt den Platz außen.",
        ],
        redraw: "-pass run dribble; pass 40,40 66,6; dribble 66,6 72,26 80,42; run 40,40 54,8",
      },
      {
        en: [
          "Served in the air",
          "Outside players pick the ball up and lob it in below head height. A goal after controlling it with thigh or chest counts double.",
        ],
        de: [
          "Hoch serviert",
          "Die Außenspieler nehmen den Ball auf und werfen ihn unter Kopfhöhe ins Feld. Ein Tor nach Annahme mit Oberschenkel oder Brust zählt doppelt.",
        ],
      },
      {
        en: [
          "Never straight back",
          "The outside player may not return the ball to the passer. Someone else has to be free and already facing goal.",
        ],
        de: [
          "Nie zum Absender",
          "Der Außenspieler darf nicht zum Passgeber zurückspielen. Ein anderer muss frei sein und schon zum Tor schauen.",
        ],
        redraw: "-pass run dribble; pass 40,40 66,6 66,44; run 58,66 64,49; dribble 68,45 80,43",
      },
      {
        en: [
          "Outside under pressure",
          "Defenders may now tackle outside players once they have touched the ball. That touch has to move it along the line, away from the challenge.",
        ],
        de: [
          "Außen unter Druck",
          "Die Verteidiger dürfen Außenspieler jetzt nach deren erstem Kontakt angreifen. Dieser Kontakt muss den Ball an der Linie entlang vom Gegner wegbringen.",
        ],
        redraw:
          "-pass run dribble shot; pass 40,40 66,6; run 52,38 62,14; dribble 66,6 82,6; pass 83,9 76,40; run 58,66 73,43",
      },
    ],
  },
];
