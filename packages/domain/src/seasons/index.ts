export * from "./closing";
export * from "./currentSeason";
export * from "./stats";
