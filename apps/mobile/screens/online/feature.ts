import { ForgetLastAnswer } from "@/components/online/ForgetLastAnswer";
import type { Feature } from "@/navigation/feature";

export type OnlineParams = {
  Assistant: { eventId?: string } | undefined;
  News: undefined;
  Article: { articleId: string };
  Predictions: undefined;
  Bookshelf: undefined;
  Book: { bookId: string };
};

export const onlineFeature: Feature<OnlineParams> = {
  screens: {
    Assistant: { path: "assistant", load: () => require("./AssistantScreen").AssistantScreen },
    News: { path: "news", load: () => require("./NewsScreen").NewsScreen },
    Article: { path: "news/:articleId", load: () => require("./ArticleScreen").ArticleScreen },
    Predictions: { path: "predictions", load: () => require("./PredictionsScreen").PredictionsScreen },
    Bookshelf: { path: "books", load: () => require("./BookshelfScreen").BookshelfScreen },
    Book: { path: "books/:bookId", load: () => require("./BookScreen").BookScreen },
  },
  menu: [
    { group: "training", screen: "Assistant", label: "assistant.title", icon: "sparkles-outline" },
    { group: "reading", screen: "News", label: "news.title", icon: "newspaper-outline" },
    { group: "reading", screen: "Bookshelf", label: "reading.shelf", icon: "book-outline" },
    { group: "reading", screen: "Predictions", label: "predictions.title", icon: "football-outline" },
  ],
  Background: ForgetLastAnswer,
};
