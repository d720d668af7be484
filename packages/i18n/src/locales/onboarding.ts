import { defineMessages } from "../defineMessages";

export const onboarding = defineMessages({
  en: {
    title: "Your team, in your pocket",
    lead: "Plan the season, run training and post like the pros. It works offline, with no account.",
    start: "Start coaching",
    or: "Or begin another way",
    join: "Join with a sync ID",
    joinHint: "A colleague has shared a team",
    demo: "Look around with a demo team",
    demoHint: "An invented season, removed in one step",
    club: "I represent a club",
    clubHint: "Follow several teams without one of your own",
    restore: "Restore a backup",
    signIn: "Sign in",
    signInHint: "Bring your shared teams to this device",
  },
  de: {
    title: "Dein Team in der Hosentasche",
    lead: "Saison planen, Training leiten und posten wie die Profis. Offline und ohne Konto.",
    start: "Los geht's",
    or: "Oder anders anfangen",
    join: "Mit Sync-ID beitreten",
    joinHint: "Jemand aus dem Trainerteam hat ein Team geteilt",
    demo: "Mit einem Demo-Team umsehen",
    demoHint: "Eine erfundene Saison, mit einem Schritt wieder weg",
    club: "Ich vertrete einen Verein",
    clubHint: "Mehreren Teams folgen, ohne ein eigenes",
    restore: "Sicherung einspielen",
    signIn: "Anmelden",
    signInHint: "Hol deine geteilten Teams auf dieses Gerät",
  },
  punk: {
    en: {
      title: "Bin the soggy notepad",
      lead: "Plan it, train it, shout about it. No signal needed, no account, no excuses.",
    },
    de: {
      title: "Weg mit dem nassen Zettel",
      lead: "Planen, trainieren, angeben. Kein Netz nötig, kein Konto, keine Ausreden.",
    },
  },
});
