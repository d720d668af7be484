import type { Exercise } from "../exercise";

export const ONE_VS_ONE_TEAM: Exercise[] = [
  {
    id: "wing-duel",
    role: "main",
    focus: "oneVsOne",
    ages: [12, 20],
    players: [4, 24],
    minutes: [7, 15, 25],
    title: ["Wing duel", "Flügelduell"],
    setUp: [
      "Mark a 25 × 14 m channel beside the penalty area. Use a keeper, a full-back, a winger and a striker; extra players rotate in pairs. From 9 players work both wings in turn, and from 17 add a second goal.",
      "Neben dem Strafraum einen Korridor von 25 × 14 m markieren. Es spielen Torhüter, Außenverteidiger, Flügelspieler und Stürmer; weitere Spieler rotieren paarweise. Ab 9 Spielern beide Flügel im Wechsel nutzen, ab 17 ein zweites Tor.",
    ],
    rules: [
      "The winger takes on the full-back in the channel, then crosses low for the striker or cuts in to shoot. The full-back defends until the attack ends, and scores by dribbling out of the top of the channel.",
      "Der Flügelspieler geht im Korridor ins 1 gegen 1, flankt dann flach auf den Stürmer oder zieht zum Schuss nach innen. Der Verteidiger bleibt bis zum Ende der Aktion dran und punktet, wenn er hinten aus dem Korridor dribbelt.",
    ],
    coaching: [
      "Attack at speed and slightly inwards, to keep both sides open. Half a metre is enough to cross. Look up before the last touch.",
      "Mit Tempo und leicht nach innen andribbeln, damit beide Seiten offen bleiben. Ein halber Meter reicht zum Flanken. Vor dem letzten Kontakt aufschauen.",
    ],
    diagram:
      "half; goal 50,0; keeper 50,6; zone 80,2 99,66; us 88,62* 50,46; them 86,34; dribble 88,62 86,48 95,34 90,12; pass 88,12 58,18; run 50,46 55,22",
    progressions: [
      {
        en: [
          "Stop and go",
          "The full-back starts alongside the winger. Run, stop dead to make them brake, and go again down the line.",
        ],
        de: [
          "Stop and go",
          "Der Verteidiger startet auf gleicher Höhe. Antreten, abrupt stoppen, damit er bremst, und wieder die Linie entlang starten.",
        ],
        redraw: "-them dribble; them 82,58; dribble 88,62 93,42 90,12; run 82,58 84,36",
      },
      {
        en: [
          "Inverted winger",
          "Play on the side that puts your stronger foot inside. The striker runs away to clear space, and a goal after cutting in counts double.",
        ],
        de: [
          "Inverser Flügel",
          "Auf der Seite spielen, auf der der starke Fuß innen ist. Der Stürmer zieht weg und öffnet den Raum; ein Tor nach dem Zug nach innen zählt doppelt.",
        ],
        redraw: "-dribble pass run; dribble 88,62 90,46 68,38; shot 66,36 56,2; run 50,46 34,22",
      },
      {
        en: [
          "Decoy overlap",
          "The striker becomes an overlapping full-back. The winger may use the run or, better, go inside when the defender glances at it.",
        ],
        de: [
          "Hinterlaufen als Köder",
          "Der Stürmer wird zum hinterlaufenden Außenverteidiger. Der Flügelspieler darf ihn schicken oder, besser, nach innen gehen, sobald der Gegner zum Läufer schaut.",
        ],
        redraw:
          "-us dribble pass run; us 86,56* 82,76; run 82,76 97,60 95,22; dribble 86,56 72,40 66,26; shot 65,24 54,2",
      },
      {
        en: [
          "Centre-back covers",
          "A centre-back marks the striker but may come across. After winning the first duel, cross if they come and shoot if they stay.",
        ],
        de: [
          "Der Innenverteidiger sichert",
          "Ein Innenverteidiger deckt den Stürmer, darf aber herausrücken. Nach dem ersten Duell querlegen, wenn er kommt, und schießen, wenn er bleibt.",
        ],
        redraw: "them 64,28; run 64,28 76,18",
        minPlayers: 5,
      },
    ],
  },
  {
    id: "three-lane-duels",
    role: "main",
    focus: "oneVsOne",
    ages: [10, 20],
    players: [6, 24],
    minutes: [8, 15, 25],
    title: ["Three lanes", "Drei Bahnen"],
    setUp: [
      "Divide 25 × 24 m into three lanes, each with a mini goal at both ends and one player from each team. One pitch for every six players; four or five left over play on two lanes, and fewer swap in every two minutes.",
      "25 × 24 m in drei Bahnen teilen, jede mit einem Minitor an beiden Enden und einem Spieler pro Team. Ein Feld pro sechs Spieler; vier oder fünf Übrige spielen auf zwei Bahnen, weniger wechseln alle zwei Minuten ein.",
    ],
    rules: [
      "Play 3 v 3 with one ball. Players stay in their lanes. Passes may go sideways or back, so ground is gained only by dribbling. Score in your own lane's goal from within 5 m.",
      "3 gegen 3 mit einem Ball. Alle bleiben in ihrer Bahn. Pässe gehen nur quer oder zurück, Raum gewinnt man also nur im Dribbling. Getroffen wird aus höchstens 5 m ins Tor der eigenen Bahn.",
    ],
    coaching: [
      "Move the ball to the team-mate who has room to run. Attack straight from the first touch. If you are stopped, pass back and let another try.",
      "Den Ball zu dem Mitspieler bringen, der Anlauf hat. Mit dem ersten Kontakt attackieren. Wer gestellt ist, spielt zurück und lässt es den Nächsten versuchen.",
    ],
    diagram:
      "grid; area 8,8 92,92; line 36,8 36,92; line 64,8 64,92; mini down@22,8 down@50,8 down@78,8 up@22,92 up@50,92 up@78,92; us 22,66 50,62* 78,70; them 22,46 50,46 76,38; pass 50,62 78,70; dribble 78,70 86,42 79,18",
    progressions: [
      {
        en: [
          "Lane invasion",
          "The player on the ball may dribble into the next lane, and the team-mate there crosses the other way. The defenders stay and take the newcomer.",
        ],
        de: [
          "Bahnwechsel",
          "Der Ballführer darf in die Nachbarbahn dribbeln, der Mitspieler dort kreuzt entgegengesetzt. Die Verteidiger bleiben und übernehmen den Neuen.",
        ],
        redraw: "-pass dribble; dribble 50,62 70,54 86,44; run 78,70 58,72 56,52",
      },
      {
        en: [
          "Neighbour may help",
          "Once a defender is beaten, the one next door may leave their lane. The dribbler finishes quickly or finds the team-mate who is now free.",
        ],
        de: [
          "Der Nachbar hilft",
          "Ist ein Verteidiger geschlagen, darf sein Nebenmann die Bahn verlassen. Der Dribbler schließt schnell ab oder findet den frei gewordenen Mitspieler.",
        ],
        redraw: "run 50,46 72,22",
      },
      {
        en: [
          "Pick the match-up",
          "Before each restart the attacking team may change lanes after seeing the defenders. A goal in the lane that they announce counts double.",
        ],
        de: [
          "Duell aussuchen",
          "Vor jedem Neustart darf das angreifende Team die Bahnen tauschen, nachdem es die Verteidiger gesehen hat. Ein Tor in der angesagten Bahn zählt doppelt.",
        ],
      },
      {
        en: [
          "Funnel to one goal",
          "The lanes end 8 m short of a single central goal at each end. Whoever dribbles out of a lane is chased by the beaten defender alone.",
        ],
        de: [
          "Trichter zum Tor",
          "Die Bahnen enden 8 m vor je einem zentralen Tor. Wer aus seiner Bahn herausdribbelt, wird nur vom geschlagenen Verteidiger verfolgt.",
        ],
        redraw:
          "-line mini dribble; line 36,28 36,74; line 64,28 64,74; mini 50,8 50,92; dribble 78,70 86,40 62,20; shot 60,19 52,9",
      },
    ],
  },
  {
    id: "man-marking",
    role: "main",
    focus: "oneVsOne",
    ages: [12, 20],
    players: [4, 24],
    minutes: [7, 15, 25],
    title: ["Your player, my player", "Feste Pärchen"],
    setUp: [
      "Play 2 v 2 to 5 v 5 on 25 × 20 m to 36 × 28 m, with a goal at each end; use two pitches from 12 players. Pair everyone with a similar opponent. An odd player is a joker who cannot score.",
      "2 gegen 2 bis 5 gegen 5 auf 25 × 20 m bis 36 × 28 m mit zwei Toren; ab 12 Spielern zwei Felder. Jeder bekommt einen ähnlich starken Gegenspieler. Ein überzähliger Spieler ist Joker und darf nicht treffen.",
    ],
    rules: [
      "You may tackle only your own opponent, so whoever wins a duel has a free run. Goals count from the attacking third. Play for three minutes, rest for one and change the pairs.",
      "Jeder darf nur den eigenen Gegenspieler angreifen; wer sein Duell gewinnt, hat also freie Bahn. Tore zählen aus dem Angriffsdrittel. Drei Minuten spielen, eine pausieren, dann neue Pärchen bilden.",
    ],
    coaching: [
      "Mark goal-side, where you see ball and opponent. Without the ball, drag your marker out of the dribbler's way. With it, go for goal.",
      "Auf der inneren Linie decken, Ball und Gegner im Blick. Ohne Ball den eigenen Bewacher aus dem Weg des Dribblers ziehen. Mit Ball den Weg zum Tor suchen.",
    ],
    diagram:
      "grid; area 6,8 94,92; mini 6,50 94,50; us 1@32,54* 2@58,26 3@56,78; them 1@45,52 2@67,30 3@65,74; dribble 32,54 44,64 76,52; run 58,26 70,14; run 56,78 70,88",
    progressions: [
      {
        en: [
          "Sweeper",
          "Each team frees one player to stay behind and tackle anyone. After beating your marker, draw the sweeper and decide again.",
        ],
        de: [
          "Mit Libero",
          "Jedes Team stellt einen freien Spieler ab, der hinten jeden angreifen darf. Nach dem gewonnenen Duell den Libero anlocken und neu entscheiden.",
        ],
        redraw: "us 16,46; them 84,44",
        minPlayers: 6,
      },
      {
        en: [
          "Blocks and crossovers",
          "Attackers run close past each other to brush their markers off. Defenders may swap opponents only by calling “switch”.",
        ],
        de: [
          "Kreuzen und übergeben",
          "Die Angreifer laufen eng aneinander vorbei, um ihre Bewacher abzustreifen. Die Verteidiger dürfen nur auf das Kommando „Übergeben“ tauschen.",
        ],
        redraw: "-run dribble; run 58,26 56,48 78,66; run 56,78 62,52 80,38; dribble 32,54 40,38; pass 42,38 77,39",
      },
      {
        en: [
          "Nip in front",
          "A defender who intercepts a pass before the opponent touches it earns a point, so mark tighter and gamble. Attackers punish it by spinning behind.",
        ],
        de: [
          "Vor den Mann kommen",
          "Wer einen Pass abfängt, bevor sein Gegner ihn berührt, bekommt einen Punkt; also enger decken und antizipieren. Die Angreifer bestrafen das mit Läufen in den Rücken.",
        ],
        redraw: "-run dribble; pass 32,54 54,30; run 67,30 54,38",
      },
      {
        en: [
          "Personal scoreboard",
          "Team goals no longer matter. Each pair keeps its own score, one point for each dribble past the other and two for a goal.",
        ],
        de: [
          "Privatduell",
          "Das Teamergebnis zählt nicht mehr. Jedes Pärchen führt seinen eigenen Spielstand: ein Punkt pro gewonnenem Dribbling, zwei pro Tor.",
        ],
      },
    ],
  },
  {
    id: "run-the-gauntlet",
    role: "main",
    focus: "oneVsOne",
    ages: [9, 20],
    players: [4, 24],
    minutes: [7, 15, 25],
    title: ["Run the gauntlet", "Durch zwei Reihen"],
    setUp: [
      "For every 4 to 7 players, mark two 10 × 10 m zones one behind the other, with a mini goal 5 m beyond. One defender stands in each zone, and the attackers start in front with a ball each.",
      "Pro 4 bis 7 Spieler zwei Zonen von 10 × 10 m hintereinander markieren, 5 m dahinter ein Minitor. In jeder Zone steht ein Verteidiger, die Angreifer starten davor mit je einem Ball.",
    ],
    rules: [
      "Dribble through both zones and finish: a point for each zone and one for the goal. Defenders stay in their zones. The next attacker starts when the first zone is clear. Change defenders every two minutes.",
      "Durch beide Zonen dribbeln und abschließen: ein Punkt pro Zone, einer fürs Tor. Die Verteidiger bleiben in ihrer Zone. Der Nächste startet, sobald die erste Zone frei ist. Alle zwei Minuten die Verteidiger wechseln.",
    ],
    coaching: [
      "Keep the ball close after the first duel, as the second comes quickly. Have two different moves ready. Don't slow to a stop.",
      "Nach dem ersten Duell den Ball eng halten, das zweite kommt schnell. Zwei verschiedene Finten parat haben. Nie ganz zum Stehen kommen.",
    ],
    diagram:
      "grid; zone 20,24 48,76 50,24 78,76; mini 95,50; us 12,48* 5,66*; them 36,48 66,54; dribble 12,48 26,50 38,64 54,52 66,38 80,46; shot 82,47 93,50",
    progressions: [
      {
        en: [
          "Chased through",
          "A beaten first defender may follow into the second zone, so hesitating there means facing two.",
        ],
        de: [
          "Mit Verfolger",
          "Der geschlagene erste Verteidiger darf in die zweite Zone nachsetzen; wer dort zögert, hat zwei Gegner.",
        ],
        redraw: "run 36,48 54,42",
      },
      {
        en: [
          "Side exits",
          "Put a gate on both sides of the second zone, worth one point. The defender has three exits to cover, so use one to open another.",
        ],
        de: [
          "Seitenausgänge",
          "An beiden Seiten der zweiten Zone steht ein Tor, das einen Punkt zählt. Der Verteidiger muss drei Ausgänge decken; einen antäuschen, den anderen nehmen.",
        ],
        redraw: "gate 66,24 66,76",
      },
      {
        en: [
          "One lifeline",
          "A team-mate runs along the outside and may be used for one wall pass. Decide which defender to spend it on and which to dribble.",
        ],
        de: [
          "Ein Joker",
          "Ein Mitspieler läuft außen mit und darf für genau einen Doppelpass genutzt werden. Entscheiden, welchen Verteidiger man so ausspielt und welchen im Dribbling.",
        ],
        redraw: "-us dribble; us 12,48* 62,88; dribble 12,48 26,50 38,64 52,64; pass 53,65 62,88 80,52",
      },
      {
        en: [
          "Defenders break out",
          "A defender who wins the ball attacks the start line, and the attacker has to stop them. If they make it, the two change roles.",
        ],
        de: [
          "Verteidiger brechen aus",
          "Erobert ein Verteidiger den Ball, greift er die Startlinie an, und der Angreifer muss ihn stoppen. Schafft er es, tauschen beide die Rollen.",
        ],
        redraw: "-dribble shot us; us 44,62 5,66*; ball 32,44; dribble 36,48 26,34 10,32; run 44,62 24,46",
      },
    ],
  },
  {
    id: "box-duels",
    role: "main",
    focus: "oneVsOne",
    ages: [12, 20],
    players: [4, 24],
    minutes: [7, 12, 20],
    title: ["Duel in the box", "Duell im Strafraum"],
    setUp: [
      "Use a penalty area with a keeper. A striker and a marker start inside, and servers with balls stand around the edge. One goal serves up to 10 players, with pairs taking turns; add pole goals for more.",
      "Einen Strafraum mit Torhüter nutzen. Ein Stürmer und sein Bewacher starten darin, Zuspieler mit Bällen stehen am Rand. Ein Tor reicht für bis zu 10 Spieler, die Paare wechseln sich ab; für mehr Stangentore ergänzen.",
    ],
    rules: [
      "The striker gets free, calls for a pass and has five seconds to shoot. After three balls the next pair comes in, and roles swap on the next visit. The marker scores by clearing the ball out of the area.",
      "Der Stürmer löst sich, fordert den Ball und hat fünf Sekunden bis zum Abschluss. Nach drei Bällen kommt das nächste Paar, beim nächsten Mal werden die Rollen getauscht. Der Verteidiger punktet, wenn er aus dem Strafraum klärt.",
    ],
    coaching: [
      "Make one run for the defender and one for yourself. Shift the ball and shoot at once. Defender: stay on your feet and block.",
      "Ein Laufweg für den Gegner, einer für dich. Den Ball kurz verlegen und sofort schießen. Verteidiger: auf den Beinen bleiben und blocken.",
    ],
    diagram:
      "half; goal 50,0; keeper 50,5; them 48,16; us 42,23; neutral 14,24* 50,48* 84,26*; run 42,23 60,27; pass 50,48 62,29; shot 63,25 56,2",
    progressions: [
      {
        en: [
          "Blind side",
          "Only the wide servers play. The striker hides behind the marker's back and darts across the front as the pass is struck.",
        ],
        de: [
          "Aus dem Rücken",
          "Nur die seitlichen Zuspieler spielen. Der Stürmer versteckt sich im Rücken des Bewachers und startet mit dem Abspiel vor ihn.",
        ],
        redraw:
          "-us them run pass shot; them 52,16; us 42,20; run 42,20 54,25 63,17; pass 84,26 66,17; shot 64,14 56,2",
      },
      {
        en: [
          "Shot fake",
          "The first shooting movement must be a fake. Let the defender stretch to block, chop the ball and finish with the other foot.",
        ],
        de: [
          "Schussfinte",
          "Die erste Schussbewegung muss eine Finte sein. Den Verteidiger in den Block gehen lassen, kappen und mit dem anderen Fuß abschließen.",
        ],
      },
      {
        en: [
          "Whoever gets it",
          "The server plays a loose ball between the two. Whoever wins it is the striker, and the other defends.",
        ],
        de: [
          "Wer ihn hat, stürmt",
          "Der Zuspieler spielt einen freien Ball zwischen beide. Wer ihn gewinnt, ist Stürmer, der andere verteidigt.",
        ],
        redraw: "-us them run pass shot; us 36,18; them 64,18; pass 50,48 50,26; run 36,18 47,23; run 64,18 53,23",
      },
      {
        en: [
          "Two duels at once",
          "Two pairs share the area, with fixed markers. The strikers move in opposite directions, and the server picks whoever has won a yard.",
        ],
        de: [
          "Zwei Duelle zugleich",
          "Zwei Paare teilen sich den Strafraum, mit fester Zuordnung. Die Stürmer bewegen sich gegengleich, der Zuspieler bedient den, der sich gelöst hat.",
        ],
        redraw: "us 32,26; them 34,15; run 32,26 24,12",
        minPlayers: 6,
      },
    ],
  },
  {
    id: "dribble-into-midfield",
    role: "main",
    focus: "oneVsOne",
    ages: [12, 20],
    players: [8, 24],
    minutes: [8, 18, 30],
    title: ["Dribble to overload", "Andribbeln zur Überzahl"],
    setUp: [
      "Split 36 × 24 m into two halves with a goal at each end. Each team has two defenders in its own half and two attackers in the other, or three of each with 12. Add keepers, then jokers, with spare players; from 16 use two pitches.",
      "36 × 24 m in zwei Hälften teilen, an jedem Ende ein Tor. Jedes Team hat zwei Verteidiger in der eigenen und zwei Angreifer in der anderen Hälfte, bei 12 Spielern je drei. Übrige werden Torhüter, dann Joker; ab 16 zwei Felder.",
    ],
    rules: [
      "The ball may cross halfway only at a defender's feet. The dribbler then stays up to make an overload until the attack ends, and the beaten opponent may not follow.",
      "Der Ball darf die Mittellinie nur am Fuß eines Verteidigers überqueren. Der Dribbler bleibt bis zum Ende des Angriffs als Überzahlspieler vorn, der geschlagene Gegner darf nicht folgen.",
    ],
    coaching: [
      "Pass across until one of you has an opponent on the wrong foot. Go past with a long touch. Keep driving until a defender has to come.",
      "Quer spielen, bis einer seinen Gegner auf dem falschen Fuß hat. Mit einem langen Kontakt vorbeigehen. Weiter andribbeln, bis ein Verteidiger kommen muss.",
    ],
    diagram:
      "grid; area 4,8 96,92; line 50,8 50,92; goal 4,50 96,50; us 18,32* 22,72 70,22 76,74; them 32,34 36,58 80,30 82,62; pass 18,32 22,72; dribble 22,72 42,78 64,54",
    progressions: [
      {
        en: [
          "Three doors",
          "Put three gates on halfway. The dribbler must go through one, and the middle gate makes a goal count double.",
        ],
        de: [
          "Drei Türen",
          "Auf der Mittellinie stehen drei Hütchentore. Der Dribbler muss durch eines hindurch; nach dem mittleren zählt ein Treffer doppelt.",
        ],
        redraw: "-line; sideGate 50,22 50,46 50,70",
      },
      {
        en: [
          "Tracked all the way",
          "The beaten opponent may now chase back. Cut across their path and use the overload in the two seconds that it lasts.",
        ],
        de: [
          "Mit Rückwärtspressing",
          "Der geschlagene Gegner darf jetzt nachsetzen. Seinen Laufweg kreuzen und die Überzahl in den zwei Sekunden nutzen, die sie besteht.",
        ],
        redraw: "run 36,58 58,48",
      },
      {
        en: [
          "Fill the hole",
          "When a defender dribbles over, an attacker must drop back. Numbers stay level, so the dribbler has a second duel to win.",
        ],
        de: [
          "Lücke füllen",
          "Dribbelt ein Verteidiger nach vorn, muss ein Angreifer zurück. Es bleibt bei Gleichzahl, der Dribbler muss also ein zweites Duell gewinnen.",
        ],
        redraw: "run 70,22 40,18",
      },
      {
        en: [
          "Forward comes to fetch",
          "An attacker may drop into the own half to receive, followed by the marker, and must turn and carry the ball back over the line.",
        ],
        de: [
          "Stürmer holt ab",
          "Ein Angreifer darf sich mit seinem Bewacher in die eigene Hälfte fallen lassen, muss dort aufdrehen und den Ball über die Linie zurücktragen.",
        ],
        redraw: "-pass dribble; run 70,22 42,16; run 80,30 54,26; pass 18,32 39,17; dribble 42,20 46,42 66,46",
      },
    ],
  },
];
