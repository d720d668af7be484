import type { Wording } from "./formation";

export interface Trait {
  /** English and German. */
  words: RegExp;
  strengths: Wording;
  weaknesses: Wording;
}

export const TRAITS: Trait[] = [
  {
    words: /\b(fast|quick|pace|speed|slow)|schnell|tempo|langsam/i,
    strengths: {
      en: "Against their pace, drop early and always cover each other.",
      de: "Setzt euch gegen ihr Tempo früh ab und sichert euch gegenseitig.",
    },
    weaknesses: {
      en: "Make them turn: play in behind and run after it.",
      de: "Zwingt sie ins Laufduell: Spielt in die Tiefe und startet hinterher.",
    },
  },
  {
    words: /counter|transition|konter|umschalt/i,
    strengths: {
      en: "Keep cover behind the ball and avoid square passes in midfield.",
      de: "Haltet die Restverteidigung und vermeidet Querpässe im Zentrum.",
    },
    weaknesses: {
      en: "When you win the ball, the first pass goes forward.",
      de: "Nach Ballgewinn geht der erste Pass nach vorn.",
    },
  },
  {
    words: /corner|set.?piece|free.?kick|\beck(e|b)|standard|freisto/i,
    strengths: {
      en: "Give away no cheap fouls, and agree who marks whom at set pieces.",
      de: "Keine unnötigen Fouls, und klare Zuordnung bei Standards.",
    },
    weaknesses: {
      en: "Win corners, use a rehearsed routine and attack the second ball.",
      de: "Holt Ecken heraus, nutzt eine einstudierte Variante und geht auf den zweiten Ball.",
    },
  },
  {
    words: /\b(tall|head(er|ing)|aerial|air|long ball|small)|kopfball|groß|luft|lange bälle|klein/i,
    strengths: {
      en: "Keep the ball on the ground and close down their long passes.",
      de: "Haltet den Ball flach und stört ihre langen Bälle früh.",
    },
    weaknesses: { en: "Cross early and fill both posts.", de: "Flankt früh und besetzt beide Pfosten." },
  },
  {
    words: /\bpressing|\bpress(es)?\b|anlauf|gegenpress/i,
    strengths: {
      en: "Beat their press with few touches and a third player.",
      de: "Löst ihr Pressing mit wenigen Kontakten und über den Dritten.",
    },
    weaknesses: {
      en: "Draw them out, then pass through the gaps in their press.",
      de: "Lockt sie heraus und spielt durch die Lücken im Pressing.",
    },
  },
  {
    words: /\bpass(ing|es)|possession|build.?up|techni|pressure|ballbesitz|aufbau|passspiel|druck/i,
    strengths: {
      en: "Stay compact, close the middle and press at the touchline.",
      de: "Bleibt kompakt, schließt die Mitte und presst an der Seitenlinie.",
    },
    weaknesses: {
      en: "Press high, together, on every back pass and poor touch.",
      de: "Presst hoch und gemeinsam, bei jedem Rückpass und jeder unsauberen Annahme.",
    },
  },
  {
    words: /\b(wing|flank|cross|full.?back)|flügel|außen/i,
    strengths: {
      en: "Double up on the wings and block the cross.",
      de: "Doppelt auf dem Flügel und blockt die Flanke.",
    },
    weaknesses: {
      en: "Overlap to make two against one on the wing.",
      de: "Schafft durch Hinterlaufen ein Zwei-gegen-eins am Flügel.",
    },
  },
  {
    words: /keeper|goalie|torwart|torhüter/i,
    strengths: {
      en: "Make their keeper move: square the ball before you finish.",
      de: "Bringt ihren Torwart in Bewegung: Legt vor dem Abschluss quer.",
    },
    weaknesses: {
      en: "Shoot early and low, and follow up every shot.",
      de: "Schießt früh und flach und setzt bei jedem Schuss nach.",
    },
  },
  {
    words: /\b(fit|unfit|stamina|tire)|kondition|ausdauer|müde/i,
    strengths: {
      en: "Rest on the ball and use your substitutes early.",
      de: "Erholt euch in Ballbesitz und wechselt früh.",
    },
    weaknesses: {
      en: "Keep them running, and raise the tempo late on.",
      de: "Lasst sie laufen und erhöht zum Schluss das Tempo.",
    },
  },
  {
    words: /physical|duel|tackl|dribbl|zweik|körper|robust/i,
    strengths: {
      en: "Don't get isolated: release the ball early and defend in pairs.",
      de: "Lasst euch nicht isolieren: Spielt früh ab und verteidigt zu zweit.",
    },
    weaknesses: { en: "Take them on one against one near their box.", de: "Sucht am Strafraum das Eins-gegen-eins." },
  },
];
