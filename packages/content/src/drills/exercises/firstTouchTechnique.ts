import type { Exercise } from "../exercise";

export const FIRST_TOUCH_TECHNIQUE: Exercise[] = [
  {
    id: "round-the-marker",
    role: "main",
    focus: "firstTouch",
    ages: [8, 20],
    players: [4, 24],
    minutes: [7, 12, 20],
    title: ["Round the marker", "Ums Hütchen mitnehmen"],
    setUp: [
      "Partners stand 10 to 15 m apart, each one step behind a pair of cones set 1.5 m apart. One ball a pair; in a trio, follow your pass to the other end.",
      "Die Partner stehen 10 bis 15 m auseinander, jeder einen Schritt hinter zwei Hütchen mit 1,5 m Abstand. Ein Ball pro Paar; zu dritt dem Pass auf die andere Seite nachlaufen.",
    ],
    rules: [
      "Pass at your partner's cones. The receiver takes the ball across the body and past the outside of a cone, then passes back with the other foot. Alternate sides and count how many you manage without touching a cone.",
      "Auf die Hütchen des Partners passen. Der Empfänger nimmt den Ball vor dem Körper quer und außen am Hütchen vorbei mit und passt mit dem anderen Fuß zurück. Die Seiten abwechseln und zählen, wie viele ohne Hütchenberührung gelingen.",
    ],
    coaching: [
      "Make a small hop as the ball comes. Toes up, ankle firm. Touch and step are one movement.",
      "Einen kleinen Auftaktsprung machen, wenn der Ball kommt. Fußspitze anziehen, Gelenk fest. Kontakt und Schritt sind eine Bewegung.",
    ],
    diagram:
      "grid; gate 26,24 26,76 74,24 74,76; us 26,88* 26,12 74,12* 74,88; pass 26,88 26,12; dribble 26,12 42,18; pass 42,21 31,70; pass 74,12 74,88; dribble 74,88 58,82",
    progressions: [
      {
        en: [
          "Same-foot flick",
          "Take the ball sideways with the outside of the foot and pass with the inside of the same foot, with no step in between.",
        ],
        de: [
          "Außen, innen",
          "Den Ball mit der Außenseite zur Seite legen und ohne Zwischenschritt mit der Innenseite desselben Fußes passen.",
        ],
      },
      {
        en: [
          "Sole roll",
          "Receive under the sole, roll the ball sideways past the cone as in futsal, and poke it back.",
        ],
        de: [
          "Sohlenzieher",
          "Wie im Futsal mit der Sohle annehmen, den Ball seitlich am Hütchen vorbeirollen und mit der Spitze zurückspielen.",
        ],
      },
      {
        en: [
          "Behind the standing leg",
          "Let the ball come a little past you and clip it behind your standing leg to the other side of the cones.",
        ],
        de: [
          "Hinter dem Standbein",
          "Den Ball etwas durchlaufen lassen und ihn hinter dem Standbein auf die andere Seite der Hütchen ziehen.",
        ],
      },
      {
        en: [
          "Attack the cones",
          "Start 4 m back, sprint to meet the pass and take it forwards past the cones as if beating a defender. Backpedal after your pass.",
        ],
        de: [
          "Hütchen attackieren",
          "4 m weiter hinten starten, dem Pass entgegensprinten und ihn wie an einem Gegner vorbei nach vorn mitnehmen. Nach dem Abspiel rückwärts zurück.",
        ],
        redraw:
          "-gate dribble pass; gate 26,38 26,68 74,32 74,62; run 26,12 26,28; pass 26,88 26,32; dribble 28,30 38,38 38,52; run 74,88 74,72; pass 74,12 74,68; dribble 72,70 62,62 62,48",
      },
    ],
  },
  {
    id: "turn-in-the-middle",
    role: "main",
    focus: "firstTouch",
    ages: [9, 20],
    players: [4, 24],
    minutes: [7, 12, 20],
    title: ["Turn in the middle", "Aufdrehen im Zentrum"],
    setUp: [
      "For every three players, mark a 20 m lane with a 4 m box halfway. One stands at each end and one in the box, with one ball. In a four or five, extra players take turns in the box.",
      "Pro drei Spieler eine 20 m lange Bahn mit einem 4-m-Feld in der Mitte. Je einer steht an den Enden, einer im Feld, dazu ein Ball. Zu viert oder fünft wechseln sich die Übrigen im Feld ab.",
    ],
    rules: [
      "The middle player drops to one side of the box, receives, turns and passes to the far end, then does the same the other way. Change after a minute. Count the turns made with a single touch.",
      "Der Mittelspieler setzt sich zu einer Seite des Feldes ab, nimmt an, dreht auf und passt ans andere Ende, dann dasselbe zurück. Nach einer Minute wechseln. Gezählt werden die Drehungen mit nur einem Kontakt.",
    ],
    coaching: [
      "Never stand on the straight line between the ends. Look over your shoulder as the ball travels. Receive on the back foot.",
      "Nie auf der geraden Linie zwischen den Enden stehen. Schulterblick, während der Ball läuft. Mit dem hinteren Fuß annehmen.",
    ],
    diagram:
      "grid; zone 40,12 60,40 40,60 60,88; us 8,28* 50,18 92,28 8,74 50,82 92,74*; pass 8,28 50,18 92,28; pass 92,74 50,82 8,74",
    progressions: [
      {
        en: [
          "How many fingers",
          "The far player holds up fingers as the pass is played. Call the number before your first touch.",
        ],
        de: [
          "Wie viele Finger",
          "Der ferne Spieler zeigt beim Abspiel eine Zahl mit den Fingern. Sie muss vor dem ersten Kontakt gerufen werden.",
        ],
      },
      {
        en: [
          "No-touch turn",
          "Step towards the ball, let it run across your body and turn with it. Your first touch is the pass, so the weight of the serve matters.",
        ],
        de: [
          "Drehen ohne Kontakt",
          "Dem Ball entgegengehen, ihn am Körper vorbeilaufen lassen und mitdrehen. Der erste Kontakt ist schon der Pass; das Zuspiel muss also gut dosiert sein.",
        ],
      },
      {
        en: [
          "Hook and go",
          "Come straight to the ball with your back to the far end, hook it round with the outside of the foot and dribble out of the box before passing.",
        ],
        de: [
          "Haken und weg",
          "Mit dem Rücken zum Ziel frontal entgegenkommen, den Ball mit der Außenseite herumziehen und vor dem Pass aus dem Feld dribbeln.",
        ],
        redraw: "-pass; pass 8,28 50,18; dribble 50,18 52,34 68,32; pass 70,31 92,28; pass 92,74 50,82",
      },
      {
        en: [
          "Company in the box",
          "Work in fours with a marker in the box. If the marker stays off, turn; if the marker is tight, play back and move again.",
        ],
        de: [
          "Besuch im Feld",
          "Zu viert mit einem Gegenspieler im Feld arbeiten. Bleibt er weg, aufdrehen; steht er eng, klatschen lassen und neu lösen.",
        ],
        redraw: "grid; zone 34,28 66,72; us 8,52* 44,38 92,52; them 58,58; pass 8,52 44,38 92,52",
      },
    ],
  },
  {
    id: "scanning-square",
    role: "main",
    focus: "firstTouch",
    ages: [10, 20],
    players: [5, 24],
    minutes: [7, 12, 20],
    title: ["Scanning square", "Schulterblick-Quadrat"],
    setUp: [
      "One 14 × 14 m square for every 5 to 8 players (up to 9). Four stand on the sides, each holding two bibs of different colours; the others work inside, with one ball for each.",
      "Pro 5 bis 8 Spieler (bis zu 9) ein Quadrat von 14 × 14 m. Vier stehen an den Seiten und halten je zwei verschiedenfarbige Leibchen; die anderen arbeiten innen mit je einem Ball.",
    ],
    rules: [
      "Pass to a side player and ask for the return. As it comes, the player behind you lifts one bib. Call its colour, turn, and pass to that player. Change the inside players every 90 seconds.",
      "Einen Außenspieler anspielen und den Rückpass fordern. Während der Ball kommt, hebt der Spieler im Rücken ein Leibchen. Die Farbe rufen, aufdrehen und zu ihm passen. Die Innenspieler alle 90 Sekunden wechseln.",
    ],
    coaching: [
      "Look while the ball is rolling, then back at it for the touch. A side-on stance makes the look shorter. Scan twice if there is time.",
      "Schauen, während der Ball rollt, und zum Kontakt wieder auf den Ball. Eine offene Stellung verkürzt den Blick. Wenn Zeit ist, zweimal schauen.",
    ],
    diagram: "grid; area 18,8 82,92; neutral 50,92* 18,50 82,50 50,8; us 56,54; pass 50,92 56,54 50,8",
    progressions: [
      {
        en: [
          "Colour means side",
          "The colour now tells you where to go. One means take the ball to your left and pass there, the other to your right.",
        ],
        de: [
          "Farbe heißt Richtung",
          "Die Farbe gibt jetzt den Weg vor. Eine bedeutet nach links mitnehmen und dorthin passen, die andere nach rechts.",
        ],
        redraw: "-pass; pass 50,92 56,54; dribble 56,54 40,48; pass 38,48 18,50",
      },
      {
        en: [
          "Only one is free",
          "No bibs. Two of the other three side players crouch as the ball travels; find the one who is still standing.",
        ],
        de: [
          "Nur einer ist frei",
          "Ohne Leibchen. Zwei der drei anderen Außenspieler gehen in die Hocke, während der Ball läuft; den finden, der noch steht.",
        ],
        redraw: "-pass; pass 50,92 56,54 82,50",
      },
      {
        en: [
          "Creeping up",
          "The player behind you either steps in to press or stays put. Play back if they come, and turn if they don't.",
        ],
        de: [
          "Anschleicher",
          "Der Spieler im Rücken rückt entweder zum Pressing ein oder bleibt stehen. Kommt er, klatschen lassen, sonst aufdrehen.",
        ],
        redraw: "-pass; pass 50,92 56,54 44,86; run 50,8 55,42",
      },
      {
        en: [
          "Two looks",
          "The players to your left and right each lift a bib. If the colours match, turn; if they differ, set the ball back.",
        ],
        de: [
          "Zwei Blicke",
          "Die Spieler links und rechts heben je ein Leibchen. Sind die Farben gleich, aufdrehen; sind sie verschieden, klatschen lassen.",
        ],
      },
    ],
  },
  {
    id: "out-of-the-air",
    role: "main",
    focus: "firstTouch",
    ages: [11, 20],
    players: [4, 24],
    minutes: [7, 12, 20],
    title: ["Out of the air", "Hohe Bälle verarbeiten"],
    setUp: [
      "Each player has a 5 × 5 m box, 10 m from a partner's. One ball a pair, and a triangle of boxes for a trio. Leave 5 m between pairs.",
      "Jeder Spieler hat ein Feld von 5 × 5 m, 10 m von dem des Partners entfernt. Ein Ball pro Paar, zu dritt ein Dreieck aus Feldern. 5 m Abstand zwischen den Paaren.",
    ],
    rules: [
      "Throw a looping ball into your partner's box. The partner brings it down with foot, thigh or chest, keeps it in the box and passes back along the ground. Swap after six serves. No heading.",
      "Den Ball im Bogen in das Feld des Partners werfen. Er nimmt ihn mit Fuß, Oberschenkel oder Brust herunter, hält ihn im Feld und passt flach zurück. Nach sechs Zuwürfen tauschen. Keine Kopfbälle.",
    ],
    coaching: [
      "Move your feet first, then choose the surface. Give way on contact. Get the ball on the ground as early as you can.",
      "Erst die Füße zum Ball bewegen, dann die Kontaktfläche wählen. Im Kontakt nachgeben. Den Ball so früh wie möglich an den Boden bringen.",
    ],
    diagram:
      "grid; zone 14,6 38,34 14,66 38,94 62,6 86,34 62,66 86,94; us 26,82* 26,18 74,82* 74,18; pass 26,82 26,18; pass 74,82 74,18",
    progressions: [
      {
        en: [
          "Wedge and away",
          "Trap the ball against the ground with the inside or outside of the foot as it lands, and leave the box sideways in the same movement.",
        ],
        de: [
          "Dach und weg",
          "Den Ball im Aufspringen mit Innen- oder Außenseite überdachen und in derselben Bewegung seitlich aus dem Feld mitnehmen.",
        ],
        redraw: "dribble 26,18 46,22; dribble 74,18 94,22",
      },
      {
        en: [
          "Chest and turn",
          "Twist your upper body as the ball meets your chest, so that it drops behind you, and dribble out of the back of the box.",
        ],
        de: [
          "Brust und Drehung",
          "Den Oberkörper im Kontakt drehen, sodass der Ball hinter dich fällt, und hinten aus dem Feld dribbeln.",
        ],
        redraw: "dribble 26,18 36,10 40,1; dribble 74,18 84,10 88,1",
      },
      {
        en: [
          "Chipped rally",
          "Move the boxes 20 m apart and chip the ball from the ground. Control it and chip it back; a ball that escapes the box ends the rally.",
        ],
        de: [
          "Flugball-Serie",
          "Die Felder 20 m auseinanderziehen und den Ball vom Boden chippen. Annehmen und zurückchippen; verspringt er aus dem Feld, endet die Serie.",
        ],
      },
      {
        en: [
          "Server closes in",
          "The thrower follows the ball. Bring it down away from the challenge and dribble into the thrower's empty box to score.",
        ],
        de: [
          "Der Werfer kommt",
          "Der Werfer läuft dem Ball nach. Vom Gegner weg verarbeiten und für einen Punkt in sein leeres Feld dribbeln.",
        ],
        redraw: "-us; us 26,18 74,18; them 26,82* 74,82*; run 26,82 20,38; dribble 26,18 42,44 34,74",
      },
    ],
  },
  {
    id: "into-the-stride",
    role: "main",
    focus: "firstTouch",
    ages: [9, 20],
    players: [4, 24],
    minutes: [7, 12, 20],
    title: ["Into your stride", "In den Lauf mitnehmen"],
    setUp: [
      "For every 4 to 6 players (up to 7), mark a 25 m running lane with a gate halfway and a mini goal at the end. A passer stands 10 m to the side of the gate with the balls.",
      "Pro 4 bis 6 Spieler (bis zu 7) eine 25 m lange Laufbahn mit einem Hütchentor in der Mitte und einem Minitor am Ende. 10 m seitlich des Hütchentors steht ein Passgeber mit den Bällen.",
    ],
    rules: [
      "Run down the lane. The pass arrives just before the gate; take it through without slowing and finish. The runner then becomes the passer, and the passer jogs to the start. Change sides halfway through.",
      "Die Bahn entlanglaufen. Der Pass kommt kurz vor dem Hütchentor; ohne Tempoverlust hindurch mitnehmen und abschließen. Der Läufer wird Passgeber, der Passgeber trabt zum Start. Nach der Hälfte der Zeit die Seite wechseln.",
    ],
    coaching: [
      "Show with your hand where you want it. Steer the ball instead of stopping it. Push it three or four metres when the way is clear.",
      "Mit der Hand anzeigen, wohin der Ball soll. Ihn lenken, nicht stoppen. Bei freier Bahn drei bis vier Meter vorlegen.",
    ],
    diagram:
      "grid; sideGate 54,36; mini 94,36; us 22,36 12,36 4,42; neutral 46,84*; ball 38,88 42,93; run 22,36 44,36; pass 46,84 47,40; dribble 48,36 76,36; shot 78,36 92,36",
    progressions: [
      {
        en: [
          "From behind",
          "The passer moves to the start and plays past the runner's shoulder. Look back once, then take the ball with the front foot.",
        ],
        de: [
          "Aus dem Rücken",
          "Der Passgeber steht am Start und spielt an der Schulter des Läufers vorbei. Einmal umschauen und mit dem vorderen Fuß mitnehmen.",
        ],
        redraw: "-neutral ball pass; neutral 10,64*; pass 10,64 47,40",
      },
      {
        en: [
          "From the front",
          "The passer stands beside the goal and plays against the run. Soften the ball and still take it forwards through the gate.",
        ],
        de: [
          "Von vorn",
          "Der Passgeber steht neben dem Tor und spielt gegen die Laufrichtung. Den Ball dämpfen und trotzdem nach vorn durchs Hütchentor mitnehmen.",
        ],
        redraw: "-neutral ball pass; neutral 88,72*; pass 88,72 47,42",
      },
      {
        en: [
          "Skipping ball",
          "The passer throws a bouncing ball. Run through it with thigh, stomach or instep and have it flat before the finish.",
        ],
        de: [
          "Springender Ball",
          "Der Passgeber wirft einen aufspringenden Ball. Mit Oberschenkel, Bauch oder Spann durchlaufen und ihn vor dem Abschluss flach machen.",
        ],
      },
      {
        en: [
          "Cut across the chaser",
          "The next player starts 3 m behind and chases. Take your first touch across the chaser's path, so that they would have to go through you.",
        ],
        de: [
          "Laufweg kreuzen",
          "Der nächste Spieler startet 3 m dahinter als Verfolger. Den ersten Kontakt in seinen Laufweg legen, sodass er nur durch dich an den Ball käme.",
        ],
        redraw: "-us; us 26,36 4,42; them 14,24; run 14,24 50,22",
      },
    ],
  },
  {
    id: "throw-in-control",
    role: "main",
    focus: "firstTouch",
    ages: [9, 20],
    players: [4, 24],
    minutes: [7, 12, 20],
    title: ["Throw-in control", "Einwurf verarbeiten"],
    setUp: [
      "Along a touchline, mark a 15 × 10 m box for every four players, with a gate at each short end. Two throwers take turns from the line, each with a receiver inside. Extra players join as receivers.",
      "An einer Seitenlinie pro vier Spieler ein Feld von 15 × 10 m mit einem Hütchentor an jeder kurzen Seite markieren. Zwei Einwerfer wechseln sich ab, jeder hat einen Empfänger im Feld. Weitere Spieler sind zusätzliche Empfänger.",
    ],
    rules: [
      "The receiver walks away, darts back and takes the throw-in with foot or thigh towards a gate, then dribbles through it. Swap jobs after five throws. No heading.",
      "Der Empfänger geht weg, kommt explosiv zurück, nimmt den Einwurf mit Fuß oder Oberschenkel Richtung Hütchentor mit und dribbelt hindurch. Nach fünf Einwürfen tauschen. Keine Kopfbälle.",
    ],
    coaching: [
      "Throw to the foot, without a bounce just in front of it. Leave yourself room to come into. Have the ball down by the second touch.",
      "Auf den Fuß werfen, ohne Aufsetzer kurz davor. Sich Raum zum Entgegenkommen lassen. Spätestens mit dem zweiten Kontakt ist der Ball am Boden.",
    ],
    diagram:
      "grid; line 4,84 96,84; cone 8,18 92,18; sideGate 8,52 92,52; us 38,91* 64,91* 42,30 66,30; run 42,30 38,52; pass 38,91 38,57; dribble 35,54 3,52",
    progressions: [
      {
        en: [
          "Back to the thrower",
          "Volley the throw back to the thrower, who steps on to the pitch, controls it and takes it through a gate.",
        ],
        de: [
          "Zurück zum Einwerfer",
          "Den Einwurf volley zurückspielen. Der Einwerfer kommt ins Feld, nimmt an und dribbelt durch ein Tor.",
        ],
        redraw: "-dribble; pass 35,55 24,74; run 38,91 26,79; dribble 21,74 14,54 3,52",
      },
      {
        en: [
          "Down the line",
          "Come short, then spin away. The throw goes over your shoulder along the line, and you take it on the bounce.",
        ],
        de: [
          "Die Linie entlang",
          "Kurz kommen und in die Tiefe wegdrehen. Der Einwurf geht über die Schulter die Linie entlang und wird im Aufspringen mitgenommen.",
        ],
        redraw: "-run pass dribble; run 66,30 62,60 76,64; pass 64,91 79,68; dribble 80,64 86,53 98,52",
      },
      {
        en: [
          "Crossing runs",
          "One thrower serves both receivers, who cross over. The one who gets it cushions it into the other's path.",
        ],
        de: [
          "Kreuzen",
          "Ein Einwerfer bedient beide Empfänger, die ihre Laufwege kreuzen. Wer den Ball bekommt, legt ihn dem anderen in den Lauf.",
        ],
        redraw: "-run pass dribble; run 42,30 60,56; run 66,30 30,46; pass 64,91 61,60 29,52; dribble 26,51 3,52",
      },
      {
        en: [
          "Marked throw",
          "One pair defends. Thrower and receiver have to control the ball under pressure and get through either gate; then the other pair throws.",
        ],
        de: [
          "Einwurf unter Druck",
          "Ein Paar verteidigt. Einwerfer und Empfänger müssen den Ball unter Druck sichern und durch eines der Tore bringen, dann wirft das andere Paar.",
        ],
        redraw: "-us; us 38,91* 42,30; them 49,22 54,64",
      },
    ],
  },
];
