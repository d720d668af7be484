import { defineMessages } from "../defineMessages";

export const news = defineMessages({
  en: {
    title: "News",
    featured: "Today's read",
    topic: "Topic",
    categories: {
      all: "All",
      training: "Training",
      tactics: "Tactics",
      fitness: "Fitness",
      mental: "Mental",
      youth: "Youth",
    },
    modelWritten: "Model-written",
    more: "More articles",
    teaserFallback: "Articles on training, tactics and youth football. They load once you are connected.",
    empty: { title: "No articles here", message: "Whoever runs your server can add some." },
    gone: "This article is no longer on the server.",
  },
  de: {
    title: "News",
    featured: "Artikel des Tages",
    topic: "Thema",
    categories: {
      all: "Alle",
      training: "Training",
      tactics: "Taktik",
      fitness: "Fitness",
      mental: "Mental",
      youth: "Jugend",
    },
    modelWritten: "Von KI geschrieben",
    more: "Weitere Artikel",
    teaserFallback: "Artikel zu Training, Taktik und Jugendfußball. Sie laden, sobald du verbunden bist.",
    empty: { title: "Hier gibt es keine Artikel", message: "Wer deinen Server betreibt, kann welche hinzufügen." },
    gone: "Diesen Artikel gibt es auf dem Server nicht mehr.",
  },
  punk: {
    en: { featured: "Read this. It's short.", empty: { title: "Nothing to read. Go kick a ball." } },
    de: { featured: "Lies das. Ist kurz.", empty: { title: "Nichts zu lesen. Geh kicken." } },
  },
});
