import type { Tip } from "./tip";

export const careTips: Tip[] = [
  {
    normal: {
      en: "Build fitness with small-sided games. Players work hard and make decisions at the same time.",
      de: "Hol dir die Ausdauer in kleinen Spielformen. Da wird gelaufen und entschieden zugleich.",
    },
    punk: {
      en: "Laps make great lap-runners. Play three against three.",
      de: "Rundenlaufen macht prima Rundenläufer. Spielt 3 gegen 3.",
    },
  },
  {
    normal: {
      en: "Keep hard intervals at least 48 hours away from a match.",
      de: "Halte zwischen harten Intervallen und einem Spiel mindestens 48 Stunden Abstand.",
    },
    punk: {
      en: "Flog them on Friday, field zombies on Saturday. Leave 48 hours.",
      de: "Freitag schleifen, Samstag Zombies aufstellen. Lass 48 Stunden Luft.",
    },
  },
  {
    normal: {
      en: "Put sprints straight after the warm-up, keep them short and allow full rest.",
      de: "Sprints gehören direkt hinter das Aufwärmen: kurz und mit voller Pause.",
    },
    punk: {
      en: "Tired sprinting is slow running with a face. Do it fresh.",
      de: "Müde sprinten ist Traben mit Grimasse. Mach es, solange alle frisch sind.",
    },
  },
  {
    normal: {
      en: "Plan drinks breaks, and add more of them in the heat. Never withhold water.",
      de: "Plane Trinkpausen fest ein, bei Hitze mehr. Wasser gibt es immer.",
    },
    punk: {
      en: "Water is not a prize. Let them drink, sergeant.",
      de: "Wasser ist keine Prämie. Lass sie trinken, Herr Feldwebel.",
    },
  },
  {
    normal: {
      en: "If you suspect concussion, the player stops for the day and is seen by a doctor.",
      de: "Bei Verdacht auf Gehirnerschütterung ist für heute Schluss, und es geht zum Arzt.",
    },
    punk: {
      en: "Knock to the head? Off, and to a doctor. No match is worth the argument.",
      de: "Schlag gegen den Kopf? Raus und zum Arzt. Da wird nicht verhandelt.",
    },
  },
  {
    normal: {
      en: "After a holiday or an injury, build the load up over several weeks.",
      de: "Steigere die Belastung nach Ferien oder Verletzung über mehrere Wochen.",
    },
    punk: {
      en: "You can't fix six weeks of sofa in one Tuesday. Build up.",
      de: "Sechs Wochen Sofa holst du nicht an einem Dienstag auf. Langsam steigern.",
    },
  },
  {
    normal: {
      en: "Up to under-11, ball games and tag give children all the fitness they need.",
      de: "Bis zur U11 liefern Ball- und Fangspiele alle Kondition, die Kinder brauchen.",
    },
    punk: {
      en: "Intervals for eight-year-olds? Put the stopwatch down and play tag.",
      de: "Intervalle für Achtjährige? Stoppuhr weg, Fangen spielen.",
    },
  },
  {
    normal: {
      en: "Let children try every position. Specialising can wait.",
      de: "Lass Kinder alle Positionen ausprobieren. Die Spezialisierung kann warten.",
    },
    punk: {
      en: "Nobody is a left-back for life at eight. Rotate.",
      de: "Mit acht ist niemand Linksverteidiger auf Lebenszeit. Rotieren!",
    },
  },
  {
    normal: {
      en: "Plan substitutions before kick-off, so that every child plays at least half the match.",
      de: "Plane die Wechsel vor dem Anpfiff, damit jedes Kind mindestens die Hälfte spielt.",
    },
    punk: {
      en: "Nobody got up at seven to warm your bench. Everyone plays.",
      de: "Keiner steht um sieben auf, um deine Bank zu wärmen. Alle spielen.",
    },
  },
  {
    normal: {
      en: "Leave heading drills out up to under-11, and keep the ball on the ground.",
      de: "Verzichte bis zur U11 auf Kopfballübungen und lass flach spielen.",
    },
    punk: {
      en: "No heading drills for the little ones. They need those heads for homework.",
      de: "Kein Kopfballtraining bei den Kleinen. Der Kopf wird noch für Mathe gebraucht.",
    },
  },
  {
    normal: {
      en: "Pick the teams yourself, so that nobody is chosen last.",
      de: "Teile die Teams selbst ein, damit niemand als Letzter gewählt wird.",
    },
    punk: {
      en: "Captains picking teams belongs in a museum. Hand out the bibs yourself.",
      de: "Wählenlassen gehört ins Museum. Verteil die Leibchen selbst.",
    },
  },
  {
    normal: {
      en: "Do not mistake early growth for talent. Give smaller players the same time and attention.",
      de: "Verwechsle frühes Wachstum nicht mit Talent. Gib den Kleineren gleich viel Zeit.",
    },
    punk: {
      en: "Tall is not a skill. Look again at the small one with the ideas.",
      de: "Groß ist keine Technik. Schau dir die Kleinen mit den Ideen noch mal an.",
    },
  },
];
