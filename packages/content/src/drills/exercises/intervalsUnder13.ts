import type { Exercise } from "../exercise";

export const INTERVALS_UNDER13: Exercise[] = [
  {
    id: "two-a-side-bursts",
    role: "interval",
    focus: "oneVsOne",
    ages: [12, 13],
    players: [4, 24],
    minutes: [7, 14, 22],
    title: ["Two-a-side bursts", "Zwei gegen zwei mit Vollgas"],
    setUp: [
      "One 18 × 14 m pitch with two mini goals for every four players, and spare balls beside each goal. Extra players feed balls and swap in each round.",
      "Pro vier Spieler ein Feld von 18 × 14 m mit zwei Minitoren, Ersatzbälle neben den Toren. Überzählige spielen Bälle ein und wechseln jede Runde ins Feld.",
    ],
    rules: [
      "Play 2 v 2 flat out for 4 to 6 rounds of 1 to 2 minutes, with an equal rest after each. After a goal or an out, restart at once with a ball from your own goal.",
      "4 bis 6 Runden à 1 bis 2 Minuten 2 gegen 2 in vollem Tempo spielen, dazwischen gleich lange Pausen. Nach Tor oder Aus sofort mit einem Ball vom eigenen Tor weiterspielen.",
    ],
    coaching: [
      "One presses, the other covers. Attack before the opponents are set. Walk and drink in the rests, and stop early if technique falls apart.",
      "Einer attackiert, einer sichert. Angreifen, bevor der Gegner steht. In den Pausen gehen und trinken; früher aufhören, wenn die Technik leidet.",
    ],
    diagram:
      "grid; area 12,10 88,90; mini 10,50 90,50; ball 6,32 6,68 94,32 94,68; us 32,60* 46,24; them 50,56 66,38; dribble 32,60 46,74 68,68",
    progressions: [
      {
        en: [
          "Lap of honour",
          "A scorer runs round the nearest corner cone before rejoining, so the opponents counter 2 v 1.",
        ],
        de: [
          "Ehrenrunde",
          "Der Torschütze umläuft das nächste Eckhütchen, bevor er wieder mitspielt; der Gegner kontert im 2 gegen 1.",
        ],
        redraw: "run 72,70 93,84 90,97 76,92",
      },
      {
        en: [
          "Change of ends",
          "The scoring pair gets the next ball and attacks the opposite goal, so everyone has to turn and sprint.",
        ],
        de: [
          "Richtungswechsel",
          "Das Paar, das trifft, bekommt den nächsten Ball und greift das andere Tor an; alle müssen drehen und sprinten.",
        ],
      },
      {
        en: [
          "Carry it over",
          "Take the goals away. Score by dribbling into a 2 m end zone and stopping the ball there.",
        ],
        de: [
          "Über die Linie",
          "Die Tore kommen weg. Es punktet, wer in eine 2 m tiefe Endzone dribbelt und den Ball dort stoppt.",
        ],
        redraw: "-mini; zone 12,10 21,90 79,10 88,90",
      },
      {
        en: [
          "Fixed rivals",
          "Each player may tackle only one named opponent. Beat yours and the way is clear; lose yours and you must chase alone.",
        ],
        de: [
          "Feste Rivalen",
          "Jeder darf nur seinen festen Gegenspieler angreifen. Wer ihn ausspielt, hat freie Bahn; wer ihn verliert, muss allein hinterher.",
        ],
      },
    ],
  },
  {
    id: "dribble-relay-loop",
    role: "interval",
    focus: "firstTouch",
    ages: [12, 13],
    players: [4, 24],
    minutes: [8, 12, 22],
    title: ["Loop and hand over", "Runde und Übergabe"],
    setUp: [
      "For every four players, lay out a 50 m loop with a slalom, a turning cone and a straight. Partners share a ball, and two pairs share a loop. An odd player runs alongside someone with a ball of their own.",
      "Pro vier Spieler eine 50 m lange Runde mit Slalom, Wendehütchen und Gerade aufbauen. Die Partner teilen sich einen Ball, zwei Paare eine Runde. Ein Überzähliger läuft mit eigenem Ball bei jemandem mit.",
    ],
    rules: [
      "One partner dribbles laps briskly for 1 to 2 minutes, playing a one-two with the resting partner at the start of each lap. Then swap. Do 4 to 6 turns each, and try to match your first distance every time.",
      "Ein Partner dribbelt 1 bis 2 Minuten zügig Runden und spielt zu Beginn jeder Runde einen Doppelpass mit dem Pausierenden. Dann tauschen. Jeder macht 4 bis 6 Durchgänge und versucht, immer die Strecke des ersten zu schaffen.",
    ],
    coaching: [
      "Take the return in your stride. Small touches in the slalom, long ones on the straight. Fast, but still able to say a few words.",
      "Den Rückpass im Lauf mitnehmen. Im Slalom kleine Kontakte, auf der Geraden lange. Schnell, aber so, dass noch ein paar Worte möglich sind.",
    ],
    diagram:
      "grid; cone 34,22 48,22 62,22 84,24 84,76 16,76; us 12,46* 30,48; them 70,86* 40,58; pass 12,46 30,48 22,26; dribble 24,22 34,14 48,30 62,14 90,16 91,80; dribble 70,86 20,86",
    progressions: [
      {
        en: [
          "Oncoming traffic",
          "The two dribblers go in opposite directions. Each time they meet, they swap balls with a pass and take the new one on without stopping.",
        ],
        de: [
          "Gegenverkehr",
          "Die beiden Dribbler laufen gegeneinander. Bei jeder Begegnung tauschen sie per Pass die Bälle und nehmen den neuen ohne Stopp mit.",
        ],
        redraw: "-dribble; dribble 24,22 34,14 48,30 62,14 90,16 91,46; dribble 70,86 90,84 91,56",
      },
      {
        en: [
          "Thrown return",
          "The resting partner picks the ball up and lobs it ahead. Bring it down on the run before the slalom begins.",
        ],
        de: [
          "Hoher Rückpass",
          "Der Pausierende nimmt den Ball auf und wirft ihn in den Lauf. Vor dem Slalom in der Bewegung herunternehmen.",
        ],
      },
      {
        en: [
          "Short cut",
          "Add a gate inside the loop. If your first touch from the return goes through it, you may skip the slalom on that lap.",
        ],
        de: [
          "Abkürzung",
          "Innen steht ein Hütchentor. Geht der erste Kontakt nach dem Rückpass hindurch, darf der Slalom in dieser Runde ausgelassen werden.",
        ],
        redraw: "sideGate 50,42; dribble 26,30 44,42 80,42",
      },
      {
        en: [
          "Pursuit",
          "The two dribblers start half a lap apart and try to catch each other. A knocked cone must be stood up again first.",
        ],
        de: [
          "Verfolgungsrennen",
          "Die beiden Dribbler starten eine halbe Runde versetzt und versuchen, sich einzuholen. Ein umgeworfenes Hütchen muss erst wieder aufgestellt werden.",
        ],
      },
    ],
  },
  {
    id: "goal-rush",
    role: "interval",
    focus: "goals",
    ages: [12, 13],
    players: [4, 24],
    minutes: [8, 12, 22],
    title: ["Goal rush", "Torrausch"],
    setUp: [
      "For every 4 to 8 players, put two mini goals 25 m apart with a pile of balls halfway. Half the players work, and the others stand behind the goals and pass balls back to the pile.",
      "Pro 4 bis 8 Spieler zwei Minitore im Abstand von 25 m aufstellen, in der Mitte ein Balldepot. Die Hälfte arbeitet, die anderen stehen hinter den Toren und passen die Bälle zurück ins Depot.",
    ],
    rules: [
      "Take a ball, dribble, score from 6 m, sprint back and attack the other goal. Work for 1 to 2 minutes, then swap with the collectors. Play 4 to 6 rounds each and add up the team's goals.",
      "Einen Ball holen, andribbeln, aus 6 m treffen, zurücksprinten und das andere Tor angreifen. 1 bis 2 Minuten arbeiten, dann mit den Ballsammlern tauschen. Jeder macht 4 bis 6 Runden, die Tore werden im Team addiert.",
    ],
    coaching: [
      "Steady yourself for the last step. Turn as soon as you have shot. If shots start flying wide, slow down or end the round.",
      "Vor dem letzten Schritt zur Ruhe kommen. Direkt nach dem Schuss wenden. Gehen die Schüsse daneben, Tempo herausnehmen oder die Runde beenden.",
    ],
    diagram:
      "grid; mini 10,50 90,50; ball 47,48 53,48 50,55; line 28,30 28,70; line 72,30 72,70; us 58,38* 40,66*; them 3,32 97,68; dribble 58,38 72,42; shot 74,43 88,49; dribble 40,66 29,58; shot 26,57 12,51",
    progressions: [
      {
        en: [
          "Served from the post",
          "There is no pile. A collector passes out from beside the goal as you sprint towards it, and you finish the moving ball.",
        ],
        de: [
          "Zuspiel vom Pfosten",
          "Es gibt kein Depot. Ein Sammler passt neben dem Tor heraus, während du darauf zusprintest, und du verwertest den rollenden Ball.",
        ],
        redraw:
          "-ball us them dribble; us 52,40 48,62; them 8,76* 92,24*; run 52,40 70,42; pass 92,24 74,40; run 48,62 30,58; pass 8,76 26,60",
      },
      {
        en: [
          "Assist first",
          "Workers go in pairs. One carries the ball wide and squares it for the other; swap jobs on the way to the other goal.",
        ],
        de: [
          "Erst die Vorlage",
          "Die Arbeitenden laufen paarweise. Einer trägt den Ball nach außen und legt quer, der andere trifft; auf dem Weg zum anderen Tor tauschen.",
        ],
        redraw:
          "-us dribble shot; us 56,32* 56,66; dribble 56,32 80,22; pass 80,25 77,52; run 56,66 74,57; shot 79,53 88,51",
      },
      {
        en: [
          "Closed for business",
          "Add a second goal at each end. A collector steps in front of one as you approach, so look up late and take the other.",
        ],
        de: [
          "Heute geschlossen",
          "An jedes Ende kommt ein zweites Tor. Ein Sammler stellt sich beim Anlauf vor eines; also spät aufschauen und das andere nehmen.",
        ],
        redraw: "-mini them shot; mini 10,34 10,66 90,34 90,66; them 16,34 84,66; shot 74,42 88,35; shot 26,58 12,65",
      },
      {
        en: [
          "One ball between two",
          "Two workers race for each ball that a collector rolls in. The winner may score in either goal, and the other chases.",
        ],
        de: [
          "Ein Ball für zwei",
          "Zwei Arbeitende sprinten um jeden Ball, den ein Sammler einrollt. Der Sieger darf auf beide Tore abschließen, der andere jagt.",
        ],
        redraw:
          "-us ball dribble shot them; us 36,30; them 64,30; neutral 50,92* 97,68; pass 50,92 50,54; run 36,30 47,48; run 64,30 53,48",
      },
    ],
  },
  {
    id: "pass-and-dash",
    role: "interval",
    focus: "circulation",
    ages: [12, 13],
    players: [4, 24],
    minutes: [8, 12, 22],
    title: ["Pass and dash", "Passen und sprinten"],
    setUp: [
      "One 15 × 15 m square for every 4 to 8 players. Half work inside with a ball each; the others rest on the sides as wall players.",
      "Pro 4 bis 8 Spieler ein Quadrat von 15 × 15 m. Die Hälfte arbeitet innen mit je einem Ball, die anderen pausieren als Wandspieler an den Seiten.",
    ],
    rules: [
      "Pass to a wall player, dash 5 m to one side for the return, then carry the ball quickly to another wall. Count your one-twos for 1 to 2 minutes and swap. Play 4 to 6 rounds each.",
      "Einen Wandspieler anspielen, für den Rückpass 5 m zur Seite sprinten und den Ball zügig zur nächsten Wand treiben. 1 bis 2 Minuten lang Doppelpässe zählen, dann tauschen. Jeder macht 4 bis 6 Runden.",
    ],
    coaching: [
      "Explode after the pass and ease off with the ball. Choose a wall who is looking at you. Keep passes clean when you are tired.",
      "Nach dem Pass explodieren, mit Ball etwas herausnehmen. Eine Wand wählen, die dich anschaut. Auch müde sauber passen.",
    ],
    diagram:
      "grid; area 20,10 80,90; neutral 50,6 50,94; us 36,40* 64,62*; pass 36,40 50,6 64,32; run 36,40 61,37; pass 64,62 50,94 36,70; run 64,62 39,65",
    progressions: [
      {
        en: [
          "Round the wall",
          "After passing, sprint round the wall player, who lays the ball back into the square for you.",
        ],
        de: ["Um die Wand herum", "Nach dem Pass um den Wandspieler sprinten, der dir den Ball zurück ins Feld legt."],
        redraw:
          "-run neutral pass; neutral 50,14 50,86; pass 36,40 50,14 64,30; run 36,40 40,6 58,4 66,26; pass 64,62 50,86 36,70; run 64,62 60,94 42,96 34,74",
      },
      {
        en: [
          "Take another's return",
          "Workers pair up with one ball. One passes to a wall, and the other has to sprint to take the return.",
        ],
        de: [
          "Der andere holt den Rückpass",
          "Die Arbeitenden bilden Paare mit einem Ball. Einer spielt die Wand an, der andere muss zum Rückpass sprinten.",
        ],
        redraw: "-us pass run; us 36,40* 64,66; pass 36,40 50,6 66,30; run 64,66 67,35",
      },
      {
        en: [
          "Long ball, long run",
          "Walls return the ball into the far half of the square. Turn and catch it before it crosses the line.",
        ],
        de: [
          "Langer Ball, langer Weg",
          "Die Wände spielen den Rückpass in die ferne Feldhälfte. Drehen und ihn erlaufen, bevor er über die Linie rollt.",
        ],
        redraw: "-pass run; pass 36,40 50,6 44,80; run 36,40 38,78",
      },
      {
        en: [
          "Shake your marker",
          "Two workers share a ball as opponents. Whoever has it scores with each one-two, and the other tracks the run and tries to win it.",
        ],
        de: [
          "Bewacher abschütteln",
          "Zwei Arbeitende spielen mit einem Ball gegeneinander. Wer ihn hat, punktet mit jedem Doppelpass, der andere verfolgt den Lauf und will ihn erobern.",
        ],
        redraw: "-us pass run; us 36,44*; them 50,50; pass 36,44 50,6 66,34; run 36,44 63,38",
      },
    ],
  },
];
