import type { Tip } from "./tip";

export const tacticsTips: Tip[] = [
  {
    normal: {
      en: "Look deep first. Play sideways only when the forward pass is closed.",
      de: "Der erste Blick geht in die Tiefe. Quer spielst du erst, wenn der Weg nach vorn zu ist.",
    },
    punk: {
      en: "Forwards first. Nobody ever framed a sideways pass.",
      de: "Erst steil gucken. Einen Querpass hat sich noch keiner eingerahmt.",
    },
  },
  {
    normal: {
      en: "When the ball goes into the striker, a third player should already be moving for the lay-off.",
      de: "Geht der Ball in die Spitze, sollte der Dritte schon für den Klatschball unterwegs sein.",
    },
    punk: {
      en: "Your striker is not a lighthouse keeper. Send some company for the lay-off.",
      de: "Deine Spitze ist kein Leuchtturmwärter. Schick Besuch für den Klatschball.",
    },
  },
  {
    normal: {
      en: "Vertical play means accurate passes through the lines, with support following up.",
      de: "Vertikalspiel heißt: genaue Pässe durch die Linien, und die Mannschaft rückt nach.",
    },
    punk: {
      en: "Hoofing it is not vertical play. It's littering.",
      de: "Langholz ist kein Vertikalspiel. Das ist Forstwirtschaft.",
    },
  },
  {
    normal: {
      en: "Make the pitch big when you have the ball, and small when you lose it.",
      de: "Mit Ball macht ihr das Feld groß, ohne Ball macht ihr es klein.",
    },
    punk: {
      en: "Ball: spread out. No ball: squeeze up. That's half the coaching course, free.",
      de: "Mit Ball breit, ohne Ball eng. Halber Trainerschein, geschenkt.",
    },
  },
  {
    normal: {
      en: "After losing the ball, the nearest player presses at once and the others close the short passes.",
      de: "Nach Ballverlust geht der Nächste sofort drauf, die anderen schließen die kurzen Passwege.",
    },
    punk: {
      en: "Lost it? Sulk at home. You have five seconds to get it back.",
      de: "Ball weg? Geschmollt wird zu Hause. Fünf Sekunden, dann ist er wieder da.",
    },
  },
  {
    normal: {
      en: "Agree on one pressing trigger, such as a pass to the full-back, and go together.",
      de: "Vereinbart einen Pressingauslöser, etwa den Pass zum Außenverteidiger, und geht gemeinsam.",
    },
    punk: {
      en: "Pressing alone is just jogging with a grudge. Pick a signal and all go.",
      de: "Allein pressen ist Joggen mit Wut. Ein Signal, alle los.",
    },
  },
  {
    normal: {
      en: "Draw the opposition to one side with short passes, then switch quickly to the other.",
      de: "Lockt den Gegner mit kurzen Pässen auf eine Seite und verlagert dann schnell.",
    },
    punk: {
      en: "Invite them all to the left. Hold the party on the right.",
      de: "Alle nach links einladen, rechts feiern.",
    },
  },
  {
    normal: {
      en: "While you attack, keep one more player back than the opposition leave up front.",
      de: "Lasst beim eigenen Angriff hinten einen mehr, als der Gegner vorn stehen hat.",
    },
    punk: {
      en: "Everyone up front? Lovely. Who's minding the shop?",
      de: "Alle vorne? Herrlich. Und wer passt auf den Laden auf?",
    },
  },
  {
    normal: {
      en: "For a cross, fill three places: near post, far post and the cut-back.",
      de: "Besetzt bei Flanken drei Räume: kurzer Pfosten, langer Pfosten und Rückraum.",
    },
    punk: {
      en: "Three players on one spot is a bus stop. Near post, far post, cut-back.",
      de: "Drei auf einem Fleck sind eine Bushaltestelle. Kurz, lang, Rückraum!",
    },
  },
  {
    normal: {
      en: "Give the thrower three options: one short, one down the line and one back.",
      de: "Gebt dem Einwerfer drei Möglichkeiten: kurz, die Linie entlang und zurück.",
    },
    punk: {
      en: "A throw-in is not a donation. Somebody move.",
      de: "Ein Einwurf ist keine Spende. Bewegt euch.",
    },
  },
  {
    normal: {
      en: "Choose a formation that suits the players you have, and keep it long enough to learn it.",
      de: "Wähl eine Formation, die zu deinem Kader passt, und bleib dabei, bis sie sitzt.",
    },
    punk: {
      en: "That system from the telly comes with players from the telly. Pick for yours.",
      de: "Zum System aus dem Fernsehen gehören die Spieler aus dem Fernsehen. Stell deine auf.",
    },
  },
  {
    normal: {
      en: "When the player on the ball is under pressure, the back line steps up. When they are free, it drops.",
      de: "Ist Druck auf dem Ball, rückt die Kette vor. Fehlt er, lässt sie sich fallen.",
    },
    punk: {
      en: "Pressure on the ball: step up. None: drop. Waving an arm is not defending.",
      de: "Druck am Ball: raus. Kein Druck: fallen. Armheben ist kein Verteidigen.",
    },
  },
];
