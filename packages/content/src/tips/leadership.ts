import type { Tip } from "./tip";

export const leadershipTips: Tip[] = [
  {
    normal: {
      en: "Greet every player by name when they arrive.",
      de: "Begrüße alle beim Ankommen mit Namen.",
    },
    punk: {
      en: 'They have names. "Oi, you" isn\'t one of them.',
      de: "Die haben Namen. „Ey, du da“ ist keiner davon.",
    },
  },
  {
    normal: {
      en: 'Make praise specific: "Good look over your shoulder" teaches more than "Well done".',
      de: "Lobe konkret: „Guter Schulterblick“ bringt mehr als „Super“.",
    },
    punk: {
      en: '"Great stuff" teaches nothing. Say what was great, you fortune cookie.',
      de: "„Super“ sagt gar nichts. Sag, was super war, du Glückskeks.",
    },
  },
  {
    normal: {
      en: 'Ask "What did you see?" before you give the answer.',
      de: "Frag „Was hast du gesehen?“, bevor du die Lösung verrätst.",
    },
    punk: {
      en: "Ask a question. Then, and this is the wild bit, listen.",
      de: "Stell eine Frage. Und dann, jetzt wird es wild: Hör zu.",
    },
  },
  {
    normal: {
      en: "Let the player on the ball decide. Coach afterwards, or coach those away from the ball.",
      de: "Wer den Ball hat, entscheidet selbst. Coache danach oder abseits des Balls.",
    },
    punk: {
      en: "They're not on a games controller. Stop shouting the buttons.",
      de: "Das ist keine Konsole. Hör auf, die Tasten reinzubrüllen.",
    },
  },
  {
    normal: {
      en: "At half-time, let players drink first. Then give them three points at most.",
      de: "In der Halbzeit wird erst getrunken. Danach folgen höchstens drei Punkte.",
    },
    punk: {
      en: "Half-time: water, three points, done. Nobody ordered the director's cut.",
      de: "Halbzeit: Wasser, drei Punkte, fertig. Den Director's Cut hat keiner bestellt.",
    },
  },
  {
    normal: {
      en: "Praise a brave idea even when it fails, or players will stop trying it.",
      de: "Lobe die mutige Idee auch, wenn sie misslingt. Sonst probiert es bald niemand mehr.",
    },
    punk: {
      en: "Moan at every lost dribble and enjoy your ten years of back passes.",
      de: "Mecker über jedes Dribbling und freu dich auf zehn Jahre Rückpässe.",
    },
  },
  {
    normal: {
      en: "Treat the referee as you want your players to. They copy you.",
      de: "Behandle den Schiri so, wie du es von deinem Team erwartest. Es schaut sich das ab.",
    },
    punk: {
      en: "The ref won't change the call. You're just a grown-up shouting in a field.",
      de: "Der Schiri nimmt nichts zurück. Du bist bloß ein Erwachsener, der auf einer Wiese schreit.",
    },
  },
  {
    normal: {
      en: "After a defeat, keep it short and kind. Save the analysis for the next training.",
      de: "Bleib nach einer Niederlage kurz und freundlich. Die Analyse hat Zeit bis zum Training.",
    },
    punk: {
      en: "Lost? Skip the sermon. Eat something, sleep, talk on Tuesday.",
      de: "Verloren? Spar dir die Predigt. Bratwurst, schlafen, Dienstag reden.",
    },
  },
  {
    normal: {
      en: "Tell substitutes in person why they are not starting, and what you need from them.",
      de: "Sag Ersatzspielern persönlich, warum sie nicht beginnen und wofür du sie brauchst.",
    },
    punk: {
      en: "Dropping someone by group chat? Find your spine and say it in person.",
      de: "Bankplatz per Gruppenchat? Such dein Rückgrat und sag es persönlich.",
    },
  },
  {
    normal: {
      en: "Set a match goal that the team controls, such as pressing after every lost ball.",
      de: "Setz ein Spielziel, das ihr selbst in der Hand habt, etwa Nachsetzen nach jedem Ballverlust.",
    },
    punk: {
      en: '"Win" is not a plan, it\'s a letter to Santa. Give them a job.',
      de: "„Gewinnen“ ist kein Plan, sondern ein Wunschzettel. Gib ihnen eine Aufgabe.",
    },
  },
  {
    normal: {
      en: "Agree with parents before the season: they cheer, and you coach.",
      de: "Vereinbare vor der Saison mit den Eltern: Sie feuern an, du coachst.",
    },
    punk: {
      en: "Twelve parents, twelve head coaches. Sack them all and rehire them as fans.",
      de: "Zwölf Eltern, zwölf Bundestrainer. Alle entlassen und als Fans neu einstellen.",
    },
  },
  {
    normal: {
      en: "If a player misses training twice in a row, ask how they are.",
      de: "Fehlt jemand zweimal hintereinander, frag nach, wie es geht.",
    },
    punk: {
      en: "Missing twice? Pick up the phone. You run a team, not a spreadsheet.",
      de: "Zweimal gefehlt? Ruf an. Du führst ein Team, keine Excel-Tabelle.",
    },
  },
];
