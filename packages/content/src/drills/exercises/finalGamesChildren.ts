import type { Exercise } from "../exercise";

export const FINAL_GAMES_CHILDREN: Exercise[] = [
  {
    id: "four-goal-game",
    role: "finalGame",
    focus: "circulation",
    ages: [6, 20],
    players: [4, 24],
    minutes: [8, 20, 40],
    title: ["Four-goal game", "Spiel auf vier Tore"],
    setUp: [
      "One 25 × 20 m pitch for every 4 to 8 players, with two mini goals on each end line and a 6 m shooting zone in front of them. Play 2 v 2 to 4 v 4; an odd player helps the side with the ball.",
      "Pro 4 bis 8 Spieler ein Feld von 25 × 20 m mit zwei Minitoren je Grundlinie und einer 6 m tiefen Schusszone davor. 2 gegen 2 bis 4 gegen 4; ein überzähliger Spieler hilft dem Team am Ball.",
    ],
    rules: [
      "Each team attacks two goals and defends two, without keepers. Goals count only from inside the shooting zone. Dribble or pass in after outs. Play games of 5 to 7 minutes, then change opponents.",
      "Jedes Team greift zwei Tore an und verteidigt zwei, ohne Torhüter. Treffer zählen nur aus der Schusszone. Bei Aus eindribbeln oder einpassen. Spiele von 5 bis 7 Minuten, danach den Gegner wechseln.",
    ],
    coaching: [
      "Look at both goals. If one is crowded, turn out and go for the other. Let the game run and praise good decisions.",
      "Beide Tore im Blick haben. Ist eines zugestellt, abdrehen und das andere angreifen. Das Spiel laufen lassen und gute Entscheidungen loben.",
    ],
    diagram:
      "grid; area 8,8 92,92; zone 8,8 26,92 74,8 92,92; mini 6,26 6,74 94,26 94,74; us 46,78* 34,50 56,18; them 60,74 56,52 72,60; pass 46,78 34,50 56,18; dribble 56,18 80,24",
    progressions: [
      {
        en: [
          "Secret goal",
          "Before each game a team secretly tells you which of its target goals counts treble. It has to disguise where it wants to go.",
        ],
        de: [
          "Geheimtor",
          "Vor jedem Spiel verrät dir jedes Team heimlich, welches seiner Zieltore dreifach zählt. Es muss verschleiern, wohin es eigentlich will.",
        ],
      },
      {
        en: [
          "Diagonal goals",
          "Each team attacks two diagonally opposite goals, so turning back is always an attack too.",
        ],
        de: [
          "Diagonale Tore",
          "Jedes Team greift zwei diagonal gegenüberliegende Tore an; auch das Abdrehen nach hinten ist damit ein Angriff.",
        ],
        redraw: "-pass dribble; dribble 46,78 20,76; pass 34,50 56,18",
      },
      {
        en: [
          "Side doors",
          "Turn the goals to stand on the touchlines inside the shooting zones. Get deep first, then pass or cut across to finish.",
        ],
        de: [
          "Seiteneingang",
          "Die Tore stehen an den Seitenlinien in den Schusszonen. Erst in die Tiefe kommen, dann quer spielen oder nach außen ziehen und abschließen.",
        ],
        redraw: "-mini; mini down@17,6 down@83,6 up@17,94 up@83,94",
      },
      {
        en: [
          "Left, then right",
          "A goal that you have just scored in is closed to your team until it has scored in the other. Lure the defenders away from the open one.",
        ],
        de: [
          "Erst links, dann rechts",
          "Ein getroffenes Tor bleibt für dein Team gesperrt, bis es ins andere getroffen hat. Die Verteidiger vom offenen Tor weglocken.",
        ],
      },
    ],
  },
  {
    id: "street-match",
    role: "finalGame",
    focus: "goals",
    ages: [6, 20],
    players: [4, 24],
    minutes: [8, 20, 40],
    title: ["Street match", "Straßenkick"],
    setUp: [
      "Use two goals and about 20 × 15 m for 2 v 2, adding 5 m of length for each extra pair. Up to U9 keep teams to three or four on several pitches; older players can go up to 7 v 7. The side that is behind gets any odd player.",
      "Zwei Tore und etwa 20 × 15 m für 2 gegen 2, pro weiterem Paar 5 m länger. Bis U9 zu dritt oder viert auf mehreren Feldern spielen, Ältere bis 7 gegen 7. Ein überzähliger Spieler hilft dem Team, das zurückliegt.",
    ],
    rules: [
      "A free game with no offside. The players call their own fouls, and dribble or pass in after outs. From U8 the last player may use their hands near the goal. Start again with new teams when one side has five goals.",
      "Freies Spiel ohne Abseits. Die Spieler entscheiden Fouls selbst und dribbeln oder passen bei Aus ein. Ab U8 darf der letzte Spieler in Tornähe die Hände nehmen. Hat ein Team fünf Tore, wird neu gemischt.",
    ],
    coaching: [
      "Stand back and let them play. Praise every brave shot. Ask one question in each break instead of giving orders.",
      "Zurückhalten und spielen lassen. Jeden mutigen Abschluss loben. In den Pausen eine Frage stellen, statt Anweisungen zu geben.",
    ],
    diagram:
      "grid; area 6,10 94,90; goal 6,50 94,50; us 20,52 46,70* 60,28; them 58,64 70,38 86,48; pass 46,70 60,28; dribble 60,28 76,24; shot 78,25 92,42",
    progressions: [
      {
        en: [
          "Three corners, one penalty",
          "Corners are not taken but counted. A team's third earns a run at the keeper from halfway, so even blocked shots pay.",
        ],
        de: [
          "Drei Ecken, ein Elfer",
          "Ecken werden nicht ausgeführt, sondern gezählt. Die dritte bringt einen Alleingang von der Mittellinie; auch geblockte Schüsse lohnen sich also.",
        ],
      },
      {
        en: [
          "Scorer changes sides",
          "Whoever puts a team two goals ahead swaps with an opponent. Everyone counts the goals that they were on the pitch to celebrate.",
        ],
        de: [
          "Torschütze wechselt",
          "Wer sein Team mit zwei Toren in Führung bringt, tauscht mit einem Gegner. Jeder zählt die Tore, die er mitbejubeln durfte.",
        ],
      },
      {
        en: ["Confirm it", "A goal stands only if the scorer then hits the empty net from halfway with a still ball."],
        de: [
          "Tor bestätigen",
          "Ein Treffer gilt erst, wenn der Schütze danach den ruhenden Ball von der Mittellinie ins leere Tor schießt.",
        ],
        redraw: "cone 50,10 50,90; ball 50,50",
      },
      {
        en: [
          "Big and small",
          "Add a mini goal beside each big one. The big goal counts two and the mini goal one, so check where the last defender stands.",
        ],
        de: [
          "Groß und klein",
          "Neben jedes große Tor kommt ein Minitor. Das große zählt zwei Punkte, das kleine einen; also schauen, wo der letzte Verteidiger steht.",
        ],
        redraw: "mini 6,22 94,78",
      },
    ],
  },
  {
    id: "two-a-side-festival",
    role: "finalGame",
    focus: "oneVsOne",
    ages: [6, 9],
    players: [4, 24],
    minutes: [8, 20, 40],
    title: ["Two-a-side festival", "Zwei-gegen-zwei-Festival"],
    setUp: [
      "Build a 16 × 12 m pitch with two mini goals for every four children. Extra children join a team as a third player and swap in after each goal.",
      "Pro vier Kinder ein Feld von 16 × 12 m mit zwei Minitoren aufbauen. Weitere Kinder kommen als Dritte in ein Team und wechseln nach jedem Tor ein.",
    ],
    rules: [
      "Play 2 v 2 without keepers for five minutes. Goals count from the opponents' half, and children dribble in after outs. Then have a drink and move one team on to the next pitch, or swap partners. Keep no table.",
      "Fünf Minuten 2 gegen 2 ohne Torhüter. Tore zählen ab der Mittellinie, bei Aus wird eingedribbelt. Danach trinken, und ein Team zieht ein Feld weiter oder die Partner werden getauscht. Es gibt keine Tabelle.",
    ],
    coaching: [
      "Let them dribble: don't shout “pass”. Cheer tricks, even those that fail. Make sure that every child scores today.",
      "Dribbeln lassen, nicht „Spiel ab“ rufen. Tricks bejubeln, auch misslungene. Dafür sorgen, dass heute jedes Kind trifft.",
    ],
    diagram:
      "grid; area 10,14 90,86; mini 10,50 90,50; cone 50,14 50,86; us 36,58* 44,28; them 52,54 66,34; dribble 36,58 52,72 72,58; shot 74,57 88,51",
    progressions: [
      {
        en: [
          "Ball of every kind",
          "Give each pitch a different ball: small, soft, bouncy or heavy. Children find out how hard they may push each one.",
        ],
        de: [
          "Bunte Bälle",
          "Jedes Feld bekommt einen anderen Ball: klein, weich, sprunghaft oder schwer. Die Kinder finden heraus, wie fest sie ihn vorlegen dürfen.",
        ],
      },
      {
        en: [
          "Through the forest",
          "Scatter cones over the pitch as trees. A ball that hits a tree goes to the other team, so steer round them and hide behind them.",
        ],
        de: [
          "Durch den Wald",
          "Hütchen als Bäume im Feld verteilen. Trifft der Ball einen Baum, bekommt ihn das andere Team; also herumlenken und sich dahinter verstecken.",
        ],
        redraw: "cone 28,36 30,74 62,76 58,24 74,44 44,46",
      },
      {
        en: [
          "Walk it in",
          "Replace the mini goals with wide cone goals that have to be dribbled through. The last defender must be beaten every time.",
        ],
        de: [
          "Hineindribbeln",
          "Statt der Minitore stehen breite Hütchentore, die durchdribbelt werden müssen. Der letzte Verteidiger muss jedes Mal ausgespielt werden.",
        ],
        redraw: "-mini shot dribble; cone 10,36 10,64 90,36 90,64; dribble 36,58 52,72 96,50",
      },
      {
        en: [
          "Two balls",
          "Play with two balls at once. Each child decides whether to attack with one or to stop the other.",
        ],
        de: [
          "Zwei Bälle",
          "Mit zwei Bällen gleichzeitig spielen. Jedes Kind entscheidet, ob es mit dem einen angreift oder den anderen stoppt.",
        ],
        redraw: "ball 62,31; dribble 66,34 54,38 24,44",
      },
    ],
  },
  {
    id: "line-ball",
    role: "finalGame",
    focus: "oneVsOne",
    ages: [6, 20],
    players: [4, 24],
    minutes: [8, 15, 35],
    title: ["Line ball", "Linienfußball"],
    setUp: [
      "Use a pitch wider than it is long: 20 × 15 m for 2 v 2, up to 40 × 25 m for 5 v 5. Build a second from 12 players, or from 8 up to U9. An odd player is a joker.",
      "Das Feld ist breiter als lang: 20 × 15 m für 2 gegen 2 bis 40 × 25 m für 5 gegen 5. Ab 12 Spielern ein zweites bauen, bis U9 schon ab 8. Ein Überzähliger ist Joker.",
    ],
    rules: [
      "Score by dribbling over the opponents' end line and stopping the ball within two steps. The other team restarts from there. Dribble in after outs. Play games of five minutes.",
      "Es punktet, wer über die gegnerische Grundlinie dribbelt und den Ball innerhalb von zwei Schritten stoppt. Das andere Team eröffnet von dort. Bei Aus eindribbeln. Spiele von fünf Minuten.",
    ],
    coaching: [
      "If there is grass ahead, run into it. Take on a defender who has no cover. Team-mates keep away to leave room.",
      "Ist vor dir Platz, hineindribbeln. Den Verteidiger angreifen, der keine Absicherung hat. Mitspieler bleiben weg und lassen Raum.",
    ],
    diagram:
      "grid; area 6,16 94,84; line 9,16 91,16; line 9,84 91,84; us 24,62 52,68* 78,56; them 28,42 50,46 70,38; pass 52,68 78,56; dribble 78,56 86,38 82,10",
    progressions: [
      {
        en: [
          "Golden middle",
          "Mark the middle third of each line. Crossing there counts three, so defenders close it and the wings open.",
        ],
        de: [
          "Goldene Mitte",
          "Das mittlere Drittel jeder Linie markieren. Dort zählt das Überdribbeln dreifach; die Verteidiger machen es zu, und die Flügel öffnen sich.",
        ],
        redraw: "zone 36,8 64,16 36,84 64,92",
      },
      {
        en: ["Turn and go again", "After scoring, keep the ball and attack the opposite line straight away."],
        de: ["Wenden und weiter", "Nach einem Punkt am Ball bleiben und sofort die gegenüberliegende Linie angreifen."],
        redraw: "dribble 78,10 62,22 62,56",
      },
      {
        en: [
          "Rugby rules",
          "No forward passes. Ground is won only by dribbling, with team-mates following behind for the ball when you are stopped.",
        ],
        de: [
          "Rugby-Regel",
          "Keine Pässe nach vorn. Raum gewinnt man nur im Dribbling, die Mitspieler folgen dahinter und übernehmen, wenn du gestellt wirst.",
        ],
        redraw: "-us pass dribble; us 26,72 54,58* 78,68; pass 54,58 78,68; dribble 78,68 86,38 82,10",
      },
      {
        en: [
          "Bonus shot",
          "Put a mini goal 6 m behind each line. After crossing, shoot for a second point while one defender chases.",
        ],
        de: [
          "Bonusschuss",
          "6 m hinter jeder Linie steht ein Minitor. Nach dem Überdribbeln auf einen zweiten Punkt schießen, ein Verteidiger darf nachsetzen.",
        ],
        redraw: "mini 50,2 50,98; shot 80,10 55,3",
      },
    ],
  },
  {
    id: "topple-the-towers",
    role: "finalGame",
    focus: "goals",
    ages: [6, 11],
    players: [4, 24],
    minutes: [8, 15, 35],
    title: ["Topple the towers", "Türme stürzen"],
    setUp: [
      "One 22 × 16 m pitch for every 4 to 8 children. Stand five tall cones along each end line, with a 2 m strip in front that nobody enters. An odd child plays for the team with fewer towers.",
      "Pro 4 bis 8 Kinder ein Feld von 22 × 16 m. Auf jeder Grundlinie stehen fünf hohe Hütchen, davor ein 2 m tiefer Streifen, den niemand betritt. Ein überzähliges Kind spielt im Team mit weniger Türmen.",
    ],
    rules: [
      "Play a normal game and shoot the other team's towers down. Fallen towers stay down. The first team to topple all five wins; then build them up and mix the teams.",
      "Normal spielen und die Türme des Gegners umschießen. Gefallene Türme bleiben liegen. Wer zuerst alle fünf stürzt, gewinnt; dann neu aufbauen und die Teams mischen.",
    ],
    coaching: [
      "Look for the tower that nobody is guarding. Get close, then shoot low. Try again straight after a miss.",
      "Den Turm suchen, den niemand bewacht. Nah herangehen und flach schießen. Nach einem Fehlschuss gleich wieder versuchen.",
    ],
    diagram:
      "grid; zone 4,10 15,90 85,10 96,90; cone 7,18 7,34 7,50 7,66 7,82 93,18 93,34 93,50 93,66 93,82; us 48,60* 56,26; them 62,56 74,36; dribble 48,60 66,78; shot 68,78 90,81",
    progressions: [
      {
        en: [
          "Carry it home",
          "Whoever topples a tower carries it to their own line while play goes on. The leading team has more to guard and is a player short for a moment.",
        ],
        de: [
          "Turm erbeuten",
          "Wer einen Turm trifft, trägt ihn zur eigenen Linie, während das Spiel weiterläuft. Das führende Team hat mehr zu bewachen und ist kurz in Unterzahl.",
        ],
        redraw: "run 88,86 50,95 12,93",
      },
      {
        en: [
          "The king's tower",
          "Put a ball on the middle cone. It may be toppled only after two others, and wins the game at once.",
        ],
        de: [
          "Der Königsturm",
          "Auf dem mittleren Hütchen liegt ein Ball. Er darf erst nach zwei anderen Türmen fallen und entscheidet dann sofort das Spiel.",
        ],
        redraw: "ball 7,45 93,45",
      },
      {
        en: [
          "Build your own castle",
          "Each team places its towers anywhere in its own half, at least three steps apart. They can now be hit from every side.",
        ],
        de: [
          "Eigene Burg bauen",
          "Jedes Team stellt seine Türme frei in der eigenen Hälfte auf, mindestens drei Schritte auseinander. Sie können jetzt von allen Seiten getroffen werden.",
        ],
        redraw:
          "-zone cone shot; area 4,10 96,90; cone 14,26 30,40 12,60 26,78 36,18 86,22 88,50 82,78 70,16 78,62; shot 68,78 79,78",
      },
      {
        en: [
          "Builders",
          "Instead of shooting, a team may make three passes in a row to stand one of its own towers up again. Choose between attack and repair.",
        ],
        de: [
          "Baumeister",
          "Statt zu schießen, darf ein Team mit drei Pässen in Folge einen eigenen Turm wieder aufstellen. Wählen zwischen Angriff und Reparatur.",
        ],
        redraw: "-dribble shot; pass 48,60 56,26",
      },
    ],
  },
  {
    id: "back-to-back-goals",
    role: "finalGame",
    focus: "firstTouch",
    ages: [7, 20],
    players: [4, 24],
    minutes: [8, 15, 35],
    title: ["Back-to-back goals", "Tore Rücken an Rücken"],
    setUp: [
      "Stand two mini goals back to back in the centre of 22 × 22 m, or 32 × 32 m from eight players. Play 2 v 2 to 5 v 5, with two pitches from 12 players. An odd player is a joker.",
      "Zwei Minitore Rücken an Rücken in die Mitte von 22 × 22 m stellen, ab acht Spielern 32 × 32 m. 2 gegen 2 bis 5 gegen 5, ab 12 Spielern zwei Felder. Ein Überzähliger ist Joker.",
    ],
    rules: [
      "Both teams may score in both goals, but must complete a pass after winning the ball. Nobody may stand in a goal mouth. After a goal the other team starts from the edge.",
      "Beide Teams dürfen in beide Tore treffen, brauchen nach Ballgewinn aber erst einen Pass. Niemand darf sich ins Tor stellen. Nach einem Treffer eröffnet das andere Team vom Rand.",
    ],
    coaching: [
      "Check which goal is free before the ball arrives. Take your first touch round the corner. Keep one player on each side.",
      "Vor der Annahme prüfen, welches Tor frei ist. Den ersten Kontakt um die Ecke legen. Auf jeder Seite einen Spieler lassen.",
    ],
    diagram:
      "grid; area 14,4 86,96; mini up@50,45 down@50,55; us 44,84* 76,48; them 44,68 76,70; pass 44,84 76,48; dribble 76,48 60,22; shot 58,23 51,42",
    progressions: [
      {
        en: [
          "Over the equator",
          "Mark a line through the goals. A goal counts double if the scorer's first touch carried the ball across it.",
        ],
        de: [
          "Über den Äquator",
          "Eine Linie durch die Tore markieren. Ein Treffer zählt doppelt, wenn der erste Kontakt des Schützen den Ball darübergetragen hat.",
        ],
        redraw: "line 14,50 43,50; line 57,50 86,50",
      },
      {
        en: [
          "One goal each",
          "Each team now owns a goal. Winning the ball on the wrong side means travelling round, so receive already facing the way.",
        ],
        de: [
          "Jedem sein Tor",
          "Jedes Team hat jetzt ein eigenes Tor. Wer den Ball auf der falschen Seite gewinnt, muss außen herum, also gleich in diese Richtung mitnehmen.",
        ],
      },
      {
        en: [
          "Outer ring",
          "Mark a 12 m square round the goals. The ball must be received outside it and taken in with the first touch before a shot.",
        ],
        de: [
          "Äußerer Ring",
          "Ein Quadrat von 12 m um die Tore markieren. Der Ball muss außerhalb angenommen und mit dem ersten Kontakt hineingelegt werden, bevor geschossen wird.",
        ],
        redraw: "zone 32,20 68,72",
      },
      {
        en: [
          "Pull them apart",
          "Move the goals 10 m apart, still facing outwards. The space between them is a short cut for whoever can turn there.",
        ],
        de: [
          "Auseinandergezogen",
          "Die Tore 10 m auseinanderstellen, weiter mit der Öffnung nach außen. Der Raum dazwischen ist eine Abkürzung für jeden, der dort aufdrehen kann.",
        ],
        redraw:
          "-mini us them pass dribble shot; mini up@50,32 down@50,68; us 28,80* 44,50; them 42,84 66,66; pass 28,80 44,50; dribble 44,50 66,36 58,14; shot 56,14 51,29",
      },
    ],
  },
  {
    id: "gates-then-goal",
    role: "finalGame",
    focus: "firstTouch",
    ages: [6, 12],
    players: [4, 24],
    minutes: [8, 15, 35],
    title: ["Key to the goal", "Der Schlüssel zum Tor"],
    setUp: [
      "One 25 × 18 m pitch with two goals for every 4 to 8 children. Set three 2 m gates across the middle. An odd child helps the team with the ball.",
      "Pro 4 bis 8 Kinder ein Feld von 25 × 18 m mit zwei Toren. Quer über die Mitte stehen drei 2 m breite Hütchentore. Ein überzähliges Kind hilft dem Team am Ball.",
    ],
    rules: [
      "Play a normal game in which a goal is one point. Taking the ball through a gate first gives your team the key, and the goal is then worth three. The key is lost with the ball.",
      "Normales Spiel, ein Tor zählt einen Punkt. Wer den Ball vorher durch ein Hütchentor führt, holt seinem Team den Schlüssel, und das Tor zählt dreifach. Mit dem Ball ist auch der Schlüssel weg.",
    ],
    coaching: [
      "Look for a free gate before the ball comes. Point your first touch at it. If all are shut, go for goal anyway.",
      "Ein freies Hütchentor suchen, bevor der Ball kommt. Den ersten Kontakt dorthin richten. Sind alle zu, trotzdem aufs Tor gehen.",
    ],
    diagram:
      "grid; area 6,8 94,92; mini 6,50 94,50; sideGate 50,22 50,50 50,78; us 22,60* 38,26; them 38,56 66,56; pass 22,60 38,26; dribble 38,26 50,22 74,30; shot 76,32 92,48",
    progressions: [
      {
        en: [
          "Magic touch",
          "The key is won only by a first touch through a gate. Wait just in front of one, side-on, and ask for the ball.",
        ],
        de: [
          "Zauberkontakt",
          "Den Schlüssel gibt es nur für einen ersten Kontakt durch ein Hütchentor. Kurz davor seitlich stehen und den Ball fordern.",
        ],
      },
      {
        en: [
          "Through the keyhole",
          "Pass through a gate to a team-mate, who has to turn with the ball and may not play it back.",
        ],
        de: [
          "Durchs Schlüsselloch",
          "Durch ein Hütchentor zum Mitspieler passen, der mit dem Ball aufdrehen muss und nicht zurückspielen darf.",
        ],
        redraw: "-us pass dribble; us 32,20* 62,23; pass 32,20 62,23; dribble 62,23 74,30",
      },
      {
        en: [
          "Keys on the wings",
          "Move the gates to the four corners of the pitch. Fetch the key out wide, then turn back in towards the goal.",
        ],
        de: [
          "Schlüssel in den Ecken",
          "Die Hütchentore in die vier Ecken des Feldes stellen. Den Schlüssel außen holen und dann zum Tor eindrehen.",
        ],
        redraw: "-sideGate dribble shot; sideGate 22,20 22,80 76,20 76,80; dribble 38,26 78,20 84,34; shot 85,36 92,47",
      },
      {
        en: [
          "Key from the sky",
          "Restart every out by tossing the ball up for yourself. Bringing it down under control wins the key straight away; opponents wait three steps off.",
        ],
        de: [
          "Schlüssel vom Himmel",
          "Nach jedem Aus wirft man sich den Ball selbst hoch. Wer ihn kontrolliert herunternimmt, hat den Schlüssel sofort; die Gegner halten drei Schritte Abstand.",
        ],
      },
    ],
  },
];
