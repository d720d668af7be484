import type { Exercise } from "../exercise";

export const GOALS_CHILDREN: Exercise[] = [
  {
    id: "goal-in-the-middle",
    role: "main",
    focus: "goals",
    ages: [6, 20],
    players: [4, 24],
    minutes: [6, 12, 25],
    title: ["Goal in the middle", "Tor in der Mitte"],
    setUp: [
      "For each group of three, build a 5 m pole goal with a keeper in it and one shooter on either side, 8 m away (16 m from U12). One ball and a spare. Keep groups 8 m apart; in a four or five, shooters share a side.",
      "Pro Dreiergruppe ein 5 m breites Stangentor mit Torhüter aufbauen, auf jeder Seite ein Schütze in 8 m (ab U12 in 16 m) Abstand. Ein Ball plus Ersatzball. 8 m Platz zwischen den Gruppen; zu viert oder fünft teilen sich Schützen eine Seite.",
    ],
    rules: [
      "Push the ball forward and shoot below shoulder height. The player opposite collects it and shoots back once the keeper has turned. After a save the keeper rolls the ball on. Change keeper after ten shots.",
      "Den Ball kurz vorlegen und unter Schulterhöhe schießen. Der Spieler gegenüber nimmt ihn auf und schießt zurück, sobald sich der Torhüter gedreht hat. Gehaltene Bälle rollt der Torhüter weiter. Nach zehn Schüssen den Torhüter wechseln.",
    ],
    coaching: [
      "Plant the standing foot beside the ball. Toes down, strike with the laces. Keep the chest over the ball and follow through.",
      "Das Standbein neben den Ball setzen. Fußspitze nach unten, mit dem Spann treffen. Oberkörper über den Ball und durchschwingen.",
    ],
    diagram: "grid; cone 38,50 62,50; keeper 50,50; us 46,86* 34,90 54,12; dribble 46,86 52,72; shot 53,70 58,42",
    progressions: [
      {
        en: [
          "Rolled out",
          "The keeper rolls the ball towards the shooter, who runs on to it and strikes it without a controlling touch.",
        ],
        de: [
          "Zugerollt",
          "Der Torhüter rollt den Ball zum Schützen, der ihm entgegenläuft und ohne Annahme abschließt.",
        ],
        redraw: "-us dribble; us 46,88 34,90 54,12; ball 48,60; pass 50,50 48,72; run 46,88 48,76",
      },
      {
        en: [
          "Side pockets",
          "Add a cone 1 m inside each pole. Only shots through these pockets count, so place the ball with the inside of the foot.",
        ],
        de: [
          "Seitentaschen",
          "Je 1 m neben den Stangen ein Hütchen ins Tor stellen. Nur Treffer durch diese Taschen zählen, also mit der Innenseite platzieren.",
        ],
        redraw: "-cone shot; cone 34,50 42,50 58,50 66,50; shot 53,70 64,44",
      },
      {
        en: [
          "Round the dummy",
          "Put a cone 3 m in front of each shooter. Dribble at it, cut to one side and shoot with the foot on that side.",
        ],
        de: [
          "Am Gegner vorbei",
          "3 m vor jedem Schützen steht ein Hütchen. Andribbeln, zu einer Seite ausbrechen und mit dem Fuß dieser Seite schießen.",
        ],
        redraw: "-dribble shot; cone 47,70 53,28; dribble 46,86 50,78 60,72; shot 60,69 57,42",
      },
      {
        en: [
          "Turn the keeper",
          "Shooters on opposite sides are now a team. They may pass round the goal to each other and shoot before the keeper has got across.",
        ],
        de: [
          "Torhüter ausspielen",
          "Die Schützen beider Seiten sind ein Team. Sie dürfen sich den Ball am Tor vorbei zupassen und schießen, bevor der Torhüter wieder richtig steht.",
        ],
        redraw: "-dribble shot; pass 46,86 80,30; run 54,12 78,24; shot 76,30 50,58; -keeper; keeper 46,52",
      },
    ],
  },
  {
    id: "goal-jungle",
    role: "main",
    focus: "goals",
    ages: [6, 9],
    players: [4, 24],
    minutes: [6, 10, 20],
    title: ["Goal jungle", "Tordschungel"],
    setUp: [
      "Stand every goal that you have, plus cone goals, round 25 × 20 m: at least one for every three children. Everyone has a ball.",
      "Alle vorhandenen Tore und zusätzliche Hütchentore rund um 25 × 20 m aufstellen, mindestens eines für je drei Kinder. Jedes Kind hat einen Ball.",
    ],
    rules: [
      "Dribble to a goal, shoot from about five big steps away, fetch your ball and find another goal. Don't shoot while someone is fetching. Who can score in every goal in two minutes?",
      "Zu einem Tor dribbeln, aus etwa fünf großen Schritten schießen, den Ball holen und ein anderes Tor suchen. Nicht schießen, solange jemand seinen Ball holt. Wer trifft in zwei Minuten in jedes Tor?",
    ],
    coaching: [
      "Push the ball ahead, then take a big last step. Make your foot long and hard. Celebrate every goal.",
      "Den Ball vorlegen und einen großen letzten Schritt machen. Den Fuß lang und fest machen. Jedes Tor bejubeln.",
    ],
    diagram:
      "grid; goal 50,4; mini 6,30 94,30 26,94 74,94; us 46,44* 28,40* 68,46* 60,66*; shot 48,38 50,7; shot 28,40 8,31; dribble 68,46 78,36; shot 80,35 92,31; dribble 60,66 70,76",
    progressions: [
      {
        en: [
          "Jungle vines",
          "Lay a cone slalom in front of two goals. Swing through it and shoot straight after the last cone.",
        ],
        de: [
          "Lianen",
          "Vor zwei Toren einen Hütchenslalom aufbauen. Hindurchschwingen und direkt nach dem letzten Hütchen schießen.",
        ],
        redraw:
          "-us shot dribble; cone 50,50 50,40 50,30 36,58 32,68; us 50,64* 20,46* 70,44* 64,70*; dribble 50,64 55,50 45,40 55,30 51,22; shot 51,20 50,6",
      },
      {
        en: [
          "Monkeys in goal",
          "Parents, you or one child in four go in goal and swing from one goal to another. Find an empty goal, or beat a monkey for two points.",
        ],
        de: [
          "Affen im Tor",
          "Eltern, du oder jedes vierte Kind hüten die Tore und wechseln ständig. Ein leeres Tor suchen oder für zwei Punkte einen Affen überwinden.",
        ],
        redraw:
          "-us shot dribble; keeper 50,12; us 46,50* 28,40* 68,46*; run 50,12 84,26; shot 28,40 8,31; shot 48,44 44,7",
      },
      {
        en: [
          "Falling coconuts",
          "Pick the ball up, drop it and shoot after one bounce. The ball should fly into the net without touching the ground again.",
        ],
        de: [
          "Fallende Kokosnüsse",
          "Den Ball aufheben, fallen lassen und nach einem Aufsetzer schießen. Er soll ins Netz fliegen, ohne den Boden noch einmal zu berühren.",
        ],
      },
      {
        en: [
          "Tiger on your tail",
          "In pairs, one dribbles and picks a goal. The tiger, without a ball, counts to two and gives chase. Swap after each shot.",
        ],
        de: [
          "Tiger im Nacken",
          "Paarweise dribbelt einer los und wählt ein Tor. Der Tiger ohne Ball zählt bis zwei und jagt hinterher. Nach jedem Schuss tauschen.",
        ],
        redraw:
          "-us shot dribble; us 46,44* 66,52*; them 42,62 54,64; run 42,62 44,52; shot 48,38 50,7; dribble 66,52 78,36; shot 80,35 92,31",
      },
    ],
  },
  {
    id: "empty-the-box",
    role: "main",
    focus: "goals",
    ages: [6, 10],
    players: [4, 24],
    minutes: [6, 12, 20],
    title: ["Empty the box", "Die Kiste muss leer werden"],
    setUp: [
      "For every 4 to 8 children, pile all their balls in a 4 m box midway between two goals that are 24 m apart. Make two teams, each shooting at one goal.",
      "Pro 4 bis 8 Kinder alle Bälle in eine Kiste von 4 m legen, mittig zwischen zwei Toren mit 24 m Abstand. Zwei Teams bilden, jedes schießt auf ein Tor.",
    ],
    rules: [
      "Everyone starts together: take a ball, dribble to the line 6 m from your goal and shoot. Goals stay in the net, and misses go back in the box. When the box is empty, count the balls, all together, and play again.",
      "Alle starten gleichzeitig: einen Ball holen, bis zur Linie 6 m vor dem eigenen Zieltor dribbeln und schießen. Treffer bleiben im Netz, Fehlschüsse kommen zurück in die Kiste. Ist sie leer, gemeinsam zählen und neu starten.",
    ],
    coaching: [
      "Look at the goal before you shoot. A calm shot is quicker than a miss. Shoot while the ball is still rolling.",
      "Vor dem Schuss aufs Tor schauen. Ein ruhiger Schuss geht schneller als ein Fehlschuss. Schießen, solange der Ball noch rollt.",
    ],
    diagram:
      "grid; goal 4,50 96,50; zone 42,38 58,62; ball 47,45 53,45 47,55 53,55; line 24,26 24,74; line 76,26 76,74; us 66,40* 58,74; them 32,60* 42,26; shot 72,38 94,46; shot 32,60 6,54",
    progressions: [
      {
        en: [
          "Corners count",
          "Stand a cone a step inside each post. Only balls that go in between cone and post stay in the net.",
        ],
        de: [
          "Nur die Ecken zählen",
          "Je einen Schritt neben den Pfosten steht ein Hütchen. Nur Bälle zwischen Hütchen und Pfosten bleiben im Netz.",
        ],
        redraw: "cone 6,45 6,55 94,45 94,55",
      },
      {
        en: [
          "Send a keeper",
          "Each team sends one child to keep the other team's goal. Saved balls are rolled back to the box. Change keepers each game.",
        ],
        de: [
          "Torhüter schicken",
          "Jedes Team schickt ein Kind ins Zieltor des Gegners. Gehaltene Bälle werden zurück zur Kiste gerollt. In jedem Spiel wechseln.",
        ],
        redraw: "-us them; us 66,40*; them 32,60*; keeper 9,46 91,54",
      },
      {
        en: [
          "Delivery service",
          "One child stays in the box and passes the balls out. The others wait at the line, take one touch towards goal and shoot.",
        ],
        de: [
          "Lieferdienst",
          "Ein Kind bleibt in der Kiste und passt die Bälle heraus. Die anderen warten an der Linie, nehmen zum Tor mit und schießen.",
        ],
        redraw:
          "-us them shot; us 60,46 76,32; them 40,54 24,68; pass 60,46 76,32; pass 40,54 24,68; shot 76,32 94,46; shot 24,68 6,54",
      },
      {
        en: [
          "Last ball battle",
          "When only one ball is left, everyone plays for it in a proper game. That goal counts three.",
        ],
        de: [
          "Kampf um den letzten Ball",
          "Ist nur noch ein Ball übrig, spielen alle in einem richtigen Spiel um ihn. Dieses Tor zählt dreifach.",
        ],
        redraw: "-ball us them shot zone; us 46,54* 62,28; them 60,58 42,30; pass 46,54 62,28; shot 62,28 94,46",
      },
    ],
  },
  {
    id: "shoot-then-save",
    role: "main",
    focus: "goals",
    ages: [7, 13],
    players: [4, 24],
    minutes: [6, 12, 20],
    title: ["Shoot, then save", "Erst Schütze, dann Torhüter"],
    setUp: [
      "Two 5 m goals face each other 18 m apart, one pitch for every 4 to 8 children. Each team waits beside its own goal with a ball each, and one child starts in goal.",
      "Zwei 5-m-Tore stehen sich auf 18 m gegenüber, ein Feld pro 4 bis 8 Kinder. Jedes Team wartet mit Bällen neben dem eigenen Tor, ein Kind beginnt im Tor.",
    ],
    rules: [
      "Dribble out and shoot before the halfway line, then run back into your own goal. The other team's next player starts as soon as your shot has arrived. The old keeper fetches a ball and joins the team. First to ten.",
      "Andribbeln, vor der Mittellinie schießen und sofort zurück ins eigene Tor laufen. Der Nächste des anderen Teams startet, sobald der Schuss angekommen ist. Der bisherige Torhüter holt einen Ball und stellt sich an. Bis zehn.",
    ],
    coaching: [
      "See where the keeper is before you shoot. Aim low for the side they have left. Run back facing the ball.",
      "Vor dem Schuss schauen, wo der Torhüter steht. Flach in die offene Ecke zielen. Mit Blick zum Ball zurücklaufen.",
    ],
    diagram:
      "grid; goal 6,50 94,50; line 50,14 50,86; us 22,66* 6,78*; them 92,22*; keeper 88,50; dribble 22,66 42,58; shot 44,57 92,58; run 42,52 14,48",
    progressions: [
      {
        en: [
          "Set by the keeper",
          "The outgoing keeper rolls the ball into the path of the team's next shooter, who strikes it first time.",
        ],
        de: [
          "Vorlage vom Torhüter",
          "Der abgelöste Torhüter rollt dem nächsten Schützen seines Teams den Ball in den Lauf, der direkt abzieht.",
        ],
        redraw: "-us dribble run; us 22,72 6,78* 12,46*; pass 12,46 41,56; run 22,72 40,61",
      },
      {
        en: [
          "Long way home",
          "After shooting, run round a cone at the side before going in goal. The next shooter can try to lob you as you hurry back.",
        ],
        de: [
          "Der lange Heimweg",
          "Nach dem Schuss erst um ein seitliches Hütchen, dann ins Tor. Der nächste Schütze darf versuchen, den Zurückeilenden zu überlupfen.",
        ],
        redraw: "-run; cone 32,22; run 42,52 38,16 26,16 12,44",
      },
      {
        en: [
          "Shoot or go",
          "The shooter may now cross halfway and try to dribble round the keeper for two points, but has further to run back.",
        ],
        de: [
          "Schießen oder gehen",
          "Der Schütze darf die Mittellinie überqueren und für zwei Punkte den Torhüter umspielen, hat dann aber den weiteren Rückweg.",
        ],
        redraw: "-dribble shot run; dribble 22,66 72,54 84,66; shot 85,65 93,57",
      },
      {
        en: [
          "Poacher",
          "One child from each team waits near the opposite goal and may put away rebounds with one touch. Keepers must hold the ball or push it wide.",
        ],
        de: [
          "Abstauber",
          "Ein Kind pro Team lauert vor dem gegnerischen Tor und darf Abpraller direkt verwerten. Die Torhüter müssen festhalten oder zur Seite abwehren.",
        ],
        redraw: "us 74,72; them 26,30; run 74,72 82,64",
        minPlayers: 6,
      },
    ],
  },
  {
    id: "shooting-battle",
    role: "main",
    focus: "goals",
    ages: [7, 20],
    players: [4, 24],
    minutes: [7, 15, 25],
    title: ["Shooting battle", "Schussduell"],
    setUp: [
      "Two goals face each other 16 m apart (28 m from U13), with a halfway line. Two teams of 2 to 4 stay in their own halves, with plenty of balls in the goals. One pitch for up to 8 players.",
      "Zwei Tore stehen sich auf 16 m (ab U13 auf 28 m) gegenüber, dazwischen eine Mittellinie. Zwei Teams zu 2 bis 4 bleiben in ihrer Hälfte, in den Toren liegen reichlich Bälle. Ein Feld für bis zu 8 Spieler.",
    ],
    rules: [
      "Shoot from your own half within three passes. Whoever is nearest the goal may use their hands, and the others block with their feet, well back from the shooter. Play games of three minutes.",
      "Nach höchstens drei Pässen aus der eigenen Hälfte schießen. Wer dem Tor am nächsten steht, darf die Hände nehmen, die anderen blocken mit Abstand zum Schützen per Fuß. Spiele von drei Minuten.",
    ],
    coaching: [
      "Move the ball sideways to open a line to goal. Approach at a slight angle. Strike through the middle and land on the shooting foot.",
      "Den Ball quer bewegen, bis die Schussbahn frei ist. Leicht schräg anlaufen. Den Ball mittig treffen und auf dem Schussbein landen.",
    ],
    diagram:
      "grid; area 6,12 94,88; goal 6,50 94,50; line 50,12 50,88; us 30,28* 38,66; them 70,36 88,46; pass 30,28 38,66; shot 38,66 92,57",
    progressions: [
      {
        en: [
          "Spy in their half",
          "One player a team moves into the opponents' half to hurry the shooters and to finish rebounds.",
        ],
        de: [
          "Spion beim Gegner",
          "Ein Spieler pro Team geht in die gegnerische Hälfte, stört dort die Schützen und verwertet Abpraller.",
        ],
        redraw: "us 74,74; them 22,50; run 22,50 27,37",
        minPlayers: 6,
      },
      {
        en: [
          "Near and far",
          "Mark a line 4 m behind halfway in each half. Goals from behind it count double, so weigh distance against a clear sight.",
        ],
        de: [
          "Nah und fern",
          "In jeder Hälfte 4 m hinter der Mittellinie eine Linie markieren. Tore von dahinter zählen doppelt; also Entfernung gegen freie Schussbahn abwägen.",
        ],
        redraw: "zone 34,12 66,88",
      },
      {
        en: [
          "From the hands",
          "A player who catches a shot cleanly may toss the ball up for a team-mate to volley. That goal counts three.",
        ],
        de: [
          "Aus der Luft",
          "Wer einen Schuss sicher fängt, darf den Ball einem Mitspieler zum Volley auflegen. Dieses Tor zählt dreifach.",
        ],
      },
      {
        en: [
          "Raid",
          "Once in each attack a player may dribble over halfway, but can then be tackled. Defenders who step up to stop it leave room for the long shot.",
        ],
        de: [
          "Überfall",
          "Einmal pro Angriff darf ein Spieler über die Mittellinie dribbeln, kann dann aber angegriffen werden. Rücken die Verteidiger dafür vor, öffnet sich der Fernschuss.",
        ],
        redraw: "-shot; dribble 38,66 66,68; run 70,36 70,58; shot 68,68 92,57",
      },
    ],
  },
  {
    id: "two-against-one",
    role: "main",
    focus: "goals",
    ages: [7, 20],
    players: [4, 24],
    minutes: [7, 15, 25],
    title: ["Two against one", "Zwei gegen einen aufs Tor"],
    setUp: [
      "One 20 × 15 m pitch with a goal for every 4 to 8 players. Use a keeper and a defender; the others attack in pairs from the far end.",
      "Pro 4 bis 8 Spieler ein Feld von 20 × 15 m mit einem Tor. Es gibt einen Torhüter und einen Verteidiger; die anderen greifen paarweise von der Gegenseite an.",
    ],
    rules: [
      "The pair has ten seconds to score. A defender who wins the ball dribbles over the start line for a point. Change keeper and defender after five attacks.",
      "Das Paar hat zehn Sekunden für ein Tor. Erobert der Verteidiger den Ball, dribbelt er für einen Punkt über die Startlinie. Nach fünf Angriffen Torhüter und Verteidiger wechseln.",
    ],
    coaching: [
      "Dribble at goal until the defender has to come. If they come, pass; if not, shoot. The partner stays wide and level.",
      "Aufs Tor zudribbeln, bis der Verteidiger kommen muss. Kommt er, abspielen; bleibt er weg, schießen. Der Partner bleibt breit und auf Ballhöhe.",
    ],
    diagram:
      "grid; area 16,6 84,92; goal 50,6; keeper 50,13; them 44,38; us 36,86* 68,86; dribble 36,86 38,54; pass 40,52 64,38; run 68,86 67,42; shot 65,35 56,8",
    progressions: [
      {
        en: [
          "Defender serves",
          "The defender starts beside the goal and passes to either attacker. A quick first touch forward may open a shot before they arrive.",
        ],
        de: [
          "Der Verteidiger eröffnet",
          "Der Verteidiger startet neben dem Tor und passt zu einem der Angreifer. Ein schneller erster Kontakt nach vorn kann den Schuss öffnen, bevor er da ist.",
        ],
        redraw:
          "-them us dribble pass; them 28,10*; us 36,86 68,86; pass 28,10 36,86; run 28,10 44,40; pass 36,86 64,38",
      },
      {
        en: [
          "Scissors",
          "The attackers cross over in front of the defender. The dribbler either leaves the ball for the partner or keeps it, and the shot follows at once.",
        ],
        de: [
          "Schere",
          "Die Angreifer kreuzen vor dem Verteidiger. Der Dribbler lässt den Ball für den Partner liegen oder behält ihn, danach folgt sofort der Schuss.",
        ],
        redraw: "-dribble pass run; dribble 36,86 52,62 64,40; run 68,86 50,70 30,46",
      },
      {
        en: [
          "Striker up front",
          "One attacker starts beside the defender, back to goal. Play in and run for the lay-off, or shoot if the defender sticks to the striker.",
        ],
        de: [
          "Mit Sturmspitze",
          "Ein Angreifer startet mit dem Rücken zum Tor beim Verteidiger. Anspielen und auf die Ablage gehen oder selbst schießen, wenn der Verteidiger am Stürmer klebt.",
        ],
        redraw: "-us dribble pass run shot; us 36,86* 46,49; pass 36,86 46,49 62,54; run 36,86 60,60; shot 63,51 56,8",
      },
      {
        en: [
          "Tap-in",
          "Mark a 5 m zone in front of goal. A first-time finish there after a square pass counts three, so draw the keeper as well as the defender.",
        ],
        de: [
          "Querpass und rein",
          "Vor dem Tor eine 5-m-Zone markieren. Ein Direktschuss dort nach Querpass zählt dreifach; also auch den Torhüter auf sich ziehen.",
        ],
        redraw:
          "-dribble pass run shot; zone 28,6 72,28; dribble 36,86 30,26; pass 32,24 60,22; run 68,86 64,26; shot 61,19 56,8",
      },
    ],
  },
];
