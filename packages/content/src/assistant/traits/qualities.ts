import type { Point } from "../point";
import type { Trait } from "./trait";
import { PACE } from "./vocabulary";

const highBalls: Point = {
  en: "Put high balls into their box. Send your best headers up for corners, and aim for the far post.",
  de: "Bringt hohe Bälle in ihren Strafraum. Eure besten Kopfballspieler gehen bei Ecken mit, Ziel ist der zweite Pfosten.",
  forChildren: {
    en: "Be first to every bouncing ball near their goal. Bring it down and finish with your feet.",
    de: "Seid vor ihrem Tor zuerst an jedem springenden Ball. Nehmt ihn an und schließt mit dem Fuß ab.",
  },
};

/** What their players bring, wherever they play. */
export const qualityTraits: Trait[] = [
  {
    words: [PACE],
    strong: {
      en: "Against their pace, drop early and always cover each other. Delay them instead of diving in.",
      de: "Setzt euch gegen ihr Tempo früh ab und sichert euch gegenseitig. Verzögert, statt hineinzugrätschen.",
    },
    weak: {
      en: "Raise the tempo, because they struggle to keep up. Pass and sprint, and take restarts quickly.",
      de: "Macht das Spiel schnell, denn sie kommen schwer hinterher. Spielen und gehen, und führt Standards zügig aus.",
    },
  },
  {
    words: [
      /\b(tall|big\b|height|head(ers?|ing)\b|aerial|air\b|luft|gross(e[mnrs]?)?\b|gross ?gewachsen|groesse)|kopfbae?ll/,
    ],
    strong: {
      en: "Keep the ball on the ground, because they own the air. Take corners short, and be ready for the second ball when you lose the first.",
      de: "Haltet den Ball flach, denn in der Luft sind sie stärker. Spielt Ecken kurz und seid beim zweiten Ball da, wenn der erste verloren geht.",
    },
    weak: highBalls,
  },
  {
    words: [/\b(small|tiny|nimble|agile|klein(e[mnrs]?)?\b|wendig|quirlig)/],
    strong: {
      en: "Stay low and take small steps against their nimble players. Get your body between them and the ball.",
      de: "Bleibt gegen ihre wendigen Spieler tief und macht kleine Schritte. Bringt den Körper zwischen Gegner und Ball.",
    },
    weak: highBalls,
  },
  {
    words: [/\bmark(ing|s)?\b|ball watch|communicat|concentrat|zuordnung|abstimmung|deckung|kommunikation|konzentr/],
    strong: {
      en: "Keep moving, because they mark well. Swap positions, and go away from the ball before you come to it.",
      de: "Bleibt in Bewegung, denn sie decken gut. Tauscht die Positionen und geht erst weg, bevor ihr entgegenkommt.",
    },
    weak: {
      en: "Run in behind their backs while they watch the ball. Cross your runs, and arrive late in the box.",
      de: "Startet in ihrem Rücken, während sie zum Ball schauen. Kreuzt die Laufwege und kommt spät in den Strafraum.",
    },
  },
  {
    words: [
      /\b(long (shots?|range)|shots?|shoot|finish|scor(e|es|ing)\b|clinical|wasteful|chances)|schuss|schuesse|schiess|abschluss|chancenverwertung|torgefaehrlich|treffsicher/,
    ],
    strong: {
      en: "Give them no free shot anywhere near our box. Step out, block, and be first to the rebound.",
      de: "Lasst rund um den Strafraum keinen freien Schuss zu. Rückt heraus, blockt und seid zuerst am Abpraller.",
    },
    weak: {
      en: "Protect the space in front of goal and let them shoot from far out. Stay on your feet, so that you give them no penalty.",
      de: "Schützt den Raum vor dem Tor und lasst sie von weit schießen. Bleibt auf den Beinen und schenkt ihnen keinen Strafstoß.",
    },
  },
  {
    words: [/dribbl|\b1 ?(v|vs|on|gegen) ?1\b|one (on|v|against) one|eins gegen eins|trick/],
    strong: {
      en: "Stay on your feet against their dribblers, and show them to the outside. A second player comes to help.",
      de: "Bleibt gegen ihre Dribbler auf den Beinen und lenkt sie nach außen. Ein Zweiter kommt zum Doppeln.",
    },
    weak: {
      en: "Take them on one against one near their box. The others clear the space and attack the goal.",
      de: "Sucht am Strafraum das Eins-gegen-eins. Die anderen machen Platz und besetzen das Tor.",
    },
  },
  {
    words: [
      /techni|first touch|ball control|skil+ful|\bskill|on the ball|ballannahme|ballkontrolle|ballsicher|erste[mnr]? kontakt|am ball/,
    ],
    strong: {
      en: "Arrive with the ball, so that their skilful players cannot turn. If they have turned, drop off and delay.",
      de: "Seid mit dem Ball da, damit ihre Techniker nicht aufdrehen. Haben sie aufgedreht, setzt euch ab und verzögert.",
    },
    weak: {
      en: "Attack their first touch. Close in while the pass is travelling, and take the ball that bounces off.",
      de: "Attackiert ihren ersten Kontakt. Rückt heran, während der Pass unterwegs ist, und holt euch den Ball, der wegspringt.",
    },
  },
  {
    words: [
      /\b(fit|unfit|stamina|endurance|tir(e|ing)|fade|work ?rate|second half|late (on|in|goals?)|spaete (gegen)?tore|last \d+ min|thin squad|bench|subs\b|substitut|run (a lot|all day))|kondition|ausdauer|muede|lauf(stark|freudig|faul|bereit)|zweite[nr]? (halbzeit|haelfte)|schlussphase|(bauen|baut|lassen|laesst) (\w+ )?(ab|nach)\b|\bbank\b|auswechsel/,
    ],
    strong: {
      en: "Let the ball do the running, because they will last the whole match. Press in short spells, and use your substitutes early.",
      de: "Lasst den Ball laufen, denn sie halten das ganze Spiel durch. Presst in kurzen Phasen und wechselt früh.",
    },
    weak: {
      en: "Keep them running, and your chances will come late. Switch sides often, and save fresh legs for the last quarter.",
      de: "Lasst sie laufen, dann kommen eure Chancen zum Schluss. Verlagert oft und hebt euch frische Beine für das letzte Viertel auf.",
    },
  },
  {
    words: [
      /physical|duel|tackl|aggressi|\b(rough|tough|strength|power|soft)|zweikae?mpf|koerper|robust|\bhart(e[mnrs]?)?\b|haerte|bissig|athleti|kampfstark/,
    ],
    strong: {
      en: "Pass before the tackle arrives, and stay out of wrestling matches. Give the player on the ball two close options.",
      de: "Spielt ab, bevor der Zweikampf kommt, und lasst euch auf kein Ringen ein. Gebt dem Ballführenden zwei nahe Anspielstationen.",
    },
    weak: {
      en: "Go into every challenge, firmly and fairly. Shield the ball, and make the second balls yours.",
      de: "Nehmt jeden Zweikampf an, entschlossen und fair. Schirmt den Ball ab und holt euch die zweiten Bälle.",
    },
  },
  {
    words: [
      /disciplin|\bfoul|\bcards\b|\btemper\b|argu|complain|moan|referee|provo[ck]|disziplin|karten|mecker|schiri|schiedsrichter|hitzkoe?pf/,
    ],
    strong: {
      en: "Keep your heads, whatever they try. Only the captain talks to the referee.",
      de: "Behaltet einen kühlen Kopf, egal was sie versuchen. Mit dem Schiedsrichter redet nur der Kapitän.",
    },
    weak: {
      en: "Stay calm when they lose their discipline, and play on. Dribble at them near the box, and restart while they still argue.",
      de: "Bleibt ruhig, wenn sie die Disziplin verlieren, und spielt weiter. Dribbelt sie am Strafraum an und führt aus, während sie noch diskutieren.",
    },
  },
  {
    words: [
      /mental|moral|spirit|confiden|nerv|panic|giv(e|es|ing) up|heads? (drop|go down)|\bfight|team ?work|experience|\b(go|going|fall|falling|when) behind|geben (\w+ )?auf|gibt (\w+ )?auf|teamgeist|einstellung|kampfgeist|kaempf|selbstvertrauen|rueckstand|erfahren|erfahrung|zusammenhalt|hektisch|\bwille/,
    ],
    strong: {
      en: "Play to the final whistle, because they will not give up. Be most alert in the minutes after a goal.",
      de: "Spielt bis zum Abpfiff, denn sie geben nicht auf. Seid in den Minuten nach einem Tor besonders wach.",
    },
    weak: {
      en: "Start boldly, because an early goal will shake them. If you score, go straight for the next.",
      de: "Beginnt mutig, denn ein frühes Tor bringt sie ins Wanken. Wenn ihr trefft, geht gleich auf das nächste.",
    },
  },
];
