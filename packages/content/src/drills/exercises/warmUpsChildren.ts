import type { Exercise } from "../exercise";

export const WARM_UPS_CHILDREN: Exercise[] = [
  {
    id: "passing-gates",
    role: "warmUp",
    focus: "circulation",
    ages: [6, 20],
    players: [4, 24],
    minutes: [5, 10, 20],
    title: ["Passing gates", "Passtore"],
    setUp: [
      "Scatter 2 m cone gates over 25 × 20 m, two more gates than pairs; use 35 × 30 m from 14 players. One ball a pair, and one trio if numbers are odd.",
      "Auf 25 × 20 m (ab 14 Spielern 35 × 30 m) 2 m breite Hütchentore verteilen, zwei mehr als Paare. Ein Ball pro Paar, bei ungerader Zahl eine Dreiergruppe.",
    ],
    rules: [
      "Pairs score by passing through a gate to each other, then move on to a different gate. Play rounds of 90 seconds, a little faster each time, and try to beat your own score.",
      "Ein Pass durch ein Tor zum Partner zählt einen Punkt, danach geht es zu einem anderen Tor. Runden von 90 Sekunden mit steigendem Tempo spielen und den eigenen Rekord jagen.",
    ],
    coaching: [
      "Point the standing foot at the gate. Pass with the inside of the foot, ankle firm. Look for the next free gate while the ball rolls.",
      "Das Standbein zeigt zum Tor. Mit der Innenseite und festem Fußgelenk passen. Schon das nächste freie Tor suchen, während der Ball rollt.",
    ],
    diagram:
      "grid; area 6,6 94,94; gate 26,32 72,68 28,76; sideGate 66,26; us 26,50* 26,14 72,84* 72,52; pass 26,50 26,14; pass 72,84 72,52; run 26,14 52,22",
    progressions: [
      {
        en: [
          "Through and around",
          "The receiver returns the ball round the outside of the gate, and the passer moves across to meet it. Only then is the point won.",
        ],
        de: [
          "Durch und außen herum",
          "Der Empfänger spielt außen am Tor vorbei zurück, der Passgeber läuft dem Ball entgegen. Erst dann zählt der Punkt.",
        ],
        redraw: "-run; pass 26,14 44,44; run 26,50 42,50",
      },
      {
        en: [
          "Silent partner",
          "Nobody may speak. The player without the ball picks the gate by running behind it, and the dribbler has to notice and follow.",
        ],
        de: [
          "Stummer Partner",
          "Niemand darf sprechen. Der Spieler ohne Ball wählt das Tor, indem er dahinter läuft; der Dribbler muss es erkennen und folgen.",
        ],
      },
      {
        en: [
          "Gate closers",
          "One pair puts its ball away and closes gates by standing in them, without tackling. The others turn away to an open gate. Swap each round.",
        ],
        de: [
          "Torsperrer",
          "Ein Paar legt den Ball weg und sperrt Tore, indem es sich hineinstellt, ohne anzugreifen. Die anderen drehen zu einem freien Tor ab. Jede Runde wechseln.",
        ],
        redraw: "-us pass run; us 26,52* 80,26; them 26,32 72,68; dribble 26,52 52,28; pass 54,26 80,26",
      },
      {
        en: [
          "Ball robbers",
          "Half the pairs start without a ball and try to win one. Whoever has a ball collects gates; whoever loses it hunts another.",
        ],
        de: [
          "Ballräuber",
          "Die Hälfte der Paare beginnt ohne Ball und versucht, einen zu erobern. Wer einen Ball hat, sammelt Tore; wer ihn verliert, geht selbst auf die Jagd.",
        ],
        redraw: "-us pass run; us 26,50* 26,14; them 48,56 48,24; pass 26,50 26,14; run 48,56 34,54",
      },
    ],
  },
  {
    id: "traffic-lights",
    role: "warmUp",
    focus: "firstTouch",
    ages: [6, 9],
    players: [4, 24],
    minutes: [5, 10, 20],
    title: ["Traffic lights", "Ampelspiel"],
    setUp: [
      "Mark a town of 15 × 15 m, or 25 × 20 m from 13 children. Everyone has a ball as their car. You hold a red, a yellow and a green bib.",
      "Eine Stadt von 15 × 15 m markieren, ab 13 Kindern 25 × 20 m. Jedes Kind hat einen Ball als Auto. Du hältst ein rotes, ein gelbes und ein grünes Leibchen.",
    ],
    rules: [
      "The children dribble without crashing. Green means drive fast, yellow means tap the ball between the feet on the spot, and red means stop it with the sole. Call the colours at first, then only hold them up.",
      "Die Kinder dribbeln unfallfrei durcheinander. Grün heißt schnell fahren, Gelb den Ball auf der Stelle zwischen den Füßen pendeln, Rot mit der Sohle stoppen. Die Farben erst rufen, später nur noch hochhalten.",
    ],
    coaching: [
      "Small touches keep the car close enough to brake. Peek up between touches. Drive where the road is empty.",
      "Mit kleinen Kontakten bleibt das Auto nah genug zum Bremsen. Zwischen den Kontakten aufschauen. Dorthin fahren, wo die Straße frei ist.",
    ],
    diagram:
      "grid; area 12,8 88,92; coach 4,50; us 26,36* 66,26* 36,80* 72,72*; dribble 26,36 46,20; dribble 66,26 78,50; dribble 36,80 22,58; dribble 72,72 50,54",
    progressions: [
      {
        en: [
          "Roundabouts",
          "Scatter cones. When you wave a bib in a circle, everyone drives round the nearest free cone with the outside of the foot.",
        ],
        de: [
          "Kreisverkehr",
          "Hütchen verteilen. Lässt du ein Leibchen kreisen, umrundet jedes Kind das nächste freie Hütchen mit der Außenseite.",
        ],
        redraw: "-dribble; cone 48,28 52,62 24,60 80,46; dribble 36,80 58,72 61,56 50,48 42,58",
      },
      {
        en: [
          "Car swap",
          "On red, leave your ball where it is, run to somebody else's and drive it away in a new direction with your first touch.",
        ],
        de: [
          "Autotausch",
          "Bei Rot den eigenen Ball liegen lassen, zu einem anderen laufen und ihn mit dem ersten Kontakt in eine neue Richtung mitnehmen.",
        ],
        redraw: "-dribble; run 26,36 36,72; run 36,80 70,66; run 72,72 72,30; run 66,26 35,31",
      },
      {
        en: [
          "Speed bumps",
          "On yellow, pick the ball up, drop it, and take it on with the foot straight after the bounce.",
        ],
        de: [
          "Bodenwellen",
          "Bei Gelb den Ball aufheben, fallen lassen und direkt nach dem Aufspringen mit dem Fuß mitnehmen.",
        ],
      },
      {
        en: [
          "Police patrol",
          "One child in five is a police officer without a ball, and takes any ball that rolls more than a step from its driver. The two then swap jobs.",
        ],
        de: [
          "Polizeistreife",
          "Jedes fünfte Kind ist Polizist ohne Ball und schnappt sich Bälle, die mehr als einen Schritt wegrollen. Danach tauschen beide die Rollen.",
        ],
        redraw:
          "-us dribble; us 26,36* 66,26* 36,80*; them 60,60; dribble 26,36 46,20; dribble 36,80 22,58; run 60,60 66,36",
      },
    ],
  },
  {
    id: "fox-tails",
    role: "warmUp",
    focus: "oneVsOne",
    ages: [6, 11],
    players: [4, 24],
    minutes: [5, 8, 20],
    title: ["Fox tails", "Fuchsschwanzjagd"],
    setUp: [
      "Use 15 × 15 m, or 25 × 20 m from 13 children. Everyone has a ball and tucks a bib into the back of their shorts as a tail. Keep spare bibs with you.",
      "Feld von 15 × 15 m, ab 13 Kindern 25 × 20 m. Jedes Kind hat einen Ball und steckt sich ein Leibchen als Schwanz hinten in die Hose. Ersatzleibchen bereithalten.",
    ],
    rules: [
      "Dribble and pull other foxes' tails while guarding your own. A steal counts only with your ball at your feet. Nobody is out: fetch a new tail from the coach and carry on. Count tails after each minute.",
      "Dribbeln, anderen Füchsen den Schwanz klauen und den eigenen schützen. Das zählt nur mit dem Ball am Fuß. Niemand scheidet aus: beim Trainer einen neuen Schwanz holen und weiterspielen. Nach jeder Minute zählen.",
    ],
    coaching: [
      "Look over your shoulder. Bend the knees for sharp turns. Escape by changing speed, and never hold or push.",
      "Über die Schulter schauen. Für enge Wendungen in die Knie gehen. Mit Tempowechseln entkommen, nie halten oder schubsen.",
    ],
    diagram:
      "grid; area 12,8 88,92; coach 4,50; us 30,34* 48,26* 40,76* 70,66*; dribble 48,26 74,18; dribble 30,34 44,46; dribble 40,76 62,76; dribble 70,66 78,42",
    progressions: [
      {
        en: [
          "Fox holes",
          "Mark two small dens in which a fox is safe. As soon as another fox dribbles in, the first has to leave.",
        ],
        de: [
          "Fuchsbau",
          "Zwei kleine Baue markieren, in denen ein Fuchs sicher ist. Sobald ein anderer hineindribbelt, muss der erste hinaus.",
        ],
        redraw: "zone 14,62 30,88 70,10 86,34",
      },
      {
        en: [
          "The hunter",
          "One child in four hunts without a ball and is much quicker. Foxes need feints to get away; a caught fox hands over the ball and hunts.",
        ],
        de: [
          "Der Jäger",
          "Jedes vierte Kind jagt ohne Ball und ist damit viel schneller. Die Füchse brauchen Finten; wer gefangen wird, gibt den Ball ab und jagt.",
        ],
        redraw: "-us dribble; us 28,30* 66,26* 70,70*; them 40,66; run 40,66 62,70; dribble 70,70 80,46",
      },
      {
        en: [
          "Two packs",
          "Play in two teams. Stolen tails must be dribbled to your pack's corner, and can be snatched back from your hand on the way.",
        ],
        de: [
          "Zwei Rudel",
          "Zwei Teams bilden. Erbeutete Schwänze werden in die eigene Ecke gedribbelt und dürfen unterwegs aus der Hand zurückgeklaut werden.",
        ],
        redraw:
          "-us dribble; zone 12,68 28,92 72,8 88,32; us 44,62* 36,26*; them 60,54* 66,80*; dribble 44,62 22,80; dribble 60,54 80,22",
      },
      {
        en: [
          "Fox duel",
          "Pair up with one ball between two. The fox with the ball keeps it for 20 seconds while the other tries to take either tail or ball.",
        ],
        de: [
          "Fuchsduell",
          "Paare mit nur einem Ball bilden. Der Fuchs am Ball behauptet ihn 20 Sekunden, der andere will den Schwanz oder den Ball erobern.",
        ],
        redraw: "-us dribble; us 36,32* 66,70*; them 26,40 56,78; dribble 36,32 56,24; dribble 66,70 78,48",
      },
    ],
  },
  {
    id: "clear-the-garden",
    role: "warmUp",
    focus: "goals",
    ages: [6, 9],
    players: [4, 24],
    minutes: [5, 10, 20],
    title: ["Clear the garden", "Haltet den Garten sauber"],
    setUp: [
      "Split 20 × 15 m (30 × 20 m from 13 children) into two gardens with a 4 m hedge between them that nobody enters. One team in each garden and a ball for every child; uneven teams are fine.",
      "20 × 15 m (ab 13 Kindern 30 × 20 m) in zwei Gärten teilen, dazwischen eine 4 m breite Hecke, die niemand betritt. Je ein Team pro Garten, ein Ball pro Kind; ungleiche Teams sind kein Problem.",
    ],
    rules: [
      "On your call everyone shoots balls along the ground into the other garden, and sends back whatever arrives. Stop after a minute: the team with fewer balls wins the round.",
      "Auf dein Kommando schießen alle die Bälle flach in den anderen Garten und schicken zurück, was ankommt. Nach einer Minute stoppen: Das Team mit weniger Bällen gewinnt die Runde.",
    ],
    coaching: [
      "Take a little run-up. Kick with the laces, not the toe. Aim for an empty patch, and keep the ball below the knee.",
      "Einen kleinen Anlauf nehmen. Mit dem Spann schießen, nicht mit der Pike. Auf eine freie Stelle zielen und unter Kniehöhe bleiben.",
    ],
    diagram:
      "grid; area 6,10 94,90; zone 43,10 57,90; us 24,30* 28,70*; them 76,46* 74,80*; shot 30,26 80,24; shot 76,46 18,50",
    progressions: [
      {
        en: [
          "Garden gates",
          "Put three wide gates in the hedge. Balls may cross only through a gate, so dribble into line before you shoot.",
        ],
        de: [
          "Gartentore",
          "Drei breite Tore in die Hecke stellen. Bälle dürfen nur durch ein Tor hinüber, also erst in Position dribbeln und dann schießen.",
        ],
        redraw: "sideGate 50,25 50,48 50,74",
      },
      {
        en: [
          "Into the shed",
          "Stand two mini goals at the back of each garden. A ball shot into one stays there and counts against that garden, so defend them too.",
        ],
        de: [
          "Ab in den Schuppen",
          "Hinten in jedem Garten stehen zwei Minitore. Ein versenkter Ball bleibt liegen und zählt gegen diesen Garten, also auch die Tore verteidigen.",
        ],
        redraw: "-shot; mini 6,30 6,66 94,30 94,66; shot 30,26 92,30; shot 76,46 8,64",
      },
      {
        en: [
          "Giant pumpkin",
          "Lay a big light ball in the hedge. Shoot at it to drive it into the other garden; no feet may touch it.",
        ],
        de: [
          "Riesenkürbis",
          "Ein großer, leichter Ball liegt in der Hecke. Durch Treffer soll er in den anderen Garten rollen; mit dem Fuß darf ihn niemand berühren.",
        ],
        redraw: "-shot; ball 50,52; shot 33,65 47,55; shot 76,46 54,51",
      },
      {
        en: [
          "Gardener's mate",
          "Nobody may shoot a ball that they stopped. Stop it, roll it to a team-mate with your sole, and they strike it as it moves.",
        ],
        de: [
          "Gärtnergehilfe",
          "Wer einen Ball stoppt, darf ihn nicht selbst schießen. Mit der Sohle für einen Mitspieler auflegen, der den rollenden Ball schießt.",
        ],
        redraw: "-shot; pass 28,70 30,46; run 24,30 26,46; shot 33,44 88,28",
      },
    ],
  },
  {
    id: "treasure-hunt",
    role: "warmUp",
    focus: "oneVsOne",
    ages: [6, 11],
    players: [4, 24],
    minutes: [5, 10, 20],
    title: ["Treasure hunt", "Schatzräuber"],
    setUp: [
      "Mark a 3 m ship in each corner of a 20 × 20 m sea, and share the children among the four ships. Pile all the balls, at least two a child if you can, on an island in the middle.",
      "In jeder Ecke eines 20 × 20 m großen Meeres ein Schiff von 3 m markieren und die Kinder auf die vier Schiffe verteilen. Alle Bälle, möglichst zwei pro Kind, liegen auf einer Insel in der Mitte.",
    ],
    rules: [
      "Everyone runs at once and dribbles one ball at a time to their ship. When the island is empty, rob the other ships. No guarding and no hands. Count the treasure after 90 seconds.",
      "Alle starten gleichzeitig und dribbeln jeweils einen Ball zum eigenen Schiff. Ist die Insel leer, wird bei den anderen geräubert. Kein Bewachen, keine Hände. Nach 90 Sekunden die Schätze zählen.",
    ],
    coaching: [
      "Pull the ball away with the sole and turn. Take long touches in open water and short ones near the ship. Look for the richest ship.",
      "Den Ball mit der Sohle wegziehen und drehen. Auf offener See weit vorlegen, am Schiff eng führen. Das reichste Schiff suchen.",
    ],
    diagram:
      "grid; zone 6,6 22,26 78,6 94,26 6,74 22,94 78,74 94,94; ball 47,46 53,46 50,53 44,54 56,54; us A@32,34* C@68,68*; them B@76,28 D@24,72; dribble 32,34 15,17; dribble 68,68 86,85; run 76,28 58,42; run 24,72 40,58",
    progressions: [
      {
        en: [
          "Boarding party",
          "You may now tackle anyone who is carrying treasure across the sea. Dribblers keep their body between the robber and the ball.",
        ],
        de: [
          "Entern erlaubt",
          "Wer mit einem Schatz unterwegs ist, darf jetzt angegriffen werden. Die Dribbler bringen den Körper zwischen Räuber und Ball.",
        ],
        redraw: "-run; run 76,28 72,56; run 24,72 29,44",
      },
      {
        en: [
          "Sea monster",
          "You patrol round the island and kick loose balls back on to it. Children lure you to one side and escape on the other.",
        ],
        de: [
          "Seeungeheuer",
          "Du patrouillierst um die Insel und spielst versprungene Bälle zurück. Die Kinder locken dich auf eine Seite und entwischen auf der anderen.",
        ],
        redraw: "coach 50,26; run 50,26 41,28 38,42",
      },
      {
        en: [
          "Through the reef",
          "Put a gate between each pair of ships. Treasure counts only if it has passed through one of them on its way home.",
        ],
        de: [
          "Durchs Riff",
          "Zwischen je zwei Schiffen steht ein Hütchentor. Ein Schatz zählt nur, wenn er auf dem Heimweg durch eines davon gedribbelt wurde.",
        ],
        redraw:
          "-dribble; gate 14,50 86,50; sideGate 50,14 50,86; dribble 68,68 86,60 86,40; dribble 32,34 42,14 60,14",
      },
      {
        en: [
          "Ship's watch",
          "Each crew may post one guard in front of its ship. Robbers must beat the guard to get a ball out; crews of one choose between guarding and robbing.",
        ],
        de: [
          "Bordwache",
          "Jede Crew darf eine Wache vor ihr Schiff stellen. Räuber müssen mit dem Ball an ihr vorbei; wer allein ist, wählt zwischen Bewachen und Räubern.",
        ],
        redraw: "-us them run dribble; us A@86,18* C@74,72; them B@74,34 D@26,70; dribble 86,18 62,16 26,16",
      },
    ],
  },
  {
    id: "skittle-alley",
    role: "warmUp",
    focus: "goals",
    ages: [6, 11],
    players: [4, 24],
    minutes: [5, 10, 20],
    title: ["Skittle alley", "Kegelbahn"],
    setUp: [
      "Partners stand 10 m apart with one ball and three tall cones midway between them. Build the alleys side by side, 4 m apart; a trio takes turns at one end.",
      "Die Partner stehen mit einem Ball 10 m auseinander, in der Mitte drei hohe Hütchen. Die Bahnen mit 4 m Abstand nebeneinander aufbauen; zu dritt an einem Ende abwechseln.",
    ],
    rules: [
      "Shoot in turn to knock the skittles over. When all three are down, run in, stand them up and take one step further back. Which pair gets furthest apart?",
      "Abwechselnd schießen und die Kegel umwerfen. Liegen alle drei, hinlaufen, aufstellen und einen Schritt weiter zurückgehen. Welches Paar schafft den größten Abstand?",
    ],
    coaching: [
      "Look at the skittle, then at the ball. Hit the middle of the ball. Swing the leg through towards the target.",
      "Erst auf den Kegel, dann auf den Ball schauen. Den Ball in der Mitte treffen. Das Bein in Richtung Ziel durchschwingen.",
    ],
    diagram:
      "grid; cone 22,50 28,50 34,50 66,50 72,50 78,50; us 28,88* 28,12 72,12* 72,88; shot 28,88 28,56; shot 72,12 72,44",
    progressions: [
      {
        en: [
          "Drive-by",
          "Dribble across the end of the alley and shoot from the side while the ball is still moving, turning your hips to the skittles.",
        ],
        de: [
          "Im Vorbeifahren",
          "Quer zur Bahn dribbeln und den rollenden Ball aus der Drehung schießen, die Hüfte dreht zu den Kegeln.",
        ],
        redraw:
          "-us shot; us 8,86* 28,12 56,86* 72,12; dribble 8,86 28,84; shot 29,81 28,56; dribble 56,86 74,84; shot 75,81 72,56",
      },
      {
        en: [
          "Call your skittle",
          "Spread the skittles 2 m apart and name one before you shoot. If you hit it, run and carry it to your end. Who collects two?",
        ],
        de: [
          "Kegel ansagen",
          "Die Kegel 2 m auseinanderstellen und vor dem Schuss einen ansagen. Wer ihn trifft, holt ihn auf seine Seite. Wer hat zuerst zwei?",
        ],
        redraw: "-cone shot; cone 14,50 28,50 42,50 58,50 72,50 86,50; shot 28,88 16,55; shot 72,12 84,45",
      },
      {
        en: [
          "Moving skittle",
          "Take the cones away. One partner rolls a second ball slowly across the alley, and the other tries to hit it.",
        ],
        de: [
          "Rollender Kegel",
          "Die Hütchen kommen weg. Ein Partner rollt einen zweiten Ball langsam quer über die Bahn, der andere versucht, ihn zu treffen.",
        ],
        redraw:
          "-cone us shot; us 28,88* 8,46* 76,88* 56,46*; pass 8,46 38,46; shot 28,88 28,50; pass 56,46 88,46; shot 76,88 76,50",
      },
      {
        en: [
          "Skittle guard",
          "Spread the skittles over 6 m. One partner guards them, and the other dribbles to find a clear shot. Swap after each hit.",
        ],
        de: [
          "Kegelwächter",
          "Die Kegel auf 6 m verteilen. Ein Partner bewacht sie, der andere dribbelt, bis die Schussbahn frei ist. Nach jedem Treffer tauschen.",
        ],
        redraw:
          "-cone us shot; cone 12,26 26,26 40,26 60,26 74,26 88,26; them 28,44 74,44; us 30,84* 74,84*; dribble 30,84 14,62; shot 14,59 12,32",
      },
    ],
  },
];
