import type { Exercise } from "../exercise";

export const GOALS_FINISHING: Exercise[] = [
  {
    id: "lay-off-and-shoot",
    role: "main",
    focus: "goals",
    ages: [9, 20],
    players: [4, 24],
    minutes: [7, 15, 25],
    title: ["Lay-off and shoot", "Ablage und Schuss"],
    setUp: [
      "One goal with a keeper for every 4 to 8 players. A target player stands with their back to goal 14 m out (18 m from U14), and the shooters 12 m further out with a ball each.",
      "Pro 4 bis 8 Spieler ein Tor mit Torhüter. Ein Wandspieler steht mit dem Rücken zum Tor 14 m davor (ab U14 18 m), die Schützen mit je einem Ball 12 m weiter hinten.",
    ],
    rules: [
      "Pass firmly to the target, run on to the lay-off and shoot. Then become the target, while the old target fetches the ball. Alternate left and right, and count goals for each player.",
      "Scharf auf den Wandspieler passen, der Ablage entgegenlaufen und schießen. Danach selbst Wandspieler werden, der bisherige holt den Ball. Links und rechts abwechseln und die Tore pro Spieler zählen.",
    ],
    coaching: [
      "Lay the ball off softly, to the side. Curve your run so that you face the goal. Shoot low across the keeper.",
      "Weich und seitlich ablegen. Im Bogen anlaufen, damit der Körper zum Tor zeigt. Flach in die lange Ecke schießen.",
    ],
    diagram:
      "half; goal 50,0; keeper 50,6; us B@48,38 A@50,72* 42,84*; pass 50,72 48,38 62,44; run 50,72 66,60 64,47; shot 63,41 44,2",
    progressions: [
      {
        en: [
          "Late signal",
          "The target lays off left or right without warning. Stay central with short steps until you see it, and shoot with the foot on that side.",
        ],
        de: [
          "Spätes Signal",
          "Der Wandspieler legt ohne Ansage links oder rechts ab. Mit kurzen Schritten zentral bleiben, bis es klar ist, und mit dem Fuß dieser Seite schießen.",
        ],
        redraw: "pass 48,38 34,44",
      },
      {
        en: [
          "Slip the target in",
          "Instead of shooting, play the lay-off first time into the area. The target spins and finishes.",
        ],
        de: [
          "Steckpass auf den Wandspieler",
          "Statt zu schießen, die Ablage direkt in den Strafraum stecken. Der Wandspieler dreht ab und vollendet.",
        ],
        redraw: "-shot; pass 62,44 42,20; run 48,38 36,32 38,22; shot 41,17 44,2",
      },
      {
        en: [
          "Target turns blocker",
          "After the lay-off the target closes the shot down. Shoot early, or fake and go past on the other side.",
        ],
        de: [
          "Wandspieler wird Blocker",
          "Nach der Ablage stellt der Wandspieler den Schuss zu. Früh abziehen oder antäuschen und auf der anderen Seite vorbeigehen.",
        ],
        redraw: "run 48,38 59,31",
      },
      {
        en: [
          "Lifted lay-off",
          "Chip or throw the ball to the target, who cushions it down with chest or thigh. Hit the bouncing ball with your knee over it.",
        ],
        de: [
          "Hohe Ablage",
          "Den Ball auf den Wandspieler chippen oder werfen, der ihn mit Brust oder Oberschenkel abtropfen lässt. Den springenden Ball mit dem Knie darüber treffen.",
        ],
      },
    ],
  },
  {
    id: "turn-and-shoot",
    role: "main",
    focus: "goals",
    ages: [10, 20],
    players: [4, 24],
    minutes: [7, 12, 20],
    title: ["Turn and shoot", "Drehen und schießen"],
    setUp: [
      "One goal with a keeper for every 4 to 8 players. Mark a 5 × 5 m box 12 m out for the striker. The others serve from 10 m away, spread in an arc, with a ball each.",
      "Pro 4 bis 8 Spieler ein Tor mit Torhüter. 12 m davor ein Feld von 5 × 5 m für den Stürmer markieren. Die anderen stehen mit je einem Ball im Bogen 10 m entfernt.",
    ],
    rules: [
      "The striker calls for a pass, turns inside the box and shoots within three touches, then asks the next server. Change the striker after four balls, and collect them together.",
      "Der Stürmer fordert einen Pass, dreht im Feld und schießt mit höchstens drei Kontakten, dann ruft er den nächsten Zuspieler. Nach vier Bällen wechseln und die Bälle gemeinsam holen.",
    ],
    coaching: [
      "Find goal and keeper before the pass. Turn the ball out of your feet. Get your hips round, and favour accuracy over power.",
      "Tor und Torhüter schon vor dem Pass orten. Den Ball mit der Drehung aus den Füßen legen. Die Hüfte herumbringen, Genauigkeit vor Härte.",
    ],
    diagram:
      "half; goal 50,0; keeper 50,6; zone 40,24 60,46; us 48,38; neutral 22,56* 50,70* 76,56*; pass 22,56 48,38; dribble 48,38 57,29; shot 57,26 56,2",
    progressions: [
      {
        en: [
          "Swivel shot",
          "No controlling touch. Let a soft pass run past your standing foot, pivot and hit it in one movement.",
        ],
        de: [
          "Drehschuss",
          "Ohne Annahme. Einen weichen Pass am Standbein vorbeilaufen lassen, eindrehen und in einer Bewegung abziehen.",
        ],
        redraw: "-dribble pass; pass 22,56 55,27; -us; us 52,39",
      },
      {
        en: [
          "Keeper's call",
          "As the pass travels, the keeper steps towards one post. Spot it during the turn and finish in the other corner.",
        ],
        de: [
          "Torhüter lesen",
          "Während der Pass läuft, macht der Torhüter einen Schritt zu einem Pfosten. Das in der Drehung erkennen und in die andere Ecke abschließen.",
        ],
        redraw: "-keeper; keeper 45,6",
      },
      {
        en: [
          "Shoulder to beat",
          "A defender stands behind the striker and leans to one side. Turn the other way and shoot before they recover.",
        ],
        de: [
          "Gegner an der Schulter",
          "Ein Verteidiger steht hinter dem Stürmer und lehnt sich zu einer Seite. Zur anderen drehen und schießen, bevor er nachkommt.",
        ],
        redraw: "-neutral; neutral 22,56* 76,56*; them 44,29",
      },
      {
        en: [
          "Flick and volley",
          "The server tosses the ball. Flick it up and to the side with thigh or foot, spin, and strike it before the second bounce.",
        ],
        de: [
          "Anlupfen und volley",
          "Der Zuspieler wirft den Ball zu. Mit Oberschenkel oder Fuß seitlich anlupfen, drehen und vor dem zweiten Aufspringen schießen.",
        ],
      },
    ],
  },
  {
    id: "cut-backs",
    role: "main",
    focus: "goals",
    ages: [11, 20],
    players: [4, 24],
    minutes: [7, 15, 25],
    title: ["Cut-backs", "Rückpass von der Grundlinie"],
    setUp: [
      "One goal with a keeper for up to 12 players. Wingers with balls start 20 m out on either side of the penalty area, and finishers start centrally, 25 m out. Put a cone on each side near the goal line.",
      "Ein Tor mit Torhüter für bis zu 12 Spieler. Die Flügelspieler starten mit Bällen 20 m vor der Grundlinie neben dem Strafraum, die Schützen zentral 25 m vor dem Tor. Auf jeder Seite steht nahe der Grundlinie ein Hütchen.",
    ],
    rules: [
      "The winger drives round the cone and pulls the ball back along the ground. One finisher arrives around the penalty spot and shoots first time. Alternate wings, and swap jobs every three minutes.",
      "Der Flügelspieler zieht um das Hütchen und legt flach zurück. Ein Schütze läuft auf Höhe des Elfmeterpunkts ein und schließt direkt ab. Die Seiten abwechseln und alle drei Minuten die Aufgaben tauschen.",
    ],
    coaching: [
      "Hold your run until the winger looks up. Use the pace of the pass and just steer it. Aim back where the keeper has come from.",
      "Mit dem Einlaufen warten, bis der Flügelspieler aufschaut. Das Tempo des Passes nutzen und nur lenken. Gegen die Laufrichtung des Torhüters zielen.",
    ],
    diagram:
      "half; goal 50,0; keeper 54,6; cone 80,14 20,14; us 86,46* 12,46* 48,58; dribble 86,46 87,12 76,6; pass 74,7 54,23; run 48,58 52,27; shot 51,21 44,2",
    progressions: [
      {
        en: [
          "Near post and spot",
          "Two finishers go. The first sprints to the near post and the second hangs back; the winger picks one after looking up.",
        ],
        de: [
          "Kurzer Pfosten und Rückraum",
          "Zwei Schützen starten. Der erste sprintet zum kurzen Pfosten, der zweite bleibt im Rückraum; der Flügelspieler wählt nach dem Aufschauen.",
        ],
        redraw: "-us; us 86,46* 62,52 48,58; run 62,52 64,10",
      },
      {
        en: [
          "Lose the defender",
          "A defender runs in with the finisher. Drive towards goal to take them along, then stop and step back for the ball.",
        ],
        de: [
          "Den Verteidiger abhängen",
          "Ein Verteidiger läuft mit dem Schützen ein. Ihn Richtung Tor mitziehen, dann abstoppen und sich für den Ball absetzen.",
        ],
        redraw: "-us run; us 86,46* 48,58; them 42,46; run 42,46 40,14; run 48,58 46,16 52,25",
      },
      {
        en: [
          "Slipped to the byline",
          "The finisher starts with the ball and slides it inside the cone for the winger, who cuts it back without a controlling touch.",
        ],
        de: [
          "Steckpass zur Grundlinie",
          "Der Schütze beginnt mit Ball und steckt innen am Hütchen vorbei auf den Flügelspieler durch, der ohne Annahme zurücklegt.",
        ],
        redraw: "-us dribble; us 86,46 12,46 48,58*; pass 48,58 74,11; run 86,46 87,12 78,7",
      },
      {
        en: [
          "Far-post winger",
          "The opposite winger attacks the far post. If the keeper edges out to guess the cut-back, drill the ball across the goal instead.",
        ],
        de: [
          "Der ferne Flügel rückt ein",
          "Der ballferne Flügelspieler läuft zum langen Pfosten. Spekuliert der Torhüter auf den Rückpass, den Ball scharf vors Tor spielen.",
        ],
        redraw: "-us; us 86,46* 12,46 48,58; run 12,46 36,13; pass 74,8 40,13",
      },
    ],
  },
  {
    id: "volley-corner",
    role: "main",
    focus: "goals",
    ages: [11, 20],
    players: [4, 24],
    minutes: [7, 12, 20],
    title: ["Volleys", "Volleyschule"],
    setUp: [
      "One goal with a keeper for every 4 to 8 players. A server with the balls stands beside a post, and the shooters start 14 m out.",
      "Pro 4 bis 8 Spieler ein Tor mit Torhüter. Ein Zuwerfer steht mit den Bällen neben dem Pfosten, die Schützen starten 14 m vor dem Tor.",
    ],
    rules: [
      "The server lobs the ball underarm to about 9 m. Step in and volley it: one point on target, two for a goal. Fetch your ball, give it to the server, and change the server after each round.",
      "Der Zuwerfer wirft von unten auf etwa 9 m. Entgegengehen und volley schießen: ein Punkt aufs Tor, zwei für einen Treffer. Den Ball holen, abgeben und nach jeder Runde den Zuwerfer wechseln.",
    ],
    coaching: [
      "Let the ball drop below the knee. Short swing, toes down. Keep your head still and your eyes on the ball.",
      "Den Ball unter Kniehöhe fallen lassen. Kurz ausholen, Fußspitze nach unten. Den Kopf ruhig halten und auf den Ball schauen.",
    ],
    diagram:
      "half; goal 50,0; keeper 50,6; neutral 68,8*; ball 78,5 82,9; us 50,46 42,56; pass 68,8 53,26; run 50,46 51,30; shot 50,25 44,2",
    progressions: [
      {
        en: [
          "Side volley",
          "The server moves out to the side of the area. Lean away, point your front shoulder at the ball and swing level through it.",
        ],
        de: [
          "Hüftdrehstoß",
          "Der Zuwerfer steht seitlich im Strafraum. Den Oberkörper abkippen, die vordere Schulter zum Ball drehen und waagerecht durchschwingen.",
        ],
        redraw: "-neutral ball pass; neutral 78,26*; pass 78,26 54,26",
      },
      {
        en: [
          "Chest and hit",
          "The throw comes at chest height. Cushion it up and slightly to one side, and volley before it lands.",
        ],
        de: [
          "Brust und Schuss",
          "Der Wurf kommt auf Brusthöhe. Den Ball leicht nach oben und zur Seite abtropfen lassen und schießen, bevor er aufkommt.",
        ],
      },
      {
        en: [
          "Over the shoulder",
          "The server stands behind the shooter and lobs the ball over them. Run on, watch it drop and finish after one bounce.",
        ],
        de: [
          "Über die Schulter",
          "Der Zuwerfer steht hinter dem Schützen und wirft über ihn hinweg. Nachstarten, den Ball fallen sehen und nach einem Aufsetzer abschließen.",
        ],
        redraw: "-neutral ball pass; neutral 62,64*; pass 62,64 54,25",
      },
      {
        en: [
          "Keep it up together",
          "Two shooters go at once. The first may not shoot and has to set the ball up in the air for the second.",
        ],
        de: [
          "Gemeinsam hochhalten",
          "Zwei Schützen starten zusammen. Der erste darf nicht schießen, sondern legt den Ball in der Luft für den zweiten auf.",
        ],
        redraw: "-shot; pass 50,26 38,28; run 42,56 37,32; shot 37,25 45,2",
      },
    ],
  },
  {
    id: "three-ball-finish",
    role: "main",
    focus: "goals",
    ages: [10, 20],
    players: [5, 24],
    minutes: [7, 15, 25],
    title: ["Three chances", "Drei Chancen"],
    setUp: [
      "One goal with a keeper for every 5 to 9 players. The striker starts 22 m out with a ball. One server stands by a post and another at the side of the area, both with balls.",
      "Pro 5 bis 9 Spieler ein Tor mit Torhüter. Der Stürmer startet mit Ball 22 m davor. Ein Zuspieler steht am Pfosten, ein zweiter seitlich am Strafraum, beide mit Bällen.",
    ],
    rules: [
      "Dribble and shoot from the edge of the area, run on to finish a pass from the post, then turn in a low cross from the side. Rotate striker, post, side, rest. Who gets a hat-trick?",
      "Andribbeln und von der Strafraumgrenze schießen, dann das Zuspiel vom Pfosten verwerten und zuletzt die flache Hereingabe von der Seite. Rotation: Stürmer, Pfosten, Seite, Pause. Wer schafft den Hattrick?",
    ],
    coaching: [
      "Laces from distance, inside of the foot close in. Forget a miss at once. Servers wait until the keeper is up.",
      "Aus der Distanz mit dem Spann, aus der Nähe mit der Innenseite. Einen Fehlschuss sofort abhaken. Die Zuspieler warten, bis der Torhüter wieder steht.",
    ],
    diagram:
      "half; goal 50,0; keeper 50,5; us 46,62* 38,74*; neutral 2@28,7* 3@84,18*; dribble 46,62 50,40; shot 51,38 57,2; pass 28,7 44,25; pass 84,18 60,15",
    progressions: [
      {
        en: [
          "Reset round a cone",
          "Between shots, backpedal round a cone on the penalty spot, so that you attack each ball from a fresh run.",
        ],
        de: [
          "Neu anlaufen",
          "Zwischen den Schüssen rückwärts um ein Hütchen am Elfmeterpunkt laufen, um jeden Ball mit neuem Anlauf anzugreifen.",
        ],
        redraw: "cone 46,20",
      },
      {
        en: [
          "Unknown order",
          "The keeper calls which server plays next. Turn, find the ball and sort your feet out in time.",
        ],
        de: [
          "Unbekannte Reihenfolge",
          "Der Torhüter ruft, welcher Zuspieler als Nächster spielt. Drehen, den Ball finden und rechtzeitig die Füße sortieren.",
        ],
      },
      {
        en: [
          "Third ball contested",
          "The post server comes on as a defender after passing. For the cross, get across them or pull away behind.",
        ],
        de: [
          "Dritter Ball mit Gegner",
          "Der Zuspieler am Pfosten wird nach seinem Pass zum Verteidiger. Bei der Hereingabe vor ihn kommen oder sich in seinem Rücken absetzen.",
        ],
        redraw: "run 28,7 44,14",
      },
      {
        en: [
          "Strike partners",
          "Two strikers go together. Whoever is not shooting follows in for the rebound, and nobody may take two balls in a row.",
        ],
        de: [
          "Sturmduo",
          "Zwei Stürmer starten gemeinsam. Wer nicht schießt, geht auf den Abpraller, und keiner darf zwei Bälle nacheinander nehmen.",
        ],
        redraw: "run 38,74 34,40 40,16",
      },
    ],
  },
  {
    id: "crossing-and-heading",
    role: "main",
    focus: "goals",
    ages: [14, 20],
    players: [5, 24],
    minutes: [7, 12, 20],
    title: ["Attack the cross", "Flanken verwerten"],
    setUp: [
      "One goal with a keeper for up to 12 players. Crossers stand on both wings, 16 m from the goal line, with the balls. The others start in pairs 22 m out.",
      "Ein Tor mit Torhüter für bis zu 12 Spieler. Die Flankengeber stehen mit den Bällen auf beiden Flügeln, 16 m vor der Grundlinie. Die anderen starten paarweise 22 m vor dem Tor.",
    ],
    rules: [
      "The crosser takes a touch and delivers. The pair cross their runs, one to the near post and one to the far, and finish with foot or head. Keep headers to five a player, or fewer if your association says so; after that, cross low.",
      "Der Flankengeber legt sich den Ball vor und flankt. Das Paar kreuzt, einer zum kurzen, einer zum langen Pfosten, und schließt mit Fuß oder Kopf ab. Höchstens fünf Kopfbälle pro Spieler, nach Verbandsvorgabe auch weniger; danach flach flanken.",
    ],
    coaching: [
      "Start your run on the crosser's last touch. Arrive at speed and don't wait there. Head down with the forehead, eyes open.",
      "Mit dem letzten Kontakt des Flankengebers starten. Mit Tempo ankommen, nicht dort warten. Mit der Stirn und offenen Augen nach unten köpfen.",
    ],
    diagram:
      "half; goal 50,0; keeper 50,5; us 90,36* 8,36* 42,50 58,50; dribble 90,36 90,22; pass 88,21 62,13; run 42,50 60,16; run 58,50 40,15",
    progressions: [
      {
        en: [
          "Early cross",
          "Cross from 25 m out, curling the ball into the space between the runners and the keeper. Runners stay behind the edge of the area until it is struck.",
        ],
        de: [
          "Halbfeldflanke",
          "Aus 25 m flanken und den Ball in den Raum zwischen Läufern und Torhüter drehen. Die Läufer bleiben bis zum Abspiel vor dem Strafraum.",
        ],
        redraw: "-us dribble pass; us 84,56* 14,56* 42,50 58,50; pass 84,56 62,14",
      },
      {
        en: [
          "Knock it back",
          "Aim beyond the far post. That runner cushions the ball back across goal for the partner to finish.",
        ],
        de: [
          "Zurücklegen",
          "Hinter den langen Pfosten flanken. Der Läufer dort legt den Ball quer zurück, der Partner vollendet.",
        ],
        redraw: "-pass run; pass 88,21 34,12 52,16; run 58,50 33,16; run 42,50 54,20",
      },
      {
        en: [
          "One centre-back",
          "A defender marks one of the two. The marked runner drags them away, and the crosser picks out the other.",
        ],
        de: [
          "Ein Innenverteidiger",
          "Ein Verteidiger deckt einen der beiden. Der gedeckte Läufer zieht ihn weg, der Flankengeber sucht den anderen.",
        ],
        redraw: "-us pass; us 90,36* 42,50 58,50; them 66,24; pass 88,19 42,12",
      },
      {
        en: [
          "Edge of the box",
          "A third attacker follows to the edge of the area. The keeper punches when possible, and any loose ball is shot back first time.",
        ],
        de: [
          "Rückraum besetzen",
          "Ein dritter Angreifer rückt an die Strafraumgrenze nach. Der Torhüter faustet, wenn er kann, und jeder zweite Ball wird direkt abgeschlossen.",
        ],
        redraw: "-us; us 90,36* 42,50 58,50 50,68; run 50,68 50,42",
      },
    ],
  },
];
