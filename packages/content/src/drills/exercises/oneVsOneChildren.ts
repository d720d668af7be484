import type { Exercise } from "../exercise";

export const ONE_VS_ONE_CHILDREN: Exercise[] = [
  {
    id: "cat-and-mouse",
    role: "main",
    focus: "oneVsOne",
    ages: [6, 20],
    players: [4, 24],
    minutes: [6, 10, 20],
    title: ["Cat and mouse", "Katz und Maus"],
    setUp: [
      "Each pair has one ball and a line 8 m long with a cone at each end. The mouse has the ball on one side, and the cat faces it from the other. Leave 5 m between lines; a trio rotates after each point.",
      "Jedes Paar hat einen Ball und eine 8 m lange Linie mit einem Hütchen an jedem Ende. Die Maus steht mit Ball auf der einen Seite, die Katze gegenüber. 5 m Abstand zwischen den Linien lassen; zu dritt nach jedem Punkt rotieren.",
    ],
    rules: [
      "Neither crosses the line. The mouse scores by stopping the ball at either cone before the cat touches that cone. Swap after 45 seconds, take a breather, and find a new opponent after two turns each.",
      "Niemand überquert die Linie. Die Maus punktet, wenn sie den Ball an einem Hütchen stoppt, bevor die Katze es berührt. Nach 45 Sekunden tauschen, kurz verschnaufen und nach je zwei Durchgängen den Gegner wechseln.",
    ],
    coaching: [
      "Sell the feint with shoulders and eyes. Turn when the cat is at full stretch. Burst away with three quick steps.",
      "Die Finte mit Schultern und Blick verkaufen. Kappen, wenn die Katze voll im Lauf ist. Mit drei schnellen Schritten wegstarten.",
    ],
    diagram:
      "grid; cone 22,28 78,28 22,74 78,74; line 25,28 75,28; line 25,74 75,74; us 48,40* 54,86*; them 48,16 54,62; dribble 48,40 24,38; run 48,16 66,16; dribble 54,86 78,84",
    progressions: [
      {
        en: [
          "Fake stop",
          "A point counts only after a pretend stop: hover the sole over the ball, let the cat brake, then go on the same way.",
        ],
        de: [
          "Stopp angetäuscht",
          "Ein Punkt zählt nur nach einem angetäuschten Stopp: Sohle über den Ball halten, die Katze bremsen lassen und in dieselbe Richtung weiterziehen.",
        ],
      },
      {
        en: [
          "Mouse holes",
          "Replace each cone with a gate. The mouse has to dribble forwards through one, and the cat may block it and tackle there.",
        ],
        de: [
          "Mauselöcher",
          "Jedes Hütchen wird zum Tor. Die Maus muss vorwärts hindurchdribbeln; die Katze darf sich hineinstellen und dort den Ball erobern.",
        ],
        redraw: "-cone dribble; gate 20,28 80,28 20,74 80,74; dribble 48,40 22,42 20,18",
      },
      {
        en: [
          "Cat with a ball",
          "Both dribble. The cat must also stop its ball at the cone, so it copies every turn with its head up.",
        ],
        de: [
          "Katze mit Ball",
          "Beide dribbeln. Auch die Katze muss ihren Ball am Hütchen stoppen und deshalb jede Wende mit erhobenem Kopf mitmachen.",
        ],
        redraw: "-them run; them 48,16* 54,62*; dribble 48,16 28,16",
      },
      {
        en: [
          "Cheese in the larder",
          "Put a mini goal 6 m behind the cat. Once it has shaken the cat off, the mouse may cross the line anywhere and shoot; the cat chases.",
        ],
        de: [
          "Käse in der Kammer",
          "6 m hinter der Katze steht ein Minitor. Hat die Maus die Katze abgeschüttelt, darf sie die Linie überall überqueren und schießen; die Katze setzt nach.",
        ],
        redraw:
          "grid; cone 8,56 42,56 58,56 92,56; line 11,56 39,56; line 61,56 89,56; mini 25,8 75,8; us 25,70* 75,70*; them 30,44 75,44; dribble 25,70 14,62 15,38; shot 15,35 24,11",
      },
    ],
  },
  {
    id: "sharks-and-fish",
    role: "main",
    focus: "oneVsOne",
    ages: [6, 10],
    players: [4, 24],
    minutes: [6, 10, 20],
    title: ["Sharks and fish", "Haie und Fische"],
    setUp: [
      "Mark a sea 20 m long and 12 m wide (25 m wide from 12 children) with a safe beach at each end. One child in four is a shark in the middle; the others are fish with a ball each.",
      "Ein Meer von 20 m Länge und 12 m Breite (ab 12 Kindern 25 m) mit einem sicheren Strand an jedem Ende markieren. Jedes vierte Kind ist Hai in der Mitte, die anderen sind Fische mit je einem Ball.",
    ],
    rules: [
      "On your call the fish dribble to the other beach and score a point. A shark that wins a ball and dribbles it to a beach becomes a fish, and the fish becomes a shark. Nobody is out.",
      "Auf dein Kommando dribbeln die Fische zum anderen Strand und bekommen einen Punkt. Ein Hai, der einen Ball erobert und an einen Strand dribbelt, wird zum Fisch, der Fisch zum Hai. Niemand scheidet aus.",
    ],
    coaching: [
      "Go slowly towards the shark, then quickly past it. Keep the ball on the foot away from the shark. Look for open water.",
      "Langsam auf den Hai zu, schnell an ihm vorbei. Den Ball am Fuß führen, der vom Hai weg ist. Freies Wasser suchen.",
    ],
    diagram:
      "grid; zone 4,8 16,92 84,8 96,92; us 10,24* 34,52* 10,78*; them 54,50; dribble 34,52 46,68 86,68; dribble 10,24 50,22; run 54,50 44,50",
    progressions: [
      {
        en: [
          "Coral reefs",
          "Mark two small reefs where a fish is safe for a count of three. Use them to wait until the shark looks elsewhere.",
        ],
        de: [
          "Korallenriffe",
          "Zwei kleine Riffe markieren, in denen ein Fisch bis drei sicher ist. Dort warten, bis der Hai woanders hinschaut.",
        ],
        redraw: "zone 44,12 58,30 62,60 76,78",
      },
      {
        en: [
          "Two hunting grounds",
          "Split the sea into two strips with at least one shark in each. Fish have to beat one, get the ball under control again, and beat the next.",
        ],
        de: [
          "Zwei Reviere",
          "Das Meer in zwei Streifen mit je mindestens einem Hai teilen. Die Fische müssen einen ausspielen, den Ball wieder einfangen und den nächsten schlagen.",
        ],
        redraw:
          "-us them dribble run; line 50,8 50,92; us 10,30* 10,70*; them 36,44 68,60; dribble 10,70 40,68 62,36 86,36",
      },
      {
        en: [
          "Brave fish",
          "Fish pick a shark and dribble straight at it. Getting past with a trick that they have named beforehand earns three points.",
        ],
        de: [
          "Mutige Fische",
          "Die Fische suchen sich einen Hai aus und dribbeln direkt auf ihn zu. Wer ihn mit einem vorher angesagten Trick ausspielt, bekommt drei Punkte.",
        ],
      },
      {
        en: [
          "Shark's larder",
          "Put a mini goal on each side of the sea. A shark has to score there with a stolen ball, and the fish may fight to get it back.",
        ],
        de: [
          "Vorratskammer",
          "An jeder Seite des Meeres steht ein Minitor. Der Hai muss den erbeuteten Ball dort versenken, und der Fisch darf ihn sich zurückholen.",
        ],
        redraw: "mini 50,6 50,94",
      },
    ],
  },
  {
    id: "numbers-game",
    role: "main",
    focus: "oneVsOne",
    ages: [6, 12],
    players: [4, 24],
    minutes: [6, 12, 20],
    title: ["Numbers game", "Nummernwettlauf"],
    setUp: [
      "One 18 × 14 m pitch with two mini goals for every 4 to 8 children. Two teams wait beside their own goals, numbered from 1; in a smaller team one child has two numbers. A caller with the balls stands at halfway: you, a parent or a resting child.",
      "Pro 4 bis 8 Kinder ein Feld von 18 × 14 m mit zwei Minitoren. Zwei durchnummerierte Teams warten neben ihren Toren; im kleineren Team hat ein Kind zwei Nummern. An der Mittellinie steht ein Ansager mit den Bällen: du, ein Elternteil oder ein pausierendes Kind.",
    ],
    rules: [
      "Call a number and roll a ball in. Those two run on and play 1 v 1 until a goal, an out or 20 seconds. Call the next number while they are still playing, so that nobody waits long.",
      "Eine Nummer rufen und einen Ball einrollen. Die beiden spielen 1 gegen 1 bis zum Tor, Aus oder 20 Sekunden. Die nächste Nummer schon rufen, während sie noch spielen, damit niemand lange wartet.",
    ],
    coaching: [
      "First to the ball: take it away from your opponent. Second to it: get between ball and goal. Dare to try a trick.",
      "Wer zuerst am Ball ist, nimmt ihn vom Gegner weg mit. Wer Zweiter ist, stellt sich zwischen Ball und Tor. Trau dich, einen Trick zu probieren.",
    ],
    diagram:
      "grid; area 10,10 90,86; mini 10,48 90,48; coach 50,94*; us 1@4,28 2@4,70; them 1@96,28 2@96,70; pass 50,94 50,50; run 4,28 44,44; run 96,28 56,44",
    progressions: [
      {
        en: [
          "Round the goal",
          "Players must run round the opponents' goal before they come on, so they meet the ball facing their own goal and have to turn.",
        ],
        de: [
          "Ums Tor herum",
          "Die Spieler umlaufen erst das gegnerische Tor. Sie erreichen den Ball mit Blick zum eigenen Tor und müssen sich drehen.",
        ],
        redraw: "-run; run 4,28 84,20 99,44 90,62 58,52",
      },
      {
        en: [
          "Call for help",
          "A player who is stuck may shout a team-mate's number once. That makes it 2 v 1 until the opponent calls too; a goal scored alone counts double.",
        ],
        de: [
          "Hilfe rufen",
          "Wer feststeckt, darf einmal die Nummer eines Mitspielers rufen. Dann heißt es 2 gegen 1, bis auch der Gegner ruft; ein Tor im Alleingang zählt doppelt.",
        ],
        redraw: "run 4,70 36,68",
      },
      {
        en: [
          "Any goal",
          "Both players may score in either goal. Head for one, and turn for the other when your opponent cuts you off.",
        ],
        de: [
          "Jedes Tor zählt",
          "Beide dürfen auf beide Tore schießen. Auf eines zudribbeln und zum anderen abdrehen, wenn der Gegner den Weg zustellt.",
        ],
      },
      {
        en: [
          "Two balls in a row",
          "After the first ball, roll a second to the child who lost. The winner has to switch at once from celebrating to defending.",
        ],
        de: [
          "Revanche sofort",
          "Nach dem ersten Ball rollst du dem Verlierer einen zweiten zu. Der Sieger muss sofort vom Jubeln aufs Verteidigen umschalten.",
        ],
        redraw: "ball 42,94",
      },
    ],
  },
  {
    id: "gatekeepers",
    role: "main",
    focus: "oneVsOne",
    ages: [6, 11],
    players: [4, 24],
    minutes: [6, 12, 20],
    title: ["Gatekeepers", "Torwächter"],
    setUp: [
      "Scatter 4 m wide gates over 25 × 20 m, or 35 × 30 m from 13 children. One child in three guards a gate; leave one gate empty for beginners. Everyone else has a ball.",
      "Auf 25 × 20 m (ab 13 Kindern 35 × 30 m) 4 m breite Hütchentore verteilen. Jedes dritte Kind bewacht ein Tor; für Anfänger bleibt eines frei. Alle anderen haben einen Ball.",
    ],
    rules: [
      "Dribble through as many gates as you can, never the same one twice running. A guarded gate is worth two points. Guards move only along their line and poke balls away. Change guards every 90 seconds.",
      "Durch möglichst viele Tore dribbeln, nie zweimal nacheinander durch dasselbe. Ein bewachtes Tor zählt zwei Punkte. Wächter bewegen sich nur auf ihrer Linie und spitzeln Bälle weg. Alle 90 Sekunden wechseln.",
    ],
    coaching: [
      "Aim at one cone to pull the guard over, then go by the other. Make the move two steps away. Speed up through the gate.",
      "Auf ein Hütchen zudribbeln, um den Wächter zu locken, und am anderen vorbeiziehen. Die Finte zwei Schritte vorher ansetzen. Mit Tempo durchs Tor.",
    ],
    diagram:
      "grid; area 4,6 96,94; cone 16,30 38,30 60,40 82,40 40,78 62,78; them 23,30 75,40; us 24,60* 76,72* 30,88*; dribble 24,60 22,44 33,36 33,16; dribble 76,72 78,54 65,46 65,26",
    progressions: [
      {
        en: [
          "Guard steps out",
          "Guards may come three steps off their line to tackle. Knock the ball into the space behind them and run.",
        ],
        de: [
          "Der Wächter kommt raus",
          "Wächter dürfen zum Angreifen drei Schritte von der Linie weg. Den Ball in den Raum hinter ihnen legen und hinterherlaufen.",
        ],
        redraw: "-them; them 16,42 84,52",
      },
      {
        en: [
          "Triangle gates",
          "Make each gate a triangle of cones with one guard inside. Dribble in through one side and out through another.",
        ],
        de: [
          "Dreieckstore",
          "Jedes Tor wird zum Hütchendreieck mit einem Wächter darin. Über eine Seite hinein- und über eine andere hinausdribbeln.",
        ],
        redraw:
          "-them dribble; cone 27,8 71,16 51,56; them 24,21 74,31; dribble 24,60 32,28 42,14; dribble 76,72 66,38 56,24",
      },
      {
        en: [
          "Steal the job",
          "A guard who wins a ball keeps it and becomes a dribbler. The loser may chase until the guard gets through any gate, and otherwise takes over.",
        ],
        de: [
          "Rollenklau",
          "Ein Wächter, der einen Ball erobert, wird zum Dribbler. Der Verlierer darf nachsetzen, bis der andere durch ein Tor ist, und übernimmt sonst die Wache.",
        ],
      },
      {
        en: [
          "One guard, two gates",
          "Each guard looks after two gates 5 m apart. Race towards one, turn sharply and beat the guard to the other.",
        ],
        de: [
          "Ein Wächter, zwei Tore",
          "Jeder Wächter bewacht zwei Tore im Abstand von 5 m. Auf eines zustarten, scharf abkappen und vor dem Wächter am anderen sein.",
        ],
        redraw:
          "-cone them us dribble; gate 20,30 48,30 60,60 86,60; them 27,38 78,68; us 22,70* 72,88*; dribble 22,70 18,52 48,46 48,20",
      },
    ],
  },
  {
    id: "king-of-the-ring",
    role: "main",
    focus: "oneVsOne",
    ages: [6, 12],
    players: [4, 24],
    minutes: [6, 10, 20],
    title: ["King of the ring", "König im Ring"],
    setUp: [
      "Mark a ring 10 m across for every 4 to 8 children, each with a ball. Put a gate 3 m outside it.",
      "Pro 4 bis 8 Kinder einen Kreis von 10 m Durchmesser markieren, jedes Kind hat einen Ball. 3 m außerhalb steht ein Hütchentor.",
    ],
    rules: [
      "Protect your ball and poke the others out of the ring, a point for each, but only with your own ball close by. If yours goes out, fetch it and dribble back in through the gate. Play rounds of a minute.",
      "Den eigenen Ball schützen und die anderen aus dem Ring spitzeln; das zählt einen Punkt, aber nur mit dem eigenen Ball in Reichweite. Wer seinen verliert, holt ihn und dribbelt durchs Tor zurück. Runden von einer Minute.",
    ],
    coaching: [
      "Put your body between ball and attacker. Stay away from the edge. Attack when someone's ball is away from their foot.",
      "Den Körper zwischen Ball und Angreifer stellen. Vom Rand wegbleiben. Angreifen, wenn einem anderen der Ball vom Fuß springt.",
    ],
    diagram:
      "grid; cone 44,8 66,20 76,50 66,80 44,92 22,80 12,50 22,20; sideGate 90,50; us 32,34* 56,36* 32,68* 56,66*; dribble 32,34 22,50; dribble 56,66 44,54; dribble 56,36 44,22",
    progressions: [
      {
        en: [
          "Shrinking kingdom",
          "Every 20 seconds you move the cones inwards. With no room to run, children have to shield and turn on the spot.",
        ],
        de: [
          "Das Reich schrumpft",
          "Alle 20 Sekunden rückst du die Hütchen nach innen. Ohne Platz zum Weglaufen müssen die Kinder abschirmen und auf der Stelle drehen.",
        ],
        redraw: "-cone; cone 44,16 64,24 70,50 64,76 44,84 24,78 18,50 24,24",
      },
      {
        en: [
          "One ball short",
          "Take one ball away. Nobody kicks balls out any more: whoever has none must win one and keep it. Who has a ball at the whistle?",
        ],
        de: [
          "Ein Ball zu wenig",
          "Ein Ball kommt weg. Es wird nicht mehr hinausgespitzelt: Wer keinen hat, muss einen erobern und behalten. Wer hat beim Pfiff einen Ball?",
        ],
        redraw: "-us dribble; us 32,34* 56,36* 32,68*; them 54,66; run 54,66 40,68; dribble 32,68 22,52",
      },
      {
        en: [
          "The throne",
          "Mark a small square in the centre. Stopping your ball there for a count of three wins three points, and everyone will try to prevent it.",
        ],
        de: [
          "Der Thron",
          "In der Mitte ein kleines Quadrat markieren. Wer seinen Ball dort bis drei hält, bekommt drei Punkte, und alle wollen das verhindern.",
        ],
        redraw: "zone 38,42 50,58",
      },
      {
        en: [
          "King and knight",
          "Play in pairs. The king dribbles, and the knight, without a ball, attacks other kings. They swap when their ball goes out.",
        ],
        de: [
          "König und Ritter",
          "Paarweise spielen. Der König dribbelt, sein Ritter greift ohne Ball andere Könige an. Geht der eigene Ball ins Aus, tauschen sie.",
        ],
        redraw:
          "-us dribble; us 30,36* 52,74; them 58,60* 46,26; run 46,26 37,40; run 52,74 56,66; dribble 30,36 22,56",
      },
    ],
  },
  {
    id: "cops-and-robbers",
    role: "main",
    focus: "oneVsOne",
    ages: [6, 12],
    players: [4, 24],
    minutes: [6, 12, 20],
    title: ["Cops and robbers", "Räuber und Gendarm"],
    setUp: [
      "One 18 m lane with a mini goal at the end for every 4 to 6 children (up to 7). The robber starts with a ball, and the cop 2 m behind and to one side.",
      "Pro 4 bis 6 Kinder (bis zu 7) eine 18 m lange Bahn mit einem Minitor am Ende. Der Räuber startet mit Ball, der Gendarm 2 m seitlich dahinter.",
    ],
    rules: [
      "The robber's first touch starts the chase. Score from inside the last 5 m before the cop gets the ball. No tackling from behind: the cop has to get alongside. Walk back outside and swap roles as the next pair goes.",
      "Der erste Kontakt des Räubers startet die Jagd. Er will aus den letzten 5 m treffen, bevor der Gendarm den Ball hat. Kein Angriff von hinten: Der Gendarm muss auf gleiche Höhe kommen. Außen zurückgehen und tauschen, während das nächste Paar startet.",
    ],
    coaching: [
      "Make the first touch a big one, with the laces. Run across the cop's path. Take a smaller touch before you shoot.",
      "Den ersten Kontakt weit mit dem Spann setzen. Dem Gendarmen den Weg kreuzen. Vor dem Schuss den Ball kürzer führen.",
    ],
    diagram:
      "grid; area 26,22 94,78; zone 74,22 94,78; mini 94,50; us 30,44* 6,40*; them 20,60 6,60; dribble 30,44 76,50; run 20,60 66,60; shot 78,50 92,50",
    progressions: [
      {
        en: [
          "Double back",
          "Add a getaway gate near the start. When the cop catches up, the robber may stop, turn and escape through it for a point.",
        ],
        de: [
          "Haken schlagen",
          "Nahe dem Start steht ein Fluchttor. Holt der Gendarm auf, darf der Räuber stoppen, wenden und für einen Punkt hindurch entkommen.",
        ],
        redraw: "-dribble shot; sideGate 40,30; dribble 30,44 66,46 64,32 32,30",
      },
      {
        en: [
          "The snatch",
          "The cop stands with a foot beside the ball, facing away from goal. The robber strolls past, snatches it at any moment and runs.",
        ],
        de: [
          "Der Diebstahl",
          "Der Gendarm steht mit dem Rücken zum Tor neben dem Ball. Der Räuber schlendert vorbei, schnappt ihn sich irgendwann und startet.",
        ],
        redraw:
          "-us them dribble run; us 22,44 6,40*; them 36,58 6,60; ball 33,46; dribble 36,45 76,50; run 36,58 66,60",
      },
      {
        en: [
          "Roadblock",
          "The cop now starts at the side, level with halfway, and cuts across. The robber chooses between outrunning the cop and cutting behind.",
        ],
        de: [
          "Straßensperre",
          "Der Gendarm startet seitlich auf halber Höhe und schneidet den Weg ab. Der Räuber wählt: davonlaufen oder hinter ihm kreuzen.",
        ],
        redraw: "-them run; them 56,82 6,60; run 56,82 64,56",
      },
      {
        en: [
          "Two hideouts",
          "Use two goals, wide apart. The robber heads for one and may change to the other when the cop has committed.",
        ],
        de: [
          "Zwei Verstecke",
          "Zwei Tore weit auseinander aufstellen. Der Räuber steuert eines an und darf zum anderen wechseln, wenn sich der Gendarm festgelegt hat.",
        ],
        redraw:
          "-mini dribble shot run; mini 94,32 94,68; dribble 30,44 60,58 76,34; run 20,60 66,70; shot 78,33 92,32",
      },
    ],
  },
];
