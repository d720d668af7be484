import type { Exercise } from "../exercise";

export const INTERVALS_SENIORS: Exercise[] = [
  {
    id: "four-by-four",
    role: "interval",
    focus: "circulation",
    ages: [16, 20],
    players: [6, 24],
    minutes: [8, 25, 28],
    title: ["Four by four", "Vier mal vier"],
    setUp: [
      "One 35 × 28 m pitch with four mini goals for 4 v 4, or 30 × 22 m for 3 v 3, ringed with spare balls. Build as many pitches as you can fill; extra players are jokers.",
      "Ein Feld von 35 × 28 m mit vier Minitoren für 4 gegen 4 oder 30 × 22 m für 3 gegen 3, rundherum Ersatzbälle. So viele Felder bauen, wie sich füllen lassen; Überzählige sind Joker.",
    ],
    rules: [
      "Play up to 4 rounds of 4 minutes with 3 minutes of easy jogging between; for a short block, 3 rounds of 2 with 1 minute between. Restart within three seconds, press all over the pitch, and score only with the whole team over halfway.",
      "Bis zu 4 Runden à 4 Minuten mit 3 Minuten lockerem Traben dazwischen spielen; im kurzen Block 3 Runden à 2 Minuten mit 1 Minute Pause. Neustart binnen drei Sekunden, Pressing auf dem ganzen Feld, Tore zählen nur, wenn alle über der Mittellinie sind.",
    ],
    coaching: [
      "Aim for 8 or 9 out of 10 in effort, evenly to the end. Move again after every pass. Coach in the breaks so that the game never stops.",
      "Belastung 8 bis 9 von 10, gleichmäßig bis zum Schluss. Nach jedem Pass neu anbieten. In den Pausen coachen, damit das Spiel nie steht.",
    ],
    diagram:
      "grid; area 6,10 94,90; line 50,10 50,90; mini 6,28 6,72 94,28 94,72; ball 28,4 72,4 28,96 72,96; us 34,66* 40,30 62,18 66,74; them 44,60 56,36 72,28 76,64; pass 34,66 40,30 62,18; run 34,66 46,72 58,54",
    progressions: [
      {
        en: [
          "Pass and change halves",
          "Take the goals away and keep possession. After every pass the passer must cross the halfway line before receiving again.",
        ],
        de: [
          "Passen und Hälfte wechseln",
          "Die Tore kommen weg, es geht um Ballbesitz. Nach jedem Pass muss der Passgeber die Mittellinie überqueren, bevor er wieder anspielbar ist.",
        ],
        redraw: "-mini",
      },
      {
        en: [
          "Touchline to touchline",
          "Before a goal counts, the ball must have been in both 4 m wing strips. Both teams have to cover the whole width.",
        ],
        de: [
          "Von Linie zu Linie",
          "Bevor ein Tor zählt, muss der Ball in beiden 4 m breiten Außenstreifen gewesen sein. Beide Teams müssen die ganze Breite bearbeiten.",
        ],
        redraw: "zone 10,10 90,23 10,77 90,90",
      },
      {
        en: [
          "Turn the pitch",
          "At your whistle the teams attack the opposite ends. Whoever was deepest is suddenly the striker, and all must reorganise on the run.",
        ],
        de: [
          "Feld drehen",
          "Auf Pfiff wechselt die Spielrichtung. Wer eben hinten stand, ist plötzlich Stürmer, und alle müssen sich im Laufen neu ordnen.",
        ],
      },
      {
        en: [
          "Ball far away",
          "Whenever the ball goes out, you play the next into the emptiest corner. The team that gets there first has it.",
        ],
        de: [
          "Ball in die Ferne",
          "Nach jedem Aus spielst du den nächsten Ball in die leerste Ecke. Er gehört dem Team, das zuerst dort ist.",
        ],
        redraw: "-pass run; coach 50,96; pass 50,96 18,20; run 40,30 23,20; run 44,60 20,26",
      },
    ],
  },
  {
    id: "dribbling-track",
    role: "interval",
    focus: "firstTouch",
    ages: [16, 20],
    players: [4, 24],
    minutes: [8, 22, 28],
    title: ["Dribbling track", "Dribbelparcours"],
    setUp: [
      "Lay a loop of about 150 m round half a pitch: a slalom, a long straight, a zigzag of wide cones and a 10 m stretch to be run backwards. Everyone has a ball and starts at a different point.",
      "Eine Runde von etwa 150 m um eine Spielhälfte legen: Slalom, lange Gerade, weites Zickzack und 10 m zum Rückwärtslaufen. Jeder hat einen Ball und startet an einer anderen Stelle.",
    ],
    rules: [
      "Dribble laps at a hard, even pace for up to 4 rounds of 4 minutes, with 3 minutes of walking between; for a short block, 3 rounds of 2 with 1 between. Note where you finish the first round and reach that place in every other.",
      "Bis zu 4 Runden à 4 Minuten in hohem, gleichmäßigem Tempo dribbeln, dazwischen 3 Minuten gehen; im kurzen Block 3 Runden à 2 Minuten mit 1 Minute Pause. Merken, wo die erste Runde endet, und diese Stelle jedes Mal erreichen.",
    ],
    coaching: [
      "Don't sprint the first minute. One clean touch should take you round each wide cone. Overtake on the outside.",
      "Die erste Minute nicht sprinten. Ein sauberer Kontakt soll um jedes weite Hütchen führen. Außen überholen.",
    ],
    diagram:
      "grid; cone 12,70 12,56 12,42 12,28 88,12 72,34 90,54 72,74 56,88 30,88; us 14,86* 34,12* 80,20* 62,86*; dribble 14,86 18,70 6,56 18,42 6,28 16,12 28,12; dribble 34,12 76,10; dribble 80,20 66,34 96,54 66,76; run 62,86 24,95",
    progressions: [
      {
        en: [
          "Push and chase",
          "On the straight, knock the ball 15 m ahead, sprint after it and turn it into the zigzag with one touch.",
        ],
        de: [
          "Vorlegen und nachsetzen",
          "Auf der Geraden den Ball 15 m vorlegen, hinterhersprinten und ihn mit einem Kontakt ins Zickzack lenken.",
        ],
        redraw:
          "-dribble; dribble 14,86 18,70 6,56 18,42 6,28 16,12 28,12; pass 34,12 76,8; run 34,12 74,16; dribble 80,20 66,34 96,54 66,76",
      },
      {
        en: [
          "Wall stations",
          "You and any resting players stand inside the loop. Play to each as you pass and take the return at full pace.",
        ],
        de: [
          "Doppelpass-Stationen",
          "Du und pausierende Spieler stehen in der Runde. Jeden im Vorbeilaufen anspielen und den Rückpass in vollem Tempo mitnehmen.",
        ],
        redraw: "coach 50,38; pass 34,12 50,38 64,15",
      },
      {
        en: [
          "Up in the air",
          "Replace the backward stretch with a juggling zone. Flick the ball up, keep it up for 10 m and bring it down into your run.",
        ],
        de: [
          "Ab in die Luft",
          "Aus der Rückwärtsstrecke wird eine Jonglierzone. Den Ball anlupfen, 10 m hochhalten und in den Lauf herunternehmen.",
        ],
        redraw: "zone 30,80 56,98",
      },
      {
        en: [
          "Figure of eight",
          "Cross the loop in the middle, so that two streams meet. Scan early and use one touch to slip through a gap without braking.",
        ],
        de: [
          "Die Acht",
          "Die Runde kreuzt sich in der Mitte, zwei Ströme treffen aufeinander. Früh orientieren und mit einem Kontakt ohne Bremsen durch die Lücke gehen.",
        ],
        redraw:
          "grid; cone 14,22 14,78 86,22 86,78; us 24,24* 76,24* 94,62* 6,60*; dribble 24,24 80,86 92,82; dribble 76,24 20,86 8,82; dribble 94,62 92,16 82,14; dribble 6,60 8,16 18,14",
      },
    ],
  },
  {
    id: "counter-waves",
    role: "interval",
    focus: "goals",
    ages: [16, 20],
    players: [7, 24],
    minutes: [8, 18, 28],
    title: ["Counter waves", "Konterwellen"],
    setUp: [
      "Use 45 × 30 m with two goals, keepers if you have them, and balls at both ends. One pair defends; the other pairs wait at the two ends. From 15 players build a second pitch, and let an odd player rotate in.",
      "45 × 30 m mit zwei Toren, wenn möglich Torhütern, und Bällen an beiden Enden. Ein Paar verteidigt, die anderen warten an den beiden Enden. Ab 15 Spielern ein zweites Feld bauen, ein Überzähliger rotiert hinein.",
    ],
    rules: [
      "A pair attacks 2 v 2 at full speed. The moment it shoots or loses the ball, a new pair breaks from that end and the attackers sprint back to defend. Keep the waves going for up to 4 rounds of 4 minutes with 3 of rest; for a short block, 3 rounds of 2.",
      "Ein Paar greift im 2 gegen 2 mit vollem Tempo an. Sobald es schießt oder den Ball verliert, kontert ein neues Paar von diesem Ende, und die Angreifer sprinten zum Verteidigen zurück. Bis zu 4 Runden à 4 Minuten mit 3 Minuten Pause; im kurzen Block 3 Runden à 2 Minuten.",
    ],
    coaching: [
      "Shoot within eight seconds. Recover on the shortest line to your goal. Players must be fully warm before sprinting.",
      "Binnen acht Sekunden abschließen. Auf dem kürzesten Weg zum eigenen Tor zurück. Vor den Sprints müssen alle gründlich warm sein.",
    ],
    diagram:
      "grid; area 8,10 92,90; goal 8,50 92,50; keeper 87,50; us 44,34* 46,70; them 62,46 66,60; neutral 95,24* 95,76; dribble 44,34 72,28; pass 73,31 76,72; run 46,70 73,76; shot 78,71 90,58",
    progressions: [
      {
        en: [
          "Flying start",
          "The new pair starts with a long pass from one to the other, who is already running. The recovering pair has to turn even sooner.",
        ],
        de: [
          "Fliegender Start",
          "Das neue Paar eröffnet mit einem langen Pass auf den bereits gestarteten Partner. Die Zurückeilenden müssen noch früher umschalten.",
        ],
        redraw:
          "-dribble pass run shot us them; us 74,26 80,62; run 95,76 48,78; pass 95,24 46,72; run 74,26 38,40; run 80,62 66,64; them 60,5 68,5",
      },
      {
        en: [
          "Cross to finish",
          "Goals must come from a low cross out of a wing lane, so one attacker runs the outside and the other the full length of the middle.",
        ],
        de: [
          "Abschluss nach Flanke",
          "Tore müssen nach einer flachen Hereingabe aus der Außenspur fallen; einer läuft also außen, der andere die ganze Länge durchs Zentrum.",
        ],
        redraw:
          "-dribble pass run shot; zone 50,10 88,24 50,76 88,90; dribble 44,34 58,18 82,18; pass 82,21 79,52; run 46,70 72,72 78,56",
      },
      {
        en: [
          "Third runner",
          "One of the old defenders joins the new pair from behind, making it three against two if they can catch up.",
        ],
        de: [
          "Dritter Läufer",
          "Einer der bisherigen Verteidiger schließt sich dem neuen Paar von hinten an; holt er auf, entsteht ein 3 gegen 2.",
        ],
        redraw:
          "-dribble pass run shot; dribble 95,24 58,20; run 95,76 56,82; run 66,60 36,54; run 44,34 24,42; run 46,70 24,60",
      },
      {
        en: [
          "Score and rest",
          "A pair that scores leaves at once, and the beaten defenders have to run back and defend again. Nobody defends more than twice in a row.",
        ],
        de: [
          "Treffen und durchatmen",
          "Ein Paar, das trifft, geht sofort hinaus, und die geschlagenen Verteidiger müssen zurück und erneut verteidigen. Niemand verteidigt öfter als zweimal in Folge.",
        ],
      },
    ],
  },
  {
    id: "two-pitch-duels",
    role: "interval",
    focus: "oneVsOne",
    ages: [16, 20],
    players: [4, 24],
    minutes: [8, 16, 26],
    title: ["Two-pitch duels", "Duelle auf zwei Feldern"],
    setUp: [
      "For every four players, mark two 16 × 14 m pitches 12 m apart, each with two mini goals and a few balls. Play 2 v 2; extra players make it 3 v 2 or 3 v 3, or feed balls and swap in.",
      "Pro vier Spieler zwei Felder von 16 × 14 m mit 12 m Abstand markieren, jedes mit zwei Minitoren und einigen Bällen. 2 gegen 2; Überzählige machen daraus 3 gegen 2 oder 3 gegen 3 oder spielen Bälle ein und wechseln.",
    ],
    rules: [
      "Mark player for player. At your whistle, about every 30 seconds, leave the ball and sprint to the other pitch, where the first to arrive starts. Play up to 4 rounds of 2 to 4 minutes, resting nearly as long; for a short block, 3 rounds of 2 with 1 between.",
      "Mann gegen Mann spielen. Auf deinen Pfiff, etwa alle 30 Sekunden, den Ball liegen lassen und ins andere Feld sprinten, wo der Erste eröffnet. Bis zu 4 Runden à 2 bis 4 Minuten mit fast gleich langer Pause; im kurzen Block 3 Runden à 2 Minuten mit 1 Minute Pause.",
    ],
    coaching: [
      "React to the whistle with your first three steps. If you arrive second, protect the goal first. Take on a tired opponent.",
      "Auf den Pfiff mit den ersten drei Schritten reagieren. Wer Zweiter ist, schützt zuerst das Tor. Den müden Gegner im Dribbling fordern.",
    ],
    diagram:
      "grid; box 4,14 38,86 62,14 96,86; mini down@21,14 up@21,86 down@79,14 up@79,86; us 14,60* 30,40; them 14,42 30,58; ball 79,50; run 30,40 73,46; run 30,58 72,56",
    progressions: [
      {
        en: [
          "Take it with you",
          "The player on the ball has to dribble it across at the whistle, and can be tackled on the way. Arriving with it is a point.",
        ],
        de: [
          "Ball mitnehmen",
          "Der Ballbesitzer muss beim Pfiff hinüberdribbeln und darf unterwegs angegriffen werden. Mit Ball anzukommen zählt einen Punkt.",
        ],
        redraw: "-ball; dribble 14,60 30,72 70,70",
      },
      {
        en: [
          "Different rules next door",
          "The second pitch has no goals: score there by dribbling over the end line. Change how you defend as you arrive.",
        ],
        de: [
          "Nebenan gilt anderes",
          "Das zweite Feld hat keine Tore; dort zählt das Dribbling über die Grundlinie. Beim Ankommen die Art zu verteidigen umstellen.",
        ],
        redraw: "-mini; mini down@21,14 up@21,86; line 65,14 93,14; line 65,86 93,86",
      },
      {
        en: [
          "A goal is the whistle",
          "There is no signal any more. Every goal sends everyone across, and the scorer has the longest way.",
        ],
        de: [
          "Das Tor ist der Pfiff",
          "Es gibt kein Signal mehr. Jedes Tor schickt alle hinüber, und der Schütze hat den weitesten Weg.",
        ],
      },
      {
        en: [
          "Split up",
          "Call one pair's name. Only those two cross, so that there is a 1 v 1 on each pitch until you call them back.",
        ],
        de: [
          "Aufteilen",
          "Ruf ein Pärchen auf. Nur diese beiden wechseln, sodass auf jedem Feld ein 1 gegen 1 läuft, bis du sie zurückrufst.",
        ],
        redraw: "dribble 14,60 26,50 22,24",
      },
    ],
  },
];
