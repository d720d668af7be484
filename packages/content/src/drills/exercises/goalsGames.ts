import type { Exercise } from "../exercise";

export const GOALS_GAMES: Exercise[] = [
  {
    id: "double-box",
    role: "main",
    focus: "goals",
    ages: [12, 20],
    players: [6, 24],
    minutes: [8, 18, 30],
    title: ["Double penalty area", "Doppelter Strafraum"],
    setUp: [
      "Two goals with keepers stand 32 m apart on a pitch 30 to 40 m wide, with all the balls in the goals. Play 2 v 2 to 5 v 5. From 13 players, a third team rests and collects balls; from 18 use two pitches. An odd player is a joker.",
      "Zwei Tore mit Torhütern stehen 32 m auseinander, das Feld ist 30 bis 40 m breit, alle Bälle liegen in den Toren. 2 gegen 2 bis 5 gegen 5. Ab 13 Spielern pausiert ein drittes Team und sammelt Bälle, ab 18 zwei Felder. Ein Überzähliger ist Joker.",
    ],
    rules: [
      "Free play with no corners or throw-ins: every restart comes from the keeper. Shoot whenever you see the goal. Play games of two to three minutes with a minute between.",
      "Freies Spiel ohne Ecken und Einwürfe: Jeder Neustart kommt vom Torhüter. Schießen, sobald das Tor zu sehen ist. Spiele von zwei bis drei Minuten mit einer Minute Pause.",
    ],
    coaching: [
      "Make your first touch a shooting touch. Use a defender as a screen. Follow in every shot.",
      "Schon der erste Kontakt bereitet den Schuss vor. Den Verteidiger als Sichtblock nutzen. Jedem Schuss nachgehen.",
    ],
    diagram:
      "grid; area 6,8 94,92; goal 6,50 94,50; line 50,8 50,92; keeper 11,50* 89,50; us 38,30 40,74 66,66; them 54,22 56,78 74,44; pass 11,50 38,30; dribble 38,30 54,42; shot 56,44 92,58",
    progressions: [
      {
        en: [
          "Shot clock",
          "A team has six seconds from winning the ball to shoot, counted down by its keeper. Otherwise the other keeper starts.",
        ],
        de: [
          "Schussuhr",
          "Ab Ballgewinn bleiben sechs Sekunden bis zum Schuss, der eigene Torhüter zählt herunter. Sonst eröffnet der andere Torhüter.",
        ],
      },
      {
        en: [
          "Helpers by the posts",
          "Two extra players for each team stand on the goal line that it attacks. A first-time goal from their lay-back counts double.",
        ],
        de: [
          "Anspieler am Tor",
          "Je zwei zusätzliche Spieler stehen an der gegnerischen Grundlinie. Ein Direktschuss nach ihrer Ablage zählt doppelt.",
        ],
        redraw: "-dribble shot; us 96,22 96,78; them 4,22 4,78; pass 38,30 96,22 68,32; shot 68,34 92,44",
        minPlayers: 10,
      },
      {
        en: [
          "Rebound rules",
          "A shot that the keeper cannot hold earns a point, and scoring from the rebound earns three. Shoot low and hard, and gamble on the spill.",
        ],
        de: [
          "Abpraller zählen",
          "Ein Schuss, den der Torhüter nicht festhält, bringt einen Punkt, der verwertete Abpraller drei. Flach und hart schießen und auf den Abpraller spekulieren.",
        ],
        redraw: "run 66,66 84,66",
      },
      {
        en: [
          "Everyone on the sheet",
          "A team wins as soon as each of its outfield players has scored. Those who have scored now work to set up the others.",
        ],
        de: [
          "Jeder muss treffen",
          "Ein Team gewinnt, sobald jeder seiner Feldspieler getroffen hat. Wer schon erfolgreich war, legt jetzt für die anderen auf.",
        ],
      },
    ],
  },
  {
    id: "three-on-two-break",
    role: "main",
    focus: "goals",
    ages: [10, 20],
    players: [6, 24],
    minutes: [8, 15, 25],
    title: ["Three on two", "Drei gegen zwei aufs Tor"],
    setUp: [
      "Use 35 × 30 m in front of a goal with a keeper, and two mini goals on the start line. Two defenders wait 18 m out, and attackers go in threes. One pitch serves up to 12 players, rotating in.",
      "35 × 30 m vor einem Tor mit Torhüter nutzen, auf der Startlinie zwei Minitore. Zwei Verteidiger warten 18 m vor dem Tor, die Angreifer starten zu dritt. Ein Feld reicht für bis zu 12 Spieler im Wechsel.",
    ],
    rules: [
      "The middle attacker dribbles in, and the three have ten seconds to score. Offside applies in the penalty area. Defenders counter on the mini goals. Change defenders after five attacks.",
      "Der mittlere Angreifer dribbelt an, die drei haben zehn Sekunden für ein Tor. Im Strafraum gilt Abseits. Die Verteidiger kontern auf die Minitore. Nach fünf Angriffen die Verteidiger wechseln.",
    ],
    coaching: [
      "Dribble at one defender to make it two against one. Wide players stay outside the defenders' shoulders. Play the last pass into the run.",
      "Einen Verteidiger andribbeln, damit ein 2 gegen 1 entsteht. Die Außen bleiben außerhalb der Verteidiger. Den letzten Pass in den Lauf spielen.",
    ],
    diagram:
      "half; goal 50,0; keeper 50,6; mini up@34,92 up@66,92; them 42,38 58,38; us 20,78 50,80* 80,78; dribble 50,80 56,52; pass 58,50 70,26; run 80,78 73,27; run 20,78 32,26; shot 69,22 56,2",
    progressions: [
      {
        en: [
          "Recovering defender",
          "A third defender starts 6 m behind the attackers. One sideways pass too many and the overload has gone.",
        ],
        de: [
          "Rückeilender Verteidiger",
          "Ein dritter Verteidiger startet 6 m hinter den Angreifern. Ein Querpass zu viel, und die Überzahl ist weg.",
        ],
        redraw: "them 50,95; run 50,95 42,62",
        minPlayers: 7,
      },
      {
        en: [
          "Break from the wing",
          "The ball starts with a wide player, who drives inside. The middle attacker overlaps and the far one attacks the back post.",
        ],
        de: [
          "Konter über außen",
          "Der Ball startet bei einem Außenspieler, der nach innen zieht. Der mittlere Angreifer hinterläuft, der ferne geht zum langen Pfosten.",
        ],
        redraw: "-us dribble run; us 20,78 56,82 78,72*; dribble 78,72 58,52; run 56,82 84,60 73,27; run 20,78 36,16",
      },
      {
        en: [
          "From a clearance",
          "A defender starts the move with a long, high ball to the attackers, and both push up. Control it and use the space behind them.",
        ],
        de: [
          "Nach dem Befreiungsschlag",
          "Ein Verteidiger eröffnet mit einem langen, hohen Ball auf die Angreifer, beide rücken heraus. Kontrollieren und den Raum hinter ihnen nutzen.",
        ],
        redraw:
          "-us them dribble pass; them 40,30* 58,32; us 20,78 50,80 80,78; pass 40,30 50,80 70,26; run 58,32 56,52",
      },
      {
        en: [
          "Shooter drops out",
          "Whoever shoots leaves the pitch. The keeper at once gives the defenders a new ball, and they attack the mini goals two against two.",
        ],
        de: [
          "Der Schütze fällt aus",
          "Wer schießt, verlässt das Feld. Der Torhüter gibt den Verteidigern sofort einen neuen Ball, und sie greifen im 2 gegen 2 die Minitore an.",
        ],
        redraw: "pass 50,6 42,38; dribble 42,38 35,80",
      },
    ],
  },
  {
    id: "world-cup-pairs",
    role: "main",
    focus: "goals",
    ages: [8, 20],
    players: [5, 24],
    minutes: [7, 15, 25],
    title: ["World Cup", "Weltmeisterschaft"],
    setUp: [
      "One goal with a keeper and a 25 × 20 m area for every 5 to 9 players. The others form pairs, or one trio, and choose a country. The keeper has all the balls.",
      "Pro 5 bis 9 Spieler ein Tor mit Torhüter und ein Feld von 25 × 20 m. Die anderen bilden Paare, notfalls ein Trio, und wählen ein Land. Alle Bälle liegen beim Torhüter.",
    ],
    rules: [
      "The keeper throws a ball out, and every pair plays against all the others for the same goal. Both partners must touch the ball before a goal counts. Nobody is knocked out: the first pair to three wins, then change partners and keeper.",
      "Der Torhüter wirft einen Ball ins Feld, und jedes Paar spielt gegen alle anderen auf dasselbe Tor. Vor einem Treffer müssen beide Partner am Ball gewesen sein. Niemand scheidet aus: Das erste Paar mit drei Toren gewinnt, dann Partner und Torhüter wechseln.",
    ],
    coaching: [
      "Stay out of the crowd when your partner has the ball. Shoot through the first gap. Expect rebounds.",
      "Aus dem Pulk bleiben, wenn der Partner den Ball hat. Durch die erste Lücke schießen. Mit Abprallern rechnen.",
    ],
    diagram:
      "half; goal 50,0; keeper 50,6; area 16,2 84,66; us 30,50* 62,34; them 36,38 52,52; neutral 44,24 74,50; pass 30,50 62,34; shot 62,34 56,2",
    progressions: [
      {
        en: [
          "Two balls live",
          "The keeper puts a second ball in play. Choose between attacking with yours and stopping the leaders, and shoot only when the keeper is looking.",
        ],
        de: [
          "Zwei Bälle im Spiel",
          "Der Torhüter bringt einen zweiten Ball. Wählen, ob man selbst angreift oder die Führenden stoppt; geschossen wird nur, wenn der Torhüter hinschaut.",
        ],
        redraw: "ball 78,46",
      },
      {
        en: [
          "Out before in",
          "After winning the ball, take it behind a line 16 m from goal before attacking. Stolen tap-ins no longer count.",
        ],
        de: [
          "Erst raus, dann rein",
          "Nach Ballgewinn muss der Ball erst hinter eine Linie 16 m vor dem Tor. Geklaute Abstauber zählen nicht mehr.",
        ],
        redraw: "line 16,44 84,44",
      },
      {
        en: [
          "Goal collection",
          "A pair needs three different goals to win: one from distance, one first time, and one after beating an opponent.",
        ],
        de: [
          "Torsammlung",
          "Zum Sieg braucht ein Paar drei verschiedene Tore: eines aus der Distanz, eines direkt und eines nach gewonnenem Dribbling.",
        ],
      },
      {
        en: [
          "Crosses only",
          "You serve every ball low from the wing. Partners split, one near and one far, and the first touch may already be the goal.",
        ],
        de: [
          "Nur Hereingaben",
          "Du spielst jeden Ball flach vom Flügel herein. Die Partner teilen sich auf kurz und lang auf, und schon der erste Kontakt darf das Tor sein.",
        ],
        redraw:
          "-us pass shot; coach 92,18*; us 30,50 64,34; pass 92,18 62,18; run 64,34 60,21; run 30,50 34,16; shot 59,16 56,2",
      },
    ],
  },
  {
    id: "triangle-goal",
    role: "main",
    focus: "goals",
    ages: [9, 20],
    players: [5, 24],
    minutes: [7, 15, 25],
    title: ["Triangle goal", "Dreieckstor"],
    setUp: [
      "In the centre of 30 × 30 m, build a triangle of poles with 5 m sides, and mark a no-go zone 4 m around it. One keeper guards all three sides. Play 2 v 2 to 5 v 5; an odd player is a joker. Use two pitches from 13 players.",
      "In der Mitte von 30 × 30 m ein Stangendreieck mit 5 m Seitenlänge aufbauen, 4 m darum eine Tabuzone. Ein Torhüter bewacht alle drei Seiten. 2 gegen 2 bis 5 gegen 5, ein Überzähliger ist Joker. Ab 13 Spielern zwei Felder.",
    ],
    rules: [
      "Both teams score through any side, below hip height. After winning the ball, make one pass before shooting. Shots that go through stay in play, and the keeper throws saves into open space.",
      "Beide Teams dürfen durch jede Seite treffen, unter Hüfthöhe. Nach Ballgewinn muss vor dem Schuss ein Pass kommen. Bälle, die durchgehen, bleiben im Spiel; gehaltene wirft der Torhüter in den freien Raum.",
    ],
    coaching: [
      "Pass round the triangle faster than the keeper can move. Be ready to shoot as the ball arrives. Keep someone on the far side.",
      "Schneller ums Dreieck passen, als der Torhüter verschieben kann. Schussbereit sein, wenn der Ball kommt. Einer besetzt immer die ferne Seite.",
    ],
    diagram:
      "grid; area 10,4 90,96; zone 33,28 67,72; cone 50,36 40,60 60,60; keeper 48,62; us 46,90* 80,48; them 28,78 68,18; pass 46,90 80,48; shot 80,48 54,47",
    progressions: [
      {
        en: [
          "Around the clock",
          "A team must score once through each of the three sides to win. The keeper knows which are left, so disguise the last one.",
        ],
        de: [
          "Einmal rundherum",
          "Zum Sieg muss ein Team durch jede der drei Seiten treffen. Der Torhüter weiß, welche fehlen; die letzte also gut verschleiern.",
        ],
      },
      {
        en: [
          "Catch it behind",
          "A goal counts double if a team-mate controls the ball on the far side, and that player may shoot straight back.",
        ],
        de: [
          "Dahinter sichern",
          "Ein Tor zählt doppelt, wenn ein Mitspieler den Ball auf der anderen Seite kontrolliert; er darf sofort zurückschießen.",
        ],
        redraw: "-us pass; us 20,50 80,48*; pass 46,49 20,50",
      },
      {
        en: [
          "Over the top",
          "Passes may be chipped over the triangle. A goal within two touches of such a pass counts three.",
        ],
        de: [
          "Über das Dreieck",
          "Pässe dürfen über das Dreieck gechippt werden. Ein Tor mit höchstens zwei Kontakten danach zählt dreifach.",
        ],
        redraw: "-pass shot us; us 18,56* 82,38; pass 18,56 82,38; shot 80,44 57,52",
      },
      {
        en: [
          "Into the zone",
          "A dribbler who beats an opponent may enter the no-go zone alone and has three seconds against the keeper.",
        ],
        de: [
          "Rein in die Zone",
          "Wer einen Gegner ausdribbelt, darf allein in die Tabuzone und hat drei Sekunden gegen den Torhüter.",
        ],
        redraw: "-pass shot; dribble 46,90 35,68 35,46; shot 38,46 49,50",
      },
    ],
  },
  {
    id: "corner-kick-contest",
    role: "main",
    focus: "goals",
    ages: [13, 20],
    players: [7, 24],
    minutes: [8, 15, 25],
    title: ["Corner contest", "Eckball-Wettkampf"],
    setUp: [
      "Use a penalty area with a keeper, and two mini goals 35 m out. Make two teams of 3 to 8; the attackers provide the taker, so defenders leave one player out. From 18 players use both ends.",
      "Einen Strafraum mit Torhüter nutzen, 35 m davor zwei Minitore. Zwei Teams zu 3 bis 8 bilden; die Angreifer stellen den Schützen, bei den Verteidigern setzt dafür einer aus. Ab 18 Spielern auf beide Tore spielen.",
    ],
    rules: [
      "Each team takes six corners, driven low or played short, and plays on for ten seconds. A goal is two points and a shot on target one. Defenders score in the mini goals. Give teams a minute to plan before their turn.",
      "Jedes Team tritt sechs Ecken, flach und scharf oder kurz, und spielt zehn Sekunden weiter. Ein Tor zählt zwei Punkte, ein Schuss aufs Tor einen. Die Verteidiger treffen in die Minitore. Vor jedem Durchgang eine Minute zum Planen geben.",
    ],
    coaching: [
      "Agree on a signal and a first run. Start away from where you want to finish. Keep one player on the edge for the second ball.",
      "Ein Zeichen und den ersten Laufweg absprechen. Nicht dort starten, wo man abschließen will. Einer bleibt für den zweiten Ball im Rückraum.",
    ],
    diagram:
      "half; goal 50,0; keeper 50,5; mini up@24,86 up@76,86; us 95,7* 52,28 40,28 54,48; them 58,14 42,16 44,40; pass 95,7 68,11; run 52,28 66,24 67,14; shot 66,9 57,1",
    progressions: [
      {
        en: [
          "Short corner",
          "A second attacker comes short to make two against one. Work the ball to the corner of the area or along the goal line before delivering.",
        ],
        de: [
          "Kurze Ecke",
          "Ein zweiter Angreifer kommt kurz und schafft ein 2 gegen 1. Den Ball vor der Hereingabe zur Strafraumecke oder die Grundlinie entlang bringen.",
        ],
        redraw: "-pass run shot; run 52,28 82,20; pass 95,7 85,19 80,36 52,18; run 95,7 94,28 83,37",
      },
      {
        en: [
          "Step over it",
          "The near-post runner lets the low ball run through their legs for a team-mate arriving behind.",
        ],
        de: [
          "Durchlassen",
          "Der Läufer am kurzen Pfosten lässt den flachen Ball durch die Beine zu einem Mitspieler laufen, der dahinter einläuft.",
        ],
        redraw: "-pass shot run; run 52,28 68,19; pass 95,7 53,23; run 40,28 49,23; shot 51,19 44,2",
      },
      {
        en: [
          "Clear the edge",
          "Everyone runs towards goal to pull the defenders in. The corner goes to the edge of the area for a first-time shot.",
        ],
        de: [
          "Rückraum freiziehen",
          "Alle starten zum Tor und ziehen die Verteidiger mit. Die Ecke kommt für einen Direktschuss an die Strafraumgrenze.",
        ],
        redraw:
          "-pass shot us run; us 95,7* 66,22 36,28 54,48; run 66,22 66,8; run 36,28 34,10; pass 95,7 60,36; run 54,48 58,39; shot 58,33 45,2",
      },
      {
        en: [
          "Second delivery",
          "As soon as the first ball is cleared, you play another to the opposite wing. Attackers get back onside and attack again while the defence pushes out.",
        ],
        de: [
          "Zweite Welle",
          "Sobald der erste Ball geklärt ist, spielst du einen zweiten auf den anderen Flügel. Die Angreifer kommen aus dem Abseits und greifen erneut an, während die Abwehr herausrückt.",
        ],
        redraw: "-pass shot run; coach 36,66*; run 54,48 16,38; pass 36,66 13,40; pass 13,35 34,12",
      },
    ],
  },
  {
    id: "press-and-finish",
    role: "main",
    focus: "goals",
    ages: [12, 20],
    players: [6, 24],
    minutes: [8, 15, 25],
    title: ["Win it and finish", "Erobern und abschließen"],
    setUp: [
      "Mark a 20 × 16 m box just outside the penalty area, with a keeper in goal. Three keep the ball against two hunters, up to six against four. From 12 players use a second goal or alternate groups.",
      "Direkt vor dem Strafraum ein Feld von 20 × 16 m markieren, im Tor steht ein Torhüter. Drei halten den Ball gegen zwei Jäger, bis hin zu sechs gegen vier. Ab 12 Spielern ein zweites Tor nutzen oder Gruppen abwechseln.",
    ],
    rules: [
      "The larger team scores with eight passes. When the hunters win the ball, they break out and have six seconds to shoot, with everyone free to chase. Restart in the box and change hunters every two minutes.",
      "Die Überzahl punktet mit acht Pässen. Erobern die Jäger den Ball, brechen sie aus und haben sechs Sekunden bis zum Schuss, alle dürfen nachsetzen. Neustart im Feld, alle zwei Minuten die Jäger wechseln.",
    ],
    coaching: [
      "Hunt together on a poor touch. The first look after winning it is at the goal. One runs beyond the ball straight away.",
      "Bei einem schlechten Kontakt gemeinsam zugreifen. Der erste Blick nach Ballgewinn geht zum Tor. Einer startet sofort in die Tiefe.",
    ],
    diagram:
      "half; goal 50,0; keeper 50,6; zone 26,42 74,88; them 30,82* 70,80 62,48; us 44,66 38,50; pass 30,82 41,70; pass 44,66 48,28; run 38,50 44,28; shot 47,24 44,2",
    progressions: [
      {
        en: [
          "Striker waiting",
          "One more hunter waits on the edge of the area. The first pass after the win goes there, and the winner runs for the lay-off.",
        ],
        de: [
          "Der Stürmer lauert",
          "Ein weiterer Jäger wartet an der Strafraumgrenze. Der erste Pass nach Ballgewinn geht zu ihm, der Eroberer läuft auf die Ablage.",
        ],
        redraw: "-run shot; us 48,28; pass 48,28 58,34; run 44,66 57,38; shot 58,31 56,2",
        minPlayers: 7,
      },
      {
        en: [
          "Keeper in the rondo",
          "The keeper joins the passing from the edge of the area. After a win the goal is empty for a moment, so look for the early lob.",
        ],
        de: [
          "Torhüter spielt mit",
          "Der Torhüter spielt von der Strafraumgrenze aus mit. Nach Ballgewinn ist das Tor kurz leer, also den frühen Heber suchen.",
        ],
        redraw: "-keeper pass run shot; keeper 56,32; pass 30,82 41,70; shot 44,66 48,2; run 56,32 54,10",
      },
      {
        en: [
          "Out through the sides",
          "The hunters must leave the box through a gate on either side, so the finish comes from an angle or a square pass.",
        ],
        de: [
          "Ausbruch über außen",
          "Die Jäger müssen das Feld durch ein seitliches Tor verlassen; der Abschluss kommt also aus spitzem Winkel oder nach Querpass.",
        ],
        redraw: "-pass run shot; sideGate 26,56 74,56; dribble 44,66 22,55 26,22; pass 28,20 48,20; run 38,50 49,24",
      },
      {
        en: [
          "Last defender",
          "One of the passers stays in the penalty area as cover. The hunters have to beat this player two against one before the rest get back.",
        ],
        de: [
          "Letzter Mann",
          "Einer der Ballhalter sichert im Strafraum ab. Die Jäger müssen ihn im 2 gegen 1 ausspielen, bevor die anderen zurück sind.",
        ],
        redraw: "-pass run shot; them 54,24; dribble 44,66 52,36; pass 50,34 38,22; run 38,50 35,25; shot 38,18 44,2",
        minPlayers: 7,
      },
    ],
  },
];
