import type { Trait } from "./trait";

/** How they play. A "fast counter" is about counters, so these take such adjectives with them. */
export const styleTraits: Trait[] = [
  {
    words: [
      /((fast|quick|slow|schnell\w*|langsam\w*) )?(counter(?! ?press)( ?attack\w*)?|transition|\bbreaks\b|on the break|\bkonter|umschalt)|(slow to|spaet) (return|recover|get back|track back|zurueck)|track(ing)? back|rueckwaertsbewegung/,
    ],
    strong: {
      en: "Keep cover behind the ball, because they live on counters. Avoid square passes in midfield, and finish attacks with a shot.",
      de: "Sichert hinter dem Ball ab, denn sie leben vom Konter. Keine Querpässe im Zentrum, und bringt Angriffe zum Abschluss.",
    },
    weak: {
      en: "When you win the ball, the first pass goes forward. Two of you sprint at once, before they are back in shape.",
      de: "Nach Ballgewinn geht der erste Pass nach vorn. Zwei starten sofort, bevor sie wieder geordnet sind.",
    },
  },
  {
    words: [/corner|set ?(piece|play)|free ?kick|dead ball|\beck(e|b|st)|standard|freistoe?ss/],
    strong: {
      en: "Give away no cheap fouls or corners, and know whom you mark. Agree the marking before kick-off, with one player free at the near post.",
      de: "Keine unnötigen Fouls und Ecken, und jeder kennt seinen Gegenspieler. Legt die Zuordnung vor dem Anpfiff fest, einer bleibt frei am ersten Pfosten.",
    },
    weak: {
      en: "Win corners and free kicks, and make them count. Use one rehearsed routine, with a player waiting for the second ball.",
      de: "Holt Ecken und Freistöße heraus und nutzt sie. Spielt eine einstudierte Variante, einer wartet auf den zweiten Ball.",
    },
  },
  {
    words: [/\bthrow|einwu(e)?rf/],
    strong: {
      en: "Treat their throw-ins near our box like corners. One stands in front of the target and one behind.",
      de: "Verteidigt ihre Einwürfe am Strafraum wie Ecken. Einer steht vor dem Zielspieler, einer dahinter.",
    },
    weak: {
      en: "Box them in at their throw-ins, and take yours quickly. Mark every short option, the thrower too.",
      de: "Stellt ihre Einwürfe zu und führt eure schnell aus. Deckt jede kurze Anspielstation, auch den Einwerfer.",
    },
  },
  {
    words: [
      /long (ball|pass|kick)|\bdirect\b|kick and rush|route one|over the top|(lange|hohe|weite)[mnrs]? (ball|baelle|abschlae?g)/,
    ],
    strong: {
      en: "Close down the long pass, and be first to the second ball. One defender challenges, the others drop, and midfield falls back to collect.",
      de: "Stört den langen Ball und seid zuerst am zweiten. Ein Verteidiger geht hin, die anderen setzen sich ab, das Mittelfeld sammelt ein.",
    },
    weak: {
      en: "Mix in early long passes behind their last line. Move up together for the second ball.",
      de: "Streut frühe lange Bälle hinter ihre letzte Linie ein. Rückt gemeinsam auf den zweiten Ball nach.",
    },
  },
  {
    words: [
      /through (ball|pass)|(balls?|runs?|pass(es)?) in behind|deep runs|vertical|steil(pa|vorlage)|schnittstelle|tiefenl|in die tiefe|vertikal/,
    ],
    strong: {
      en: "Close the gaps in our last line, and drop as soon as their passer looks up. Follow the runner, not the ball.",
      de: "Schließt die Schnittstellen in unserer letzten Linie und setzt euch ab, sobald ihr Passgeber aufschaut. Geht mit dem Läufer, nicht mit dem Ball.",
    },
    weak: {
      en: "Slide the ball between their defenders. One of you comes short, and another goes deep at the same moment.",
      de: "Steckt den Ball zwischen ihren Verteidigern durch. Einer kommt entgegen, ein anderer geht im selben Moment tief.",
    },
  },
  {
    words: [/second balls?|loose balls?|rebounds?|zweite[nr]? (ball|baelle)|abpraller/],
    strong: {
      en: "Stay close together for the second ball. Read where it will drop, and be moving before it lands.",
      de: "Bleibt für den zweiten Ball eng beieinander. Ahnt, wo er herunterkommt, und startet, bevor er landet.",
    },
    weak: {
      en: "Follow every ball in, because they are slow to the second one. A midfielder waits at the edge of their box.",
      de: "Geht jedem Ball nach, denn beim zweiten sind sie zu spät. Ein Mittelfeldspieler lauert an ihrer Strafraumkante.",
    },
  },
  {
    words: [
      /(fast|quick|slow|strong|good|bad|poor) start|start(s|ers)? (fast|slow|well|bad)\w*|early goals?|first \d+ min|anfangsphase|fruehe (gegen)?tore|verschlafen|startphase/,
    ],
    strong: {
      en: "Be wide awake from the first whistle, because they start fast. Play simply and forward for ten minutes.",
      de: "Seid vom Anpfiff an hellwach, denn sie legen sofort los. Spielt zehn Minuten lang einfach und nach vorn.",
    },
    weak: {
      en: "Go for them from the kick-off, before they wake up. Warm up sharply, and press high for the first ten minutes.",
      de: "Geht vom Anstoß an drauf, bevor sie wach sind. Wärmt euch zackig auf und presst die ersten zehn Minuten hoch.",
    },
  },
  {
    words: [
      /high (defensive |back )?line|offside|(push|defends?|stands?|sits?) (up |very |too )?high|space (in )?behind|abseits|hohe (kette|linie|abwehr\w*)|(steh\w+|verteidig\w+|schieben) (sehr |zu )?hoch|hoch ?steh/,
    ],
    strong: {
      en: "Beat their high line with runs from deep. Forwards come short, and a midfielder goes past them as the passer looks up.",
      de: "Überspielt ihre hohe Linie mit Läufen aus der Tiefe. Die Spitzen kommen entgegen, ein Mittelfeldspieler startet, sobald der Passgeber aufschaut.",
    },
    weak: {
      en: "Use the grass behind their high line. Bend your runs, and play diagonally, away from their keeper.",
      de: "Nutzt den Raum hinter ihrer hohen Linie. Lauft im Bogen an und spielt diagonal, weg vom Torwart.",
    },
  },
  {
    words: [
      /low block|(sits?|sitting|defends?|defending|drops?) (very |too )?deep|deep (block|defen[cs]e)|park\w* the bus|compact|organi[sz]|kompakt|(steh\w+|verteidig\w+) (sehr |zu )?tief|tief ?steh|tiefe[mnr]? block|\bmauer|hinten drin|geordnet|\bordnung|\bgaps?\b|luecke/,
    ],
    strong: {
      en: "Be patient: move their block from side to side until a gap opens. Stay wide, look for cut-backs, and keep cover against the counter.",
      de: "Habt Geduld: Bewegt ihren Block von Seite zu Seite, bis die Lücke kommt. Bleibt breit, sucht den Rückraum und sichert gegen Konter ab.",
    },
    weak: {
      en: "Move the ball quickly, and their shape will come apart. Switch sides, then pass into the gap that opens.",
      de: "Lasst den Ball schnell laufen, dann verlieren sie ihre Ordnung. Verlagert und spielt in die Lücke, die aufgeht.",
    },
  },
  {
    words: [
      /(under|with|handle|against|to) (high )?(pressure|press(ing)?)\b|pressed|(unter|bei|mit|gegen) (druck|pressing)|pressingresistent|press resistant|pressinganfaellig/,
    ],
    strong: {
      en: "Do not chase them alone, because they stay calm under pressure. Wait at the halfway line, and press only on a poor touch.",
      de: "Jagt sie nicht allein, denn sie bleiben unter Druck ruhig. Wartet an der Mittellinie und presst erst bei einer unsauberen Annahme.",
    },
    weak: {
      en: "Press high and together from the first minute. Go on every back pass, and whenever one of them faces their own goal.",
      de: "Presst von der ersten Minute an hoch und gemeinsam. Geht bei jedem Rückpass drauf und immer, wenn einer zum eigenen Tor schaut.",
    },
  },
  {
    words: [
      /press(ing|es|t|en|ure)?\b|\bclos(e|es|ing) down|\btime on the ball|anlauf|\bdruck|\bstoer(en|t)\b|attackier/,
    ],
    strong: {
      en: "Beat their press with few touches and a third player. Look over your shoulder before the ball comes, and go over the top when you are locked in.",
      de: "Löst ihr Pressing mit wenigen Kontakten und über den Dritten. Schulterblick vor der Annahme, und wenn alles zu ist, überspielt ihr sie.",
    },
    weak: {
      en: "You will get time on the ball, so build up calmly. Carry it until an opponent comes, then find the player they left.",
      de: "Ihr bekommt Zeit am Ball, also baut ruhig auf. Dribbelt an, bis ein Gegner kommt, und spielt dann den frei gewordenen Mitspieler an.",
    },
  },
  {
    words: [
      /((fast|quick|slow|schnell\w*|langsam\w*) )?(build ?up|play(s|ing)? out( from the back)?|goal ?kick|\w*aufbau|spieleroeffnung|abstoe?ss)/,
    ],
    strong: {
      en: "Steer their build-up to the touchline and trap it there. The first presser curves the run to cut off the way back.",
      de: "Lenkt ihren Aufbau zur Seitenlinie und schnappt dort zu. Der Erste läuft im Bogen an und schließt den Rückweg.",
    },
    weak: {
      en: "Let them play the first short pass, then pounce. Leave their least secure defender free as the bait.",
      de: "Lasst den ersten kurzen Pass zu und greift dann zu. Ihr unsicherster Verteidiger bleibt als Köder frei.",
    },
  },
  {
    words: [
      /((fast|quick|slow|schnell\w*|langsam\w*) )?(\bpass(ing|es|ers?)?\b|possession|combin|tiki|(one|two) touch|one twos?|direktspiel|eingespielt|(keep|lose|give)\w* the ball|ballbesitz|pass?spiel|paesse|passsicher|kombin|kurzpass|spielstark|spielerisch|ballverlust|fehlpass)/,
    ],
    strong: {
      en: "Stay compact and close the middle, even if they have more of the ball. Shift together, and follow the runner after a one-two.",
      de: "Bleibt kompakt und schließt die Mitte, auch wenn sie mehr Ballbesitz haben. Verschiebt gemeinsam und geht beim Doppelpass mit dem Läufer.",
    },
    weak: {
      en: "Stand in their passing lanes and pick off the loose balls. Each one is the start of your counter.",
      de: "Stellt ihre Passwege zu und fangt die ungenauen Bälle ab. Jeder davon ist der Start für euren Konter.",
    },
  },
  {
    words: [/\bcross(es|ing)?\b|\bflanke|hereingabe/],
    strong: {
      en: "Stop the cross at its source. In the box, stand so that you see both the ball and your opponent.",
      de: "Verhindert die Flanke schon außen. Steht im Strafraum so, dass ihr Ball und Gegner seht.",
    },
    weak: {
      en: "Cross early, and fill the near post, the far post and the edge of the box. Low and hard is the most awkward for them.",
      de: "Flankt früh und besetzt ersten Pfosten, zweiten Pfosten und Rückraum. Flach und scharf ist für sie am unangenehmsten.",
    },
  },
];
