import type { Exercise } from "../exercise";

export const FIRST_TOUCH_PRESSURE: Exercise[] = [
  {
    id: "beat-the-presser",
    role: "main",
    focus: "firstTouch",
    ages: [9, 20],
    players: [4, 24],
    minutes: [7, 12, 20],
    title: ["Beat the presser", "Weg vom Druck"],
    setUp: [
      "One 12 × 12 m box for every four players, with a gate in each side line. The receiver starts at one end; the others wait at the far end with balls. Groups of up to six work too.",
      "Pro vier Spieler ein Feld von 12 × 12 m mit einem Hütchentor in jeder Seitenlinie. Der Empfänger startet an einem Ende, die anderen warten mit Bällen gegenüber. Gruppen bis sechs gehen auch, eine zu siebt ebenfalls.",
    ],
    rules: [
      "Pass to the receiver and press at once, curving in from one side. The receiver scores by dribbling through a gate within four seconds. The presser receives next.",
      "Zum Empfänger passen und sofort im Bogen von einer Seite anlaufen. Der Empfänger punktet, wenn er innerhalb von vier Sekunden durch ein Tor dribbelt. Der Anläufer ist der nächste Empfänger.",
    ],
    coaching: [
      "Watch the presser while the ball rolls. Touch it against the direction of the run. The faster they come, the later you move.",
      "Den Anläufer beobachten, während der Ball rollt. Gegen seine Laufrichtung mitnehmen. Je schneller er kommt, desto später der Kontakt.",
    ],
    diagram:
      "grid; area 20,14 80,88; sideGate 20,62 80,62; us 50,84; them 50,16* 42,5 33,5; pass 50,16 50,84; run 50,16 64,42 60,68; dribble 50,84 28,64 12,62",
    progressions: [
      {
        en: [
          "Straight past",
          "Add a gate on the presser's end that counts double. If the presser dives in, push the first touch past them and go.",
        ],
        de: [
          "Geradeaus vorbei",
          "An der Seite des Anläufers kommt ein Tor dazu, das doppelt zählt. Stürzt er heran, den ersten Kontakt an ihm vorbeilegen und durchstarten.",
        ],
        redraw: "-dribble; gate 32,16; dribble 50,84 36,60 32,20",
      },
      {
        en: [
          "Pressed from the side",
          "The presser now starts at a corner beside the receiver, and a different player passes. Find the pressure out of the corner of your eye.",
        ],
        de: [
          "Druck von der Seite",
          "Der Anläufer startet an einer Ecke neben dem Empfänger, ein anderer Spieler passt. Den Druck aus dem Augenwinkel erkennen.",
        ],
        redraw: "-them run; neutral 50,16* 42,5; them 86,82; run 86,82 58,80",
      },
      {
        en: [
          "Touch and release",
          "Replace the gates with two team-mates. The first touch has to open a passing lane to one of them, and the second is the pass.",
        ],
        de: [
          "Kontakt und Abspiel",
          "Statt der Tore stehen zwei Mitspieler an den Seiten. Der erste Kontakt muss einen Passweg zu einem öffnen, der zweite ist das Abspiel.",
        ],
        redraw: "-sideGate them dribble; them 50,16*; us 20,40 80,40; dribble 50,84 38,76; pass 37,73 20,40",
      },
      {
        en: [
          "Pincer",
          "Two pressers come, one from each far corner, the second a moment later. Take the ball between them or round the later one.",
        ],
        de: [
          "In der Zange",
          "Zwei Anläufer kommen aus den fernen Ecken, der zweite etwas später. Den Ball zwischen ihnen hindurch oder am späteren vorbei mitnehmen.",
        ],
        redraw: "-them run; neutral 50,16*; them 28,18 72,18; run 72,18 58,68; run 28,18 36,46",
      },
    ],
  },
  {
    id: "back-to-the-defender",
    role: "main",
    focus: "firstTouch",
    ages: [11, 20],
    players: [4, 24],
    minutes: [7, 15, 25],
    title: ["Defender on your back", "Gegner im Rücken"],
    setUp: [
      "One 20 × 12 m pitch for every 4 to 6 players (up to 7), with two mini goals at one end and passers with balls at the other. An attacker starts in the middle with a defender behind.",
      "Pro 4 bis 6 Spieler (bis zu 7) ein Feld von 20 × 12 m, an einem Ende zwei Minitore, am anderen die Passgeber mit Bällen. In der Mitte startet ein Angreifer mit einem Verteidiger im Rücken.",
    ],
    rules: [
      "The attacker breaks away, receives and tries to turn and score. One pass back to the passer is allowed. A defender who wins the ball dribbles over the passers' line. Rotate passer, attacker, defender.",
      "Der Angreifer löst sich, nimmt an und versucht, zu drehen und zu treffen. Ein Rückpass zum Passgeber ist erlaubt. Erobert der Verteidiger den Ball, dribbelt er über die Linie der Passgeber. Rotation: Passgeber, Angreifer, Verteidiger.",
    ],
    coaching: [
      "Push the defender back before you come short. Come at an angle so that you see them. Receive with the foot furthest from them.",
      "Den Verteidiger erst wegdrücken, dann kurz kommen. Schräg entgegengehen, um ihn zu sehen. Mit dem gegnerfernen Fuß annehmen.",
    ],
    diagram:
      "grid; area 24,6 76,88; mini 36,6 64,6; them 50,32; us 50,43; neutral 50,90* 40,95; run 50,43 62,60; pass 50,90 62,64; dribble 65,59 70,40 65,18",
    progressions: [
      {
        en: [
          "Pin and roll",
          "The attacker stays and leans into the defender. Feel which shoulder they are on and roll round the other with the first touch.",
        ],
        de: [
          "Binden und abrollen",
          "Der Angreifer bleibt stehen und lehnt sich in den Verteidiger. Spüren, an welcher Schulter er steht, und mit dem ersten Kontakt über die andere abrollen.",
        ],
        redraw: "-run pass dribble; pass 50,90 50,43; dribble 50,43 38,38 36,16",
      },
      {
        en: [
          "Passer's message",
          "The passer plays to the side away from the defender and calls “turn” or “man on”. The attacker must follow the call with the first touch.",
        ],
        de: [
          "Pass mit Botschaft",
          "Der Passgeber spielt auf die gegnerferne Seite und ruft „Dreh“ oder „Hintermann“. Der Angreifer muss dem Kommando mit dem ersten Kontakt folgen.",
        ],
      },
      {
        en: [
          "Awkward service",
          "The ball is thrown in at thigh or chest height. Hold the defender off with an arm while you bring it down, then turn.",
        ],
        de: [
          "Unbequemes Zuspiel",
          "Der Ball wird auf Oberschenkel- oder Brusthöhe zugeworfen. Den Verteidiger mit dem Arm auf Abstand halten, den Ball herunternehmen und drehen.",
        ],
      },
      {
        en: [
          "Passer joins in",
          "The passer runs past after playing in. Use the first touch to lay the ball into that run, or use the run as a decoy and turn the other way.",
        ],
        de: [
          "Passgeber geht mit",
          "Der Passgeber startet nach dem Zuspiel vorbei. Mit dem ersten Kontakt in seinen Lauf ablegen oder den Lauf als Täuschung nutzen und andersherum drehen.",
        ],
        redraw: "-dribble; run 50,90 32,66 32,44; pass 60,60 36,44; shot 33,40 36,8",
      },
    ],
  },
  {
    id: "pocket-game",
    role: "main",
    focus: "firstTouch",
    ages: [12, 20],
    players: [6, 24],
    minutes: [8, 15, 25],
    title: ["In the pocket", "Im Zwischenraum"],
    setUp: [
      "Mark 28 × 22 m with an 8 × 8 m pocket in the centre. Play 3 v 3 to 5 v 5 plus a joker if numbers are odd; from 12 players use two pitches.",
      "28 × 22 m mit einem Zentrum von 8 × 8 m markieren. 3 gegen 3 bis 5 gegen 5, bei ungerader Zahl mit Joker; ab 12 Spielern zwei Felder.",
    ],
    rules: [
      "Keep possession. Score by receiving in the pocket and taking the ball out through a different side. Attackers may stay in it for three seconds, and defenders may enter only once the pass is played.",
      "Auf Ballhalten spielen. Es punktet, wer im Zentrum angespielt wird und den Ball über eine andere Seite hinausführt. Angreifer dürfen drei Sekunden darin bleiben, Verteidiger erst mit dem Abspiel hinein.",
    ],
    coaching: [
      "Arrive as the passer is ready. Check your shoulder on the way in. If one player leaves the pocket, another fills it.",
      "Ankommen, wenn der Passgeber bereit ist. Schulterblick schon beim Hineinlaufen. Verlässt einer das Zentrum, besetzt es der Nächste.",
    ],
    diagram:
      "grid; area 8,8 92,92; zone 36,32 64,68; us 18,70* 48,50 78,22; them 20,48 44,22 72,72; pass 18,70 48,50; dribble 48,50 76,46",
    progressions: [
      {
        en: [
          "Out the far side",
          "Only an exit opposite the side where the pass came in counts, so receive on the half-turn.",
        ],
        de: [
          "Gegenüber hinaus",
          "Es zählt nur der Ausgang gegenüber der Seite, über die der Pass kam; also halb aufgedreht annehmen.",
        ],
      },
      {
        en: [
          "Pocket guard",
          "One defender lives in the pocket. Attackers send in two players, so that one can draw the guard and the other receive.",
        ],
        de: [
          "Wächter im Zentrum",
          "Ein Verteidiger bleibt fest im Zentrum. Die Angreifer schicken zwei Spieler hinein, damit einer ihn bindet und der andere annehmen kann.",
        ],
        redraw: "-them us; them 20,48 50,38 72,72; us 18,70* 48,52 59,37",
      },
      {
        en: [
          "Turn and thread",
          "Put a mini goal on each side of the pitch. A player who has turned in the pocket may pass straight into any of them for two points.",
        ],
        de: [
          "Drehen und durchstecken",
          "An jeder Feldseite steht ein Minitor. Wer im Zentrum aufgedreht hat, darf für zwei Punkte direkt in eines davon passen.",
        ],
        redraw: "-dribble; mini 8,50 92,50 50,8 50,92; shot 48,50 90,50",
      },
      {
        en: [
          "Two pockets",
          "Replace the pocket with two smaller ones, left and right. After scoring in one, the next point must come from the other.",
        ],
        de: [
          "Zwei Halbräume",
          "Statt des Zentrums zwei kleinere Felder links und rechts markieren. Nach einem Punkt im einen muss der nächste im anderen fallen.",
        ],
        redraw:
          "-zone us pass dribble; zone 24,36 42,62 58,36 76,62; us 18,76* 34,52 66,46; pass 18,76 34,52 66,46; dribble 66,46 80,26",
      },
    ],
  },
  {
    id: "no-dead-ball",
    role: "main",
    focus: "firstTouch",
    ages: [10, 20],
    players: [4, 24],
    minutes: [7, 15, 25],
    title: ["Never a dead ball", "Der Ball ruht nie"],
    setUp: [
      "Play 2 v 2 to 4 v 4 on 25 × 18 m with a mini goal at each end, one pitch for up to nine players. An odd player is a joker.",
      "2 gegen 2 bis 4 gegen 4 auf 25 × 18 m mit zwei Minitoren, ein Feld für bis zu neun Spieler. Ein überzähliger Spieler ist Joker.",
    ],
    rules: [
      "A normal game, except that every pass has to be taken at least two steps in a new direction with the first touch. Stopping it dead gives the opponents a free pass. Play games of four minutes.",
      "Normales Spiel, aber jedes Zuspiel muss mit dem ersten Kontakt mindestens zwei Schritte in eine neue Richtung mitgenommen werden. Wer den Ball totstoppt, schenkt dem Gegner einen Freistoß. Spiele von vier Minuten.",
    ],
    coaching: [
      "Know where the space is before the ball comes. Pass to the side on which your team-mate has room. Make the touch as long as the space allows.",
      "Vor dem Zuspiel wissen, wo Platz ist. Auf die Seite passen, auf der der Mitspieler Raum hat. Den Kontakt so weit setzen, wie der Raum es erlaubt.",
    ],
    diagram:
      "grid; area 8,10 92,90; mini 8,50 92,50; us 24,70* 50,30 58,78; them 38,66 52,46 74,68; pass 24,70 50,30; dribble 50,30 70,22",
    progressions: [
      {
        en: [
          "Over the line",
          "Mark the pitch in thirds. A first touch that carries the ball forwards over one of the lines earns a point of its own.",
        ],
        de: [
          "Über die Linie",
          "Das Feld dritteln. Ein erster Kontakt, der den Ball nach vorn über eine der Linien bringt, zählt einen eigenen Punkt.",
        ],
        redraw: "line 33,10 33,90; line 63,10 63,90",
      },
      {
        en: [
          "Feint first",
          "Before the first touch, drop a shoulder the other way. An opponent who is sent the wrong way has to touch the ground before chasing.",
        ],
        de: [
          "Erst die Finte",
          "Vor dem ersten Kontakt mit der Schulter in die Gegenrichtung täuschen. Ein Gegner, der darauf hereinfällt, muss den Boden berühren, bevor er nachsetzt.",
        ],
      },
      {
        en: [
          "Frozen until the touch",
          "Defenders must stand still while a pass is rolling, and go on the first touch. Use the still picture to choose the best gap.",
        ],
        de: [
          "Eingefroren",
          "Die Verteidiger müssen stehen bleiben, solange ein Pass rollt, und starten mit dem ersten Kontakt. Das Standbild nutzen, um die beste Lücke zu wählen.",
        ],
      },
      {
        en: [
          "Touch, then goal",
          "Mark an 8 m zone at each end. Goals count only if the first touch takes the ball into the zone and the second is the shot.",
        ],
        de: [
          "Kontakt, dann Tor",
          "An jedem Ende eine 8 m tiefe Zone markieren. Tore zählen nur, wenn der erste Kontakt in die Zone führt und der zweite der Schuss ist.",
        ],
        redraw: "zone 8,10 32,90 64,10 92,90; shot 72,23 90,47",
      },
    ],
  },
  {
    id: "wingers-touch",
    role: "main",
    focus: "firstTouch",
    ages: [12, 20],
    players: [4, 24],
    minutes: [7, 15, 25],
    title: ["The winger's touch", "Erster Kontakt am Flügel"],
    setUp: [
      "For every 4 to 6 players (up to 7), mark 25 × 18 m along a touchline, with one gate down the line and one inside. A winger stands on the line, a full-back 8 m ahead, and passers 15 m infield with the balls.",
      "Pro 4 bis 6 Spieler (bis zu 7) 25 × 18 m an einer Seitenlinie markieren, ein Hütchentor die Linie entlang, eines innen. Der Flügelspieler steht an der Linie, ein Außenverteidiger 8 m davor, die Passgeber mit Bällen 15 m weiter innen.",
    ],
    rules: [
      "The full-back may close down as the pass is played. The winger takes the first touch down the line or inside and dribbles through that gate. Rotate passer, winger, full-back, and use both wings.",
      "Mit dem Abspiel darf der Außenverteidiger herausrücken. Der Flügelspieler nimmt den Ball die Linie entlang oder nach innen mit und dribbelt durch dieses Tor. Rotation: Passgeber, Flügel, Verteidiger; beide Seiten nutzen.",
    ],
    coaching: [
      "Heels on the line, whole pitch in view. If the defender runs straight at you, cut inside the run. If they hold off, attack them with the first touch.",
      "Fersen an der Linie, das ganze Feld im Blick. Stürmt der Verteidiger heran, gegen seinen Lauf nach innen ziehen. Bleibt er weg, mit dem ersten Kontakt auf ihn zugehen.",
    ],
    diagram:
      "grid; line 90,2 90,98; gate 82,10 40,20; us 86,66; them 70,36; neutral 26,80* 16,86; pass 26,80 86,66; run 70,36 78,56; dribble 86,66 60,54 40,28 40,12",
    progressions: [
      {
        en: [
          "Short to go long",
          "The winger comes short to draw the full-back, then spins behind. The pass goes into that space and is taken at full speed.",
        ],
        de: [
          "Kurz kommen, tief gehen",
          "Der Flügelspieler lockt den Verteidiger kurz heraus und startet in seinen Rücken. Der Pass geht in diesen Raum und wird in vollem Tempo mitgenommen.",
        ],
        redraw: "-pass run dribble them; them 72,56; run 86,66 78,74 82,56 86,34; pass 26,80 82,32; dribble 84,27 82,3",
      },
      {
        en: [
          "Cross-field ball",
          "The passers move 30 m away and loft the ball. The full-back has longer to arrive, so control and direction have to be one touch.",
        ],
        de: [
          "Nach dem Diagonalball",
          "Die Passgeber stehen 30 m entfernt und spielen einen Flugball. Der Verteidiger hat mehr Zeit; Kontrolle und Richtung müssen ein Kontakt sein.",
        ],
        redraw: "-neutral pass; neutral 6,84* 4,95; pass 6,84 86,66",
      },
      {
        en: [
          "Line behind you",
          "Receive from a passer on the same touchline, with the full-back tight behind. Open up inside with the far foot or flick the ball round the corner.",
        ],
        de: [
          "Zuspiel die Linie entlang",
          "Der Pass kommt von hinten an der Seitenlinie, der Verteidiger steht eng im Rücken. Mit dem fernen Fuß nach innen öffnen oder den Ball um die Ecke legen.",
        ],
        redraw:
          "-neutral pass run them us dribble; neutral 84,94* 74,96; us 84,54; them 82,42; pass 84,94 84,54; dribble 84,54 58,48 40,28 40,12",
      },
      {
        en: [
          "Make room for the overlap",
          "The passer sprints round the outside. Touch the ball inside to drag the full-back along, then release the runner or keep going.",
        ],
        de: [
          "Platz fürs Hinterlaufen",
          "Der Passgeber hinterläuft außen. Mit dem ersten Kontakt nach innen den Verteidiger mitziehen, dann den Läufer schicken oder selbst gehen.",
        ],
        redraw: "-dribble run; run 26,80 80,86 95,66 88,32; dribble 86,66 66,56; pass 66,53 84,30",
      },
    ],
  },
  {
    id: "second-balls",
    role: "main",
    focus: "firstTouch",
    ages: [13, 20],
    players: [6, 24],
    minutes: [8, 15, 25],
    title: ["Second balls", "Zweite Bälle"],
    setUp: [
      "Play 3 v 3 to 5 v 5 on 32 × 24 m with two mini goals at each end and a 10 m landing zone across the middle. You stand at the side with all the balls. From 12 players, teams take turns or use a second pitch; odd players are jokers.",
      "3 gegen 3 bis 5 gegen 5 auf 32 × 24 m mit zwei Minitoren je Seite und einer 10 m tiefen Landezone in der Mitte. Du stehst mit allen Bällen am Rand. Ab 12 Spielern abwechseln oder ein zweites Feld nutzen; Überzählige sind Joker.",
    ],
    rules: [
      "Every restart is a high or bouncing ball thrown into the zone. No heading. The team that controls it and completes a pass gets a point and plays on; a goal is worth two.",
      "Jeder Neustart ist ein hoher oder springender Ball in die Zone. Keine Kopfbälle. Das Team, das ihn kontrolliert und einen Pass anbringt, bekommt einen Punkt und spielt weiter; ein Tor zählt zwei.",
    ],
    coaching: [
      "Read the bounce and get there first. Put your body between ball and opponent. One goes for the ball while the others take up places for the next pass.",
      "Den Absprung lesen und zuerst da sein. Den Körper zwischen Ball und Gegner bringen. Einer geht zum Ball, die anderen stellen sich für den nächsten Pass.",
    ],
    diagram:
      "grid; area 6,8 94,88; zone 36,8 64,88; mini 6,28 6,68 94,28 94,68; coach 50,96*; us 42,48 26,30 30,72; them 58,42 72,26 70,66; pass 50,96 48,54; pass 42,48 26,30",
    progressions: [
      {
        en: [
          "Out of the crowd",
          "The point is now for carrying the ball out of the zone within two touches, so aim the first at open grass.",
        ],
        de: [
          "Raus aus dem Gewühl",
          "Den Punkt gibt es jetzt, wenn der Ball mit zwei Kontakten aus der Zone geführt wird; der erste muss also in den freien Raum gehen.",
        ],
        redraw: "-pass; pass 50,96 48,54; dribble 42,48 48,20 68,14",
      },
      {
        en: [
          "Cushion for a friend",
          "The first player to the ball may only cushion it to a team-mate, who must already be facing forward.",
        ],
        de: [
          "Ablegen statt annehmen",
          "Der Erste am Ball darf ihn nur auf einen Mitspieler abtropfen lassen, der schon mit Blick nach vorn steht.",
        ],
      },
      {
        en: [
          "Clearance drop",
          "Restart with a long kick from the hands by a player on one end line. That team runs on to the ball while the other has to deal with it coming at them.",
        ],
        de: [
          "Nach dem Befreiungsschlag",
          "Neustart mit einem Abschlag aus der Hand von einer Grundlinie. Dieses Team rückt nach, das andere muss den Ball von vorn verarbeiten.",
        ],
        redraw: "-coach us pass; us 8,48* 34,28 32,72; pass 8,48 54,50; run 34,28 48,36; run 32,72 48,62",
      },
      {
        en: [
          "Blind start",
          "Everyone faces away from you until the ball bounces. Turn at the sound, find it and sort out who goes.",
        ],
        de: [
          "Blinder Start",
          "Alle stehen mit dem Rücken zu dir, bis der Ball aufspringt. Auf das Geräusch drehen, den Ball finden und klären, wer hingeht.",
        ],
      },
    ],
  },
];
