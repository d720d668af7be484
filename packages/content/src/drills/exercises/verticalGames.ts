import type { Exercise } from "../exercise";

export const VERTICAL_GAMES: Exercise[] = [
  {
    id: "target-to-target",
    role: "main",
    focus: "circulation",
    vertical: true,
    ages: [10, 20],
    players: [6, 24],
    minutes: [8, 18, 30],
    title: ["Target to target", "Von Zielspieler zu Zielspieler"],
    setUp: [
      "Mark a long pitch, 28 × 16 m for 2 v 2 and 40 × 24 m for 5 v 5, with a neutral target behind each end. An odd player is a joker inside. Use two pitches from 14 players.",
      "Ein langes Feld markieren, 28 × 16 m für 2 gegen 2 und 40 × 24 m für 5 gegen 5, hinter jedem Ende ein neutraler Zielspieler. Ein Überzähliger ist Joker im Feld. Ab 14 Spielern zwei Felder.",
    ],
    rules: [
      "Move the ball from one target to the other along the ground for a point, then keep it and attack the other way. Targets move along their line. Change them every three minutes.",
      "Den Ball flach von einem Zielspieler zum anderen bringen, das gibt einen Punkt; danach im Ballbesitz bleiben und in die Gegenrichtung spielen. Die Zielspieler bewegen sich auf ihrer Linie und wechseln alle drei Minuten.",
    ],
    coaching: [
      "Look at the far target first. Stand at different depths, never in a flat line. Follow the forward pass to get the set.",
      "Zuerst zum fernen Zielspieler schauen. In der Tiefe staffeln, nie auf einer Linie stehen. Dem Steilpass für den Klatschball nachrücken.",
    ],
    diagram:
      "grid; area 10,20 90,80; neutral 5,52* 95,44; us 34,30 64,66; them 32,52 66,48; pass 5,52 34,30 95,44; run 64,66 78,58",
    progressions: [
      {
        en: [
          "Set to a third",
          "The point counts only if the target's return goes first time to someone other than the passer.",
        ],
        de: [
          "Klatsch auf den Dritten",
          "Der Punkt zählt nur, wenn der Zielspieler direkt auf einen anderen als den Passgeber klatschen lässt.",
        ],
        redraw: "pass 95,44 81,57",
      },
      {
        en: [
          "Straight through",
          "Targets may pass directly to each other, which earns the team in possession two points. Its players pull wide to open the middle.",
        ],
        de: [
          "Glatt durch",
          "Die Zielspieler dürfen sich direkt anspielen, das bringt dem Team am Ball zwei Punkte. Seine Spieler ziehen dafür nach außen und öffnen die Mitte.",
        ],
        redraw: "-pass run them; them 34,42 62,58; pass 5,52 95,48; run 64,66 68,78",
      },
      {
        en: [
          "No square balls",
          "Sideways passes are banned. Every ball goes clearly forward or diagonally back, so support has to come at an angle.",
        ],
        de: [
          "Querpass verboten",
          "Pässe zur Seite sind verboten. Jeder Ball geht klar nach vorn oder schräg zurück; angeboten wird also diagonal.",
        ],
      },
      {
        en: [
          "Run beyond the target",
          "After finding the target, a runner must cross the end line and receive the lay-off there. Defenders may track the run.",
        ],
        de: [
          "Am Zielspieler vorbei",
          "Nach dem Anspiel muss ein Läufer die Grundlinie überqueren und dort die Ablage erhalten. Die Verteidiger dürfen mitgehen.",
        ],
        redraw: "-run; run 64,66 96,72; pass 95,44 97,67",
      },
    ],
  },
  {
    id: "end-zone-runs",
    role: "main",
    focus: "firstTouch",
    vertical: true,
    ages: [10, 20],
    players: [4, 24],
    minutes: [7, 15, 30],
    title: ["Runs into the end zone", "Tiefenläufe in die Endzone"],
    setUp: [
      "Mark 30 × 20 m for 2 v 2, up to 45 × 30 m for 6 v 6, including a 6 m end zone at each end. An odd player is a joker. Use two pitches from 14 players.",
      "30 × 20 m für 2 gegen 2 bis 45 × 30 m für 6 gegen 6 markieren, einschließlich zweier 6 m tiefer Endzonen. Ein Überzähliger ist Joker. Ab 14 Spielern zwei Felder.",
    ],
    rules: [
      "Score by passing into the end zone for a runner, who must control the ball before it leaves. Nobody may enter before the pass is played. The other team then starts from that zone.",
      "Es punktet, wer in die Endzone auf einen Läufer passt, der den Ball dort kontrolliert. Niemand darf vor dem Abspiel hinein. Danach eröffnet das andere Team aus dieser Zone.",
    ],
    coaching: [
      "Go when the passer has time and faces forward. Straight pass for a diagonal run, diagonal pass for a straight one. Cushion the ball in your stride.",
      "Starten, wenn der Passgeber Zeit hat und nach vorn schaut. Gerader Pass auf diagonalen Lauf, diagonaler Pass auf geraden Lauf. Den Ball im Lauf weich mitnehmen.",
    ],
    diagram:
      "grid; area 4,10 96,90; zone 4,10 20,90 80,10 96,90; us 42,52* 66,22 56,78; them 54,60 72,34 70,72; pass 42,52 86,46; run 66,22 78,24 87,41",
    progressions: [
      {
        en: [
          "Touch and finish",
          "Put a mini goal behind each zone. The runner has one touch to control and one to score, with defenders allowed to follow.",
        ],
        de: [
          "Mitnehmen und vollenden",
          "Hinter jeder Zone steht ein Minitor. Der Läufer hat einen Kontakt zur Mitnahme und einen zum Abschluss, die Verteidiger dürfen folgen.",
        ],
        redraw: "mini 97,56 3,50; shot 88,47 96,55",
      },
      {
        en: [
          "Scooped in",
          "A pass lifted over the defenders counts double if the runner controls it before the second bounce.",
        ],
        de: [
          "Gelupft",
          "Ein Pass über die Verteidiger hinweg zählt doppelt, wenn der Läufer ihn vor dem zweiten Aufspringen kontrolliert.",
        ],
      },
      {
        en: [
          "From the second line",
          "The most advanced attacker may not score. That player comes short as a decoy, and someone from deeper makes the run.",
        ],
        de: [
          "Aus der zweiten Reihe",
          "Der vorderste Angreifer darf nicht punkten. Er kommt als Köder kurz, und ein Spieler aus der Tiefe startet durch.",
        ],
        redraw: "-run pass; run 66,22 54,28; run 56,78 74,84 87,60; pass 42,52 86,55",
      },
      {
        en: [
          "Moving offside line",
          "Take the zones away and play real offside. Score by receiving behind the last defender and carrying the ball over the end line.",
        ],
        de: [
          "Echte Abseitslinie",
          "Die Zonen kommen weg, es gilt Abseits. Es punktet, wer hinter dem letzten Verteidiger angespielt wird und über die Grundlinie dribbelt.",
        ],
        redraw: "-zone; dribble 88,46 99,48",
      },
    ],
  },
  {
    id: "through-the-thirds",
    role: "main",
    focus: "circulation",
    vertical: true,
    ages: [12, 20],
    players: [8, 24],
    minutes: [8, 20, 30],
    title: ["Through the thirds", "Durch die Drittel"],
    setUp: [
      "Divide 45 × 25 m into thirds with a goal at each end. With eight players each team has two at the back, one in midfield and one up front. Add midfielders, keepers and then others, up to 8 v 8 on 60 × 40 m; from 18 use two pitches. An odd player is a midfield joker.",
      "45 × 25 m dritteln, an jedem Ende ein Tor. Bei acht Spielern hat jedes Team zwei hinten, einen im Mittelfeld und einen vorn. Mit Mittelfeldspielern, Torhütern und weiteren bis zum 8 gegen 8 auf 60 × 40 m auffüllen, ab 18 zwei Felder. Ein Überzähliger ist Joker im Mittelfeld.",
    ],
    rules: [
      "Players stay in their third, except that whoever passes forward may follow into the next one. Passes stay on the ground. Goals count from the last third, and everyone returns when the ball is lost.",
      "Alle bleiben in ihrem Drittel; nur wer nach vorn passt, darf ins nächste nachrücken. Pässe bleiben flach. Tore zählen aus dem letzten Drittel, bei Ballverlust geht jeder zurück.",
    ],
    coaching: [
      "Use the spare player at the back to face forward. Midfielder and striker stand in different lanes. Pass, then follow at speed.",
      "Hinten die Überzahl nutzen, bis einer nach vorn schaut. Mittelfeldspieler und Stürmer stehen in verschiedenen Spuren. Passen und mit Tempo nachrücken.",
    ],
    diagram:
      "grid; area 4,10 96,90; line 35,10 35,90; line 65,10 65,90; goal 4,50 96,50; us 14,30* 16,72 48,66 74,36; them 26,44 54,46 82,28 82,66; pass 14,30 16,72 48,66 74,36; run 16,72 42,82",
    progressions: [
      {
        en: [
          "Skip midfield",
          "A pass from the back straight to the striker releases all midfielders into the last third for the lay-off.",
        ],
        de: [
          "Mittelfeld überspielen",
          "Ein Pass von hinten direkt auf den Stürmer erlaubt allen Mittelfeldspielern, für die Ablage ins letzte Drittel nachzurücken.",
        ],
        redraw: "-pass run; pass 14,30 74,36 72,60; run 48,66 69,64",
      },
      {
        en: [
          "False nine",
          "The striker may drop into midfield, unmarked. A midfielder must then run into the last third to take the empty place.",
        ],
        de: [
          "Falsche Neun",
          "Der Stürmer darf sich ohne Bewacher ins Mittelfeld fallen lassen. Dafür muss ein Mittelfeldspieler ins letzte Drittel starten.",
        ],
        redraw: "-pass run; run 74,36 50,28; run 48,66 74,52; pass 14,30 47,26 74,48",
      },
      {
        en: [
          "No way back",
          "Once the ball has left a third, it may not return to it. Secure it with a set inside the new third instead.",
        ],
        de: [
          "Kein Zurück",
          "Hat der Ball ein Drittel verlassen, darf er nicht mehr dorthin zurück. Stattdessen mit einem Klatschball im neuen Drittel sichern.",
        ],
      },
      {
        en: [
          "Jump to press",
          "One defending midfielder may jump into the first third. Find the player they have left, directly or through the striker's lay-off.",
        ],
        de: [
          "Herausspringen",
          "Ein verteidigender Mittelfeldspieler darf ins erste Drittel durchschieben. Den frei gewordenen Mann finden, direkt oder über die Ablage des Stürmers.",
        ],
        redraw: "-pass run; run 54,50 24,66; pass 14,30 74,36 48,66",
      },
    ],
  },
  {
    id: "play-off-the-striker",
    role: "main",
    focus: "goals",
    vertical: true,
    ages: [12, 20],
    players: [8, 24],
    minutes: [8, 18, 30],
    title: ["Off the striker", "Über den Wandspieler"],
    setUp: [
      "Use 40 × 28 m with two goals and keepers, and a 10 m zone in front of each goal. Each team has a striker in the far zone, and 2 to 5 players in the middle. An odd player is a joker; from 16 use two pitches.",
      "40 × 28 m mit zwei Toren und Torhütern, vor jedem Tor eine 10 m tiefe Zone. Jedes Team hat einen Stürmer in der fernen Zone und 2 bis 5 Spieler in der Mitte. Ein Überzähliger ist Joker, ab 16 zwei Felder.",
    ],
    rules: [
      "Find your striker with a ground pass. The striker may not score and lays the ball off for a runner, who may enter the zone with one defender on their heels. Change strikers every four minutes.",
      "Den eigenen Stürmer flach anspielen. Er darf nicht treffen, sondern legt für einen Nachrücker ab, der mit einem Verfolger in die Zone darf. Alle vier Minuten die Stürmer wechseln.",
    ],
    coaching: [
      "The striker moves opposite to the ball to open a lane. Start running while the pass is on its way. Lay off into the shooting stride.",
      "Der Stürmer bewegt sich gegen den Ball, um einen Passweg zu öffnen. Schon starten, während der Pass unterwegs ist. In den Schussschritt ablegen.",
    ],
    diagram:
      "grid; area 4,8 96,92; zone 4,8 28,92 72,8 96,92; goal 4,50 96,50; keeper 9,50 91,50; us 38,34* 54,72 80,32; them 50,48 60,60 20,62; pass 38,34 80,32 76,62; run 54,72 73,67; shot 78,64 94,58",
    progressions: [
      {
        en: [
          "Not the passer",
          "The player who found the striker may not shoot, so a third player must read the pass and go.",
        ],
        de: [
          "Nicht der Passgeber",
          "Wer den Stürmer angespielt hat, darf nicht schießen; ein Dritter muss den Pass lesen und starten.",
        ],
      },
      {
        en: [
          "Centre-back behind",
          "Each team drops one defender into its zone. The striker has to hold them off, and may now also turn and score.",
        ],
        de: [
          "Innenverteidiger im Rücken",
          "Jedes Team zieht einen Verteidiger in seine Zone zurück. Der Stürmer muss ihn auf Abstand halten, darf jetzt aber auch drehen und treffen.",
        ],
        redraw: "them 87,26; us 13,68",
        minPlayers: 10,
      },
      {
        en: [
          "Two runners",
          "Two attackers may enter, one on each side of the striker. The striker looks at one and lays off to the other.",
        ],
        de: [
          "Zwei Nachrücker",
          "Zwei Angreifer dürfen in die Zone, einer auf jeder Seite des Stürmers. Er schaut zum einen und legt auf den anderen ab.",
        ],
        redraw: "run 38,34 60,16 80,17",
      },
      {
        en: [
          "From the keeper's hands",
          "Keepers may throw straight to their striker after a save. Midfielders have to turn and sprint the whole way to support.",
        ],
        de: [
          "Abwurf auf die Spitze",
          "Torhüter dürfen nach einer Parade direkt auf ihren Stürmer abwerfen. Die Mittelfeldspieler müssen umschalten und den ganzen Weg nachsprinten.",
        ],
        redraw: "-pass us keeper; keeper 9,46* 91,50; us 38,24 54,72 80,32; pass 9,46 80,32 76,62",
      },
    ],
  },
  {
    id: "first-pass-forward",
    role: "main",
    focus: "goals",
    vertical: true,
    ages: [13, 20],
    players: [8, 24],
    minutes: [8, 18, 30],
    title: ["First pass forward", "Erster Pass in die Tiefe"],
    setUp: [
      "Use half a pitch, narrowed to 40 m, with a goal and keeper at the top and two mini goals on halfway. Four to eight defend the mini goals and leave a striker up; the other team attacks them with as many, keeper included. From 17 players use both halves; an odd player joins the attackers.",
      "Eine auf 40 m verengte Spielhälfte nutzen, oben ein Tor mit Torhüter, an der Mittellinie zwei Minitore. Vier bis acht Spieler verteidigen die Minitore und lassen einen Stürmer vorn; das andere Team greift sie samt Torhüter in Gleichzahl an. Ab 17 Spielern beide Hälften nutzen, ein Überzähliger stürmt mit.",
    ],
    rules: [
      "The keeper's team builds up and scores in the mini goals. When the defenders win the ball, their first or second pass must go forward, and they have ten seconds to score in the big goal. Swap roles every five minutes.",
      "Das Team des Torhüters baut auf und trifft in die Minitore. Erobern die Verteidiger den Ball, muss ihr erster oder zweiter Pass nach vorn gehen, und sie haben zehn Sekunden für einen Treffer ins große Tor. Alle fünf Minuten Rollentausch.",
    ],
    coaching: [
      "Know where your striker is before you win the ball. The striker waits away from the ball. Two players sprint past the ball every time.",
      "Schon vor dem Ballgewinn wissen, wo der Stürmer steht. Der Stürmer lauert ballfern. Jedes Mal überlaufen zwei Spieler den Ball.",
    ],
    diagram:
      "half; goal 50,0; keeper 50,6; mini 30,98 70,98; us 40,74* 66,78 24,66 58,40; them 48,82 30,84 42,34; pass 40,74 58,40 72,28; run 66,78 76,32; run 24,66 27,28; shot 71,24 55,2",
    progressions: [
      {
        en: [
          "Set the trap",
          "Mark a central zone and leave the pass into it open on purpose. A goal after winning the ball there counts double.",
        ],
        de: [
          "Pressingfalle",
          "Eine zentrale Zone markieren und den Pass dorthin bewusst offen lassen. Ein Tor nach Ballgewinn in dieser Zone zählt doppelt.",
        ],
        redraw: "zone 34,60 60,88",
      },
      {
        en: [
          "Striker pulls wide",
          "The striker must receive in a wing lane, which drags the last defender out. The goal has to come from a runner through the middle.",
        ],
        de: [
          "Der Stürmer weicht aus",
          "Der Stürmer muss am Flügel angespielt werden und zieht so den letzten Verteidiger heraus. Das Tor muss ein Läufer durchs Zentrum erzielen.",
        ],
        redraw:
          "-pass run shot; zone 68,20 84,60; run 58,40 75,38; pass 40,74 76,42 54,22; run 24,66 30,30 50,22; shot 52,19 45,2",
      },
      {
        en: [
          "Carry the counter",
          "The ball winner may not pass until an opponent has been drawn. Drive into the space while the others fan out ahead.",
        ],
        de: [
          "Konter im Dribbling",
          "Der Eroberer darf erst passen, wenn er einen Gegner gebunden hat. In den Raum stoßen, während die anderen davor auffächern.",
        ],
        redraw: "-pass shot; shot 30,22 44,2; dribble 40,74 42,48; pass 41,46 30,26",
      },
      {
        en: [
          "Go or keep",
          "If the way forward is shut, the winner may call “keep”, and six passes earn a point instead. The team has to agree in a second.",
        ],
        de: [
          "Kontern oder sichern",
          "Ist der Weg nach vorn zu, darf der Eroberer „Sichern“ rufen; dann bringen sechs Pässe einen Punkt. Das Team muss sich in einer Sekunde einig sein.",
        ],
        redraw: "-pass run shot; pass 40,74 24,66; pass 40,74 66,78",
      },
    ],
  },
  {
    id: "half-space-game",
    role: "main",
    focus: "firstTouch",
    vertical: true,
    ages: [14, 20],
    players: [9, 24],
    minutes: [8, 20, 30],
    title: ["Between the lines", "Zwischen den Linien"],
    setUp: [
      "On half a pitch with a goal and keeper, mark two 10 × 10 m half-space boxes 20 m out, and put two mini goals on halfway. Five attack three, up to eight against six, with one attacker in each box. From 16 players use both halves or rotate.",
      "Auf einer Spielhälfte mit Tor und Torhüter 20 m vor dem Tor zwei Halbraumfelder von 10 × 10 m markieren, an der Mittellinie zwei Minitore. Fünf greifen gegen drei an, bis hin zu acht gegen sechs; in jedem Feld steht ein Angreifer. Ab 16 Spielern beide Hälften nutzen oder rotieren.",
    ],
    rules: [
      "Attacks start at halfway. A goal counts only after a player has received in a box and played or dribbled forward. Defenders may enter a box once the pass is on its way, and counter on the mini goals.",
      "Die Angriffe beginnen an der Mittellinie. Ein Tor zählt nur, wenn zuvor ein Spieler im Halbraumfeld angespielt wurde und nach vorn gepasst oder gedribbelt hat. Verteidiger dürfen mit dem Abspiel hinein und kontern auf die Minitore.",
    ],
    coaching: [
      "Wait behind the midfielder's shoulder. Receive facing the far post. The striker runs as soon as you turn.",
      "Im Rücken des Mittelfeldspielers warten. Mit Blick zum langen Pfosten annehmen. Der Stürmer startet, sobald du aufdrehst.",
    ],
    diagram:
      "half; goal 50,0; keeper 50,6; mini 20,98 80,98; zone 22,40 40,62 60,40 78,62; us 36,86* 62,86 30,52 70,52 48,36; them 44,68 40,26 60,28; pass 36,86 62,86 70,52; dribble 70,52 62,42; pass 60,40 52,18; run 48,36 49,19",
    progressions: [
      {
        en: [
          "Arrive, don't wait",
          "The boxes start empty. Anyone may run in, but has to leave after three seconds without the ball.",
        ],
        de: [
          "Ankommen statt warten",
          "Die Felder sind anfangs leer. Jeder darf hineinlaufen, muss aber nach drei Sekunden ohne Ball wieder hinaus.",
        ],
        redraw: "-us; us 36,86* 62,86 12,56 90,52 48,36; run 90,52 73,52",
      },
      {
        en: [
          "Box to box",
          "A first touch inside and a pass to the opposite box makes the goal count double. The far player holds back until then.",
        ],
        de: [
          "Von Halbraum zu Halbraum",
          "Eine Mitnahme nach innen und ein Pass ins andere Feld verdoppeln das Tor. Der ferne Spieler hält so lange seine Position.",
        ],
        redraw: "-pass dribble run; pass 36,86 62,86 70,52 30,52; dribble 30,52 30,28; shot 31,25 44,2",
      },
      {
        en: [
          "Draw the centre-back",
          "A defender must step into the box on every pass. Use one touch to flick the ball into the gap that they have left.",
        ],
        de: [
          "Innenverteidiger locken",
          "Bei jedem Anspiel muss ein Verteidiger ins Feld herausrücken. Den Ball mit einem Kontakt in die Lücke weiterleiten, die er hinterlässt.",
        ],
        redraw: "-pass dribble run; run 60,28 65,44; pass 36,86 62,86 70,52 70,22; run 48,36 52,22 66,20",
      },
      {
        en: [
          "In from the wing",
          "The ball must reach the box from the touchline, so the receiver gets it side-on and lets it run towards goal.",
        ],
        de: [
          "Vom Flügel nach innen",
          "Der Ball muss von der Seitenlinie ins Feld kommen; der Empfänger bekommt ihn seitlich und lässt ihn Richtung Tor laufen.",
        ],
        redraw: "-us pass; us 50,86* 92,68 30,52 70,52 48,36; pass 50,86 92,68 70,52; pass 60,40 52,18",
      },
    ],
  },
];
