import type { Exercise } from "../exercise";

export const ONE_VS_ONE_DUELS: Exercise[] = [
  {
    id: "face-to-face",
    role: "main",
    focus: "oneVsOne",
    ages: [8, 20],
    players: [4, 24],
    minutes: [7, 15, 25],
    title: ["Face to face", "Frontales Duell"],
    setUp: [
      "One 16 × 12 m pitch for every 4 to 6 players (up to 7), with two mini goals on the defenders' end. Defenders wait between the goals with the balls, attackers opposite.",
      "Pro 4 bis 6 Spieler (bis zu 7) ein Feld von 16 × 12 m mit zwei Minitoren auf der Verteidigerseite. Die Verteidiger warten mit den Bällen zwischen den Toren, die Angreifer gegenüber.",
    ],
    rules: [
      "The defender passes to the attacker and closes down. The attacker has eight seconds to score from within 4 m. A defender who wins the ball dribbles over the far line. Change ends after each duel.",
      "Der Verteidiger passt zum Angreifer und rückt heraus. Der Angreifer hat acht Sekunden, um aus höchstens 4 m zu treffen. Erobert der Verteidiger den Ball, dribbelt er über die Gegenlinie. Nach jedem Duell die Seite wechseln.",
    ],
    coaching: [
      "Run at the defender's front foot. Feint about two metres away. Accelerate and cut in behind them.",
      "Auf den vorderen Fuß des Verteidigers zudribbeln. Etwa zwei Meter vor ihm fintieren. Beschleunigen und hinter ihm einscheren.",
    ],
    diagram:
      "grid; area 20,12 80,88; mini 30,12 70,12; them 50,14* 50,3; us 50,86 41,95; pass 50,14 50,86; run 50,14 58,44; dribble 50,86 56,62 34,40 31,24",
    progressions: [
      {
        en: [
          "Named goal",
          "Once the attacker is moving, you point to the goal that counts, behind the defender's back. The attacker has to look up and sell the other one.",
        ],
        de: [
          "Angezeigtes Tor",
          "Sobald der Angreifer dribbelt, zeigst du im Rücken des Verteidigers das gültige Tor an. Der Angreifer muss aufschauen und das andere antäuschen.",
        ],
        redraw: "coach 88,8",
      },
      {
        en: [
          "Defender's detour",
          "After passing, the defender runs round a side cone and so arrives from an angle. Attack the side that they have come from.",
        ],
        de: [
          "Umweg des Verteidigers",
          "Nach dem Pass umläuft der Verteidiger ein seitliches Hütchen und kommt schräg an. Gegen seine Laufrichtung angreifen.",
        ],
        redraw: "-run dribble; cone 76,36; run 50,14 82,30 80,44 56,50; dribble 50,86 52,66 68,54 69,22",
      },
      {
        en: [
          "Beat them twice",
          "After getting over the goal line between the goals, turn and beat the same defender again on the way back. Only the double scores.",
        ],
        de: [
          "Zweimal vorbei",
          "Zwischen den Toren über die Grundlinie dribbeln, wenden und denselben Verteidiger auf dem Rückweg noch einmal ausspielen. Nur das Doppel zählt.",
        ],
        redraw: "-dribble; dribble 50,86 40,56 41,10 36,28 28,84",
      },
      {
        en: [
          "Help is coming",
          "A second defender starts behind the attacker on the first touch. There is time for just one move, so make it early and go.",
        ],
        de: [
          "Hilfe naht",
          "Mit dem ersten Kontakt startet ein zweiter Verteidiger im Rücken des Angreifers. Die Zeit reicht nur für eine Finte, also früh ansetzen und durchziehen.",
        ],
        redraw: "-us; us 50,86; them 70,95; run 70,95 62,68",
      },
    ],
  },
  {
    id: "duel-ladder",
    role: "main",
    focus: "oneVsOne",
    ages: [7, 20],
    players: [4, 24],
    minutes: [7, 15, 25],
    title: ["Duel ladder", "Duell-Leiter"],
    setUp: [
      "Build a row of 12 × 8 m pitches, one for each pair, with a ball and a 2 m cone goal at both ends. An odd player rests for a round at the bottom of the ladder.",
      "Eine Reihe von Feldern mit 12 × 8 m aufbauen, eines pro Paar, mit einem Ball und 2 m breiten Hütchentoren an beiden Enden. Ein überzähliger Spieler pausiert eine Runde am unteren Ende der Leiter.",
    ],
    rules: [
      "Play 1 v 1 for a minute and score by dribbling through the goal. After a goal, drop back to your own half. Rest for a minute while winners move up a pitch and losers down; in a draw the last scorer goes up, or else the younger player.",
      "Eine Minute 1 gegen 1; ein Tor zählt, wenn man hindurchdribbelt. Danach zurück in die eigene Hälfte. In der Minute Pause steigen die Sieger ein Feld auf, die Verlierer ab; bei Gleichstand steigt der letzte Torschütze auf, sonst der Jüngere.",
    ],
    coaching: [
      "Find out which side your opponent dislikes. Attack the moment you win the ball. Defend on your feet.",
      "Herausfinden, welche Seite dem Gegner nicht liegt. Nach Ballgewinn sofort angreifen. Im Stehen verteidigen.",
    ],
    diagram:
      "grid; box 8,10 44,90 56,10 92,90; gate 26,10 26,90 74,10 74,90; us 24,66* 74,62; them 26,42 72,34*; dribble 24,66 14,44 26,20 26,4; dribble 72,34 86,54 75,82",
    progressions: [
      {
        en: [
          "Back door counts",
          "Move the goals 3 m into the pitch. They can be dribbled through from either side, so a blocked attacker can go round the back.",
        ],
        de: [
          "Auch von hinten",
          "Die Tore 3 m ins Feld rücken. Sie dürfen von beiden Seiten durchdribbelt werden; ist vorn zu, geht es hinten herum.",
        ],
        redraw: "-gate dribble; gate 26,26 26,78 74,22 74,78; dribble 24,66 12,44 14,16 26,14 26,34",
      },
      {
        en: [
          "Trick of the round",
          "Show one move before each round, such as a step-over or a drag-back. A goal straight after that move counts three.",
        ],
        de: [
          "Finte der Runde",
          "Vor jeder Runde eine Finte zeigen, etwa Übersteiger oder Zurückziehen. Ein Tor direkt nach dieser Finte zählt dreifach.",
        ],
      },
      {
        en: [
          "Topple the cone",
          "Replace each goal with one tall cone, which may be shot down from anywhere. Defenders can no longer sit back and must close the shot.",
        ],
        de: [
          "Hütchen abschießen",
          "Jedes Tor wird durch ein hohes Hütchen ersetzt, das von überall umgeschossen werden darf. Verteidiger können nicht mehr abwarten und müssen den Schuss zustellen.",
        ],
        redraw: "-gate dribble; cone 26,10 26,90 74,10 74,90; dribble 24,66 14,48; shot 14,45 24,15",
      },
      {
        en: [
          "Holding the lead",
          "One player starts a goal ahead and with the ball, but cannot score. They shield and turn to run the clock down while the other has to win it.",
        ],
        de: [
          "Vorsprung verteidigen",
          "Ein Spieler beginnt mit einem Tor Vorsprung und dem Ball, darf aber nicht treffen. Er schirmt ab und spielt auf Zeit, der andere muss den Ball erobern.",
        ],
        redraw: "-dribble; dribble 24,66 14,80; run 26,42 30,56",
      },
    ],
  },
  {
    id: "shield-and-escape",
    role: "main",
    focus: "oneVsOne",
    ages: [10, 20],
    players: [4, 24],
    minutes: [7, 12, 20],
    title: ["Shield and escape", "Behaupten und lösen"],
    setUp: [
      "One 10 × 10 m box for every four players, with a gate on each side. Two of similar size play while two rest and count; with odd numbers rotate one at a time.",
      "Pro vier Spieler ein Feld von 10 × 10 m mit einem Hütchentor an jeder Seite. Zwei ähnlich starke Spieler arbeiten, zwei pausieren und zählen; bei ungerader Zahl einzeln rotieren.",
    ],
    rules: [
      "Keep the ball for five seconds, counted aloud, and then escape through any gate for a point. If the defender wins it, the count starts for them. Change pairs after 40 seconds.",
      "Den Ball fünf laut gezählte Sekunden behaupten und dann für einen Punkt durch ein beliebiges Tor entkommen. Erobert der Verteidiger den Ball, läuft die Zeit für ihn. Nach 40 Sekunden wechseln die Paare.",
    ],
    coaching: [
      "Side-on, knees bent, ball on the far foot. Use your arm to keep the distance, without pushing. Turn away as the defender reaches round.",
      "Seitlich stehen, Knie gebeugt, Ball am fernen Fuß. Mit dem Arm Abstand halten, ohne zu stoßen. Wegdrehen, sobald der Verteidiger herumgreift.",
    ],
    diagram:
      "grid; area 22,12 78,88; gate 50,12 50,88; sideGate 22,50 78,50; us 52,48*; them 45,56; neutral 8,30 92,70; dribble 52,48 64,58 72,51 86,50",
    progressions: [
      {
        en: [
          "Wait for support",
          "The resting players walk round the outside and raise a hand after five seconds. Score by seeing that and passing to them.",
        ],
        de: [
          "Auf Hilfe warten",
          "Die Pausierenden gehen außen herum und heben nach fünf Sekunden die Hand. Es punktet, wer das sieht und sie anspielt.",
        ],
        redraw: "-dribble; pass 52,48 92,70; run 8,30 10,8 34,4",
      },
      {
        en: [
          "Trapped in the corner",
          "Start in a corner, facing out of the box, with the defender behind. Only the two far gates count.",
        ],
        de: [
          "In der Ecke gefangen",
          "In einer Ecke mit Blick nach außen starten, den Verteidiger im Rücken. Nur die beiden fernen Tore zählen.",
        ],
        redraw: "-us them dribble; us 70,24*; them 62,32; dribble 70,24 70,46 52,76 50,97",
      },
      {
        en: [
          "Step across",
          "Start with a loose ball that a resting player rolls in. Get your body across the opponent before you touch it.",
        ],
        de: [
          "Körper reinstellen",
          "Zu Beginn rollt ein Pausierender einen freien Ball ein. Erst den Körper vor den Gegner bringen, dann den Ball berühren.",
        ],
        redraw: "-us them dribble; us 46,72; them 56,72; ball 50,36; pass 8,30 47,36; run 46,72 50,44; run 56,72 56,48",
      },
      {
        en: [
          "Two on your back",
          "A second defender joins after three seconds. Escape before the trap closes, or split the two as they arrive.",
        ],
        de: [
          "Gedoppelt",
          "Nach drei Sekunden kommt ein zweiter Verteidiger dazu. Entkommen, bevor die Falle zuschnappt, oder zwischen beiden hindurchgehen.",
        ],
        redraw: "-neutral; neutral 8,30; them 84,18; run 84,18 63,38",
      },
    ],
  },
  {
    id: "show-them-outside",
    role: "main",
    focus: "oneVsOne",
    ages: [11, 20],
    players: [4, 24],
    minutes: [7, 15, 25],
    title: ["Show them outside", "Nach außen lenken"],
    setUp: [
      "One 20 × 14 m pitch for every 4 to 6 players (up to 7). On the defender's end, put a mini goal at the inside corner and a narrow gate by the touchline. Attackers start opposite with a ball each.",
      "Pro 4 bis 6 Spieler (bis zu 7) ein Feld von 20 × 14 m. Auf der Verteidigerseite steht an der inneren Ecke ein Minitor, an der Seitenlinie ein schmales Hütchentor. Die Angreifer starten gegenüber mit je einem Ball.",
    ],
    rules: [
      "The attacker scores three in the mini goal and one by dribbling through the gate. The defender scores two for winning the ball or forcing it out. Swap roles after four duels, and mirror the pitch halfway through.",
      "Der Angreifer bekommt drei Punkte fürs Minitor und einen fürs Dribbling durch das Hütchentor. Der Verteidiger erhält zwei für Ballgewinn oder Aus. Nach vier Duellen Rollentausch, zur Halbzeit das Feld spiegeln.",
    ],
    coaching: [
      "Approach fast on a curve and brake early. Stand side-on, an arm's length away, shutting the inside. Tackle when the touch is heavy.",
      "Schnell im Bogen anlaufen und früh abbremsen. Seitlich auf Armlänge stehen und innen zumachen. Zugreifen, wenn der Ball vom Fuß springt.",
    ],
    diagram:
      "grid; area 20,8 82,90; line 82,12 82,86; mini 30,8; gate 73,8; us 56,84* 46,95; them 44,16 54,4; run 44,16 42,42 54,56; dribble 56,84 72,56 74,18",
    progressions: [
      {
        en: [
          "Hold them up",
          "The defender now also scores by keeping the attacker from both targets for eight seconds, so patience beats a lunge.",
        ],
        de: [
          "Verzögern",
          "Der Verteidiger punktet jetzt auch, wenn er den Angreifer acht Sekunden von beiden Zielen fernhält; Geduld schlägt also den Ausfallschritt.",
        ],
      },
      {
        en: [
          "Into the trap",
          "Mark a 5 m trap by the touchline. A ball won there counts double, so steer the attacker in before you tackle.",
        ],
        de: [
          "In die Falle",
          "An der Seitenlinie eine Falle von 5 m markieren. Ein Ballgewinn dort zählt doppelt; also erst hineinlenken, dann zugreifen.",
        ],
        redraw: "zone 64,32 82,60",
      },
      {
        en: [
          "Recovery run",
          "The defender starts level with the attacker, on the inside. Sprint towards your own goal first, then turn and face.",
        ],
        de: [
          "Hinter den Ball kommen",
          "Der Verteidiger startet innen auf Höhe des Angreifers. Erst Richtung eigenes Tor sprinten, dann drehen und stellen.",
        ],
        redraw: "-them run; them 34,84 54,4; run 34,84 40,40 58,38",
      },
      {
        en: [
          "Cover behind",
          "A second defender guards the gate side from 6 m back and tells the first where to steer. Together they double up at the line.",
        ],
        de: [
          "Mit Absicherung",
          "Ein zweiter Verteidiger sichert 6 m dahinter die Außenseite und sagt dem ersten, wohin er lenken soll. An der Linie wird gedoppelt.",
        ],
        redraw: "-them dribble; them 44,16 68,20; run 68,20 74,42; dribble 56,84 72,56",
      },
    ],
  },
  {
    id: "compass-duel",
    role: "main",
    focus: "oneVsOne",
    ages: [8, 20],
    players: [4, 24],
    minutes: [7, 12, 20],
    title: ["Compass duel", "Kompass-Duell"],
    setUp: [
      "One 14 × 14 m square for every 4 to 6 players (up to 7), with a mini goal in the middle of each side. Attackers with balls wait at one corner and defenders at the opposite one.",
      "Pro 4 bis 6 Spieler (bis zu 7) ein Quadrat von 14 × 14 m mit einem Minitor in der Mitte jeder Seite. Die Angreifer warten mit Ball an einer Ecke, die Verteidiger an der gegenüberliegenden.",
    ],
    rules: [
      "Both start together. The attacker has to reach the centre and may then score in any goal from within 3 m. If the defender wins the ball, the same applies to them. Stop after 15 seconds and change corners.",
      "Beide starten gleichzeitig. Der Angreifer muss die Mitte erreichen und darf dann aus höchstens 3 m in jedes Tor treffen. Erobert der Verteidiger den Ball, gilt dasselbe für ihn. Nach 15 Sekunden abbrechen und die Ecken tauschen.",
    ],
    coaching: [
      "Make the defender believe in one goal. Turn low, with one touch. The second change of direction usually wins.",
      "Den Verteidiger an ein Tor glauben lassen. Tief und mit einem Kontakt wenden. Meist bringt der zweite Richtungswechsel den Erfolg.",
    ],
    diagram:
      "grid; area 18,8 82,92; mini 50,8 50,92 18,50 82,50; us 24,84* 10,92; them 76,16 90,8; dribble 24,84 50,52 64,56 52,78; run 76,16 60,42",
    progressions: [
      {
        en: [
          "North–south",
          "The attacker may score only top or bottom, and the defender only left or right. Every turnover changes the line to protect.",
        ],
        de: [
          "Nord gegen Ost",
          "Der Angreifer darf nur oben oder unten treffen, der Verteidiger nur links oder rechts. Jeder Ballverlust ändert die Richtung, die zu schützen ist.",
        ],
      },
      {
        en: [
          "Closed goal",
          "A waiting player steps in front of one goal after the duel has begun. The attacker has to notice which one is shut.",
        ],
        de: [
          "Tor gesperrt",
          "Ein Wartender stellt sich nach Beginn des Duells vor ein Tor. Der Angreifer muss erkennen, welches zu ist.",
        ],
        redraw: "-them; them 76,16; neutral 76,50",
      },
      {
        en: [
          "Back to back",
          "Start in the centre, back to back with the ball clamped between you. On the call let it drop, turn and fight for it.",
        ],
        de: [
          "Rücken an Rücken",
          "In der Mitte starten, den Ball zwischen den Rücken eingeklemmt. Auf Kommando fallen lassen, drehen und um ihn kämpfen.",
        ],
        redraw: "-us them dribble run; us 45,50 10,92; them 55,50 90,8; ball 50,50; dribble 45,50 40,66 48,82",
      },
      {
        en: [
          "Rush hour",
          "Two duels run at once from all four corners. Use the other pair as a screen to lose your defender.",
        ],
        de: [
          "Berufsverkehr",
          "Zwei Duelle laufen gleichzeitig aus allen vier Ecken. Das andere Paar als Block nutzen, um den Verteidiger abzuschütteln.",
        ],
        redraw: "-us them; us 24,84* 24,18*; them 76,16 76,84; dribble 24,18 42,38; run 76,84 68,68",
      },
    ],
  },
  {
    id: "attack-then-defend",
    role: "main",
    focus: "oneVsOne",
    ages: [9, 20],
    players: [4, 24],
    minutes: [7, 12, 20],
    title: ["Attack, then defend", "Erst Angreifer, dann Verteidiger"],
    setUp: [
      "One 20 × 14 m pitch with a goal at each end for every 4 to 8 players. Two teams wait beside their own goals, everyone with a ball. Teams need not be even.",
      "Pro 4 bis 8 Spieler ein Feld von 20 × 14 m mit einem Tor an jedem Ende. Zwei Teams warten neben dem eigenen Tor, jeder mit Ball. Die Teams dürfen ungleich groß sein.",
    ],
    rules: [
      "One player attacks against a defender. As soon as the shot is taken or the ball is lost, the next opponent dribbles in and the attacker has to defend. The old defender leaves. Play to ten goals, with a minute's rest between games.",
      "Ein Spieler greift gegen einen Verteidiger an. Sobald er schießt oder den Ball verliert, dribbelt der nächste Gegner ein und der Angreifer muss verteidigen. Der bisherige Verteidiger geht hinaus. Bis zehn Tore spielen, dazwischen eine Minute Pause.",
    ],
    coaching: [
      "Don't watch your shot: turn. Get between ball and goal first. The new attacker goes at once, while the defender is still off balance.",
      "Nicht dem Schuss nachschauen, sondern umschalten. Zuerst zwischen Ball und Tor kommen. Der neue Angreifer startet sofort, solange der Verteidiger ungeordnet ist.",
    ],
    diagram:
      "grid; area 10,12 90,88; mini 10,50 90,50; us 52,50* 4,72*; them 68,54 94,28*; dribble 52,50 70,36; shot 72,37 88,48; run 70,32 50,28",
    progressions: [
      {
        en: [
          "Touch the post",
          "After shooting, touch the goal that you attacked before you defend. You now chase from behind, and the attacker must hold the lead.",
        ],
        de: [
          "Pfosten abschlagen",
          "Nach dem Schuss erst das angegriffene Tor berühren, dann verteidigen. Jetzt kommt der Druck von hinten, und der Angreifer muss den Vorsprung halten.",
        ],
        redraw: "-run; run 72,32 87,38 80,20 46,24",
      },
      {
        en: [
          "Scorer stays on",
          "A player who scores runs back for a pass from a team-mate and attacks again, against a fresh defender. Only a miss means defending.",
        ],
        de: [
          "Torschütze bleibt dran",
          "Wer trifft, bekommt von einem Mitspieler den nächsten Ball und greift gegen einen frischen Verteidiger erneut an. Nur wer vergibt, verteidigt.",
        ],
        redraw: "pass 4,72 42,32",
      },
      {
        en: [
          "Enter from the wing",
          "The teams wait at halfway on opposite touchlines. Attackers come in from the side and must turn the defender to get a shot.",
        ],
        de: [
          "Einstieg vom Flügel",
          "Die Teams warten an der Mittellinie auf gegenüberliegenden Seiten. Die Angreifer kommen seitlich ins Feld und müssen den Verteidiger erst drehen.",
        ],
        redraw: "-us them dribble run; us 50,82* 42,95*; them 66,58 50,8*; dribble 50,82 54,52 70,36",
      },
      {
        en: [
          "Nobody leaves",
          "Players stay on, so 1 v 1 grows to 2 v 1 and then 2 v 2 before it starts again. Each newcomer must take on an opponent before passing.",
        ],
        de: [
          "Keiner geht raus",
          "Die Spieler bleiben im Feld; aus 1 gegen 1 wird 2 gegen 1, dann 2 gegen 2, danach beginnt es neu. Jeder Neue muss vor dem ersten Pass ins Dribbling gehen.",
        ],
        redraw: "-us them dribble shot run; us 20,70* 56,32; them 44,62 66,42; dribble 20,70 36,72 54,80",
      },
    ],
  },
  {
    id: "striker-against-keeper",
    role: "main",
    focus: "oneVsOne",
    ages: [10, 20],
    players: [4, 24],
    minutes: [7, 12, 20],
    title: ["Through on goal", "Allein vor dem Torhüter"],
    setUp: [
      "One goal with a keeper for every 4 to 7 players; pole goals will do. Attackers start 25 m out with a ball each. Mark a line 12 m from goal.",
      "Pro 4 bis 7 Spieler ein Tor mit Torhüter, Stangentore genügen. Die Angreifer starten mit je einem Ball 25 m davor. Eine Linie 12 m vor dem Tor markieren.",
    ],
    rules: [
      "Dribble in and beat the keeper within six seconds, shooting only after the line. The keeper may come out at the first touch. Change the keeper every eight attempts unless you have specialists.",
      "Andribbeln und den Torhüter innerhalb von sechs Sekunden überwinden, Abschluss erst hinter der Linie. Der Torhüter darf mit dem ersten Kontakt herauskommen. Ohne feste Torhüter alle acht Versuche wechseln.",
    ],
    coaching: [
      "Look at the keeper, not the ball. Keeper deep: slot it in. Keeper rushing: go round. Jump clear of a keeper who has the ball.",
      "Auf den Torhüter schauen, nicht auf den Ball. Bleibt er hinten, einschieben. Stürzt er heraus, umspielen. Hat er den Ball, drüberspringen und nicht nachstochern.",
    ],
    diagram:
      "half; goal 50,0; keeper 50,8; line 26,36 74,36; us 50,66* 42,78* 56,84*; dribble 50,66 50,32 62,18; run 50,8 49,22; shot 62,15 54,2",
    progressions: [
      {
        en: [
          "Round the keeper",
          "Shots are banned: the ball has to be dribbled over the goal line. Fake a shot to put the keeper down first.",
        ],
        de: [
          "Umspielen ist Pflicht",
          "Schüsse sind verboten, der Ball muss über die Torlinie gedribbelt werden. Den Torhüter erst mit einer Schussfinte zu Boden schicken.",
        ],
        redraw: "-dribble shot; dribble 50,66 50,32 62,18 55,1",
      },
      {
        en: [
          "From the channel",
          "Start wide, level with the corner of the penalty area. Cut in to widen the angle, then choose near post or far.",
        ],
        de: [
          "Aus der Halbspur",
          "Außen auf Höhe der Strafraumecke starten. Nach innen ziehen, um den Winkel zu öffnen, und dann kurze oder lange Ecke wählen.",
        ],
        redraw: "-us dribble shot run; us 16,60* 8,74* 20,82*; dribble 16,60 36,26; shot 37,23 43,2",
      },
      {
        en: [
          "Race for the ball",
          "The next player rolls a pass between attacker and keeper. Both must judge who gets there first; the attacker lifts it over a diving keeper.",
        ],
        de: [
          "Wettlauf zum Ball",
          "Der nächste Spieler rollt einen Pass zwischen Angreifer und Torhüter. Beide müssen einschätzen, wer zuerst da ist; über den abtauchenden Torhüter wird gelupft.",
        ],
        redraw: "-us dribble shot; us 58,58 40,72* 50,84*; pass 40,72 48,28; run 58,58 52,30",
      },
      {
        en: [
          "Keeper strikes back",
          "Put two mini goals on the start line. After a save the keeper throws at either, and the attacker must turn and block.",
        ],
        de: [
          "Der Torhüter kontert",
          "Zwei Minitore stehen auf der Startlinie. Nach einer Parade wirft der Torhüter auf eines ab, der Angreifer muss umschalten und blocken.",
        ],
        redraw: "mini up@14,68 up@86,68; pass 50,8 16,64",
      },
    ],
  },
];
