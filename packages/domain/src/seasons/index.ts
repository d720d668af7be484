export * from "./closing";
export * from "./currentSeason";
