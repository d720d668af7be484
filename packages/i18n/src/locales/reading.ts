import { defineMessages } from "../defineMessages";

export const reading = defineMessages({
  en: {
    shelf: "E-books",
    origin: "These books are in German, and model-written.",
    contents: "Contents",
    textSize: "Text size",
    bookmark: "Bookmark this chapter",
    removeBookmark: "Remove bookmark",
    marked: "Your bookmark",
    chapterOf: "Chapter {{number}} of {{total}}",
    previous: "Previous chapter",
    next: "Next chapter",
    savedCopy: "No update from the server. This is the copy of {{day}}.",
    notLoaded: "Nothing loaded yet",
  },
  de: {
    shelf: "E-Books",
    origin: "Diese Bücher wurden von einem Sprachmodell geschrieben.",
    contents: "Inhalt",
    textSize: "Schriftgröße",
    bookmark: "Lesezeichen setzen",
    removeBookmark: "Lesezeichen entfernen",
    marked: "Dein Lesezeichen",
    chapterOf: "Kapitel {{number}} von {{total}}",
    previous: "Vorheriges Kapitel",
    next: "Nächstes Kapitel",
    savedCopy: "Keine Antwort vom Server. Stand: {{day}}",
    notLoaded: "Noch nichts geladen",
  },
});
