import { defineMessages } from "../defineMessages";

export const reading = defineMessages({
  en: {
    shelf: "E-books",
    origin: "These books are in German, and model-written.",
    contents: "Contents",
    textSize: "Text size",
    bookmark: "Bookmark this chapter",
    removeBookmark: "Remove bookmark",
    next: "Next chapter",
  },
  de: {
    shelf: "E-Books",
    origin: "Diese Bücher wurden von einem Sprachmodell geschrieben.",
    contents: "Inhalt",
    textSize: "Schriftgröße",
    bookmark: "Lesezeichen setzen",
    removeBookmark: "Lesezeichen entfernen",
    next: "Nächstes Kapitel",
  },
});
