import type { Tip } from "./tip";

export const techniqueTips: Tip[] = [
  {
    normal: {
      en: "Ask players to look over their shoulder while the pass is on its way to them.",
      de: "Fordere den Schulterblick, während der Pass noch unterwegs ist.",
    },
    punk: {
      en: "Necks turn. It's a free feature. Get them using it before the ball arrives.",
      de: "Der Hals ist drehbar. Serienmäßig. Bitte vor der Ballannahme benutzen.",
    },
  },
  {
    normal: {
      en: "A good first touch moves the ball away from the opponent and towards the next action.",
      de: "Ein guter erster Kontakt führt weg vom Gegner und hin zur nächsten Aktion.",
    },
    punk: {
      en: "Stop the ball dead and you may as well gift-wrap it. Take it somewhere.",
      de: "Ball totstoppen? Dann mach gleich eine Schleife drum. Nimm ihn mit!",
    },
  },
  {
    normal: {
      en: "Receive side-on, so that you can see both the passer and the goal you are attacking.",
      de: "Nimm den Ball in offener Stellung an: So siehst du Passgeber und gegnerisches Tor.",
    },
    punk: {
      en: "Open up. The goal is that big white thing behind you.",
      de: "Dreh dich auf. Das Tor ist das große weiße Ding hinter dir.",
    },
  },
  {
    normal: {
      en: "Pass to the foot that is further from the defender. It tells your teammate where the space is.",
      de: "Spiel in den gegnerfernen Fuß. So zeigt der Pass, wo Platz ist.",
    },
    punk: {
      en: "A pass is a message. Stop sending ransom notes. Far foot, please.",
      de: "Ein Pass ist eine Nachricht. Schluss mit Drohbriefen: gegnerferner Fuß!",
    },
  },
  {
    normal: {
      en: "Run every technical drill in both directions, so that both feet get their turn.",
      de: "Lass jede Technikübung in beide Richtungen laufen, damit beide Füße drankommen.",
    },
    punk: {
      en: "The other leg isn't just for the bus stop. Switch direction.",
      de: "Das zweite Bein ist keine Deko. Richtungswechsel!",
    },
  },
  {
    normal: {
      en: "A feint only works with a change of pace. Coach the first three steps after it.",
      de: "Eine Finte wirkt nur mit Tempowechsel. Coache die ersten drei Schritte danach.",
    },
    punk: {
      en: "Five stepovers and no sprint is a dance class. Trick, then go.",
      de: "Fünf Übersteiger ohne Antritt sind ein Tanzkurs. Finte, und weg!",
    },
  },
  {
    normal: {
      en: "Defending one against one: approach fast, slow down early, stay side-on and wait for a heavy touch.",
      de: "Im 1 gegen 1: schnell anlaufen, früh abbremsen, seitlich stehen und auf den Fehler warten.",
    },
    punk: {
      en: "Diving in is for swimming pools. Brake, stay up, nick it.",
      de: "Reinspringen kannst du im Freibad. Abbremsen, stehen bleiben, Ball klauen.",
    },
  },
  {
    normal: {
      en: "Inside the box, placement beats power. Aim low for the corners.",
      de: "Im Strafraum geht Genauigkeit vor Härte. Ziel flach in die Ecken.",
    },
    punk: {
      en: "The car park has suffered enough. Low, in the corner.",
      de: "Der Parkplatz hat genug gelitten. Flach ins Eck.",
    },
  },
  {
    normal: {
      en: "Let rebounds count in every shooting drill, and following in becomes a habit.",
      de: "Lass in jeder Torschussübung den Nachschuss zählen. So wird Nachsetzen zur Gewohnheit.",
    },
    punk: {
      en: "Admire your shot later. Follow it in. Ugly goals count the same.",
      de: "Den Schuss kannst du später bewundern. Nachsetzen! Abstauber zählen auch.",
    },
  },
  {
    normal: {
      en: "Include your goalkeepers in passing drills. They will need their feet on match day.",
      de: "Nimm deine Torhüter in die Passübungen. Am Spieltag brauchen sie ihre Füße.",
    },
    punk: {
      en: "Keepers have feet. Shocking, we know. Put them in the rondo.",
      de: "Torhüter haben Füße. Sensation! Ab ins Rondo mit ihnen.",
    },
  },
  {
    normal: {
      en: "Under pressure, keep your body between the opponent and the ball, with your knees bent.",
      de: "Bring unter Druck den Körper zwischen Gegner und Ball und geh leicht in die Knie.",
    },
    punk: {
      en: "Ball, backside, defender. In that order.",
      de: "Ball, Hintern, Gegner. In dieser Reihenfolge.",
    },
  },
  {
    normal: {
      en: "Use small touches in traffic and longer ones in open space.",
      de: "Führ den Ball im Gedränge eng und leg ihn dir im freien Raum weiter vor.",
    },
    punk: {
      en: "Crowd: tiptoe. Open grass: floor it. It's not a parking test.",
      de: "Im Gewühl trippeln, auf freier Wiese Vollgas. Da ist keine Tempo-30-Zone.",
    },
  },
];
