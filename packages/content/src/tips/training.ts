import type { Tip } from "./tip";

export const trainingTips: Tip[] = [
  {
    normal: {
      en: "Set up every area before the players arrive, so that moving to the next drill takes seconds.",
      de: "Bau alle Felder auf, bevor die Mannschaft kommt. Dann dauert der Wechsel zur nächsten Übung nur Sekunden.",
    },
    punk: {
      en: "Cones first, chat later. Nobody came to watch you lay out plastic.",
      de: "Erst Hütchen, dann Plausch. Niemand kommt, um dir beim Plastikverteilen zuzusehen.",
    },
  },
  {
    normal: {
      en: "Explain a drill in 30 seconds, show it once and start. Add the details while it runs.",
      de: "Erklär eine Übung in 30 Sekunden, mach sie einmal vor und leg los. Die Details folgen im Spiel.",
    },
    punk: {
      en: "Thirty seconds of talk, then a ball rolls. Save the rest for your memoirs.",
      de: "30 Sekunden reden, dann rollt der Ball. Der Rest kommt in deine Memoiren.",
    },
  },
  {
    normal: {
      en: "If more than two players are waiting, set up a second station.",
      de: "Wenn mehr als zwei in der Schlange stehen, bau eine zweite Station auf.",
    },
    punk: {
      en: "A queue? This is training, not the post office. Build another pitch.",
      de: "Eine Schlange? Das ist Training, nicht das Bürgeramt. Bau ein zweites Feld.",
    },
  },
  {
    normal: {
      en: "Choose one focus for the session and coach only what belongs to it.",
      de: "Wähl einen Schwerpunkt pro Einheit und coache nur, was dazugehört.",
    },
    punk: {
      en: "One topic a night. Fix everything and you fix nothing, loudly.",
      de: "Ein Thema pro Abend. Wer alles korrigiert, korrigiert nichts, nur lauter.",
    },
  },
  {
    normal: {
      en: "When a possession game keeps breaking down, make the area bigger or add a neutral player.",
      de: "Wenn ein Spiel auf Ballbesitz nicht läuft, vergrößere das Feld oder nimm einen Neutralen dazu.",
    },
    punk: {
      en: "Three passes and it dies? Your pitch is a phone box. Move the cones.",
      de: "Nach drei Pässen ist Schluss? Dein Feld ist eine Telefonzelle. Versetz die Hütchen.",
    },
  },
  {
    normal: {
      en: "Protect the final game. If time is short, cut a drill instead.",
      de: "Das Abschlussspiel ist gesetzt. Wird die Zeit knapp, streich lieber eine Übung.",
    },
    punk: {
      en: "Cut the final game and you deserve the mutiny.",
      de: "Wer das Abschlussspiel streicht, hat die Meuterei verdient.",
    },
  },
  {
    normal: {
      en: "Keep spare balls beside the goals and along the lines, so that play restarts at once.",
      de: "Leg Ersatzbälle neben die Tore und an die Linien, damit es sofort weitergeht.",
    },
    punk: {
      en: "Spare balls round the pitch. Hedge-searching is not a focus area.",
      de: "Ersatzbälle ans Feld. Heckendurchsuchen ist kein Trainingsschwerpunkt.",
    },
  },
  {
    normal: {
      en: "Reward what you want to see with bonus points, instead of banning everything else.",
      de: "Belohne mit Extrapunkten, was du sehen willst, statt alles andere zu verbieten.",
    },
    punk: {
      en: "Stop banning things. Make the good stuff count double. Bribery works.",
      de: "Schluss mit Verboten. Das Gute zählt doppelt. Bestechung funktioniert.",
    },
  },
  {
    normal: {
      en: "Repeat a good drill for several weeks and change one rule each time.",
      de: "Wiederhol eine gute Übung über mehrere Wochen und ändere jedes Mal eine Regel.",
    },
    punk: {
      en: "You don't need a new drill every week. You're a coach, not a streaming service.",
      de: "Du brauchst nicht jede Woche eine neue Übung. Du bist Trainer, kein Streamingdienst.",
    },
  },
  {
    normal: {
      en: "Plan each drill for two players more and two fewer than you expect.",
      de: "Plane jede Übung auch für zwei mehr und zwei weniger als angemeldet.",
    },
    punk: {
      en: "Fourteen said yes, eleven came, one brought a cousin. Have a plan B.",
      de: "Vierzehn Zusagen, elf sind da, einer hat den Cousin dabei. Hab einen Plan B.",
    },
  },
  {
    normal: {
      en: "Watch a new drill for two minutes before you correct anything.",
      de: "Schau einer neuen Übung zwei Minuten zu, bevor du etwas korrigierst.",
    },
    punk: {
      en: "Hands in pockets, mouth shut, two minutes. Yes, you.",
      de: "Hände in die Taschen, Mund zu, zwei Minuten. Ja, du.",
    },
  },
  {
    normal: {
      en: "After training, note one thing that worked and one that you will change.",
      de: "Notier nach dem Training eine Sache, die geklappt hat, und eine, die du änderst.",
    },
    punk: {
      en: "Write down what flopped. Your memory is a biased referee.",
      de: "Schreib auf, was danebenging. Dein Gedächtnis ist ein Heimschiri.",
    },
  },
];
