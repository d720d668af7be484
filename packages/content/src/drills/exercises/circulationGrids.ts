import type { Exercise } from "../exercise";

export const CIRCULATION_GRIDS: Exercise[] = [
  {
    id: "passing-diamond",
    role: "main",
    focus: "circulation",
    ages: [9, 20],
    players: [5, 24],
    minutes: [7, 12, 20],
    title: ["Passing diamond", "Passraute"],
    setUp: [
      "One cone diamond with 12 m sides (18 m from U14) for every 5 to 9 players. One player at each cone, the others at the start with the ball; double up at the far cone from seven.",
      "Pro 5 bis 9 Spieler eine Hütchenraute mit 12 m Seitenlänge (ab U14 18 m). Ein Spieler an jedem Hütchen, die übrigen mit Ball am Start; ab sieben auch die Spitze doppelt besetzen.",
    ],
    rules: [
      "Pass round the outside of the diamond and follow your pass. Treat each cone as an opponent: drop off it, receive on the far foot and play on. Change direction every three minutes and count laps without a mistake.",
      "Außen um die Raute passen und dem Pass nachlaufen. Jedes Hütchen ist ein Gegner: absetzen, mit dem fernen Fuß annehmen und weiterspielen. Alle drei Minuten die Richtung wechseln und fehlerfreie Runden zählen.",
    ],
    coaching: [
      "Move when the passer looks up, not earlier. Open your hips towards the next cone. Pass crisply and flat.",
      "Erst lösen, wenn der Passgeber aufschaut. Die Hüfte zum nächsten Hütchen öffnen. Scharf und flach passen.",
    ],
    diagram:
      "grid; cone 50,76 76,50 50,22 24,50; us A@50,88* 41,94 B@86,50 C@50,10 D@14,50; pass 50,88 86,50 50,10 14,50; run 50,88 74,80 86,62",
    progressions: [
      {
        en: [
          "Round the cone",
          "At each side cone, set the ball back to the passer, spin round the cone and take the return in your stride.",
        ],
        de: [
          "Ums Hütchen herum",
          "An den Seitenhütchen klatschen lassen, um das Hütchen herumstarten und den Rückpass im Lauf mitnehmen.",
        ],
        redraw: "-pass run; pass 50,88 86,50 62,62 68,32 50,10; run 50,88 59,65; run 86,50 84,34 72,29",
      },
      {
        en: [
          "Across the middle",
          "B sets the ball back and A plays straight to the far tip. C lays it off to D, who passes home.",
        ],
        de: [
          "Durch die Mitte",
          "B lässt klatschen, A spielt direkt auf die Spitze. C legt auf D ab, der zum Start zurückpasst.",
        ],
        redraw: "-pass run; pass 50,88 86,50 60,66 50,10 14,50 41,94; run 50,88 57,69",
      },
      {
        en: [
          "Chasing balls",
          "Start a second ball at the far tip at the same moment. Look behind you as soon as you have passed, as the next ball is on its way.",
        ],
        de: [
          "Zwei Bälle auf der Jagd",
          "An der Spitze startet gleichzeitig ein zweiter Ball. Direkt nach dem Pass umschauen, denn der nächste ist schon unterwegs.",
        ],
        redraw: "us 59,5; ball 45,14; pass 14,50 41,94",
        minPlayers: 6,
      },
      {
        en: [
          "Diamond with a thief",
          "One player goes inside and blocks passes. The others stay at their cones and choose freely between round and across. Swap on an interception.",
        ],
        de: [
          "Raute mit Dieb",
          "Ein Spieler geht nach innen und stellt Pässe zu. Die anderen bleiben an den Hütchen und wählen frei zwischen außen herum und quer. Nach Ballgewinn tauschen.",
        ],
        redraw: "-us pass run; us A@50,88* B@86,50 C@50,10 D@14,50; them 62,62; pass 50,88 14,50 50,10",
      },
    ],
  },
  {
    id: "four-against-two",
    role: "main",
    focus: "circulation",
    ages: [11, 20],
    players: [6, 24],
    minutes: [7, 15, 25],
    title: ["Four against two", "Vier gegen zwei"],
    setUp: [
      "One 12 × 10 m box for every six players, with a passer on each side and two defenders inside. Up to three extra players join as a central passer and a resting pair; four or five play against one defender in a box of their own. Keep spare balls close.",
      "Pro sechs Spieler ein Feld von 12 × 10 m, an jeder Seite ein Passspieler, innen zwei Verteidiger. Bis zu drei Übrige kommen als Zentrumsspieler und Pausenpaar dazu; vier oder fünf spielen im eigenen Feld gegen einen Verteidiger. Ersatzbälle bereitlegen.",
    ],
    rules: [
      "Eight passes in a row are a point, and so is any pass between the two defenders. Defenders score for every ball they win. They stay in for 90 seconds, then the next pair goes in.",
      "Acht Pässe in Folge zählen einen Punkt, ebenso jeder Pass durch die Schnittstelle der Verteidiger. Diese punkten mit jedem Ballgewinn. Sie bleiben 90 Sekunden innen, dann folgt das nächste Paar.",
    ],
    coaching: [
      "Short passes pull the defenders apart; then play between them. Side players drop level with the ball. The far player keeps moving into the gap.",
      "Kurze Pässe ziehen die Verteidiger auseinander, dann durch die Lücke spielen. Die Seitenspieler kommen auf Ballhöhe entgegen. Der ferne Spieler bewegt sich immer ins Passfenster.",
    ],
    diagram:
      "grid; area 20,12 80,88; us 50,88* 20,62 80,62 56,12; them 38,62 62,48; pass 50,88 80,62; pass 50,88 50,16",
    progressions: [
      {
        en: [
          "Through the pivot",
          "One passer moves inside, leaving a side empty for the others to fill. A point now needs a pass into the pivot and out to a different player.",
        ],
        de: [
          "Über den Sechser",
          "Ein Passspieler geht nach innen, die freie Seite besetzen die anderen im Wechsel. Ein Punkt braucht jetzt einen Pass ins Zentrum und weiter zu einem anderen Spieler.",
        ],
        redraw: "-us pass; us 50,88* 20,44 80,62 48,36; pass 50,88 48,36 20,44",
      },
      {
        en: [
          "Break for goal",
          "Put a mini goal 5 m outside two sides. Defenders who win the ball try to score, and the four close in at once to stop them.",
        ],
        de: [
          "Ausbruch aufs Tor",
          "5 m hinter zwei Seiten steht je ein Minitor. Nach Ballgewinn wollen die Verteidiger treffen, die vier schnüren sie sofort ein.",
        ],
        redraw: "mini 4,36 96,36; shot 62,48 94,37",
      },
      {
        en: [
          "Change sides",
          "After passing to a neighbour, swap places with the player opposite you. The two who stay must keep the ball until the shape is back.",
        ],
        de: [
          "Seitentausch",
          "Nach einem Pass zum Nachbarn mit dem Gegenüber den Platz tauschen. Die beiden anderen müssen den Ball halten, bis die Ordnung wieder steht.",
        ],
        redraw: "-pass; pass 50,88 80,62; run 50,88 46,16; run 56,12 54,78",
      },
      {
        en: [
          "End to end",
          "Stretch the box to 18 m. Score only by moving the ball from one end player to the other, who then attacks the opposite way.",
        ],
        de: [
          "Von Ende zu Ende",
          "Das Feld auf 18 m verlängern. Es punktet nur, wer den Ball von einem Stirnspieler zum anderen bringt; danach geht es in die Gegenrichtung.",
        ],
        redraw: "grid; area 8,24 92,76; us 8,50* 42,24 54,76 92,50; them 28,54 62,46; pass 8,50 42,24 92,50",
      },
    ],
  },
  {
    id: "moving-rondo",
    role: "main",
    focus: "circulation",
    ages: [10, 20],
    players: [5, 24],
    minutes: [7, 15, 25],
    title: ["Moving house", "Umzugs-Rondo"],
    setUp: [
      "Two 10 × 10 m boxes 5 m apart for every 5 to 9 players. Play 3 v 1 in one box with a team-mate waiting in the other; from seven players use two defenders.",
      "Pro 5 bis 9 Spieler zwei Felder von 10 × 10 m mit 5 m Abstand. In einem Feld 3 gegen 1, im anderen wartet ein Mitspieler; ab sieben Spielern mit zwei Verteidigern.",
    ],
    rules: [
      "After at least four passes, play to the waiting player. All but one attacker run across to support, and the defenders follow. Each move is a point. Whoever loses the ball swaps with a defender.",
      "Nach mindestens vier Pässen zum wartenden Spieler verlagern. Alle Angreifer bis auf einen rücken nach, die Verteidiger folgen. Jeder Umzug zählt einen Punkt. Wer den Ball verliert, tauscht mit einem Verteidiger.",
    ],
    coaching: [
      "Glance at the far box before you receive. Sprint across, then slow down into a wide position. The receiver protects the ball until help comes.",
      "Vor der Annahme ins andere Feld schauen. Hinübersprinten und dort breit anbieten. Der Empfänger sichert den Ball, bis Hilfe kommt.",
    ],
    diagram:
      "grid; box 4,22 42,78 58,22 96,78; us 8,50* 28,24 28,76 90,50; them 22,52; pass 8,50 28,24 90,50; run 28,76 68,74",
    progressions: [
      {
        en: [
          "Removal van",
          "The ball has to be dribbled across the gap instead of passed. Free one player on the near side to drive over.",
        ],
        de: [
          "Umzugswagen",
          "Der Ball muss über die Lücke gedribbelt statt gepasst werden. Dafür einen Spieler an der Innenseite freispielen.",
        ],
        redraw: "-pass; pass 8,50 28,24; dribble 28,24 50,34 68,34",
      },
      {
        en: [
          "Doorman",
          "One extra defender patrols the gap and cuts out the long pass. The waiting player moves to open a lane.",
        ],
        de: [
          "Türsteher",
          "Ein zusätzlicher Verteidiger bewacht die Lücke und fängt die Verlagerung ab. Der wartende Spieler öffnet durch Bewegung einen Passweg.",
        ],
        redraw: "them 50,54",
        minPlayers: 6,
      },
      {
        en: [
          "Set for the runner",
          "The waiting player may not hold the long pass, and has to lay it straight off to a team-mate who is arriving.",
        ],
        de: [
          "Ablage für den Nachrücker",
          "Der wartende Spieler darf die Verlagerung nicht halten, sondern legt direkt auf einen nachrückenden Mitspieler ab.",
        ],
        redraw: "pass 90,50 72,70",
      },
      {
        en: [
          "Three addresses",
          "Add a third box to make a triangle. The waiting player chooses either empty box and may change, so the others have to keep looking.",
        ],
        de: [
          "Drei Adressen",
          "Ein drittes Feld ergänzt die Anordnung zum Dreieck. Der wartende Spieler wählt eines der leeren Felder und darf wechseln; die anderen müssen sich ständig orientieren.",
        ],
        redraw:
          "grid; zone 32,56 68,96 6,4 40,42 60,4 94,42; us 50,94* 34,68 66,68 78,22; them 48,76; pass 50,94 66,68 78,22; run 34,68 64,36",
      },
    ],
  },
  {
    id: "three-team-transfer",
    role: "main",
    focus: "circulation",
    ages: [12, 20],
    players: [9, 24],
    minutes: [8, 18, 30],
    title: ["Three-team transfer", "Drei-Zonen-Verlagerung"],
    setUp: [
      "Divide 32 × 18 m into two end zones and a 6 m middle strip. Three teams of 3 to 5 take one zone each, with you feeding balls; from 18 players build two pitches. Teams may differ by one.",
      "32 × 18 m in zwei Außenzonen und einen 6 m breiten Mittelstreifen teilen. Drei Teams zu 3 bis 5 besetzen je eine Zone, du spielst Bälle ein; ab 18 Spielern zwei Felder. Die Teams dürfen um einen Spieler abweichen.",
    ],
    rules: [
      "An end team makes four passes, then plays along the ground to the far team for a point. The middle team sends in one presser (two against four or more) while the rest screen. A team that loses the ball goes into the middle.",
      "Ein Außenteam spielt vier Pässe und verlagert dann flach zum anderen, das gibt einen Punkt. Das mittlere Team schickt einen Jäger (gegen vier oder mehr zwei), der Rest stellt zu. Wer den Ball verliert, geht in die Mitte.",
    ],
    coaching: [
      "Use the full width to shift the screen. The far team moves into the gaps. Play across when you face forward and have time.",
      "Die ganze Breite nutzen, um den Riegel zu verschieben. Das ferne Team bewegt sich in die Lücken. Verlagern, wenn man mit Blick nach vorn Zeit hat.",
    ],
    diagram:
      "grid; area 4,12 96,88; zone 41,12 59,88; us 10,52* 28,20 28,80; them 24,52 50,44 50,70; neutral 72,22 90,50 74,80; pass 10,52 28,20 72,22",
    progressions: [
      {
        en: [
          "Over the top",
          "Only a lofted ball over the strip counts, and the far team must control it inside its zone. Set the ball back for the player who chips.",
        ],
        de: [
          "Über den Riegel",
          "Nur ein Flugball über den Streifen zählt, und das ferne Team muss ihn in seiner Zone kontrollieren. Für den Flugball zurücklegen.",
        ],
        redraw: "-pass; pass 28,20 10,52 72,22",
      },
      {
        en: [
          "Man in the gap",
          "One attacker moves into the strip among the screeners. A transfer that goes through this player counts double.",
        ],
        de: [
          "Spieler im Zwischenraum",
          "Ein Angreifer rückt in den Streifen zwischen die Verteidiger. Eine Verlagerung über ihn zählt doppelt.",
        ],
        redraw: "-us pass; us 10,52* 28,80 50,22; pass 10,52 50,22 90,50",
      },
      {
        en: [
          "Follow the transfer",
          "Whoever plays across runs over and joins the far team, which sends another player back. Both ends must keep rebuilding their shape.",
        ],
        de: [
          "Dem Pass nach",
          "Wer verlagert, läuft mit und verstärkt das ferne Team, das einen anderen Spieler zurückschickt. Beide Seiten müssen sich ständig neu ordnen.",
        ],
        redraw: "run 28,20 44,6 68,8; run 74,80 56,95 36,93",
      },
      {
        en: [
          "Pressers' prize",
          "Put a mini goal behind each end zone. The middle team gets out only by scoring after it wins the ball, so the losers can still press it back.",
        ],
        de: [
          "Lohn der Jäger",
          "Hinter jeder Außenzone steht ein Minitor. Das mittlere Team kommt nur frei, wenn es nach Ballgewinn trifft; Gegenpressing lohnt sich also.",
        ],
        redraw: "mini 2,32 98,32; shot 24,52 4,34",
      },
    ],
  },
  {
    id: "gate-possession",
    role: "main",
    focus: "circulation",
    ages: [8, 20],
    players: [4, 24],
    minutes: [7, 15, 25],
    title: ["Gate game", "Hütchentorspiel"],
    setUp: [
      "Use 20 × 20 m for up to 6 players and 35 × 30 m for up to 12; build two pitches for more. Scatter 2 m gates, two more than a team has players. Two teams, and any odd player is a joker.",
      "Bis 6 Spieler 20 × 20 m, bis 12 Spieler 35 × 30 m, darüber zwei Felder. 2 m breite Hütchentore verteilen, zwei mehr als ein Team Spieler hat. Zwei Teams, ein überzähliger Spieler ist Joker.",
    ],
    rules: [
      "Score by passing through any gate, from either side, to a team-mate. Keep the ball afterwards, but go to a different gate. Play rounds of four minutes.",
      "Ein Pass durch ein beliebiges Tor zum Mitspieler zählt, egal von welcher Seite. Der Ballbesitz bleibt, aber als Nächstes muss ein anderes Tor bespielt werden. Runden von vier Minuten.",
    ],
    coaching: [
      "When a gate is shut, go the other way. Run behind a gate as the passer looks up. Keep one player back as a safe pass.",
      "Ist ein Tor zu, in die andere Richtung spielen. Hinter das Tor starten, wenn der Passgeber aufschaut. Ein Spieler bleibt als sichere Anspielstation zurück.",
    ],
    diagram:
      "grid; area 6,6 94,94; gate 24,28 76,72 50,52; sideGate 70,24 26,76; us 24,48* 24,12 56,22; them 36,54 38,28 66,56; pass 24,48 24,12; run 56,22 82,22",
    progressions: [
      {
        en: [
          "Third player",
          "The point counts only once the receiver has passed on to a third player, or back to the passer in a team of two.",
        ],
        de: [
          "Dritter Mann",
          "Der Punkt zählt erst, wenn der Empfänger zu einem dritten Spieler weitergeleitet hat, im Zweierteam zurück zum Passgeber.",
        ],
        redraw: "-run; pass 24,12 56,22",
      },
      {
        en: [
          "Claim the gate",
          "Players carry a bib and drop it in a gate that they score through, replacing the opponents' bib. The team that owns more gates at the end wins.",
        ],
        de: [
          "Tore erobern",
          "Die Spieler tragen ein Leibchen und legen es in das Tor, durch das sie gepunktet haben; das gegnerische wird ersetzt. Wer am Ende mehr Tore besitzt, gewinnt.",
        ],
      },
      {
        en: [
          "Long and short",
          "Divide the pitch into halves. After scoring in one half, your next gate must be in the other, so switch the play straight away.",
        ],
        de: [
          "Hüben und drüben",
          "Das Feld in zwei Hälften teilen. Nach einem Punkt muss das nächste Tor in der anderen Hälfte liegen, also sofort verlagern.",
        ],
        redraw: "line 50,6 50,44; line 50,60 50,94",
      },
      {
        en: [
          "Run through it",
          "Reverse the idea. The receiver has to run through a gate and take the pass straight after it, so the pass leads the run.",
        ],
        de: [
          "Durchs Tor gestartet",
          "Jetzt umgekehrt. Der Empfänger muss durch ein Tor laufen und den Pass direkt dahinter erhalten; der Pass geht also in den Lauf.",
        ],
        redraw: "-pass; pass 24,48 82,28",
      },
    ],
  },
  {
    id: "corner-targets",
    role: "main",
    focus: "circulation",
    ages: [9, 20],
    players: [6, 24],
    minutes: [7, 15, 25],
    title: ["Corner targets", "Eckspieler finden"],
    setUp: [
      "Mark 22 × 22 m with a 3 m box in each corner. Play 2 v 2 to 4 v 4 inside, with two neutral players in diagonally opposite corners, or four from ten players. Use two pitches from 13; odd players are jokers inside.",
      "22 × 22 m mit einem 3-m-Feld in jeder Ecke markieren. Innen 2 gegen 2 bis 4 gegen 4, dazu zwei Neutrale in diagonal gegenüberliegenden Ecken, ab zehn Spielern vier. Ab 13 zwei Felder; Überzählige sind innen Joker.",
    ],
    rules: [
      "Pass to a corner player, who cannot be tackled, get the ball back and reach a different corner without losing it: one point. Change the corner players every three minutes.",
      "Einen Eckspieler anspielen, der nicht angegriffen werden darf, den Ball zurückbekommen und ohne Verlust eine andere Ecke erreichen: ein Punkt. Die Eckspieler alle drei Minuten wechseln.",
    ],
    coaching: [
      "One comes short to the corner, one stays far away. Receive half-turned towards the next target. Don't force it: the corner you came from is still free.",
      "Einer kommt kurz zur Ecke, einer bleibt weit weg. Halb aufgedreht zum nächsten Ziel annehmen. Nichts erzwingen: Die alte Ecke bleibt anspielbar.",
    ],
    diagram:
      "grid; zone 14,6 28,24 72,6 86,24 14,76 28,94 72,76 86,94; neutral 21,85* 79,15; us 50,74 62,40; them 36,58 48,34; pass 21,85 50,74 62,40 79,15",
    progressions: [
      {
        en: [
          "In and out",
          "Whoever passes into a corner takes that place. The corner player dribbles in and joins the passer's team.",
        ],
        de: [
          "Rein und raus",
          "Wer in eine Ecke passt, übernimmt diesen Platz. Der Eckspieler dribbelt ins Feld und spielt im Team des Passgebers weiter.",
        ],
        redraw: "run 62,40 76,36 82,24; dribble 79,15 60,16",
      },
      {
        en: [
          "Wandering corners",
          "Corner players may run along the outside to any empty corner, so inside players must look up to find them.",
        ],
        de: [
          "Wandernde Ecken",
          "Eckspieler dürfen außen herum in jede freie Ecke laufen; die Innenspieler müssen aufschauen, um sie zu finden.",
        ],
        redraw: "-pass; pass 21,85 50,74 76,84; run 79,15 92,50 82,80",
      },
      {
        en: [
          "Through the hub",
          "Mark a 6 m square in the centre. A point counts only if someone received the ball in it between the two corners.",
        ],
        de: [
          "Über das Drehkreuz",
          "In der Mitte ein Quadrat von 6 m markieren. Ein Punkt zählt nur, wenn zwischen den beiden Ecken jemand dort angespielt wurde.",
        ],
        redraw: "-us pass; zone 40,38 60,62; us 50,78 54,52; pass 21,85 50,78 54,52 79,15",
      },
      {
        en: [
          "Corners under siege",
          "Defenders may follow the ball into a corner. The corner player has to decide before it arrives, and needs two options at once.",
        ],
        de: [
          "Ecke unter Druck",
          "Verteidiger dürfen dem Ball in die Ecke folgen. Der Eckspieler muss sich vor der Annahme entscheiden und braucht sofort zwei Anspielstationen.",
        ],
        redraw: "run 36,58 25,74",
      },
    ],
  },
  {
    id: "window-passing",
    role: "main",
    focus: "circulation",
    ages: [9, 20],
    players: [4, 24],
    minutes: [7, 12, 20],
    title: ["Find the window", "Passfenster"],
    setUp: [
      "For every four players, mark a 12 × 12 m square with a 4 m square in its centre. Three passers stand around the small square and one defender inside it. A fifth and sixth player join the passers; with seven, use two defenders.",
      "Pro vier Spieler ein Quadrat von 12 × 12 m mit einem 4-m-Quadrat in der Mitte. Drei Passspieler stehen um das kleine Quadrat, ein Verteidiger darin. Der fünfte und sechste Spieler passen mit, zu siebt verteidigen zwei.",
    ],
    rules: [
      "Passers move freely outside the small square. Passes round it are free, and a pass through it to a team-mate scores. The defender stays inside and blocks. Change after a minute: who concedes fewest?",
      "Die Passspieler bewegen sich frei außerhalb des kleinen Quadrats. Pässe außen herum sind frei, ein Pass hindurch zum Mitspieler zählt. Der Verteidiger bleibt innen und blockt. Nach einer Minute wechseln: Wer lässt am wenigsten zu?",
    ],
    coaching: [
      "Move while the ball moves. Get out of the defender's shadow with two or three steps. Disguise the pass with your hips.",
      "Sich bewegen, während der Ball läuft. Mit zwei, drei Schritten aus dem Deckungsschatten lösen. Den Pass mit der Hüfte verschleiern.",
    ],
    diagram: "grid; area 16,6 84,94; zone 37,33 63,67; us 36,84* 76,70 26,26; them 43,60; pass 36,84 76,70 26,26",
    progressions: [
      {
        en: [
          "There and back",
          "The window pass scores only if it comes straight back through the square to another player before the defender has recovered.",
        ],
        de: [
          "Hin und zurück",
          "Der Pass durchs Fenster zählt nur, wenn er direkt wieder durch das Quadrat zu einem anderen Spieler geht, bevor der Verteidiger steht.",
        ],
        redraw: "run 36,84 60,86; pass 26,26 62,82",
      },
      {
        en: [
          "Look in",
          "A passer may dart into the square for three seconds. Receiving there and getting the ball out on another side is worth three.",
        ],
        de: [
          "Kurz reinschauen",
          "Ein Passspieler darf für drei Sekunden ins Quadrat starten. Dort annehmen und zu einer anderen Seite hinausspielen zählt dreifach.",
        ],
        redraw: "-pass; run 26,26 52,40; pass 36,84 76,70 57,43",
      },
      {
        en: [
          "Two windows",
          "Replace the square with two 3 m gates, 6 m apart. The defender runs between them, so circulate until one is left open.",
        ],
        de: [
          "Zwei Fenster",
          "Statt des Quadrats zwei 3 m breite Tore im Abstand von 6 m aufstellen. Der Verteidiger pendelt dazwischen; zirkulieren, bis eines offen ist.",
        ],
        redraw: "-zone us them pass; gate 32,50 68,50; us 32,82* 68,82 68,18; them 32,61; pass 32,82 68,82 68,18",
      },
      {
        en: [
          "Window cleaner",
          "The defender may leave the square and press. Passers must first keep the ball safe, then use the empty window behind.",
        ],
        de: [
          "Fensterputzer",
          "Der Verteidiger darf das Quadrat verlassen und pressen. Die Passspieler sichern erst den Ball und nutzen dann das leere Fenster in seinem Rücken.",
        ],
        redraw: "-them; them 31,69",
      },
    ],
  },
];
