import type { Feature } from "@/navigation/feature";

export type OnlineParams = {
  Assistant: { eventId?: string } | undefined;
  Bookshelf: undefined;
  Book: { bookId: string };
};

export const onlineFeature: Feature<OnlineParams> = {
  screens: {
    Assistant: { path: "assistant", load: () => require("./AssistantScreen").AssistantScreen },
    Bookshelf: { path: "books", load: () => require("./BookshelfScreen").BookshelfScreen },
    Book: { path: "books/:bookId", load: () => require("./BookScreen").BookScreen },
  },
  menu: [
    { group: "training", screen: "Assistant", label: "assistant.title", icon: "sparkles-outline" },
    { group: "reading", screen: "Bookshelf", label: "reading.shelf", icon: "book-outline" },
  ],
};
